"""Moves stock by the difference between a receipt's old and new quantities."""

from collections.abc import Mapping, Sequence
from dataclasses import replace
from uuid import UUID

from app.catalogue.items import join_name_parts
from app.core.context import Context
from app.core.grouping import group_by
from app.goods_receipts.errors import ReceivedRollInTransitError, ReceivedStockUsedError
from app.goods_receipts.revisions import ReceiptRevision
from app.stock.availability import StockChange, load_rolls
from app.stock.errors import InsufficientStockError
from app.stock.models import MovementKind, Roll, RollStatus
from app.stock.movements import apply_stock_changes


def correct_quantities(context: Context, revision: ReceiptRevision, *, reason: str) -> None:
    """Change each roll in the branch that holds it now, and other stock where it was received."""
    changes = list_stock_changes(revision)
    rolls = load_rolls(context, (change.roll_id for change in changes))
    for roll in rolls.values():
        if roll.status is RollStatus.IN_TRANSIT:
            message = f"roll_id={roll.id} is in transit; receive or cancel its transfer first"
            raise ReceivedRollInTransitError(message, roll_no=roll.roll_no)
    for line in revision.new_lines:
        if line.roll_id in rolls:
            rolls[line.roll_id].initial_meters = line.qty

    def get_branch_id(change: StockChange) -> UUID:
        return rolls[change.roll_id].branch_id if change.roll_id else revision.receipt.branch_id

    for branch_id, branch_changes in group_by(changes, get_branch_id).items():
        context.actor.require_branch(branch_id)
        try:
            apply_stock_changes(
                context,
                branch_id=branch_id,
                kind=MovementKind.RECEIPT_CORRECTION,
                changes=branch_changes,
                document=revision.receipt,
                note=reason,
            )
        except InsufficientStockError as error:
            raise build_shortage_error(error, rolls) from error


def list_stock_changes(revision: ReceiptRevision) -> Sequence[StockChange]:
    """Net the lines per existing roll or else per variant, whose id becomes `line_id`."""
    old_roll_ids = {line.roll_id for line in revision.old_lines}
    signed_lines = [(line, -line.qty) for line in revision.old_lines] + [
        (line, line.qty)
        for line in revision.new_lines
        if line.roll_id is None or line.roll_id in old_roll_ids
    ]
    changes: dict[UUID, StockChange] = {}
    for line, qty_change in signed_lines:
        key = line.roll_id or line.variant_id
        item = revision.items[line.variant_id]
        change = StockChange(item, qty_change, line.roll_id, unit_cost=line.cost, line_id=key)
        if key in changes:
            change = replace(change, qty_change=qty_change + changes[key].qty_change)
        changes[key] = change
    return [change for change in changes.values() if change.qty_change != 0]


def build_shortage_error(
    error: InsufficientStockError, rolls: Mapping[UUID, Roll]
) -> ReceivedStockUsedError:
    roll = rolls.get(error.details["line_ids"][0])
    return ReceivedStockUsedError(
        f"the correction would make stock negative: {error.message}",
        item_name=join_name_parts(error.details["item_name"], roll.roll_no if roll else None),
        available_qty=error.details["available_qty"],
    )
