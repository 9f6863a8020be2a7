from datetime import datetime
from uuid import UUID

from app.core.schemas import Amount, ApiModel, DecimalString, RequestModel
from app.shifts.models import ShiftStatus


class ShiftCreate(RequestModel):
    branch_id: UUID
    opening_float: Amount


class ShiftRead(ApiModel):
    id: UUID
    branch_id: UUID
    cashier_uid: UUID
    status: ShiftStatus
    opening_float: DecimalString
    opened_at: datetime
    closed_at: datetime | None


class CurrentShiftRead(ApiModel):
    shift: ShiftRead | None
