from sqlmodel import select

from app.audit.models import AuditEvent


def get_last_event(session):
    """Return `(action, payload)` of the newest audit event of the session's business."""
    statement = select(AuditEvent.action, AuditEvent.payload).order_by(AuditEvent.sequence.desc())
    return tuple(session.exec(statement).first())
