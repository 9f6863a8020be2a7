from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth.dependencies import ReadContext, require_permission
from app.core.changes import Topic
from app.core.pagination import Page
from app.core.permissions import Permission
from app.idempotency.dependencies import IdempotentWriteDep
from app.stock.schemas import StockLineRead
from app.stocktakes import counts, queries, service, uncounted
from app.stocktakes.schemas import (
    StocktakeCountCreate,
    StocktakeCountQuery,
    StocktakeCountRead,
    StocktakeCreate,
    StocktakeQuery,
    StocktakeRead,
    StocktakeSummary,
    UncountedQuery,
)

router = APIRouter(
    tags=[Topic.STOCKTAKES], dependencies=[require_permission(Permission.MANAGE_STOCK)]
)


@router.get("/stocktakes")
def list_stocktakes(
    context: ReadContext, query: Annotated[StocktakeQuery, Query()]
) -> Page[StocktakeSummary]:
    return queries.list_stocktakes(context, query=query)


@router.post("/stocktakes", status_code=201)
def start_stocktake(write: IdempotentWriteDep, body: StocktakeCreate) -> StocktakeRead:
    context = write.begin()
    stocktake = service.start_stocktake(context, branch_id=body.branch_id)
    return write.store_response(queries.read_stocktake(context, stocktake))


@router.get("/stocktakes/{id}")
def get_stocktake(context: ReadContext, id: UUID) -> StocktakeRead:
    return queries.read_stocktake(context, service.get_stocktake(context, id))


@router.get("/stocktakes/{id}/counts")
def list_stocktake_counts(
    context: ReadContext, id: UUID, query: Annotated[StocktakeCountQuery, Query()]
) -> Page[StocktakeCountRead]:
    return queries.list_counts(context, service.get_stocktake(context, id), query=query)


@router.post("/stocktakes/{id}/counts")
def record_stocktake_count(
    write: IdempotentWriteDep, id: UUID, body: StocktakeCountCreate
) -> StocktakeCountRead:
    context = write.begin()
    count = counts.record_count(context, stocktake_id=id, body=body)
    return write.store_response(queries.read_counts(context, [count])[0])


@router.delete("/stocktake-counts/{id}")
def remove_stocktake_count(write: IdempotentWriteDep, id: UUID) -> StocktakeRead:
    context = write.begin()
    stocktake = counts.remove_count(context, count_id=id)
    return write.store_response(queries.read_stocktake(context, stocktake))


@router.get("/stocktakes/{id}/uncounted", tags=[Topic.STOCK])
def list_uncounted_lines(
    context: ReadContext, id: UUID, query: Annotated[UncountedQuery, Query()]
) -> Page[StockLineRead]:
    """List the stock that has no count."""
    return uncounted.list_uncounted_lines(context, service.get_stocktake(context, id), query=query)


@router.post("/stocktakes/{id}/post")
def post_stocktake(write: IdempotentWriteDep, id: UUID) -> StocktakeRead:
    context = write.begin()
    stocktake = service.post_stocktake(context, stocktake_id=id)
    return write.store_response(queries.read_stocktake(context, stocktake))


@router.post("/stocktakes/{id}/cancel")
def cancel_stocktake(write: IdempotentWriteDep, id: UUID) -> StocktakeRead:
    context = write.begin()
    stocktake = service.cancel_stocktake(context, stocktake_id=id)
    return write.store_response(queries.read_stocktake(context, stocktake))
