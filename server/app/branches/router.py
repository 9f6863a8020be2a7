from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import ReadContext, WriteContext, require_permission
from app.branches import service
from app.branches.schemas import BranchCreate, BranchRead, BranchUpdate
from app.core.changes import Topic
from app.core.pagination import Page
from app.core.permissions import Permission
from app.idempotency.dependencies import IdempotentWriteDep

router = APIRouter(tags=[Topic.BUSINESS])

CAN_MANAGE = [require_permission(Permission.MANAGE_BUSINESS)]


@router.get("/branches", dependencies=[require_permission(Permission.USE_ACCOUNT)])
def list_branches(context: ReadContext) -> Page[BranchRead]:
    branches = service.list_branches(context)
    return Page(items=[BranchRead.model_validate(branch) for branch in branches], next_cursor=None)


@router.post("/branches", status_code=201, dependencies=CAN_MANAGE)
def create_branch(write: IdempotentWriteDep, body: BranchCreate) -> BranchRead:
    context = write.begin()
    branch = service.create_branch(context, body=body)
    return write.store_response(BranchRead.model_validate(branch))


@router.patch("/branches/{id}", dependencies=CAN_MANAGE)
def update_branch(context: WriteContext, id: UUID, body: BranchUpdate) -> BranchRead:
    return BranchRead.model_validate(service.update_branch(context, branch_id=id, body=body))
