"""What a product cost last time, which prefills a line and catches a mistyped cost."""

from collections.abc import Mapping, Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import col, select

from app.catalogue.items import Item, load_items
from app.core.context import Context
from app.goods_receipts.errors import UnusualCostError
from app.goods_receipts.models import GoodsReceipt, GoodsReceiptLine
from app.goods_receipts.queries import IS_UNCORRECTED
from app.goods_receipts.schemas import GoodsReceiptLineFields, UnusualCost

MAX_COST_RATIO = 2


def get_last_cost(context: Context, variant_id: UUID) -> Decimal:
    items = load_items(context, [variant_id])
    return load_last_costs(context, items, old_lines=[])[items[variant_id].product.id]


def load_last_costs(
    context: Context, items: Mapping[UUID, Item], old_lines: Sequence[GoodsReceiptLine]
) -> dict[UUID, Decimal]:
    """Map each product to its last billed cost, or else its cost price, ignoring `old_lines`."""
    costs = map_prior_cost_prices(items, old_lines)
    product_id = col(GoodsReceiptLine.product_id)
    statement = (
        select(product_id, col(GoodsReceiptLine.cost))
        .join(GoodsReceipt)
        .where(
            product_id.in_(costs),
            col(GoodsReceipt.id).not_in({line.receipt_id for line in old_lines}),
            IS_UNCORRECTED,
        )
        .ext(distinct_on(product_id))
        .order_by(product_id, col(GoodsReceipt.number).desc(), col(GoodsReceiptLine.position))
    )
    return costs | dict(context.session.exec(statement).all())


def map_prior_cost_prices(
    items: Mapping[UUID, Item], old_lines: Sequence[GoodsReceiptLine]
) -> dict[UUID, Decimal]:
    """Map each product to the cost price that it had before `old_lines` were received."""
    current_prices = {item.product.id: item.product.cost_price for item in items.values()}
    return current_prices | {line.product_id: line.prior_cost_price for line in old_lines}


def require_usual_costs(
    context: Context,
    *,
    lines: Sequence[GoodsReceiptLineFields],
    items: Mapping[UUID, Item],
    old_lines: Sequence[GoodsReceiptLine],
) -> None:
    """Raise once with every unusual cost. A cost that is on `old_lines` was accepted before."""
    last_costs = load_last_costs(context, items, old_lines)
    checked = {(line.variant_id, line.cost) for line in old_lines}
    unusual_costs = []
    for line in lines:
        item = items[line.variant_id]
        last_cost = last_costs[item.product.id]
        is_in_range = last_cost / MAX_COST_RATIO <= line.cost <= last_cost * MAX_COST_RATIO
        if last_cost > 0 and not is_in_range and (line.variant_id, line.cost) not in checked:
            unusual_costs.append(
                UnusualCost(item_name=item.name, cost=line.cost, last_cost=last_cost)
            )
        checked.add((line.variant_id, line.cost))
    if unusual_costs:
        first = unusual_costs[0]
        raise UnusualCostError(
            f"cost={first.cost} is above double or below half of last_cost={first.last_cost}; "
            "confirm it with accept_unusual_costs",
            unusual_costs=unusual_costs,
        )
