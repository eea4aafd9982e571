from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User


async def lock_user(db_session: AsyncSession, user_id: UUID) -> None:
    """Serialise this transaction with the user's others. To avoid deadlocks, lock it first."""
    # key_share selects FOR NO KEY UPDATE, which does not block foreign key checks.
    await db_session.exec(select(User.id).where(User.id == user_id).with_for_update(key_share=True))
