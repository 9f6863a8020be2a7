"""Builds the customer responses."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, func, select

from app.core.context import Context
from app.core.pagination import Page, fetch_page
from app.core.permissions import Permission
from app.core.search import match_words
from app.customers.aging import load_overdue_amounts, match_overdue
from app.customers.models import Customer, UnpaidCharge
from app.customers.opening_balances import find_opening_entry_id
from app.customers.schemas import BalanceFilter, CustomerAccountRead, CustomerQuery, CustomerRead

PHONE_SEPARATORS = " -()"


def list_customers(context: Context, *, query: CustomerQuery) -> Page[CustomerRead]:
    statement = select(Customer).where(match_name_or_phone(query.search))
    if query.balance_filter:
        context.actor.require_permission(Permission.HANDLE_PAYMENTS)
        statement = statement.where(match_balance(context, query.balance_filter))
    customers, next_cursor = fetch_page(
        context.session, statement, page=query, order_by=[Customer.name, Customer.id]
    )
    return Page(items=read_customers(context, customers), next_cursor=next_cursor)


def match_name_or_phone(search: str) -> ColumnElement[bool]:
    """Match names and phones. Bare digits also match a phone that was saved with separators."""
    condition = match_words(search, Customer.name, Customer.phone)
    if search.isdigit():
        return condition | func.translate(Customer.phone, PHONE_SEPARATORS, "").contains(search)
    return condition


def match_balance(context: Context, balance_filter: BalanceFilter) -> ColumnElement[bool]:
    if balance_filter is BalanceFilter.OWING:
        return col(Customer.balance) > 0
    charges = select(UnpaidCharge.id).where(UnpaidCharge.customer_id == Customer.id)
    return charges.where(match_overdue(context)).exists()


def read_customers(context: Context, customers: Sequence[Customer]) -> list[CustomerRead]:
    if not context.actor.has_permission(Permission.HANDLE_PAYMENTS):
        return [
            CustomerRead(id=customer.id, name=customer.name, phone=customer.phone)
            for customer in customers
        ]
    overdue_amounts = load_overdue_amounts(context, (customer.id for customer in customers))
    return [
        CustomerRead(**customer.model_dump(), overdue_amount=overdue_amounts[customer.id])
        for customer in customers
    ]


def read_account(context: Context, customer_id: UUID) -> CustomerAccountRead:
    return CustomerAccountRead(
        **context.get_record(Customer, customer_id).model_dump(),
        overdue_amount=load_overdue_amounts(context, [customer_id])[customer_id],
        opening_entry_id=find_opening_entry_id(context, customer_id),
    )
