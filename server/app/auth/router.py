from fastapi import APIRouter

from app.auth import passwords, service, sign_ins
from app.auth.dependencies import PUBLIC
from app.auth.schemas import (
    ForgotPasswordRequest,
    LoginRequest,
    RefreshRequest,
    ResetPasswordRequest,
    SignupRequest,
    TokenPair,
)
from app.core.dependencies import SessionDep, SettingsDep

router = APIRouter(tags=["auth"])


@router.post("/auth/signup", status_code=201, dependencies=[PUBLIC])
def sign_up(session: SessionDep, settings: SettingsDep, body: SignupRequest) -> TokenPair:
    owner = service.sign_up(session, settings, body=body)
    return sign_ins.start_sign_in(session, settings, member=owner)


@router.post("/auth/login", dependencies=[PUBLIC])
def log_in(session: SessionDep, settings: SettingsDep, body: LoginRequest) -> TokenPair:
    member = service.authenticate_member(session, settings, body=body)
    return sign_ins.start_sign_in(session, settings, member=member)


@router.post("/auth/refresh", dependencies=[PUBLIC])
def refresh_tokens(session: SessionDep, settings: SettingsDep, body: RefreshRequest) -> TokenPair:
    return sign_ins.refresh_sign_in(session, settings, refresh_token=body.refresh_token)


@router.post("/auth/logout", status_code=204, dependencies=[PUBLIC])
def log_out(session: SessionDep, body: RefreshRequest) -> None:
    sign_ins.end_sign_in(session, refresh_token=body.refresh_token)


@router.post("/auth/forgot-password", status_code=204, dependencies=[PUBLIC])
def request_password_reset(
    session: SessionDep, settings: SettingsDep, body: ForgotPasswordRequest
) -> None:
    passwords.request_password_reset(session, settings, email=body.email)


@router.post("/auth/reset-password", dependencies=[PUBLIC])
def reset_password(
    session: SessionDep, settings: SettingsDep, body: ResetPasswordRequest
) -> TokenPair:
    member = passwords.reset_password(session, settings, body=body)
    return sign_ins.start_sign_in(session, settings, member=member)
