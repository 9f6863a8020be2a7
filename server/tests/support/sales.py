from uuid import uuid4

from tests.support.client import parse_success


def build_cut_line(roll, qty, **fields):
    return build_piece_line({"id": roll["variantId"]}, qty, rollId=roll["id"], **fields)


def build_piece_line(variant, qty="1", **fields):
    return {"id": str(uuid4()), "variantId": variant["id"], "qty": qty, **fields}


def build_slip(client, lines, **fields):
    """Build a slip for the first branch of the client's member."""
    branch_id = client.get_first_branch_id()
    return {"id": str(uuid4()), "branchId": branch_id, "lines": lines, **fields}


def create_slip(client, lines, **fields):
    return client.post("/slips", build_slip(client, lines, **fields))


def request_slip(client, lines, **fields):
    return client.request("POST", "/slips", build_slip(client, lines, **fields))


def request_settlement(client, slip, *, approval=None, idempotency_key=None, **amounts_by_method):
    """Settle with `amounts_by_method`, or else with exact cash, and return the response."""
    amounts = amounts_by_method or {"cash": slip["total"]}
    body = {
        "expectedTotal": slip["total"],
        "payments": [{"method": method, "amount": amount} for method, amount in amounts.items()],
        "approval": approval,
    }
    path = f"/slips/{slip['id']}/settle"
    return client.request("POST", path, body, idempotency_key=idempotency_key)


def settle_slip(client, slip, **options):
    return parse_success(request_settlement(client, slip, **options))


def make_sale(client, lines, **fields):
    """Create a slip, and settle it with exact cash."""
    return settle_slip(client, create_slip(client, lines, **fields))
