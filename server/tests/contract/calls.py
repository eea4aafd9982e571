from contextlib import asynccontextmanager

from dev.api_samples.builders import build_sync_call
from dev.api_samples.catalogue import build_actions, build_read_calls, build_write_calls


def build_calls(resources):
    """Return a valid call for each operation ID and each outbox action kind."""
    calls = [*build_read_calls(resources), *build_write_calls(resources)]
    return {call.operation_id: call for call in calls} | {
        action["kind"]: build_sync_call(action) for action in build_actions(resources)
    }


@asynccontextmanager
async def undo_changes(db_session):
    """Roll back what the API commits, so that each call finds the same rows."""
    async with db_session.bind.begin_nested() as savepoint:
        yield
        await savepoint.rollback()
