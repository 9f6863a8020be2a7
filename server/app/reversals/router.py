from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import ReadContext, require_permission
from app.core.changes import Topic
from app.core.pagination import Page
from app.core.permissions import Permission
from app.idempotency.dependencies import IdempotentWriteDep
from app.reversals import plans, queries, service
from app.reversals.models import Reversal
from app.reversals.schemas import (
    ReturnContent,
    ReturnCreate,
    ReversalPreview,
    ReversalRead,
    SlipVoid,
    VoidRead,
)

# Like a settled slip, its reversals open at the tills of every branch.
router = APIRouter(
    tags=[Topic.SLIPS], dependencies=[require_permission(Permission.HANDLE_PAYMENTS)]
)


@router.post("/slips/{id}/void")
def void_slip(write: IdempotentWriteDep, id: UUID, body: SlipVoid) -> VoidRead:
    context = write.begin()
    reversal = service.void_slip(context, slip_id=id, body=body)
    return write.store_response(queries.read_void(context, reversal))


@router.get("/slips/{id}/void/preview", tags=[Topic.CUSTOMERS])
def preview_void(context: ReadContext, id: UUID) -> ReversalPreview:
    return queries.read_preview(plans.plan_void(context, slip_id=id))


@router.post("/slips/{id}/returns", status_code=201)
def create_return(write: IdempotentWriteDep, id: UUID, body: ReturnCreate) -> ReversalRead:
    context = write.begin()
    reversal = service.create_return(context, slip_id=id, body=body)
    return write.store_response(queries.read_reversal(context, reversal))


@router.post("/slips/{id}/returns/preview")
def preview_return(context: ReadContext, id: UUID, body: ReturnContent) -> ReversalPreview:
    """Stores nothing. It is a POST because its lines may not fit in a URL."""
    return queries.read_preview(plans.plan_return(context, slip_id=id, content=body))


@router.get("/slips/{id}/reversals")
def list_slip_reversals(context: ReadContext, id: UUID) -> Page[ReversalRead]:
    return queries.list_slip_reversals(context, id)


@router.get("/reversals/{id}")
def get_reversal(context: ReadContext, id: UUID) -> ReversalRead:
    return queries.read_reversal(context, context.get_record(Reversal, id))
