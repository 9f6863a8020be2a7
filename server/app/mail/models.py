from datetime import datetime

from sqlmodel import Field

from app.core.models import BusinessRecord


class PendingMail(BusinessRecord, table=True):
    """A mail to send. Its body holds a code, so the row is deleted once it is sent or expires."""

    __tablename__ = "pending_mail"

    recipient: str
    subject: str
    body: str
    attempt_count: int = 0
    next_attempt_at: datetime = Field(index=True)
    expires_at: datetime
