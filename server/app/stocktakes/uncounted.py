"""Finds the rolls and stock levels that hold stock and have no count in a stocktake."""

from collections.abc import Sequence

from sqlalchemy import Subquery
from sqlmodel import Uuid, any_, cast, col, func, null, select, union_all

from app.catalogue.items import Item
from app.catalogue.models import Product, Variant
from app.core.context import Context
from app.core.grouping import group_by
from app.core.pagination import Page, PageQuery, fetch_page
from app.stock.availability import load_rolls
from app.stock.models import Roll, RollStatus, StockLevel
from app.stock.schemas import RollSummary, StockLineRead
from app.stocktakes.models import Stocktake, StocktakeCount


def select_uncounted_lines(context: Context, stocktake: Stocktake) -> Subquery:
    """Select `variant_id`, `roll_id` and `qty`."""
    counts = select(StocktakeCount.id).where(
        context.match_business(StocktakeCount), StocktakeCount.stocktake_id == stocktake.id
    )
    roll_count = counts.where(
        StocktakeCount.variant_id == Roll.variant_id, StocktakeCount.roll_id == Roll.id
    )
    level_count = counts.where(
        StocktakeCount.variant_id == StockLevel.variant_id, col(StocktakeCount.roll_id).is_(None)
    )
    return union_all(
        select(StockLevel.variant_id, cast(null(), Uuid).label("roll_id"), col(StockLevel.qty))
        .where(StockLevel.branch_id == stocktake.branch_id, StockLevel.qty > 0)
        .where(context.match_business(StockLevel), ~level_count.exists()),
        select(Roll.variant_id, Roll.id, col(Roll.remaining_meters))
        .where(Roll.branch_id == stocktake.branch_id, Roll.status == RollStatus.ACTIVE)
        .where(context.match_business(Roll), ~roll_count.exists()),
    ).subquery()


def count_uncounted_lines(context: Context, stocktake: Stocktake) -> int:
    lines = select_uncounted_lines(context, stocktake)
    return context.session.exec(select(func.count()).select_from(lines)).one()


def list_uncounted_lines(
    context: Context, stocktake: Stocktake, *, query: PageQuery
) -> Page[StockLineRead]:
    """List the lines by product name. A page holds all the lines of `query.limit` products."""
    lines = select_uncounted_lines(context, stocktake)
    product_ids = (
        select(Variant.product_id)
        .join(lines, lines.c.variant_id == Variant.id)
        .where(context.match_business(Variant))
    )
    products, next_cursor = fetch_page(
        context.session,
        # An array is computed once. With IN, the planner expects early matches and rescans.
        select(Product).where(
            Product.id == any_(func.array(product_ids.distinct().scalar_subquery()))
        ),
        page=query,
        order_by=[Product.name, Product.id],
    )
    rows = context.session.exec(
        select(Variant, Product)
        .join(Product)
        .where(col(Variant.product_id).in_([product.id for product in products]))
        .order_by(col(Product.name), col(Product.id), col(Variant.sequence))
    )
    items = [Item(variant, product) for variant, product in rows]
    return Page(items=read_item_lines(context, lines, items), next_cursor=next_cursor)


def read_item_lines(
    context: Context, lines: Subquery, items: Sequence[Item]
) -> list[StockLineRead]:
    # PostgreSQL pushes a list of ids down into `lines`, whereas a join would compute all of them.
    rows = context.session.exec(
        select(lines.c.variant_id, lines.c.roll_id, lines.c.qty)
        .where(lines.c.variant_id.in_([item.variant.id for item in items]))
        .order_by(lines.c.qty)
    ).all()
    rolls = load_rolls(context, (roll_id for _, roll_id, _ in rows))
    rows_by_variant = group_by(rows, lambda row: row[0])
    return [
        StockLineRead(
            id=roll_id or variant_id,
            variant_id=variant_id,
            roll_id=roll_id,
            qty=qty,
            item=item.to_summary(),
            roll=RollSummary.model_validate(rolls[roll_id]) if roll_id else None,
        )
        for item in items
        for variant_id, roll_id, qty in rows_by_variant[item.variant.id]
    ]
