"""Sorts unpaid charges into age buckets, for one customer, a page of them or the business."""

from collections import defaultdict
from collections.abc import Iterable
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Label, false, true
from sqlalchemy import select as select_columns
from sqlmodel import col, func, select

from app.core.aggregates import build_sum
from app.core.context import Context
from app.core.money import ZERO
from app.core.pagination import Page, fetch_page
from app.customers.models import Customer, UnpaidCharge
from app.customers.schemas import AgingBasis, AgingRead, AgingReportQuery, AgingRowRead


def match_overdue(context: Context) -> ColumnElement[bool]:
    """A charge is overdue from the day after its due date."""
    return col(UnpaidCharge.due_date) < context.today


def build_bucket_columns(context: Context, basis: AgingBasis) -> list[Label[Any]]:
    """Return one sum of unpaid charges for each amount of `AgingRead`."""
    is_overdue = match_overdue(context)
    is_by_due_date = basis is AgingBasis.DUE_DATE
    is_not_yet_due = ~is_overdue if is_by_due_date else false()
    start_date = col(UnpaidCharge.due_date if is_by_due_date else UnpaidCharge.charge_date)
    day_count = context.today - start_date
    conditions = {
        "not_yet_due": is_not_yet_due,
        "days_0_to_30": ~is_not_yet_due & (day_count <= 30),
        "days_31_to_60": day_count.between(31, 60),
        "days_61_to_90": day_count.between(61, 90),
        "days_over_90": day_count > 90,
        "overdue_amount": is_overdue,
        "total": true(),
    }
    return [
        build_sum(UnpaidCharge.amount, condition).label(name)
        for name, condition in conditions.items()
    ]


def compute_aging(
    context: Context, *, basis: AgingBasis, customer_id: UUID | None = None
) -> AgingRead:
    """Return the buckets of `customer_id` or, without one, of all customers together."""
    statement = select_columns(*build_bucket_columns(context, basis))
    if customer_id:
        customer = context.get_record(Customer, customer_id)
        statement = statement.where(col(UnpaidCharge.customer_id) == customer.id)
    buckets = context.session.connection().execute(statement).mappings().one()
    return AgingRead.model_validate({**buckets, "basis": basis})


def list_aging_rows(context: Context, *, query: AgingReportQuery) -> Page[AgingRowRead]:
    """List the customers who owe something, the largest balance first."""
    customers, next_cursor = fetch_page(
        context.session,
        select(Customer).where(Customer.balance > 0),
        page=query,
        order_by=[Customer.balance, Customer.id],
        descending=True,
    )
    statement = (
        select_columns(col(Customer.id), col(Customer.name), col(Customer.phone))
        .add_columns(*build_bucket_columns(context, query.basis))
        .join_from(Customer, UnpaidCharge)
        .where(col(Customer.id).in_([customer.id for customer in customers]))
        .group_by(col(Customer.id), col(Customer.business_id))
        .order_by(col(Customer.balance).desc(), col(Customer.id).desc())
    )
    rows = context.session.connection().execute(statement).mappings()
    items = [AgingRowRead.model_validate({**row, "basis": query.basis}) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


def load_overdue_amounts(context: Context, customer_ids: Iterable[UUID]) -> dict[UUID, Decimal]:
    statement = (
        select(UnpaidCharge.customer_id, func.sum(col(UnpaidCharge.amount)))
        .where(col(UnpaidCharge.customer_id).in_(list(customer_ids)), match_overdue(context))
        .group_by(col(UnpaidCharge.customer_id))
    )
    return defaultdict(lambda: ZERO, context.session.exec(statement).all())
