"""Passes PostgreSQL notifications to this process's WebSocket connections."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from dataclasses import dataclass, field

import psycopg
from psycopg import sql

from coldtrail_server.models import User
from coldtrail_server.services import access, changes

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
# A connection that only listens would not otherwise notice that a firewall has dropped it.
KEEPALIVE_IDLE_SECONDS = 60


@dataclass(eq=False)
class Subscriber:
    user: User
    mine: bool
    # An event, not a queue: any number of changes needs only one refresh.
    has_changes: asyncio.Event = field(default_factory=asyncio.Event)


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._subscribers: set[Subscriber] = set()

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnect())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @contextmanager
    def subscribe(self, user: User, *, mine: bool) -> Iterator[Subscriber]:
        subscriber = Subscriber(user, mine)
        self._subscribers.add(subscriber)
        try:
            yield subscriber
        finally:
            self._subscribers.remove(subscriber)

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._receive_notifications()
            except psycopg.Error as error:
                logger.warning("The LISTEN connection failed and will be reopened: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_notifications(self) -> None:
        connection = await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, keepalives_idle=KEEPALIVE_IDLE_SECONDS
        )
        async with connection:
            await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(changes.CHANNEL)))
            # Notifications sent while there was no connection are lost.
            for subscriber in self._subscribers:
                subscriber.has_changes.set()
            async for notification in connection.notifies():
                self._dispatch_change(changes.Change.model_validate_json(notification.payload))

    def _dispatch_change(self, change: changes.Change) -> None:
        for subscriber in self._subscribers:
            if access.is_listed(
                subscriber.user, mine=subscriber.mine, owner_id=change.owner_id, teams=change.teams
            ):
                subscriber.has_changes.set()
