import pytest
from sqlmodel import select

from app.sales.models import SoldLine
from tests.support.audit_events import get_event_payload
from tests.support.client import get_error
from tests.support.customers import create_customer, get_balance, request_repayment, take_repayment
from tests.support.shifts import get_expected_cash


@pytest.fixture
def customer(owner_client):
    return create_customer(owner_client, balance="5000")


def test_cash_repayment_raises_expected_cash_without_revenue(
    owner_client, cashier_client, open_shift, customer, session
):
    take_repayment(cashier_client, customer, "500")

    assert get_expected_cash(owner_client, open_shift) == "1000.00"
    assert session.exec(select(SoldLine)).all() == []


@pytest.mark.parametrize("method", ["card", "bank_transfer"])
def test_non_cash_repayment_leaves_expected_cash(
    owner_client, cashier_client, open_shift, customer, method
):
    repayment = take_repayment(cashier_client, customer, "500", method=method, cardRef="T-1")

    assert (repayment["method"], repayment["cardRef"]) == (method, "T-1")
    assert get_expected_cash(owner_client, open_shift) == "500.00"


def test_receipt_keeps_its_number_and_balance(cashier_client, open_shift, customer):
    first_repayment = take_repayment(cashier_client, customer, "400")
    take_repayment(cashier_client, customer, "100")

    entry = cashier_client.get(f"/ledger-entries/{first_repayment['id']}")

    assert (entry["receiptNumber"], entry["balanceAfter"]) == (1, "4600.00")


def test_overpayment_leaves_advance(cashier_client, open_shift, customer):
    take_repayment(cashier_client, customer, "5200")

    assert get_balance(cashier_client, customer) == "-200.00"


def test_repeated_request_is_applied_once(cashier_client, open_shift, customer):
    repayment = take_repayment(cashier_client, customer, "400", idempotency_key="key")

    repeated = take_repayment(cashier_client, customer, "400", idempotency_key="key")

    assert repeated == repayment
    assert get_balance(cashier_client, customer) == "4600.00"


def test_repayment_is_audited(cashier_client, open_shift, customer, session):
    take_repayment(cashier_client, customer, "400")

    payload = get_event_payload(session, "customer.repayment_taken")
    assert (payload["amount"], payload["balance"]) == ("400.00", "4600.00")


def test_repayment_needs_open_shift(cashier_client, customer):
    assert get_error(request_repayment(cashier_client, customer, "400")) == (409, "no_open_shift")


def test_repayment_in_unassigned_branch_is_refused(cashier_client, other_branch_id, customer):
    response = request_repayment(cashier_client, customer, "400", branchId=other_branch_id)

    assert get_error(response) == (403, "not_allowed")


@pytest.mark.parametrize(("amount", "method"), [("0", "cash"), ("-5", "cash"), ("5", "ledger")])
def test_invalid_tender_is_refused(cashier_client, open_shift, customer, amount, method):
    response = request_repayment(cashier_client, customer, amount, method=method)

    assert get_error(response) == (422, "invalid_input")
