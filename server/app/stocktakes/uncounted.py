"""Finds the rolls and stock levels that hold stock and have no count in a stocktake."""

from sqlalchemy import Subquery
from sqlmodel import Uuid, cast, col, func, null, select, union_all

from app.catalogue.items import Item
from app.catalogue.models import Product, Variant
from app.core.context import Context
from app.core.pagination import Page, PageQuery, fetch_page
from app.stock.availability import load_rolls
from app.stock.models import Roll, RollStatus, StockLevel
from app.stock.schemas import RollSummary, StockLineRead
from app.stocktakes.models import Stocktake, StocktakeCount


def select_uncounted_lines(stocktake: Stocktake) -> Subquery:
    """Select `variant_id`, `roll_id` and `qty`."""
    counts = select(StocktakeCount.id).where(StocktakeCount.stocktake_id == stocktake.id)
    roll_count = counts.where(
        StocktakeCount.variant_id == Roll.variant_id, StocktakeCount.roll_id == Roll.id
    )
    level_count = counts.where(
        StocktakeCount.variant_id == StockLevel.variant_id, col(StocktakeCount.roll_id).is_(None)
    )
    rolls = select(
        Roll.variant_id, col(Roll.id).label("roll_id"), col(Roll.remaining_meters).label("qty")
    ).where(
        Roll.branch_id == stocktake.branch_id,
        Roll.status == RollStatus.ACTIVE,
        ~roll_count.exists(),
    )
    levels = select(StockLevel.variant_id, cast(null(), Uuid), col(StockLevel.qty)).where(
        StockLevel.branch_id == stocktake.branch_id, StockLevel.qty > 0, ~level_count.exists()
    )
    return union_all(rolls, levels).subquery()


def count_uncounted_lines(context: Context, stocktake: Stocktake) -> int:
    lines = select_uncounted_lines(stocktake)
    return context.session.exec(select(func.count()).select_from(lines)).one()


def list_uncounted_lines(
    context: Context, stocktake: Stocktake, *, query: PageQuery
) -> Page[StockLineRead]:
    """List the lines by product name. A page holds all the lines of `query.limit` products."""
    lines = select_uncounted_lines(stocktake)
    is_line_of_variant = lines.c.variant_id == Variant.id
    product_ids = select(Variant.product_id).join(lines, is_line_of_variant)
    products, next_cursor = fetch_page(
        context.session,
        select(Product).where(col(Product.id).in_(product_ids)),
        page=query,
        order_by=[Product.name, Product.id],
    )
    rows = context.session.exec(
        select(Variant, Product, lines.c.roll_id, lines.c.qty)
        .join_from(Variant, Product)
        .join(lines, is_line_of_variant)
        .where(col(Product.id).in_([product.id for product in products]))
        .order_by(col(Product.name), col(Product.id), col(Variant.sequence), lines.c.qty)
    ).all()
    rolls = load_rolls(context, (roll_id for _, _, roll_id, _ in rows))
    items = [
        StockLineRead(
            id=roll_id or variant.id,
            variant_id=variant.id,
            roll_id=roll_id,
            qty=qty,
            item=Item(variant, product).to_summary(),
            roll=RollSummary.model_validate(rolls[roll_id]) if roll_id else None,
        )
        for variant, product, roll_id, qty in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
