"""What the corrections of repayments and of opening balances share."""

from datetime import date

from app.core.context import Context
from app.corrections.models import Correction, CorrectionKind
from app.corrections.service import EntrySummary, record_correction
from app.customers.ledger import apply_entry, post_entries
from app.customers.models import Customer, LedgerEntry, LedgerEntryType


def apply_reversal(
    context: Context, customer: Customer, original: LedgerEntry, *, business_date: date
) -> LedgerEntry:
    return apply_entry(
        context,
        customer,
        LedgerEntryType.REVERSAL,
        balance_change=-original.balance_change,
        business_date=business_date,
        original_id=original.id,
        branch_id=original.branch_id,
        receipt_number=original.receipt_number,
    )


def post_correction(
    context: Context,
    *,
    kind: CorrectionKind,
    original: LedgerEntry,
    reversal: LedgerEntry,
    replacement: LedgerEntry | None,
    reason: str,
) -> Correction:
    entries = [reversal]
    if replacement:
        replacement.original_id = original.id
        entries.append(replacement)
    post_entries(context, entries)
    return record_correction(
        context,
        kind=kind,
        original=summarize_entry(context, original),
        replacement=summarize_entry(context, replacement) if replacement else None,
        reason=reason,
        branch_id=original.branch_id,
        shift_id=original.shift_id,
    )


def summarize_entry(context: Context, entry: LedgerEntry) -> EntrySummary:
    customer = context.get_record(Customer, entry.customer_id)
    return EntrySummary(id=entry.id, subject=customer.name, amount=entry.amount)
