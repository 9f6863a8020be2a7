from collections import Counter
from functools import partial

import pytest

from app.invites.codes import normalize_invite_code
from tests.support.accounts import generate_email, sign_up
from tests.support.audit_events import get_last_event
from tests.support.client import MemberClient, get_error, parse_success, run_concurrently
from tests.support.jobs import receive_mail
from tests.support.staff import accept_invite, create_invite, log_in

INVALID_INVITE = (422, "invalid_invite")


@pytest.fixture
def invite(owner_client, branch_id):
    return create_invite(owner_client, branch_id)


def exhaust_attempts(http_client, invite):
    for _ in range(5):
        accept_invite(http_client, f"{invite['inviteCode'][:-1]}0")


def test_invited_member_gets_role_and_branch(http_client, owner_client, other_branch_id):
    invite = create_invite(owner_client, other_branch_id, role="manager")

    tokens = parse_success(accept_invite(http_client, invite["inviteCode"]))

    member = MemberClient(http_client, tokens).get("/members/me")
    assert (member["role"], member["branchIds"]) == ("manager", [other_branch_id])


def test_invited_member_logs_in_with_invited_email(http_client, invite):
    accept_invite(http_client, invite["inviteCode"])

    assert log_in(http_client, invite["email"]).status_code == 200


def test_acceptance_is_audited(http_client, session, invite):
    accept_invite(http_client, invite["inviteCode"])

    assert get_last_event(session) == ("member.joined", {"name": "Hina", "role": "cashier"})


def test_code_is_mailed(app, invite):
    [mail] = receive_mail(app, invite["email"])

    assert invite["inviteCode"] in mail.body


def test_code_is_in_no_table_once_mailed(app, admin_connection, invite):
    receive_mail(app, invite["email"])

    pattern = invite["inviteCode"].replace("-", "-?")
    for table in ["invite", "pending_mail", "audit_event", "idempotency_record"]:
        query = f"SELECT FROM {table} WHERE {table}::text ~ %s"
        assert admin_connection.execute(query, [pattern]).rowcount == 0


@pytest.mark.parametrize("separator", ["", " ", " – "])
def test_code_ignores_case_and_separators(http_client, invite, separator):
    typed_code = invite["inviteCode"].lower().replace("-", separator)

    assert accept_invite(http_client, typed_code).status_code == 201


def test_code_accepts_urdu_and_devanagari_digits():
    assert normalize_invite_code("k۷qm-२xpd") == "K7QM2XPD"


def test_code_is_single_use(http_client, invite):
    responses = run_concurrently([partial(accept_invite, http_client, invite["inviteCode"])] * 4)

    assert Counter(response.status_code for response in responses) == {201: 1, 422: 3}


def test_expired_code_is_refused(http_client, admin_connection, invite):
    admin_connection.execute("UPDATE invite SET expires_at = now() WHERE id = %s", [invite["id"]])

    assert get_error(accept_invite(http_client, invite["inviteCode"])) == INVALID_INVITE


def test_revoked_code_is_refused(http_client, owner_client, invite):
    owner_client.delete(f"/invites/{invite['id']}")

    assert get_error(accept_invite(http_client, invite["inviteCode"])) == INVALID_INVITE


def test_second_invite_invalidates_first_code(http_client, owner_client, branch_id, invite):
    create_invite(owner_client, branch_id, email=invite["email"])

    assert get_error(accept_invite(http_client, invite["inviteCode"])) == INVALID_INVITE


def test_guesses_at_one_invite_stop_at_five(http_client, invite):
    exhaust_attempts(http_client, invite)

    assert get_error(accept_invite(http_client, invite["inviteCode"])) == (429, "too_many_attempts")


def test_guesses_do_not_lock_out_other_invites(http_client, owner_client, branch_id, invite):
    exhaust_attempts(http_client, create_invite(owner_client, branch_id))

    assert accept_invite(http_client, invite["inviteCode"]).status_code == 201


def test_list_holds_pending_invites_without_codes(http_client, owner_client, branch_id, invite):
    accept_invite(http_client, create_invite(owner_client, branch_id)["inviteCode"])
    expected = {key: value for key, value in invite.items() if key != "inviteCode"}

    assert owner_client.list_items("/invites") == [expected]


def test_email_of_member_cannot_be_invited(owner_client, owner):
    body = {"email": owner["email"], "role": "owner"}

    assert get_error(owner_client.request("POST", "/auth/invite", body)) == (409, "email_taken")


def test_email_taken_since_invite_is_refused(http_client, invite):
    sign_up(http_client, email=invite["email"])

    assert get_error(accept_invite(http_client, invite["inviteCode"])) == (409, "email_taken")


def test_staff_invite_needs_branch(owner_client):
    body = {"email": generate_email(), "role": "cashier", "branchIds": []}

    assert owner_client.request("POST", "/auth/invite", body).json()["field"] == "branchIds"


def test_branch_of_other_business_is_not_found(other_business_client, branch_id):
    body = {"email": generate_email(), "role": "cashier", "branchIds": [branch_id]}

    assert other_business_client.request("POST", "/auth/invite", body).status_code == 404


def test_other_business_cannot_revoke(other_business_client, invite):
    assert other_business_client.request("DELETE", f"/invites/{invite['id']}").status_code == 404
