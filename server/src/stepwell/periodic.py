"""What a feature's `tasks` module declares and `worker` schedules."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.providers.media import MediaStore


@dataclass(frozen=True)
class TaskContext:
    db_session: AsyncSession
    media_store: MediaStore
    now: datetime


@dataclass(frozen=True)
class PeriodicTask:
    """An idempotent function: a run lost with a killed worker is completed by the next run.

    The worker commits `db_session` after `function` returns.
    """

    function: Callable[[TaskContext], Awaitable[None]]
    interval: timedelta
