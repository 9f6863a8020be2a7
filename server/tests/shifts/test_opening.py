from tests.support.client import get_error
from tests.support.shifts import close_shift, create_shift


def test_current_shift_is_own_open_shift(cashier_client, branch_id, open_shift):
    assert (
        cashier_client.get("/shifts/current", branchId=branch_id)["shift"]["id"] == open_shift["id"]
    )


def test_second_open_shift_in_branch_is_refused(cashier_client, branch_id, open_shift):
    response = cashier_client.request(
        "POST", "/shifts", {"branchId": branch_id, "openingFloat": "0"}
    )

    assert get_error(response) == (409, "shift_already_open")


def test_salesperson_cannot_open_shift(salesperson_client, branch_id):
    body = {"branchId": branch_id, "openingFloat": "0"}

    response = salesperson_client.request("POST", "/shifts", body)

    assert get_error(response) == (403, "not_allowed")


def test_retained_cash_prefills_next_float(cashier_client, owner_client, branch_id, open_shift):
    close_shift(cashier_client, open_shift, "500", retainedCash="200")

    current = owner_client.get("/shifts/current", branchId=branch_id)

    assert current == {"shift": None, "expectedFloat": "200.00"}


def test_shift_stores_float_that_was_expected(cashier_client, branch_id, open_shift):
    close_shift(cashier_client, open_shift, "500")

    shift = create_shift(cashier_client, branch_id, "450")

    assert (shift["openingFloat"], shift["expectedFloat"]) == ("450.00", "500.00")


def test_retained_cash_is_expected_by_one_shift_only(
    cashier_client, owner_client, branch_id, open_shift
):
    close_shift(cashier_client, open_shift, "500")
    create_shift(cashier_client, branch_id)

    parallel_shift = create_shift(owner_client, branch_id, "0")

    assert parallel_shift["expectedFloat"] is None


def test_pending_approval_does_not_block_next_shift(cashier_client, branch_id, open_shift):
    close_shift(cashier_client, open_shift, "450")

    assert create_shift(cashier_client, branch_id)["status"] == "open"
