from app.core.errors import ApiError


class InvalidImageError(ApiError):
    status_code = 422
    code = "invalid_image"


class TooManyPixelsError(ApiError):
    status_code = 422
    code = "too_many_pixels"
