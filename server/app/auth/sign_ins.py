"""Issues, checks, rotates and revokes the tokens of a sign-in."""

from datetime import UTC, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import Session, bindparam, col, delete, or_, select

from app.auth.models import SignIn
from app.auth.schemas import TokenPair
from app.businesses.models import Business
from app.core.context import Actor, Context
from app.core.database import bypass_row_security, set_business
from app.core.errors import NotAuthenticatedError
from app.core.security import AccessClaims, encode_access_token, generate_token, hash_token
from app.core.settings import Settings
from app.members.models import Member

# Selects columns, so that no entity loaded before the business lock stays in the session.
SELECT_SIGNED_IN_MEMBER = (
    select(col(Member.display_name), col(Member.role), col(Member.branch_ids), Business.time_zone)
    .join(Business, col(Business.id) == Member.business_id)
    .join(SignIn, col(SignIn.member_id) == Member.id)
    .where(SignIn.id == bindparam("sign_in_id"), col(Member.active))
)


def load_context(session: Session, settings: Settings, claims: AccessClaims) -> Context:
    """Read the caller's role, branches and active state as they are now."""
    set_business(session, claims.business_id)
    row = session.exec(SELECT_SIGNED_IN_MEMBER, params={"sign_in_id": claims.sign_in_id}).first()
    if row is None:
        raise NotAuthenticatedError(f"member_id={claims.sub} is signed out or deactivated")
    display_name, role, branch_ids, time_zone = row
    return Context(
        session=session,
        settings=settings,
        business_id=claims.business_id,
        time_zone=ZoneInfo(time_zone),
        actor=Actor(claims.sub, display_name, role, frozenset(branch_ids)),
        now=datetime.now(UTC),
    )


def start_sign_in(session: Session, settings: Settings, *, member: Member) -> TokenPair:
    refresh_token = generate_token()
    sign_in = SignIn(
        business_id=member.business_id,
        member_id=member.id,
        token_hash=hash_token(refresh_token),
        expires_at=compute_expiry(settings),
    )
    session.add(sign_in)
    return build_token_pair(settings, member, sign_in, refresh_token)


def refresh_sign_in(session: Session, settings: Settings, *, refresh_token: str) -> TokenPair:
    sign_in = lock_sign_in(session, refresh_token)
    if sign_in is None or sign_in.expires_at <= datetime.now(UTC):
        raise NotAuthenticatedError("refresh_token is unknown or expired")
    member = session.get_one(Member, (sign_in.member_id, sign_in.business_id))
    if not member.active:
        raise NotAuthenticatedError(f"member_id={member.id} is deactivated")
    next_token = generate_token()
    sign_in.previous_token_hash = hash_token(refresh_token)
    sign_in.token_hash = hash_token(next_token)
    sign_in.expires_at = compute_expiry(settings)
    return build_token_pair(settings, member, sign_in, next_token)


def end_sign_in(session: Session, *, refresh_token: str) -> None:
    if sign_in := lock_sign_in(session, refresh_token):
        session.delete(sign_in)


def end_member_sign_ins(
    session: Session, *, member_id: UUID, except_id: UUID | None = None
) -> None:
    session.exec(delete(SignIn).filter_by(member_id=member_id).where(col(SignIn.id) != except_id))


def lock_sign_in(session: Session, refresh_token: str) -> SignIn | None:
    """Lock the sign-in of `refresh_token`, and confine `session` to its business."""
    token_hash = hash_token(refresh_token)
    has_token = or_(SignIn.token_hash == token_hash, SignIn.previous_token_hash == token_hash)
    with bypass_row_security(session):
        sign_in = session.exec(select(SignIn).where(has_token).with_for_update()).first()
    if sign_in:
        set_business(session, sign_in.business_id)
    return sign_in


def compute_expiry(settings: Settings) -> datetime:
    return datetime.now(UTC) + timedelta(days=settings.refresh_token_ttl_days)


def build_token_pair(
    settings: Settings, member: Member, sign_in: SignIn, refresh_token: str
) -> TokenPair:
    claims = AccessClaims(
        sub=member.id,
        business_id=member.business_id,
        sign_in_id=sign_in.id,
        role=member.role,
        branch_ids=member.branch_ids,
    )
    return TokenPair(
        access_token=encode_access_token(settings, claims), refresh_token=refresh_token
    )
