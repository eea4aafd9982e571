import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

import psycopg
import structlog

from stepwell.database import CONNECT_TIMEOUT_SECONDS
from stepwell.live.events import NOTIFICATION_CHANNEL, EventNotification, LiveEvent, LiveEventKind

RECONNECT_DELAY_SECONDS = 1
MAX_QUEUED_EVENT_COUNT = 100
SUBSCRIBED_EVENT = LiveEvent(kind=LiveEventKind.SUBSCRIBED)

EventQueue = asyncio.Queue[LiveEvent]

logger = structlog.get_logger()


class EventBroker:
    """Relays PostgreSQL notifications to this process's WebSocket subscribers."""

    def __init__(self, database_url: str) -> None:
        self._database_url = database_url
        self._queues_by_user_id: dict[UUID, set[EventQueue]] = defaultdict(set)

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[EventQueue]:
        queue = EventQueue(MAX_QUEUED_EVENT_COUNT)
        queue.put_nowait(SUBSCRIBED_EVENT)
        user_queues = self._queues_by_user_id[user_id]
        user_queues.add(queue)
        try:
            yield queue
        finally:
            user_queues.remove(queue)
            if not user_queues:
                del self._queues_by_user_id[user_id]

    async def relay_notifications(self) -> None:
        """Run until cancelled, reconnecting whenever the database connection is lost."""
        while True:
            try:
                await self._relay_until_disconnected()
            except psycopg.OperationalError:
                logger.warning("event_listener_disconnected")
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _relay_until_disconnected(self) -> None:
        connection = await psycopg.AsyncConnection.connect(
            self._database_url, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
        )
        async with connection:
            await connection.execute(f"LISTEN {NOTIFICATION_CHANNEL}")
            for user_id in self._queues_by_user_id:
                self._deliver_event(user_id, SUBSCRIBED_EVENT)
            async for message in connection.notifies():
                notification = EventNotification.model_validate_json(message.payload)
                self._deliver_event(notification.user_id, notification.event)

    def _deliver_event(self, user_id: UUID, event: LiveEvent) -> None:
        for queue in self._queues_by_user_id.get(user_id, ()):
            # A stalled client loses events; HTTP responses remain the source of truth.
            with suppress(asyncio.QueueFull):
                queue.put_nowait(event)
