from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import BigInteger, Field, Index, SQLModel, UniqueConstraint

from app.core.models import APPEND_ONLY, BusinessRecord, build_foreign_key


class AuditAction(StrEnum):
    """Base of each domain's actions. A value is `<entity>.<past tense verb>`."""


def list_audit_actions() -> list[str]:
    return sorted(action.value for actions in AuditAction.__subclasses__() for action in actions)


class AuditEvent(BusinessRecord, table=True):
    __tablename__ = "audit_event"
    __table_args__ = (
        UniqueConstraint("business_id", "sequence"),
        Index(None, "business_id", "at", "sequence"),
        Index(None, "entity", "at"),
        Index(None, "actor", "at"),
        build_foreign_key("actor", "member"),
        APPEND_ONLY,
    )

    sequence: int = Field(sa_type=BigInteger)
    actor: UUID
    action: str
    entity: str
    entity_id: UUID
    payload: dict[str, Any] = Field(sa_type=JSONB)
    at: datetime
    prev_hash: str
    hash: str = ""


class AuditHead(SQLModel, table=True):
    """The end of a business's audit chain. Its row lock serializes the business's writes."""

    __tablename__ = "audit_head"

    business_id: UUID = Field(foreign_key="business.id", primary_key=True)
    sequence: int = Field(default=0, sa_type=BigInteger)
    hash: str = ""
    signature: str = ""
