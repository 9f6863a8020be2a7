from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth.dependencies import ReadContext, require_permission
from app.core.changes import Topic
from app.core.pagination import Page
from app.core.permissions import Permission
from app.idempotency.dependencies import IdempotentWriteDep
from app.purchase_orders import queries, service
from app.purchase_orders.schemas import (
    PurchaseOrderContent,
    PurchaseOrderCreate,
    PurchaseOrderQuery,
    PurchaseOrderRead,
    PurchaseOrderSummary,
)

router = APIRouter(
    tags=[Topic.PURCHASING], dependencies=[require_permission(Permission.MANAGE_PURCHASING)]
)


@router.get("/purchase-orders")
def list_purchase_orders(
    context: ReadContext, query: Annotated[PurchaseOrderQuery, Query()]
) -> Page[PurchaseOrderSummary]:
    return queries.list_orders(context, query=query)


@router.post("/purchase-orders", status_code=201)
def create_purchase_order(
    write: IdempotentWriteDep, body: PurchaseOrderCreate
) -> PurchaseOrderRead:
    context = write.begin()
    order = service.create_order(context, body=body)
    return write.store_response(queries.read_order(context, order))


@router.get("/purchase-orders/{id}")
def get_purchase_order(context: ReadContext, id: UUID) -> PurchaseOrderRead:
    return queries.read_order(context, queries.get_order(context, id))


@router.put("/purchase-orders/{id}")
def update_purchase_order(
    write: IdempotentWriteDep, id: UUID, body: PurchaseOrderContent
) -> PurchaseOrderRead:
    context = write.begin()
    order = service.update_order(context, order_id=id, body=body)
    return write.store_response(queries.read_order(context, order))


@router.post("/purchase-orders/{id}/send")
def send_purchase_order(write: IdempotentWriteDep, id: UUID) -> PurchaseOrderRead:
    context = write.begin()
    order = service.send_order(context, order_id=id)
    return write.store_response(queries.read_order(context, order))


@router.post("/purchase-orders/{id}/cancel")
def cancel_purchase_order(write: IdempotentWriteDep, id: UUID) -> PurchaseOrderRead:
    context = write.begin()
    order = service.cancel_order(context, order_id=id)
    return write.store_response(queries.read_order(context, order))


@router.post("/purchase-orders/{id}/close")
def close_purchase_order(write: IdempotentWriteDep, id: UUID) -> PurchaseOrderRead:
    context = write.begin()
    order = service.close_order(context, order_id=id)
    return write.store_response(queries.read_order(context, order))
