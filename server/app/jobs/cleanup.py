"""Deletes rows that have expired."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import Engine
from sqlmodel import col, delete

from app.auth.attempts import ATTEMPT_WINDOW_MINUTES
from app.auth.models import AuthAttempt, PasswordReset, SignIn
from app.core.database import bypass_row_security, open_session
from app.core.settings import Settings
from app.gateways.interfaces import Gateways
from app.idempotency.models import IdempotencyRecord
from app.invites.models import Invite
from app.mail.models import PendingMail

IDEMPOTENCY_RETENTION = timedelta(days=90)


def delete_expired_records(engine: Engine, _settings: Settings, _gateways: Gateways) -> None:
    now = datetime.now(UTC)
    attempt_cutoff = now - timedelta(minutes=ATTEMPT_WINDOW_MINUTES)
    idempotency_cutoff = now - IDEMPOTENCY_RETENTION
    statements = [
        delete(SignIn).where(col(SignIn.expires_at) <= now),
        delete(Invite).where(col(Invite.expires_at) <= now),
        delete(PasswordReset).where(col(PasswordReset.expires_at) <= now),
        delete(PendingMail).where(col(PendingMail.expires_at) <= now),
        delete(AuthAttempt).where(col(AuthAttempt.at) <= attempt_cutoff),
        delete(IdempotencyRecord).where(col(IdempotencyRecord.created_at) <= idempotency_cutoff),
    ]
    with open_session(engine) as session:
        for statement in statements:
            with bypass_row_security(session):
                session.exec(statement)
            session.commit()
