"""Builds the shift and reconciliation responses."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select

from app.branches.access import get_branch, match_branch
from app.core.context import Context
from app.core.money import ZERO, sum_amounts
from app.core.pagination import Page, fetch_page
from app.core.permissions import Permission
from app.corrections.models import Correction
from app.corrections.service import read_corrections
from app.members.names import load_member_names
from app.shifts.cash_movement_queries import list_cash_movements
from app.shifts.models import Shift
from app.shifts.schemas import (
    ReconciliationQuery,
    ReconciliationRead,
    ShiftDetailRead,
    ShiftQuery,
    ShiftRead,
    ShiftTotals,
)
from app.shifts.totals import compute_expected_cash, load_shift_totals, sum_shift_totals


def list_shifts(context: Context, *, query: ShiftQuery) -> Page[ShiftRead]:
    statement = select(Shift).where(match_branch(context, Shift.branch_id, query.branch_id))
    if query.status:
        statement = statement.filter_by(status=query.status)
    shifts, next_cursor = fetch_page(
        context.session, statement, page=query, order_by=[Shift.sequence], descending=True
    )
    return Page(items=read_shifts(context, shifts), next_cursor=next_cursor)


def read_reconciliation(context: Context, *, query: ReconciliationQuery) -> ReconciliationRead:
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
