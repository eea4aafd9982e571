"""Credits activities to quests. Callers hold `lock_user`, as every outbox handler does."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.local_time import compute_local_date
from stepwell.quests.models import Quest, QuestKind
from stepwell.quests.service import compute_target
from stepwell.quests.streaks import refresh_streak
from stepwell.review.service import count_due_cards_by_date
from stepwell.sync.context import ActionContext

MAX_CREDIT_DELAY = timedelta(days=7)


async def credit_solve(
    db_session: AsyncSession, user: User, question_id: UUID, now: datetime
) -> None:
    today = compute_local_date(now, user.timezone)
    await credit_activity(db_session, user, QuestKind.SCAN, today, question_id)


async def credit_action(context: ActionContext, kind: QuestKind) -> None:
    """Credit an outbox entry to the date on which the student worked."""
    if local_date := resolve_credit_date(context):
        await credit_activity(context.db_session, context.user, kind, local_date, context.entry_id)


async def revoke_action(context: ActionContext, entry_id: UUID) -> None:
    """Remove the credit of an earlier outbox entry that the student has undone."""
    quest = await context.db_session.scalar(
        select(Quest).where(
            Quest.user_id == context.user.id, col(Quest.activity_ids).contains([entry_id])
        )
    )
    if quest is not None:
        quest.activity_ids = [other_id for other_id in quest.activity_ids if other_id != entry_id]
        await refresh_completion(context.db_session, context.user, quest)


async def refresh_review_quest(context: ActionContext) -> None:
    """Complete the review quest if deleting a card has lowered its target to its progress."""
    if local_date := resolve_credit_date(context):
        quest = await context.db_session.get(Quest, (context.user.id, local_date, QuestKind.REVIEW))
        if quest is not None and not quest.completed:
            await refresh_completion(context.db_session, context.user, quest)


def resolve_credit_date(context: ActionContext) -> date | None:
    """Return the entry's date, clamped to today, or None if it exceeds MAX_CREDIT_DELAY."""
    today = compute_local_date(context.now, context.user.timezone)
    if today - context.local_date > MAX_CREDIT_DELAY:
        return None
    return min(context.local_date, today)


async def credit_activity(
    db_session: AsyncSession, user: User, kind: QuestKind, local_date: date, activity_id: UUID
) -> None:
    quest = await db_session.get(Quest, (user.id, local_date, kind))
    if quest is None:
        quest = Quest(user_id=user.id, local_date=local_date, kind=kind, activity_ids=[])
        db_session.add(quest)
    if not quest.completed:
        quest.activity_ids = [*quest.activity_ids, activity_id]
        await refresh_completion(db_session, user, quest)


async def refresh_completion(db_session: AsyncSession, user: User, quest: Quest) -> None:
    due_card_count = 0
    if quest.kind is QuestKind.REVIEW:
        counts = await count_due_cards_by_date(db_session, user, quest.local_date, quest.local_date)
        due_card_count = counts.total()
    progress = len(quest.activity_ids)
    completed = 0 < compute_target(quest.kind, progress, due_card_count) <= progress
    if completed != quest.completed:
        quest.completed = completed
        await refresh_streak(db_session, user.id)
