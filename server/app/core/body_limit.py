"""The limit on request bodies. A route raises its own with `max_body_size`."""

from fastapi import UploadFile
from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from app.core.error_handlers import build_body_limit_response
from app.core.errors import BodyTooLargeError

MAX_JSON_BYTES = 1024 * 1024
# What the boundaries and part headers add to an uploaded file.
MULTIPART_OVERHEAD_BYTES = 4096


def is_plain_text_413(message: Message) -> bool:
    if message["type"] != "http.response.start" or message["status"] != 413:
        return False
    return Headers(raw=message["headers"])["content-type"].startswith("text/plain")


class BodyLimitMiddleware:
    """Apply Starlette's limit, and replace its plain-text 413, which skips the error handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, MAX_JSON_BYTES)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_json_error(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_413(message):
                is_replaced = True
                await build_body_limit_response(scope)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_json_error)


def read_upload(file: UploadFile, *, max_bytes: int) -> bytes:
    content = file.file.read(max_bytes + 1)
    if len(content) > max_bytes:
        raise BodyTooLargeError(
            f"file exceeds the limit of {max_bytes // 1024**2} MB (max_bytes={max_bytes})"
        )
    return content
