"""Derives from a ledger which of its charges are unpaid, so that aging never reads the ledger."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Insert, any_, bindparam, case, delete, func, insert, select
from sqlmodel import col

from app.core.context import Context
from app.core.models import UUID_LIST
from app.customers.models import LedgerEntry, LedgerEntryType, UnpaidCharge

ANY_CUSTOMER_ID = any_(bindparam("customer_ids", type_=UUID_LIST))


def build_allocation_statement() -> Insert:
    """Net each entry with its reversals, then apply the credits to the charges, oldest first."""
    is_reversal = col(LedgerEntry.type) == LedgerEntryType.REVERSAL
    entry_id = func.coalesce(case((is_reversal, col(LedgerEntry.original_id))), LedgerEntry.id)
    net = (
        select(
            entry_id.label("id"),
            col(LedgerEntry.business_id),
            col(LedgerEntry.customer_id),
            func.sum(LedgerEntry.balance_change).label("amount"),
            func.min(LedgerEntry.business_date).label("charge_date"),
            func.min(LedgerEntry.due_date).label("due_date"),
            func.min(LedgerEntry.sequence).label("sequence"),
        )
        .where(col(LedgerEntry.customer_id) == ANY_CUSTOMER_ID)
        .group_by(entry_id, col(LedgerEntry.business_id), col(LedgerEntry.customer_id))
        .subquery()
    )
    # Credits sort first, so the running sum turns positive at the oldest unpaid charge.
    running_sum = func.sum(net.c.amount).over(
        partition_by=net.c.customer_id,
        order_by=[net.c.amount > 0, net.c.charge_date, net.c.sequence],
    )
    allocated = select(
        net.c.id,
        net.c.business_id,
        net.c.customer_id,
        net.c.charge_date,
        net.c.due_date,
        func.least(net.c.amount, running_sum).label("amount"),
    ).subquery()
    unpaid = select(allocated).where(allocated.c.amount > 0)
    return insert(UnpaidCharge).from_select(allocated.c.keys(), unpaid)


DELETE_UNPAID_CHARGES = delete(UnpaidCharge).where(col(UnpaidCharge.customer_id) == ANY_CUSTOMER_ID)
INSERT_UNPAID_CHARGES = build_allocation_statement()


def allocate_balances(context: Context, customer_ids: Iterable[UUID]) -> None:
    """Rewrite the unpaid charges of `customer_ids` from their whole ledgers.

    The result does not depend on the order of posting, so a corrected entry leaves no trace in it.
    """
    context.session.flush()
    connection = context.session.connection()
    parameters = {"customer_ids": list(customer_ids)}
    connection.execute(DELETE_UNPAID_CHARGES, parameters)
    connection.execute(INSERT_UNPAID_CHARGES, parameters)
