import re
from collections import Counter
from functools import partial

import pytest

from tests.support.accounts import PASSWORD, generate_email
from tests.support.audit_events import get_last_event
from tests.support.client import MemberClient, get_error, parse_success, run_concurrently
from tests.support.jobs import receive_mail
from tests.support.staff import log_in, request_password_reset

NEW_PASSWORD = "another-password"
INVALID_CODE = (422, "invalid_reset_code")


@pytest.fixture
def request_code(app, http_client, owner):
    def request(email=owner["email"]):
        parse_success(request_password_reset(http_client, email))
        return re.search(r"\d{8}", receive_mail(app, email)[-1].body).group()

    return request


@pytest.fixture
def reset_password(http_client, owner):
    def reset(code, email=owner["email"]):
        body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
        return http_client.post("/auth/reset-password", json=body)

    return reset


def change_password(client, password=PASSWORD):
    body = {"password": password, "newPassword": NEW_PASSWORD}
    return client.request("PUT", "/members/me/password", body)


def test_change_replaces_password(http_client, owner_client, owner):
    change_password(owner_client)

    assert log_in(http_client, owner["email"], NEW_PASSWORD).status_code == 200
    assert log_in(http_client, owner["email"], PASSWORD).status_code == 401


def test_change_ends_only_other_sign_ins(http_client, owner_client, owner):
    other_client = MemberClient(http_client, log_in(http_client, owner["email"]).json())

    change_password(owner_client)

    assert owner_client.request("GET", "/members/me").status_code == 200
    assert other_client.request("GET", "/members/me").status_code == 401


def test_change_is_audited_without_secrets(session, owner_client):
    change_password(owner_client)

    assert get_last_event(session) == ("member.password_changed", {"name": "Owner"})


def test_current_password_guesses_stop_at_five(owner_client):
    errors = [get_error(change_password(owner_client, "wrong")) for _ in range(6)]

    assert errors == [(403, "wrong_password")] * 5 + [(429, "too_many_attempts")]


def test_reset_replaces_password(http_client, owner, request_code, reset_password):
    reset_password(request_code())

    assert log_in(http_client, owner["email"], NEW_PASSWORD).status_code == 200
    assert log_in(http_client, owner["email"], PASSWORD).status_code == 401


def test_reset_replaces_all_sign_ins(http_client, owner_client, request_code, reset_password):
    new_client = MemberClient(http_client, parse_success(reset_password(request_code())))

    assert new_client.request("GET", "/members/me").status_code == 200
    assert owner_client.request("GET", "/members/me").status_code == 401


def test_reset_code_is_single_use(request_code, reset_password):
    responses = run_concurrently([partial(reset_password, request_code())] * 4)

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 3}


def test_new_reset_code_invalidates_previous_one(request_code, reset_password):
    first_code = request_code()

    request_code()

    assert get_error(reset_password(first_code)) == INVALID_CODE


def test_password_change_invalidates_reset_code(owner_client, request_code, reset_password):
    code = request_code()

    change_password(owner_client)

    assert get_error(reset_password(code)) == INVALID_CODE


def test_expired_reset_code_is_refused(admin_connection, owner, request_code, reset_password):
    code = request_code()

    admin_connection.execute(
        "UPDATE password_reset SET expires_at = now() WHERE member_id = %s", [owner["id"]]
    )

    assert get_error(reset_password(code)) == INVALID_CODE


def test_reset_code_of_other_member_is_refused(cashier_client, request_code, reset_password):
    request_code()

    cashier_code = request_code(cashier_client.get("/members/me")["email"])

    assert get_error(reset_password(cashier_code)) == INVALID_CODE


def test_deactivated_member_gets_no_reset_code(app, http_client, owner_client, cashier_client):
    cashier = cashier_client.get("/members/me")
    owner_client.patch(f"/members/{cashier['id']}", {"active": False})

    request_password_reset(http_client, cashier["email"])

    assert receive_mail(app, cashier["email"]) == []


@pytest.mark.parametrize("is_member", [True, False])
def test_reset_requests_stop_at_five_for_any_email(http_client, owner, is_member):
    email = owner["email"] if is_member else generate_email()

    statuses = [request_password_reset(http_client, email).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


@pytest.mark.parametrize("is_member", [True, False])
def test_reset_code_guesses_stop_at_five_for_any_email(owner, reset_password, is_member):
    email = owner["email"] if is_member else generate_email()

    errors = [get_error(reset_password("00000000", email)) for _ in range(6)]

    assert errors == [INVALID_CODE] * 5 + [(429, "too_many_attempts")]
