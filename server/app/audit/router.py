from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from app.audit import queries
from app.audit.models import AuditEvent
from app.audit.schemas import AuditEventRead, AuditQuery, VerificationRead
from app.audit.verification import verify_chain
from app.auth.dependencies import ReadContext, require_permission
from app.core.pagination import Page
from app.core.permissions import Permission

router = APIRouter(tags=["audit"], dependencies=[require_permission(Permission.VIEW_AUDIT_LOG)])


@router.get("/audit/events")
def list_audit_events(
    context: ReadContext, query: Annotated[AuditQuery, Query()]
) -> Page[AuditEventRead]:
    return queries.list_events(context, query=query)


@router.get("/audit/events/{id}")
def get_audit_event(context: ReadContext, id: UUID) -> AuditEventRead:
    return queries.read_events(context, [context.get_record(AuditEvent, id)])[0]


@router.get("/audit/verify")
def verify_audit_chain(context: ReadContext) -> VerificationRead:
    return verify_chain(context)
