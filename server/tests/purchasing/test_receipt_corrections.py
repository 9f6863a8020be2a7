from decimal import Decimal
from functools import partial

import pytest
from sqlmodel import func, select

from app.sales.models import SoldLine
from app.stock.models import MovementKind, StockMovement
from tests.support.client import get_error, run_concurrently
from tests.support.purchasing import (
    build_purchase_line,
    build_replacement,
    correct_receipt,
    create_supplier,
    get_payable,
    receive_goods,
    request_receipt_correction,
)
from tests.support.sales import build_cut_line, build_piece_line, create_slip, make_sale
from tests.support.stock import get_roll, get_stock_qty
from tests.support.transfers import create_roll_transfer, receive_transfer


@pytest.fixture
def receipt(owner_client, supplier, fabric):
    """One roll of 50 m at 600."""
    return receive_goods(owner_client, supplier, [build_purchase_line(fabric, "50")])


@pytest.fixture
def roll(owner_client, receipt):
    return get_roll(owner_client, {"id": receipt["lines"][0]["rollId"]})


@pytest.fixture
def sell_line(cashier_client, open_shift):
    return lambda line: make_sale(cashier_client, [line])


@pytest.fixture
def receive_pieces(owner_client, supplier):
    return lambda variant, qty, cost: receive_goods(
        owner_client, supplier, [build_purchase_line(variant, qty, cost)], acceptUnusualCosts=True
    )


@pytest.fixture
def sent_transfer(owner_client, roll, other_branch_id):
    transfer = create_roll_transfer(owner_client, roll, other_branch_id)
    return owner_client.post(f"/transfers/{transfer['id']}/send")


def sum_cost_of_goods(session):
    return session.exec(select(func.sum(SoldLine.cost))).one()


def test_corrected_cost_restores_payable_unit_cost_and_cost_of_goods(
    owner_client, session, supplier, create_piece_variant, receive_pieces, sell_line, get_cost_price
):
    variant = create_piece_variant(qty="6", costPrice="3100")
    receipt = receive_pieces(variant, "10", "31000")
    sell_line(build_piece_line(variant, "2"))

    correct_receipt(owner_client, receipt, build_replacement(receipt, cost="3100"))

    assert get_payable(owner_client, supplier) == "31000.00"
    assert get_cost_price(variant) == "3100.00"
    assert sum_cost_of_goods(session) == Decimal(6200)


def test_corrected_cost_excludes_goods_bought_later(
    owner_client, session, create_product, receive_pieces, sell_line, get_cost_price
):
    variant = create_product(unit="piece", costPrice="3100")["variants"][0]
    receipt = receive_pieces(variant, "10", "31000")
    sell_line(build_piece_line(variant, "8"))
    receive_pieces(variant, "10", "3100")

    correct_receipt(owner_client, receipt, build_replacement(receipt, cost="3100"))

    assert get_cost_price(variant) == "3100.00"
    assert sum_cost_of_goods(session) == Decimal(24800)


def test_corrected_qty_restores_stock_and_average(
    owner_client, branch_id, create_piece_variant, receive_pieces, get_cost_price
):
    variant = create_piece_variant(qty="6", costPrice="3100")
    receipt = receive_pieces(variant, "1000", "3300")

    correct_receipt(owner_client, receipt, build_replacement(receipt, qty="10"))

    assert get_stock_qty(owner_client, branch_id, variant) == "16.00"
    assert get_cost_price(variant) == "3225.00"


@pytest.mark.parametrize("receipt_order", [("cost", "qty"), ("qty", "cost")])
@pytest.mark.parametrize("correction_order", [("cost", "qty"), ("qty", "cost")])
def test_two_corrected_receipts_restore_average_in_any_order(
    owner_client,
    session,
    create_product,
    receive_pieces,
    sell_line,
    get_cost_price,
    receipt_order,
    correction_order,
):
    variant = create_product(unit="piece", costPrice="3100")["variants"][0]
    mistyped_lines = {"cost": ("10", "31000"), "qty": ("1000", "3100")}
    receipts = {field: receive_pieces(variant, *mistyped_lines[field]) for field in receipt_order}
    sell_line(build_piece_line(variant, "2"))

    for field in correction_order:
        replacement = build_replacement(receipts[field], qty="10", cost="3100")
        correct_receipt(owner_client, receipts[field], {**replacement, "acceptUnusualCosts": True})

    assert get_cost_price(variant) == "3100.00"
    assert sum_cost_of_goods(session) == Decimal(6200)


def test_removed_receipt_restores_cost_price(
    owner_client, create_product, receive_pieces, get_cost_price
):
    variant = create_product(unit="piece", costPrice="3100")["variants"][0]

    correct_receipt(owner_client, receive_pieces(variant, "10", "31000"), None)

    assert get_cost_price(variant) == "3100.00"


def test_short_measure_changes_same_roll_and_payable(
    owner_client, supplier, receipt, roll, sell_line
):
    sell_line(build_cut_line(roll, "10"))

    correct_receipt(owner_client, receipt, build_replacement(receipt, qty="48.5"))

    stored = get_roll(owner_client, roll)
    assert (stored["initialMeters"], stored["remainingMeters"]) == ("48.50", "38.50")
    assert get_payable(owner_client, supplier) == "29100.00"


def test_corrected_roll_cost_reaches_sold_meters(owner_client, session, receipt, roll, sell_line):
    sell_line(build_cut_line(roll, "10"))

    correct_receipt(owner_client, receipt, build_replacement(receipt, cost="650"))

    assert get_roll(owner_client, roll)["unitCost"] == "650.00"
    assert sum_cost_of_goods(session) == Decimal(6500)


def test_corrected_roll_cost_reaches_remnant(owner_client, session, receipt, roll):
    slip = create_slip(owner_client, [build_cut_line(roll, "3")])
    owner_client.post(f"/slips/{slip['id']}/cancel", {"reason": "Left", "fabricWasCut": True})

    correct_receipt(owner_client, receipt, build_replacement(receipt, cost="650"))

    rolls = owner_client.list_items("/rolls")
    assert [stored["unitCost"] for stored in rolls] == ["650.00", "650.00"]
    assert sum_cost_of_goods(session) is None


def test_correction_changes_dye_lot(owner_client, receipt, roll):
    correct_receipt(owner_client, receipt, build_replacement(receipt, dyeLot="7B"))

    assert get_roll(owner_client, roll)["dyeLot"] == "7B"


def test_line_without_roll_id_replaces_roll(owner_client, receipt):
    correct_receipt(owner_client, receipt, build_replacement(receipt, rollId=None, qty="30"))

    rolls = owner_client.list_items("/rolls")
    assert [stored["remainingMeters"] for stored in rolls] == ["30.00", "0.00"]


def test_correction_moves_payable_to_other_supplier(owner_client, supplier, receipt):
    other = create_supplier(owner_client)

    correct_receipt(owner_client, receipt, build_replacement(receipt) | {"supplierId": other["id"]})

    assert get_payable(owner_client, supplier) == "0.00"
    assert get_payable(owner_client, other) == "30000.00"


def test_correction_below_sold_meters_names_roll(owner_client, supplier, receipt, roll, sell_line):
    sell_line(build_cut_line(roll, "49"))

    response = request_receipt_correction(
        owner_client, receipt, build_replacement(receipt, qty="48")
    )

    assert get_error(response) == (409, "received_stock_used")
    assert response.json()["itemName"] == "Lawn · R-0001"
    assert get_payable(owner_client, supplier) == "30000.00"


@pytest.mark.usefixtures("sent_transfer")
def test_roll_in_transit_keeps_its_length(owner_client, receipt):
    response = request_receipt_correction(
        owner_client, receipt, build_replacement(receipt, qty="48")
    )

    assert get_error(response) == (409, "received_roll_in_transit")


def test_shortage_is_written_off_at_cost_corrected_in_transit(
    owner_client, session, receipt, sent_transfer
):
    correct_receipt(owner_client, receipt, build_replacement(receipt, cost="650"))

    receive_transfer(owner_client, sent_transfer, "48")

    statement = select(StockMovement.unit_cost).filter_by(kind=MovementKind.TRANSFER_SHORTAGE)
    assert session.exec(statement).one() == 650


def test_transferred_roll_is_corrected_in_its_branch(owner_client, receipt, roll, sent_transfer):
    owner_client.post(f"/transfers/{sent_transfer['id']}/receive", {})

    correct_receipt(owner_client, receipt, build_replacement(receipt, qty="48"))

    assert get_roll(owner_client, roll)["remainingMeters"] == "48.00"


def test_roll_lists_replacement_before_corrected_original(owner_client, receipt, roll):
    correct_receipt(owner_client, receipt, build_replacement(receipt, qty="48"))

    replacement, original = owner_client.list_items("/goods-receipts", rollId=roll["id"])

    assert original["correction"]["replacementId"] == replacement["id"]
    assert (replacement["number"], replacement["correction"]) == (original["number"], None)


def test_replacement_can_be_corrected_in_turn(owner_client, supplier, receipt):
    replacement = correct_receipt(owner_client, receipt, build_replacement(receipt, qty="48"))

    correct_receipt(owner_client, replacement, build_replacement(replacement, qty="49"))

    assert get_payable(owner_client, supplier) == "29400.00"


def test_concurrent_corrections_apply_once(owner_client, receipt, roll):
    replacement = build_replacement(receipt, qty="48")

    responses = run_concurrently(
        [partial(request_receipt_correction, owner_client, receipt, replacement)] * 4
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert get_roll(owner_client, roll)["remainingMeters"] == "48.00"
