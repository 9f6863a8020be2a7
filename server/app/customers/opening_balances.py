"""An opening balance is a dated charge without a slip. It is not held to the credit limit."""

from uuid import UUID

from sqlmodel import select

from app.audit.service import record_event
from app.core.context import Context
from app.core.dates import require_not_future
from app.core.errors import InvalidInputError, NotFoundError
from app.corrections.models import Correction, CorrectionKind
from app.corrections.service import require_uncorrected
from app.customers.corrections import apply_reversal, post_correction
from app.customers.errors import OpeningBalanceExistsError
from app.customers.ledger import apply_entry, get_payment_terms, post_entries
from app.customers.models import Customer, CustomerAction, LedgerEntry, LedgerEntryType
from app.customers.schemas import OpeningBalanceCorrection, OpeningBalanceCreate


def apply_opening_balance(
    context: Context, customer: Customer, opening: OpeningBalanceCreate
) -> LedgerEntry:
    """Return the entry, which `post_entries` must store."""
    return apply_entry(
        context,
        customer,
        LedgerEntryType.CHARGE,
        balance_change=opening.amount,
        business_date=opening.business_date,
        due_date=opening.business_date + get_payment_terms(context),
    )


def post_opening_balance(
    context: Context, customer: Customer, opening: OpeningBalanceCreate
) -> LedgerEntry:
    entry = apply_opening_balance(context, customer, opening)
    post_entries(context, [entry])
    record_event(
        context,
        CustomerAction.OPENING_BALANCE_SET,
        customer.id,
        name=customer.name,
        amount=opening.amount,
        date=opening.business_date,
    )
    return entry


def set_opening_balance(
    context: Context, *, customer_id: UUID, body: OpeningBalanceCreate
) -> LedgerEntry:
    customer = context.get_record(Customer, customer_id)
    require_valid_opening(context, body)
    if entry_id := find_opening_entry_id(context, customer.id):
        raise OpeningBalanceExistsError(
            f"customer_id={customer.id} has an opening balance; correct entry_id={entry_id}"
        )
    return post_opening_balance(context, customer, body)


def correct_opening_balance(
    context: Context, *, entry_id: UUID, body: OpeningBalanceCorrection
) -> Correction:
    original = context.get_record(LedgerEntry, entry_id)
    if not original.is_opening_balance:
        raise NotFoundError(f"entry_id={entry_id} is not an opening balance")
    require_uncorrected(context, original.id)
    customer = context.get_record(Customer, original.customer_id)
    # Backdated like its replacement, or a statement would count both balances until today.
    reversal = apply_reversal(context, customer, original, business_date=original.business_date)
    replacement = None
    if body.replacement:
        require_valid_opening(context, body.replacement, field_prefix="replacement.")
        replacement = apply_opening_balance(context, customer, body.replacement)
    return post_correction(
        context,
        kind=CorrectionKind.OPENING_BALANCE,
        original=original,
        reversal=reversal,
        replacement=replacement,
        reason=body.reason,
    )


def find_opening_entry_id(context: Context, customer_id: UUID) -> UUID | None:
    """Return the id of the customer's uncorrected opening balance."""
    is_corrected = select(Correction.id).where(Correction.original_id == LedgerEntry.id).exists()
    statement = (
        select(LedgerEntry.id)
        .filter_by(customer_id=customer_id, type=LedgerEntryType.CHARGE, slip_id=None)
        .where(~is_corrected)
    )
    return context.session.exec(statement).first()


def require_valid_opening(
    context: Context, opening: OpeningBalanceCreate, *, field_prefix: str = ""
) -> None:
    if opening.amount == 0:
        raise InvalidInputError("amount must not be 0", field=f"{field_prefix}amount")
    require_not_future(context, opening.business_date, field=f"{field_prefix}businessDate")
