from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from app.core.models import BusinessRecord, build_foreign_key


class SignIn(BusinessRecord, table=True):
    """One member signed in on one phone. Deleting the row ends its access tokens too."""

    __tablename__ = "sign_in"
    __table_args__ = (build_foreign_key("member_id", "member"),)

    member_id: UUID = Field(index=True)
    token_hash: str = Field(unique=True)
    # Valid until its successor is used, so that a lost refresh response signs no one out.
    previous_token_hash: str | None = Field(default=None, unique=True)
    expires_at: datetime


class AuthAttempt(SQLModel, table=True):
    """A guess of a password, PIN or code that has failed or is being checked."""

    __tablename__ = "auth_attempt"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    subject_hash: str = Field(index=True)
    at: datetime


class PasswordReset(BusinessRecord, table=True):
    """A code that was mailed to a member who forgot the password."""

    __tablename__ = "password_reset"
    __table_args__ = (build_foreign_key("member_id", "member"),)

    member_id: UUID = Field(index=True)
    code_hash: str
    expires_at: datetime
