"""Opens, closes and approves shifts."""

from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select

from app.audit.service import record_event
from app.branches.access import get_active_branch, get_branch
from app.core.changes import Topic
from app.core.context import Context
from app.core.errors import InvalidInputError
from app.core.permissions import Role
from app.members.models import Member
from app.shifts.access import find_open_shift, get_shift, get_writable_shift
from app.shifts.errors import (
    OwnShiftApprovalError,
    ShiftAlreadyOpenError,
    ShiftNotAwaitingApprovalError,
)
from app.shifts.models import Shift, ShiftAction, ShiftStatus
from app.shifts.schemas import ShiftClosing, ShiftCreate
from app.shifts.totals import compute_current_totals, compute_expected_cash


def open_shift(context: Context, *, body: ShiftCreate) -> Shift:
    branch = get_active_branch(context, body.branch_id)
    if existing_shift := find_open_shift(context, branch.id):
        raise ShiftAlreadyOpenError(f"shift_id={existing_shift.id} is still open")
    shift = Shift(
        business_id=context.business_id,
        branch_id=branch.id,
        cashier_uid=context.actor.id,
        opening_float=body.opening_float,
        expected_float=find_expected_float(context, branch.id),
        opened_at=context.now,
        business_date=context.today,
    )
    context.session.add(shift)
    record_shift_event(
        context,
        ShiftAction.OPENED,
        shift,
        opening_float=shift.opening_float,
        expected_float=shift.expected_float,
    )
    return shift


def find_expected_float(context: Context, branch_id: UUID) -> Decimal | None:
    """Return the cash last left in the branch's drawer, unless an open shift has taken it over."""
    shifts = select(Shift).filter_by(branch_id=branch_id)
    closed_at = col(Shift.closed_at)
    last_closed = context.session.exec(
        shifts.where(closed_at.is_not(None)).order_by(closed_at.desc()).limit(1)
    ).first()
    if last_closed is None:
        return None
    successor = context.session.exec(
        shifts.where(closed_at.is_(None), col(Shift.opened_at) >= last_closed.closed_at)
    ).first()
    return None if successor else last_closed.retained_cash


def close_shift(context: Context, *, shift_id: UUID, body: ShiftClosing) -> Shift:
    shift = get_writable_shift(context, shift_id)
    retained_cash = body.counted_cash if body.retained_cash is None else body.retained_cash
    if retained_cash > body.counted_cash:
        message = f"retained_cash={retained_cash} exceeds counted_cash={body.counted_cash}"
        raise InvalidInputError(message, field="retainedCash")
    totals = compute_current_totals(context, [shift])[shift.id]

    shift.closing_totals = totals.model_dump(mode="json")
    shift.expected_cash = compute_expected_cash(totals.cash)
    shift.counted_cash = body.counted_cash
    shift.cash_difference = shift.counted_cash - shift.expected_cash
    shift.retained_cash = retained_cash
    shift.status = ShiftStatus.APPROVED if shift.cash_difference == 0 else ShiftStatus.CLOSED
    shift.closed_by = context.actor.id
    shift.closed_at = context.now
    record_shift_event(
        context,
        ShiftAction.CLOSED,
        shift,
        expected_cash=shift.expected_cash,
        counted_cash=shift.counted_cash,
        cash_difference=shift.cash_difference,
        retained_cash=shift.retained_cash,
    )
    return shift


def approve_shift(context: Context, *, shift_id: UUID) -> Shift:
    """Accept a cash difference, as the member whose PIN came with the request or else the actor."""
    shift = get_shift(context, shift_id)
    approver = context.require_approval(shift.branch_id) or context.actor
    if shift.status is not ShiftStatus.CLOSED:
        raise ShiftNotAwaitingApprovalError(f"shift_id={shift.id} has status={shift.status}")
    if approver.role is not Role.OWNER and approver.id in (shift.cashier_uid, shift.closed_by):
        raise OwnShiftApprovalError(
            f"member_id={approver.id} worked or counted shift_id={shift.id}"
        )
    shift.status = ShiftStatus.APPROVED
    shift.approved_by = approver.id
    shift.approved_at = context.now
    record_shift_event(context, ShiftAction.APPROVED, shift, cash_difference=shift.cash_difference)
    return shift


def record_shift_event(
    context: Context, action: ShiftAction, shift: Shift, **amounts: Decimal | None
) -> None:
    record_event(
        context,
        action,
        shift.id,
        branch_name=get_branch(context, shift.branch_id).name,
        cashier_name=context.get_record(Member, shift.cashier_uid).display_name,
        **amounts,
    )
    context.publish_change(Topic.SHIFTS, shift.branch_id)
