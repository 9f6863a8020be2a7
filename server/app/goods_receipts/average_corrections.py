"""Corrects average costs by replaying each product's history with a receipt's old and new lines."""

from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, select

from app.catalogue.models import Variant
from app.core.changes import Topic
from app.core.context import Context
from app.core.money import ZERO
from app.corrections.models import Correction
from app.goods_receipts.average_costs import (
    CHANGES_AVERAGED_STOCK,
    MovingAverage,
    group_level_lines,
    sum_prior_quantities,
)
from app.goods_receipts.models import GoodsReceipt, GoodsReceiptLine
from app.goods_receipts.queries import IS_UNCORRECTED
from app.goods_receipts.revisions import (
    CONSUMPTION_KINDS,
    RECEIPT_KINDS,
    CostDifference,
    ReceiptRevision,
)
from app.stock.models import StockMovement


@dataclass(frozen=True)
class Purchase:
    line: GoodsReceiptLine
    at: datetime


@dataclass(frozen=True)
class ProductHistory:
    """What changed a product's averaged stock, apart from the receipt being corrected."""

    prior_qty: Decimal
    prior_cost: Decimal
    events: Sequence[StockMovement | Purchase]

    def replay_costs(self, purchases: Iterable[Purchase]) -> tuple[Decimal, dict[UUID, Decimal]]:
        """Add `purchases`, and return the final average cost and the one at each movement id."""
        average = MovingAverage(self.prior_qty, self.prior_cost)
        movement_costs = {}
        events: list[StockMovement | Purchase] = [*self.events, *purchases]
        for event in sorted(events, key=lambda event: event.at):
            if isinstance(event, Purchase):
                average.add_purchase(event.line.qty, event.line.cost)
            else:
                average.qty += event.qty_change
                movement_costs[event.id] = average.cost
        return average.cost, movement_costs


def correct_cost_prices(context: Context, revision: ReceiptRevision) -> list[CostDifference]:
    """Apply the gap between the two replays to each cost price, and return it for each movement.

    This splits a cost difference in proportion between the stock on hand and the stock since
    sold, and gives none of it to goods that were bought later.
    """
    old_lines = group_level_lines(revision.old_lines)
    new_lines = group_level_lines(revision.new_lines)
    products = {item.product.id: item.product for item in revision.items.values()}
    histories = load_histories(context, revision.receipt, old_lines.keys() | new_lines.keys())
    received_at = revision.receipt.at

    differences: list[CostDifference] = []
    for product_id, history in histories.items():
        old_cost, old_costs = history.replay_costs(
            Purchase(line, received_at) for line in old_lines[product_id]
        )
        new_cost, new_costs = history.replay_costs(
            Purchase(line, received_at) for line in new_lines[product_id]
        )
        differences.extend(
            CostDifference(event, new_costs[event.id] - old_costs[event.id])
            for event in history.events
            if isinstance(event, StockMovement) and event.kind in CONSUMPTION_KINDS
        )
        product = products[product_id]
        cost_price = product.cost_price + new_cost - old_cost
        # It is negative only if the owner has already lowered the cost price by hand.
        product.cost_price = cost_price if cost_price >= 0 else new_cost
    context.publish_change(Topic.CATALOGUE)
    return differences


def load_histories(
    context: Context, receipt: GoodsReceipt, product_ids: Collection[UUID]
) -> dict[UUID, ProductHistory]:
    first_receipt = find_replay_start(context, receipt, product_ids)
    prior_quantities = sum_prior_quantities(context, first_receipt, product_ids)

    events: dict[UUID, list[StockMovement | Purchase]] = {id: [] for id in product_ids}
    for movement, product_id in load_later_movements(context, first_receipt, product_ids):
        events[product_id].append(movement)

    statement = (
        select(GoodsReceiptLine, GoodsReceipt, IS_UNCORRECTED)
        .join_from(GoodsReceiptLine, GoodsReceipt)
        .where(match_level_lines(product_ids), GoodsReceipt.number >= first_receipt.number)
        .order_by(
            col(GoodsReceipt.number), col(GoodsReceipt.revision), col(GoodsReceiptLine.position)
        )
    )
    prior_costs: dict[UUID, Decimal] = {}
    for line, line_receipt, is_uncorrected in context.session.exec(statement):
        prior_costs.setdefault(line.product_id, line.prior_cost_price)
        if is_uncorrected and line_receipt.number != receipt.number:
            events[line.product_id].append(Purchase(line, line_receipt.at))

    return {
        id: ProductHistory(prior_quantities.get(id, ZERO), prior_costs[id], events[id])
        for id in product_ids
    }


def find_replay_start(
    context: Context, receipt: GoodsReceipt, product_ids: Collection[UUID]
) -> GoodsReceipt:
    """Return `receipt`, or the first earlier one whose correction outdated its prior costs."""
    statement = (
        select(GoodsReceipt)
        .join(GoodsReceiptLine)
        .join(Correction, col(Correction.original_id) == GoodsReceipt.id)
        .where(
            match_level_lines(product_ids),
            GoodsReceipt.number < receipt.number,
            Correction.at > receipt.at,
        )
        .order_by(col(GoodsReceipt.number))
        .limit(1)
    )
    return context.session.exec(statement).first() or receipt


def match_level_lines(product_ids: Collection[UUID]) -> ColumnElement[bool]:
    return and_(
        col(GoodsReceiptLine.product_id).in_(product_ids), col(GoodsReceiptLine.roll_id).is_(None)
    )


def load_later_movements(
    context: Context, receipt: GoodsReceipt, product_ids: Collection[UUID]
) -> Sequence[tuple[StockMovement, UUID]]:
    """Return the movements after `receipt` that no receipt made, each with its product id."""
    statement = (
        select(StockMovement, Variant.product_id)
        .join(Variant)
        .where(
            col(Variant.product_id).in_(product_ids),
            CHANGES_AVERAGED_STOCK,
            col(StockMovement.kind).not_in(RECEIPT_KINDS),
            StockMovement.at > receipt.at,
        )
        .order_by(col(StockMovement.sequence))
    )
    return context.session.exec(statement).all()
