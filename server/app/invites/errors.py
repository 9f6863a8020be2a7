from app.core.errors import ApiError


class InvalidInviteError(ApiError):
    status_code = 422
    code = "invalid_invite"
