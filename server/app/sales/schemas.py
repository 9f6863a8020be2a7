from datetime import datetime
from typing import Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from app.branches.schemas import BranchFilter
from app.catalogue.models import Unit
from app.core.dates import DateFilter
from app.core.pagination import PageQuery
from app.core.schemas import (
    MAX_LINE_COUNT,
    Amount,
    ApiModel,
    DecimalString,
    Note,
    Percent,
    PositiveQuantity,
    RequestModel,
    RestrictedAmount,
    ShortText,
)
from app.members.schemas import Approval
from app.payments.models import PaymentMethod
from app.payments.schemas import PaymentRead, Tender
from app.sales.models import SlipStatus

MAX_TENDER_COUNT = 20


class SlipLineCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    variant_id: UUID
    roll_id: UUID | None = None
    qty: PositiveQuantity
    discount: Amount | None = None
    discount_percent: Percent | None = None

    @model_validator(mode="after")
    def require_single_discount(self) -> Self:
        if self.discount and self.discount_percent:
            raise ValueError("discount and discountPercent exclude each other")
        return self


class SlipContent(RequestModel):
    branch_id: UUID
    customer_id: UUID | None = None
    lines: list[SlipLineCreate] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    discount: Amount | None = None
    discount_percent: Percent | None = None
    target_total: Amount | None = Field(default=None, description="Discounts the slip to this.")

    @model_validator(mode="after")
    def require_single_discount(self) -> Self:
        if bool(self.discount) + bool(self.discount_percent) + (self.target_total is not None) > 1:
            raise ValueError("discount, discountPercent and targetTotal exclude each other")
        return self

    @model_validator(mode="after")
    def require_unique_line_ids(self) -> Self:
        if len({line.id for line in self.lines}) < len(self.lines):
            raise ValueError("lines must have distinct ids")
        return self


class SlipCreate(SlipContent):
    id: UUID = Field(default_factory=uuid4)


class SlipUpdate(SlipContent):
    expected_revision: int | None = Field(default=None, description="The revision being edited.")


class SlipSettlement(RequestModel):
    expected_total: Amount
    payments: list[Tender] = Field(max_length=MAX_TENDER_COUNT)
    customer_id: UUID | None = Field(default=None, description="Replaces the slip's customer.")
    approval: Approval | None = None


class SlipCancellation(RequestModel):
    reason: Note = ""
    fabric_was_cut: bool = Field(default=False, description="Each cut becomes a remnant roll.")
    damaged: bool = Field(default=False, description="Cut fabric is written off instead.")


class SlipQuery(DateFilter, BranchFilter, PageQuery):
    status: SlipStatus | None = None
    customer_id: UUID | None = None
    created_by: UUID | None = None
    product_id: UUID | None = None
    method: PaymentMethod | None = None
    tax_percent: Percent | None = None
    search: ShortText = Field(default="", description="A slip number, customer name or phone.")
    oldest_first: bool = False


class SlipLineRead(ApiModel):
    id: UUID
    variant_id: UUID
    roll_id: UUID | None
    product_name: str
    size: str | None
    color: str | None
    swatch_color: str | None
    unit: Unit
    roll_no: str | None
    dye_lot: str | None
    qty: DecimalString
    unit_price: DecimalString
    unit_cost: RestrictedAmount = None
    discount_percent: Percent | None
    discount: DecimalString
    allocated_discount: DecimalString
    line_total: DecimalString
    tax_name: str | None
    tax_percent: Percent
    tax_inclusive: bool
    tax: DecimalString
    total_with_tax: DecimalString
    returned_qty: DecimalString


class SlipRead(ApiModel):
    id: UUID
    branch_id: UUID
    number: int
    revision: int
    status: SlipStatus
    customer_id: UUID | None
    customer_name: str | None
    customer_balance: DecimalString | None
    lines: list[SlipLineRead]
    discount: DecimalString | None
    discount_percent: Percent | None
    target_total: DecimalString | None
    subtotal: DecimalString
    discount_total: DecimalString
    tax_total: DecimalString
    total: DecimalString
    payments: list[PaymentRead]
    change_due: DecimalString
    created_by: UUID
    created_by_name: str
    created_at: datetime
    settled_by: UUID | None
    settled_by_name: str | None
    settled_at: datetime | None
    shift_id: UUID | None
    cancelled_by_name: str | None
    cancelled_at: datetime | None
    cancel_reason: str | None


class CancelledSlipRead(SlipRead):
    remnant_ids: list[UUID]


class QuickPicksRead(ApiModel):
    variant_ids: list[UUID]
