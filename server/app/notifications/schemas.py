from datetime import datetime
from uuid import UUID

from app.catalogue.models import Unit
from app.core.pagination import PageQuery
from app.core.schemas import ApiModel, DecimalString, Name, RequestModel


class DeviceToken(RequestModel):
    token: Name


class DeviceRead(ApiModel):
    id: UUID
    token: str


class NotificationQuery(PageQuery):
    unread_only: bool = False


class NotificationsMarkedRead(RequestModel):
    # Without it, all of the member's notifications are marked.
    notification_id: UUID | None = None


class NotificationRead(ApiModel):
    id: UUID
    title: str
    body: str
    branch_id: UUID
    branch_name: str
    variant_id: UUID
    item_name: str
    unit: Unit
    qty: DecimalString
    at: datetime
    read_at: datetime | None
