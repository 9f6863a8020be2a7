from app.auth.attempts import limit_attempts
from app.auth.errors import InvalidPinError
from app.core.context import Actor, Context
from app.core.permissions import Permission
from app.core.security import verify_secret
from app.members.models import Member
from app.members.schemas import Approval


def verify_approval(context: Context, approval: Approval) -> Actor:
    """Return the manager or owner whose PIN `approval` holds."""
    member = context.get_record(Member, approval.member_id)
    approver = member.to_actor()
    approver.require_permission(Permission.APPROVE)
    with limit_attempts(context.session, f"pin:{member.id}"):
        if not verify_secret(context.settings, approval.pin, member.pin_hash) or not member.active:
            raise InvalidPinError(f"pin does not match that of member_id={member.id}")
    return approver
