"""Keeps `StockLevel.is_low` current."""

from collections.abc import Iterable
from decimal import Decimal
from uuid import UUID

from sqlmodel import and_, any_, bindparam, col, func, not_, select, update

from app.businesses.models import Business
from app.catalogue.models import Product, Variant
from app.core.aggregates import build_sum
from app.core.changes import Topic
from app.core.context import Context
from app.core.models import UUID_LIST
from app.stock.models import Roll, RollStatus, StockLevel

ROLL_METERS = (
    select(build_sum(Roll.remaining_meters))
    .where(
        Roll.variant_id == StockLevel.variant_id,
        Roll.branch_id == StockLevel.branch_id,
        Roll.status == RollStatus.ACTIVE,
    )
    .correlate(StockLevel)
    .scalar_subquery()
)
TOTAL_QTY = col(StockLevel.qty) + ROLL_METERS
THRESHOLD = func.coalesce(Variant.low_stock_threshold, Business.low_stock_threshold)
IS_ON_SALE = and_(not_(Product.archived), not_(Variant.archived))

REFRESH_ALL_LEVELS = (
    update(StockLevel)
    .where(
        col(Variant.id) == StockLevel.variant_id,
        col(Product.id) == Variant.product_id,
        col(Business.id) == StockLevel.business_id,
    )
    .values(is_low=and_(IS_ON_SALE, TOTAL_QTY <= THRESHOLD))
)
REFRESH_VARIANT_LEVELS = REFRESH_ALL_LEVELS.where(
    col(StockLevel.variant_id) == any_(bindparam("variant_ids", type_=UUID_LIST))
)
REFRESH_BRANCH_LEVELS = REFRESH_VARIANT_LEVELS.where(
    col(StockLevel.branch_id) == bindparam("level_branch_id")
).returning(col(StockLevel.variant_id), col(StockLevel.is_low), TOTAL_QTY)


def refresh_all_low_stock(context: Context) -> None:
    context.session.flush()
    context.session.connection().execute(REFRESH_ALL_LEVELS)
    context.publish_change(Topic.STOCK)


def refresh_low_stock(context: Context, variant_ids: Iterable[UUID]) -> None:
    context.session.flush()
    context.session.connection().execute(REFRESH_VARIANT_LEVELS, {"variant_ids": list(variant_ids)})
    context.publish_change(Topic.STOCK)


def refresh_branch_low_stock(
    context: Context, *, branch_id: UUID, variant_ids: Iterable[UUID]
) -> dict[UUID, Decimal]:
    """Refresh `variant_ids` in one branch, and return the quantities of those that are low."""
    context.session.flush()
    parameters = {"level_branch_id": branch_id, "variant_ids": list(variant_ids)}
    rows = context.session.connection().execute(REFRESH_BRANCH_LEVELS, parameters)
    return {variant_id: qty for variant_id, is_low, qty in rows if is_low}
