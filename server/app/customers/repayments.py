"""Takes and corrects repayments. Each is a ledger entry and a payment, which its shift counts."""

from decimal import Decimal
from uuid import UUID

from app.audit.service import record_event
from app.branches.access import get_active_branch
from app.core.changes import Topic
from app.core.context import Context
from app.core.errors import NotFoundError
from app.corrections.models import Correction, CorrectionKind
from app.corrections.service import require_uncorrected
from app.counters.service import allocate_number
from app.customers.corrections import apply_reversal, post_correction
from app.customers.ledger import apply_entry, post_entries
from app.customers.models import Customer, CustomerAction, LedgerEntry, LedgerEntryType
from app.customers.schemas import RepaymentCorrection, RepaymentCreate, RepaymentTender
from app.payments.models import Payment, PaymentKind, PaymentMethod
from app.shifts.access import require_open_shift
from app.shifts.models import Shift


def take_repayment(context: Context, *, customer_id: UUID, body: RepaymentCreate) -> LedgerEntry:
    """Credit the customer in the actor's open shift. More than is owed leaves an advance."""
    customer = context.get_record(Customer, customer_id)
    branch = get_active_branch(context, body.branch_id)
    shift = require_open_shift(context, branch.id)
    entry = apply_repayment(context, customer, shift, body)
    post_entries(context, [entry])
    record_event(
        context,
        CustomerAction.REPAYMENT_TAKEN,
        customer.id,
        name=customer.name,
        branch_name=branch.name,
        method=body.method,
        amount=body.amount,
        balance=customer.balance,
    )
    return entry


def correct_repayment(context: Context, *, entry_id: UUID, body: RepaymentCorrection) -> Correction:
    original = context.get_record(LedgerEntry, entry_id)
    if original.type is not LedgerEntryType.REPAYMENT or original.shift_id is None:
        raise NotFoundError(f"entry_id={entry_id} is not a repayment")
    shift = context.get_record(Shift, original.shift_id)
    context.actor.require_branch(shift.branch_id)
    require_uncorrected(context, original.id)

    customer = context.get_record(Customer, original.customer_id)
    reversal = apply_reversal(context, customer, original, business_date=context.today)
    add_payment(context, original, shift, amount=-original.amount)
    replacement = None
    if body.replacement:
        payer = context.get_record(Customer, body.replacement.customer_id)
        replacement = apply_repayment(context, payer, shift, body.replacement)
    return post_correction(
        context,
        kind=CorrectionKind.REPAYMENT,
        original=original,
        reversal=reversal,
        replacement=replacement,
        reason=body.reason,
    )


def apply_repayment(
    context: Context, customer: Customer, shift: Shift, tender: RepaymentTender
) -> LedgerEntry:
    entry = apply_entry(
        context,
        customer,
        LedgerEntryType.REPAYMENT,
        balance_change=-tender.amount,
        receipt_number=allocate_number(context, series=f"repayment:{shift.branch_id}"),
        method=PaymentMethod(tender.method),
        card_ref=tender.card_ref or None,
        branch_id=shift.branch_id,
        shift_id=shift.id,
    )
    add_payment(context, entry, shift, amount=tender.amount)
    return entry


def add_payment(context: Context, entry: LedgerEntry, shift: Shift, *, amount: Decimal) -> None:
    """Record `amount` by the method of `entry`. A closed shift never changes, so it gets none."""
    if entry.method is None:
        raise ValueError(f"entry_id={entry.id} of type={entry.type} has no payment method")
    payment = Payment(
        business_id=context.business_id,
        kind=PaymentKind.REPAYMENT,
        method=entry.method,
        amount=amount,
        tendered=amount,
        card_ref=entry.card_ref,
        branch_id=shift.branch_id,
        shift_id=shift.id if shift.closed_at is None else None,
        customer_id=entry.customer_id,
        created_by=context.actor.id,
        at=context.now,
        business_date=context.today,
    )
    context.session.add(payment)
    context.publish_change(Topic.SHIFTS, shift.branch_id)
