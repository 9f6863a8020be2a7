"""JSON logs, in which each line carries the id of the request or job that wrote it.

Headers, query strings and bodies are never logged, since they hold tokens, passwords and PINs.
"""

import logging
import time
from contextvars import ContextVar
from uuid import uuid4

from pythonjsonlogger.core import RESERVED_ATTRS
from pythonjsonlogger.json import JsonFormatter
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_ID_HEADER = "X-Request-ID"

current_request_id: ContextVar[str] = ContextVar("request_id")
logger = logging.getLogger(__name__)


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = current_request_id.get(None)
    return True


def configure_logging() -> None:
    """Write all of the process's logs to stderr, one JSON object a line."""
    formatter = JsonFormatter(
        ["levelname", "name", "process", "message"],
        rename_fields={"levelname": "level", "name": "logger"},
        # uvicorn repeats its messages in `color_message`, with terminal escapes.
        reserved_attrs=[*RESERVED_ATTRS, "color_message"],
        timestamp=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(formatter)
    handler.addFilter(add_request_id)
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.captureWarnings(True)
    logging.getLogger("app").setLevel(logging.INFO)
    logging.getLogger("uvicorn").handlers = [handler]
    # uvicorn's access log holds query strings. RequestLogMiddleware replaces it.
    logging.getLogger("uvicorn.access").handlers = []


class RequestLogMiddleware:
    """Give each request an id, return it in a header, and log one line when the request ends."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        request_id = uuid4().hex
        # Never reset: the request's task still has to answer and log an unhandled exception.
        current_request_id.set(request_id)
        status_code = 500
        started_at = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append(REQUEST_ID_HEADER, request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            fields = {
                "method": scope["method"],
                "path": scope["path"],
                "status": status_code,
                "duration_ms": round((time.perf_counter() - started_at) * 1000, 1),
            }
            logger.info("request", extra=fields)
