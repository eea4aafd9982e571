"""A streak is a run of consecutive local dates that each have a completed quest."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.quests.models import Quest, Streak
from stepwell.quests.schemas import StreakRead

ONE_DAY = timedelta(days=1)
RECENT_DATE_COUNT = 7


def compute_run_lengths(ascending_dates: Sequence[date]) -> list[int]:
    run_lengths: list[int] = []
    for index, active_date in enumerate(ascending_dates):
        if index > 0 and active_date - ascending_dates[index - 1] == ONE_DAY:
            run_lengths[-1] += 1
        else:
            run_lengths.append(1)
    return run_lengths


async def refresh_streak(db_session: AsyncSession, user_id: UUID) -> None:
    result = await db_session.exec(
        select(col(Quest.local_date))
        .where(Quest.user_id == user_id, col(Quest.completed))
        .distinct()
        .order_by(col(Quest.local_date))
    )
    active_dates = list(result)
    run_lengths = compute_run_lengths(active_dates) or [0]
    await db_session.merge(
        Streak(
            user_id=user_id,
            latest_length=run_lengths[-1],
            best_length=max(run_lengths),
            recent_dates=active_dates[-RECENT_DATE_COUNT:],
        )
    )


def build_streak_read(streak: Streak | None, today: date) -> StreakRead:
    if streak is None:
        return StreakRead(current=0, best=0, recent_dates=[])
    # After westward travel, the last active date can be later than `today`.
    is_unbroken = any(active_date >= today - ONE_DAY for active_date in streak.recent_dates)
    return StreakRead(
        current=streak.latest_length if is_unbroken else 0,
        best=streak.best_length,
        recent_dates=streak.recent_dates,
    )
