def request_record_correction(client, record_path, replacement):
    body = {"reason": "Mistyped", "replacement": replacement}
    return client.request("POST", f"{record_path}/correct", body)
