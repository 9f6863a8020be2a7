import pytest

from tests.support.accounts import build_approval
from tests.support.client import get_error
from tests.support.shifts import close_shift, create_shift


@pytest.fixture
def short_shift(cashier_client, open_shift):
    return close_shift(cashier_client, open_shift, "450")


def request_approval(client, shift, approval=None):
    body = {"approval": approval} if approval else None
    return client.request("POST", f"/shifts/{shift['id']}/approve", body)


def test_manager_approves_without_pin(manager_client, short_shift):
    shift = request_approval(manager_client, short_shift).json()

    assert (shift["status"], shift["approvedByName"]) == ("approved", "Manager")


def test_cashier_approves_with_manager_pin(cashier_client, manager_client, short_shift):
    shift = request_approval(cashier_client, short_shift, build_approval(manager_client)).json()

    assert (shift["status"], shift["approvedByName"]) == ("approved", "Manager")


def test_cashier_cannot_approve_alone(cashier_client, short_shift):
    assert get_error(request_approval(cashier_client, short_shift)) == (403, "approval_required")


def test_manager_cannot_approve_shift_they_worked(manager_client, owner_client, branch_id):
    shift = close_shift(owner_client, create_shift(manager_client, branch_id), "450")

    assert get_error(request_approval(manager_client, shift)) == (403, "own_shift_approval")


def test_pin_of_manager_who_counted_is_refused(cashier_client, manager_client, open_shift):
    close_shift(manager_client, open_shift, "450")

    response = request_approval(cashier_client, open_shift, build_approval(manager_client))

    assert get_error(response) == (403, "own_shift_approval")


def test_owner_approves_own_shift(owner_client, branch_id):
    shift = close_shift(owner_client, create_shift(owner_client, branch_id), "450")

    assert request_approval(owner_client, shift).json()["status"] == "approved"


def test_open_shift_cannot_be_approved(owner_client, open_shift):
    response = request_approval(owner_client, open_shift)

    assert get_error(response) == (409, "shift_not_awaiting_approval")
