from app.core.errors import ApiError


class OrderStatusError(ApiError):
    status_code = 409
    code = "order_status_changed"
