from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, UniqueConstraint

from app.audit.models import AuditAction
from app.core.models import (
    AMOUNT,
    APPEND_ONLY,
    QUANTITY,
    BusinessRecord,
    build_enum_type,
    build_foreign_key,
    build_sequence_field,
)


class ReversalKind(StrEnum):
    VOID = "void"
    RETURN = "return"


class Disposition(StrEnum):
    """What became of a reversed line's goods."""

    RESTOCKED = "restocked"
    REMNANT = "remnant"
    WRITTEN_OFF = "written_off"


class ReversalAction(AuditAction):
    VOIDED = "slip.voided"
    RETURNED = "slip.returned"


class Reversal(BusinessRecord, table=True):
    """A void of all that is left of a slip, or a return of some of it."""

    __table_args__ = (
        UniqueConstraint("number", "branch_id"),
        build_foreign_key("slip_id", "slip"),
        build_foreign_key("branch_id", "branch"),
        build_foreign_key("selling_branch_id", "branch"),
        build_foreign_key("shift_id", "shift"),
        build_foreign_key("created_by", "member"),
        APPEND_ONLY,
    )

    sequence: int = build_sequence_field()
    number: int
    kind: ReversalKind = Field(sa_type=build_enum_type(ReversalKind))
    slip_id: UUID = Field(index=True)
    # Cash and stock move in `branch_id`; the sale reverses in `selling_branch_id`.
    branch_id: UUID
    selling_branch_id: UUID
    shift_id: UUID | None = None
    reason: str
    total: Decimal = Field(sa_type=AMOUNT)
    # The customer's balance after the ledger part of the refund, as the receipt shows it.
    customer_balance: Decimal | None = Field(default=None, sa_type=AMOUNT)
    created_by: UUID
    approved_by: UUID | None = None
    at: datetime
    business_date: date


class ReversalLine(BusinessRecord, table=True):
    __tablename__ = "reversal_line"
    __table_args__ = (
        build_foreign_key("reversal_id", "reversal"),
        build_foreign_key("slip_line_id", "slip_line"),
        build_foreign_key("remnant_roll_id", "roll"),
        APPEND_ONLY,
    )

    reversal_id: UUID = Field(index=True)
    # Indexed because editing a pending slip deletes its lines, which checks this foreign key.
    slip_line_id: UUID = Field(index=True)
    qty: Decimal = Field(sa_type=QUANTITY)
    # Includes `tax`.
    total: Decimal = Field(sa_type=AMOUNT)
    tax: Decimal = Field(sa_type=AMOUNT)
    disposition: Disposition = Field(sa_type=build_enum_type(Disposition))
    remnant_roll_id: UUID | None = None
