from uuid import UUID

from fastapi import APIRouter

from app.auth.dependencies import PUBLIC, ReadContext, WriteContext, require_permission
from app.auth.schemas import TokenPair
from app.auth.sign_ins import start_sign_in
from app.core.changes import Topic
from app.core.dependencies import SessionDep, SettingsDep
from app.core.pagination import Page
from app.core.permissions import Permission
from app.invites import service
from app.invites.schemas import AcceptInviteRequest, InviteCreate, InviteRead, IssuedInviteRead

router = APIRouter(tags=[Topic.MEMBERS])

CAN_MANAGE = [require_permission(Permission.MANAGE_BUSINESS)]


# Not an idempotent write, whose stored response would keep the code. A repeat replaces the invite.
@router.post("/auth/invite", status_code=201, dependencies=CAN_MANAGE)
def create_invite(context: WriteContext, body: InviteCreate) -> IssuedInviteRead:
    return service.create_invite(context, body=body)


@router.post("/auth/accept-invite", status_code=201, dependencies=[PUBLIC])
def accept_invite(
    session: SessionDep, settings: SettingsDep, body: AcceptInviteRequest
) -> TokenPair:
    member = service.accept_invite(session, settings, body=body)
    return start_sign_in(session, settings, member=member)


@router.get("/invites", dependencies=CAN_MANAGE)
def list_invites(context: ReadContext) -> Page[InviteRead]:
    invites = service.list_invites(context)
    return Page(items=[InviteRead.model_validate(invite) for invite in invites], next_cursor=None)


@router.delete("/invites/{id}", status_code=204, dependencies=CAN_MANAGE)
def revoke_invite(context: WriteContext, id: UUID) -> None:
    service.revoke_invite(context, invite_id=id)
