from app.core.errors import ApiError


class AlreadyCorrectedError(ApiError):
    status_code = 409
    code = "already_corrected"
