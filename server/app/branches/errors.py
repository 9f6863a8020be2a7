from app.core.errors import ApiError


class BranchInactiveError(ApiError):
    status_code = 409
    code = "branch_inactive"


class LastBranchError(ApiError):
    status_code = 409
    code = "last_branch"


class BranchHasOpenShiftError(ApiError):
    status_code = 409
    code = "branch_has_open_shift"
