import asyncio
from inspect import isawaitable

from sqlalchemy import text

TIMEOUT_SECONDS = 180
POLL_INTERVAL_SECONDS = 0.02
COUNT_BLOCKED_CONNECTIONS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() "
    "AND backend_type = 'client backend' AND wait_event_type = 'Lock'"
)


async def wait_until(get_condition):
    """Poll `get_condition`, which may be async, until its result is true."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            condition = get_condition()
            if await condition if isawaitable(condition) else condition:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_until_blocked(engine):
    """Wait until a connection to the test database is waiting for a lock."""

    async def count_blocked_connections():
        async with engine.connect() as connection:
            return await connection.scalar(COUNT_BLOCKED_CONNECTIONS)

    await wait_until(count_blocked_connections)
