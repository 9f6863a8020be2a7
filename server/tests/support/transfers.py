def build_roll_transfer_line(roll):
    return {"variantId": roll["variantId"], "rollId": roll["id"]}


def request_transfer_action(client, transfer, action, body=None, **options):
    return client.request("POST", f"/transfers/{transfer['id']}/{action}", body or {}, **options)


def build_transfer_receipt(transfer, *quantities):
    """Receive the first lines with `quantities`, and the others in full."""
    lines = [
        {"lineId": line["id"], "receivedQty": qty}
        for line, qty in zip(transfer["lines"], quantities, strict=False)
    ]
    return {"lines": lines} if lines else {}


def receive_transfer(client, transfer, *quantities):
    body = build_transfer_receipt(transfer, *quantities)
    return client.post(f"/transfers/{transfer['id']}/receive", body)


def create_roll_transfer(client, roll, to_branch_id):
    lines = [build_roll_transfer_line(roll)]
    body = {"fromBranch": roll["branchId"], "toBranch": to_branch_id, "lines": lines}
    return client.post("/transfers", body)
