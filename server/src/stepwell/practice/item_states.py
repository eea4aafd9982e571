from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import select, true
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.bank.models import IS_PUBLISHED, BankItem
from stepwell.curriculum import TopicId
from stepwell.practice.models import PracticeAttempt


@dataclass(frozen=True)
class ItemState:
    """A verified item and the user's latest attempt at it, whose fields are None if unseen."""

    id: UUID
    pattern: str
    difficulty: int
    correct: bool | None
    answered_at: datetime | None


async def list_item_states(
    db_session: AsyncSession, user_id: UUID, topic_id: TopicId
) -> list[ItemState]:
    # One index lookup per item, whatever the number of attempts.
    latest_attempt = (
        select(col(PracticeAttempt.correct), col(PracticeAttempt.answered_at))
        .where(col(PracticeAttempt.user_id) == user_id, col(PracticeAttempt.item_id) == BankItem.id)
        .order_by(col(PracticeAttempt.answered_at).desc())
        .limit(1)
        .lateral()
    )
    connection = await db_session.connection()
    rows = await connection.execute(
        select(col(BankItem.id), col(BankItem.pattern), col(BankItem.difficulty), latest_attempt)
        .select_from(BankItem)
        .outerjoin(latest_attempt, true())
        .where(IS_PUBLISHED, col(BankItem.topic_id) == topic_id)
        .order_by(col(BankItem.id))
    )
    return [ItemState(*row) for row in rows]
