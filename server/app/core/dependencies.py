"""Request dependencies that need no signed-in member."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from sqlmodel import Session

from app.core.database import POOL_SIZE, open_session
from app.core.settings import Settings


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_session(request: Request) -> AsyncIterator[Session]:
    """Yield the request's session. Only ending an open transaction needs a worker thread."""
    with open_session(request.app.state.engine) as session:
        try:
            yield session
            if session.in_transaction():
                await run_in_threadpool(session.commit)
        finally:
            if session.in_transaction():
                await run_in_threadpool(session.close)


SettingsDep = Annotated[Settings, Depends(get_settings)]
# `scope` commits before the response is sent, so a failed commit is never a 200.
# `max_concurrency` queues requests on the event loop, where they hold no worker thread.
SessionDep = Annotated[Session, Depends(get_session, scope="function", max_concurrency=POOL_SIZE)]
