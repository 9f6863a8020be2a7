"""An opening payable is what a supplier was owed before the first goods receipt."""

from uuid import UUID

from sqlmodel import select

from app.audit.service import record_event
from app.core.context import Context
from app.core.dates import require_not_future
from app.core.errors import InvalidInputError
from app.corrections.models import CorrectionKind
from app.corrections.service import EntrySummary, load_corrections, record_correction
from app.suppliers.entries import get_correctable_entry, post_entry, reverse_entry
from app.suppliers.errors import OpeningPayableExistsError
from app.suppliers.models import Supplier, SupplierAction, SupplierEntry, SupplierEntryType
from app.suppliers.schemas import OpeningPayableCorrection, OpeningPayableFields


def set_opening_payable(
    context: Context, *, supplier_id: UUID, body: OpeningPayableFields
) -> SupplierEntry:
    supplier = context.get_record(Supplier, supplier_id)
    statement = select(SupplierEntry.id).filter_by(
        supplier_id=supplier.id, type=SupplierEntryType.OPENING
    )
    entry_ids = set(context.session.exec(statement))
    if entry_ids - load_corrections(context, entry_ids).keys():
        raise OpeningPayableExistsError(f"supplier_id={supplier.id} has an opening payable")
    entry = post_opening_payable(context, supplier, body)
    record_event(
        context,
        SupplierAction.OPENING_PAYABLE_SET,
        supplier.id,
        name=supplier.name,
        amount=entry.payable_change,
    )
    return entry


def correct_opening_payable(
    context: Context, *, entry_id: UUID, body: OpeningPayableCorrection
) -> SupplierEntry:
    """Return the replacement or, without one, the corrected entry."""
    original = get_correctable_entry(context, entry_id, SupplierEntryType.OPENING)
    supplier = context.get_record(Supplier, original.supplier_id)
    reverse_entry(context, original)
    replacement = None
    if body.replacement:
        replacement = post_opening_payable(context, supplier, body.replacement)
    record_correction(
        context,
        kind=CorrectionKind.OPENING_PAYABLE,
        original=EntrySummary(original.id, supplier.name, original.payable_change),
        replacement=(
            EntrySummary(replacement.id, supplier.name, replacement.payable_change)
            if replacement
            else None
        ),
        reason=body.reason,
        branch_id=None,
    )
    return replacement or original


def post_opening_payable(
    context: Context, supplier: Supplier, fields: OpeningPayableFields
) -> SupplierEntry:
    if fields.opening_payable == 0:
        raise InvalidInputError("opening_payable must not be 0", field="openingPayable")
    business_date = fields.opening_payable_date or context.today
    require_not_future(context, business_date, field="openingPayableDate")
    return post_entry(
        context,
        supplier=supplier,
        entry_type=SupplierEntryType.OPENING,
        payable_change=fields.opening_payable,
        business_date=business_date,
    )
