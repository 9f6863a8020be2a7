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
from app.payments.models import PaymentMethod


class LedgerEntryType(StrEnum):
    CHARGE = "charge"
    REPAYMENT = "repayment"
    REVERSAL = "reversal"


class CustomerAction(AuditAction):
    CREATED = "customer.created"
    UPDATED = "customer.updated"
    OPENING_BALANCE_SET = "customer.opening_balance_set"
    REPAYMENT_TAKEN = "customer.repayment_taken"
    CREDIT_LIMIT_OVERRIDDEN = "customer.credit_limit_overridden"


class Customer(BusinessRecord, table=True):
    __table_args__ = (
        Index(None, "business_id", "name", "id"),
        Index(None, "business_id", "balance", "id"),
    )

    name: str
    phone: str = ""
    credit_limit: Decimal = Field(default=ZERO, sa_type=AMOUNT)
    # The sum of the ledger's `balance_change`. A negative balance is an advance.
    balance: Decimal = Field(default=ZERO, sa_type=AMOUNT)


class LedgerEntry(BusinessRecord, table=True):
    __tablename__ = "ledger_entry"
    __table_args__ = (
        Index(None, "customer_id", "business_date", "sequence"),
        build_foreign_key("customer_id", "customer"),
        build_foreign_key("slip_id", "slip"),
        build_foreign_key("branch_id", "branch"),
        build_foreign_key("shift_id", "shift"),
        build_foreign_key("original_id", "ledger_entry"),
        APPEND_ONLY,
    )

    sequence: int = build_sequence_field()
    customer_id: UUID
    type: LedgerEntryType = Field(sa_type=build_enum_type(LedgerEntryType))
    balance_change: Decimal = Field(sa_type=AMOUNT)
    # The balance when the entry was posted, as its receipt shows it.
    balance_after: Decimal = Field(sa_type=AMOUNT)
    # The entry that a reversal reverses, or that a correction's replacement replaces.
    original_id: UUID | None = None
    branch_id: UUID | None = None
    created_by: UUID
    at: datetime
    # The date of `at`, except that an opening balance and its reversal are backdated.
    business_date: date

    # Of a charge. A reversal of a slip's charge repeats the slip.
    slip_id: UUID | None = Field(default=None, index=True)
    slip_number: int | None = None
    due_date: date | None = None

    # Of a repayment. Its reversal repeats the receipt number.
    receipt_number: int | None = None
    method: PaymentMethod | None = Field(default=None, sa_type=build_enum_type(PaymentMethod))
    card_ref: str | None = None
    shift_id: UUID | None = None

    @property
    def is_opening_balance(self) -> bool:
        return self.type is LedgerEntryType.CHARGE and self.slip_id is None

    @property
    def amount(self) -> Decimal:
        """The amount as it was entered. Only an opening advance is negative."""
        return self.balance_change if self.is_opening_balance else abs(self.balance_change)


class UnpaidCharge(BusinessRecord, table=True):
    """What is still owed of the charge with the same `id`. Only `allocate_balances` writes it."""

    __tablename__ = "unpaid_charge"
    __table_args__ = (
        Index(None, "customer_id", "due_date"),
        Index(None, "business_id", "due_date"),
        build_foreign_key("customer_id", "customer"),
    )

    customer_id: UUID
    amount: Decimal = Field(sa_type=AMOUNT)
    charge_date: date
    due_date: date
