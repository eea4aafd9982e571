from datetime import timedelta

from sqlmodel import col, delete, select

from stepwell.accounts.models import User
from stepwell.periodic import PeriodicTask, TaskContext

# Longer than any request, so that an upload in flight cannot store an image after the purge.
PURGE_DELAY = timedelta(minutes=2)


async def purge_deleted_accounts(context: TaskContext) -> None:
    user_ids = await context.db_session.exec(
        select(User.id).where(col(User.deletion_requested_at) <= context.now - PURGE_DELAY)
    )
    for user_id in user_ids.all():
        # Media first: after an interruption, the remaining row makes the next run repeat both.
        await context.media_store.delete_prefix(f"{user_id}/")
        await context.db_session.exec(delete(User).where(col(User.id) == user_id))
        await context.db_session.commit()


PERIODIC_TASKS = [PeriodicTask(purge_deleted_accounts, timedelta(minutes=5))]
