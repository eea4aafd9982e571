from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.auth.service import delete_credentials
from stepwell.billing.service import release_orders


async def request_deletion(db_session: AsyncSession, user: User, now: datetime) -> None:
    """Make the account unreachable at once. `purge_deleted_accounts` removes its data."""
    user.deletion_requested_at = now
    await delete_credentials(db_session, user)
    await release_orders(db_session, user)
