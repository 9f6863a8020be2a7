from tests.support.client import get_error


def test_current_shift_is_own_open_shift(cashier_client, branch_id, open_shift):
    assert (
        cashier_client.get("/shifts/current", branchId=branch_id)["shift"]["id"] == open_shift["id"]
    )


def test_second_open_shift_in_branch_is_refused(cashier_client, branch_id, open_shift):
    response = cashier_client.request(
        "POST", "/shifts", {"branchId": branch_id, "openingFloat": "0"}
    )

    assert get_error(response) == (409, "shift_already_open")
