"""Fans PostgreSQL's change events out to one worker's sockets, over one listening connection."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg

from app.core.changes import CHANGE_CHANNEL, ChangeEvent
from app.core.database import build_libpq_url

RECONNECT_DELAY_SECONDS = 1

# None tells a subscriber that events may have been lost.
ChangeQueue = asyncio.Queue[ChangeEvent | None]

logger = logging.getLogger(__name__)


class ChangeHub:
    def __init__(self, database_url: str) -> None:
        self.database_url = build_libpq_url(database_url)
        self.is_listening = asyncio.Event()
        self.queues_by_business: dict[UUID, set[ChangeQueue]] = {}

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self.relay_with_reconnects())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @contextmanager
    def subscribe(self, business_id: UUID) -> Iterator[ChangeQueue]:
        queue = ChangeQueue()
        queues = self.queues_by_business.setdefault(business_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)

    async def relay_with_reconnects(self) -> None:
        while True:
            try:
                await self.relay_changes()
            except psycopg.OperationalError as error:
                logger.warning("the listening connection failed: %s", error)
            self.is_listening.clear()
            for queues in self.queues_by_business.values():
                for queue in queues:
                    queue.put_nowait(None)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def relay_changes(self) -> None:
        connection = await psycopg.AsyncConnection.connect(
            self.database_url, autocommit=True, keepalives_idle=30
        )
        async with connection:
            await connection.execute(f"LISTEN {CHANGE_CHANNEL}")
            self.is_listening.set()
            async for notification in connection.notifies():
                change = ChangeEvent.model_validate_json(notification.payload)
                for queue in self.queues_by_business.get(change.business_id, ()):
                    queue.put_nowait(change)
