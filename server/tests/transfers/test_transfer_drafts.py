import pytest

from tests.support.client import get_error
from tests.support.transfers import build_roll_transfer_line, request_transfer_action


def test_draft_moves_no_stock(create_transfer, piece_line, variant, list_branch_values):
    transfer = create_transfer(piece_line)

    assert transfer["status"] == "draft"
    assert list_branch_values(variant["id"]) == ["25.00", "0.00"]


def test_lines_of_one_stock_level_are_summed(create_transfer, piece_line):
    transfer = create_transfer(piece_line, piece_line)

    assert [line["qty"] for line in transfer["lines"]] == ["20.00"]


def test_update_replaces_draft_lines(owner_client, create_transfer, piece_line, create_roll):
    transfer = create_transfer(piece_line)
    lines = [build_roll_transfer_line(create_roll("40")), {**piece_line, "qty": "3"}]

    updated = owner_client.put(
        f"/transfers/{transfer['id']}", {"toBranch": transfer["toBranch"], "lines": lines}
    )

    assert [line["qty"] for line in updated["lines"]] == ["40.00", "3.00"]


def test_sent_transfer_cannot_be_updated(owner_client, create_sent_transfer, piece_line):
    transfer = create_sent_transfer(piece_line)
    body = {"toBranch": transfer["toBranch"], "lines": [piece_line]}

    response = owner_client.request("PUT", f"/transfers/{transfer['id']}", body)

    assert get_error(response) == (409, "transfer_not_draft")


def test_transfer_to_same_branch_is_refused(request_transfer, piece_line, branch_id):
    assert get_error(request_transfer(piece_line, toBranch=branch_id)) == (422, "invalid_input")


def test_transfer_to_deactivated_branch_is_refused(
    admin_connection, request_transfer, piece_line, other_branch_id
):
    admin_connection.execute("UPDATE branch SET active = false WHERE id = %s", [other_branch_id])

    assert get_error(request_transfer(piece_line)) == (409, "branch_inactive")


@pytest.mark.parametrize(("qty", "code"), [(None, "invalid_input"), ("1.5", "fractional_piece")])
def test_piece_line_needs_whole_qty(request_transfer, piece_line, qty, code):
    assert get_error(request_transfer({**piece_line, "qty": qty})) == (422, code)


def test_part_of_roll_is_refused(request_transfer, create_roll):
    line = {**build_roll_transfer_line(create_roll("50")), "qty": "20"}

    assert get_error(request_transfer(line)) == (422, "invalid_input")


def test_repeated_roll_is_refused(request_transfer, create_roll):
    line = build_roll_transfer_line(create_roll())

    assert get_error(request_transfer(line, line)) == (422, "invalid_input")


def test_cashier_cannot_create_transfer(request_transfer, piece_line, cashier_client):
    assert request_transfer(piece_line, client=cashier_client).status_code == 403


def test_receiver_cannot_create_transfer(request_transfer, piece_line, receiver_client):
    assert request_transfer(piece_line, client=receiver_client).status_code == 403


@pytest.mark.parametrize("action", ["send", "cancel"])
def test_receiver_cannot_act_for_sender(create_transfer, piece_line, receiver_client, action):
    response = request_transfer_action(receiver_client, create_transfer(piece_line), action)

    assert get_error(response) == (403, "not_allowed")


def test_sender_cannot_receive(create_sent_transfer, piece_line, manager_client):
    response = request_transfer_action(manager_client, create_sent_transfer(piece_line), "receive")

    assert get_error(response) == (403, "not_allowed")


def test_other_business_cannot_read_transfer(create_transfer, piece_line, other_business_client):
    path = f"/transfers/{create_transfer(piece_line)['id']}"

    assert other_business_client.request("GET", path).status_code == 404


def test_receiver_lists_sent_transfers_but_no_drafts(
    create_transfer, create_sent_transfer, piece_line, receiver_client
):
    create_transfer(piece_line)
    sent = create_sent_transfer(piece_line)

    transfers = receiver_client.list_items("/transfers")

    assert [(transfer["id"], transfer["lineCount"]) for transfer in transfers] == [(sent["id"], 1)]
