from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index, text

from app.audit.models import AuditAction
from app.core.models import (
    AMOUNT,
    BusinessRecord,
    build_enum_type,
    build_foreign_key,
    build_sequence_field,
)


class ShiftStatus(StrEnum):
    OPEN = "open"
    CLOSED = "closed"
    APPROVED = "approved"


class ShiftAction(AuditAction):
    OPENED = "shift.opened"


class Shift(BusinessRecord, table=True):
    __table_args__ = (
        Index(
            "uq_shift_open",
            "cashier_uid",
            "branch_id",
            unique=True,
            postgresql_where=text("closed_at IS NULL"),
        ),
        Index(None, "branch_id", "sequence"),
        build_foreign_key("branch_id", "branch"),
        build_foreign_key("cashier_uid", "member"),
    )

    sequence: int = build_sequence_field()
    branch_id: UUID
    cashier_uid: UUID
    status: ShiftStatus = Field(default=ShiftStatus.OPEN, sa_type=build_enum_type(ShiftStatus))
    opening_float: Decimal = Field(sa_type=AMOUNT)
    opened_at: datetime
    closed_at: datetime | None = None
    business_date: date
