"""Typed errors. Each domain declares its own subclasses in its `errors.py`."""

from typing import Any, ClassVar


class ApiError(Exception):
    """An error that is returned as `{code, message}` plus `details`, with camelCase keys."""

    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, **details: Any) -> None:
        super().__init__(message)
        self.message = message
        self.details = details


class NotAuthenticatedError(ApiError):
    status_code = 401
    code = "not_authenticated"


class NotAllowedError(ApiError):
    status_code = 403
    code = "not_allowed"


class ApprovalRequiredError(ApiError):
    status_code = 403
    code = "approval_required"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class DuplicateRecordError(ApiError):
    status_code = 409
    code = "duplicate_record"


class BodyTooLargeError(ApiError):
    status_code = 413
    code = "body_too_large"


class InvalidInputError(ApiError):
    """Carries `field`, the dotted camelCase path of the invalid value."""

    status_code = 422
    code = "invalid_input"


class AmountTooLargeError(ApiError):
    status_code = 422
    code = "amount_too_large"


class UnexpectedError(ApiError):
    status_code = 500
    code = "unexpected"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"


def list_error_codes() -> list[str]:
    return sorted({error_class.code for error_class in ApiError.__subclasses__()})
