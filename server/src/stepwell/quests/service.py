"""The daily quests, as Home reads them. `progress` changes them."""

from datetime import date
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import and_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.quests.models import Quest, QuestKind, Streak
from stepwell.quests.schemas import QuestDefinition, QuestOverview, QuestRead
from stepwell.quests.streaks import build_streak_read

MAX_TARGETS = {QuestKind.SCAN: 1, QuestKind.PRACTICE: 5, QuestKind.REVIEW: 10, QuestKind.PAPER: 1}
QUEST_DEFINITIONS = [
    QuestDefinition(kind=kind, max_target=max_target) for kind, max_target in MAX_TARGETS.items()
]
SELECT_STREAK_AND_QUESTS = (
    select(Streak, Quest)
    .select_from(User)
    .outerjoin(Streak)
    .outerjoin(Quest, and_(Quest.user_id == User.id, Quest.local_date == bindparam("today")))
    .where(User.id == bindparam("user_id"))
)


def compute_target(kind: QuestKind, progress: int, due_card_count: int) -> int:
    """`due_card_count` counts the cards that are due by the quest's date and not yet graded."""
    if kind is QuestKind.REVIEW:
        return min(MAX_TARGETS[kind], progress + due_card_count)
    return MAX_TARGETS[kind]


async def get_quest_overview(
    db_session: AsyncSession, user_id: UUID, today: date, due_card_count: int
) -> QuestOverview:
    result = await db_session.exec(
        SELECT_STREAK_AND_QUESTS, params={"user_id": user_id, "today": today}
    )
    streaks, stored_quests = zip(*result, strict=True)
    quests_by_kind = {quest.kind: quest for quest in stored_quests if quest is not None}

    def build_quest_read(kind: QuestKind) -> QuestRead:
        quest = quests_by_kind.get(kind)
        activity_ids = quest.activity_ids if quest else []
        progress = len(activity_ids)
        completed = quest is not None and quest.completed
        return QuestRead(
            local_date=today,
            kind=kind,
            target=progress if completed else compute_target(kind, progress, due_card_count),
            progress=progress,
            completed=completed,
            activity_ids=activity_ids,
        )

    return QuestOverview(
        quests=[quest for quest in map(build_quest_read, QuestKind) if quest.target > 0],
        quest_definitions=QUEST_DEFINITIONS,
        streak=build_streak_read(streaks[0], today),
    )
