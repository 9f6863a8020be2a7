import pytest

from tests.support.client import get_error, get_field_error, parse_success
from tests.support.corrections import request_record_correction
from tests.support.customers import create_customer, format_days_ago, get_buckets, get_customer


@pytest.fixture
def customer(owner_client):
    return get_customer(owner_client, create_customer(owner_client, balance="31000", age_days=45))


def build_opening(amount, age_days):
    return {"amount": amount, "businessDate": format_days_ago(age_days)}


def request_opening(client, customer, opening):
    return client.request("POST", f"/customers/{customer['id']}/opening-balance", opening)


def request_correction(client, customer, replacement=None):
    return request_record_correction(
        client, f"/opening-balances/{customer['openingEntryId']}", replacement
    )


def test_opening_balance_falls_due_after_payment_terms(owner_client):
    customer = create_customer(owner_client)

    entry = parse_success(request_opening(owner_client, customer, build_opening("900", 40)))

    assert entry["dueDate"] == format_days_ago(10)


def test_second_opening_balance_is_refused(owner_client, customer):
    response = request_opening(owner_client, customer, build_opening("900", 0))

    assert get_error(response) == (409, "opening_balance_exists")


def test_removed_opening_balance_can_be_set_again(owner_client, customer):
    parse_success(request_correction(owner_client, customer))

    parse_success(request_opening(owner_client, customer, build_opening("900", 0)))

    assert get_buckets(owner_client, customer) == {"days0To30": "900.00"}


def test_correction_ages_from_replacement_date(owner_client, customer):
    parse_success(request_correction(owner_client, customer, build_opening("3100", 100)))

    assert get_buckets(owner_client, customer) == {"daysOver90": "3100.00"}


def test_statement_brings_forward_only_replacement(owner_client, customer):
    parse_success(request_correction(owner_client, customer, build_opening("3100", 45)))

    today = format_days_ago(0)
    statement = owner_client.get(
        f"/customers/{customer['id']}/statement", startDate=today, endDate=today
    )

    assert statement["startBalance"] == "3100.00"


def test_opening_balance_is_corrected_once(owner_client, customer):
    parse_success(request_correction(owner_client, customer))

    assert get_error(request_correction(owner_client, customer)) == (409, "already_corrected")


@pytest.mark.parametrize(
    ("amount", "age_days", "expected_field"),
    [("0", 0, "replacement.amount"), ("900", -2, "replacement.businessDate")],
)
def test_invalid_replacement_names_field(owner_client, customer, amount, age_days, expected_field):
    response = request_correction(owner_client, customer, build_opening(amount, age_days))

    assert get_field_error(response) == (422, expected_field)


def test_manager_cannot_set_opening_balance(manager_client):
    customer = create_customer(manager_client)

    response = request_opening(manager_client, customer, build_opening("900", 0))

    assert get_error(response) == (403, "not_allowed")


def test_manager_cannot_correct_opening_balance(manager_client, customer):
    assert get_error(request_correction(manager_client, customer)) == (403, "not_allowed")
