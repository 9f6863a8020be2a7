from typing import Any
from uuid import UUID

from app.audit.service import apply_changes, record_event
from app.branches.access import get_active_branch, get_branch
from app.core.changes import Topic
from app.core.context import Context
from app.core.dates import require_not_future
from app.core.errors import NotFoundError
from app.expenses.models import Expense, ExpenseAction
from app.expenses.schemas import ExpenseCreate, ExpenseUpdate
from app.shifts.drawer import CashEntry, replace_drawer_payout
from app.shifts.models import CashMovementKind, Shift


def get_expense(context: Context, expense_id: UUID) -> Expense:
    expense = context.get_record(Expense, expense_id)
    context.actor.require_branch(expense.branch_id)
    if expense.deleted_at:
        raise NotFoundError(f"Expense with id={expense_id} is deleted")
    return expense


def create_expense(context: Context, *, body: ExpenseCreate) -> Expense:
    expense = Expense(
        business_id=context.business_id,
        branch_id=get_active_branch(context, body.branch_id).id,
        category=body.category,
        amount=body.amount,
        date=body.date or context.today,
        note=body.note,
        paid_from_drawer=body.paid_from_drawer,
        created_by=context.actor.id,
        created_at=context.now,
    )
    require_not_future(context, expense.date, field="date")
    if expense.paid_from_drawer:
        update_drawer_payout(context, expense)
    context.session.add(expense)
    record_expense_event(context, ExpenseAction.CREATED, expense)
    return expense


def update_expense(context: Context, *, expense_id: UUID, body: ExpenseUpdate) -> Expense:
    expense = get_expense(context, expense_id)
    changes = apply_changes(expense, body.get_changes())
    if "date" in changes:
        require_not_future(context, expense.date, field="date")
    if "amount" in changes or "paidFromDrawer" in changes:
        update_drawer_payout(context, expense)
    if changes:
        record_expense_event(context, ExpenseAction.UPDATED, expense, changes=changes)
    return expense


def delete_expense(context: Context, *, expense_id: UUID) -> Expense:
    expense = get_expense(context, expense_id)
    expense.deleted_at = context.now
    update_drawer_payout(context, expense)
    record_expense_event(context, ExpenseAction.DELETED, expense)
    return expense


def update_drawer_payout(context: Context, expense: Expense) -> None:
    """Make the drawer agree with `expense`, unless the shift that paid it has closed."""
    if expense.shift_id and context.get_record(Shift, expense.shift_id).closed_at:
        return
    entry = None
    if expense.paid_from_drawer and expense.deleted_at is None:
        entry = CashEntry(CashMovementKind.EXPENSE, expense.amount, expense.note, expense.id)
    payout = replace_drawer_payout(
        context, branch_id=expense.branch_id, source_id=expense.id, replacement=entry
    )
    expense.shift_id = payout.shift_id if payout else None


def record_expense_event(
    context: Context, action: ExpenseAction, expense: Expense, **payload: Any
) -> None:
    record_event(
        context,
        action,
        expense.id,
        branch_name=get_branch(context, expense.branch_id).name,
        **expense.model_dump(include={"category", "amount", "date", "note", "paid_from_drawer"}),
        **payload,
    )
    context.publish_change(Topic.EXPENSES, expense.branch_id)
