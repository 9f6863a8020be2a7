from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from app.audit.service import record_event
from app.branches.access import get_branch
from app.branches.schemas import BranchRead
from app.branches.service import list_branches
from app.businesses.service import read_business
from app.core.changes import Topic
from app.core.context import Context
from app.core.database import bypass_row_security
from app.core.permissions import PERMISSIONS_BY_ROLE, Permission
from app.members.errors import EmailTakenError
from app.members.models import Member, MemberAction
from app.members.schemas import CurrentMemberRead, MemberRead


def find_member_by_email(session: Session, email: str) -> Member | None:
    with bypass_row_security(session):
        return session.exec(select(Member).where(Member.email == email)).first()


def require_unused_email(session: Session, email: str) -> None:
    if find_member_by_email(session, email):
        raise EmailTakenError("email already belongs to a member", field="email")


def read_current_member(context: Context) -> CurrentMemberRead:
    member = MemberRead.model_validate(context.get_record(Member, context.actor.id))
    branches = list_branches(context)
    return CurrentMemberRead(
        **member.model_dump(exclude={"branch_ids"}),
        branch_ids=[branch.id for branch in branches if context.actor.has_branch(branch.id)],
        permissions=sorted(PERMISSIONS_BY_ROLE[member.role]),
        business=read_business(context),
        branches=[BranchRead.model_validate(branch) for branch in branches],
    )


def list_members(context: Context) -> Sequence[Member]:
    return context.session.exec(select(Member).order_by(Member.display_name)).all()


def set_pin(context: Context, *, pin_hash: str) -> Member:
    member = context.get_record(Member, context.actor.id)
    member.pin_hash = pin_hash
    record_event(context, MemberAction.PIN_SET, member.id, name=member.display_name)
    context.publish_change(Topic.MEMBERS)
    return member


def list_approvers(context: Context, *, branch_id: UUID) -> list[Member]:
    """List the managers and owners whose PIN can approve an action in `branch_id`."""
    branch = get_branch(context, branch_id)
    statement = select(Member).where(col(Member.active), col(Member.pin_hash).is_not(None))
    return [
        member
        for member in context.session.exec(statement.order_by(Member.display_name))
        if member.to_actor().has_permission(Permission.APPROVE)
        and member.to_actor().has_branch(branch.id)
    ]
