from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select, update

from app.core.context import Context
from app.core.errors import NotFoundError
from app.core.pagination import Page, fetch_page
from app.notifications.models import Device, Notification
from app.notifications.schemas import NotificationQuery, NotificationRead

# A phone that was off for long shows this many. The rest are in the app's list.
MAX_COLLECTED_COUNT = 10


def list_notifications(context: Context, *, query: NotificationQuery) -> Page[NotificationRead]:
    statement = select(Notification).filter_by(member_id=context.actor.id)
    if query.unread_only:
        statement = statement.filter_by(read_at=None)
    notifications, next_cursor = fetch_page(
        context.session, statement, page=query, order_by=[Notification.sequence], descending=True
    )
    items = [NotificationRead.model_validate(notification) for notification in notifications]
    return Page(items=items, next_cursor=next_cursor)


def mark_notifications_read(context: Context, *, notification_id: UUID | None) -> None:
    statement = update(Notification).filter_by(member_id=context.actor.id, read_at=None)
    if notification_id:
        statement = statement.filter_by(id=notification_id)
    context.session.exec(statement.values(read_at=context.now))


def find_device(context: Context, token: str) -> Device | None:
    statement = select(Device).filter_by(token=token, member_id=context.actor.id)
    return context.session.exec(statement).first()


def register_device(context: Context, *, token: str) -> Device:
    device = find_device(context, token) or Device(
        business_id=context.business_id, member_id=context.actor.id, token=token
    )
    context.session.add(device)
    return device


def collect_notifications(context: Context, *, token: str) -> Sequence[Notification]:
    """Return the unread notifications that the device has not yet been given, newest first."""
    device = find_device(context, token)
    if device is None:
        raise NotFoundError("no device is registered with this token")
    notifications = context.session.exec(
        select(Notification)
        .filter_by(member_id=context.actor.id, read_at=None)
        .where(Notification.sequence > device.collected_sequence)
        .order_by(col(Notification.sequence).desc())
        .limit(MAX_COLLECTED_COUNT)
    ).all()
    if notifications:
        device.collected_sequence = notifications[0].sequence
    return notifications
