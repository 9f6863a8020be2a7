from datetime import UTC, datetime
from uuid import UUID

from sqlmodel import Session

from app.mail.models import PendingMail


def queue_mail(
    session: Session,
    *,
    business_id: UUID,
    recipient: str,
    subject: str,
    body: str,
    expires_at: datetime,
) -> None:
    """Store a plain-text mail, which the worker sends if the transaction commits."""
    mail = PendingMail(
        business_id=business_id,
        recipient=recipient,
        # A name in `subject` can hold a line break, which a header cannot.
        subject=" ".join(subject.split()),
        body=body,
        next_attempt_at=datetime.now(UTC),
        expires_at=expires_at,
    )
    session.add(mail)
