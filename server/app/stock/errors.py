from app.core.errors import ApiError


class InsufficientStockError(ApiError):
    """Carries `line_ids` of all short lines, and `item_name` and `available_qty` of the first."""

    status_code = 409
    code = "insufficient_stock"


class QtyChangedError(ApiError):
    """Carries `recorded_qty`, what the roll or stock level holds now."""

    status_code = 409
    code = "qty_changed"


class RollNumberTakenError(ApiError):
    status_code = 409
    code = "roll_number_taken"


class NotFabricError(ApiError):
    status_code = 422
    code = "not_fabric"
