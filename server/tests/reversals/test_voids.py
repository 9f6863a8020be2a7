from functools import partial

import pytest

from tests.support.accounts import build_approval
from tests.support.audit_events import get_event_payload
from tests.support.client import get_error, run_concurrently
from tests.support.reversals import create_return, get_remnant, request_void, void_slip
from tests.support.sales import build_cut_line, build_piece_line, create_slip
from tests.support.stock import get_roll
from tests.support.transfers import create_roll_transfer


def test_void_responds_with_slip_status_and_reversed_total(manager_client, cut_slip):
    response = request_void(manager_client, cut_slip)

    body = response.json()
    assert (response.status_code, body["status"], body["total"]) == (200, "voided", "3500.00")


def test_void_puts_uncut_meters_back_on_roll(manager_client, roll, cut_slip):
    void_slip(manager_client, cut_slip)

    assert get_roll(manager_client, roll)["remainingMeters"] == "50.00"


def test_void_reactivates_depleted_roll(manager_client, sell_lines, roll):
    void_slip(manager_client, sell_lines([build_cut_line(roll, "50")]))

    assert get_roll(manager_client, roll)["status"] == "active"


def test_void_of_cut_fabric_creates_remnant(manager_client, roll, cut_slip):
    reversal = void_slip(manager_client, cut_slip, fabricWasCut=True)

    assert get_remnant(manager_client, reversal)["remainingMeters"] == "3.50"
    assert get_roll(manager_client, roll)["remainingMeters"] == "46.50"


def test_void_writes_off_damaged_fabric_only(manager_client, sell_lines, roll, piece_variant):
    slip = sell_lines([build_cut_line(roll, "2"), build_piece_line(piece_variant)])

    reversal = void_slip(manager_client, slip, fabricWasCut=True, damaged=True)

    assert [line["disposition"] for line in reversal["lines"]] == ["written_off", "restocked"]


@pytest.mark.parametrize("actions", [["send"], ["send", "receive"]])
def test_void_creates_remnant_if_roll_was_transferred(
    owner_client, branch_id, other_branch_id, roll, cut_slip, actions
):
    transfer = create_roll_transfer(owner_client, roll, other_branch_id)
    for action in actions:
        owner_client.post(f"/transfers/{transfer['id']}/{action}", {})

    remnant = get_remnant(owner_client, void_slip(owner_client, cut_slip))

    assert (remnant["branchId"], remnant["remainingMeters"]) == (branch_id, "3.50")
    assert get_roll(owner_client, roll)["remainingMeters"] == "46.50"


def test_void_reverses_what_returns_have_left(manager_client, roll, cut_slip):
    create_return(manager_client, cut_slip, "1")

    assert void_slip(manager_client, cut_slip)["total"] == "2500.00"
    assert get_roll(manager_client, roll)["remainingMeters"] == "49.00"


def test_fully_returned_slip_cannot_be_voided(manager_client, cut_slip):
    create_return(manager_client, cut_slip)

    assert get_error(request_void(manager_client, cut_slip)) == (409, "slip_fully_returned")


def test_pending_slip_cannot_be_voided(manager_client, roll):
    slip = create_slip(manager_client, [build_cut_line(roll, "1")])

    assert get_error(request_void(manager_client, slip)) == (409, "slip_not_settled")


def test_void_needs_reason(manager_client, cut_slip):
    assert get_error(request_void(manager_client, cut_slip, reason=" ")) == (422, "invalid_input")


def test_cashier_needs_pin_for_void(cashier_client, cut_slip):
    assert get_error(request_void(cashier_client, cut_slip)) == (403, "approval_required")


def test_void_event_names_reason_and_approver(cashier_client, manager_client, session, cut_slip):
    void_slip(
        cashier_client, cut_slip, reason="Sold twice", approval=build_approval(manager_client)
    )

    payload = get_event_payload(session, "slip.voided")
    assert (payload["reason"], payload["approverName"]) == ("Sold twice", "Manager")


def test_manager_of_other_branch_cannot_void(create_member_client, other_branch_id, cut_slip):
    client = create_member_client("manager", [other_branch_id])

    assert get_error(request_void(client, cut_slip)) == (403, "not_allowed")


def test_concurrent_voids_apply_once(manager_client, owner_client, roll, cut_slip):
    clients = [manager_client, owner_client]

    responses = run_concurrently([partial(request_void, client, cut_slip) for client in clients])

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert get_roll(manager_client, roll)["remainingMeters"] == "50.00"
