from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User

# key_share selects FOR NO KEY UPDATE, which does not block foreign key checks.
LOCK_USER = select(User.id).where(User.id == bindparam("user_id")).with_for_update(key_share=True)


async def lock_user(db_session: AsyncSession, user_id: UUID) -> None:
    """Serialise this transaction with the user's others. To avoid deadlocks, lock it first."""
    await db_session.exec(LOCK_USER, params={"user_id": user_id})
