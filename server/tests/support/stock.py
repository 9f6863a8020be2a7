def get_roll(client, roll):
    return client.get(f"/rolls/{roll['id']}")


def get_stock_qty(client, branch_id, variant):
    levels = client.list_items("/stock-levels", branchId=branch_id, variantId=variant["id"])
    return levels[0]["qty"] if levels else "0.00"


def request_adjustment(client, roll, reason, qty_change, **fields):
    target = {"branchId": roll["branchId"], "variantId": roll["variantId"], "rollId": roll["id"]}
    body = {**target, "reason": reason, "qtyChange": qty_change, **fields}
    return client.request("POST", "/stock-adjustments", body)
