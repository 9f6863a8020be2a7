import pytest

from tests.support.audit_events import get_event_payload
from tests.support.client import get_error, get_field_error
from tests.support.customers import create_customer, format_days_ago, get_customer


def list_names(client, **params):
    return [customer["name"] for customer in client.list_items("/customers", **params)]


def test_new_customer_has_no_balance_and_no_credit(cashier_client):
    customer = cashier_client.post("/customers", {"name": "Ayesha", "creditLimit": None})

    assert (customer["balance"], customer["creditLimit"]) == ("0.00", "0.00")


def test_opening_balance_is_not_held_to_credit_limit(owner_client):
    customer = create_customer(owner_client, balance="9000", creditLimit="1000")

    assert customer["balance"] == "9000.00"


def test_future_opening_balance_date_stores_nothing(owner_client):
    body = {"name": "Ayesha", "openingBalance": "1", "openingBalanceDate": format_days_ago(-2)}

    response = owner_client.request("POST", "/customers", body)

    assert get_field_error(response) == (422, "openingBalanceDate")
    assert list_names(owner_client) == []


def test_salesperson_gets_only_name_and_phone(owner_client, salesperson_client):
    create_customer(owner_client, balance="500", creditLimit="1000")

    created = salesperson_client.post("/customers", {"name": "Bushra", "phone": "0300"})
    listed = salesperson_client.list_items("/customers")

    assert [set(customer) for customer in [created, *listed]] == [{"id", "name", "phone"}] * 3


@pytest.mark.parametrize(
    "path",
    [
        "/customers?balanceFilter=overdue",
        "/customers/{id}",
        "/customers/{id}/ledger",
        "/customers/{id}/aging",
        "/customers/{id}/statement?startDate=2026-01-01&endDate=2026-01-31",
        "/ledger-entries/{openingEntryId}",
        "/aging/totals",
    ],
)
def test_salesperson_cannot_read_balances(owner_client, salesperson_client, path):
    customer = get_customer(owner_client, create_customer(owner_client, balance="500"))

    response = salesperson_client.request("GET", path.format(**customer))

    assert get_error(response) == (403, "not_allowed")


@pytest.mark.parametrize("field", ["creditLimit", "openingBalance"])
def test_manager_cannot_create_customer_with_credit(manager_client, field):
    response = manager_client.request("POST", "/customers", {"name": "Ayesha", field: "100"})

    assert get_error(response) == (403, "not_allowed")


def test_manager_cannot_change_credit_limit(manager_client):
    customer = create_customer(manager_client)

    response = manager_client.request("PATCH", f"/customers/{customer['id']}", {"creditLimit": "1"})

    assert get_error(response) == (403, "not_allowed")


def test_edit_keeps_fields_that_were_not_sent(owner_client, cashier_client):
    customer = create_customer(owner_client, creditLimit="1000")

    edited = cashier_client.patch(f"/customers/{customer['id']}", {"phone": "0300"})

    assert (edited["name"], edited["phone"], edited["creditLimit"]) == ("Ayesha", "0300", "1000.00")


def test_credit_limit_change_is_audited(owner_client, session):
    customer = create_customer(owner_client)

    owner_client.patch(f"/customers/{customer['id']}", {"creditLimit": "5000"})

    payload = get_event_payload(session, "customer.updated")
    assert payload["changes"] == {"creditLimit": {"old": "0.00", "new": "5000.00"}}


@pytest.mark.parametrize("search", ["tail AYE", "0300 123", "03001234567"])
def test_search_matches_name_and_phone(owner_client, search):
    create_customer(owner_client, "Ayesha Tailors", phone="0300 123-4567")
    create_customer(owner_client, "Bushra", phone="0321 7654321")

    assert list_names(owner_client, search=search) == ["Ayesha Tailors"]


@pytest.mark.parametrize(
    ("balance_filter", "expected_rows"),
    [("owing", [("Late", "700.00"), ("Recent", "0.00")]), ("overdue", [("Late", "700.00")])],
)
def test_list_filters_by_balance(owner_client, balance_filter, expected_rows):
    create_customer(owner_client, "Recent", balance="200", age_days=5)
    create_customer(owner_client, "Late", balance="700", age_days=45)
    create_customer(owner_client, "Advance", balance="-100", age_days=45)

    customers = owner_client.list_items("/customers", balanceFilter=balance_filter)

    assert [(row["name"], row["overdueAmount"]) for row in customers] == expected_rows


@pytest.mark.parametrize("suffix", ["", "/ledger", "/aging"])
def test_other_business_customer_is_not_found(owner_client, other_business_client, suffix):
    customer = create_customer(other_business_client, balance="500")

    response = owner_client.request("GET", f"/customers/{customer['id']}{suffix}")

    assert get_error(response) == (404, "not_found")
