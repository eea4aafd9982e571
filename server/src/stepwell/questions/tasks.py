from datetime import timedelta

from sqlmodel import col, delete, select

from stepwell.periodic import PeriodicTask, TaskContext
from stepwell.questions.attempts import fail_expired_attempts
from stepwell.questions.models import Question, Solution

UNSOLVED_QUESTION_RETENTION = timedelta(days=30)


async def fail_crashed_solves(context: TaskContext) -> None:
    user_ids = await context.db_session.exec(
        select(Solution.user_id).where(col(Solution.expires_at) <= context.now).distinct()
    )
    for user_id in user_ids.all():
        await fail_expired_attempts(context.db_session, user_id, context.now)
        await context.db_session.commit()


async def purge_deleted_questions(context: TaskContext) -> None:
    # A pending attempt needs its rows in order to keep or refund its scan.
    pending_solution = select(Solution.id).where(
        Solution.user_id == Question.user_id,
        Solution.question_id == Question.id,
        col(Solution.expires_at).is_not(None),
    )
    await context.db_session.exec(
        delete(Question).where(col(Question.deleted_at).is_not(None), ~pending_solution.exists())
    )


async def purge_unsolved_questions(context: TaskContext) -> None:
    """Delete old questions that were only checked: History does not list them for deletion."""
    solution = select(Solution.id).where(
        Solution.user_id == Question.user_id, Solution.question_id == Question.id
    )
    is_old = col(Question.created_at) <= context.now - UNSOLVED_QUESTION_RETENTION
    await context.db_session.exec(delete(Question).where(is_old, ~solution.exists()))


PERIODIC_TASKS = [
    PeriodicTask(fail_crashed_solves, timedelta(minutes=1)),
    PeriodicTask(purge_deleted_questions, timedelta(hours=1)),
    PeriodicTask(purge_unsolved_questions, timedelta(days=1)),
]
