from datetime import timedelta

from sqlmodel import col, delete

from stepwell.auth.models import AuthSession, ProviderGrant, SignInCode
from stepwell.periodic import PeriodicTask, TaskContext


async def purge_expired_credentials(context: TaskContext) -> None:
    for model in (AuthSession, ProviderGrant, SignInCode):
        await context.db_session.exec(delete(model).where(col(model.expires_at) <= context.now))


PERIODIC_TASKS = [PeriodicTask(purge_expired_credentials, timedelta(hours=1))]
