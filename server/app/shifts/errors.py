from app.core.errors import ApiError


class NoOpenShiftError(ApiError):
    status_code = 409
    code = "no_open_shift"


class ShiftAlreadyOpenError(ApiError):
    status_code = 409
    code = "shift_already_open"
