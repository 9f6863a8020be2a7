from functools import partial

import pytest
from fastapi.testclient import TestClient
from sqlmodel import select

from app.audit.chain import compute_event_hash
from app.audit.models import AuditEvent
from dev.server import create_dev_app
from tests.support.client import MemberClient, run_concurrently


@pytest.fixture
def events(session, create_product):
    for name in ("سوتی کپڑا", "सूती कपड़ा", "Lawn"):
        create_product(name=name)
    events = session.exec(select(AuditEvent).order_by(AuditEvent.sequence)).all()
    session.close()
    return events


@pytest.fixture
def delete_event(admin_connection):
    return lambda event: admin_connection.execute(
        "DELETE FROM audit_event WHERE id = %s", [event.id]
    )


@pytest.fixture
def move_head(admin_connection):
    statement = "UPDATE audit_head SET sequence = %s, hash = %s WHERE business_id = %s"
    return lambda event: admin_connection.execute(
        statement, [event.sequence, event.hash, event.business_id]
    )


def verify_chain(client):
    result = client.get("/audit/verify")
    return result["valid"], result["firstInvalidEventId"]


def test_chain_with_urdu_and_hindi_text_is_valid(owner_client, events):
    assert verify_chain(owner_client) == (True, None)


def test_chain_is_valid_in_another_connection_time_zone(
    monkeypatch, database_url, owner_client, events
):
    monkeypatch.setenv("PGTZ", "America/St_Johns")

    with TestClient(create_dev_app(database_url)) as other_worker:
        assert verify_chain(MemberClient(other_worker, owner_client.tokens)) == (True, None)


def test_chain_is_valid_during_concurrent_writes(owner_client, create_product):
    def write_and_verify(name):
        create_product(name=name)
        return verify_chain(owner_client)

    results = run_concurrently([partial(write_and_verify, str(index)) for index in range(12)])

    assert set(results) == {(True, None)}


@pytest.mark.parametrize("payload", ['{"name": "Silk"}', "[1e30]"])
def test_changed_payload_is_first_invalid_event(admin_connection, owner_client, events, payload):
    admin_connection.execute(
        "UPDATE audit_event SET payload = %s WHERE id = %s", [payload, events[2].id]
    )

    assert verify_chain(owner_client) == (False, str(events[2].id))


def test_deleted_middle_event_invalidates_its_successor(owner_client, events, delete_event):
    delete_event(events[2])

    assert verify_chain(owner_client) == (False, str(events[3].id))


def test_deleted_newest_event_is_detected(owner_client, events, delete_event):
    delete_event(events[-1])

    assert verify_chain(owner_client) == (False, None)


def test_recomputed_chain_is_detected(admin_connection, owner_client, events, move_head):
    event = events[-1]
    event.payload = {}
    event.hash = compute_event_hash(event)

    admin_connection.execute(
        "UPDATE audit_event SET payload = '{}', hash = %s WHERE id = %s", [event.hash, event.id]
    )
    move_head(event)

    assert verify_chain(owner_client) == (False, None)


def test_later_write_does_not_hide_deleted_event(
    owner_client, create_product, events, delete_event, move_head
):
    delete_event(events[-1])
    move_head(events[-2])

    create_product()

    assert verify_chain(owner_client) == (False, None)
