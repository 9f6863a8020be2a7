from tests.support.client import parse_success
from tests.support.corrections import request_record_correction


def create_supplier(client, **fields):
    return client.post("/suppliers", {"name": "Chenab Mills", **fields})


def get_payable(client, supplier):
    return client.get(f"/suppliers/{supplier['id']}")["payable"]


def build_purchase_line(variant, qty, cost="600", **fields):
    return {"variantId": variant["id"], "qty": qty, "cost": cost, **fields}


def build_purchase(client, supplier, lines, **fields):
    """Build an order or a goods receipt for the first branch of the client's member."""
    branch_id = client.get_first_branch_id()
    return {"supplierId": supplier["id"], "branchId": branch_id, "lines": lines, **fields}


def request_receipt(client, supplier, lines, **fields):
    body = build_purchase(client, supplier, lines, **fields)
    return client.request("POST", "/goods-receipts", body)


def receive_goods(client, supplier, lines, **fields):
    return parse_success(request_receipt(client, supplier, lines, **fields))


def build_replacement(receipt, **first_line_changes):
    """Repeat `receipt` with its rolls, except for `first_line_changes`."""
    keys = ("variantId", "rollId", "qty", "cost")
    lines = [{key: line[key] for key in keys} for line in receipt["lines"]]
    lines[0].update(first_line_changes)
    return {"supplierId": receipt["supplierId"], "lines": lines}


def request_receipt_correction(client, receipt, replacement):
    return request_record_correction(client, f"/goods-receipts/{receipt['id']}", replacement)


def correct_receipt(client, receipt, replacement):
    return parse_success(request_receipt_correction(client, receipt, replacement))
