"""Change events, which PostgreSQL delivers to every API worker when a transaction commits."""

from enum import StrEnum
from uuid import UUID

from pydantic import ConfigDict
from sqlalchemy import bindparam, event, func, select
from sqlmodel import Session

from app.core.models import TEXT_LIST
from app.core.schemas import ApiModel

CHANGE_CHANNEL = "thaan_changes"
NOTIFY_CHANGES = select(
    func.pg_notify(CHANGE_CHANNEL, func.unnest(bindparam("payloads", type_=TEXT_LIST)))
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


def pop_change_payloads(session: Session) -> list[str]:
    return [change.model_dump_json() for change in session.info.pop("changes", ())]


@event.listens_for(Session, "before_commit")
def notify_changes(session: Session) -> None:
    if payloads := pop_change_payloads(session):
        session.connection().execute(NOTIFY_CHANGES, {"payloads": payloads})
