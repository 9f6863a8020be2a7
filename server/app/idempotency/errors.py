from fastapi import FastAPI, Request, Response

from app.core.errors import ApiError


class IdempotencyKeyReusedError(ApiError):
    status_code = 409
    code = "idempotency_key_reused"


class RepeatedRequestError(Exception):
    """Ends a repeated request with the `response` of the first one."""

    def __init__(self, response: Response) -> None:
        self.response = response


def register_replay_handler(app: FastAPI) -> None:
    @app.exception_handler(RepeatedRequestError)
    async def replay_response(_request: Request, error: RepeatedRequestError) -> Response:
        return error.response
