"""Goods that were received at a mistyped cost, sold, and then returned."""

import pytest
from sqlmodel import func, select

from app.sales.models import SoldLine
from tests.support.purchasing import (
    build_purchase_line,
    build_replacement,
    correct_receipt,
    create_supplier,
    receive_goods,
)
from tests.support.reversals import create_return
from tests.support.sales import build_piece_line, make_sale


@pytest.mark.parametrize("unit", ["meter", "piece"])
def test_return_after_cost_correction_reverses_corrected_cost(
    owner_client, cashier_client, session, open_shift, create_product, unit
):
    variant = create_product(unit=unit, costPrice="31000")["variants"][0]
    lines = [build_purchase_line(variant, "10", cost="31000")]
    receipt = receive_goods(owner_client, create_supplier(owner_client), lines)
    line = build_piece_line(variant, "2", rollId=receipt["lines"][0]["rollId"])
    slip = make_sale(cashier_client, [line])
    replacement = {**build_replacement(receipt, cost="3100"), "acceptUnusualCosts": True}
    correct_receipt(owner_client, receipt, replacement)

    create_return(owner_client, slip, "1")

    assert session.exec(select(func.sum(SoldLine.cost))).one() == 3100
