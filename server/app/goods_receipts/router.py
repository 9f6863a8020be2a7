from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth.dependencies import ReadContext, require_permission
from app.core.changes import Topic
from app.core.pagination import Page
from app.core.permissions import Permission
from app.goods_receipts import corrections, last_costs, queries, service
from app.goods_receipts.schemas import (
    GoodsReceiptCorrection,
    GoodsReceiptCreate,
    GoodsReceiptQuery,
    GoodsReceiptRead,
    GoodsReceiptSummary,
    LastCostRead,
)
from app.idempotency.dependencies import IdempotentWriteDep

router = APIRouter(tags=[Topic.PURCHASING])

CAN_PURCHASE = [require_permission(Permission.MANAGE_PURCHASING)]
CAN_CORRECT = [require_permission(Permission.CORRECT_ENTRIES)]


@router.get("/goods-receipts", dependencies=CAN_PURCHASE)
def list_goods_receipts(
    context: ReadContext, query: Annotated[GoodsReceiptQuery, Query()]
) -> Page[GoodsReceiptSummary]:
    return queries.list_receipts(context, query=query)


@router.post("/goods-receipts", status_code=201, dependencies=CAN_PURCHASE)
def receive_goods(write: IdempotentWriteDep, body: GoodsReceiptCreate) -> GoodsReceiptRead:
    context = write.begin()
    receipt = service.receive_goods(context, body=body)
    return write.store_response(queries.read_receipt(context, receipt))


@router.get("/goods-receipts/{id}", dependencies=CAN_PURCHASE)
def get_goods_receipt(context: ReadContext, id: UUID) -> GoodsReceiptRead:
    return queries.read_receipt(context, queries.get_receipt(context, id))


@router.post("/goods-receipts/{id}/correct", dependencies=CAN_CORRECT)
def correct_goods_receipt(
    write: IdempotentWriteDep, id: UUID, body: GoodsReceiptCorrection
) -> GoodsReceiptRead:
    context = write.begin()
    receipt = corrections.correct_receipt(context, receipt_id=id, body=body)
    return write.store_response(queries.read_receipt(context, receipt))


@router.get("/variants/{id}/last-cost", dependencies=CAN_PURCHASE)
def get_last_cost(context: ReadContext, id: UUID) -> LastCostRead:
    return LastCostRead(cost=last_costs.get_last_cost(context, id))
