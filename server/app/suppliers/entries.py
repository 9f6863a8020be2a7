"""Posts the entries that change a supplier's payable. Imports insert opening entries in bulk."""

from datetime import date
from decimal import Decimal
from typing import TypedDict, Unpack
from uuid import UUID

from app.core.changes import Topic
from app.core.context import Context
from app.core.errors import NotFoundError
from app.corrections.service import require_uncorrected
from app.suppliers.models import Supplier, SupplierEntry, SupplierEntryType, SupplierPaymentMethod


class EntryFields(TypedDict, total=False):
    """The columns of SupplierEntry that only some types of entry set."""

    id: UUID
    branch_id: UUID | None
    method: SupplierPaymentMethod
    reference: str
    shift_id: UUID | None
    receipt_id: UUID | None
    receipt_number: int | None
    reversed_entry_id: UUID


def post_entry(
    context: Context,
    *,
    supplier: Supplier,
    entry_type: SupplierEntryType,
    payable_change: Decimal,
    business_date: date | None = None,
    **fields: Unpack[EntryFields],
) -> SupplierEntry:
    """Append an entry without running a query. `business_date` defaults to today."""
    supplier.payable += payable_change
    entry = SupplierEntry(
        business_id=context.business_id,
        supplier_id=supplier.id,
        type=entry_type,
        payable_change=payable_change,
        payable_after=supplier.payable,
        created_by=context.actor.id,
        at=context.now,
        business_date=business_date or context.today,
        **fields,
    )
    context.session.add(entry)
    context.publish_change(Topic.PURCHASING)
    return entry


def reverse_entry(context: Context, entry: SupplierEntry) -> None:
    post_entry(
        context,
        supplier=context.get_record(Supplier, entry.supplier_id),
        entry_type=SupplierEntryType.REVERSAL,
        payable_change=-entry.payable_change,
        branch_id=entry.branch_id,
        receipt_id=entry.receipt_id,
        receipt_number=entry.receipt_number,
        reversed_entry_id=entry.id,
    )


def get_correctable_entry(
    context: Context, entry_id: UUID, entry_type: SupplierEntryType
) -> SupplierEntry:
    entry = context.get_record(SupplierEntry, entry_id)
    if entry.type is not entry_type:
        raise NotFoundError(f"entry_id={entry_id} has type={entry.type}, not type={entry_type}")
    if entry.branch_id:
        context.actor.require_branch(entry.branch_id)
    require_uncorrected(context, entry.id)
    return entry
