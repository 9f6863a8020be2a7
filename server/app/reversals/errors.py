from app.core.errors import ApiError


class SlipNotSettledError(ApiError):
    status_code = 409
    code = "slip_not_settled"


class SlipFullyReturnedError(ApiError):
    status_code = 409
    code = "slip_fully_returned"


class ReturnExceedsSaleError(ApiError):
    """Carries `line_ids`."""

    status_code = 409
    code = "return_exceeds_sale"
