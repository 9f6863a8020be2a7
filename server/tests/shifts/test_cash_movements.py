import pytest

from tests.support.accounts import build_approval
from tests.support.client import get_error, parse_success, run_concurrently
from tests.support.corrections import request_record_correction
from tests.support.shifts import (
    close_shift,
    create_cash_movement,
    create_shift,
    get_expected_cash,
    get_shift,
    request_cash_movement,
)


@pytest.fixture
def payout(owner_client, open_shift):
    return create_cash_movement(owner_client, open_shift, "paid_out", "300")


def request_correction(client, movement_id, amount=None):
    replacement = {"kind": "paid_out", "amount": amount, "reason": "Tea"} if amount else None
    return request_record_correction(client, f"/cash-movements/{movement_id}", replacement)


def correct_movement(client, movement_id, amount=None):
    return parse_success(request_correction(client, movement_id, amount))["correction"]


def test_cashier_pays_in_without_pin(cashier_client, owner_client, open_shift):
    create_cash_movement(cashier_client, open_shift, "paid_in", "200")

    assert get_expected_cash(owner_client, open_shift) == "700.00"


@pytest.mark.parametrize("kind", ["paid_out", "bank_deposit"])
def test_cashier_needs_pin_to_take_cash_out(cashier_client, open_shift, kind):
    response = request_cash_movement(cashier_client, open_shift, kind, "200")

    assert get_error(response) == (403, "approval_required")


@pytest.mark.parametrize("kind", ["paid_out", "bank_deposit"])
def test_cashier_takes_cash_out_with_pin(cashier_client, manager_client, open_shift, kind):
    approval = build_approval(manager_client)

    movement = create_cash_movement(cashier_client, open_shift, kind, "200", approval=approval)

    assert (movement["amount"], movement["approvedByName"]) == ("-200.00", "Manager")
    assert get_expected_cash(manager_client, open_shift) == "300.00"


@pytest.mark.parametrize(
    ("kind", "amount", "reason"),
    [("expense", "1", "Tea"), ("paid_in", "0", "Tea"), ("paid_in", "1", " ")],
)
def test_invalid_movement_is_refused(owner_client, open_shift, kind, amount, reason):
    response = request_cash_movement(owner_client, open_shift, kind, amount, reason=reason)

    assert get_error(response) == (422, "invalid_input")


def test_closed_shift_takes_no_movement(cashier_client, open_shift):
    close_shift(cashier_client, open_shift, "500")

    response = request_cash_movement(cashier_client, open_shift, "paid_in", "200")

    assert get_error(response) == (409, "shift_closed")


@pytest.mark.parametrize(("amount", "expected_cash"), [("30", "470.00"), (None, "500.00")])
def test_correction_changes_expected_cash_of_open_shift(
    owner_client, open_shift, payout, amount, expected_cash
):
    correct_movement(owner_client, payout["id"], amount)

    assert get_expected_cash(owner_client, open_shift) == expected_cash


def test_shift_lists_original_beside_replacement(owner_client, open_shift, payout):
    create_cash_movement(owner_client, open_shift, "paid_in", "100")
    correct_movement(owner_client, payout["id"], "30")

    original, replacement, _ = get_shift(owner_client, open_shift)["cashMovements"]

    assert (original["amount"], original["isReversed"]) == ("-300.00", True)
    assert (replacement["amount"], replacement["isReversed"]) == ("-30.00", False)
    assert original["correction"]["replacementId"] == replacement["id"]


def test_closed_shift_lists_correction_and_keeps_its_figures(
    owner_client, branch_id, open_shift, payout
):
    closed_shift = close_shift(owner_client, open_shift, "470")
    next_shift = create_shift(owner_client, branch_id, "470")

    correction = correct_movement(owner_client, payout["id"], "30")

    shift = get_shift(owner_client, open_shift)
    assert shift["corrections"] == [correction]
    assert (shift["expectedCash"], shift["cashTotals"]) == ("200.00", closed_shift["cashTotals"])
    assert get_expected_cash(owner_client, next_shift) == "470.00"


def test_replacement_can_be_corrected(owner_client, open_shift, payout):
    correction = correct_movement(owner_client, payout["id"], "30")

    correct_movement(owner_client, correction["replacementId"], "35")

    assert get_expected_cash(owner_client, open_shift) == "465.00"


def test_concurrent_corrections_apply_once(owner_client, open_shift, payout):
    responses = run_concurrently([lambda: request_correction(owner_client, payout["id"], "30")] * 2)

    assert {get_error(response) for response in responses} == {
        (200, None),
        (409, "already_corrected"),
    }
    assert get_expected_cash(owner_client, open_shift) == "470.00"


def test_cashier_cannot_correct_movement(cashier_client, payout):
    assert get_error(request_correction(cashier_client, payout["id"])) == (403, "not_allowed")


def test_payout_of_expense_cannot_be_corrected(owner_client, branch_id, open_shift):
    body = {"branchId": branch_id, "category": "other", "amount": "50", "paidFromDrawer": True}
    owner_client.post("/expenses", body)
    [movement] = get_shift(owner_client, open_shift)["cashMovements"]

    response = request_correction(owner_client, movement["id"])

    assert get_error(response) == (409, "cash_movement_not_correctable")
