"""Moves a transfer's stock out of the sending branch, and into the branch that ends up with it.

A roll keeps its meters in transit, so its transfer movements have a `qty_change` of 0. It also
keeps the sender's `branch_id`.
"""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from app.catalogue.items import Item, load_items
from app.core.context import Context
from app.core.money import ZERO
from app.stock.availability import StockChange, load_rolls, require_stock
from app.stock.level_totals import refresh_branch_levels
from app.stock.models import MovementKind, Roll, RollStatus
from app.stock.movements import apply_stock_changes
from app.transfers.lines import load_lines
from app.transfers.models import Transfer, TransferLine

MIN_ROLL_METERS = Decimal("0.01")


@dataclass(frozen=True)
class TransferRecord:
    transfer: Transfer
    lines: Sequence[TransferLine]
    items: dict[UUID, Item]
    rolls: dict[UUID, Roll]

    def build_change(self, line: TransferLine, qty_change: Decimal) -> StockChange:
        item = self.items[line.variant_id]
        return StockChange(item, qty_change, line.roll_id, line_id=line.id)

    def build_relocation(self, line: TransferLine, qty_change: Decimal) -> StockChange:
        return self.build_change(line, ZERO if line.roll_id else qty_change)

    def activate_rolls(self, lines: Iterable[TransferLine], branch_id: UUID) -> None:
        for roll in (self.rolls[line.roll_id] for line in lines if line.roll_id):
            roll.branch_id = branch_id
            roll.status = RollStatus.ACTIVE


def load_transfer_record(context: Context, transfer: Transfer) -> TransferRecord:
    lines = load_lines(context, transfer)
    items = load_items(context, (line.variant_id for line in lines))
    rolls = load_rolls(context, (line.roll_id for line in lines))
    return TransferRecord(transfer, lines, items, rolls)


def send_stock(context: Context, record: TransferRecord) -> None:
    """Take the lines out of the sending branch. A roll leaves with the meters that it has now."""
    for line in record.lines:
        if line.roll_id:
            # The minimum makes a depleted roll fail the stock check.
            line.qty = max(record.rolls[line.roll_id].remaining_meters, MIN_ROLL_METERS)
    decreases = [record.build_change(line, -line.qty) for line in record.lines]
    require_stock(context, branch_id=record.transfer.from_branch, changes=decreases)

    changes = [record.build_relocation(line, -line.qty) for line in record.lines]
    apply_transfer_changes(context, record, MovementKind.TRANSFER_OUT, changes)


def return_stock(context: Context, record: TransferRecord) -> None:
    record.activate_rolls(record.lines, record.transfer.from_branch)
    changes = [record.build_relocation(line, line.qty) for line in record.lines]
    apply_transfer_changes(context, record, MovementKind.TRANSFER_RETURN, changes)


def receive_stock(context: Context, record: TransferRecord) -> None:
    """Add each line's `received_qty` to the receiver, and write the rest off at the sender."""
    transfer = record.transfer
    write_off_shortages(context, record)
    arrivals = [(line, line.received_qty) for line in record.lines if line.received_qty]
    record.activate_rolls((line for line, _ in arrivals), transfer.to_branch)
    changes = [record.build_relocation(line, qty) for line, qty in arrivals]
    apply_transfer_changes(context, record, MovementKind.TRANSFER_IN, changes)
    # A short roll counted as the sender's stock while its shortage was written off.
    refresh_branch_levels(context, branch_id=transfer.from_branch, variant_ids=record.items)


def write_off_shortages(context: Context, record: TransferRecord) -> None:
    lines = [line for line in record.lines if line.short_qty]
    # Missing pieces have left the sender's stock level, so they return to it to be written off.
    returns = [record.build_change(line, line.short_qty) for line in lines if not line.roll_id]
    apply_transfer_changes(context, record, MovementKind.TRANSFER_RETURN, returns)
    record.activate_rolls(lines, record.transfer.from_branch)
    losses = [record.build_change(line, -line.short_qty) for line in lines]
    apply_transfer_changes(context, record, MovementKind.TRANSFER_SHORTAGE, losses)


def apply_transfer_changes(
    context: Context, record: TransferRecord, kind: MovementKind, changes: Sequence[StockChange]
) -> None:
    transfer = record.transfer
    branch_id = transfer.to_branch if kind is MovementKind.TRANSFER_IN else transfer.from_branch
    apply_stock_changes(context, branch_id=branch_id, kind=kind, changes=changes, document=transfer)
