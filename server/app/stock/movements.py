"""Applies every change to a stock quantity, and appends its movement.

Only imports bypass it: `stock/opening.py` inserts their new levels and rolls with `core/bulk.py`.
"""

from collections.abc import Sequence
from decimal import Decimal
from typing import Protocol
from uuid import UUID

from app.core.batching import flush_as_batch
from app.core.changes import Topic
from app.core.context import Context
from app.notifications.alerts import create_low_stock_alerts
from app.stock.availability import BranchStock, StockChange, require_stock
from app.stock.level_totals import refresh_branch_levels
from app.stock.models import MovementKind, RollStatus, StockLevel, StockMovement


class Document(Protocol):
    """A slip, transfer, goods receipt or stocktake."""

    id: UUID
    number: int


def apply_stock_changes(
    context: Context,
    *,
    branch_id: UUID,
    kind: MovementKind,
    changes: Sequence[StockChange],
    document: Document | None = None,
    note: str = "",
) -> list[StockMovement]:
    """Check and apply `changes`, and return one movement for each, in the same order."""
    if not changes:
        return []
    stock = require_stock(context, branch_id=branch_id, changes=changes)
    variant_ids = {change.item.variant.id for change in changes}
    for variant_id in variant_ids - stock.levels_by_variant.keys():
        level = StockLevel(
            business_id=context.business_id, branch_id=branch_id, variant_id=variant_id
        )
        stock.levels_by_variant[variant_id] = level
        context.session.add(level)

    movements = []
    for change in changes:
        qty_after = update_quantity(stock, kind, change)
        movement = StockMovement(
            business_id=context.business_id,
            branch_id=branch_id,
            variant_id=change.item.variant.id,
            roll_id=change.roll_id,
            kind=kind,
            qty_change=change.qty_change,
            qty_after=qty_after,
            unit_cost=stock.get_unit_cost(change),
            document_id=document.id if document else None,
            document_number=document.number if document else None,
            note=note,
            created_by=context.actor.id,
            at=context.now,
            business_date=context.today,
        )
        movements.append(movement)
    context.session.add_all(movements)
    flush_as_batch(context.session)

    update_levels(context, branch_id=branch_id, kind=kind, changes=changes)
    # Addressed to every branch, since all members see the quantities of all branches.
    context.publish_change(Topic.STOCK)
    return movements


def update_levels(
    context: Context, *, branch_id: UUID, kind: MovementKind, changes: Sequence[StockChange]
) -> None:
    """Refresh the levels' totals, and alert for each decrease that ends low."""
    variant_ids = {change.item.variant.id for change in changes}
    low_quantities = refresh_branch_levels(context, branch_id=branch_id, variant_ids=variant_ids)
    decreased = {
        change.item.variant.id: change.item for change in changes if is_decrease(kind, change)
    }
    low_items = [
        (decreased[variant_id], qty)
        for variant_id, qty in low_quantities.items()
        if variant_id in decreased
    ]
    create_low_stock_alerts(context, branch_id=branch_id, low_items=low_items)


def is_decrease(kind: MovementKind, change: StockChange) -> bool:
    # A shortage left the branch when it was sent, and a cancelled cut stays in it as a remnant.
    if kind in (MovementKind.TRANSFER_SHORTAGE, MovementKind.CANCELLED_CUT):
        return False
    # A sent roll leaves with a `qty_change` of 0.
    return kind is MovementKind.TRANSFER_OUT or change.qty_change < 0


def update_quantity(stock: BranchStock, kind: MovementKind, change: StockChange) -> Decimal:
    if change.roll_id is None:
        level = stock.levels_by_variant[change.item.variant.id]
        level.qty += change.qty_change
        return level.qty
    roll = stock.rolls[change.roll_id]
    roll.remaining_meters += change.qty_change
    if kind is MovementKind.TRANSFER_OUT:
        roll.status = RollStatus.IN_TRANSIT
    else:
        roll.status = RollStatus.ACTIVE if roll.remaining_meters > 0 else RollStatus.DEPLETED
    return roll.remaining_meters
