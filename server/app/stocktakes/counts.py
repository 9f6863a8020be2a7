"""Records what was counted. A count changes no stock until its stocktake is posted."""

from typing import Literal
from uuid import UUID

from sqlmodel import select

from app.catalogue.items import load_item
from app.core.changes import Topic
from app.core.context import Context
from app.core.money import ZERO, round_amount
from app.stock.availability import (
    StockChange,
    require_expected_qty,
    require_qty_within_limit,
    require_stock,
)
from app.stocktakes.models import Stocktake, StocktakeCount
from app.stocktakes.schemas import StocktakeCountCreate
from app.stocktakes.service import get_open_stocktake


def record_count(
    context: Context, *, stocktake_id: UUID, body: StocktakeCountCreate
) -> StocktakeCount:
    """Store a count with the quantity that is recorded now, replacing any earlier count.

    An addition keeps the earlier `expected_qty`: the pieces sold since were already counted.
    """
    stocktake = get_open_stocktake(context, stocktake_id)
    item = load_item(context, body.variant_id)
    item.require_whole_pieces(body.qty)
    target = StockChange(item, ZERO, body.roll_id)
    stock = require_stock(context, branch_id=stocktake.branch_id, changes=[target])
    recorded_qty = stock.get_available_qty(target)
    require_expected_qty(recorded_qty, body.expected_qty)

    count = StocktakeCount(
        business_id=context.business_id,
        stocktake_id=stocktake.id,
        variant_id=body.variant_id,
        roll_id=body.roll_id,
        qty=body.qty,
        expected_qty=recorded_qty,
        expected_at=context.now,
        unit_cost=stock.get_unit_cost(target),
        counted_by=context.actor.id,
        counted_at=context.now,
    )
    statement = select(StocktakeCount).filter_by(
        stocktake_id=stocktake.id, variant_id=body.variant_id, roll_id=body.roll_id
    )
    if previous := context.session.exec(statement).first():
        update_totals(context, stocktake, previous, sign=-1)
        context.session.delete(previous)
        context.session.flush()
        if body.is_addition:
            count.qty += previous.qty
            count.expected_qty = previous.expected_qty
            count.expected_at = previous.expected_at
    require_qty_within_limit(count.qty, field="qty")
    update_totals(context, stocktake, count, sign=1)
    context.session.add(count)
    return count


def remove_count(context: Context, *, count_id: UUID) -> Stocktake:
    count = context.get_record(StocktakeCount, count_id)
    stocktake = get_open_stocktake(context, count.stocktake_id)
    update_totals(context, stocktake, count, sign=-1)
    context.session.delete(count)
    return stocktake


def update_totals(
    context: Context, stocktake: Stocktake, count: StocktakeCount, *, sign: Literal[1, -1]
) -> None:
    stocktake.counted_count += sign
    if count.difference:
        stocktake.difference_count += sign
        stocktake.difference_value += sign * round_amount(count.difference * count.unit_cost)
    context.publish_change(Topic.STOCKTAKES, stocktake.branch_id)
