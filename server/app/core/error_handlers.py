"""Turns exceptions into `{code, message}` responses and describes those in OpenAPI."""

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

from app.core.errors import (
    ApiError,
    BodyTooLargeError,
    DuplicateRecordError,
    InvalidInputError,
    NotFoundError,
    ServiceUnavailableError,
    list_error_codes,
)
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
ERROR_CODES_BY_STATUS = {404: NotFoundError.code, 413: BodyTooLargeError.code}


def build_error_response(error: ApiError) -> JSONResponse:
    details = {to_camel(key): to_jsonable_python(value) for key, value in error.details.items()}
    body = {"code": error.code, "message": error.message, **details}
    return JSONResponse(body, status_code=error.status_code)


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
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, InvalidInputError.code)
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
            return build_error_response(ServiceUnavailableError("the database is unreachable"))
        raise error
