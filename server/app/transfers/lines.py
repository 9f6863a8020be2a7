"""Loads and stores the lines of a transfer."""

from collections.abc import Sequence
from decimal import Decimal

from sqlmodel import col, delete, select

from app.catalogue.items import load_items
from app.core.context import Context
from app.core.errors import InvalidInputError
from app.core.grouping import group_by
from app.core.money import sum_amounts
from app.stock.availability import load_rolls, require_roll_of_variant
from app.stock.models import Roll
from app.transfers.models import Transfer, TransferLine
from app.transfers.schemas import TransferLineFields


def load_lines(context: Context, transfer: Transfer) -> Sequence[TransferLine]:
    statement = select(TransferLine).filter_by(transfer_id=transfer.id)
    return context.session.exec(statement.order_by(col(TransferLine.sequence))).all()


def replace_lines(
    context: Context, transfer: Transfer, entries: Sequence[TransferLineFields]
) -> list[TransferLine]:
    """Store one line per roll and stock level. A draft reserves nothing; sending checks stock."""
    items = load_items(context, (entry.variant_id for entry in entries))
    rolls = load_rolls(context, (entry.roll_id for entry in entries))
    groups = group_by(entries, lambda entry: (entry.variant_id, entry.roll_id))
    lines = []
    for (variant_id, roll_id), group in groups.items():
        if roll_id:
            require_roll_of_variant(rolls[roll_id], variant_id)
            qty = get_whole_roll_qty(rolls[roll_id], group)
        else:
            qty = sum_amounts(entry.qty for entry in group if entry.qty)
        items[variant_id].require_whole_pieces(qty)
        line = TransferLine(
            business_id=context.business_id,
            transfer_id=transfer.id,
            variant_id=variant_id,
            roll_id=roll_id,
            qty=qty,
        )
        lines.append(line)
    context.session.exec(delete(TransferLine).filter_by(transfer_id=transfer.id))
    context.session.add_all(lines)
    return lines


def get_whole_roll_qty(roll: Roll, entries: Sequence[TransferLineFields]) -> Decimal:
    if len(entries) > 1:
        raise InvalidInputError(f"roll_id={roll.id} is listed twice", field="lines")
    if entries[0].qty not in (None, roll.remaining_meters):
        raise InvalidInputError(
            f"qty={entries[0].qty} differs from remaining_meters={roll.remaining_meters} "
            f"of roll_id={roll.id}; only whole rolls are transferred",
            field="lines",
        )
    return roll.remaining_meters
