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
