"""What a branch has in stock, and how much it aims to have."""

from collections import defaultdict
from decimal import Decimal
from math import ceil
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Executable, bindparam, null, union_all
from sqlmodel import col, select

from app.catalogue.models import Unit
from app.stock.models import Roll, RollStatus, StockLevel
from dev.demo.shop import DemoBranch, DemoItem, DemoShop

ROLL_METERS = 40
SELECT_STOCK: Executable = union_all(
    select(
        col(Roll.variant_id), col(Roll.id), col(Roll.remaining_meters).label("qty"), Roll.roll_no
    ).where(Roll.branch_id == bindparam("branch_id"), Roll.status == RollStatus.ACTIVE),
    select(col(StockLevel.variant_id), null(), col(StockLevel.qty), null()).where(
        StockLevel.branch_id == bindparam("branch_id"), StockLevel.qty > 0
    ),
).order_by("qty", "roll_no")


class StockSource(NamedTuple):
    """An active roll or, without `roll_id`, a stock level above zero."""

    variant_id: UUID
    roll_id: UUID | None
    qty: Decimal


def load_stock(shop: DemoShop, branch: DemoBranch) -> dict[UUID, list[StockSource]]:
    """Map every variant id to its sources in `branch`, the smallest first."""
    session = shop.signup_context.session
    session.flush()
    rows = session.connection().execute(SELECT_STOCK, {"branch_id": branch.id})
    stock = defaultdict(list)
    for variant_id, roll_id, qty, _ in rows:
        stock[variant_id].append(StockSource(variant_id, roll_id, qty))
    return stock


def find_largest_source(shop: DemoShop, branch: DemoBranch, unit: Unit) -> StockSource:
    stock = load_stock(shop, branch)
    items = [item for item in shop.items if item.sales_weight and item.product.unit is unit]
    sources = [source for item in items for source in stock[item.variant.id]]
    return max(sources, key=lambda source: source.qty)


def list_restock_quantities(item: DemoItem, branch: DemoBranch, qty: Decimal) -> list[Decimal]:
    """Return the roll lengths, or the one piece count, that raise `qty` to the target stock."""
    if item.product.unit is Unit.METER:
        target_meters = 30 + round(10 * item.sales_weight * branch.scale)
        return [Decimal(ROLL_METERS)] * ceil((target_meters - qty) / ROLL_METERS)
    piece_count = 7 + round(4 * item.sales_weight * branch.scale) - qty
    return [piece_count] if piece_count > 2 else []
