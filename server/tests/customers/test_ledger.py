import pytest

from tests.support.client import get_error
from tests.support.customers import create_customer, format_days_ago, get_buckets, take_repayment
from tests.support.sales import settle_slip


@pytest.fixture
def customer(owner_client):
    return create_customer(owner_client, balance="1000", age_days=45, creditLimit="9000")


@pytest.fixture
def charged_slip(cashier_client, create_customer_slip, customer):
    return settle_slip(cashier_client, create_customer_slip(customer, "2"), ledger="2000")


def list_running_balances(rows):
    return [row["runningBalance"] for row in rows]


def request_statement(client, customer, start_days_ago, end_days_ago):
    params = {
        "startDate": format_days_ago(start_days_ago),
        "endDate": format_days_ago(end_days_ago),
    }
    return client.request("GET", f"/customers/{customer['id']}/statement", params=params)


def test_running_balance_continues_across_pages(cashier_client, customer, charged_slip):
    take_repayment(cashier_client, customer, "400")
    path = f"/customers/{customer['id']}/ledger"

    first_page = cashier_client.get(path, limit=2)
    last_page = cashier_client.get(path, cursor=first_page["nextCursor"])

    assert list_running_balances(first_page["items"]) == ["2600.00", "3000.00"]
    assert list_running_balances(last_page["items"]) == ["1000.00"]


def test_reversal_applies_to_its_own_charge(manager_client, customer, charged_slip):
    manager_client.post(f"/slips/{charged_slip['id']}/void", {"reason": "Wrong customer"})

    assert get_buckets(manager_client, customer) == {"days31To60": "1000.00"}


def test_statement_brings_forward_earlier_entries(cashier_client, customer, charged_slip):
    take_repayment(cashier_client, customer, "400")

    statement = request_statement(cashier_client, customer, 30, 0).json()

    assert (statement["startBalance"], statement["endBalance"]) == ("1000.00", "2600.00")
    assert list_running_balances(statement["entries"]) == ["3000.00", "2600.00"]


def test_statement_excludes_later_entries(cashier_client, customer, charged_slip):
    statement = request_statement(cashier_client, customer, 45, 1).json()

    assert (statement["startBalance"], statement["endBalance"]) == ("0.00", "1000.00")


def test_statement_refuses_reversed_range(owner_client, customer):
    assert get_error(request_statement(owner_client, customer, 0, 1)) == (422, "invalid_input")
