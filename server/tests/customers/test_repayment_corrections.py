from functools import partial

import pytest

from tests.support.client import get_error, parse_success, run_concurrently
from tests.support.corrections import request_record_correction
from tests.support.customers import (
    create_customer,
    get_balance,
    get_buckets,
    get_customer,
    list_ledger,
    take_repayment,
)
from tests.support.shifts import close_shift, get_expected_cash, get_shift


@pytest.fixture
def customer(owner_client):
    return create_customer(owner_client, "A", balance="5000", age_days=45)


@pytest.fixture
def repayment(cashier_client, open_shift, customer):
    return take_repayment(cashier_client, customer, "2000")


def build_replacement(customer, amount, method="cash"):
    return {"customerId": customer["id"], "method": method, "amount": amount}


def request_correction(client, entry_id, replacement=None):
    return request_record_correction(client, f"/repayments/{entry_id}", replacement)


def correct_repayment(client, entry_id, replacement=None):
    return parse_success(request_correction(client, entry_id, replacement))


def test_repayment_moves_to_other_customer(
    owner_client, manager_client, open_shift, customer, repayment
):
    payer = create_customer(owner_client, "B", balance="5000")

    correct_repayment(manager_client, repayment["id"], build_replacement(payer, "2000"))

    assert get_balance(owner_client, customer) == "5000.00"
    assert get_balance(owner_client, payer) == "3000.00"
    assert get_expected_cash(owner_client, open_shift) == "2500.00"


def test_removal_restores_age_of_charge(owner_client, customer, repayment):
    correct_repayment(owner_client, repayment["id"])

    assert get_buckets(owner_client, customer) == {"days31To60": "5000.00"}


def test_method_change_lowers_expected_cash(owner_client, open_shift, customer, repayment):
    correct_repayment(owner_client, repayment["id"], build_replacement(customer, "2000", "card"))

    assert get_expected_cash(owner_client, open_shift) == "500.00"


def test_closed_shift_keeps_expected_cash_and_lists_correction(
    owner_client, cashier_client, open_shift, customer, repayment
):
    close_shift(cashier_client, open_shift, "2500")

    correction = correct_repayment(
        owner_client, repayment["id"], build_replacement(customer, "200")
    )

    shift = get_shift(owner_client, open_shift)
    assert (shift["expectedCash"], shift["corrections"]) == ("2500.00", [correction])


def test_ledger_shows_corrected_original_and_replacement(owner_client, customer, repayment):
    correct_repayment(owner_client, repayment["id"], build_replacement(customer, "200"))

    replacement, reversal, original, _opening = list_ledger(owner_client, customer)

    assert original["correction"]["replacementId"] == replacement["id"]
    assert reversal["originalId"] == replacement["originalId"] == original["id"]
    assert replacement["runningBalance"] == "4800.00"


def test_replacement_can_be_corrected(owner_client, open_shift, customer, repayment):
    first = correct_repayment(owner_client, repayment["id"], build_replacement(customer, "200"))

    correct_repayment(owner_client, first["replacementId"], build_replacement(customer, "300"))

    assert get_balance(owner_client, customer) == "4700.00"
    assert get_expected_cash(owner_client, open_shift) == "800.00"


def test_concurrent_corrections_apply_once(owner_client, customer, repayment):
    replacement = build_replacement(customer, "200")

    responses = run_concurrently(
        [partial(request_correction, owner_client, repayment["id"], replacement)] * 3
    )

    assert sorted(map(get_error, responses)) == [(200, None), *[(409, "already_corrected")] * 2]
    assert get_balance(owner_client, customer) == "4800.00"


def test_unknown_replacement_customer_stores_nothing(
    owner_client, other_business_client, customer, repayment
):
    replacement = build_replacement(create_customer(other_business_client), "2000")

    response = request_correction(owner_client, repayment["id"], replacement)

    assert get_error(response) == (404, "not_found")
    assert get_balance(owner_client, customer) == "3000.00"


def test_cashier_cannot_correct(cashier_client, repayment):
    assert get_error(request_correction(cashier_client, repayment["id"])) == (403, "not_allowed")


def test_manager_of_other_branch_cannot_correct(create_member_client, other_branch_id, repayment):
    client = create_member_client("manager", [other_branch_id])

    assert get_error(request_correction(client, repayment["id"])) == (403, "not_allowed")


def test_opening_balance_is_not_corrected_as_repayment(manager_client, customer):
    entry_id = get_customer(manager_client, customer)["openingEntryId"]

    assert get_error(request_correction(manager_client, entry_id)) == (404, "not_found")
