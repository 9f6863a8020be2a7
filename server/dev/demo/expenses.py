"""Recurring expenses."""

from decimal import Decimal
from functools import partial
from typing import NamedTuple

from app.expenses.models import ExpenseCategory
from app.expenses.schemas import ExpenseCreate
from app.expenses.service import create_expense
from dev.demo.shop import DemoBranch, DemoShop
from dev.demo.timeline import HISTORY_DAY_COUNT


class RecurringExpense(NamedTuple):
    category: ExpenseCategory
    note: str
    amount: int
    last_days_ago: int
    # A divisor of 30, so that every 30-day report holds the same expenses.
    interval_days: int
    is_variable: bool = False
    paid_from_drawer: bool = False


EXPENSES = [
    RecurringExpense(ExpenseCategory.RENT, "Shop rent", 90_000, 10, 30),
    RecurringExpense(ExpenseCategory.SALARY, "Staff wages", 68_000, 4, 15),
    RecurringExpense(ExpenseCategory.UTILITIES, "Electricity", 26_000, 24, 30, is_variable=True),
    RecurringExpense(ExpenseCategory.OTHER, "Shopping bags", 7000, 14, 30, is_variable=True),
    RecurringExpense(
        ExpenseCategory.TRANSPORT, "Rickshaw", 2400, 6, 15, is_variable=True, paid_from_drawer=True
    ),
    RecurringExpense(
        ExpenseCategory.OTHER, "Tea", 1500, 1, 15, is_variable=True, paid_from_drawer=True
    ),
]


def schedule_expenses(shop: DemoShop) -> None:
    for branch in shop.branches:
        for expense in EXPENSES:
            for days_ago in range(expense.last_days_ago, HISTORY_DAY_COUNT, expense.interval_days):
                action = partial(pay_expense, shop, branch, expense)
                hour = shop.random.uniform(11, 20)
                shop.timeline.schedule_on(action, days_ago=days_ago, hour=hour)


def pay_expense(shop: DemoShop, branch: DemoBranch, expense: RecurringExpense) -> None:
    variation = shop.random.uniform(0.8, 1.2) if expense.is_variable else 1
    body = ExpenseCreate(
        branch_id=branch.id,
        category=expense.category,
        amount=Decimal(round(expense.amount * branch.scale * variation, -1)),
        note=expense.note,
        paid_from_drawer=expense.paid_from_drawer,
    )
    create_expense(shop.build_context(branch.supervisor), body=body)
