from sqlmodel import select

from app.audit.models import AuditEvent


def get_last_event(session):
    """Return `(action, payload)` of the newest audit event of the session's business."""
    statement = select(AuditEvent.action, AuditEvent.payload).order_by(AuditEvent.sequence.desc())
    return tuple(session.exec(statement).first())


def get_event_payload(session, action):
    """Return the payload of the business's only event with `action`."""
    return session.exec(select(AuditEvent.payload).filter_by(action=action)).one()
