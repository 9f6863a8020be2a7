"""Changes what a member may do: role, branches and active state."""

from collections.abc import Collection
from uuid import UUID

from sqlmodel import delete, select

from app.audit.service import apply_changes, record_event
from app.auth.sign_ins import end_member_sign_ins
from app.branches.access import get_active_branch
from app.branches.service import list_branches
from app.core.changes import Topic
from app.core.context import Context
from app.core.errors import InvalidInputError
from app.core.permissions import Permission, Role
from app.invites.models import Invite
from app.members.errors import LastOwnerError
from app.members.models import Member, MemberAction
from app.members.schemas import MemberUpdate


def update_member(context: Context, *, member_id: UUID, body: MemberUpdate) -> Member:
    member = context.get_record(Member, member_id)
    branch_ids = require_assignable_branches(
        context,
        role=body.role or member.role,
        branch_ids=member.branch_ids if body.branch_ids is None else body.branch_ids,
        assigned_ids=member.branch_ids,
    )
    changes = apply_changes(member, {**body.get_changes(), "branch_ids": branch_ids})
    if not changes:
        return member
    if not context.session.exec(select(Member.id).filter_by(role=Role.OWNER, active=True)).first():
        raise LastOwnerError(f"member_id={member.id} is the last active owner")
    revoke_stale_credentials(context, member)
    if id_change := changes.pop("branchIds", None):
        names = {branch.id: branch.name for branch in list_branches(context)}
        changes["branches"] = {key: [names[id] for id in ids] for key, ids in id_change.items()}
    record_event(
        context, MemberAction.UPDATED, member.id, name=member.display_name, changes=changes
    )
    context.publish_change(Topic.MEMBERS)
    return member


def require_assignable_branches(
    context: Context, *, role: Role, branch_ids: list[UUID], assigned_ids: Collection[UUID] = ()
) -> list[UUID]:
    """Return `branch_ids` without repeats. Those not in `assigned_ids` must be active."""
    if not branch_ids and role is not Role.OWNER:
        raise InvalidInputError(f"branchIds: role={role} needs a branch", field="branchIds")
    for branch_id in set(branch_ids).difference(assigned_ids):
        get_active_branch(context, branch_id)
    return list(dict.fromkeys(branch_ids))


def revoke_stale_credentials(context: Context, member: Member) -> None:
    """Drop the PIN, issued invites and sign-ins that `member` is no longer entitled to."""
    actor = member.to_actor()
    if not actor.has_permission(Permission.APPROVE):
        member.pin_hash = None
    if not member.active or not actor.has_permission(Permission.MANAGE_BUSINESS):
        context.session.exec(delete(Invite).filter_by(created_by=member.id))
    if not member.active:
        end_member_sign_ins(context.session, member_id=member.id)
