from app.core.errors import ApiError


class BranchInactiveError(ApiError):
    status_code = 409
    code = "branch_inactive"
