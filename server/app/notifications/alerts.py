"""Creates low-stock alerts, once per variant, branch and day."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, select

from app.branches.models import Branch
from app.catalogue.items import Item
from app.catalogue.models import Unit
from app.core.changes import ChangeEvent, Topic, queue_change
from app.core.context import Context
from app.core.permissions import Role
from app.members.models import Member
from app.notifications.models import Notification


def create_low_stock_alerts(
    context: Context, *, branch_id: UUID, low_items: Sequence[tuple[Item, Decimal]]
) -> None:
    """Alert for each of `low_items`, given with its remaining quantity."""
    if not low_items:
        return
    alerted_today = select(Notification.variant_id).where(
        col(Notification.variant_id).in_([item.variant.id for item, _ in low_items]),
        Notification.branch_id == branch_id,
        Notification.business_date == context.today,
    )
    alerted_ids = set(context.session.exec(alerted_today))
    new_items = [(item, qty) for item, qty in low_items if item.variant.id not in alerted_ids]
    if not new_items:
        return
    branch = context.get_record(Branch, branch_id)
    for member_id in list_recipient_ids(context, branch_id):
        context.session.add_all(
            build_notification(context, member_id, branch, item, qty) for item, qty in new_items
        )
        change = ChangeEvent(
            business_id=context.business_id, topic=Topic.NOTIFICATIONS, member_id=member_id
        )
        queue_change(context.session, change)


def list_recipient_ids(context: Context, branch_id: UUID) -> list[UUID]:
    """Return the branch's managers, or the owners if it has none."""
    members = context.session.exec(select(Member).where(col(Member.active))).all()
    manager_ids = [
        member.id
        for member in members
        if member.role is Role.MANAGER and branch_id in member.branch_ids
    ]
    return manager_ids or [member.id for member in members if member.role is Role.OWNER]


def build_notification(
    context: Context, member_id: UUID, branch: Branch, item: Item, qty: Decimal
) -> Notification:
    unit_suffix = " m" if item.product.unit is Unit.METER else ""
    return Notification(
        business_id=context.business_id,
        member_id=member_id,
        title=f"Low stock: {item.name}",
        body=f"{qty.normalize():f}{unit_suffix} left at {branch.name}",
        branch_id=branch.id,
        branch_name=branch.name,
        variant_id=item.variant.id,
        item_name=item.name,
        unit=item.product.unit,
        qty=qty,
        at=context.now,
        business_date=context.today,
    )
