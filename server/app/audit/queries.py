from collections.abc import Sequence
from datetime import datetime, time

from sqlmodel import col, select

from app.audit.models import AuditEvent
from app.audit.schemas import AuditEventRead, AuditQuery
from app.core.context import Context
from app.core.pagination import Page, fetch_page
from app.members.names import load_member_names


def list_events(context: Context, *, query: AuditQuery) -> Page[AuditEventRead]:
    statement = select(AuditEvent)
    if query.actor:
        statement = statement.where(AuditEvent.actor == query.actor)
    if query.entity:
        statement = statement.where(col(AuditEvent.entity).in_(query.entity))
    if query.start_date:
        start = datetime.combine(query.start_date, time.min, context.time_zone)
        statement = statement.where(AuditEvent.at >= start)
    if query.end_date:
        end = datetime.combine(query.end_date, time.max, context.time_zone)
        statement = statement.where(AuditEvent.at <= end)
    events, next_cursor = fetch_page(
        context.session,
        statement,
        page=query,
        order_by=[AuditEvent.at, AuditEvent.sequence],
        descending=True,
    )
    return Page(items=read_events(context, events), next_cursor=next_cursor)


def read_events(context: Context, events: Sequence[AuditEvent]) -> list[AuditEventRead]:
    names = load_member_names(context, (event.actor for event in events))
    return [
        AuditEventRead(
            **event.model_dump(exclude={"payload"}),
            payload=event.payload,
            actor_name=names[event.actor],
        )
        for event in events
    ]
