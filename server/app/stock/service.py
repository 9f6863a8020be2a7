"""Stock changes that a member enters directly."""

from collections.abc import Sequence
from uuid import UUID

from app.audit.service import record_event
from app.branches.access import get_active_branch
from app.branches.models import Branch
from app.catalogue.items import Item, load_item, load_items
from app.catalogue.models import Unit
from app.core.context import Context
from app.core.grouping import group_by
from app.stock.availability import (
    StockChange,
    load_branch_stock,
    require_expected_qty,
    require_qty_within_limit,
)
from app.stock.models import MovementKind, Roll, StockAction, StockMovement
from app.stock.movements import apply_stock_changes
from app.stock.rolls import NewRoll, create_rolls
from app.stock.schemas import RollFields, StockAdjustmentCreate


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
    record_adjustment_event(context, movement, item=item, branch=branch)
    return movement


def record_adjustment_event(
    context: Context, movement: StockMovement, *, item: Item, branch: Branch
) -> None:
    record_event(
        context,
        StockAction.ADJUSTED,
        movement.id,
        name=item.name,
        unit=item.product.unit,
        branch_name=branch.name,
        roll_no=context.get_record(Roll, movement.roll_id).roll_no if movement.roll_id else None,
        reason=movement.kind,
        note=movement.note,
        old_qty=movement.qty_after - movement.qty_change,
        new_qty=movement.qty_after,
    )


def add_opening_stock(context: Context, *, branch_id: UUID, changes: Sequence[StockChange]) -> None:
    """Add each of `changes` as a new roll of a fabric, or else to the item's stock level."""
    branch = get_active_branch(context, branch_id)
    changes_by_unit = group_by(changes, lambda change: change.item.product.unit)

    if fabric_changes := changes_by_unit[Unit.METER]:
        bodies = [
            RollFields(variant_id=change.item.variant.id, initial_meters=change.qty_change)
            for change in fabric_changes
        ]
        add_rolls(context, branch_id=branch.id, bodies=bodies)

    piece_changes = changes_by_unit[Unit.PIECE]
    movements = apply_stock_changes(
        context, branch_id=branch.id, kind=MovementKind.OPENING, changes=piece_changes
    )
    for change, movement in zip(piece_changes, movements, strict=True):
        require_qty_within_limit(movement.qty_after, field="qtyChange")
        record_adjustment_event(context, movement, item=change.item, branch=branch)
