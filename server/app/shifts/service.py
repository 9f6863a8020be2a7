from app.audit.service import record_event
from app.branches.access import get_active_branch
from app.core.changes import Topic
from app.core.context import Context
from app.shifts.access import find_open_shift
from app.shifts.errors import ShiftAlreadyOpenError
from app.shifts.models import Shift, ShiftAction
from app.shifts.schemas import ShiftCreate


def open_shift(context: Context, *, body: ShiftCreate) -> Shift:
    branch = get_active_branch(context, body.branch_id)
    if existing_shift := find_open_shift(context, branch.id):
        raise ShiftAlreadyOpenError(f"shift_id={existing_shift.id} is still open")
    shift = Shift(
        business_id=context.business_id,
        branch_id=branch.id,
        cashier_uid=context.actor.id,
        opening_float=body.opening_float,
        opened_at=context.now,
        business_date=context.today,
    )
    context.session.add(shift)
    record_event(
        context,
        ShiftAction.OPENED,
        shift.id,
        branch_name=branch.name,
        opening_float=shift.opening_float,
    )
    context.publish_change(Topic.SHIFTS, branch.id)
    return shift
