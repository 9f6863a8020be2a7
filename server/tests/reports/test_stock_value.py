import pytest

from tests.support.imports import import_file
from tests.support.purchasing import (
    build_purchase_line,
    build_replacement,
    correct_receipt,
    create_supplier,
    receive_goods,
)
from tests.support.stock import request_adjustment
from tests.support.transfers import create_roll_transfer, receive_transfer


def get_costs(client):
    """Map each branch id to the cost of its stock."""
    return {row["branchId"]: row["cost"] for row in client.list_items("/reports/stock-value")}


@pytest.fixture
def supplier(owner_client):
    return create_supplier(owner_client)


@pytest.fixture
def sent_transfer(owner_client, other_branch_id, create_roll):
    """A transfer of one roll that cost 5,000."""
    roll = create_roll("10", unitCost="500")
    transfer = create_roll_transfer(owner_client, roll, other_branch_id)
    return owner_client.post(f"/transfers/{transfer['id']}/send")


def test_roll_in_transit_counts_for_sender(owner_client, branch_id, sent_transfer):
    assert get_costs(owner_client) == {branch_id: "5000.00"}


def test_received_roll_counts_for_receiver(owner_client, other_branch_id, sent_transfer):
    receive_transfer(owner_client, sent_transfer)

    assert get_costs(owner_client) == {other_branch_id: "5000.00"}


def test_write_off_lowers_value(owner_client, branch_id, create_roll):
    request_adjustment(owner_client, create_roll("10"), "damage", "-1")

    assert get_costs(owner_client) == {branch_id: "5400.00"}


def test_edited_cost_price_revalues_pieces(owner_client, branch_id, create_piece_variant):
    variant = create_piece_variant("10")

    owner_client.patch(f"/products/{variant['productId']}", {"costPrice": "700"})

    assert get_costs(owner_client) == {branch_id: "7000.00"}


def test_imported_cost_price_revalues_pieces(owner_client, branch_id, create_piece_variant):
    create_piece_variant("10")

    import_file(owner_client, "products", "Product,Unit,Price,Cost\nKurta,piece,1000,700")

    assert get_costs(owner_client) == {branch_id: "7000.00"}


def test_receipt_revalues_pieces_of_other_branches(
    owner_client, branch_id, other_branch_id, supplier, create_piece_variant
):
    lines = [build_purchase_line(create_piece_variant("10"), "10", cost="700")]

    receive_goods(owner_client, supplier, lines, branchId=other_branch_id)

    assert get_costs(owner_client) == {branch_id: "6500.00", other_branch_id: "6500.00"}


def test_corrected_receipt_revalues_rolls(owner_client, branch_id, supplier, create_product):
    lines = [build_purchase_line(create_product()["variants"][0], "10", cost="600")]
    receipt = receive_goods(owner_client, supplier, lines)

    correct_receipt(owner_client, receipt, build_replacement(receipt, cost="650"))

    assert get_costs(owner_client) == {branch_id: "6500.00"}
