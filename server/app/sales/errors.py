from app.core.errors import ApiError


class StockChangedError(ApiError):
    """Carries `line_ids`."""

    status_code = 409
    code = "stock_changed"


class TotalChangedError(ApiError):
    status_code = 409
    code = "total_changed"


class SlipNotPendingError(ApiError):
    status_code = 409
    code = "slip_not_pending"


class SlipEditedError(ApiError):
    status_code = 409
    code = "slip_edited"


class DiscountCapExceededError(ApiError):
    status_code = 409
    code = "discount_cap_exceeded"


class InvalidCutError(ApiError):
    status_code = 422
    code = "invalid_cut"


class DiscountTooLargeError(ApiError):
    status_code = 422
    code = "discount_too_large"


class PaymentMismatchError(ApiError):
    status_code = 422
    code = "payment_mismatch"


class CustomerRequiredError(ApiError):
    status_code = 422
    code = "customer_required"
