"""Builds the cash movement responses."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, or_, select

from app.core.context import Context
from app.corrections.service import load_corrections
from app.members.names import load_member_names
from app.shifts.models import CashMovement, Shift
from app.shifts.schemas import CashMovementRead

# A closed shift shows its expenses and supplier payments as they were when it closed.
IS_SHOWN_IN_SHIFT = or_(~col(CashMovement.is_after_close), col(CashMovement.source_id).is_(None))


def list_cash_movements(context: Context, shift: Shift) -> list[CashMovementRead]:
    """List a shift's movements. A reversal shows only as `is_reversed` on its original."""
    statement = (
        select(CashMovement)
        .filter_by(shift_id=shift.id, reversed_movement_id=None)
        .where(IS_SHOWN_IN_SHIFT)
        .order_by(col(CashMovement.sequence))
    )
    movements = read_cash_movements(context, shift, context.session.exec(statement).all())
    return sort_replacements_after_originals(movements)


def sort_replacements_after_originals(movements: list[CashMovementRead]) -> list[CashMovementRead]:
    """Move each replacement next to its original. `movements` must be in posting order."""
    indexes: dict[UUID, int] = {}
    for index, movement in enumerate(movements):
        indexes.setdefault(movement.id, index)
        if movement.correction and movement.correction.replacement_id:
            indexes[movement.correction.replacement_id] = indexes[movement.id]
    return sorted(movements, key=lambda movement: indexes[movement.id])


def read_cash_movement(context: Context, movement: CashMovement) -> CashMovementRead:
    shift = context.get_record(Shift, movement.shift_id)
    return read_cash_movements(context, shift, [movement])[0]


def read_cash_movements(
    context: Context, shift: Shift, movements: Sequence[CashMovement]
) -> list[CashMovementRead]:
    movement_ids = [movement.id for movement in movements]
    member_ids = [
        member_id
        for movement in movements
        for member_id in (movement.created_by, movement.approved_by)
    ]
    names = load_member_names(context, member_ids)
    corrections = load_corrections(context, movement_ids)
    reversed_id = col(CashMovement.reversed_movement_id)
    reversals = select(reversed_id).where(reversed_id.in_(movement_ids), IS_SHOWN_IN_SHIFT)
    reversed_ids = set(context.session.exec(reversals))
    return [
        CashMovementRead(
            **movement.model_dump(),
            shift_status=shift.status,
            is_reversed=movement.id in reversed_ids,
            correction=corrections.get(movement.id),
            created_by_name=names[movement.created_by],
            approved_by_name=names[movement.approved_by] if movement.approved_by else None,
        )
        for movement in movements
    ]
