from datetime import UTC, datetime
from zoneinfo import ZoneInfo

from sqlmodel import Session

from app.audit.chain import build_first_head
from app.audit.service import lock_business, record_event
from app.auth.attempts import limit_attempts
from app.auth.errors import InvalidCredentialsError
from app.auth.schemas import LoginRequest, SignupRequest
from app.branches.schemas import BranchCreate
from app.branches.service import create_branch
from app.businesses.models import Business, BusinessAction
from app.core.context import Context
from app.core.database import set_business
from app.core.permissions import Role
from app.core.security import hash_secret, verify_secret
from app.core.settings import Settings
from app.members.models import Member
from app.members.service import find_member_by_email, require_unused_email


def begin_member_write(session: Session, settings: Settings, *, member: Member) -> Context:
    """Lock the business and act as `member`, where a request has no access token."""
    set_business(session, member.business_id)
    lock_business(session)
    business = session.get_one(Business, member.business_id)
    return Context(
        session=session,
        settings=settings,
        business_id=business.id,
        time_zone=ZoneInfo(business.time_zone),
        actor=member.to_actor(),
        now=datetime.now(UTC),
    )


def sign_up(session: Session, settings: Settings, *, body: SignupRequest) -> Member:
    """Create a business with its first branch, and return its owner."""
    password_hash = hash_secret(settings, body.password)
    require_unused_email(session, body.email)
    business = Business(
        name=body.business_name,
        currency=body.currency,
        time_zone=body.time_zone,
        created_at=datetime.now(UTC),
    )
    set_business(session, business.id)
    session.add(business)
    session.flush()
    owner = Member(
        business_id=business.id,
        email=body.email,
        display_name=body.display_name,
        role=Role.OWNER,
        branch_ids=[],
        password_hash=password_hash,
    )
    session.add_all([owner, build_first_head(settings, business.id)])
    context = begin_member_write(session, settings, member=owner)
    record_event(context, BusinessAction.CREATED, business.id, name=business.name)
    owner.branch_ids = [create_branch(context, body=BranchCreate(name=body.branch_name)).id]
    return owner


def authenticate_member(session: Session, settings: Settings, *, body: LoginRequest) -> Member:
    with limit_attempts(session, f"login:{body.email}"):
        member = find_member_by_email(session, body.email)
        is_valid = verify_secret(settings, body.password, member.password_hash if member else None)
        if member is None or not is_valid or not member.active:
            raise InvalidCredentialsError("email and password match no active member")
    set_business(session, member.business_id)
    return member
