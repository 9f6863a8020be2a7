"""Finds the rolls and stock levels that hold stock and have no count in a stocktake."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Uuid, any_, bindparam, cast, col, func, null, select, union_all
from sqlmodel.sql.expression import SelectOfScalar

from app.catalogue.items import Item, load_product_variants
from app.catalogue.models import Product, Variant
from app.core.context import Context
from app.core.grouping import group_by
from app.core.models import UUID_LIST
from app.core.pagination import Page, PageQuery, fetch_page
from app.stock.availability import load_rolls
from app.stock.models import Roll, RollStatus, StockLevel
from app.stock.schemas import RollSummary, StockLineRead
from app.stocktakes.models import Stocktake, StocktakeCount

# See `Context.match_business`.
BUSINESS_ID = bindparam("business_id", type_=Uuid)
BRANCH_ID = bindparam("branch_id", type_=Uuid)

COUNTS = select(StocktakeCount.id).filter_by(
    business_id=BUSINESS_ID, stocktake_id=bindparam("stocktake_id")
)
LEVEL_COUNT = COUNTS.filter_by(variant_id=StockLevel.variant_id, roll_id=None)
ROLL_COUNT = COUNTS.filter_by(variant_id=Roll.variant_id, roll_id=Roll.id)
LINES = union_all(
    select(StockLevel.variant_id, cast(null(), Uuid).label("roll_id"), col(StockLevel.qty))
    .filter_by(business_id=BUSINESS_ID, branch_id=BRANCH_ID)
    .where(StockLevel.qty > 0, ~LEVEL_COUNT.exists()),
    select(Roll.variant_id, Roll.id, col(Roll.remaining_meters))
    .filter_by(business_id=BUSINESS_ID, branch_id=BRANCH_ID)
    .where(Roll.status == RollStatus.ACTIVE, ~ROLL_COUNT.exists()),
).subquery()

SELECT_LINE_COUNT = select(func.count()).select_from(LINES)
SELECT_PRODUCT_IDS = (
    select(Variant.product_id)
    .filter_by(business_id=BUSINESS_ID)
    .join(LINES, LINES.c.variant_id == Variant.id)
    .distinct()
)
# An array is computed once. With IN, the planner expects early matches and rescans.
SELECT_PRODUCTS = select(Product).where(
    Product.id == any_(func.array(SELECT_PRODUCT_IDS.scalar_subquery()))
)
# PostgreSQL pushes a list of ids down into LINES, whereas a join would compute all of them.
SELECT_VARIANT_LINES = (
    select(LINES.c.variant_id, LINES.c.roll_id, LINES.c.qty)
    .where(LINES.c.variant_id == any_(bindparam("variant_ids", type_=UUID_LIST)))
    .order_by(LINES.c.qty)
)


def build_line_parameters(stocktake: Stocktake) -> dict[str, UUID]:
    return {
        "business_id": stocktake.business_id,
        "branch_id": stocktake.branch_id,
        "stocktake_id": stocktake.id,
    }


def count_uncounted_lines(context: Context, stocktake: Stocktake) -> int:
    return context.session.exec(SELECT_LINE_COUNT, params=build_line_parameters(stocktake)).one()


def list_uncounted_lines(
    context: Context, stocktake: Stocktake, *, query: PageQuery
) -> Page[StockLineRead]:
    """List the lines by product name. A page holds all the lines of `query.limit` products."""
    # Finding all products with lines reads the branch's whole stock, so try the next ones first.
    page = read_line_page(context, stocktake, select(Product), query=query)
    if len(page.items) >= query.limit or page.next_cursor is None:
        return page
    statement = SELECT_PRODUCTS.params(build_line_parameters(stocktake))
    return read_line_page(context, stocktake, statement, query=query)


def read_line_page(
    context: Context, stocktake: Stocktake, statement: SelectOfScalar[Product], *, query: PageQuery
) -> Page[StockLineRead]:
    products, next_cursor = fetch_page(
        context.session, statement, page=query, order_by=[Product.name, Product.id]
    )
    variants = load_product_variants(context, products)
    items = [Item(variant, product) for product in products for variant in variants[product.id]]
    return Page(items=read_item_lines(context, stocktake, items), next_cursor=next_cursor)


def read_item_lines(
    context: Context, stocktake: Stocktake, items: Sequence[Item]
) -> list[StockLineRead]:
    variant_ids = [item.variant.id for item in items]
    parameters = {**build_line_parameters(stocktake), "variant_ids": variant_ids}
    rows = context.session.exec(SELECT_VARIANT_LINES, params=parameters).all()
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
