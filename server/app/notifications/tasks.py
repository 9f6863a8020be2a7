from datetime import UTC, datetime

from sqlalchemy import Engine
from sqlmodel import col, select

from app.core.database import bypass_row_security, open_session, set_business
from app.core.grouping import group_by
from app.core.settings import Settings
from app.gateways.interfaces import Gateways
from app.notifications.models import Notification

IS_UNSENT = col(Notification.sent_at).is_(None)


def deliver_pending_notifications(engine: Engine, _settings: Settings, gateways: Gateways) -> None:
    """Pass each stored alert to the push gateway, once for all of its recipients."""
    with open_session(engine) as session:
        with bypass_row_security(session):
            business_ids = set(session.exec(select(Notification.business_id).where(IS_UNSENT)))
        for business_id in business_ids:
            set_business(session, business_id)
            unsent = select(Notification).where(IS_UNSENT).with_for_update(skip_locked=True)
            groups = group_by(session.exec(unsent), lambda row: (row.title, row.body))
            for (title, body), notifications in groups.items():
                user_ids = [notification.member_id for notification in notifications]
                gateways.push.send(user_ids=user_ids, title=title, body=body)
                for notification in notifications:
                    notification.sent_at = datetime.now(UTC)
            session.commit()
