from uuid import UUID

from sqlmodel import Field, Index

from app.audit.models import AuditAction
from app.core.context import Actor
from app.core.models import UUID_LIST, BusinessRecord, build_enum_type
from app.core.permissions import Role


class MemberAction(AuditAction):
    JOINED = "member.joined"
    UPDATED = "member.updated"
    PIN_SET = "member.pin_set"
    PASSWORD_CHANGED = "member.password_changed"
    PASSWORD_RESET = "member.password_reset"


class Member(BusinessRecord, table=True):
    __table_args__ = (Index(None, "business_id", "display_name"),)

    email: str = Field(unique=True)
    display_name: str
    role: Role = Field(sa_type=build_enum_type(Role))
    # An owner acts in every branch, whatever this holds.
    branch_ids: list[UUID] = Field(sa_type=UUID_LIST)
    active: bool = True
    password_hash: str
    pin_hash: str | None = None

    @property
    def has_pin(self) -> bool:
        return self.pin_hash is not None

    def to_actor(self) -> Actor:
        return Actor(self.id, self.display_name, self.role, frozenset(self.branch_ids))
