from fastapi import APIRouter

from app.auth.dependencies import ReadContext, WriteContext, require_permission
from app.branches import service
from app.branches.schemas import BranchCreate, BranchRead
from app.core.changes import Topic
from app.core.pagination import Page
from app.core.permissions import Permission

router = APIRouter(tags=[Topic.BUSINESS])


@router.get("/branches", dependencies=[require_permission(Permission.USE_ACCOUNT)])
def list_branches(context: ReadContext) -> Page[BranchRead]:
    branches = service.list_branches(context)
    return Page(items=[BranchRead.model_validate(branch) for branch in branches], next_cursor=None)


@router.post(
    "/branches", status_code=201, dependencies=[require_permission(Permission.MANAGE_BUSINESS)]
)
def create_branch(context: WriteContext, body: BranchCreate) -> BranchRead:
    return BranchRead.model_validate(service.create_branch(context, body=body))
