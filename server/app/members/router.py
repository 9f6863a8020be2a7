from typing import Annotated

from fastapi import APIRouter, Query

from app.auth.dependencies import ReadContext, require_permission
from app.branches.schemas import BranchQuery
from app.core.changes import Topic
from app.core.pagination import Page
from app.core.permissions import Permission
from app.members import service
from app.members.schemas import ApproverRead, CurrentMemberRead

router = APIRouter(tags=[Topic.MEMBERS])


@router.get(
    "/members/me", tags=[Topic.BUSINESS], dependencies=[require_permission(Permission.USE_ACCOUNT)]
)
def get_current_member(context: ReadContext) -> CurrentMemberRead:
    return service.read_current_member(context)


@router.get("/approvers", dependencies=[require_permission(Permission.HANDLE_PAYMENTS)])
def list_approvers(
    context: ReadContext, query: Annotated[BranchQuery, Query()]
) -> Page[ApproverRead]:
    members = service.list_approvers(context, branch_id=query.branch_id)
    return Page(items=[ApproverRead.model_validate(member) for member in members], next_cursor=None)
