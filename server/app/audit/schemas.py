from datetime import date, datetime
from enum import StrEnum
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field

from app.audit.models import list_audit_actions
from app.core.pagination import PageQuery
from app.core.schemas import ApiModel, Name

# The start of `date.min` and the end of `date.max` overflow when converted to UTC.
FilterDate = Annotated[date, Field(gt=date.min, lt=date.max)]


class AuditQuery(PageQuery):
    actor: UUID | None = None
    entity: list[Name] = Field(default=[], max_length=50)
    start_date: FilterDate | None = None
    end_date: FilterDate | None = None


class AuditEventRead(ApiModel):
    id: UUID
    sequence: int
    actor: UUID
    actor_name: str
    action: str = Field(
        json_schema_extra=lambda schema: schema.update(enum=[*list_audit_actions()])
    )
    entity: str
    entity_id: UUID
    # An object, unless it was tampered with.
    payload: Any
    at: datetime
    prev_hash: str
    hash: str


class ChainFault(StrEnum):
    ALTERED_EVENT = "altered_event"
    # Events are missing before the first invalid one.
    MISSING_EVENTS = "missing_events"
    # The newest events were deleted, or the chain was recomputed.
    HEAD_MISMATCH = "head_mismatch"


class VerificationRead(ApiModel):
    valid: bool
    fault: ChainFault | None
    first_invalid_event_id: UUID | None
    # The events before the first invalid one.
    verified_count: int
    at: datetime
