from collections.abc import Sequence
from uuid import UUID

from sqlmodel import select

from app.audit.service import apply_changes, record_event
from app.branches.service import list_branches
from app.catalogue.models import CatalogueAction, TaxRate
from app.catalogue.schemas import TaxRateCreate, TaxRateUpdate
from app.core.changes import Topic
from app.core.context import Context


def list_tax_rates(context: Context) -> Sequence[TaxRate]:
    return context.session.exec(select(TaxRate).order_by(TaxRate.name)).all()


def create_tax_rate(context: Context, *, body: TaxRateCreate) -> TaxRate:
    """Create a rate that every branch charges."""
    tax_rate = TaxRate(business_id=context.business_id, **body.get_changes())
    context.session.add(tax_rate)
    for branch in list_branches(context):
        branch.tax_rate_ids = [*branch.tax_rate_ids, tax_rate.id]
    record_event(context, CatalogueAction.TAX_RATE_CREATED, tax_rate.id, **body.get_changes())
    context.publish_change(Topic.BUSINESS)
    return tax_rate


def update_tax_rate(context: Context, *, tax_rate_id: UUID, body: TaxRateUpdate) -> TaxRate:
    rate = context.get_record(TaxRate, tax_rate_id)
    if changes := apply_changes(rate, body.get_changes()):
        record_event(
            context, CatalogueAction.TAX_RATE_UPDATED, rate.id, name=rate.name, changes=changes
        )
        context.publish_change(Topic.BUSINESS)
    return rate
