from contextlib import contextmanager

import pytest
from fastapi import WebSocketDisconnect
from fastapi.testclient import TestClient

from app.gateways.push import DatabasePushGateway
from dev.server import create_dev_app
from tests.support.sales import build_cut_line, create_slip, request_slip
from tests.support.shifts import create_shift


@contextmanager
def connect_socket(http_client, member_client):
    with http_client.websocket_connect("/live") as socket:
        socket.send_json({"accessToken": member_client.tokens["accessToken"]})
        assert socket.receive_json() == {"type": "ready"}
        yield socket


def receive_topics(socket, owner_client):
    """Return the topics sent so far, by reading up to a change that every member receives."""
    owner_client.patch("/business", {"name": "Renamed"})
    topics = []
    while (topic := socket.receive_json()["topic"]) != "business":
        topics.append(topic)
    return topics


def test_slip_reaches_socket_of_another_worker(
    database_url, owner_client, cashier_client, salesperson_client, create_roll
):
    roll = create_roll()
    with (
        TestClient(create_dev_app(database_url)) as other_worker,
        connect_socket(other_worker, cashier_client) as socket,
    ):
        create_slip(salesperson_client, [build_cut_line(roll, "1")])

        assert receive_topics(socket, owner_client) == ["slips"]


def test_refused_write_sends_nothing(http_client, owner_client, create_roll):
    roll = create_roll(initial_meters="2")
    with connect_socket(http_client, owner_client) as socket:
        request_slip(owner_client, [build_cut_line(roll, "3")])

        assert receive_topics(socket, owner_client) == []


def test_salesperson_receives_no_event_of_shifts(
    http_client, owner_client, salesperson_client, branch_id
):
    with connect_socket(http_client, salesperson_client) as socket:
        create_shift(owner_client, branch_id, "0")

        assert receive_topics(socket, owner_client) == []


def test_cashier_receives_no_event_of_other_branch(
    http_client, owner_client, cashier_client, other_branch_id
):
    with connect_socket(http_client, cashier_client) as socket:
        create_shift(owner_client, other_branch_id, "0")

        assert receive_topics(socket, owner_client) == []


def test_owner_receives_no_event_of_other_business(
    http_client, other_business_client, create_product
):
    with connect_socket(http_client, other_business_client) as socket:
        create_product()

        assert receive_topics(socket, other_business_client) == []


def test_invalid_token_closes_socket(http_client):
    with http_client.websocket_connect("/live") as socket:
        socket.send_json({"accessToken": "invalid"})

        with pytest.raises(WebSocketDisconnect):
            socket.receive_json()


def test_binary_credentials_close_socket(http_client):
    with http_client.websocket_connect("/live") as socket:
        socket.send_bytes(b"{}")

        assert socket.receive()["code"] == 1003


def test_binary_frame_closes_ready_socket(http_client, owner_client):
    with connect_socket(http_client, owner_client) as socket:
        socket.send_bytes(b"{}")

        assert socket.receive()["code"] == 1003


def test_push_gateway_signals_only_its_recipient(
    app, http_client, owner, owner_client, manager_client
):
    with (
        connect_socket(http_client, owner_client) as owner_socket,
        connect_socket(http_client, manager_client) as manager_socket,
    ):
        DatabasePushGateway(app.state.engine).send(user_ids=[owner["id"]], title="Low", body="Low")

        assert receive_topics(owner_socket, owner_client) == ["notifications"]
        assert receive_topics(manager_socket, owner_client) == []
