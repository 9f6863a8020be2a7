from app.core.errors import ApiError


class CreditLimitExceededError(ApiError):
    status_code = 409
    code = "credit_limit_exceeded"


class OpeningBalanceExistsError(ApiError):
    status_code = 409
    code = "opening_balance_exists"
