from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, Index, UniqueConstraint, text

from app.audit.models import AuditAction
from app.core.models import (
    AMOUNT,
    APPEND_ONLY,
    BusinessRecord,
    build_enum_type,
    build_foreign_key,
    build_sequence_field,
)


class ShiftStatus(StrEnum):
    """`CLOSED` awaits approval. A shift without a cash difference closes as `APPROVED`."""

    OPEN = "open"
    CLOSED = "closed"
    APPROVED = "approved"


class ShiftAction(AuditAction):
    OPENED = "shift.opened"
    CLOSED = "shift.closed"
    APPROVED = "shift.approved"


class Shift(BusinessRecord, table=True):
    __table_args__ = (
        Index(
            "uq_shift_open",
            "branch_id",
            "cashier_uid",
            unique=True,
            postgresql_where=text("closed_at IS NULL"),
        ),
        Index(None, "branch_id", "sequence"),
        Index(None, "branch_id", "closed_at"),
        Index(None, "business_id", "sequence"),
        Index(None, "business_id", "status", "sequence"),
        Index(None, "business_id", "business_date"),
        build_foreign_key("branch_id", "branch"),
        build_foreign_key("cashier_uid", "member"),
    )

    sequence: int = build_sequence_field()
    branch_id: UUID
    cashier_uid: UUID
    status: ShiftStatus = Field(default=ShiftStatus.OPEN, sa_type=build_enum_type(ShiftStatus))
    opening_float: Decimal = Field(sa_type=AMOUNT)
    # The `retained_cash` of the shift whose drawer this one took over.
    expected_float: Decimal | None = Field(default=None, sa_type=AMOUNT)
    opened_at: datetime
    # The day on which it was opened.
    business_date: date

    closed_by: UUID | None = None
    closed_at: datetime | None = None
    # `ShiftTotals` as of closing, so that later corrections never change a closed shift.
    closing_totals: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    expected_cash: Decimal | None = Field(default=None, sa_type=AMOUNT)
    counted_cash: Decimal | None = Field(default=None, sa_type=AMOUNT)
    # `counted_cash` minus `expected_cash`.
    cash_difference: Decimal | None = Field(default=None, sa_type=AMOUNT)
    # The part of `counted_cash` that stays in the drawer.
    retained_cash: Decimal | None = Field(default=None, sa_type=AMOUNT)

    approved_by: UUID | None = None
    approved_at: datetime | None = None


class CashMovementKind(StrEnum):
    PAID_IN = "paid_in"
    PAID_OUT = "paid_out"
    BANK_DEPOSIT = "bank_deposit"
    EXPENSE = "expense"
    SUPPLIER_PAYMENT = "supplier_payment"


class CashMovementAction(AuditAction):
    CREATED = "cash_movement.created"


class CashMovement(BusinessRecord, table=True):
    """Cash that entered or, if `amount` is negative, left a drawer other than as a `Payment`."""

    __tablename__ = "cash_movement"
    __table_args__ = (
        UniqueConstraint("reversed_movement_id", "business_id"),
        Index(None, "shift_id", "sequence"),
        Index(None, "business_id", "business_date"),
        build_foreign_key("branch_id", "branch"),
        build_foreign_key("shift_id", "shift"),
        build_foreign_key("created_by", "member"),
        APPEND_ONLY,
    )

    sequence: int = build_sequence_field()
    kind: CashMovementKind = Field(sa_type=build_enum_type(CashMovementKind))
    amount: Decimal = Field(sa_type=AMOUNT)
    reason: str
    # The expense or supplier payment that it paid.
    source_id: UUID | None = Field(default=None, index=True)
    # Set on a reversal, which has the kind and the opposite amount of the movement that it undoes.
    reversed_movement_id: UUID | None = None
    # Posted to a shift that had closed, and therefore not part of its totals.
    is_after_close: bool
    branch_id: UUID
    shift_id: UUID
    created_by: UUID
    approved_by: UUID | None = None
    at: datetime
    business_date: date
