"""Turns exceptions into `{code, message}` responses and describes those in OpenAPI."""

import logging
from typing import Any
from uuid import UUID

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from psycopg.errors import NumericValueOutOfRange, UniqueViolation
from pydantic import ConfigDict, Field
from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy.exc import DBAPIError, OperationalError
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import Scope

from app.core.errors import (
    ApiError,
    BodyTooLargeError,
    DuplicateRecordError,
    InvalidInputError,
    NotFoundError,
    ServiceUnavailableError,
    UnexpectedError,
    list_error_codes,
)
from app.core.logs import REQUEST_ID_HEADER, current_request_id
from app.core.schemas import ApiModel


class ErrorResponse(ApiModel):
    model_config = ConfigDict(extra="allow")

    code: str = Field(json_schema_extra=lambda schema: schema.update(enum=[*list_error_codes()]))
    message: str
    field: str | None = None
    line_ids: list[UUID] | None = None


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    "4XX": {"model": ErrorResponse, "description": "The request was refused; nothing was stored."},
    503: {"model": ErrorResponse, "description": "The database is unreachable; retry."},
}

logger = logging.getLogger(__name__)


def build_error_response(error: ApiError) -> JSONResponse:
    details = {to_camel(key): to_jsonable_python(value) for key, value in error.details.items()}
    body = {"code": error.code, "message": error.message, **details}
    return JSONResponse(body, status_code=error.status_code)


def build_body_limit_response(scope: Scope) -> JSONResponse:
    max_bytes = scope[MAX_BODY_SIZE_SCOPE_KEY]
    message = f"body exceeds the limit of {max_bytes // 1024**2} MB (max_bytes={max_bytes})"
    return build_error_response(BodyTooLargeError(message))


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The input is left out of the message, since it can be a password or a PIN.
        first_error = error.errors()[0]
        field = ".".join(str(part) for part in first_error["loc"][1:]) or "body"
        message = f"{field}: {first_error['msg']}"
        return build_error_response(InvalidInputError(message, field=field))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        if error.status_code == 413:
            return build_body_limit_response(request.scope)
        code = NotFoundError.code if error.status_code == 404 else InvalidInputError.code
        body = {"code": code, "message": error.detail}
        return JSONResponse(body, status_code=error.status_code, headers=error.headers)

    @app.exception_handler(DBAPIError)
    async def handle_database_error(_request: Request, error: DBAPIError) -> JSONResponse:
        if isinstance(error.orig, UniqueViolation):
            message = f"a record violates constraint={error.orig.diag.constraint_name}"
            return build_error_response(DuplicateRecordError(message))
        if isinstance(error.orig, NumericValueOutOfRange):
            return build_error_response(InvalidInputError("a computed amount is out of range"))
        if isinstance(error, OperationalError):
            logger.error("the database is unreachable: %s", error.orig)
            return build_error_response(ServiceUnavailableError("the database is unreachable"))
        raise error

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # This runs outside every middleware. The exception is then raised again and logged.
        request_id = current_request_id.get()
        response = build_error_response(UnexpectedError(f"see request_id={request_id} in the log"))
        response.headers[REQUEST_ID_HEADER] = request_id
        return response
