from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth.dependencies import ReadContext, require_permission
from app.core.changes import Topic
from app.core.pagination import Page, PageQuery
from app.core.permissions import Permission
from app.corrections.schemas import CorrectionRead
from app.corrections.service import read_corrections
from app.customers import ledger_queries, opening_balances, repayments
from app.customers.models import LedgerEntry
from app.customers.schemas import (
    CustomerStatementQuery,
    CustomerStatementRead,
    LedgerEntryDetailRead,
    LedgerRowRead,
    OpeningBalanceCorrection,
    OpeningBalanceCreate,
    RepaymentCorrection,
    RepaymentCreate,
)
from app.idempotency.dependencies import IdempotentWriteDep

router = APIRouter(tags=[Topic.CUSTOMERS])

CAN_HANDLE_PAYMENTS = [require_permission(Permission.HANDLE_PAYMENTS)]
CAN_CORRECT = [require_permission(Permission.CORRECT_ENTRIES)]
CAN_MANAGE_CREDIT = [require_permission(Permission.MANAGE_CREDIT)]


@router.get("/customers/{id}/ledger", dependencies=CAN_HANDLE_PAYMENTS)
def list_ledger_entries(
    context: ReadContext, id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[LedgerRowRead]:
    return ledger_queries.list_ledger(context, customer_id=id, query=query)


@router.get("/customers/{id}/statement", dependencies=CAN_HANDLE_PAYMENTS)
def get_customer_statement(
    context: ReadContext, id: UUID, query: Annotated[CustomerStatementQuery, Query()]
) -> CustomerStatementRead:
    return ledger_queries.read_statement(context, customer_id=id, query=query)


@router.get("/ledger-entries/{id}", dependencies=CAN_HANDLE_PAYMENTS)
def get_ledger_entry(context: ReadContext, id: UUID) -> LedgerEntryDetailRead:
    return ledger_queries.read_entry(context, context.get_record(LedgerEntry, id))


@router.post("/customers/{id}/repayments", status_code=201, dependencies=CAN_HANDLE_PAYMENTS)
def take_repayment(
    write: IdempotentWriteDep, id: UUID, body: RepaymentCreate
) -> LedgerEntryDetailRead:
    context = write.begin()
    entry = repayments.take_repayment(context, customer_id=id, body=body)
    return write.store_response(ledger_queries.read_entry(context, entry))


@router.post("/repayments/{id}/correct", dependencies=CAN_CORRECT)
def correct_repayment(
    write: IdempotentWriteDep, id: UUID, body: RepaymentCorrection
) -> CorrectionRead:
    context = write.begin()
    correction = repayments.correct_repayment(context, entry_id=id, body=body)
    return write.store_response(read_corrections(context, [correction])[0])


@router.post("/customers/{id}/opening-balance", status_code=201, dependencies=CAN_MANAGE_CREDIT)
def set_opening_balance(
    write: IdempotentWriteDep, id: UUID, body: OpeningBalanceCreate
) -> LedgerEntryDetailRead:
    context = write.begin()
    entry = opening_balances.set_opening_balance(context, customer_id=id, body=body)
    return write.store_response(ledger_queries.read_entry(context, entry))


@router.post("/opening-balances/{id}/correct", dependencies=CAN_MANAGE_CREDIT)
def correct_opening_balance(
    write: IdempotentWriteDep, id: UUID, body: OpeningBalanceCorrection
) -> CorrectionRead:
    context = write.begin()
    correction = opening_balances.correct_opening_balance(context, entry_id=id, body=body)
    return write.store_response(read_corrections(context, [correction])[0])
