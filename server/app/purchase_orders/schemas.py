from datetime import datetime
from uuid import UUID

from pydantic import Field, field_validator

from app.branches.schemas import BranchFilter
from app.catalogue.schemas import ItemSummary
from app.core.pagination import PageQuery
from app.core.schemas import (
    MAX_LINE_COUNT,
    Amount,
    ApiModel,
    DecimalString,
    Note,
    PositiveQuantity,
    RequestModel,
    ShortText,
)
from app.purchase_orders.models import PurchaseOrderStatus
from app.suppliers.schemas import SupplierRead


class PurchaseLineFields(RequestModel):
    variant_id: UUID
    qty: PositiveQuantity
    cost: Amount = Field(description="Per meter or piece.")


class PurchaseOrderContent(RequestModel):
    supplier_id: UUID
    note: Note = ""
    lines: list[PurchaseLineFields] = Field(min_length=1, max_length=MAX_LINE_COUNT)

    @field_validator("lines")
    @classmethod
    def reject_repeated_variants(cls, lines: list[PurchaseLineFields]) -> list[PurchaseLineFields]:
        if len({line.variant_id for line in lines}) < len(lines):
            raise ValueError("each variant_id may occur on one line only")
        return lines


class PurchaseOrderCreate(PurchaseOrderContent):
    branch_id: UUID


class PurchaseQuery(BranchFilter, PageQuery):
    supplier_id: UUID | None = None
    search: ShortText = Field(default="", description="A number or a supplier's name.")


class PurchaseOrderQuery(PurchaseQuery):
    open_only: bool = Field(default=False, description="Only orders that still await goods.")


class PurchaseOrderLineRead(ApiModel):
    id: UUID
    variant_id: UUID
    item: ItemSummary
    qty: DecimalString
    cost: DecimalString
    line_total: DecimalString
    received_qty: DecimalString


class PurchaseOrderSummary(ApiModel):
    id: UUID
    number: int
    supplier_id: UUID
    supplier: SupplierRead
    branch_id: UUID
    status: PurchaseOrderStatus
    note: str
    line_count: int
    total: DecimalString
    created_by_name: str
    created_at: datetime


class PurchaseOrderRead(PurchaseOrderSummary):
    lines: list[PurchaseOrderLineRead]
