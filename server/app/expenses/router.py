from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth.dependencies import ReadContext, require_permission
from app.core.changes import Topic
from app.core.pagination import Page
from app.core.permissions import Permission
from app.expenses import queries, service
from app.expenses.schemas import (
    ExpenseCreate,
    ExpenseQuery,
    ExpenseRead,
    ExpenseSummaryQuery,
    ExpenseSummaryRead,
    ExpenseUpdate,
)
from app.idempotency.dependencies import IdempotentWriteDep

router = APIRouter(
    tags=[Topic.EXPENSES], dependencies=[require_permission(Permission.MANAGE_EXPENSES)]
)


@router.get("/expenses")
def list_expenses(
    context: ReadContext, query: Annotated[ExpenseQuery, Query()]
) -> Page[ExpenseRead]:
    return queries.list_expenses(context, query=query)


@router.post("/expenses", status_code=201)
def create_expense(write: IdempotentWriteDep, body: ExpenseCreate) -> ExpenseRead:
    context = write.begin()
    expense = service.create_expense(context, body=body)
    return write.store_response(queries.read_expense(context, expense))


@router.get("/expenses/summary")
def get_expense_summary(
    context: ReadContext, query: Annotated[ExpenseSummaryQuery, Query()]
) -> ExpenseSummaryRead:
    return queries.summarize_expenses(context, query=query)


@router.get("/expenses/{id}")
def get_expense(context: ReadContext, id: UUID) -> ExpenseRead:
    return queries.read_expense(context, service.get_expense(context, id))


@router.patch("/expenses/{id}")
def update_expense(write: IdempotentWriteDep, id: UUID, body: ExpenseUpdate) -> ExpenseRead:
    context = write.begin()
    expense = service.update_expense(context, expense_id=id, body=body)
    return write.store_response(queries.read_expense(context, expense))


@router.delete("/expenses/{id}")
def delete_expense(write: IdempotentWriteDep, id: UUID) -> ExpenseRead:
    context = write.begin()
    expense = service.delete_expense(context, expense_id=id)
    return write.store_response(queries.read_expense(context, expense))
