"""Builds the responses of ledger entries, ledgers and statements."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, select, tuple_

from app.core.aggregates import build_sum
from app.core.context import Context
from app.core.errors import InvalidInputError
from app.core.money import ZERO
from app.core.pagination import Page, PageQuery, fetch_page
from app.corrections.service import load_corrections
from app.customers.models import Customer, LedgerEntry, UnpaidCharge
from app.customers.queries import read_account
from app.customers.schemas import (
    CustomerStatementQuery,
    CustomerStatementRead,
    LedgerEntryDetailRead,
    LedgerEntryRead,
    LedgerRowRead,
)
from app.members.names import load_member_names
from app.shifts.models import Shift

LEDGER_ORDER = (col(LedgerEntry.business_date), col(LedgerEntry.sequence))


def list_ledger(context: Context, *, customer_id: UUID, query: PageQuery) -> Page[LedgerRowRead]:
    """List the customer's entries, the latest date first."""
    customer = context.get_record(Customer, customer_id)
    entries, next_cursor = fetch_page(
        context.session,
        select(LedgerEntry).filter_by(customer_id=customer.id),
        page=query,
        order_by=LEDGER_ORDER,
        descending=True,
    )
    start_balance = ZERO
    if next_cursor:
        is_earlier = tuple_(*LEDGER_ORDER) < (entries[-1].business_date, entries[-1].sequence)
        start_balance = sum_balance_changes(context, customer, is_earlier)
    rows = read_rows(context, customer, entries[::-1], start_balance)
    return Page(items=rows[::-1], next_cursor=next_cursor)


def read_statement(
    context: Context, *, customer_id: UUID, query: CustomerStatementQuery
) -> CustomerStatementRead:
    if query.start_date > query.end_date:
        message = f"start_date={query.start_date} is after end_date={query.end_date}"
        raise InvalidInputError(message, field="startDate")
    customer = context.get_record(Customer, customer_id)
    business_date = col(LedgerEntry.business_date)
    statement = (
        select(LedgerEntry)
        .filter_by(customer_id=customer.id)
        .where(business_date.between(query.start_date, query.end_date))
        .order_by(*LEDGER_ORDER)
    )
    start_balance = sum_balance_changes(context, customer, business_date < query.start_date)
    rows = read_rows(context, customer, context.session.exec(statement).all(), start_balance)
    return CustomerStatementRead(
        customer=read_account(context, customer.id),
        start_date=query.start_date,
        end_date=query.end_date,
        start_balance=start_balance,
        end_balance=rows[-1].running_balance if rows else start_balance,
        entries=rows,
    )


def sum_balance_changes(
    context: Context, customer: Customer, condition: ColumnElement[bool]
) -> Decimal:
    total = build_sum(LedgerEntry.balance_change)
    statement = select(total).where(LedgerEntry.customer_id == customer.id, condition)
    return context.session.exec(statement).one()


def read_rows(
    context: Context, customer: Customer, entries: Sequence[LedgerEntry], start_balance: Decimal
) -> list[LedgerRowRead]:
    """Add running balances to `entries`, which are consecutive and in `LEDGER_ORDER`."""
    rows = []
    balance = start_balance
    for entry in read_entries(context, customer, entries):
        balance += entry.balance_change
        rows.append(LedgerRowRead(**dict(entry), running_balance=balance))
    return rows


def read_entry(context: Context, entry: LedgerEntry) -> LedgerEntryDetailRead:
    customer = context.get_record(Customer, entry.customer_id)
    shift = context.get_record(Shift, entry.shift_id) if entry.shift_id else None
    return LedgerEntryDetailRead(
        **dict(read_entries(context, customer, [entry])[0]),
        is_shift_open=shift is not None and shift.closed_at is None,
    )


def read_entries(
    context: Context, customer: Customer, entries: Sequence[LedgerEntry]
) -> list[LedgerEntryRead]:
    names = load_member_names(context, (entry.created_by for entry in entries))
    corrections = load_corrections(context, (entry.id for entry in entries if not entry.slip_id))
    statement = select(UnpaidCharge.id, col(UnpaidCharge.amount)).filter_by(customer_id=customer.id)
    unpaid_amounts = dict(context.session.exec(statement).all())
    return [
        LedgerEntryRead(
            **entry.model_dump(),
            amount=entry.amount,
            unpaid_amount=unpaid_amounts.get(entry.id, ZERO),
            customer_name=customer.name,
            created_by_name=names[entry.created_by],
            correction=corrections.get(entry.id),
        )
        for entry in entries
    ]
