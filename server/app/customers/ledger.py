"""Posts entries to a customer's ledger."""

from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlmodel import select

from app.audit.service import record_event
from app.businesses.service import get_business
from app.core.changes import Topic
from app.core.context import Context
from app.customers.allocation import allocate_balances
from app.customers.errors import CreditLimitExceededError
from app.customers.models import Customer, CustomerAction, LedgerEntry, LedgerEntryType


def apply_entry(
    context: Context,
    customer: Customer,
    entry_type: LedgerEntryType,
    *,
    balance_change: Decimal,
    business_date: date | None = None,
    **fields: Any,
) -> LedgerEntry:
    """Move the balance of `customer`, and return the entry, which `post_entries` must store."""
    customer.balance += balance_change
    return LedgerEntry(
        business_id=context.business_id,
        customer_id=customer.id,
        type=entry_type,
        balance_change=balance_change,
        balance_after=customer.balance,
        created_by=context.actor.id,
        at=context.now,
        business_date=business_date or context.today,
        **fields,
    )


def post_entries(context: Context, entries: Sequence[LedgerEntry]) -> None:
    """Store `entries`, of any number of customers, and bring their aging up to date."""
    context.session.add_all(entries)
    allocate_balances(context, {entry.customer_id for entry in entries})
    context.publish_change(Topic.CUSTOMERS)


def charge_slip(
    context: Context,
    *,
    customer: Customer,
    amount: Decimal,
    branch_id: UUID,
    slip_id: UUID,
    slip_number: int,
) -> LedgerEntry:
    """Put `amount` on the ledger. Above the credit limit, every role needs a manager PIN."""
    entry = apply_entry(
        context,
        customer,
        LedgerEntryType.CHARGE,
        balance_change=amount,
        branch_id=branch_id,
        slip_id=slip_id,
        slip_number=slip_number,
        due_date=context.today + get_payment_terms(context),
    )
    if customer.balance > customer.credit_limit:
        if context.find_approver(branch_id) is None:
            raise CreditLimitExceededError(
                f"balance={customer.balance} would exceed credit_limit={customer.credit_limit}"
            )
        record_event(
            context,
            CustomerAction.CREDIT_LIMIT_OVERRIDDEN,
            customer.id,
            name=customer.name,
            slip_number=slip_number,
            balance=customer.balance,
            credit_limit=customer.credit_limit,
        )
    post_entries(context, [entry])
    return entry


def get_payment_terms(context: Context) -> timedelta:
    return timedelta(days=get_business(context).payment_terms_days)


def reverse_slip_charge(
    context: Context,
    *,
    customer: Customer,
    amount: Decimal,
    branch_id: UUID,
    slip_id: UUID,
    slip_number: int,
) -> LedgerEntry:
    """Credit `amount` to the slip's own charge, if any, and the excess to the oldest charges."""
    statement = select(LedgerEntry.id).filter_by(slip_id=slip_id, type=LedgerEntryType.CHARGE)
    entry = apply_entry(
        context,
        customer,
        LedgerEntryType.REVERSAL,
        balance_change=-amount,
        original_id=context.session.exec(statement).first(),
        branch_id=branch_id,
        slip_id=slip_id,
        slip_number=slip_number,
    )
    post_entries(context, [entry])
    return entry
