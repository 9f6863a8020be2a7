"""Loads items together with what one branch charges for them."""

from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from sqlmodel import and_, any_, bindparam, select

from app.branches.models import Branch
from app.catalogue.branch_prices import MATCH_BRANCH_PRICE, SELLING_PRICE
from app.catalogue.items import Item
from app.catalogue.models import BranchPrice, Product, TaxRate, Variant
from app.core.context import Context, require_records
from app.core.models import UUID_LIST

VARIANT_IDS = bindparam("variant_ids", type_=UUID_LIST)
# Without the ids, PostgreSQL reads all of the branch's prices.
MATCH_REQUESTED_PRICE = and_(MATCH_BRANCH_PRICE, BranchPrice.variant_id == any_(VARIANT_IDS))
MATCH_CHARGED_RATE = and_(
    TaxRate.id == Product.tax_rate_id,
    TaxRate.id == any_(bindparam("tax_rate_ids", type_=UUID_LIST)),
)
SELECT_PRICED_ITEMS = (
    select(Variant, Product, SELLING_PRICE, TaxRate)
    .join_from(Variant, Product)
    .outerjoin(BranchPrice, MATCH_REQUESTED_PRICE)
    .outerjoin(TaxRate, MATCH_CHARGED_RATE)
    .where(Variant.id == any_(VARIANT_IDS))
)


@dataclass(frozen=True)
class PricedItem(Item):
    price: Decimal
    tax_rate: TaxRate | None


def load_priced_items(
    context: Context, branch: Branch, variant_ids: Iterable[UUID]
) -> dict[UUID, PricedItem]:
    """Map each of `variant_ids` to its item with one query; 404 if one does not exist."""
    unique_ids = set(variant_ids)
    parameters = {
        "branch_id": branch.id,
        "tax_rate_ids": branch.tax_rate_ids,
        "variant_ids": list(unique_ids),
    }
    rows = context.session.exec(SELECT_PRICED_ITEMS, params=parameters)
    items = {
        variant.id: PricedItem(variant, product, price, tax_rate)
        for variant, product, price, tax_rate in rows
    }
    require_records(Variant, expected_ids=unique_ids, found_ids=items)
    return items
