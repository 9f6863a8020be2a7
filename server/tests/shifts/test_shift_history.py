from tests.support.client import get_error
from tests.support.sales import settle_slip
from tests.support.shifts import close_shift, create_shift


def list_shift_ids(client, **params):
    return [shift["id"] for shift in client.list_items("/shifts", **params)]


def test_history_lists_newest_shift_first(owner_client, branch_id, open_shift):
    newer_shift = create_shift(owner_client, branch_id)

    assert list_shift_ids(owner_client) == [newer_shift["id"], open_shift["id"]]


def test_history_filters_shifts_awaiting_approval(owner_client, branch_id, open_shift):
    close_shift(owner_client, open_shift, "450")
    close_shift(owner_client, create_shift(owner_client, branch_id), "500")

    assert list_shift_ids(owner_client, status="closed") == [open_shift["id"]]


def test_history_hides_unassigned_branches(owner_client, cashier_client, other_branch_id):
    create_shift(owner_client, other_branch_id)

    assert list_shift_ids(cashier_client) == []


def test_shift_of_other_business_is_not_found(other_business_client, open_shift):
    response = other_business_client.request("GET", f"/shifts/{open_shift['id']}")

    assert get_error(response) == (404, "not_found")


def test_reconciliation_sums_closed_shifts(
    cashier_client, owner_client, branch_id, open_shift, create_pending_slip
):
    owner_shift = create_shift(owner_client, branch_id, "100")
    settle_slip(cashier_client, create_pending_slip("2000"), cash="1500", card="500")
    settle_slip(owner_client, create_pending_slip("1000"), cash="700", card="300")
    close_shift(cashier_client, open_shift, "1950")
    close_shift(owner_client, owner_shift, "820")

    report = owner_client.get("/reconciliation", branchId=branch_id)

    assert (report["slipCount"], report["cashTotals"]["sales"]) == (2, "2200.00")
    assert (report["expectedCash"], report["countedCash"]) == ("2800.00", "2770.00")
    assert report["cashDifference"] == "-30.00"
    assert report["nonCashTotals"] == [{"method": "card", "paymentCount": 2, "amount": "800.00"}]


def test_reconciliation_lists_open_shift_without_summing_it(owner_client, branch_id, open_shift):
    report = owner_client.get("/reconciliation", branchId=branch_id)

    assert [shift["id"] for shift in report["shifts"]] == [open_shift["id"]]
    assert report["expectedCash"] == "0.00"


def test_reconciliation_covers_one_branch_and_day(
    owner_client, branch_id, other_branch_id, open_shift
):
    other_branch = owner_client.get("/reconciliation", branchId=other_branch_id)
    other_day = owner_client.get("/reconciliation", branchId=branch_id, businessDate="2020-01-01")

    assert (other_branch["shifts"], other_day["shifts"]) == ([], [])
