from tests.support.client import parse_success


def create_shift(client, branch_id, opening_float="500"):
    return client.post("/shifts", {"branchId": branch_id, "openingFloat": opening_float})


def get_shift(client, shift):
    return client.get(f"/shifts/{shift['id']}")


def get_expected_cash(client, shift):
    """While the shift is open, `client` must be a manager's or an owner's."""
    return get_shift(client, shift)["expectedCash"]


def request_closing(client, shift, counted_cash, **fields):
    body = {"countedCash": counted_cash, **fields}
    return client.request("POST", f"/shifts/{shift['id']}/close", body)


def close_shift(client, shift, counted_cash, **fields):
    return parse_success(request_closing(client, shift, counted_cash, **fields))


def request_cash_movement(client, shift, kind, amount, **fields):
    body = {"kind": kind, "amount": amount, "reason": "Small notes", **fields}
    return client.request("POST", f"/shifts/{shift['id']}/cash-movements", body)


def create_cash_movement(client, shift, kind, amount, **fields):
    return parse_success(request_cash_movement(client, shift, kind, amount, **fields))
