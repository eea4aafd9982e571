from datetime import timedelta

from sqlmodel import col, delete

from stepwell.periodic import PeriodicTask, TaskContext
from stepwell.usage.models import DailyUsage

USAGE_RETENTION = timedelta(days=7)


async def purge_old_usage(context: TaskContext) -> None:
    cutoff_date = (context.now - USAGE_RETENTION).date()
    await context.db_session.exec(
        delete(DailyUsage).where(col(DailyUsage.usage_date) < cutoff_date)
    )


PERIODIC_TASKS = [PeriodicTask(purge_old_usage, timedelta(hours=1))]
