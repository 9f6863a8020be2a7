from sqlmodel import select

from app.audit.chain import compute_event_hash
from app.audit.models import AuditEvent


def list_events(session):
    return session.exec(select(AuditEvent).order_by(AuditEvent.sequence)).all()


def test_each_event_links_to_stored_predecessor(session, create_roll):
    create_roll()

    events = list_events(session)

    expected_hashes = ["", *(compute_event_hash(event) for event in events[:-1])]
    assert [event.prev_hash for event in events] == expected_hashes


def test_update_records_old_and_new_value(session, owner_client, create_product):
    owner_client.patch(f"/products/{create_product()['id']}", {"basePrice": "1200"})

    changes = list_events(session)[-1].payload["changes"]

    assert changes == {"basePrice": {"old": "1000.00", "new": "1200.00"}}
