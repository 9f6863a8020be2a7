"""Appends to the audit chain."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlmodel import Session, SQLModel, select

from app.audit.chain import compute_event_hash, compute_head_signature, has_valid_signature
from app.audit.models import AuditAction, AuditEvent, AuditHead
from app.core.context import Context

LOCK_AUDIT_HEAD = (
    select(AuditHead).with_for_update(key_share=True).execution_options(populate_existing=True)
)


def lock_business(session: Session) -> None:
    """Serialize the business's writes until commit. Call it before loading a row to change."""
    session.info["audit_head"] = session.exec(LOCK_AUDIT_HEAD).one()


def record_event(context: Context, action: AuditAction, entity_id: UUID, /, **payload: Any) -> None:
    """Append an event. `payload` holds the names and values to show; no secrets and no floats."""
    head: AuditHead = context.session.info["audit_head"]
    if context.approver:
        payload.update(approver_id=context.approver.id, approver_name=context.approver.display_name)
    event = AuditEvent(
        business_id=context.business_id,
        sequence=head.sequence + 1,
        actor=context.actor.id,
        action=action.value,
        entity=action.value.partition(".")[0],
        entity_id=entity_id,
        payload={to_camel(key): to_jsonable_python(value) for key, value in payload.items()},
        at=context.now,
        prev_hash=head.hash,
    )
    event.hash = compute_event_hash(event)
    # Signing a head that was tampered with would make the tampering verify.
    is_authentic = has_valid_signature(context.settings, head)
    head.sequence = event.sequence
    head.hash = event.hash
    if is_authentic:
        head.signature = compute_head_signature(context.settings, head)
    context.session.add(event)


def apply_changes(record: SQLModel, values: Mapping[str, Any]) -> dict[str, dict[str, Any]]:
    """Set `values` on `record`, and return `{field: {old, new}}` for an event's `changes`."""
    changes = {}
    for field, new_value in values.items():
        old_value = getattr(record, field)
        if old_value != new_value:
            setattr(record, field, new_value)
            changes[to_camel(field)] = {"old": old_value, "new": new_value}
    return changes
