from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Engine
from sqlmodel import col, select
from typing_extensions import override

from app.core.changes import ChangeEvent, Topic, queue_change
from app.core.database import bypass_row_security, open_session
from app.gateways.interfaces import PushGateway
from app.members.models import Member


@dataclass(frozen=True)
class DatabasePushGateway(PushGateway):
    """Push without a vendor: it signals the members' open sockets through PostgreSQL.

    A phone then collects the stored notification, as it also does on resume and in the background.
    """

    engine: Engine

    @override
    def send(self, *, user_ids: Sequence[UUID], title: str, body: str) -> None:
        statement = select(Member.id, Member.business_id).where(col(Member.id).in_(user_ids))
        with open_session(self.engine) as session:
            with bypass_row_security(session):
                recipients = session.exec(statement).all()
            for member_id, business_id in recipients:
                change = ChangeEvent(
                    business_id=business_id, topic=Topic.NOTIFICATIONS, member_id=member_id
                )
                queue_change(session, change)
            session.commit()
