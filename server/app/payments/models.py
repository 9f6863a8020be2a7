from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index

from app.core.models import (
    AMOUNT,
    APPEND_ONLY,
    BusinessRecord,
    build_enum_type,
    build_foreign_key,
    build_sequence_field,
)


class PaymentMethod(StrEnum):
    CASH = "cash"
    CARD = "card"
    BANK_TRANSFER = "bank_transfer"
    LEDGER = "ledger"


class PaymentKind(StrEnum):
    SALE = "sale"
    REFUND = "refund"
    REPAYMENT = "repayment"


class Payment(BusinessRecord, table=True):
    """Money that a customer paid or, if `amount` is negative, was paid back."""

    __table_args__ = (
        Index(None, "business_id", "business_date"),
        # Finds the slips of a method that is rarely used.
        Index(None, "method", "business_id"),
        build_foreign_key("branch_id", "branch"),
        build_foreign_key("shift_id", "shift"),
        build_foreign_key("slip_id", "slip"),
        build_foreign_key("reversal_id", "reversal"),
        build_foreign_key("customer_id", "customer"),
        APPEND_ONLY,
    )

    sequence: int = build_sequence_field()
    kind: PaymentKind = Field(sa_type=build_enum_type(PaymentKind))
    method: PaymentMethod = Field(sa_type=build_enum_type(PaymentMethod))
    # `amount` is what was applied; `tendered` also includes the change.
    amount: Decimal = Field(sa_type=AMOUNT)
    tendered: Decimal = Field(sa_type=AMOUNT)
    # The card terminal's or bank transfer's reference.
    card_ref: str | None = None
    # The branch whose sales include it. The drawer that it moved is that of `shift_id`.
    branch_id: UUID
    shift_id: UUID | None = Field(default=None, index=True)
    slip_id: UUID | None = Field(default=None, index=True)
    # Set on a refund: the void or return that it pays back.
    reversal_id: UUID | None = None
    customer_id: UUID | None = None
    created_by: UUID
    at: datetime
    business_date: date
