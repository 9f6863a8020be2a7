from uuid import UUID

from app.core.batching import flush_as_batch
from app.customers.models import Customer


def test_change_to_new_record_after_batch_is_stored(session, business_id, owner_client):
    customer = Customer(business_id=UUID(business_id), name="Before")
    session.add(customer)
    flush_as_batch(session)

    customer.name = "After"
    session.commit()

    assert owner_client.get(f"/customers/{customer.id}")["name"] == "After"
