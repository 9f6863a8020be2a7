from datetime import date, datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from app.branches.schemas import BranchFilter
from app.catalogue.models import Unit
from app.core.pagination import DEFAULT_PAGE_LIMIT, PageLimit, PageQuery
from app.core.schemas import ApiModel, DecimalString, Percent
from app.payments.models import PaymentMethod
from app.sales.models import SoldLineKind
from app.stock.schemas import RollRead

MAX_DAY_COUNT = 3660


class ReportQuery(BranchFilter):
    start_date: date
    end_date: date

    @property
    def day_count(self) -> int:
        return (self.end_date - self.start_date).days + 1

    @model_validator(mode="after")
    def require_valid_range(self) -> Self:
        if not 1 <= self.day_count <= MAX_DAY_COUNT:
            raise ValueError(f"startDate to endDate must span 1 to {MAX_DAY_COUNT} days")
        return self


class TopItemsOrder(StrEnum):
    REVENUE = "revenue"
    METERS = "meters"
    PIECES = "pieces"


class TopItemsQuery(ReportQuery):
    order_by: TopItemsOrder = TopItemsOrder.REVENUE
    limit: PageLimit = DEFAULT_PAGE_LIMIT


class RegisterQuery(ReportQuery, PageQuery):
    pass


class SlowRollsQuery(BranchFilter, PageQuery):
    idle_day_count: int = Field(default=60, ge=1, le=MAX_DAY_COUNT)


class MethodSales(ApiModel):
    method: PaymentMethod
    amount: DecimalString


class SummaryRead(ApiModel):
    gross_sales: DecimalString
    discount_total: DecimalString
    tax_total: DecimalString
    revenue: DecimalString
    cost_of_goods: DecimalString
    gross_profit: DecimalString
    expense_total: DecimalString
    net_profit: DecimalString
    # None unless there is revenue.
    gross_margin_percent: DecimalString | None
    net_margin_percent: DecimalString | None
    # Beside the margins, and not in them.
    write_off_cost: DecimalString
    slip_count: int


class DaySales(ApiModel):
    date: date
    revenue: DecimalString
    slip_count: int
    meters: DecimalString
    pieces: DecimalString


class ProductSales(ApiModel):
    id: UUID
    name: str
    unit: Unit
    color: str | None
    swatch_color: str | None
    qty: DecimalString
    revenue: DecimalString


class RankedSales(ApiModel):
    """The sales of one member or one branch."""

    id: UUID
    name: str
    revenue: DecimalString
    gross_profit: DecimalString
    slip_count: int


class TaxRateSales(ApiModel):
    percent: Percent
    taxable_value: DecimalString
    tax: DecimalString


class WriteOffCause(StrEnum):
    """The values of MovementKind that write stock off."""

    DAMAGE = "damage"
    SAMPLE = "sample"
    REMEASURE = "remeasure"
    END_PIECE = "end_piece"
    TRANSFER_SHORTAGE = "transfer_shortage"
    STOCKTAKE = "stocktake"


class WriteOffTotal(ApiModel):
    branch_id: UUID
    cause: WriteOffCause
    # Negative where a re-measurement or stocktake found more than it lost.
    cost: DecimalString


class StockValue(ApiModel):
    """A branch's stock now, at cost. It includes what the branch has sent and is in transit."""

    branch_id: UUID
    meters: DecimalString
    pieces: DecimalString
    cost: DecimalString


class SlowRoll(RollRead):
    last_sale_date: date | None


class RegisterRow(ApiModel):
    id: UUID
    kind: SoldLineKind
    at: datetime
    branch_id: UUID
    slip_number: int | None
    member_name: str | None
    item_name: str
    unit: Unit
    qty: DecimalString
    discount: DecimalString
    net_amount: DecimalString
    tax_percent: Percent
    tax: DecimalString
    cost: DecimalString


class ExceptionKind(StrEnum):
    VOID = "void"
    RETURN = "return"
    LARGE_DISCOUNT = "large_discount"
    PIN_OVERRIDE = "pin_override"
    CANCELLED_SLIP = "cancelled_slip"
    WRITE_OFF = "write_off"
    CASH_DIFFERENCE = "cash_difference"
    FLOAT_DIFFERENCE = "float_difference"
    CASH_PAID_OUT = "cash_paid_out"
    NON_CASH_REPAYMENT = "non_cash_repayment"
    CORRECTION = "correction"


class ExceptionsQuery(ReportQuery):
    kind: ExceptionKind | None = None
    cause: WriteOffCause | None = Field(default=None, description="Only write-offs of this cause.")
    cursor: str = Field(default="0", pattern=r"^[0-9]{1,9}$")
    limit: PageLimit = DEFAULT_PAGE_LIMIT


class ExceptionTotal(ApiModel):
    kind: ExceptionKind
    row_count: int
    amount: DecimalString


class ExceptionRow(ApiModel):
    id: str
    kind: ExceptionKind
    at: datetime
    branch_id: UUID | None
    member_name: str
    approver_name: str | None
    amount: DecimalString
    # Of a correction's replacement.
    new_amount: DecimalString | None
    # By kind: the reversal, slip, stock movement, shift, cash movement or ledger entry.
    # For a correction, the entry that it corrected.
    record_id: UUID
    slip_number: int | None
    # The customer, supplier or item.
    subject: str | None
    # By kind: a WriteOffCause, CashMovementKind, PaymentMethod or CorrectionKind.
    detail: str | None
    # The reason or reference that was entered.
    note: str | None
    # Of a write-off.
    variant_id: UUID | None
    roll_id: UUID | None
