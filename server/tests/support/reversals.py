from tests.support.client import parse_success


def build_return(slip, qty=None, *, line_index=0, damaged=False, **fields):
    """Build a cash return of `qty` of one line, or else of all of it."""
    line = slip["lines"][line_index]
    lines = [{"lineId": line["id"], "qty": qty or line["qty"], "damaged": damaged}]
    return {"lines": lines, "refundMethod": "cash", **fields}


def request_return(client, slip, qty=None, *, idempotency_key=None, **options):
    body = build_return(slip, qty, **options)
    path = f"/slips/{slip['id']}/returns"
    return client.request("POST", path, body, idempotency_key=idempotency_key)


def create_return(client, slip, qty=None, **options):
    return parse_success(request_return(client, slip, qty, **options))


def request_void(client, slip, **fields):
    return client.request("POST", f"/slips/{slip['id']}/void", {"reason": "Wrong item", **fields})


def void_slip(client, slip, **fields):
    return parse_success(request_void(client, slip, **fields))


def get_refund_amounts(reversal):
    return {refund["method"]: refund["amount"] for refund in reversal["refunds"]}


def get_remnant(client, reversal):
    return client.get(f"/rolls/{reversal['lines'][0]['remnantRollId']}")
