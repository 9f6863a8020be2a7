from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from app.branches.schemas import BranchRead
from app.businesses.schemas import BusinessRead
from app.core.permissions import Permission, Role
from app.core.schemas import MAX_LINE_COUNT, WITHOUT_NUL, ApiModel, RequestModel

MAX_PASSWORD_BYTES = 72


def validate_password_size(password: str) -> str:
    if len(password.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"password exceeds {MAX_PASSWORD_BYTES} bytes of UTF-8")
    return password


Password = Annotated[
    str, StringConstraints(pattern=WITHOUT_NUL), AfterValidator(validate_password_size)
]
NewPassword = Annotated[
    str,
    StringConstraints(min_length=8, pattern=WITHOUT_NUL),
    AfterValidator(validate_password_size),
]
Pin = Annotated[str, StringConstraints(pattern=r"^[0-9]{4,6}$")]
BranchIds = Annotated[list[UUID], Field(max_length=MAX_LINE_COUNT)]


class Approval(RequestModel):
    """A manager PIN, which approves the one request that carries it."""

    member_id: UUID
    pin: Pin


class MemberUpdate(RequestModel):
    role: Role | None = None
    branch_ids: BranchIds | None = None
    active: bool | None = None


class PinUpdate(RequestModel):
    pin: Pin
    password: Password


class MemberRead(ApiModel):
    id: UUID
    business_id: UUID
    email: str
    display_name: str
    role: Role
    branch_ids: list[UUID]
    active: bool
    has_pin: bool


class CurrentMemberRead(MemberRead):
    """All that the app needs before it draws its first screen."""

    permissions: list[Permission]
    business: BusinessRead
    # Every branch of the business. `branch_ids` names those in which the member acts.
    branches: list[BranchRead]


class ApproverRead(ApiModel):
    id: UUID
    display_name: str
    role: Role
