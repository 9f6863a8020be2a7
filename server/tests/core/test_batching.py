from decimal import Decimal
from uuid import UUID

import pytest
from sqlmodel import col, select, text

from app.branches.models import Branch
from app.core.batching import commit_as_batch, flush_as_batch
from app.customers.models import Customer


@pytest.fixture
def customers(session, business_id):
    records = [
        Customer(business_id=UUID(business_id), name=name, phone="1") for name in ("Ali", "Bano")
    ]
    session.add_all(records)
    session.flush()
    return records


def read_customer_rows(session):
    """Read through the connection, which does not flush."""
    statement = select(Customer.name, Customer.phone, Customer.balance).order_by(Customer.name)
    return session.connection().execute(statement).all()


def test_batch_stores_text_and_decimals_unchanged(session, business_id):
    name = 'O\'Neil "\\n" %s {نور}'
    balance = Decimal("-999999999.99")
    session.add(Customer(business_id=UUID(business_id), name=name, balance=balance))

    flush_as_batch(session)

    assert read_customer_rows(session) == [(name, "", balance)]


def test_batch_numbers_new_rows_in_the_order_they_were_added(session, business_id):
    names = [f"Branch {number}" for number in range(30)]
    session.add_all(
        Branch(business_id=UUID(business_id), name=name, tax_rate_ids=[]) for name in names
    )

    flush_as_batch(session)

    assert session.exec(select(Branch.name).order_by(col(Branch.sequence))).all()[1:] == names


def test_batch_updates_records_whose_changed_fields_differ(session, customers):
    customers[0].phone = "2"
    customers[1].balance = Decimal(5)

    flush_as_batch(session)

    assert read_customer_rows(session) == [("Ali", "2", 0), ("Bano", "1", 5)]


def test_record_can_change_back_after_a_batch(session, customers):
    customers[0].phone = "2"
    flush_as_batch(session)

    customers[0].phone = "1"
    session.flush()

    assert read_customer_rows(session)[0] == ("Ali", "1", 0)


def test_change_to_new_record_after_batch_is_stored(session, business_id, owner_client):
    customer = Customer(business_id=UUID(business_id), name="Before")
    session.add(customer)
    flush_as_batch(session)

    customer.name = "After"
    session.commit()

    assert owner_client.get(f"/customers/{customer.id}")["name"] == "After"


def test_batch_skips_record_that_was_assigned_its_own_value(session, customers):
    select_row_versions = text("SELECT ctid FROM customer ORDER BY name")
    row_versions = session.connection().execute(select_row_versions).all()
    customers[0].phone = "1"

    flush_as_batch(session)

    assert session.connection().execute(select_row_versions).all() == row_versions


def test_batch_commit_keeps_pending_deletion(session, customers):
    customers[0].phone = "2"
    session.delete(customers[1])

    commit_as_batch(session)

    assert read_customer_rows(session) == [("Ali", "2", 0)]
