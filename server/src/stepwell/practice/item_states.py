from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Text, bindparam, cast, func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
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
ITEM_STATES = (
    select(
        col(BankItem.id),
        ITEM_VERSION.label("version"),
        col(BankItem.pattern),
        col(BankItem.difficulty),
        LATEST_ATTEMPT,
    )
    .outerjoin_from(BankItem, LATEST_ATTEMPT, true())
    .where(IS_PUBLISHED, col(BankItem.topic_id) == bindparam("topic_id"))
    .subquery()
)
# One JSON array is parsed several times faster than a row per item.
SELECT_ITEM_STATES = select(
    cast(func.json_agg(aggregate_order_by(ITEM_STATES.table_valued(), ITEM_STATES.c.id)), Text)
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


ITEM_STATE_LIST = TypeAdapter(list[ItemState])


async def list_item_states(
    db_session: AsyncSession, user_id: UUID, topic_id: TopicId
) -> list[ItemState]:
    params = {"user_id": user_id, "topic_id": topic_id}
    states_json = await db_session.scalar(SELECT_ITEM_STATES, params)
    return ITEM_STATE_LIST.validate_json(states_json) if states_json else []
