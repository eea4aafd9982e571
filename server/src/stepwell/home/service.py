"""Assembles Home. No query here reads more rows as the user's history grows."""

from datetime import datetime

from sqlalchemy import bindparam
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.home.schemas import HomeRead
from stepwell.local_time import compute_day_end, compute_local_date
from stepwell.quests.service import get_quest_overview
from stepwell.review.models import ReviewCard
from stepwell.study_plan.service import get_current_plan
from stepwell.usage.service import get_usage

COUNT_DUE_CARDS = select(
    func.count().filter(col(ReviewCard.due_at) <= bindparam("now")), func.count()
).where(ReviewCard.user_id == bindparam("user_id"), col(ReviewCard.due_at) < bindparam("day_end"))


async def get_home(db_session: AsyncSession, user: User, now: datetime) -> HomeRead:
    today = compute_local_date(now, user.timezone)
    day_end = compute_day_end(today, user.timezone)
    due_counts = await db_session.exec(
        COUNT_DUE_CARDS, params={"user_id": user.id, "now": now, "day_end": day_end}
    )
    due_now_count, due_today_count = due_counts.one()
    return HomeRead(
        **dict(await get_quest_overview(db_session, user.id, today, due_today_count)),
        usage=await get_usage(db_session, user, now),
        due_card_count=due_now_count,
        plan=await get_current_plan(db_session, user, today, due_today_count),
    )
