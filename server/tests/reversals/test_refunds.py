import pytest

from tests.support.client import get_error
from tests.support.customers import create_customer, get_balance, take_repayment
from tests.support.reversals import create_return, get_refund_amounts, request_return, void_slip
from tests.support.sales import build_cut_line, build_piece_line
from tests.support.shifts import close_shift, create_shift, get_expected_cash, get_shift


@pytest.fixture
def customer(owner_client):
    return create_customer(owner_client, creditLimit="20000")


@pytest.fixture
def sell_cut(sell_lines, roll):
    """Sell 5 m for 5,000 to `customer`."""

    def sell(customer, **payments):
        return sell_lines([build_cut_line(roll, "5")], payments, customerId=customer["id"])

    return sell


def test_return_clears_debt_before_paying_cash(
    cashier_client, manager_client, sell_lines, create_piece_variant, customer
):
    lines = [build_piece_line(create_piece_variant(basePrice="5444.15"))]
    slip = sell_lines(lines, {"cash": "1000", "ledger": "4444.15"}, customerId=customer["id"])
    take_repayment(cashier_client, customer, "2000")

    reversal = create_return(manager_client, slip)

    assert get_refund_amounts(reversal) == {"ledger": "2444.15", "cash": "3000.00"}
    assert get_balance(manager_client, customer) == "0.00"


def test_returns_reduce_debt_only_up_to_ledger_amount(owner_client, manager_client, sell_cut):
    customer = create_customer(owner_client, balance="9000", creditLimit="20000")
    slip = sell_cut(customer, cash="3000", ledger="2000")
    create_return(manager_client, slip, "1.5")

    reversal = create_return(manager_client, slip, "1.5")

    assert get_refund_amounts(reversal) == {"ledger": "500.00", "cash": "1000.00"}
    assert reversal["customerBalance"] == "9000.00"


def test_return_to_ledger_leaves_advance(manager_client, customer, sell_cut):
    create_return(manager_client, sell_cut(customer, cash="5000"), "2", refundMethod="ledger")

    assert get_balance(manager_client, customer) == "-2000.00"


def test_return_to_ledger_needs_customer(manager_client, cut_slip):
    response = request_return(manager_client, cut_slip, refundMethod="ledger")

    assert get_error(response) == (422, "customer_required")


def test_card_refund_stores_reference(manager_client, cut_slip):
    reversal = create_return(manager_client, cut_slip, refundMethod="card", cardRef="T-77")

    assert reversal["refunds"] == [{"method": "card", "amount": "3500.00", "cardRef": "T-77"}]


def test_void_refunds_original_methods_less_change(manager_client, customer, sell_cut):
    slip = sell_cut(customer, card="2000", bank_transfer="1000", ledger="1500", cash="1000")

    assert get_refund_amounts(void_slip(manager_client, slip)) == {
        "card": "2000.00",
        "bank_transfer": "1000.00",
        "ledger": "1500.00",
        "cash": "500.00",
    }


def test_void_refunds_repaid_charge_in_cash(cashier_client, manager_client, customer, sell_cut):
    slip = sell_cut(customer, card="1000", ledger="4000")
    take_repayment(cashier_client, customer, "2500")

    refunds = get_refund_amounts(void_slip(manager_client, slip))

    assert refunds == {"ledger": "1500.00", "card": "1000.00", "cash": "2500.00"}


def test_void_deducts_return_paid_by_another_method(manager_client, customer, sell_cut):
    slip = sell_cut(customer, card="5000")
    create_return(manager_client, slip, "2", refundMethod="cash")

    assert get_refund_amounts(void_slip(manager_client, slip)) == {"card": "3000.00"}


def test_void_preview_matches_void(cashier_client, manager_client, customer, sell_cut):
    slip = sell_cut(customer, cash="1000", ledger="4000")

    preview = cashier_client.get(f"/slips/{slip['id']}/void/preview")

    assert get_refund_amounts(preview) == get_refund_amounts(void_slip(manager_client, slip))


def test_cash_refund_leaves_open_shift(cashier_client, manager_client, open_shift, cut_slip):
    create_return(manager_client, cut_slip, "1")

    assert get_expected_cash(manager_client, open_shift) == "3000.00"


def test_cash_refund_needs_open_shift(cashier_client, manager_client, open_shift, cut_slip):
    close_shift(cashier_client, open_shift, "4000")

    assert get_error(request_return(manager_client, cut_slip)) == (409, "no_open_shift")


def test_card_refund_needs_no_open_shift(cashier_client, manager_client, open_shift, cut_slip):
    close_shift(cashier_client, open_shift, "4000")

    assert create_return(manager_client, cut_slip, refundMethod="card")["shiftId"] is None


def test_void_leaves_closed_shift_unchanged(
    cashier_client, manager_client, branch_id, open_shift, cut_slip
):
    close_shift(cashier_client, open_shift, "4000")
    closed_shift = get_shift(manager_client, open_shift)
    next_shift = create_shift(cashier_client, branch_id, "4000")

    void_slip(manager_client, cut_slip)

    assert get_shift(manager_client, open_shift) == closed_shift
    assert get_expected_cash(manager_client, next_shift) == "500.00"
