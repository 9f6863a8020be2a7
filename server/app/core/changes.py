"""Change events, which PostgreSQL delivers to every API worker when a transaction commits."""

from enum import StrEnum
from uuid import UUID

from pydantic import ConfigDict
from sqlalchemy import event, text
from sqlmodel import Session

from app.core.schemas import ApiModel

CHANGE_CHANNEL = "thaan_changes"
NOTIFY_CHANGES = text(
    "SELECT pg_notify(:channel, payload) FROM unnest(CAST(:payloads AS text[])) AS payload"
)


class Topic(StrEnum):
    """What changed. Topics are also the routes' OpenAPI tags.

    On an event, the app refetches each query whose route is tagged with the topic.
    """

    BUSINESS = "business"
    MEMBERS = "members"
    CATALOGUE = "catalogue"
    STOCK = "stock"
    SLIPS = "slips"
    SHIFTS = "shifts"
    CUSTOMERS = "customers"
    EXPENSES = "expenses"
    TRANSFERS = "transfers"
    STOCKTAKES = "stocktakes"
    PURCHASING = "purchasing"
    NOTIFICATIONS = "notifications"


class ChangeEvent(ApiModel):
    model_config = ConfigDict(frozen=True)

    business_id: UUID
    topic: Topic
    # None addresses every branch, or every member.
    branch_id: UUID | None = None
    member_id: UUID | None = None


def queue_change(session: Session, change: ChangeEvent) -> None:
    session.info.setdefault("changes", set()).add(change)


@event.listens_for(Session, "before_commit")
def notify_changes(session: Session) -> None:
    if changes := session.info.pop("changes", None):
        payloads = [change.model_dump_json() for change in changes]
        parameters = {"channel": CHANGE_CHANNEL, "payloads": payloads}
        session.connection().execute(NOTIFY_CHANGES, parameters)
