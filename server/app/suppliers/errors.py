from app.core.errors import ApiError


class OpeningPayableExistsError(ApiError):
    status_code = 409
    code = "opening_payable_exists"
