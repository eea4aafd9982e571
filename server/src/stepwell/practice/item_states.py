from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.bank.models import IS_PUBLISHED, ITEM_VERSION, BankItem
from stepwell.curriculum import TopicId
from stepwell.practice.models import PracticeAttempt

# One index lookup per item, whatever the number of attempts.
LATEST_ATTEMPT = (
    select(col(PracticeAttempt.correct), col(PracticeAttempt.answered_at))
    .filter_by(user_id=bindparam("user_id"), item_id=BankItem.id)
    .order_by(col(PracticeAttempt.answered_at).desc())
    .limit(1)
    .lateral()
)
SELECT_ITEM_STATES = (
    select(
        col(BankItem.id),
        ITEM_VERSION,
        col(BankItem.pattern),
        col(BankItem.difficulty),
        LATEST_ATTEMPT,
    )
    .outerjoin_from(BankItem, LATEST_ATTEMPT, true())
    .where(IS_PUBLISHED, col(BankItem.topic_id) == bindparam("topic_id"))
    .order_by(col(BankItem.id))
)


@dataclass(eq=False)
class ItemState:
    """A verified item and the user's latest attempt at it, whose fields are None if unseen."""

    id: UUID
    version: str
    pattern: str
    difficulty: int
    correct: bool | None
    answered_at: datetime | None


async def list_item_states(
    db_session: AsyncSession, user_id: UUID, topic_id: TopicId
) -> list[ItemState]:
    connection = await db_session.connection()
    rows = await connection.execute(SELECT_ITEM_STATES, {"user_id": user_id, "topic_id": topic_id})
    return [ItemState(*row) for row in rows.all()]
