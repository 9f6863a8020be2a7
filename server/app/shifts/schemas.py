from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from app.branches.schemas import BranchFilter, BranchQuery
from app.core.pagination import PageQuery
from app.core.schemas import Amount, ApiModel, DecimalString, PositiveAmount, Reason, RequestModel
from app.corrections.schemas import CorrectionRead
from app.members.schemas import Approval
from app.payments.models import PaymentMethod
from app.shifts.models import CashMovementKind, ShiftStatus

BLIND_COUNT_FIELD = Field(
    exclude_if=lambda value: value is None,
    description="Absent for a cashier while the shift is open.",
)


class ShiftCreate(RequestModel):
    branch_id: UUID
    opening_float: Amount


class ShiftClosing(RequestModel):
    counted_cash: Amount
    retained_cash: Amount | None = Field(
        default=None, description="What stays in the drawer. The default is all of countedCash."
    )


class ShiftApproval(RequestModel):
    approval: Approval | None = None


class ShiftQuery(BranchFilter, PageQuery):
    status: ShiftStatus | None = None


class ReconciliationQuery(BranchQuery):
    business_date: date | None = Field(default=None, description="The default is today.")


class CashMovementContent(RequestModel):
    kind: Literal[
        CashMovementKind.PAID_IN, CashMovementKind.PAID_OUT, CashMovementKind.BANK_DEPOSIT
    ]
    amount: PositiveAmount
    reason: Reason


class CashMovementCreate(CashMovementContent):
    approval: Approval | None = None


class CashMovementCorrection(RequestModel):
    reason: Reason
    replacement: CashMovementContent | None = None


class CashTotals(ApiModel):
    """The terms of expected cash. Cash that left the drawer is negative."""

    opening_float: DecimalString
    sales: DecimalString
    repayments: DecimalString
    paid_in: DecimalString
    refunds: DecimalString
    paid_out: DecimalString
    expenses: DecimalString
    supplier_payments: DecimalString
    bank_deposits: DecimalString


class NonCashTotal(ApiModel):
    method: PaymentMethod
    payment_count: int
    amount: DecimalString = Field(description="Sales and repayments, less refunds.")


class ShiftTotals(ApiModel):
    slip_count: int
    cash: CashTotals
    non_cash: list[NonCashTotal]


class ShiftRead(ApiModel):
    id: UUID
    branch_id: UUID
    cashier_uid: UUID
    cashier_name: str
    status: ShiftStatus
    opening_float: DecimalString
    expected_float: DecimalString | None
    opened_at: datetime
    business_date: date
    slip_count: int
    cash_totals: Annotated[CashTotals | None, BLIND_COUNT_FIELD]
    non_cash_totals: list[NonCashTotal]
    expected_cash: Annotated[DecimalString | None, BLIND_COUNT_FIELD]
    counted_cash: DecimalString | None
    cash_difference: DecimalString | None
    retained_cash: DecimalString | None
    closed_by: UUID | None
    closed_by_name: str | None
    closed_at: datetime | None
    approved_by_name: str | None
    approved_at: datetime | None


class CashMovementRead(ApiModel):
    id: UUID
    kind: CashMovementKind
    amount: DecimalString = Field(description="Negative if the cash left the drawer.")
    reason: str
    source_id: UUID | None
    branch_id: UUID
    shift_id: UUID
    shift_status: ShiftStatus
    is_after_close: bool
    is_reversed: bool
    correction: CorrectionRead | None
    created_by_name: str
    approved_by_name: str | None
    at: datetime


class ShiftDetailRead(ShiftRead):
    cash_movements: list[CashMovementRead]
    corrections: list[CorrectionRead]


class CurrentShiftRead(ApiModel):
    shift: ShiftRead | None
    expected_float: DecimalString | None = Field(
        description="The cash last left in the drawer, unless a shift has taken it over."
    )


class ReconciliationRead(ApiModel):
    """The shifts opened on one day. The sums leave out those that are still open."""

    branch_id: UUID
    business_date: date
    shifts: list[ShiftRead]
    slip_count: int
    cash_totals: CashTotals
    non_cash_totals: list[NonCashTotal]
    expected_cash: DecimalString
    counted_cash: DecimalString
    cash_difference: DecimalString
