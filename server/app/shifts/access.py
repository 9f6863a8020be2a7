"""Finds shifts and checks who may use them, for this and other domains' services."""

from uuid import UUID

from sqlmodel import bindparam, col, select

from app.core.context import Context
from app.core.permissions import Permission
from app.shifts.errors import NoOpenShiftError, ShiftClosedError
from app.shifts.models import Shift

SELECT_OPEN_SHIFT = select(Shift).where(
    Shift.cashier_uid == bindparam("member_id"),
    Shift.branch_id == bindparam("branch_id"),
    col(Shift.closed_at).is_(None),
)


def find_open_shift(context: Context, branch_id: UUID) -> Shift | None:
    parameters = {"member_id": context.actor.id, "branch_id": branch_id}
    return context.session.exec(SELECT_OPEN_SHIFT, params=parameters).first()


def require_open_shift(context: Context, branch_id: UUID) -> Shift:
    shift = find_open_shift(context, branch_id)
    if shift is None:
        raise NoOpenShiftError(
            f"member_id={context.actor.id} has no open shift in branch_id={branch_id}"
        )
    return shift


def find_drawer_shift(context: Context, branch_id: UUID) -> Shift | None:
    """Return the actor's open shift in `branch_id`, or else the branch's newest open shift."""
    statement = (
        select(Shift)
        .filter_by(branch_id=branch_id, closed_at=None)
        .order_by((col(Shift.cashier_uid) == context.actor.id).desc(), col(Shift.sequence).desc())
    )
    return context.session.exec(statement).first()


def require_drawer_shift(context: Context, branch_id: UUID) -> Shift:
    shift = find_drawer_shift(context, branch_id)
    if shift is None:
        raise NoOpenShiftError(f"branch_id={branch_id} has no open shift")
    return shift


def get_shift(context: Context, shift_id: UUID) -> Shift:
    shift = context.get_record(Shift, shift_id)
    context.actor.require_branch(shift.branch_id)
    return shift


def get_writable_shift(context: Context, shift_id: UUID) -> Shift:
    """Return an open shift: the actor's own or, for a manager or owner, any in their branches."""
    shift = get_shift(context, shift_id)
    if shift.cashier_uid != context.actor.id:
        context.actor.require_permission(Permission.APPROVE)
    if shift.closed_at:
        raise ShiftClosedError(f"shift_id={shift.id} has status={shift.status}")
    return shift
