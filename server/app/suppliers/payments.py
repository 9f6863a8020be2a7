"""Payments to suppliers, and their corrections."""

from uuid import UUID, uuid4

from app.audit.service import record_event
from app.branches.access import get_active_branch
from app.core.context import Context
from app.corrections.models import CorrectionKind
from app.corrections.service import EntrySummary, record_correction
from app.shifts.drawer import CashEntry, record_drawer_payout, replace_drawer_payout
from app.shifts.models import CashMovement, CashMovementKind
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
    movement = None
    if payout := build_payout(context, supplier.id, body):
        movement = record_drawer_payout(context, branch_id=branch.id, entry=payout)
    entry = post_payment(context, supplier.id, body, branch_id=branch.id, movement=movement)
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
    fields = body.replacement
    reverse_entry(context, original)
    movement = replace_drawer_payout(
        context,
        branch_id=branch_id,
        source_id=original.id,
        replacement=build_payout(context, fields.supplier_id, fields) if fields else None,
    )
    replacement = None
    if fields:
        replacement = post_payment(
            context, fields.supplier_id, fields, branch_id=branch_id, movement=movement
        )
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


def build_payout(
    context: Context, supplier_id: UUID, fields: SupplierPaymentFields
) -> CashEntry | None:
    """Describe the drawer's side of a payment. Its `source_id` becomes the entry's id."""
    if not fields.from_drawer:
        return None
    supplier = context.get_record(Supplier, supplier_id)
    return CashEntry(CashMovementKind.SUPPLIER_PAYMENT, fields.amount, supplier.name, uuid4())


def post_payment(
    context: Context,
    supplier_id: UUID,
    fields: SupplierPaymentFields,
    *,
    branch_id: UUID,
    movement: CashMovement | None,
) -> SupplierEntry:
    drawer_fields = {"id": movement.source_id, "shift_id": movement.shift_id} if movement else {}
    return post_entry(
        context,
        supplier=context.get_record(Supplier, supplier_id),
        entry_type=SupplierEntryType.PAYMENT,
        payable_change=-fields.amount,
        branch_id=branch_id,
        method=fields.method,
        reference=fields.reference,
        **drawer_fields,
    )


def summarize_payment(context: Context, entry: SupplierEntry) -> EntrySummary:
    supplier = context.get_record(Supplier, entry.supplier_id)
    return EntrySummary(entry.id, supplier.name, -entry.payable_change)
