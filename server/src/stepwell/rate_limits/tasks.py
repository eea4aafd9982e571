from datetime import timedelta

from sqlmodel import col, delete

from stepwell.periodic import PeriodicTask, TaskContext
from stepwell.rate_limits.models import RateLimitWindow


async def purge_expired_rate_limits(context: TaskContext) -> None:
    await context.db_session.exec(
        delete(RateLimitWindow).where(col(RateLimitWindow.expires_at) <= context.now)
    )


PERIODIC_TASKS = [PeriodicTask(purge_expired_rate_limits, timedelta(hours=1))]
