from sqlmodel import Uuid, and_, bindparam, func, select

from app.audit.service import record_event
from app.branches.access import get_branch
from app.catalogue.items import load_item
from app.catalogue.models import BranchPrice, CatalogueAction, Product, Variant
from app.catalogue.revisions import mark_variants_changed
from app.catalogue.schemas import BranchPriceUpdate
from app.core.changes import Topic
from app.core.context import Context

MATCH_BRANCH_PRICE = and_(
    BranchPrice.variant_id == Variant.id,
    BranchPrice.branch_id == bindparam("branch_id", type_=Uuid),
)
# For a statement that outer-joins BranchPrice on MATCH_BRANCH_PRICE.
SELLING_PRICE = func.coalesce(BranchPrice.price, Product.base_price)


def set_branch_price(context: Context, *, body: BranchPriceUpdate) -> Product:
    branch_id, variant_id = body.branch_id, body.variant_id
    branch = get_branch(context, branch_id)
    item = load_item(context, variant_id)
    override = context.session.exec(
        select(BranchPrice).filter_by(branch_id=branch_id, variant_id=variant_id)
    ).first()
    old_price = override.price if override else item.product.base_price
    if override:
        context.session.delete(override)
        context.session.flush()
    if body.price is not None:
        context.session.add(
            BranchPrice(
                business_id=context.business_id,
                branch_id=branch_id,
                variant_id=variant_id,
                price=body.price,
            )
        )
    record_event(
        context,
        CatalogueAction.BRANCH_PRICE_SET,
        variant_id,
        name=item.name,
        branch_name=branch.name,
        old_price=old_price,
        new_price=item.product.base_price if body.price is None else body.price,
    )
    mark_variants_changed(context, [variant_id])
    context.publish_change(Topic.CATALOGUE)
    return item.product
