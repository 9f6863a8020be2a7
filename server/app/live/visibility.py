from app.core.changes import ChangeEvent, Topic
from app.core.context import Actor
from app.core.permissions import Permission

PERMISSIONS_BY_TOPIC = {
    Topic.BUSINESS: Permission.USE_ACCOUNT,
    Topic.MEMBERS: Permission.USE_ACCOUNT,
    Topic.NOTIFICATIONS: Permission.USE_ACCOUNT,
    Topic.CATALOGUE: Permission.BUILD_SLIPS,
    Topic.STOCK: Permission.BUILD_SLIPS,
    Topic.SLIPS: Permission.BUILD_SLIPS,
    Topic.CUSTOMERS: Permission.BUILD_SLIPS,
    Topic.SHIFTS: Permission.HANDLE_PAYMENTS,
    Topic.EXPENSES: Permission.MANAGE_EXPENSES,
    Topic.TRANSFERS: Permission.MANAGE_STOCK,
    Topic.STOCKTAKES: Permission.MANAGE_STOCK,
    Topic.PURCHASING: Permission.MANAGE_PURCHASING,
}


def is_change_visible(change: ChangeEvent, actor: Actor) -> bool:
    return (
        actor.has_permission(PERMISSIONS_BY_TOPIC[change.topic])
        and (change.branch_id is None or actor.has_branch(change.branch_id))
        and change.member_id in (None, actor.id)
    )
