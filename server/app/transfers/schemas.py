from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from app.core.pagination import PageQuery
from app.core.schemas import (
    MAX_LINE_COUNT,
    ApiModel,
    DecimalString,
    Note,
    PositiveQuantity,
    Quantity,
    RequestModel,
    ShortText,
)
from app.stock.schemas import StockLineRead
from app.transfers.models import TransferStatus


class TransferLineFields(RequestModel):
    variant_id: UUID
    qty: PositiveQuantity | None = Field(
        default=None, description="Pieces or unrolled meters. A roll moves whole and needs none."
    )
    roll_id: UUID | None = None

    @model_validator(mode="after")
    def require_qty_or_roll(self) -> Self:
        if self.qty is None and self.roll_id is None:
            raise ValueError("a line needs qty or roll_id")
        return self


class TransferContent(RequestModel):
    to_branch: UUID
    lines: list[TransferLineFields] = Field(min_length=1, max_length=MAX_LINE_COUNT)
    note: Note = ""


class TransferCreate(TransferContent):
    from_branch: UUID


class ReceivedTransferLine(RequestModel):
    line_id: UUID
    received_qty: Quantity


class TransferReceipt(RequestModel):
    lines: list[ReceivedTransferLine] = Field(
        default_factory=list,
        max_length=MAX_LINE_COUNT,
        description="A line that is not listed arrived in full.",
    )


class TransferQuery(PageQuery):
    branch_id: UUID | None = Field(default=None, description="The sender or the receiver.")
    status: TransferStatus | None = None


class TransitQuery(PageQuery):
    branch_id: UUID = Field(description="The sender or the receiver.")
    search: ShortText = ""


class TransferLineRead(StockLineRead):
    received_qty: DecimalString | None


class TransitLineRead(StockLineRead):
    transfer_id: UUID
    from_branch: UUID
    to_branch: UUID


class TransferSummary(ApiModel):
    id: UUID
    number: int
    from_branch: UUID
    to_branch: UUID
    status: TransferStatus
    line_count: int
    has_shortage: bool
    created_at: datetime
    sent_at: datetime | None
    closed_at: datetime | None


class TransferRead(TransferSummary):
    note: str
    created_by_name: str
    sent_by_name: str | None
    closed_by_name: str | None
    lines: list[TransferLineRead]
