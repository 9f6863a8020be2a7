from app.businesses.schemas import Currency, TimeZone
from app.core.schemas import ApiModel, Email, Name, RequestModel
from app.members.schemas import NewPassword, Password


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


class TokenPair(ApiModel):
    access_token: str
    refresh_token: str
