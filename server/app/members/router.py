from fastapi import APIRouter

from app.auth.dependencies import ReadContext, require_permission
from app.core.changes import Topic
from app.core.permissions import Permission
from app.members import service
from app.members.schemas import CurrentMemberRead

router = APIRouter(tags=[Topic.MEMBERS])


@router.get(
    "/members/me", tags=[Topic.BUSINESS], dependencies=[require_permission(Permission.USE_ACCOUNT)]
)
def get_current_member(context: ReadContext) -> CurrentMemberRead:
    return service.read_current_member(context)
