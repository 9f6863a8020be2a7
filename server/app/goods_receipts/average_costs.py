"""The weighted average cost of a product's pieces and unrolled meters, over all branches."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, func, or_, select

from app.catalogue.items import Item
from app.catalogue.models import Variant
from app.core.changes import Topic
from app.core.context import Context
from app.core.grouping import group_by
from app.core.money import ZERO, round_amount
from app.goods_receipts.models import GoodsReceipt, GoodsReceiptLine
from app.goods_receipts.revisions import (
    CONSUMPTION_KINDS,
    RECEIPT_KINDS,
    TRANSFER_KINDS,
    CostDifference,
    ReceiptRevision,
)
from app.stock.models import MovementKind, StockMovement


@dataclass
class MovingAverage:
    qty: Decimal
    exact_cost: Decimal

    @property
    def cost(self) -> Decimal:
        return round_amount(self.exact_cost)

    def add_purchase(self, qty: Decimal, cost: Decimal) -> None:
        # A replay with a reduced receipt can pass below zero until a later receipt.
        weight = max(self.qty, ZERO)
        self.exact_cost = (weight * self.exact_cost + qty * cost) / (weight + qty)
        self.qty += qty

    def add_movement(self, movement: StockMovement) -> None:
        if movement.kind is MovementKind.RECEIPT:
            self.add_purchase(movement.qty_change, movement.unit_cost)
        else:
            self.qty += movement.qty_change


def compute_average(
    prior_qty: Decimal, prior_cost: Decimal, lines: Iterable[GoodsReceiptLine]
) -> MovingAverage:
    average = MovingAverage(prior_qty, prior_cost)
    for line in lines:
        average.add_purchase(line.qty, line.cost)
    return average


def update_cost_prices(
    context: Context,
    *,
    receipt: GoodsReceipt,
    lines: Sequence[GoodsReceiptLine],
    items: Mapping[UUID, Item],
) -> None:
    lines_by_product = group_level_lines(lines)
    prior_quantities = sum_prior_quantities(context, receipt, lines_by_product.keys())
    for product_id, product_lines in lines_by_product.items():
        product = items[product_lines[0].variant_id].product
        prior_qty = prior_quantities.get(product_id, ZERO)
        product.cost_price = compute_average(prior_qty, product.cost_price, product_lines).cost
    context.publish_change(Topic.CATALOGUE)


def correct_cost_prices(context: Context, revision: ReceiptRevision) -> list[CostDifference]:
    """Replay each average since the receipt with the old and the new lines, and apply the gap.

    This splits a cost difference in proportion between the stock on hand and the stock since
    sold, and gives none of it to goods that were bought later.
    """
    old_lines = group_level_lines(revision.old_lines)
    new_lines = group_level_lines(revision.new_lines)
    product_ids = old_lines.keys() | new_lines.keys()
    prior_quantities = sum_prior_quantities(context, revision.receipt, product_ids)
    later_movements = load_later_movements(context, revision.receipt, product_ids)

    differences = []
    for product_id in product_ids:
        first_line = (old_lines[product_id] or new_lines[product_id])[0]
        prior_qty = prior_quantities.get(product_id, ZERO)
        old_average = compute_average(prior_qty, first_line.prior_cost_price, old_lines[product_id])
        new_average = compute_average(prior_qty, first_line.prior_cost_price, new_lines[product_id])
        for movement in later_movements[product_id]:
            old_average.add_movement(movement)
            new_average.add_movement(movement)
            if movement.kind in CONSUMPTION_KINDS:
                differences.append(CostDifference(movement, new_average.cost - old_average.cost))

        product = revision.items[first_line.variant_id].product
        cost_price = product.cost_price + new_average.cost - old_average.cost
        # It is negative only if the owner has already lowered the cost price by hand.
        product.cost_price = cost_price if cost_price >= 0 else new_average.cost
    context.publish_change(Topic.CATALOGUE)
    return differences


def group_level_lines(lines: Iterable[GoodsReceiptLine]) -> dict[UUID, list[GoodsReceiptLine]]:
    return group_by((line for line in lines if not line.roll_id), lambda line: line.product_id)


def match_other_movements(
    receipt: GoodsReceipt, product_ids: Collection[UUID]
) -> ColumnElement[bool]:
    """Match the changes to the products' averaged stock, except by any revision of `receipt`."""
    return and_(
        col(Variant.product_id).in_(product_ids),
        col(StockMovement.roll_id).is_(None),
        col(StockMovement.kind).not_in(TRANSFER_KINDS),
        or_(
            col(StockMovement.kind).not_in(RECEIPT_KINDS),
            StockMovement.document_number != receipt.number,
        ),
    )


def sum_prior_quantities(
    context: Context, receipt: GoodsReceipt, product_ids: Collection[UUID]
) -> dict[UUID, Decimal]:
    statement = (
        select(Variant.product_id, func.sum(col(StockMovement.qty_change)))
        .join(StockMovement)
        .where(match_other_movements(receipt, product_ids), StockMovement.at <= receipt.at)
        .group_by(col(Variant.product_id))
    )
    return dict(context.session.exec(statement).all())


def load_later_movements(
    context: Context, receipt: GoodsReceipt, product_ids: Collection[UUID]
) -> dict[UUID, list[StockMovement]]:
    statement = (
        select(StockMovement, Variant.product_id)
        .join(Variant)
        .where(match_other_movements(receipt, product_ids), StockMovement.at > receipt.at)
        .order_by(col(StockMovement.sequence))
    )
    movements: dict[UUID, list[StockMovement]] = {product_id: [] for product_id in product_ids}
    for movement, product_id in context.session.exec(statement):
        movements[product_id].append(movement)
    return movements
