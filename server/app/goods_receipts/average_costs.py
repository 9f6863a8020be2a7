"""The weighted average cost of a product's pieces and unrolled meters, over all branches."""

from collections.abc import Collection, Iterable, Mapping, Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlmodel import and_, case, col, func, select

from app.catalogue.items import Item
from app.catalogue.models import Variant
from app.core.changes import Topic
from app.core.context import Context
from app.core.grouping import group_by
from app.core.money import ZERO, round_amount
from app.goods_receipts.models import GoodsReceipt, GoodsReceiptLine
from app.goods_receipts.revisions import RECEIPT_KINDS, TRANSFER_KINDS
from app.stock.level_totals import refresh_product_levels
from app.stock.models import StockMovement

CHANGES_AVERAGED_STOCK = and_(
    col(StockMovement.roll_id).is_(None), col(StockMovement.kind).not_in(TRANSFER_KINDS)
)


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
        average = MovingAverage(prior_quantities.get(product_id, ZERO), product.cost_price)
        for line in product_lines:
            average.add_purchase(line.qty, line.cost)
        product.cost_price = average.cost
    refresh_product_levels(context, lines_by_product.keys())
    context.publish_change(Topic.CATALOGUE)


def group_level_lines(lines: Iterable[GoodsReceiptLine]) -> dict[UUID, list[GoodsReceiptLine]]:
    return group_by((line for line in lines if not line.roll_id), lambda line: line.product_id)


def sum_prior_quantities(
    context: Context, receipt: GoodsReceipt, product_ids: Collection[UUID]
) -> dict[UUID, Decimal]:
    """Return each product's averaged stock before `receipt`, with earlier receipts as corrected."""
    is_prior = case(
        (
            col(StockMovement.kind).in_(RECEIPT_KINDS),
            col(StockMovement.document_number) < receipt.number,
        ),
        else_=StockMovement.at <= receipt.at,
    )
    statement = (
        select(Variant.product_id, func.sum(col(StockMovement.qty_change)))
        .join(StockMovement)
        .where(col(Variant.product_id).in_(product_ids), CHANGES_AVERAGED_STOCK, is_prior)
        .group_by(col(Variant.product_id))
    )
    return dict(context.session.exec(statement).all())
