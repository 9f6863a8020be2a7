from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index

from app.audit.models import AuditAction
from app.core.models import (
    AMOUNT,
    APPEND_ONLY,
    BusinessRecord,
    build_enum_type,
    build_foreign_key,
    build_sequence_field,
)
from app.core.money import ZERO


class LedgerEntryType(StrEnum):
    CHARGE = "charge"
    REPAYMENT = "repayment"
    REVERSAL = "reversal"


class CustomerAction(AuditAction):
    CREDIT_LIMIT_OVERRIDDEN = "customer.credit_limit_overridden"


class Customer(BusinessRecord, table=True):
    __table_args__ = (Index(None, "business_id", "name", "id"),)

    name: str
    phone: str = ""
    credit_limit: Decimal = Field(default=ZERO, sa_type=AMOUNT)
    balance: Decimal = Field(default=ZERO, sa_type=AMOUNT)


class LedgerEntry(BusinessRecord, table=True):
    __tablename__ = "ledger_entry"
    __table_args__ = (
        Index(None, "customer_id", "sequence"),
        build_foreign_key("customer_id", "customer"),
        build_foreign_key("slip_id", "slip"),
        build_foreign_key("branch_id", "branch"),
        APPEND_ONLY,
    )

    sequence: int = build_sequence_field()
    customer_id: UUID
    type: LedgerEntryType = Field(sa_type=build_enum_type(LedgerEntryType))
    amount: Decimal = Field(sa_type=AMOUNT)
    balance_after: Decimal = Field(sa_type=AMOUNT)
    branch_id: UUID | None = None
    slip_id: UUID | None = Field(default=None, index=True)
    slip_number: int | None = None
    due_date: date | None = None
    created_by: UUID
    at: datetime
    business_date: date
