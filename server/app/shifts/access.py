"""Open-shift checks for other domains' services."""

from uuid import UUID

from sqlmodel import bindparam, col, select

from app.core.context import Context
from app.shifts.errors import NoOpenShiftError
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


def require_drawer_shift(context: Context, branch_id: UUID) -> Shift:
    """Return the actor's open shift in `branch_id`, or else the branch's newest open shift."""
    statement = (
        select(Shift)
        .filter_by(branch_id=branch_id, closed_at=None)
        .order_by((col(Shift.cashier_uid) == context.actor.id).desc(), col(Shift.sequence).desc())
    )
    shift = context.session.exec(statement).first()
    if shift is None:
        raise NoOpenShiftError(f"branch_id={branch_id} has no open shift")
    return shift
