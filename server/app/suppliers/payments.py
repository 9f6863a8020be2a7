"""Payments to suppliers, and their corrections."""

from uuid import UUID, uuid4

from app.audit.service import record_event
from app.branches.access import get_active_branch
from app.core.context import Context
from app.corrections.models import CorrectionKind
from app.corrections.service import EntrySummary, record_correction
from app.shifts.drawer import CashEntry, record_drawer_payout, replace_drawer_payout
from app.shifts.models import CashMovementKind
from app.suppliers.entries import get_correctable_entry, post_entry, reverse_entry
from app.suppliers.models import Supplier, SupplierAction, SupplierEntry, SupplierEntryType
from app.suppliers.schemas import (
    SupplierPaymentCorrection,
    SupplierPaymentCreate,
    SupplierPaymentFields,
)


def pay_supplier(
    context: Context, *, supplier_id: UUID, body: SupplierPaymentCreate
) -> SupplierEntry:
    """Pay `body.amount`. What exceeds the payable becomes an advance."""
    branch = get_active_branch(context, body.branch_id)
    supplier = context.get_record(Supplier, supplier_id)
    entry = post_payment(context, supplier, body, branch_id=branch.id)
    record_event(
        context,
        SupplierAction.PAID,
        supplier.id,
        name=supplier.name,
        branch_name=branch.name,
        method=body.method,
        amount=body.amount,
    )
    return entry


def correct_payment(
    context: Context, *, entry_id: UUID, body: SupplierPaymentCorrection
) -> SupplierEntry:
    """Return the replacement or, without one, the corrected entry."""
    original = get_correctable_entry(context, entry_id, SupplierEntryType.PAYMENT)
    branch_id = original.branch_id
    assert branch_id, f"payment entry_id={entry_id} has no branch_id"
    reverse_entry(context, original)
    replacement = None
    if body.replacement:
        supplier = context.get_record(Supplier, body.replacement.supplier_id)
        replacement = post_payment(
            context, supplier, body.replacement, branch_id=branch_id, original_id=original.id
        )
    else:
        replace_drawer_payout(context, branch_id=branch_id, source_id=original.id, replacement=None)
    record_correction(
        context,
        kind=CorrectionKind.SUPPLIER_PAYMENT,
        original=summarize_payment(context, original),
        replacement=summarize_payment(context, replacement) if replacement else None,
        reason=body.reason,
        branch_id=branch_id,
        shift_id=original.shift_id,
    )
    return replacement or original


def post_payment(
    context: Context,
    supplier: Supplier,
    fields: SupplierPaymentFields,
    *,
    branch_id: UUID,
    original_id: UUID | None = None,
) -> SupplierEntry:
    """Post a payment and its drawer payout, which replaces the payout of `original_id`."""
    entry_id = uuid4()
    payout = movement = None
    if fields.from_drawer:
        payout = CashEntry(
            CashMovementKind.SUPPLIER_PAYMENT, fields.amount, supplier.name, entry_id
        )
    if original_id:
        movement = replace_drawer_payout(
            context, branch_id=branch_id, source_id=original_id, replacement=payout
        )
    elif payout:
        movement = record_drawer_payout(context, branch_id=branch_id, entry=payout)
    return post_entry(
        context,
        id=entry_id,
        supplier=supplier,
        entry_type=SupplierEntryType.PAYMENT,
        payable_change=-fields.amount,
        branch_id=branch_id,
        method=fields.method,
        reference=fields.reference,
        shift_id=movement.shift_id if movement else None,
    )


def summarize_payment(context: Context, entry: SupplierEntry) -> EntrySummary:
    supplier = context.get_record(Supplier, entry.supplier_id)
    return EntrySummary(entry.id, supplier.name, -entry.payable_change)
