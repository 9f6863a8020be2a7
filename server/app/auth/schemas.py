from typing import Annotated

from pydantic import StringConstraints

from app.businesses.schemas import Currency, TimeZone
from app.core.schemas import ApiModel, Email, Name, RequestModel
from app.members.schemas import NewPassword, Password

RESET_CODE_LENGTH = 8

ResetCode = Annotated[
    str, StringConstraints(strip_whitespace=True, pattern=f"^[0-9]{{{RESET_CODE_LENGTH}}}$")
]


class SignupRequest(RequestModel):
    email: Email
    password: NewPassword
    display_name: Name
    business_name: Name
    branch_name: Name
    currency: Currency
    time_zone: TimeZone


class LoginRequest(RequestModel):
    email: Email
    password: Password


class RefreshRequest(RequestModel):
    refresh_token: Name


class ChangePasswordRequest(RequestModel):
    password: Password
    new_password: NewPassword


class ForgotPasswordRequest(RequestModel):
    email: Email


class ResetPasswordRequest(RequestModel):
    email: Email
    code: ResetCode
    new_password: NewPassword


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str
