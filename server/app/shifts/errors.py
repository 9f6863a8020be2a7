from app.core.errors import ApiError


class NoOpenShiftError(ApiError):
    status_code = 409
    code = "no_open_shift"


class ShiftAlreadyOpenError(ApiError):
    status_code = 409
    code = "shift_already_open"


class ShiftClosedError(ApiError):
    status_code = 409
    code = "shift_closed"


class ShiftNotAwaitingApprovalError(ApiError):
    status_code = 409
    code = "shift_not_awaiting_approval"


class OwnShiftApprovalError(ApiError):
    status_code = 403
    code = "own_shift_approval"


class CashMovementNotCorrectableError(ApiError):
    status_code = 409
    code = "cash_movement_not_correctable"
