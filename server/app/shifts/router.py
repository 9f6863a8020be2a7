from typing import Annotated

from fastapi import APIRouter, Query

from app.auth.dependencies import ReadContext, require_permission
from app.branches.access import get_branch
from app.branches.schemas import BranchQuery
from app.core.changes import Topic
from app.core.permissions import Permission
from app.idempotency.dependencies import IdempotentWriteDep
from app.shifts import service
from app.shifts.access import find_open_shift
from app.shifts.schemas import CurrentShiftRead, ShiftCreate, ShiftRead

router = APIRouter(tags=[Topic.SHIFTS])

CAN_HANDLE_PAYMENTS = [require_permission(Permission.HANDLE_PAYMENTS)]


@router.post("/shifts", status_code=201, dependencies=CAN_HANDLE_PAYMENTS)
def open_shift(write: IdempotentWriteDep, body: ShiftCreate) -> ShiftRead:
    shift = service.open_shift(write.context, body=body)
    return write.store_response(ShiftRead.model_validate(shift))


@router.get("/shifts/current", dependencies=CAN_HANDLE_PAYMENTS)
def get_current_shift(
    context: ReadContext, query: Annotated[BranchQuery, Query()]
) -> CurrentShiftRead:
    shift = find_open_shift(context, get_branch(context, query.branch_id).id)
    return CurrentShiftRead(shift=ShiftRead.model_validate(shift) if shift else None)
