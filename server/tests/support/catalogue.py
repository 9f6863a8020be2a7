def create_tax_rate(client, *, percent, name="GST", inclusive=True):
    return client.post("/tax-rates", {"name": name, "percent": percent, "inclusive": inclusive})
