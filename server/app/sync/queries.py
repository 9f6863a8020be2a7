"""The catalogue as phones download it: all of it once, then only what changed."""

from typing import Any

from sqlalchemy import BigInteger, Boolean, Select, Uuid, select
from sqlmodel import and_, bindparam, col, func, not_

from app.branches.models import Branch
from app.businesses.models import Business
from app.catalogue.branch_prices import MATCH_BRANCH_PRICE, SELLING_PRICE
from app.catalogue.models import BranchPrice, Product, Variant
from app.core.context import Context
from app.core.money import ZERO
from app.core.sql_json import build_json_array, select_json_fields, select_json_text
from app.stock.level_totals import IS_ON_SALE, THRESHOLD
from app.stock.models import Roll, RollStatus, StockLevel
from app.sync.schemas import CatalogueChangesQuery

PAGE_SIZE = 2500

BRANCH_ID = bindparam("branch_id", type_=Uuid)
SINCE_REVISION = bindparam("since_revision", type_=BigInteger)


def limit_to_page(statement: Select[Any]) -> Select[Any]:
    is_changed = col(Variant.revision) > SINCE_REVISION
    return statement.where(is_changed).order_by(col(Variant.revision)).limit(PAGE_SIZE)


SELECT_ROLLS = select_json_fields(
    id=Roll.id,
    roll_no=Roll.roll_no,
    barcode=Roll.barcode,
    initial_meters=Roll.initial_meters,
    remaining_meters=Roll.remaining_meters,
    dye_lot=Roll.dye_lot,
    is_remnant=col(Roll.parent_roll_id).is_not(None),
)
SELECT_ACTIVE_ROLLS = (
    SELECT_ROLLS.where(
        col(Roll.variant_id) == Variant.id,
        col(Roll.branch_id) == BRANCH_ID,
        col(Roll.status) == RollStatus.ACTIVE,
    )
    .order_by(col(Roll.sequence))
    .correlate(Variant)
)
SELECT_ITEMS = select_json_fields(
    variant_id=Variant.id,
    product_id=Variant.product_id,
    size=Variant.size,
    color=Variant.color,
    swatch_color=Variant.swatch_color,
    barcode=Variant.barcode,
    product_name=Product.name,
    unit=Product.unit,
    fabric_type=Product.fabric_type,
    brand=Product.brand,
    tax_rate_id=Product.tax_rate_id,
    archived=not_(IS_ON_SALE),
    low_stock_threshold=THRESHOLD,
    price=SELLING_PRICE,
    qty=func.coalesce(StockLevel.qty, ZERO),
    is_low=func.coalesce(StockLevel.is_low, False),
    rolls=build_json_array(SELECT_ACTIVE_ROLLS),
)
SELECT_CHANGED_ITEMS = limit_to_page(
    SELECT_ITEMS.join_from(Variant, Product)
    .join_from(Variant, Business)
    .outerjoin(BranchPrice, MATCH_BRANCH_PRICE)
    .outerjoin(
        StockLevel, and_(StockLevel.variant_id == Variant.id, StockLevel.branch_id == BRANCH_ID)
    )
)
PAGE_REVISIONS = limit_to_page(select(col(Variant.revision))).subquery()
LAST_REVISION = select(
    func.coalesce(func.max(PAGE_REVISIONS.c.revision), SINCE_REVISION)
).scalar_subquery()
SELECT_LATEST_REVISION = select(func.coalesce(func.max(Variant.revision), 0))
SELECT_CHANGES_JSON = select_json_text(
    items=build_json_array(SELECT_CHANGED_ITEMS),
    revision=LAST_REVISION,
    has_more=SELECT_LATEST_REVISION.scalar_subquery() > LAST_REVISION,
    is_reset=bindparam("is_reset", type_=Boolean),
)


def read_changes_json(context: Context, *, query: CatalogueChangesQuery) -> str:
    branch = context.get_record(Branch, query.branch_id)
    connection = context.session.connection()
    is_reset = query.since_revision > connection.execute(SELECT_LATEST_REVISION).scalar_one()
    parameters = {
        "branch_id": branch.id,
        "since_revision": 0 if is_reset else query.since_revision,
        "is_reset": is_reset,
    }
    return connection.execute(SELECT_CHANGES_JSON, parameters).scalar_one()
