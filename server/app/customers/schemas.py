from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from app.core.money import ZERO
from app.core.pagination import PageQuery
from app.core.schemas import (
    Amount,
    ApiModel,
    DecimalString,
    Name,
    PositiveAmount,
    Reason,
    RequestModel,
    RestrictedAmount,
    ShortText,
    SignedAmount,
)
from app.corrections.schemas import CorrectionRead
from app.customers.models import LedgerEntryType


class RepaymentMethod(StrEnum):
    CASH = "cash"
    CARD = "card"
    BANK_TRANSFER = "bank_transfer"


class BalanceFilter(StrEnum):
    OWING = "owing"
    OVERDUE = "overdue"


class AgingBasis(StrEnum):
    """The date from which a charge's days are counted."""

    CHARGE_DATE = "charge_date"
    DUE_DATE = "due_date"


class CustomerCreate(RequestModel):
    name: Name
    phone: ShortText = ""
    credit_limit: Amount = ZERO
    opening_balance: SignedAmount = Field(default=ZERO, description="Negative for an advance.")
    opening_balance_date: date | None = Field(default=None, description="By default today.")


class CustomerUpdate(RequestModel):
    name: Name | None = None
    phone: ShortText | None = None
    credit_limit: Amount | None = None


class OpeningBalanceCreate(RequestModel):
    amount: SignedAmount = Field(description="Negative for an advance.")
    business_date: date


class OpeningBalanceCorrection(RequestModel):
    reason: Reason
    replacement: OpeningBalanceCreate | None = None


class RepaymentTender(RequestModel):
    method: RepaymentMethod
    amount: PositiveAmount
    card_ref: ShortText | None = None


class RepaymentCreate(RepaymentTender):
    branch_id: UUID


class RepaymentReplacement(RepaymentTender):
    customer_id: UUID


class RepaymentCorrection(RequestModel):
    reason: Reason
    replacement: RepaymentReplacement | None = None


class CustomerQuery(PageQuery):
    search: ShortText = Field(default="", description="Words of a name or phone number.")
    balance_filter: BalanceFilter | None = None


class AgingQuery(ApiModel):
    basis: AgingBasis = AgingBasis.CHARGE_DATE


class AgingReportQuery(AgingQuery, PageQuery):
    pass


class CustomerStatementQuery(ApiModel):
    start_date: date
    end_date: date


class CustomerContact(ApiModel):
    id: UUID
    name: str
    phone: str


class DirectoryChecksumRead(ApiModel):
    checksum: str


class CustomerRead(CustomerContact):
    credit_limit: RestrictedAmount = None
    balance: RestrictedAmount = None
    overdue_amount: RestrictedAmount = None


class CustomerAccountRead(CustomerRead):
    credit_limit: DecimalString
    balance: DecimalString
    overdue_amount: DecimalString
    opening_entry_id: UUID | None


class AgingRead(ApiModel):
    basis: AgingBasis
    not_yet_due: DecimalString = Field(description="Zero unless `basis` is `due_date`.")
    days_0_to_30: DecimalString
    days_31_to_60: DecimalString
    days_61_to_90: DecimalString
    days_over_90: DecimalString
    overdue_amount: DecimalString
    total: DecimalString


class AgingRowRead(AgingRead):
    id: UUID
    name: str
    phone: str


class LedgerEntryRead(ApiModel):
    id: UUID
    customer_id: UUID
    customer_name: str
    type: LedgerEntryType
    amount: DecimalString
    balance_change: DecimalString
    balance_after: DecimalString = Field(description="The balance when the entry was posted.")
    unpaid_amount: DecimalString
    branch_id: UUID | None
    slip_id: UUID | None
    slip_number: int | None
    due_date: date | None
    receipt_number: int | None
    method: RepaymentMethod | None
    card_ref: str | None
    shift_id: UUID | None
    original_id: UUID | None = Field(description="The entry that this one reverses or replaces.")
    correction: CorrectionRead | None
    created_by_name: str
    at: datetime
    business_date: date


class LedgerEntryDetailRead(LedgerEntryRead):
    is_shift_open: bool = Field(description="Whether a correction would change expected cash.")


class LedgerRowRead(LedgerEntryRead):
    running_balance: DecimalString = Field(description="The balance in the order of the dates.")


class CustomerStatementRead(ApiModel):
    customer: CustomerAccountRead
    start_date: date
    end_date: date
    start_balance: DecimalString
    end_balance: DecimalString
    entries: list[LedgerRowRead]
