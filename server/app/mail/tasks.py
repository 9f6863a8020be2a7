"""Delivers queued mail, at least once each."""

import logging
from datetime import UTC, datetime, timedelta

from sqlalchemy import Engine
from sqlmodel import Session, col, select

from app.core.database import bypass_row_security, open_session, set_business
from app.core.settings import Settings
from app.gateways.interfaces import Gateways, MailGateway
from app.mail.models import PendingMail

RETRY_DELAYS_SECONDS = (10, 30, 60, 300)

logger = logging.getLogger(__name__)


def deliver_pending_mail(engine: Engine, _settings: Settings, gateways: Gateways) -> None:
    started_at = datetime.now(UTC)
    with open_session(engine) as session:
        while mail := lock_next_mail(session, due_at=started_at):
            set_business(session, mail.business_id)
            deliver_mail(session, gateways.mail, mail)
            session.commit()


def lock_next_mail(session: Session, *, due_at: datetime) -> PendingMail | None:
    """Lock one due mail of any business, skipping those that another worker is sending."""
    statement = (
        select(PendingMail)
        .where(PendingMail.next_attempt_at <= due_at, PendingMail.expires_at > due_at)
        .order_by(col(PendingMail.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    with bypass_row_security(session):
        return session.exec(statement).first()


def deliver_mail(session: Session, gateway: MailGateway, mail: PendingMail) -> None:
    try:
        gateway.send(recipient=mail.recipient, subject=mail.subject, body=mail.body)
    except Exception:
        # Any failure is retried later, so that one mail never blocks later ones.
        delay_index = min(mail.attempt_count, len(RETRY_DELAYS_SECONDS) - 1)
        delay = timedelta(seconds=RETRY_DELAYS_SECONDS[delay_index])
        mail.attempt_count += 1
        mail.next_attempt_at = datetime.now(UTC) + delay
        logger.exception("mail_id=%s failed at attempt_count=%d", mail.id, mail.attempt_count)
    else:
        session.delete(mail)
