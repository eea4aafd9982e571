from datetime import timedelta

from sqlalchemy import column, table
from sqlmodel import delete, func, select

from stepwell.periodic import PeriodicTask, TaskContext

# Celery's database broker creates this table on first use, and only hides consumed rows.
BROKER_MESSAGES = table("kombu_message", column("visible"))


async def purge_consumed_broker_messages(context: TaskContext) -> None:
    if await context.db_session.scalar(select(func.to_regclass(BROKER_MESSAGES.name))):
        await context.db_session.exec(
            delete(BROKER_MESSAGES).where(BROKER_MESSAGES.c.visible.is_(False))
        )


PERIODIC_TASKS = [PeriodicTask(purge_consumed_broker_messages, timedelta(hours=1))]
