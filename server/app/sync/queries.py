"""The catalogue as phones download it: all of it once, then only what changed."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Executable, select
from sqlmodel import and_, any_, bindparam, col, func, not_

from app.branches.models import Branch
from app.businesses.models import Business
from app.catalogue.models import BranchPrice, Product, Variant
from app.core.context import Context
from app.core.models import UUID_LIST
from app.stock.low_stock import IS_ON_SALE, THRESHOLD
from app.stock.models import Roll, RollStatus, StockLevel
from app.sync.schemas import CatalogueChanges, CatalogueChangesQuery, CatalogueItem, CatalogueRoll

PAGE_SIZE = 1000

SELECT_CHANGED_ITEMS: Executable = (
    select(
        col(Variant.revision),
        col(Variant.id).label("variant_id"),
        col(Variant.product_id),
        col(Variant.size),
        col(Variant.color),
        col(Variant.swatch_color),
        col(Variant.barcode),
        col(Product.name).label("product_name"),
        col(Product.unit),
        col(Product.fabric_type),
        col(Product.brand),
        col(Product.tax_rate_id),
        not_(IS_ON_SALE).label("archived"),
        THRESHOLD.label("low_stock_threshold"),
        func.coalesce(BranchPrice.price, Product.base_price).label("price"),
        func.coalesce(StockLevel.qty, 0).label("qty"),
        func.coalesce(StockLevel.is_low, False).label("is_low"),
    )
    .join_from(Variant, Product)
    .join_from(Variant, Business)
    .outerjoin(
        BranchPrice,
        and_(BranchPrice.variant_id == Variant.id, BranchPrice.branch_id == bindparam("branch_id")),
    )
    .outerjoin(
        StockLevel,
        and_(StockLevel.variant_id == Variant.id, StockLevel.branch_id == bindparam("branch_id")),
    )
    .where(col(Variant.revision) > bindparam("since_revision"))
    .order_by(col(Variant.revision))
    .limit(PAGE_SIZE)
)
SELECT_ACTIVE_ROLLS = (
    select(
        col(Roll.id),
        col(Roll.variant_id),
        col(Roll.roll_no),
        col(Roll.barcode),
        col(Roll.initial_meters),
        col(Roll.remaining_meters),
        col(Roll.dye_lot),
        col(Roll.parent_roll_id).is_not(None).label("is_remnant"),
    )
    .where(
        col(Roll.variant_id) == any_(bindparam("variant_ids", type_=UUID_LIST)),
        col(Roll.branch_id) == bindparam("branch_id"),
        col(Roll.status) == RollStatus.ACTIVE,
    )
    .order_by(col(Roll.sequence))
)
SELECT_LATEST_REVISION = select(func.coalesce(func.max(Variant.revision), 0))


def list_catalogue_changes(context: Context, *, query: CatalogueChangesQuery) -> CatalogueChanges:
    branch = context.get_record(Branch, query.branch_id)
    connection = context.session.connection()
    is_reset = query.since_revision > connection.execute(SELECT_LATEST_REVISION).scalar_one()
    since_revision = 0 if is_reset else query.since_revision
    parameters = {"branch_id": branch.id, "since_revision": since_revision}
    rows = connection.execute(SELECT_CHANGED_ITEMS, parameters).mappings().all()
    rolls = load_active_rolls(context, branch.id, [row["variant_id"] for row in rows])
    return CatalogueChanges(
        items=[CatalogueItem(**row, rolls=rolls.get(row["variant_id"], [])) for row in rows],
        revision=rows[-1]["revision"] if rows else since_revision,
        has_more=len(rows) == PAGE_SIZE,
        is_reset=is_reset,
    )


def load_active_rolls(
    context: Context, branch_id: UUID, variant_ids: Sequence[UUID]
) -> dict[UUID, list[CatalogueRoll]]:
    parameters = {"branch_id": branch_id, "variant_ids": variant_ids}
    rolls: dict[UUID, list[CatalogueRoll]] = {}
    for row in context.session.connection().execute(SELECT_ACTIVE_ROLLS, parameters).mappings():
        rolls.setdefault(row["variant_id"], []).append(CatalogueRoll(**row))
    return rolls
