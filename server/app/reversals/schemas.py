from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from app.catalogue.models import Unit
from app.core.schemas import (
    MAX_LINE_COUNT,
    ApiModel,
    DecimalString,
    Note,
    Percent,
    PositiveQuantity,
    Reason,
    RequestModel,
    ShortText,
)
from app.members.schemas import Approval
from app.payments.models import PaymentMethod
from app.reversals.models import Disposition, ReversalKind
from app.sales.models import SlipStatus


class SlipVoid(RequestModel):
    reason: Reason
    fabric_was_cut: bool = Field(default=False, description="Each cut becomes a remnant roll.")
    damaged: bool = Field(default=False, description="Cut fabric is written off instead.")
    approval: Approval | None = None


class ReturnLine(RequestModel):
    line_id: UUID
    qty: PositiveQuantity
    damaged: bool = Field(default=False, description="The goods are written off at cost.")


class ReturnContent(RequestModel):
    """What decides a return's refund."""

    lines: list[ReturnLine] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    refund_method: PaymentMethod = Field(
        description="Pays what is left after the customer's debt for the slip is cleared."
    )

    @model_validator(mode="after")
    def require_unique_line_ids(self) -> Self:
        if len({line.line_id for line in self.lines}) < len(self.lines):
            raise ValueError("lines must have distinct lineIds")
        return self


class ReturnCreate(ReturnContent):
    branch_id: UUID | None = Field(
        default=None,
        description="Takes the return. Defaults to the caller's only branch, or else the slip's.",
    )
    reason: Note = ""
    card_ref: ShortText = ""
    approval: Approval | None = None


class RefundRead(ApiModel):
    method: PaymentMethod
    amount: DecimalString


class RefundPaymentRead(RefundRead):
    card_ref: str | None


class ReversalPreviewLine(ApiModel):
    line_id: UUID
    qty: DecimalString
    total: DecimalString


class ReversalPreview(ApiModel):
    lines: list[ReversalPreviewLine]
    total: DecimalString
    refunds: list[RefundRead]


class ReversalLineRead(ReversalPreviewLine):
    id: UUID
    product_name: str
    size: str | None
    color: str | None
    swatch_color: str | None
    unit: Unit
    tax_name: str | None
    tax_percent: Percent
    tax_inclusive: bool
    tax: DecimalString
    disposition: Disposition
    remnant_roll_id: UUID | None
    remnant_roll_no: str | None


class ReversalRead(ApiModel):
    id: UUID
    number: int
    kind: ReversalKind
    slip_id: UUID
    slip_number: int
    branch_id: UUID
    selling_branch_id: UUID
    shift_id: UUID | None
    reason: str
    lines: list[ReversalLineRead]
    total: DecimalString
    refunds: list[RefundPaymentRead]
    customer_name: str | None
    customer_balance: DecimalString | None
    created_by_name: str
    approved_by_name: str | None
    at: datetime


class VoidRead(ReversalRead):
    status: SlipStatus = Field(description="The slip's status.")
