from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.auth import passwords
from app.auth.dependencies import (
    ClaimsDep,
    ReadContext,
    WriteContext,
    begin_write,
    require_permission,
)
from app.auth.schemas import ChangePasswordRequest
from app.branches.schemas import BranchQuery
from app.core.changes import Topic
from app.core.pagination import Page
from app.core.permissions import Permission
from app.core.security import hash_secret
from app.members import assignments, service
from app.members.schemas import ApproverRead, CurrentMemberRead, MemberRead, MemberUpdate, PinUpdate

router = APIRouter(tags=[Topic.MEMBERS])

CAN_USE_ACCOUNT = [require_permission(Permission.USE_ACCOUNT)]
CAN_MANAGE = [require_permission(Permission.MANAGE_BUSINESS)]


@router.get("/members/me", tags=[Topic.BUSINESS], dependencies=CAN_USE_ACCOUNT)
def get_current_member(context: ReadContext) -> CurrentMemberRead:
    return service.read_current_member(context)


@router.put("/members/me/pin", dependencies=[require_permission(Permission.APPROVE)])
def set_pin(context: ReadContext, body: PinUpdate) -> MemberRead:
    passwords.confirm_password(context, body.password)
    pin_hash = hash_secret(context.settings, body.pin)
    return MemberRead.model_validate(service.set_pin(begin_write(context), pin_hash=pin_hash))


@router.put("/members/me/password", status_code=204, dependencies=CAN_USE_ACCOUNT)
def change_password(context: ReadContext, claims: ClaimsDep, body: ChangePasswordRequest) -> None:
    passwords.confirm_password(context, body.password)
    password_hash = hash_secret(context.settings, body.new_password)
    passwords.change_password(
        begin_write(context), password_hash=password_hash, sign_in_id=claims.sign_in_id
    )


@router.get("/members", dependencies=CAN_MANAGE)
def list_members(context: ReadContext) -> Page[MemberRead]:
    members = service.list_members(context)
    return Page(items=[MemberRead.model_validate(member) for member in members], next_cursor=None)


@router.patch("/members/{id}", dependencies=CAN_MANAGE)
def update_member(context: WriteContext, id: UUID, body: MemberUpdate) -> MemberRead:
    return MemberRead.model_validate(assignments.update_member(context, member_id=id, body=body))


@router.get("/approvers", dependencies=[require_permission(Permission.HANDLE_PAYMENTS)])
def list_approvers(
    context: ReadContext, query: Annotated[BranchQuery, Query()]
) -> Page[ApproverRead]:
    members = service.list_approvers(context, branch_id=query.branch_id)
    return Page(items=[ApproverRead.model_validate(member) for member in members], next_cursor=None)
