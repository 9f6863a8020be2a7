"""Stock changes that a member enters directly."""

from collections.abc import Sequence
from uuid import UUID

from app.audit.service import record_event
from app.branches.access import get_active_branch
from app.catalogue.items import Item, load_item, load_items
from app.catalogue.models import Unit
from app.catalogue.schemas import OpeningStock
from app.core.context import Context
from app.stock.availability import (
    StockChange,
    load_branch_stock,
    require_expected_qty,
    require_qty_within_limit,
)
from app.stock.models import MovementKind, Roll, StockAction, StockMovement
from app.stock.movements import apply_stock_changes
from app.stock.rolls import NewRoll, create_rolls
from app.stock.schemas import (
    AdjustmentReason,
    RollFields,
    StockAdjustmentCreate,
)


def add_rolls(context: Context, *, branch_id: UUID, bodies: Sequence[RollFields]) -> list[Roll]:
    branch = get_active_branch(context, branch_id)
    items = load_items(context, (body.variant_id for body in bodies))
    new_rolls = [
        NewRoll(
            item=items[body.variant_id],
            meters=body.initial_meters,
            roll_no=body.roll_no,
            barcode=body.barcode,
            unit_cost=body.unit_cost,
            dye_lot=body.dye_lot,
        )
        for body in bodies
    ]
    rolls = create_rolls(
        context, branch_id=branch.id, kind=MovementKind.OPENING, new_rolls=new_rolls
    )
    for roll in rolls:
        record_event(
            context,
            StockAction.ROLL_CREATED,
            roll.id,
            name=items[roll.variant_id].name,
            branch_name=branch.name,
            roll_no=roll.roll_no,
            meters=roll.initial_meters,
        )
    return rolls


def adjust_stock(context: Context, *, body: StockAdjustmentCreate) -> StockMovement:
    branch = get_active_branch(context, body.branch_id)
    item = load_item(context, body.variant_id)
    change = StockChange(item, body.qty_change, body.roll_id)
    stock = load_branch_stock(context, branch_id=branch.id, changes=[change])
    recorded_qty = stock.get_available_qty(change)
    require_expected_qty(recorded_qty, body.expected_qty)
    require_qty_within_limit(recorded_qty + body.qty_change, field="qtyChange")
    [movement] = apply_stock_changes(
        context,
        branch_id=branch.id,
        kind=MovementKind(body.reason),
        changes=[change],
        note=body.note,
    )
    record_event(
        context,
        StockAction.ADJUSTED,
        movement.id,
        name=item.name,
        unit=item.product.unit,
        branch_name=branch.name,
        roll_no=context.get_record(Roll, body.roll_id).roll_no if body.roll_id else None,
        reason=body.reason,
        note=body.note,
        old_qty=movement.qty_after - movement.qty_change,
        new_qty=movement.qty_after,
    )
    return movement


def add_opening_stock(context: Context, *, item: Item, stock: OpeningStock) -> None:
    variant_id = item.variant.id
    if item.product.unit is Unit.METER:
        bodies = [RollFields(variant_id=variant_id, initial_meters=qty) for qty in stock.quantities]
        add_rolls(context, branch_id=stock.branch_id, bodies=bodies)
        return
    for qty in stock.quantities:
        adjustment = StockAdjustmentCreate(
            branch_id=stock.branch_id,
            variant_id=variant_id,
            qty_change=qty,
            reason=AdjustmentReason.OPENING,
        )
        adjust_stock(context, body=adjustment)
