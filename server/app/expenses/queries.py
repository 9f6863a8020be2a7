"""Builds the expense responses."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, func, select

from app.branches.access import match_branch
from app.core.context import Context
from app.core.dates import match_dates
from app.core.money import sum_amounts
from app.core.pagination import Page, fetch_page
from app.expenses.models import Expense
from app.expenses.schemas import (
    ExpenseCategoryTotal,
    ExpenseQuery,
    ExpenseRead,
    ExpenseSummaryQuery,
    ExpenseSummaryRead,
)
from app.members.names import load_member_names
from app.shifts.models import Shift


def list_expenses(context: Context, *, query: ExpenseQuery) -> Page[ExpenseRead]:
    statement = select(Expense).where(match_expenses(context, query))
    if query.category:
        statement = statement.filter_by(category=query.category)
    expenses, next_cursor = fetch_page(
        context.session,
        statement,
        page=query,
        order_by=[Expense.date, Expense.sequence],
        descending=True,
    )
    return Page(items=read_expenses(context, expenses), next_cursor=next_cursor)


def summarize_expenses(context: Context, *, query: ExpenseSummaryQuery) -> ExpenseSummaryRead:
    amount_sum = func.sum(col(Expense.amount))
    statement = (
        select(col(Expense.category), amount_sum)
        .where(match_expenses(context, query))
        .group_by(col(Expense.category))
        .order_by(amount_sum.desc(), col(Expense.category))
    )
    categories = [
        ExpenseCategoryTotal(category=category, amount=amount)
        for category, amount in context.session.exec(statement)
    ]
    total = sum_amounts(category.amount for category in categories)
    return ExpenseSummaryRead(total=total, categories=categories)


def match_expenses(context: Context, query: ExpenseSummaryQuery) -> ColumnElement[bool]:
    return and_(
        col(Expense.deleted_at).is_(None),
        match_branch(context, Expense.branch_id, query.branch_id),
        match_dates(Expense.date, query),
    )


def read_expense(context: Context, expense: Expense) -> ExpenseRead:
    return read_expenses(context, [expense])[0]


def read_expenses(context: Context, expenses: Sequence[Expense]) -> list[ExpenseRead]:
    names = load_member_names(context, (expense.created_by for expense in expenses))
    shift_ids = {expense.shift_id for expense in expenses if expense.shift_id}
    statement = select(Shift.id).where(
        col(Shift.id).in_(shift_ids), col(Shift.closed_at).is_not(None)
    )
    closed_shift_ids = set(context.session.exec(statement))
    return [
        ExpenseRead(
            **expense.model_dump(),
            is_shift_closed=expense.shift_id in closed_shift_ids,
            created_by_name=names[expense.created_by],
        )
        for expense in expenses
    ]
