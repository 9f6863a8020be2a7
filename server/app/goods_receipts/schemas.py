from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from app.catalogue.schemas import ItemSummary
from app.core.schemas import (
    MAX_LINE_COUNT,
    ApiModel,
    DecimalString,
    Reason,
    RequestModel,
    ShortText,
)
from app.corrections.schemas import CorrectionRead
from app.purchase_orders.schemas import PurchaseLineFields, PurchaseQuery
from app.suppliers.schemas import SupplierRead


class GoodsReceiptLineFields(PurchaseLineFields):
    """A line of fabric is one roll of `qty` meters, unless it is `unrolled`."""

    unrolled: bool = False
    roll_no: ShortText = Field(default="", description="Of a new roll. Generated if blank.")
    dye_lot: ShortText | None = Field(default=None, description="If omitted, a roll keeps its lot.")
    roll_id: UUID | None = Field(
        default=None, description="In a correction: the roll of the original that this line keeps."
    )


class GoodsReceiptContent(RequestModel):
    supplier_id: UUID
    reference: ShortText = ""
    lines: list[GoodsReceiptLineFields] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    accept_unusual_costs: bool = Field(
        default=False, description="Confirms costs above double or below half the last one."
    )


class GoodsReceiptCreate(GoodsReceiptContent):
    id: UUID = Field(default_factory=uuid4, description="An id that is in use is refused.")
    branch_id: UUID
    po_id: UUID | None = None


class GoodsReceiptCorrection(RequestModel):
    reason: Reason
    replacement: GoodsReceiptContent | None = None


class GoodsReceiptQuery(PurchaseQuery):
    po_id: UUID | None = None
    roll_id: UUID | None = None


class LastCostRead(ApiModel):
    cost: DecimalString


class UnusualCost(ApiModel):
    item_name: str
    cost: DecimalString
    last_cost: DecimalString


class GoodsReceiptLineRead(ApiModel):
    id: UUID
    variant_id: UUID
    item: ItemSummary
    roll_id: UUID | None
    roll_no: str | None
    dye_lot: str | None
    qty: DecimalString
    cost: DecimalString
    line_total: DecimalString


class GoodsReceiptSummary(ApiModel):
    id: UUID
    number: int
    revision: int
    supplier_id: UUID
    supplier: SupplierRead
    branch_id: UUID
    po_id: UUID | None
    reference: str
    total: DecimalString
    correction: CorrectionRead | None
    received_by: UUID
    received_by_name: str
    at: datetime


class GoodsReceiptRead(GoodsReceiptSummary):
    po_number: int | None
    lines: list[GoodsReceiptLineRead]
