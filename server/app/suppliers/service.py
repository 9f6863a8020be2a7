"""Creates and edits suppliers."""

from uuid import UUID

from app.audit.service import apply_changes, record_event
from app.core.changes import Topic
from app.core.context import Context
from app.core.permissions import Permission
from app.suppliers.models import Supplier, SupplierAction
from app.suppliers.opening_payables import post_opening_payable
from app.suppliers.schemas import SupplierCreate, SupplierUpdate


def create_supplier(context: Context, *, body: SupplierCreate) -> Supplier:
    supplier = Supplier(
        business_id=context.business_id, name=body.name, phone=body.phone, note=body.note
    )
    context.session.add(supplier)
    if body.opening_payable != 0:
        context.actor.require_permission(Permission.MANAGE_CREDIT)
        post_opening_payable(context, supplier, body)
    record_event(
        context,
        SupplierAction.CREATED,
        supplier.id,
        name=supplier.name,
        opening_payable=body.opening_payable,
    )
    context.publish_change(Topic.PURCHASING)
    return supplier


def update_supplier(context: Context, *, supplier_id: UUID, body: SupplierUpdate) -> Supplier:
    supplier = context.get_record(Supplier, supplier_id)
    if changes := apply_changes(supplier, body.get_changes()):
        record_event(
            context, SupplierAction.UPDATED, supplier.id, name=supplier.name, changes=changes
        )
        context.publish_change(Topic.PURCHASING)
    return supplier
