"""Confirms, changes and resets passwords."""

import secrets
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, delete, select

from app.audit.service import record_event
from app.auth.attempts import limit_attempts, record_attempt
from app.auth.errors import InvalidResetCodeError, WrongPasswordError
from app.auth.models import PasswordReset
from app.auth.schemas import RESET_CODE_LENGTH, ResetPasswordRequest
from app.auth.service import begin_member_write
from app.auth.sign_ins import end_member_sign_ins
from app.core.changes import Topic
from app.core.context import Context
from app.core.database import set_business
from app.core.security import hash_secret, verify_secret
from app.core.settings import Settings
from app.mail.service import queue_mail
from app.members.models import Member, MemberAction
from app.members.service import find_member_by_email

RESET_CODE_TTL_MINUTES = 30
RESET_MAIL_SUBJECT = "Your Thaan password code"
RESET_MAIL_BODY = """\
Type this code into Thaan to choose a new password:

{code}

It works once, for {ttl_minutes} minutes. Don't give it to anyone.
If you didn't ask for it, ignore this mail. Your password has not changed.
"""


def confirm_password(context: Context, password: str) -> None:
    """Check the actor's `password`, under the limit on sign-ins. Call before the business lock."""
    member = context.get_record(Member, context.actor.id)
    with limit_attempts(context.session, f"login:{member.email}"):
        if not verify_secret(context.settings, password, member.password_hash):
            message = f"password does not match that of member_id={member.id}"
            raise WrongPasswordError(message, field="password")


def change_password(context: Context, *, password_hash: str, sign_in_id: UUID) -> None:
    replace_password(context, password_hash=password_hash, action=MemberAction.PASSWORD_CHANGED)
    end_member_sign_ins(context.session, member_id=context.actor.id, except_id=sign_in_id)


def request_password_reset(session: Session, settings: Settings, *, email: str) -> None:
    """Mail a code to an active member. Any other `email` gets the same limit and the same hash."""
    record_attempt(session, f"reset-request:{email}")
    code = str(secrets.randbelow(10**RESET_CODE_LENGTH)).zfill(RESET_CODE_LENGTH)
    code_hash = hash_secret(settings, code)
    member = find_active_member(session, email)
    if member is None:
        return
    reset = PasswordReset(
        business_id=member.business_id,
        member_id=member.id,
        code_hash=code_hash,
        expires_at=datetime.now(UTC) + timedelta(minutes=RESET_CODE_TTL_MINUTES),
    )
    session.add(reset)
    queue_mail(
        session,
        business_id=member.business_id,
        recipient=member.email,
        subject=RESET_MAIL_SUBJECT,
        body=RESET_MAIL_BODY.format(code=code, ttl_minutes=RESET_CODE_TTL_MINUTES),
        expires_at=reset.expires_at,
    )


def reset_password(session: Session, settings: Settings, *, body: ResetPasswordRequest) -> Member:
    with limit_attempts(session, f"reset:{body.email}"):
        member = find_active_member(session, body.email)
        code_hash = find_reset_code_hash(session, member.id) if member else None
        if not verify_secret(settings, body.code, code_hash) or member is None:
            raise InvalidResetCodeError("code is wrong, used or expired", field="code")
    password_hash = hash_secret(settings, body.new_password)
    context = begin_member_write(session, settings, member=member)
    if find_reset_code_hash(session, member.id) != code_hash:
        raise InvalidResetCodeError("code was used by a concurrent request", field="code")
    replace_password(context, password_hash=password_hash, action=MemberAction.PASSWORD_RESET)
    end_member_sign_ins(session, member_id=member.id)
    return member


def replace_password(context: Context, *, password_hash: str, action: MemberAction) -> None:
    member = context.get_record(Member, context.actor.id)
    member.password_hash = password_hash
    context.session.exec(delete(PasswordReset).filter_by(member_id=member.id))
    record_event(context, action, member.id, name=member.display_name)
    context.publish_change(Topic.MEMBERS)


def find_active_member(session: Session, email: str) -> Member | None:
    """Find the active member with `email`, and confine `session` to that member's business."""
    member = find_member_by_email(session, email)
    if member is None or not member.active:
        return None
    set_business(session, member.business_id)
    return member


def find_reset_code_hash(session: Session, member_id: UUID) -> str | None:
    """Return the hash of the newest unexpired code, which is the only valid one."""
    return session.exec(
        select(PasswordReset.code_hash)
        .where(PasswordReset.member_id == member_id, PasswordReset.expires_at > datetime.now(UTC))
        .order_by(col(PasswordReset.expires_at).desc())
    ).first()
