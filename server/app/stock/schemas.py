from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, field_validator, model_validator

from app.catalogue.schemas import ItemSummary
from app.core.pagination import PageQuery
from app.core.schemas import (
    Amount,
    ApiModel,
    DecimalString,
    Note,
    PositiveQuantity,
    Quantity,
    RequestModel,
    RestrictedAmount,
    ShortText,
    SignedQuantity,
)
from app.stock.models import MovementKind, RollStatus


class AdjustmentReason(StrEnum):
    """The movement kinds that a member can enter directly."""

    OPENING = "opening"
    DAMAGE = "damage"
    SAMPLE = "sample"
    REMEASURE = "remeasure"
    END_PIECE = "end_piece"


DECREASING_REASONS = {AdjustmentReason.DAMAGE, AdjustmentReason.SAMPLE, AdjustmentReason.END_PIECE}

ExpectedQuantity = Annotated[
    Quantity | None,
    Field(description="The recorded quantity as the client knows it; 409 if it has changed."),
]


class RollFields(RequestModel):
    variant_id: UUID
    initial_meters: PositiveQuantity
    roll_no: ShortText = Field(default="", description="Generated if blank.")
    barcode: ShortText = Field(default="", description="Generated if blank.")
    unit_cost: Amount | None = Field(default=None, description="Defaults to the product's cost.")
    dye_lot: ShortText = ""


class RollCreate(RollFields):
    branch_id: UUID


class StockAdjustmentCreate(RequestModel):
    branch_id: UUID
    variant_id: UUID
    roll_id: UUID | None = None
    qty_change: SignedQuantity
    reason: AdjustmentReason
    note: Note = ""
    expected_qty: ExpectedQuantity = None

    @field_validator("qty_change")
    @classmethod
    def reject_zero(cls, qty_change: Decimal) -> Decimal:
        if qty_change == 0:
            raise ValueError("qty_change must not be 0")
        return qty_change

    @model_validator(mode="after")
    def reject_positive_write_off(self) -> Self:
        if self.reason in DECREASING_REASONS and self.qty_change > 0:
            raise ValueError(f"reason={self.reason} needs a negative qty_change")
        return self


class StockQuery(PageQuery):
    branch_id: UUID | None = None
    variant_id: UUID | None = None


class RollQuery(StockQuery):
    status: RollStatus | None = None
    code: ShortText = Field(default="", description="A barcode or roll number.")


class MovementQuery(PageQuery):
    branch_id: UUID
    variant_id: UUID


class StockLevelRead(ApiModel):
    id: UUID
    branch_id: UUID
    variant_id: UUID
    qty: DecimalString


class RollRead(ApiModel):
    id: UUID
    variant_id: UUID
    branch_id: UUID
    roll_no: str
    barcode: str
    initial_meters: DecimalString
    remaining_meters: DecimalString
    status: RollStatus
    unit_cost: RestrictedAmount = None
    dye_lot: str | None
    parent_roll_id: UUID | None
    created_at: datetime
    item: ItemSummary


class RollSummary(ApiModel):
    id: UUID
    roll_no: str
    barcode: str
    dye_lot: str | None
    remaining_meters: DecimalString


class StockLineRead(ApiModel):
    """A quantity of one roll or, without `roll`, of one stock level."""

    id: UUID
    variant_id: UUID
    roll_id: UUID | None
    qty: DecimalString
    item: ItemSummary
    roll: RollSummary | None


class BranchStockRead(ApiModel):
    branch_id: UUID
    # Pieces, or unrolled meters.
    qty: DecimalString
    rolls: list[RollSummary]
    # `qty` plus the meters on `rolls`. Stock in transit is not included.
    total_qty: DecimalString
    is_low: bool
    incoming_qty: DecimalString
    outgoing_qty: DecimalString


class VariantStockRead(ApiModel):
    id: UUID
    branches: list[BranchStockRead]


class StockMovementRead(ApiModel):
    id: UUID
    branch_id: UUID
    variant_id: UUID
    roll_id: UUID | None
    roll_no: str | None
    kind: MovementKind
    qty_change: DecimalString
    qty_after: DecimalString
    document_id: UUID | None
    document_number: int | None
    note: str
    created_by_name: str
    at: datetime
