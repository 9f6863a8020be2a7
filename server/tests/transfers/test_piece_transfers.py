from decimal import Decimal
from functools import partial
from uuid import UUID, uuid4

from tests.support.client import get_error, run_concurrently
from tests.support.stock import get_stock_qty
from tests.support.transfers import (
    build_transfer_receipt,
    receive_transfer,
    request_transfer_action,
)


def run_actions_concurrently(client, transfer, actions):
    calls = [partial(request_transfer_action, client, transfer, action) for action in actions]
    return sorted(response.status_code for response in run_concurrently(calls))


def test_sending_takes_pieces_from_sender_only(
    create_sent_transfer, piece_line, variant, list_branch_values
):
    create_sent_transfer(piece_line)

    assert list_branch_values(variant["id"]) == ["15.00", "0.00"]
    assert list_branch_values(variant["id"], "outgoingQty") == ["10.00", "0.00"]
    assert list_branch_values(variant["id"], "incomingQty") == ["0.00", "10.00"]


def test_empty_receipt_receives_in_full(
    create_sent_transfer, piece_line, variant, receiver_client, other_branch_id
):
    transfer = receive_transfer(receiver_client, create_sent_transfer(piece_line))

    assert (transfer["status"], transfer["hasShortage"]) == ("received", False)
    assert get_stock_qty(receiver_client, other_branch_id, variant) == "10.00"


def test_salesperson_finds_stock_in_transit_on_both_branches(
    create_sent_transfer, piece_line, salesperson_client, branch_id, other_branch_id
):
    create_sent_transfer(piece_line)

    pages = [
        salesperson_client.get("/stock-in-transit", branchId=branch_id),
        salesperson_client.get("/stock-in-transit", branchId=other_branch_id, search="kurta"),
        salesperson_client.get("/stock-in-transit", branchId=other_branch_id, search="lawn"),
    ]

    assert [[line["qty"] for line in page["items"]] for page in pages] == [["10.00"], ["10.00"], []]


def test_sending_names_lines_without_stock(owner_client, create_transfer, piece_line):
    transfer = create_transfer({**piece_line, "qty": "26"})

    response = request_transfer_action(owner_client, transfer, "send")

    assert get_error(response) == (409, "insufficient_stock")
    assert response.json()["lineIds"] == [transfer["lines"][0]["id"]]


def test_sending_twice_deducts_once(
    owner_client, create_transfer, piece_line, variant, list_branch_values
):
    statuses = run_actions_concurrently(owner_client, create_transfer(piece_line), ["send"] * 2)

    assert statuses == [200, 409]
    assert list_branch_values(variant["id"]) == ["15.00", "0.00"]


def test_receiving_twice_adds_once(
    owner_client, create_sent_transfer, piece_line, variant, list_branch_values
):
    transfer = create_sent_transfer(piece_line)

    statuses = run_actions_concurrently(owner_client, transfer, ["receive"] * 2)

    assert statuses == [200, 409]
    assert list_branch_values(variant["id"]) == ["15.00", "10.00"]


def test_concurrent_receipt_and_cancellation_apply_only_one(
    owner_client, create_sent_transfer, piece_line, variant, list_branch_values
):
    transfer = create_sent_transfer(piece_line)

    statuses = run_actions_concurrently(owner_client, transfer, ["receive", "cancel"])

    assert statuses == [200, 409]
    assert list_branch_values(variant["id"]) in (["15.00", "10.00"], ["25.00", "0.00"])


def test_retried_send_returns_first_result(owner_client, create_transfer, piece_line):
    path = f"/transfers/{create_transfer(piece_line)['id']}/send"

    first, second = (owner_client.post(path, idempotency_key="send-1") for _ in range(2))

    assert second == first


def test_draft_cannot_be_received(owner_client, create_transfer, piece_line):
    response = request_transfer_action(owner_client, create_transfer(piece_line), "receive")

    assert get_error(response) == (409, "transfer_not_sent")


def test_shortage_is_written_off_at_sender_at_cost(
    admin_connection, owner_client, create_sent_transfer, piece_line, variant, list_branch_values
):
    transfer = receive_transfer(owner_client, create_sent_transfer(piece_line), "8")

    write_offs = admin_connection.execute(
        "SELECT branch_id, qty_change * unit_cost FROM stock_movement "
        "WHERE document_id = %s AND kind = 'transfer_shortage'",
        [transfer["id"]],
    ).fetchall()
    assert write_offs == [(UUID(transfer["fromBranch"]), Decimal(-1200))]
    assert list_branch_values(variant["id"]) == ["15.00", "8.00"]


def test_more_than_was_sent_cannot_be_received(owner_client, create_sent_transfer, piece_line):
    transfer = create_sent_transfer(piece_line)
    receipt = build_transfer_receipt(transfer, "11")

    response = request_transfer_action(owner_client, transfer, "receive", receipt)

    assert get_error(response) == (422, "invalid_input")


def test_receipt_with_unknown_line_is_refused(owner_client, create_sent_transfer, piece_line):
    transfer = create_sent_transfer(piece_line)
    receipt = {"lines": [{"lineId": str(uuid4()), "receivedQty": "1"}]}

    response = request_transfer_action(owner_client, transfer, "receive", receipt)

    assert get_error(response) == (422, "invalid_input")


def test_cancelling_sent_transfer_returns_pieces(
    owner_client, create_sent_transfer, piece_line, variant, list_branch_values
):
    owner_client.post(f"/transfers/{create_sent_transfer(piece_line)['id']}/cancel")

    assert list_branch_values(variant["id"]) == ["25.00", "0.00"]
    assert list_branch_values(variant["id"], "incomingQty") == ["0.00", "0.00"]


def test_cancelling_draft_adds_no_stock(
    owner_client, create_transfer, piece_line, variant, list_branch_values
):
    owner_client.post(f"/transfers/{create_transfer(piece_line)['id']}/cancel")

    assert list_branch_values(variant["id"]) == ["25.00", "0.00"]
