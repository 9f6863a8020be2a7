import pytest

from tests.support.client import get_error
from tests.support.purchasing import (
    build_purchase,
    build_purchase_line,
    build_replacement,
    correct_receipt,
    create_supplier,
    get_payable,
    request_receipt,
)


@pytest.fixture
def order(owner_client, supplier, fabric):
    """A draft for 100 m at 600."""
    body = build_purchase(owner_client, supplier, [build_purchase_line(fabric, "100")])
    return owner_client.post("/purchase-orders", body)


@pytest.fixture
def order_path(order):
    return f"/purchase-orders/{order['id']}"


@pytest.fixture
def request_delivery(owner_client, supplier, fabric, order):
    return lambda qty: request_receipt(
        owner_client, supplier, [build_purchase_line(fabric, qty)], poId=order["id"]
    )


def get_progress(client, order_path):
    order = client.get(order_path)
    return order["status"], order["lines"][0]["receivedQty"]


def test_new_order_is_numbered_draft(order):
    assert (order["number"], order["status"], order["total"]) == (1, "draft", "60000.00")


def test_sent_order_adds_no_payable(owner_client, supplier, order_path):
    assert owner_client.post(f"{order_path}/send")["status"] == "sent"
    assert get_payable(owner_client, supplier) == "0.00"


def test_update_replaces_lines(owner_client, supplier, fabric, order_path):
    body = {"supplierId": supplier["id"], "lines": [build_purchase_line(fabric, "1.15", "449.50")]}

    updated = owner_client.put(order_path, body)

    assert (len(updated["lines"]), updated["total"]) == (1, "516.93")


def test_order_rejects_repeated_variant(owner_client, supplier, fabric):
    body = build_purchase(owner_client, supplier, [build_purchase_line(fabric, "1")] * 2)

    response = owner_client.request("POST", "/purchase-orders", body)

    assert get_error(response) == (422, "invalid_input")


@pytest.mark.parametrize(
    ("quantities", "expected_progress"),
    [
        (["40"], ("partial", "40.00")),
        (["40", "60"], ("received", "100.00")),
        (["102.5"], ("received", "102.50")),
    ],
)
def test_receipts_advance_order(
    owner_client, order_path, request_delivery, quantities, expected_progress
):
    for qty in quantities:
        request_delivery(qty)

    assert get_progress(owner_client, order_path) == expected_progress


def test_received_order_cannot_be_received_again(request_delivery):
    request_delivery("100")

    assert get_error(request_delivery("100")) == (409, "order_status_changed")


def test_cancelled_order_cannot_be_received(owner_client, order_path, request_delivery):
    owner_client.post(f"{order_path}/cancel")

    assert get_error(request_delivery("100")) == (409, "order_status_changed")


def test_partly_received_order_cannot_be_cancelled(owner_client, order_path, request_delivery):
    request_delivery("40")

    response = owner_client.request("POST", f"{order_path}/cancel")

    assert get_error(response) == (409, "order_status_changed")


def test_receipt_must_name_supplier_of_order(owner_client, fabric, order):
    lines = [build_purchase_line(fabric, "1")]

    response = request_receipt(owner_client, create_supplier(owner_client), lines, poId=order["id"])

    assert get_error(response) == (422, "invalid_input")


def test_corrected_receipt_reopens_order(owner_client, order_path, request_delivery):
    receipt = request_delivery("100").json()

    correct_receipt(owner_client, receipt, build_replacement(receipt, qty="10"))

    assert get_progress(owner_client, order_path) == ("partial", "10.00")


def test_removed_receipt_returns_order_to_sent(owner_client, order_path, request_delivery):
    correct_receipt(owner_client, request_delivery("100").json(), None)

    assert get_progress(owner_client, order_path) == ("sent", "0.00")


def test_closed_order_stays_closed_after_correction(owner_client, order_path, request_delivery):
    receipt = request_delivery("98").json()
    owner_client.post(f"{order_path}/close")

    correct_receipt(owner_client, receipt, build_replacement(receipt, qty="97"))

    assert get_progress(owner_client, order_path) == ("received", "97.00")


def test_open_filter_omits_cancelled_order(owner_client, order_path):
    owner_client.post(f"{order_path}/cancel")

    assert owner_client.list_items("/purchase-orders", openOnly=True) == []


@pytest.mark.parametrize(("search", "expected_count"), [("1", 1), ("chenab", 1), ("2", 0)])
@pytest.mark.usefixtures("order")
def test_search_matches_number_or_supplier(owner_client, search, expected_count):
    assert len(owner_client.list_items("/purchase-orders", search=search)) == expected_count


def test_order_is_hidden_from_manager_of_other_branch(
    order_path, create_member_client, other_branch_id
):
    client = create_member_client("manager", [other_branch_id])

    assert get_error(client.request("GET", order_path)) == (403, "not_allowed")
    assert client.list_items("/purchase-orders") == []
