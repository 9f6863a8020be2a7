from collections import Counter
from functools import partial

import pytest

from tests.support.accounts import build_signup
from tests.support.client import get_error, get_field_error, run_concurrently
from tests.support.staff import log_in


def refresh_tokens(http_client, tokens):
    return http_client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def test_sign_up_makes_owner_of_first_branch(owner):
    assert (owner["role"], [branch["name"] for branch in owner["branches"]]) == ("owner", ["Main"])


def test_sign_up_rejects_used_email(http_client, owner):
    response = http_client.post("/auth/signup", json=build_signup(email=owner["email"].upper()))

    assert get_error(response) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [("password", "short"), ("password", "ک" * 37), ("timeZone", "Mars"), ("businessName", " ")],
)
def test_sign_up_names_invalid_field(http_client, field, value):
    response = http_client.post("/auth/signup", json=build_signup(**{field: value}))

    assert get_field_error(response) == (422, field)


def test_login_ignores_email_case_and_spaces(http_client, owner):
    assert log_in(http_client, f" {owner['email'].upper()} ").status_code == 200


def test_login_rejects_wrong_password(http_client, owner):
    assert get_error(log_in(http_client, owner["email"], "wrong")) == (401, "invalid_credentials")


def test_login_rejects_unknown_email(http_client):
    assert get_error(log_in(http_client, "unknown@example.com")) == (401, "invalid_credentials")


def test_concurrent_password_guesses_stop_at_five(http_client, owner):
    responses = run_concurrently([partial(log_in, http_client, owner["email"], "wrong")] * 30)

    assert Counter(response.status_code for response in responses) == {401: 5, 429: 25}


def test_successful_logins_are_not_limited(http_client, owner):
    assert {log_in(http_client, owner["email"]).status_code for _ in range(7)} == {200}


def test_refresh_survives_lost_response(http_client, owner_client):
    refresh_tokens(http_client, owner_client.tokens)

    assert refresh_tokens(http_client, owner_client.tokens).status_code == 200


def test_refresh_token_expires_once_its_successor_is_used(http_client, owner_client):
    successor = refresh_tokens(http_client, owner_client.tokens).json()
    refresh_tokens(http_client, successor)

    assert refresh_tokens(http_client, owner_client.tokens).status_code == 401


def test_logout_ends_access_token(http_client, owner_client):
    http_client.post("/auth/logout", json=owner_client.tokens)

    assert get_error(owner_client.request("GET", "/members/me")) == (401, "not_authenticated")


def test_role_change_applies_to_existing_token(admin_connection, manager_client):
    member_id = manager_client.get("/members/me")["id"]

    admin_connection.execute("UPDATE member SET role = 'cashier' WHERE id = %s", [member_id])

    assert get_error(manager_client.request("POST", "/rolls", {})) == (403, "not_allowed")
