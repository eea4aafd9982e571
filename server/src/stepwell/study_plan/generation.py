"""Writes the tasks of a week. Callers hold `lock_user`."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.curriculum import TopicId
from stepwell.practice.mastery import get_mastery_by_topic
from stepwell.review.service import count_due_cards_by_date
from stepwell.study_plan.allocation import (
    BLOCK_MINUTES,
    TaskDraft,
    WeekConstraints,
    allocate_week,
    build_review_draft,
)
from stepwell.study_plan.models import PlanTask, PlanTaskKind, StudyPlan
from stepwell.study_plan.schemas import DAYS_PER_WEEK


def compute_week_start(local_date: date) -> date:
    return local_date - timedelta(days=local_date.weekday())


def compute_day_index(plan: StudyPlan, local_date: date) -> int:
    """Return the days since `plan.week_start`: negative after westward travel on a Monday."""
    return (local_date - plan.week_start).days


def has_week_ended(plan: StudyPlan, today: date) -> bool:
    return compute_day_index(plan, today) >= DAYS_PER_WEEK


async def list_tasks(db_session: AsyncSession, user_id: UUID) -> Sequence[PlanTask]:
    return (await db_session.exec(select(PlanTask).where(PlanTask.user_id == user_id))).all()


async def rebuild_week(db_session: AsyncSession, user: User, plan: StudyPlan, today: date) -> None:
    """Replace the unfinished tasks from `today` on, or every task if `plan`'s week has ended."""
    deletion = delete(PlanTask).filter_by(user_id=user.id)
    if has_week_ended(plan, today):
        plan.week_start = compute_week_start(today)
        await db_session.exec(deletion)
    first_day = max(0, compute_day_index(plan, today))
    await db_session.exec(deletion.filter_by(done=False).where(col(PlanTask.day) >= first_day))

    retained_tasks = await list_tasks(db_session, user.id)
    constraints = await load_constraints(db_session, user, plan, first_day, retained_tasks)
    plan.review_days = sorted(
        get_review_days(retained_tasks) | {*constraints.due_card_counts_by_day}
    )
    append_tasks(db_session, user.id, allocate_week(constraints), retained_tasks)


async def reserve_review_task(
    db_session: AsyncSession, plan: StudyPlan, day: int, due_card_count: int
) -> None:
    """Give `day` a review task, for cards that became due after the week was built."""
    tasks = await list_tasks(db_session, plan.user_id)
    if day not in get_review_days(tasks):
        draft = build_review_draft(day, due_card_count, plan.daily_minutes)
        append_tasks(db_session, plan.user_id, [draft], tasks)
    plan.review_days = [*plan.review_days, day]


async def load_constraints(
    db_session: AsyncSession,
    user: User,
    plan: StudyPlan,
    first_day: int,
    retained_tasks: Sequence[PlanTask],
) -> WeekConstraints:
    first_date = plan.week_start + timedelta(days=first_day)
    last_date = plan.week_start + timedelta(days=DAYS_PER_WEEK - 1)
    due_card_counts = await count_due_cards_by_date(db_session, user, first_date, last_date)
    mastery_by_topic = await get_mastery_by_topic(db_session, user.id)
    return WeekConstraints(
        daily_minutes=plan.daily_minutes,
        used_minutes_by_day={
            day: sum(task.est_min for task in retained_tasks if task.day == day)
            for day in range(first_day, DAYS_PER_WEEK)
        },
        due_card_counts_by_day={
            due_date.weekday(): card_count
            for due_date, card_count in due_card_counts.items()
            if due_date.weekday() not in get_review_days(retained_tasks)
        },
        mastery_by_topic={
            topic_id: mastery_by_topic.get(topic_id, 0) for topic_id in map(TopicId, plan.topic_ids)
        },
        needs_paper=all(task.kind is not PlanTaskKind.PAPER for task in retained_tasks),
    )


def get_review_days(tasks: Sequence[PlanTask]) -> set[int]:
    return {task.day for task in tasks if task.kind is PlanTaskKind.REVIEW}


def append_tasks(
    db_session: AsyncSession,
    user_id: UUID,
    drafts: list[TaskDraft],
    existing_tasks: Sequence[PlanTask],
) -> None:
    first_order = max((task.order + 1 for task in existing_tasks), default=0)
    db_session.add_all(
        PlanTask(
            user_id=user_id,
            day=draft.day,
            order=order,
            kind=draft.kind,
            topic_id=draft.topic_id,
            est_min=draft.block_count * BLOCK_MINUTES,
        )
        for order, draft in enumerate(drafts, first_order)
    )
