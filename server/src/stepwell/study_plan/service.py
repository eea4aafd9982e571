from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.locks import lock_user
from stepwell.accounts.models import User
from stepwell.bank.topics import TOPICS
from stepwell.curriculum import TopicId
from stepwell.errors import NotFoundError
from stepwell.local_time import compute_local_date
from stepwell.practice.models import TopicMastery
from stepwell.study_plan.generation import (
    compute_day_index,
    compute_week_start,
    has_week_ended,
    list_tasks,
    rebuild_week,
    reserve_review_task,
)
from stepwell.study_plan.models import PlanTask, StudyPlan
from stepwell.study_plan.schemas import PlanTaskRead, StudyPlanRead, StudyPlanSettings

SELECT_PLAN_ROWS = (
    select(StudyPlan, PlanTask, TopicMastery.mastery)
    .outerjoin(PlanTask, col(PlanTask.user_id) == StudyPlan.user_id)
    .outerjoin(
        TopicMastery,
        and_(TopicMastery.user_id == PlanTask.user_id, TopicMastery.topic_id == PlanTask.topic_id),
    )
    .where(StudyPlan.user_id == bindparam("user_id"))
    .order_by(col(PlanTask.day), col(PlanTask.order), col(PlanTask.id))
)


async def get_current_plan(
    db_session: AsyncSession, user: User, today: date, due_card_count: int
) -> StudyPlanRead | None:
    """Return the plan, after adding a new week or today's review task if either is missing."""
    rows = await load_plan_rows(db_session, user.id)
    if not rows:
        return None
    plan, _task, _mastery = rows[0]
    if has_week_ended(plan, today) or needs_review_task(plan, today, due_card_count):
        await add_missing_tasks(db_session, user, plan, today, due_card_count)
        rows = await load_plan_rows(db_session, user.id)
    return StudyPlanRead(
        settings=StudyPlanSettings.model_validate(plan),
        week_start=plan.week_start,
        tasks=[build_task_read(task, mastery) for _plan, task, mastery in rows if task is not None],
    )


async def load_plan_rows(
    db_session: AsyncSession, user_id: UUID
) -> Sequence[tuple[StudyPlan, PlanTask | None, float | None]]:
    return (await db_session.exec(SELECT_PLAN_ROWS, params={"user_id": user_id})).all()


def build_task_read(task: PlanTask, mastery: float | None) -> PlanTaskRead:
    return PlanTaskRead(
        id=task.id,
        day=task.day,
        order=task.order,
        kind=task.kind,
        topic=TOPICS[task.topic_id] if task.topic_id else None,
        mastery=mastery,
        est_min=task.est_min,
        done=task.done,
    )


def needs_review_task(plan: StudyPlan, today: date, due_card_count: int) -> bool:
    day = compute_day_index(plan, today)
    return due_card_count > 0 and day >= 0 and day not in plan.review_days


async def add_missing_tasks(
    db_session: AsyncSession, user: User, plan: StudyPlan, today: date, due_card_count: int
) -> None:
    await lock_user(db_session, user.id)
    # A parallel request may have added the tasks while this one waited for the lock.
    await db_session.refresh(plan)
    if has_week_ended(plan, today):
        await rebuild_week(db_session, user, plan, today)
    elif needs_review_task(plan, today, due_card_count):
        await reserve_review_task(db_session, plan, today.weekday(), due_card_count)


async def save_settings(
    db_session: AsyncSession, user: User, settings: StudyPlanSettings, now: datetime
) -> None:
    """Create or change the plan and rebuild its week. Unchanged `settings` change nothing."""
    await lock_user(db_session, user.id)
    today = compute_local_date(now, user.timezone)
    topic_ids = [topic_id.value for topic_id in TopicId if topic_id in settings.topic_ids]
    plan = await db_session.get(StudyPlan, user.id)
    if plan is None:
        week_start = compute_week_start(today)
        plan = StudyPlan(user_id=user.id, week_start=week_start, topic_ids=[], daily_minutes=0)
        db_session.add(plan)
    elif (plan.topic_ids, plan.daily_minutes) == (topic_ids, settings.daily_minutes):
        return
    plan.topic_ids = topic_ids
    plan.daily_minutes = settings.daily_minutes
    await rebuild_week(db_session, user, plan, today)


async def regenerate_plan(db_session: AsyncSession, user: User, now: datetime) -> None:
    await lock_user(db_session, user.id)
    plan = await db_session.get(StudyPlan, user.id)
    if plan is None:
        raise NotFoundError("Study plan", user.id)
    await rebuild_week(db_session, user, plan, compute_local_date(now, user.timezone))


async def set_task_done(
    db_session: AsyncSession, user_id: UUID, task_id: UUID, *, done: bool
) -> None:
    task = await db_session.get(PlanTask, (user_id, task_id))
    if task is None:
        raise NotFoundError("Plan task", task_id)
    task.done = done


async def reorder_tasks(
    db_session: AsyncSession, user_id: UUID, day: int, task_ids: list[UUID]
) -> None:
    """Move `task_ids` to `day`, in that order, skipping those that no longer exist."""
    for task in await list_tasks(db_session, user_id):
        if task.id in task_ids:
            task.day = day
            task.order = task_ids.index(task.id)
