"""Issues, revokes and accepts invites."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, delete, select

from app.audit.service import record_event
from app.auth.attempts import limit_attempts
from app.auth.service import begin_member_write
from app.businesses.service import get_business
from app.core.changes import Topic
from app.core.context import Context
from app.core.database import bypass_row_security
from app.core.security import hash_secret, hash_token
from app.core.settings import Settings
from app.invites.codes import GROUP_LENGTH, generate_invite_code, normalize_invite_code
from app.invites.errors import InvalidInviteError
from app.invites.models import Invite, InviteAction
from app.invites.schemas import AcceptInviteRequest, InviteCreate, IssuedInviteRead
from app.mail.service import queue_mail
from app.members.assignments import require_assignable_branches
from app.members.models import Member, MemberAction
from app.members.service import require_unused_email

INVITE_TTL_DAYS = 7
INVITE_MAIL_SUBJECT = "Join {business_name} on Thaan"
INVITE_MAIL_BODY = """\
{inviter_name} has invited you to join {business_name} as {role}.

Open the Thaan app, tap "I have an invite code" and type:

{code}

The code works once, for {ttl_days} days. After joining, you sign in with this e-mail address.
"""


def list_invites(context: Context) -> Sequence[Invite]:
    statement = select(Invite).where(Invite.expires_at > context.now)
    return context.session.exec(statement.order_by(col(Invite.expires_at).desc())).all()


def create_invite(context: Context, *, body: InviteCreate) -> IssuedInviteRead:
    """Issue and mail a code, which replaces any earlier one for the same address."""
    require_unused_email(context.session, body.email)
    code = generate_invite_code()
    invite = Invite(
        business_id=context.business_id,
        code_hash=hash_token(normalize_invite_code(code)),
        email=body.email,
        role=body.role,
        branch_ids=require_assignable_branches(context, role=body.role, branch_ids=body.branch_ids),
        created_by=context.actor.id,
        expires_at=context.now + timedelta(days=INVITE_TTL_DAYS),
    )
    context.session.exec(delete(Invite).filter_by(email=invite.email))
    context.session.add(invite)
    queue_invite_mail(context, invite=invite, code=code)
    record_event(context, InviteAction.CREATED, invite.id, name=invite.email, role=invite.role)
    context.publish_change(Topic.MEMBERS)
    return IssuedInviteRead(**invite.model_dump(), invite_code=code)


def queue_invite_mail(context: Context, *, invite: Invite, code: str) -> None:
    business_name = get_business(context).name
    queue_mail(
        context.session,
        business_id=context.business_id,
        recipient=invite.email,
        subject=INVITE_MAIL_SUBJECT.format(business_name=business_name),
        body=INVITE_MAIL_BODY.format(
            inviter_name=context.actor.display_name,
            business_name=business_name,
            role=invite.role,
            code=code,
            ttl_days=INVITE_TTL_DAYS,
        ),
        expires_at=invite.expires_at,
    )


def revoke_invite(context: Context, *, invite_id: UUID) -> None:
    invite = context.get_record(Invite, invite_id)
    context.session.delete(invite)
    record_event(context, InviteAction.REVOKED, invite.id, name=invite.email, role=invite.role)
    context.publish_change(Topic.MEMBERS)


def accept_invite(session: Session, settings: Settings, *, body: AcceptInviteRequest) -> Member:
    code = normalize_invite_code(body.invite_code)
    # Counting by the code's first group limits the guesses at each invite from all clients
    # together. Counting by address would lock out everyone behind one proxy or mobile carrier.
    with limit_attempts(session, f"invite:{code[:GROUP_LENGTH]}"):
        invite = get_invite_by_code(session, code)
    member = Member(
        business_id=invite.business_id,
        email=invite.email,
        display_name=body.display_name,
        role=invite.role,
        branch_ids=invite.branch_ids,
        password_hash=hash_secret(settings, body.password),
    )
    context = begin_member_write(session, settings, member=member)
    # The invite may have been used or revoked before the lock was taken.
    session.delete(get_invite_by_code(session, code))
    require_unused_email(session, member.email)
    session.add(member)
    record_event(
        context, MemberAction.JOINED, member.id, name=member.display_name, role=member.role
    )
    context.publish_change(Topic.MEMBERS)
    return member


def get_invite_by_code(session: Session, normalized_code: str) -> Invite:
    statement = select(Invite).where(
        Invite.code_hash == hash_token(normalized_code), Invite.expires_at > datetime.now(UTC)
    )
    with bypass_row_security(session):
        invite = session.exec(statement).first()
    if invite is None:
        message = "inviteCode is unknown, used, revoked or expired"
        raise InvalidInviteError(message, field="inviteCode")
    return invite
