from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth.dependencies import ReadContext, require_permission
from app.branches.schemas import BranchQuery
from app.core.changes import Topic
from app.core.pagination import Page
from app.core.permissions import Permission
from app.idempotency.dependencies import IdempotentWriteDep
from app.sales import cancellation, queries, service, settlement
from app.sales.lines import try_price_content
from app.sales.schemas import (
    CancelledSlipRead,
    QuickPicksRead,
    SlipCancellation,
    SlipCreate,
    SlipQuery,
    SlipRead,
    SlipSettlement,
    SlipUpdate,
)

router = APIRouter()

CAN_BUILD = [require_permission(Permission.BUILD_SLIPS)]
CAN_SETTLE = [require_permission(Permission.HANDLE_PAYMENTS)]


@router.get("/slips", tags=[Topic.SLIPS], dependencies=CAN_BUILD)
def list_slips(context: ReadContext, query: Annotated[SlipQuery, Query()]) -> Page[SlipRead]:
    return queries.list_slips(context, query=query)


@router.post("/slips", status_code=201, tags=[Topic.SLIPS], dependencies=CAN_BUILD)
def create_slip(write: IdempotentWriteDep, body: SlipCreate) -> SlipRead:
    priced = try_price_content(write.read_context, slip_id=body.id, content=body)
    context = write.begin()
    record = service.create_slip(context, body=body, priced=priced)
    return write.store_response(queries.read_slip(context, record))


@router.get("/slips/{id}", tags=[Topic.SLIPS], dependencies=CAN_BUILD)
def get_slip(context: ReadContext, id: UUID) -> SlipRead:
    return queries.read_slip(context, queries.get_slip(context, id))


@router.put("/slips/{id}", tags=[Topic.SLIPS], dependencies=CAN_BUILD)
def save_slip(write: IdempotentWriteDep, id: UUID, body: SlipUpdate) -> SlipRead:
    priced = try_price_content(write.read_context, slip_id=id, content=body)
    context = write.begin()
    record = service.save_slip(context, slip_id=id, content=body, priced=priced)
    return write.store_response(queries.read_slip(context, record))


@router.post("/slips/{id}/cancel", tags=[Topic.SLIPS], dependencies=CAN_BUILD)
def cancel_slip(write: IdempotentWriteDep, id: UUID, body: SlipCancellation) -> CancelledSlipRead:
    context = write.begin()
    record, remnants = cancellation.cancel_slip(context, slip_id=id, body=body)
    slip = queries.read_slip(context, record)
    remnant_ids = [remnant.id for remnant in remnants]
    return write.store_response(CancelledSlipRead(**dict(slip), remnant_ids=remnant_ids))


@router.post("/slips/{id}/settle", tags=[Topic.SLIPS], dependencies=CAN_SETTLE)
def settle_slip(write: IdempotentWriteDep, id: UUID, body: SlipSettlement) -> SlipRead:
    context = write.begin()
    record = settlement.settle_slip(context, slip_id=id, body=body)
    return write.store_response(queries.read_slip(context, record))


# Not tagged with the slips topic: a refetch after each sale would reorder the buttons.
@router.get("/quick-picks", tags=[Topic.CATALOGUE], dependencies=CAN_BUILD)
def get_quick_picks(context: ReadContext, query: Annotated[BranchQuery, Query()]) -> QuickPicksRead:
    return QuickPicksRead(variant_ids=queries.list_quick_picks(context, branch_id=query.branch_id))
