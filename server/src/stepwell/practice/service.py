from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.bank.models import IS_PUBLISHED, BankItem
from stepwell.bank.schemas import PracticeItem, Topic, VerificationMethod
from stepwell.bank.topics import TOPICS
from stepwell.curriculum import TopicId
from stepwell.locales import Locale
from stepwell.practice.item_states import list_item_states
from stepwell.practice.items import get_ai_item, load_bank_items
from stepwell.practice.mastery import refresh_mastery
from stepwell.practice.models import PracticeAttempt, TopicMastery
from stepwell.practice.schemas import PracticeTopic
from stepwell.practice.selection import select_items

DOWNLOADED_SET_COUNT = 3
TOPIC_ITEM_COUNTS = (
    select(
        BankItem.topic_id,
        func.count().label("item_count"),
        func.count()
        .filter(col(BankItem.verification_method) == VerificationMethod.REVIEWER)
        .label("reviewed_item_count"),
    )
    .where(IS_PUBLISHED)
    .group_by(col(BankItem.topic_id))
    .subquery()
)
SELECT_TOPIC_STATISTICS = select(
    TOPIC_ITEM_COUNTS.c.topic_id,
    TopicMastery.mastery,
    TOPIC_ITEM_COUNTS.c.item_count,
    TOPIC_ITEM_COUNTS.c.reviewed_item_count,
).outerjoin_from(
    TOPIC_ITEM_COUNTS,
    TopicMastery,
    and_(
        TopicMastery.user_id == bindparam("user_id"),
        TopicMastery.topic_id == TOPIC_ITEM_COUNTS.c.topic_id,
    ),
)


async def list_topics(db_session: AsyncSession, user_id: UUID) -> list[PracticeTopic]:
    """Return every topic, in teaching order."""
    rows = await db_session.exec(SELECT_TOPIC_STATISTICS, params={"user_id": user_id})
    statistics = {row[0]: row[1:] for row in rows.all()}

    def build_topic(topic: Topic) -> PracticeTopic:
        mastery, item_count, reviewed_item_count = statistics.get(topic.id, (None, 0, 0))
        return PracticeTopic(
            **vars(topic),
            mastery=mastery,
            item_count=item_count,
            reviewed_item_count=reviewed_item_count,
        )

    return [build_topic(topic) for topic in TOPICS.values()]


async def list_next_items(
    db_session: AsyncSession, user_id: UUID, topic_id: TopicId, locale: Locale
) -> list[PracticeItem]:
    states = await list_item_states(db_session, user_id, topic_id)
    selected_states = select_items(states, user_id, DOWNLOADED_SET_COUNT)
    return await load_bank_items(db_session, selected_states, locale)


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
