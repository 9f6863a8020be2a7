def get_roll(client, roll):
    return client.get(f"/rolls/{roll['id']}")


def get_stock_qty(client, branch_id, variant):
    levels = client.get("/stock-levels", branchId=branch_id, variantId=variant["id"])["items"]
    return levels[0]["qty"] if levels else "0.00"
