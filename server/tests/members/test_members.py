from functools import partial

import pytest

from tests.support.accounts import PASSWORD, build_approval
from tests.support.audit_events import get_last_event
from tests.support.client import get_error, get_field_error, run_concurrently
from tests.support.staff import accept_invite, create_invite, log_in


def get_member_path(client):
    return f"/members/{client.get('/members/me')['id']}"


def send_approved_write(client, approval):
    return client.request("POST", "/branches", {"name": "Second", "approval": approval})


def test_list_holds_members_of_own_business(owner_client, cashier_client, other_business_client):
    members = owner_client.list_items("/members")

    assert [member["role"] for member in members] == ["cashier", "owner"]


def test_branch_change_applies_at_once(owner_client, cashier_client, branch_id, other_branch_id):
    owner_client.patch(get_member_path(cashier_client), {"branchIds": [other_branch_id]})

    body = {"branchId": branch_id, "openingFloat": "0"}
    assert get_error(cashier_client.request("POST", "/shifts", body)) == (403, "not_allowed")


def test_update_is_audited_with_names(session, owner_client, cashier_client, other_branch_id):
    body = {"role": "manager", "branchIds": [other_branch_id]}

    owner_client.patch(get_member_path(cashier_client), body)

    changes = {
        "role": {"old": "cashier", "new": "manager"},
        "branches": {"old": ["Main"], "new": ["Second"]},
    }
    assert get_last_event(session) == ("member.updated", {"name": "Cashier", "changes": changes})


def test_deactivation_ends_access_token(owner_client, cashier_client):
    owner_client.patch(get_member_path(cashier_client), {"active": False})

    assert get_error(cashier_client.request("GET", "/members/me")) == (401, "not_authenticated")


@pytest.mark.parametrize(("active", "expected_status"), [(False, 401), (True, 200)])
def test_deactivated_member_logs_in_only_once_reactivated(
    http_client, owner_client, cashier_client, active, expected_status
):
    cashier = owner_client.patch(get_member_path(cashier_client), {"active": False})

    owner_client.patch(f"/members/{cashier['id']}", {"active": active})

    assert log_in(http_client, cashier["email"]).status_code == expected_status


@pytest.mark.parametrize("body", [{"active": False}, {"role": "manager"}])
def test_last_owner_cannot_be_removed(owner_client, body):
    response = owner_client.request("PATCH", get_member_path(owner_client), body)

    assert get_error(response) == (409, "last_owner")


def test_concurrent_demotions_leave_one_owner(owner_client, create_member_client):
    demotions = [
        partial(client.request, "PATCH", get_member_path(client), {"role": "manager"})
        for client in [owner_client, create_member_client("owner")]
    ]

    assert sorted(response.status_code for response in run_concurrently(demotions)) == [200, 409]


@pytest.mark.parametrize("body", [{"active": False}, {"role": "manager"}])
def test_removed_owner_cannot_rejoin_by_own_invite(
    http_client, owner_client, create_member_client, branch_id, body
):
    second_owner_client = create_member_client("owner")
    invite = create_invite(second_owner_client, branch_id, role="owner")

    owner_client.patch(get_member_path(second_owner_client), body)

    assert get_error(accept_invite(http_client, invite["inviteCode"])) == (422, "invalid_invite")


def test_staff_member_needs_branch(owner_client, cashier_client):
    response = owner_client.request("PATCH", get_member_path(cashier_client), {"branchIds": []})

    assert get_error(response) == (422, "invalid_input")


def test_member_of_other_business_is_not_found(other_business_client, cashier_client):
    path = get_member_path(cashier_client)

    assert other_business_client.request("PATCH", path, {"active": False}).status_code == 404


def test_new_pin_approves(owner_client, manager_client):
    manager_client.put("/members/me/pin", {"pin": "007788", "password": PASSWORD})

    assert send_approved_write(owner_client, build_approval(manager_client, "007788")).is_success


def test_setting_pin_needs_password(owner_client):
    response = owner_client.request("PUT", "/members/me/pin", {"pin": "1234", "password": "wrong"})

    assert get_error(response) == (403, "wrong_password")


@pytest.mark.parametrize("pin", ["123", "1234567", "12a4"])
def test_pin_has_four_to_six_digits(owner_client, pin):
    response = owner_client.request("PUT", "/members/me/pin", {"pin": pin, "password": PASSWORD})

    assert get_field_error(response) == (422, "pin")


@pytest.mark.parametrize("body", [{"active": False}, {"role": "cashier"}])
def test_pin_of_removed_manager_approves_nothing(owner_client, manager_client, body):
    approval = build_approval(manager_client)

    owner_client.patch(get_member_path(manager_client), body)

    assert send_approved_write(owner_client, approval).status_code == 403


def test_cashier_cannot_set_pin(cashier_client):
    body = {"pin": "1234", "password": PASSWORD}

    assert get_error(cashier_client.request("PUT", "/members/me/pin", body)) == (403, "not_allowed")


@pytest.mark.parametrize(
    "route",
    [
        "GET /members",
        "PATCH /members/{id}",
        "GET /invites",
        "POST /auth/invite",
        "DELETE /invites/{id}",
        "POST /branches",
        "PATCH /branches/{id}",
        "PATCH /business",
    ],
)
def test_manager_cannot_manage_staff_or_business(manager_client, branch_id, route):
    method, path = route.format(id=branch_id).split()

    assert get_error(manager_client.request(method, path)) == (403, "not_allowed")
