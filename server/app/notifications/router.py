from typing import Annotated

from fastapi import APIRouter, Query

from app.auth.dependencies import ReadContext, WriteContext, require_permission
from app.core.changes import Topic
from app.core.pagination import Page
from app.core.permissions import Permission
from app.notifications import service
from app.notifications.schemas import (
    DeviceRead,
    DeviceToken,
    NotificationQuery,
    NotificationRead,
    NotificationsMarkedRead,
)

router = APIRouter(
    tags=[Topic.NOTIFICATIONS], dependencies=[require_permission(Permission.USE_ACCOUNT)]
)


@router.get("/notifications")
def list_notifications(
    context: ReadContext, query: Annotated[NotificationQuery, Query()]
) -> Page[NotificationRead]:
    return service.list_notifications(context, query=query)


@router.post("/notifications/read", status_code=204)
def mark_notifications_read(context: WriteContext, body: NotificationsMarkedRead) -> None:
    service.mark_notifications_read(context, notification_id=body.notification_id)


@router.post("/notifications/collect")
def collect_notifications(context: WriteContext, body: DeviceToken) -> Page[NotificationRead]:
    notifications = service.collect_notifications(context, token=body.token)
    items = [NotificationRead.model_validate(notification) for notification in notifications]
    return Page(items=items, next_cursor=None)


@router.put("/devices")
def register_device(context: WriteContext, body: DeviceToken) -> DeviceRead:
    return DeviceRead.model_validate(service.register_device(context, token=body.token))
