from collections.abc import Sequence
from uuid import UUID

from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.bank.models import IS_PUBLISHED, BankItem
from stepwell.bank.schemas import PracticeItem, VerificationMethod
from stepwell.bank.service import build_practice_item
from stepwell.bank.topics import TOPICS
from stepwell.curriculum import TopicId
from stepwell.errors import NotFoundError
from stepwell.locales import Locale
from stepwell.practice.item_states import list_item_states
from stepwell.practice.mastery import refresh_mastery
from stepwell.practice.models import AiItem, PracticeAttempt, TopicMastery
from stepwell.practice.schemas import PracticeTopic
from stepwell.practice.selection import select_items

DOWNLOADED_SET_COUNT = 3


async def list_topics(db_session: AsyncSession, user_id: UUID) -> list[PracticeTopic]:
    """Return every topic, in teaching order."""
    is_reviewed = col(BankItem.verification_method) == VerificationMethod.REVIEWER
    is_own_mastery = and_(
        TopicMastery.user_id == user_id, TopicMastery.topic_id == BankItem.topic_id
    )
    rows = await db_session.exec(
        select(
            BankItem.topic_id, TopicMastery.mastery, func.count(), func.count().filter(is_reviewed)
        )
        .outerjoin(TopicMastery, is_own_mastery)
        .where(IS_PUBLISHED)
        .group_by(col(BankItem.topic_id), col(TopicMastery.mastery))
    )
    statistics = {row[0]: row[1:] for row in rows}

    def build_topic(topic_id: TopicId) -> PracticeTopic:
        mastery, item_count, reviewed_item_count = statistics.get(topic_id, (None, 0, 0))
        return PracticeTopic(
            **dict(TOPICS[topic_id]),
            mastery=mastery,
            item_count=item_count,
            reviewed_item_count=reviewed_item_count,
        )

    return [build_topic(topic_id) for topic_id in TOPICS]


async def list_next_items(
    db_session: AsyncSession, user_id: UUID, topic_id: TopicId, locale: Locale
) -> list[PracticeItem]:
    states = await list_item_states(db_session, user_id, topic_id)
    item_ids = [item.id for item in select_items(states, user_id, DOWNLOADED_SET_COUNT)]
    items = await db_session.exec(select(BankItem).where(col(BankItem.id).in_(item_ids)))
    ordered_items = sorted(items, key=lambda item: item_ids.index(item.id))
    return [build_practice_item(item, locale) for item in ordered_items]


async def record_attempts(
    db_session: AsyncSession, user_id: UUID, attempts: Sequence[PracticeAttempt]
) -> None:
    """Store attempts at bank items or the user's own AI items, and update their topics' mastery.

    The caller holds the user's lock, as every outbox handler does.
    """
    item_ids = {attempt.item_id for attempt in attempts}
    bank_rows = await db_session.exec(
        select(BankItem.id, BankItem.topic_id).where(col(BankItem.id).in_(item_ids))
    )
    bank_topic_ids = dict(bank_rows.all())
    for item_id in item_ids - bank_topic_ids.keys():
        await get_ai_item(db_session, user_id, item_id)

    db_session.add_all(attempts)
    await db_session.flush()
    for topic_id in set(bank_topic_ids.values()):
        await refresh_mastery(db_session, user_id, TopicId(topic_id))


async def get_ai_item(db_session: AsyncSession, user_id: UUID, item_id: UUID) -> AiItem:
    item = await db_session.get(AiItem, item_id)
    if item is None or item.user_id != user_id:
        raise NotFoundError("Practice item", item_id)
    return item
