from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth.dependencies import ReadContext, require_permission
from app.core.changes import Topic
from app.core.pagination import Page
from app.core.permissions import Permission
from app.idempotency.dependencies import IdempotentWriteDep
from app.transfers import queries, service
from app.transfers.schemas import (
    TransferContent,
    TransferCreate,
    TransferQuery,
    TransferRead,
    TransferReceipt,
    TransferSummary,
    TransitLineRead,
    TransitQuery,
)

router = APIRouter(tags=[Topic.TRANSFERS])

CAN_MANAGE = [require_permission(Permission.MANAGE_STOCK)]


# A cashier or salesperson receives no event of the transfers topic.
@router.get(
    "/stock-in-transit",
    tags=[Topic.STOCK],
    dependencies=[require_permission(Permission.BUILD_SLIPS)],
)
def list_transit_lines(
    context: ReadContext, query: Annotated[TransitQuery, Query()]
) -> Page[TransitLineRead]:
    return queries.list_transit_lines(context, query=query)


@router.get("/transfers", dependencies=CAN_MANAGE)
def list_transfers(
    context: ReadContext, query: Annotated[TransferQuery, Query()]
) -> Page[TransferSummary]:
    return queries.list_transfers(context, query=query)


@router.post("/transfers", status_code=201, dependencies=CAN_MANAGE)
def create_transfer(write: IdempotentWriteDep, body: TransferCreate) -> TransferRead:
    context = write.begin()
    transfer = service.create_transfer(context, body=body)
    return write.store_response(queries.read_transfer(context, transfer))


@router.get("/transfers/{id}", dependencies=CAN_MANAGE)
def get_transfer(context: ReadContext, id: UUID) -> TransferRead:
    return queries.read_transfer(context, queries.get_transfer(context, id))


@router.put("/transfers/{id}", dependencies=CAN_MANAGE)
def update_transfer(write: IdempotentWriteDep, id: UUID, body: TransferContent) -> TransferRead:
    context = write.begin()
    transfer = service.update_transfer(context, transfer_id=id, body=body)
    return write.store_response(queries.read_transfer(context, transfer))


@router.post("/transfers/{id}/send", dependencies=CAN_MANAGE)
def send_transfer(write: IdempotentWriteDep, id: UUID) -> TransferRead:
    context = write.begin()
    transfer = service.send_transfer(context, transfer_id=id)
    return write.store_response(queries.read_transfer(context, transfer))


@router.post("/transfers/{id}/receive", dependencies=CAN_MANAGE)
def receive_transfer(write: IdempotentWriteDep, id: UUID, body: TransferReceipt) -> TransferRead:
    context = write.begin()
    transfer = service.receive_transfer(context, transfer_id=id, body=body)
    return write.store_response(queries.read_transfer(context, transfer))


@router.post("/transfers/{id}/cancel", dependencies=CAN_MANAGE)
def cancel_transfer(write: IdempotentWriteDep, id: UUID) -> TransferRead:
    context = write.begin()
    transfer = service.cancel_transfer(context, transfer_id=id)
    return write.store_response(queries.read_transfer(context, transfer))
