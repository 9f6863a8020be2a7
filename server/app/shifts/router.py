from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth.dependencies import ReadContext, require_permission
from app.branches.access import get_branch
from app.branches.schemas import BranchQuery
from app.core.changes import Topic
from app.core.pagination import Page
from app.core.permissions import Permission
from app.idempotency.dependencies import IdempotentWriteDep
from app.shifts import access, cash_movements, queries, service
from app.shifts.cash_movement_queries import read_cash_movement
from app.shifts.schemas import (
    CashMovementCorrection,
    CashMovementCreate,
    CashMovementRead,
    CurrentShiftRead,
    ReconciliationQuery,
    ReconciliationRead,
    ShiftApproval,
    ShiftClosing,
    ShiftCreate,
    ShiftDetailRead,
    ShiftQuery,
    ShiftRead,
)

router = APIRouter(tags=[Topic.SHIFTS])

CAN_HANDLE_PAYMENTS = [require_permission(Permission.HANDLE_PAYMENTS)]
CAN_CORRECT = [require_permission(Permission.CORRECT_ENTRIES)]


@router.get("/shifts", dependencies=CAN_HANDLE_PAYMENTS)
def list_shifts(context: ReadContext, query: Annotated[ShiftQuery, Query()]) -> Page[ShiftRead]:
    return queries.list_shifts(context, query=query)


@router.post("/shifts", status_code=201, dependencies=CAN_HANDLE_PAYMENTS)
def open_shift(write: IdempotentWriteDep, body: ShiftCreate) -> ShiftRead:
    context = write.begin()
    shift = service.open_shift(context, body=body)
    return write.store_response(queries.read_shift(context, shift))


@router.get("/shifts/current", dependencies=CAN_HANDLE_PAYMENTS)
def get_current_shift(
    context: ReadContext, query: Annotated[BranchQuery, Query()]
) -> CurrentShiftRead:
    branch = get_branch(context, query.branch_id)
    shift = access.find_open_shift(context, branch.id)
    return CurrentShiftRead(
        shift=queries.read_shift(context, shift) if shift else None,
        expected_float=None if shift else service.find_expected_float(context, branch.id),
    )


@router.get("/shifts/{id}", dependencies=CAN_HANDLE_PAYMENTS)
def get_shift(context: ReadContext, id: UUID) -> ShiftDetailRead:
    return queries.read_shift_detail(context, access.get_shift(context, id))


@router.post("/shifts/{id}/close", dependencies=CAN_HANDLE_PAYMENTS)
def close_shift(write: IdempotentWriteDep, id: UUID, body: ShiftClosing) -> ShiftDetailRead:
    context = write.begin()
    shift = service.close_shift(context, shift_id=id, body=body)
    return write.store_response(queries.read_shift_detail(context, shift))


# `write` reads and verifies the PIN; `_body` declares it in the OpenAPI document.
@router.post("/shifts/{id}/approve", dependencies=CAN_HANDLE_PAYMENTS)
def approve_shift(
    write: IdempotentWriteDep, id: UUID, _body: ShiftApproval | None = None
) -> ShiftDetailRead:
    context = write.begin()
    shift = service.approve_shift(context, shift_id=id)
    return write.store_response(queries.read_shift_detail(context, shift))


@router.post("/shifts/{id}/cash-movements", status_code=201, dependencies=CAN_HANDLE_PAYMENTS)
def create_cash_movement(
    write: IdempotentWriteDep, id: UUID, body: CashMovementCreate
) -> CashMovementRead:
    context = write.begin()
    movement = cash_movements.create_cash_movement(context, shift_id=id, content=body)
    return write.store_response(read_cash_movement(context, movement))


@router.get("/cash-movements/{id}", dependencies=CAN_HANDLE_PAYMENTS)
def get_cash_movement(context: ReadContext, id: UUID) -> CashMovementRead:
    return read_cash_movement(context, cash_movements.get_cash_movement(context, id))


@router.post("/cash-movements/{id}/correct", dependencies=CAN_CORRECT)
def correct_cash_movement(
    write: IdempotentWriteDep, id: UUID, body: CashMovementCorrection
) -> CashMovementRead:
    context = write.begin()
    original = cash_movements.correct_cash_movement(context, movement_id=id, body=body)
    return write.store_response(read_cash_movement(context, original))


@router.get("/reconciliation", dependencies=CAN_HANDLE_PAYMENTS)
def get_reconciliation(
    context: ReadContext, query: Annotated[ReconciliationQuery, Query()]
) -> ReconciliationRead:
    return queries.read_reconciliation(context, query=query)
