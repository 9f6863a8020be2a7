from app.core.errors import ApiError


class StocktakeAlreadyOpenError(ApiError):
    status_code = 409
    code = "stocktake_already_open"


class StocktakeClosedError(ApiError):
    status_code = 409
    code = "stocktake_closed"


class CountOutdatedError(ApiError):
    """Carries `line_ids` of the counts that cannot be posted, and `item_name` of the first."""

    status_code = 409
    code = "count_outdated"
