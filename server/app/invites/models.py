from datetime import datetime
from uuid import UUID

from sqlmodel import Field, UniqueConstraint

from app.audit.models import AuditAction
from app.core.models import UUID_LIST, BusinessRecord, build_enum_type, build_foreign_key
from app.core.permissions import Role


class InviteAction(AuditAction):
    CREATED = "invite.created"
    REVOKED = "invite.revoked"


class Invite(BusinessRecord, table=True):
    """An offer to join a business. Accepting, revoking or replacing it deletes the row."""

    __table_args__ = (
        UniqueConstraint("business_id", "email"),
        build_foreign_key("created_by", "member"),
    )

    code_hash: str = Field(unique=True)
    email: str
    role: Role = Field(sa_type=build_enum_type(Role))
    branch_ids: list[UUID] = Field(sa_type=UUID_LIST)
    created_by: UUID
    expires_at: datetime
