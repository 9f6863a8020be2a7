from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth.dependencies import ReadContext, require_permission
from app.core.changes import Topic
from app.core.pagination import Page, PageQuery
from app.core.permissions import Permission
from app.idempotency.dependencies import IdempotentWriteDep
from app.stock import queries, service, variant_stock
from app.stock.models import Roll
from app.stock.schemas import (
    MovementQuery,
    RollCreate,
    RollQuery,
    RollRead,
    StockAdjustmentCreate,
    StockLevelRead,
    StockMovementRead,
    StockQuery,
    VariantStockRead,
)

router = APIRouter(tags=[Topic.STOCK])

CAN_READ = [require_permission(Permission.BUILD_SLIPS)]
CAN_MANAGE = [require_permission(Permission.MANAGE_STOCK)]


@router.get("/stock-levels", dependencies=CAN_READ)
def list_stock_levels(
    context: ReadContext, query: Annotated[StockQuery, Query()]
) -> Page[StockLevelRead]:
    return queries.list_stock_levels(context, query=query)


@router.get("/variants/{id}/stock", dependencies=CAN_READ)
def get_variant_stock(context: ReadContext, id: UUID) -> VariantStockRead:
    return variant_stock.read_variant_stock(context, id)


@router.get("/stock-movements", dependencies=CAN_READ)
def list_variant_movements(
    context: ReadContext, query: Annotated[MovementQuery, Query()]
) -> Page[StockMovementRead]:
    return queries.list_variant_movements(context, query=query)


@router.post("/stock-adjustments", status_code=201, dependencies=CAN_MANAGE)
def adjust_stock(write: IdempotentWriteDep, body: StockAdjustmentCreate) -> StockMovementRead:
    context = write.begin()
    movement = service.adjust_stock(context, body=body)
    return write.store_response(queries.read_movements(context, [movement])[0])


@router.get("/rolls", dependencies=CAN_READ)
def list_rolls(context: ReadContext, query: Annotated[RollQuery, Query()]) -> Page[RollRead]:
    return queries.list_rolls(context, query=query)


@router.post("/rolls", status_code=201, dependencies=CAN_MANAGE)
def create_roll(write: IdempotentWriteDep, body: RollCreate) -> RollRead:
    context = write.begin()
    rolls = service.add_rolls(context, branch_id=body.branch_id, bodies=[body])
    return write.store_response(queries.read_rolls(context, rolls)[0])


@router.get("/rolls/{id}", dependencies=CAN_READ)
def get_roll(context: ReadContext, id: UUID) -> RollRead:
    return queries.read_rolls(context, [context.get_record(Roll, id)])[0]


@router.get("/rolls/{id}/movements", dependencies=CAN_READ)
def list_roll_movements(
    context: ReadContext, id: UUID, query: Annotated[PageQuery, Query()]
) -> Page[StockMovementRead]:
    return queries.list_roll_movements(context, roll_id=id, query=query)
