from app.core.errors import ApiError


class TransferNotDraftError(ApiError):
    status_code = 409
    code = "transfer_not_draft"


class TransferNotSentError(ApiError):
    status_code = 409
    code = "transfer_not_sent"


class TransferClosedError(ApiError):
    status_code = 409
    code = "transfer_closed"
