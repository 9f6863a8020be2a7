from app.core.errors import ApiError


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"


class InvalidPinError(ApiError):
    status_code = 403
    code = "invalid_pin"


class TooManyAttemptsError(ApiError):
    status_code = 429
    code = "too_many_attempts"


class WrongPasswordError(ApiError):
    """A signed-in member's wrong password. A 401 would make the app refresh its token."""

    status_code = 403
    code = "wrong_password"


class InvalidResetCodeError(ApiError):
    status_code = 422
    code = "invalid_reset_code"
