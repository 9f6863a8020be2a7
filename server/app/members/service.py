from sqlmodel import Session, select

from app.branches.schemas import BranchRead
from app.branches.service import list_branches
from app.businesses.service import read_business
from app.core.context import Context
from app.core.database import bypass_row_security
from app.core.permissions import PERMISSIONS_BY_ROLE
from app.members.errors import EmailTakenError
from app.members.models import Member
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
