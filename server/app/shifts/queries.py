"""Builds the shift, cash movement and reconciliation responses."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, or_, select

from app.branches.access import filter_by_branch, get_branch
from app.core.context import Context
from app.core.money import ZERO, sum_amounts
from app.core.pagination import Page, fetch_page
from app.core.permissions import Permission
from app.corrections.models import Correction
from app.corrections.service import load_corrections, read_corrections
from app.members.names import load_member_names
from app.shifts.models import CashMovement, Shift
from app.shifts.schemas import (
    CashMovementRead,
    ReconciliationQuery,
    ReconciliationRead,
    ShiftDetailRead,
    ShiftQuery,
    ShiftRead,
    ShiftTotals,
)
from app.shifts.totals import compute_expected_cash, load_shift_totals, sum_shift_totals

# A closed shift shows its expenses and supplier payments as they were when it closed.
IS_SHOWN_IN_SHIFT = or_(~col(CashMovement.is_after_close), col(CashMovement.source_id).is_(None))


def list_shifts(context: Context, *, query: ShiftQuery) -> Page[ShiftRead]:
    statement = select(Shift).where(filter_by_branch(context, Shift.branch_id, query.branch_id))
    if query.status:
        statement = statement.filter_by(status=query.status)
    shifts, next_cursor = fetch_page(
        context.session, statement, page=query, order_by=[Shift.sequence], descending=True
    )
    return Page(items=read_shifts(context, shifts), next_cursor=next_cursor)


def get_reconciliation(context: Context, *, query: ReconciliationQuery) -> ReconciliationRead:
    branch = get_branch(context, query.branch_id)
    business_date = query.business_date or context.today
    statement = select(Shift).filter_by(branch_id=branch.id, business_date=business_date)
    shifts = context.session.exec(statement.order_by(col(Shift.sequence))).all()
    closed_shifts = [shift for shift in shifts if shift.closed_at]
    totals = sum_shift_totals(list(load_shift_totals(context, closed_shifts).values()))
    expected_cash = compute_expected_cash(totals.cash)
    counted_cash = sum_amounts(shift.counted_cash or ZERO for shift in closed_shifts)
    return ReconciliationRead(
        branch_id=branch.id,
        business_date=business_date,
        shifts=read_shifts(context, shifts),
        slip_count=totals.slip_count,
        cash_totals=totals.cash,
        non_cash_totals=totals.non_cash,
        expected_cash=expected_cash,
        counted_cash=counted_cash,
        cash_difference=counted_cash - expected_cash,
    )


def read_shift(context: Context, shift: Shift) -> ShiftRead:
    return read_shifts(context, [shift])[0]


def read_shifts(context: Context, shifts: Sequence[Shift]) -> list[ShiftRead]:
    member_ids = [
        member_id
        for shift in shifts
        for member_id in (shift.cashier_uid, shift.closed_by, shift.approved_by)
    ]
    names = load_member_names(context, member_ids)
    totals = load_shift_totals(context, shifts)
    return [build_shift_read(context, shift, totals[shift.id], names) for shift in shifts]


def build_shift_read(
    context: Context, shift: Shift, totals: ShiftTotals, names: dict[UUID, str]
) -> ShiftRead:
    # A cashier counts the drawer before seeing what it should hold.
    sees_cash = shift.closed_at is not None or context.actor.has_permission(Permission.APPROVE)
    return ShiftRead(
        **shift.model_dump(exclude={"expected_cash"}),
        cashier_name=names[shift.cashier_uid],
        closed_by_name=names[shift.closed_by] if shift.closed_by else None,
        approved_by_name=names[shift.approved_by] if shift.approved_by else None,
        slip_count=totals.slip_count,
        cash_totals=totals.cash if sees_cash else None,
        non_cash_totals=totals.non_cash,
        expected_cash=compute_expected_cash(totals.cash) if sees_cash else None,
    )


def read_shift_detail(context: Context, shift: Shift) -> ShiftDetailRead:
    statement = select(Correction).filter_by(shift_id=shift.id).order_by(col(Correction.at))
    return ShiftDetailRead(
        **dict(read_shift(context, shift)),
        cash_movements=list_cash_movements(context, shift),
        corrections=read_corrections(context, context.session.exec(statement).all()),
    )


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
