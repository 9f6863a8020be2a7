from tests.support.client import get_error, get_field_error, run_concurrently
from tests.support.customers import create_customer, take_repayment
from tests.support.sales import request_settlement, settle_slip
from tests.support.shifts import close_shift, get_expected_cash, get_shift, request_closing


def test_short_count_awaits_approval(cashier_client, open_shift, create_pending_slip):
    settle_slip(cashier_client, create_pending_slip("2000"))

    shift = close_shift(cashier_client, open_shift, "2450")

    assert shift["expectedCash"] == "2500.00"
    assert shift["cashDifference"] == "-50.00"
    assert shift["status"] == "closed"


def test_zero_difference_needs_no_approval(cashier_client, open_shift):
    shift = close_shift(cashier_client, open_shift, "500")

    assert (shift["status"], shift["approvedByName"]) == ("approved", None)


def test_expected_cash_excludes_change(
    cashier_client, owner_client, open_shift, create_pending_slip
):
    settle_slip(cashier_client, create_pending_slip("749"), cash="1000")

    assert get_expected_cash(owner_client, open_shift) == "1249.00"


def test_cash_repayment_is_expected_cash_but_not_revenue(cashier_client, owner_client, open_shift):
    take_repayment(cashier_client, create_customer(owner_client, balance="500"), "500")

    day = open_shift["businessDate"]
    assert get_expected_cash(owner_client, open_shift) == "1000.00"
    assert owner_client.get("/reports/summary", startDate=day, endDate=day)["revenue"] == "0.00"


def test_closed_shift_lists_corrected_repayment_and_keeps_its_figures(
    cashier_client, owner_client, open_shift
):
    repayment = take_repayment(cashier_client, create_customer(owner_client, balance="500"), "500")
    closed_shift = close_shift(cashier_client, open_shift, "500")

    owner_client.post(f"/repayments/{repayment['id']}/correct", {"reason": "Never paid"})

    shift = get_shift(owner_client, open_shift)
    assert [correction["kind"] for correction in shift["corrections"]] == ["repayment"]
    assert {**shift, "corrections": []} == closed_shift


def test_split_payment_counts_one_slip_and_only_its_cash(
    cashier_client, open_shift, create_pending_slip
):
    settle_slip(cashier_client, create_pending_slip("1000"), cash="300", card="700")

    shift = close_shift(cashier_client, open_shift, "800")

    assert (shift["slipCount"], shift["expectedCash"]) == (1, "800.00")
    assert shift["nonCashTotals"] == [{"method": "card", "paymentCount": 1, "amount": "700.00"}]


def test_cashier_sees_no_expected_cash_before_counting(cashier_client, branch_id, open_shift):
    responses = [
        open_shift,
        get_shift(cashier_client, open_shift),
        cashier_client.get("/shifts/current", branchId=branch_id)["shift"],
        cashier_client.list_items("/shifts")[0],
        cashier_client.get("/reconciliation", branchId=branch_id)["shifts"][0],
    ]

    assert [shift for shift in responses if {"expectedCash", "cashTotals"} & shift.keys()] == []


def test_retained_cash_cannot_exceed_count(cashier_client, open_shift):
    response = request_closing(cashier_client, open_shift, "500", retainedCash="500.01")

    assert get_field_error(response) == (422, "retainedCash")


def test_closed_shift_cannot_be_recounted(cashier_client, open_shift):
    close_shift(cashier_client, open_shift, "450")

    response = request_closing(cashier_client, open_shift, "500")

    assert get_error(response) == (409, "shift_closed")


def test_repeated_closing_returns_first_result(cashier_client, open_shift):
    path, body = f"/shifts/{open_shift['id']}/close", {"countedCash": "450"}
    first_result = cashier_client.post(path, body, idempotency_key="closing")

    assert cashier_client.post(path, body, idempotency_key="closing") == first_result


def test_manager_closes_abandoned_shift(manager_client, open_shift):
    shift = close_shift(manager_client, open_shift, "500")

    assert (shift["cashierName"], shift["closedByName"]) == ("Cashier", "Manager")


def test_cashier_cannot_close_shift_of_another_member(create_member_client, open_shift):
    response = request_closing(create_member_client("cashier"), open_shift, "500")

    assert get_error(response) == (403, "not_allowed")


def test_manager_of_other_branch_cannot_close_shift(
    create_member_client, other_branch_id, open_shift
):
    other_manager_client = create_member_client("manager", [other_branch_id])

    response = request_closing(other_manager_client, open_shift, "500")

    assert get_error(response) == (403, "not_allowed")


def test_settlement_racing_close_is_counted_or_refused(
    cashier_client, open_shift, create_pending_slip
):
    slip = create_pending_slip("1000")

    settlement, shift = run_concurrently(
        [
            lambda: request_settlement(cashier_client, slip),
            lambda: close_shift(cashier_client, open_shift, "500"),
        ]
    )

    assert (*get_error(settlement), shift["expectedCash"]) in [
        (200, None, "1500.00"),
        (409, "no_open_shift", "500.00"),
    ]
