"""The live updates socket.

The client's first message is `{"accessToken": …}`, which keeps the token out of URLs and logs.
The server answers `{"type": "ready"}`, and then sends `{"type": "change", "topic": …}` for each
change and `{"type": "heartbeat"}` at intervals.
"""

import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from app.auth.sign_ins import load_context
from app.core.changes import Topic
from app.core.context import Actor
from app.core.database import open_session
from app.core.errors import NotAuthenticatedError, ServiceUnavailableError
from app.core.schemas import ApiModel
from app.core.security import AccessClaims, decode_access_token
from app.live.hub import ChangeHub, ChangeQueue
from app.live.visibility import is_change_visible

HANDSHAKE_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 20

router = APIRouter()


class BinaryFrameError(Exception):
    pass


class SocketCredentials(ApiModel):
    access_token: str


@router.websocket("/live")
async def serve_live_updates(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        await run_connection(websocket)
    except* (NotAuthenticatedError, ValidationError):
        await close_socket(websocket, status.WS_1008_POLICY_VIOLATION)
    except* BinaryFrameError:
        await close_socket(websocket, status.WS_1003_UNSUPPORTED_DATA)
    except* (ServiceUnavailableError, OperationalError, TimeoutError):
        await close_socket(websocket, status.WS_1013_TRY_AGAIN_LATER)
    except* WebSocketDisconnect:
        pass


async def close_socket(websocket: WebSocket, code: int) -> None:
    with suppress(WebSocketDisconnect):
        await websocket.close(code)


async def receive_text(websocket: WebSocket) -> str:
    try:
        return await websocket.receive_text()
    except KeyError as error:
        # Starlette reads the "text" key, which the message of a binary frame lacks.
        raise BinaryFrameError("expected a text frame") from error


async def run_connection(websocket: WebSocket) -> None:
    hub: ChangeHub = websocket.app.state.change_hub
    async with asyncio.timeout(HANDSHAKE_TIMEOUT_SECONDS):
        credentials = SocketCredentials.model_validate_json(await receive_text(websocket))
        claims = decode_access_token(websocket.app.state.settings, credentials.access_token)
        await hub.is_listening.wait()
    with hub.subscribe(claims.business_id) as queue:
        async with asyncio.TaskGroup() as tasks:
            tasks.create_task(send_changes(websocket, claims, queue))
            tasks.create_task(send_heartbeats(websocket, claims))
            # The client sends nothing more; receiving raises when it disconnects.
            while True:
                await receive_text(websocket)


async def send_changes(websocket: WebSocket, claims: AccessClaims, queue: ChangeQueue) -> None:
    actor = await run_in_threadpool(load_actor, websocket, claims)
    await websocket.send_json({"type": "ready"})
    while change := await queue.get():
        if change.topic is Topic.MEMBERS:
            actor = await run_in_threadpool(load_actor, websocket, claims)
        if is_change_visible(change, actor):
            await websocket.send_json({"type": "change", "topic": change.topic})
    raise ServiceUnavailableError("the listening connection failed")


async def send_heartbeats(websocket: WebSocket, claims: AccessClaims) -> None:
    """Show the client that the connection is alive, for as long as its sign-in is."""
    while True:
        await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
        await run_in_threadpool(load_actor, websocket, claims)
        await websocket.send_json({"type": "heartbeat"})


def load_actor(websocket: WebSocket, claims: AccessClaims) -> Actor:
    """Read the member in a short session, so that an open socket holds no connection."""
    with open_session(websocket.app.state.engine) as session:
        return load_context(session, websocket.app.state.settings, claims).actor
