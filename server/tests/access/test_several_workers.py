"""Two production API processes on one database, each with a port of its own."""

from collections import Counter
from functools import partial

import pytest

from tests.support.accounts import PASSWORD, PIN, generate_email
from tests.support.client import MemberClient, get_error, run_concurrently
from tests.support.servers import ApiProcess, build_environment
from tests.support.shifts import request_cash_movement
from tests.support.staff import accept_invite, create_invite, log_in, request_password_reset
from tests.support.tills import Till

GUESSES_PER_WORKER = 6


@pytest.fixture(scope="module")
def worker_clients(database_url, tmp_path_factory):
    directory = tmp_path_factory.mktemp("workers")
    environment = build_environment(database_url)
    with ApiProcess(directory, environment) as first, ApiProcess(directory, environment) as second:
        yield [first.http_client, second.http_client]


@pytest.fixture
def till(worker_clients):
    return Till(worker_clients[0])


def count_statuses(worker_clients, send_guess):
    """Send concurrent guesses to both workers, and count the responses by status."""
    calls = [partial(send_guess, client) for client in worker_clients] * GUESSES_PER_WORKER
    return Counter(response.status_code for response in run_concurrently(calls))


def test_sign_in_limit_holds_across_workers(worker_clients, till):
    send_guess = partial(log_in, email=till.owner["email"], password="wrong-password")

    assert count_statuses(worker_clients, send_guess) == {401: 5, 429: 7}


def test_pin_limit_holds_across_workers(worker_clients, till):
    till.client.put("/members/me/pin", {"pin": PIN, "password": PASSWORD})
    approval = {"memberId": till.owner["id"], "pin": "0000"}

    def send_guess(http_client):
        client = MemberClient(http_client, till.client.tokens)
        return request_cash_movement(client, till.shift, "paid_in", "1", approval=approval)

    assert count_statuses(worker_clients, send_guess) == {403: 5, 429: 7}


def test_invite_code_limit_holds_across_workers(worker_clients, till):
    wrong_code = create_invite(till.client, till.branch_id)["inviteCode"][:-1] + "0"
    send_guess = partial(accept_invite, invite_code=wrong_code)

    assert count_statuses(worker_clients, send_guess) == {422: 5, 429: 7}


def test_reset_request_limit_holds_across_workers(worker_clients):
    send_request = partial(request_password_reset, email=generate_email())

    assert count_statuses(worker_clients, send_request) == {204: 5, 429: 7}


def test_reset_code_limit_holds_across_workers(worker_clients, till):
    body = {"email": till.owner["email"], "code": "00000000", "newPassword": PASSWORD}

    def send_guess(http_client):
        return http_client.post("/auth/reset-password", json=body)

    assert count_statuses(worker_clients, send_guess) == {422: 5, 429: 7}


def test_deactivation_applies_at_once_on_other_worker(worker_clients, till):
    invite_code = create_invite(till.client, till.branch_id)["inviteCode"]
    client = MemberClient(worker_clients[1], accept_invite(worker_clients[1], invite_code).json())

    till.client.patch(f"/members/{client.get('/members/me')['id']}", {"active": False})

    assert get_error(client.request("GET", "/members/me")) == (401, "not_authenticated")
    assert worker_clients[1].post("/auth/refresh", json=client.tokens).status_code == 401


def test_200_concurrent_requests_to_one_worker_all_succeed(till):
    reads = [partial(till.client.request, "GET", "/slips", params={"limit": 5})] * 100
    writes = [partial(till.client.request, "POST", "/slips", till.build_slip()) for _ in range(100)]

    responses = run_concurrently(reads + writes)

    assert Counter(response.status_code for response in responses) == {200: 100, 201: 100}
