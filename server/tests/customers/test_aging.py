import pytest

from tests.support.client import get_error
from tests.support.customers import (
    create_customer,
    format_days_ago,
    get_buckets,
    list_ledger,
    take_repayment,
)
from tests.support.sales import settle_slip


def test_acceptance_check_6_partial_repayment_leaves_rest_in_31_to_60_bucket(
    owner_client, cashier_client, open_shift
):
    customer = create_customer(owner_client, balance="1000", age_days=45)

    take_repayment(cashier_client, customer, "400")

    assert get_buckets(cashier_client, customer) == {"days31To60": "600.00"}


@pytest.mark.parametrize(
    ("age_days", "bucket_by_charge_date", "bucket_by_due_date"),
    [
        (0, "days0To30", "notYetDue"),
        (30, "days0To30", "notYetDue"),
        (31, "days31To60", "days0To30"),
        (60, "days31To60", "days0To30"),
        (61, "days61To90", "days31To60"),
        (90, "days61To90", "days31To60"),
        (91, "daysOver90", "days61To90"),
        (121, "daysOver90", "daysOver90"),
    ],
)
def test_bucket_boundaries(owner_client, age_days, bucket_by_charge_date, bucket_by_due_date):
    customer = create_customer(owner_client, balance="100", age_days=age_days)

    assert get_buckets(owner_client, customer) == {bucket_by_charge_date: "100.00"}
    assert get_buckets(owner_client, customer, basis="due_date") == {bucket_by_due_date: "100.00"}


@pytest.mark.parametrize("basis", ["charge_date", "due_date"])
def test_totals_show_overdue_amount_in_both_views(owner_client, basis):
    create_customer(owner_client, balance="700", age_days=31)
    create_customer(owner_client, balance="200", age_days=30)
    create_customer(owner_client, balance="-50", age_days=40)

    totals = owner_client.get("/aging/totals", basis=basis)

    assert (totals["total"], totals["overdueAmount"]) == ("900.00", "700.00")


def test_repayment_pays_oldest_charge_first(owner_client, cashier_client, create_customer_slip):
    customer = create_customer(owner_client, balance="1000", age_days=70, creditLimit="9000")
    settle_slip(cashier_client, create_customer_slip(customer, "2"), ledger="2000")
    settle_slip(cashier_client, create_customer_slip(customer, "3"), ledger="3000")

    take_repayment(cashier_client, customer, "1500")

    charges = [row for row in list_ledger(owner_client, customer) if row["type"] == "charge"]
    assert [charge["unpaidAmount"] for charge in charges] == ["3000.00", "1500.00", "0.00"]


def test_advance_pays_later_charge(owner_client, cashier_client, create_customer_slip):
    customer = create_customer(owner_client, creditLimit="9000")
    take_repayment(cashier_client, customer, "1500")

    settle_slip(cashier_client, create_customer_slip(customer, "2"), ledger="2000")

    assert get_buckets(owner_client, customer) == {"days0To30": "500.00"}


def test_backdated_opening_balance_takes_earlier_repayments(
    owner_client, cashier_client, create_customer_slip
):
    customer = create_customer(owner_client, creditLimit="9000")
    settle_slip(cashier_client, create_customer_slip(customer, "2"), ledger="2000")
    take_repayment(cashier_client, customer, "400")

    body = {"amount": "1000", "businessDate": format_days_ago(100)}
    owner_client.post(f"/customers/{customer['id']}/opening-balance", body)

    assert get_buckets(owner_client, customer) == {"days0To30": "2000.00", "daysOver90": "600.00"}


def test_report_pages_through_debtors_by_balance(owner_client):
    create_customer(owner_client, "Small", balance="100", age_days=95)
    create_customer(owner_client, "Large", balance="900", age_days=45)
    create_customer(owner_client, "Advance", balance="-100")

    first_page = owner_client.get("/aging/customers", limit=1)
    last_page = owner_client.get("/aging/customers", cursor=first_page["nextCursor"])

    assert [(row["name"], row["days31To60"]) for row in first_page["items"]] == [
        ("Large", "900.00")
    ]
    assert [(row["name"], row["daysOver90"]) for row in last_page["items"]] == [("Small", "100.00")]


def test_cashier_cannot_read_report(cashier_client):
    assert get_error(cashier_client.request("GET", "/aging/customers")) == (403, "not_allowed")


def test_totals_exclude_other_businesses(owner_client, other_business_client):
    create_customer(other_business_client, balance="500")

    assert owner_client.get("/aging/totals")["total"] == "0.00"
