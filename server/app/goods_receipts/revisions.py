"""What the steps of a receipt's correction share."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from app.catalogue.items import Item
from app.goods_receipts.models import GoodsReceipt, GoodsReceiptLine
from app.stock.models import MovementKind, StockMovement

RECEIPT_KINDS = (MovementKind.RECEIPT, MovementKind.RECEIPT_CORRECTION)
# Stock in transit still belongs to the business.
TRANSFER_KINDS = (MovementKind.TRANSFER_OUT, MovementKind.TRANSFER_IN, MovementKind.TRANSFER_RETURN)
# Sales and write-offs, net of returns.
CONSUMPTION_KINDS = frozenset(MovementKind) - {
    MovementKind.OPENING,
    *RECEIPT_KINDS,
    *TRANSFER_KINDS,
}


@dataclass(frozen=True)
class ReceiptRevision:
    # The replacement or, without one, the original.
    receipt: GoodsReceipt
    old_lines: Sequence[GoodsReceiptLine]
    new_lines: Sequence[GoodsReceiptLine]
    items: Mapping[UUID, Item]


@dataclass(frozen=True)
class CostDifference:
    """What a unit of a past `movement` should have cost, minus what it did cost."""

    movement: StockMovement
    per_unit: Decimal

    @property
    def cost_of_goods(self) -> Decimal:
        return -self.movement.qty_change * self.per_unit
