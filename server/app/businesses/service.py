from app.audit.service import apply_changes, record_event
from app.businesses.models import Business, BusinessAction
from app.businesses.schemas import BusinessRead, BusinessUpdate
from app.catalogue.revisions import mark_catalogue_changed
from app.core.changes import Topic
from app.core.context import Context
from app.stock.level_totals import refresh_low_stock


def get_business(context: Context) -> Business:
    return context.session.get_one(Business, context.business_id)


def read_business(context: Context) -> BusinessRead:
    return BusinessRead.model_validate(get_business(context))


def update_business(context: Context, *, body: BusinessUpdate) -> None:
    business = get_business(context)
    changes = apply_changes(business, body.get_changes())
    if not changes:
        return
    if "lowStockThreshold" in changes:
        refresh_low_stock(context)
        mark_catalogue_changed(context)
    record_event(context, BusinessAction.UPDATED, business.id, name=business.name, changes=changes)
    context.publish_change(Topic.BUSINESS)
