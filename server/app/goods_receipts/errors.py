from app.core.errors import ApiError


class UnusualCostError(ApiError):
    """Carries `unusual_costs`, a list of `{itemName, cost, lastCost}`."""

    status_code = 409
    code = "unusual_cost"


class ReceivedStockUsedError(ApiError):
    """Carries `item_name` and `available_qty`."""

    status_code = 409
    code = "received_stock_used"


class ReceivedRollInTransitError(ApiError):
    """Carries `roll_no`."""

    status_code = 409
    code = "received_roll_in_transit"
