"""Keeps the derived columns of `StockLevel` current.

A change to a quantity, a threshold, a roll's cost or a product's cost price needs a refresh.
"""

from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Update, select
from sqlmodel import and_, any_, bindparam, col, func, not_, tuple_, update

from app.businesses.models import Business
from app.catalogue.models import Product, Variant
from app.catalogue.revisions import RENUMBER_VARIANTS
from app.core.aggregates import build_sum
from app.core.changes import Topic
from app.core.context import Context
from app.core.models import UUID_LIST
from app.stock.models import Roll, RollStatus, StockLevel

THRESHOLD = func.coalesce(Variant.low_stock_threshold, Business.low_stock_threshold)
IS_ON_SALE = and_(not_(Product.archived), not_(Variant.archived))


def match_low_stock(total_qty: SQLColumnExpression[Decimal]) -> ColumnElement[bool]:
    return and_(IS_ON_SALE, total_qty <= THRESHOLD)


TOTAL_QTY = col(StockLevel.qty) + build_sum(Roll.remaining_meters)
ROLL_COST = col(Roll.remaining_meters) * col(Roll.unit_cost)
DERIVED_VALUES = {
    col(StockLevel.unit): col(Product.unit),
    col(StockLevel.total_qty): TOTAL_QTY,
    col(StockLevel.total_cost): col(StockLevel.qty) * Product.cost_price + build_sum(ROLL_COST),
    col(StockLevel.is_low): match_low_stock(TOTAL_QTY),
}
SELECT_DERIVED_VALUES = (
    select(*DERIVED_VALUES.values())
    .where(
        col(Roll.variant_id) == StockLevel.variant_id,
        col(Roll.branch_id) == StockLevel.branch_id,
        col(Roll.status) == RollStatus.ACTIVE,
    )
    .correlate_except(Roll)
)

UPDATE_LEVELS = update(StockLevel).where(
    col(Variant.id) == StockLevel.variant_id,
    col(Product.id) == Variant.product_id,
    col(Business.id) == StockLevel.business_id,
)
IS_LOW = match_low_stock(col(StockLevel.total_qty))
REFRESH_LOW_STOCK = UPDATE_LEVELS.where(col(StockLevel.is_low) != IS_LOW).values(is_low=IS_LOW)
REFRESH_LEVELS = UPDATE_LEVELS.values(
    {tuple_(*DERIVED_VALUES): SELECT_DERIVED_VALUES.scalar_subquery()}
)
REFRESH_PRODUCT_LEVELS = REFRESH_LEVELS.where(
    col(Variant.product_id) == any_(bindparam("product_ids", type_=UUID_LIST))
)
REFRESH_VARIANT_LEVELS = REFRESH_LEVELS.where(
    col(StockLevel.variant_id) == any_(bindparam("variant_ids", type_=UUID_LIST))
)
REFRESH_BRANCH_LEVELS = (
    REFRESH_VARIANT_LEVELS.where(col(StockLevel.branch_id) == bindparam("level_branch_id"))
    .add_cte(RENUMBER_VARIANTS.cte())
    .returning(col(StockLevel.variant_id), col(StockLevel.is_low), col(StockLevel.total_qty))
)


def execute_refresh(context: Context, statement: Update, **parameters: list[UUID]) -> None:
    context.session.flush()
    context.session.connection().execute(statement, parameters)
    context.publish_change(Topic.STOCK)


def refresh_low_stock(context: Context) -> None:
    """Apply the business's new threshold. Only the levels whose flag changes are written."""
    execute_refresh(context, REFRESH_LOW_STOCK)


def refresh_product_levels(context: Context, product_ids: Iterable[UUID]) -> None:
    execute_refresh(context, REFRESH_PRODUCT_LEVELS, product_ids=list(product_ids))


def refresh_variant_levels(context: Context, variant_ids: Iterable[UUID]) -> None:
    execute_refresh(context, REFRESH_VARIANT_LEVELS, variant_ids=list(variant_ids))


def refresh_branch_levels(
    context: Context, *, branch_id: UUID, variant_ids: Iterable[UUID]
) -> dict[UUID, Decimal]:
    """Refresh `variant_ids` in one branch, and return the quantities of those that are low.

    The variants also get a new revision, since phones hold their quantities.
    """
    context.session.flush()
    parameters = {"level_branch_id": branch_id, "variant_ids": list(variant_ids)}
    rows = context.session.connection().execute(REFRESH_BRANCH_LEVELS, parameters)
    return {variant_id: qty for variant_id, is_low, qty in rows if is_low}
