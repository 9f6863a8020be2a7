from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index, UniqueConstraint

from app.audit.models import AuditAction
from app.core.models import AMOUNT, APPEND_ONLY, BusinessRecord, build_enum_type, build_foreign_key


class CorrectionKind(StrEnum):
    REPAYMENT = "repayment"
    OPENING_BALANCE = "opening_balance"
    OPENING_PAYABLE = "opening_payable"
    SUPPLIER_PAYMENT = "supplier_payment"
    CASH_MOVEMENT = "cash_movement"
    GOODS_RECEIPT = "goods_receipt"


class CorrectionAction(AuditAction):
    CREATED = "correction.created"


class Correction(BusinessRecord, table=True):
    """Links a mistaken entry, which stays as it was, to its replacement, if it has one."""

    __table_args__ = (
        UniqueConstraint("original_id", "business_id"),
        Index(None, "business_id", "business_date"),
        build_foreign_key("branch_id", "branch"),
        build_foreign_key("shift_id", "shift"),
        APPEND_ONLY,
    )

    kind: CorrectionKind = Field(sa_type=build_enum_type(CorrectionKind))
    original_id: UUID
    replacement_id: UUID | None = Field(default=None, index=True)
    # The customer or supplier of the original entry, or a cash movement's reason.
    subject: str
    old_amount: Decimal = Field(sa_type=AMOUNT)
    new_amount: Decimal | None = Field(default=None, sa_type=AMOUNT)
    reason: str
    # Where the original entry was made. A closed shift lists its corrections.
    branch_id: UUID | None = None
    shift_id: UUID | None = Field(default=None, index=True)
    created_by: UUID
    at: datetime
    business_date: date
