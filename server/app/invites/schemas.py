from datetime import datetime
from uuid import UUID

from pydantic import Field

from app.core.permissions import Role
from app.core.schemas import ApiModel, Email, Name, RequestModel
from app.members.schemas import BranchIds, NewPassword


class InviteCreate(RequestModel):
    email: Email
    role: Role
    branch_ids: BranchIds = Field(default=[], description="At least one, except for an owner.")


class AcceptInviteRequest(RequestModel):
    invite_code: Name
    password: NewPassword
    display_name: Name


class InviteRead(ApiModel):
    id: UUID
    email: str
    role: Role
    branch_ids: list[UUID]
    expires_at: datetime


class IssuedInviteRead(InviteRead):
    """The only response that holds the code, of which the server keeps just a hash."""

    invite_code: str
