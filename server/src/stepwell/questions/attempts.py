"""The state changes of a solution: none or failed → pending → ready or failed.

Each runs under `lock_user`, so that a scan is reserved, kept or refunded exactly once.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.locks import lock_user
from stepwell.accounts.models import User
from stepwell.generation.service import MODEL_TIMEOUT_SECONDS
from stepwell.live.events import LiveEventKind, publish_event
from stepwell.questions.charges import finalize_charge, release_charge, reserve_charge
from stepwell.questions.models import FailureReason, Question, Solution, SolutionStatus
from stepwell.rate_limits.service import RateLimit, enforce_rate_limit
from stepwell.steps import Explanation
from stepwell.sync.changes import record_change
from stepwell.sync.models import Collection

ATTEMPT_LIFETIME = timedelta(seconds=MODEL_TIMEOUT_SECONDS + 5)
# Failed attempts are free, so the daily quota alone does not bound model calls.
ATTEMPT_RATE_LIMIT = RateLimit("solve_attempts", 200, timedelta(hours=1))
SELECT_EXPIRED_ATTEMPTS = (
    select(Question, Solution)
    .join(Solution)
    .where(Solution.user_id == bindparam("user_id"), col(Solution.expires_at) <= bindparam("now"))
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class SolveSuccess:
    explanation: Explanation
    model_version: str


SolveOutcome = SolveSuccess | FailureReason


async def start_attempt(
    db_session: AsyncSession, user: User, question: Question, now: datetime
) -> Solution:
    """Reserve a scan and replace any failed solution with a pending one."""
    await reserve_charge(db_session, user, question, now)
    await enforce_rate_limit(db_session, ATTEMPT_RATE_LIMIT, user.id, now)
    solution = await db_session.merge(
        Solution(
            user_id=user.id,
            question_id=question.id,
            status=SolutionStatus.PENDING,
            expires_at=now + ATTEMPT_LIFETIME,
        )
    )
    await publish_change(db_session, question, LiveEventKind.SOLVE_PROGRESSED)
    return solution


async def finish_attempt(
    db_session: AsyncSession, question: Question, solution: Solution, outcome: SolveOutcome
) -> None:
    """Move a pending `solution` to ready, keeping its scan, or to failed, refunding it."""
    solution.expires_at = None
    if isinstance(outcome, SolveSuccess):
        solution.status = SolutionStatus.READY
        solution.explanation = outcome.explanation.model_dump(mode="json")
        solution.uncertain = outcome.explanation.uncertain
        solution.model_version = outcome.model_version
        question.topic_id = outcome.explanation.topic_id
        finalize_charge(question)
    else:
        solution.status = SolutionStatus.FAILED
        solution.failure_reason = outcome
        await release_charge(db_session, question)
    await publish_change(db_session, question, LiveEventKind.SOLUTION_FINISHED)


async def fail_expired_attempts(db_session: AsyncSession, user_id: UUID, now: datetime) -> None:
    """Lock the user, then fail and refund each attempt that a crash left pending."""
    await lock_user(db_session, user_id)
    rows = await db_session.exec(SELECT_EXPIRED_ATTEMPTS, params={"user_id": user_id, "now": now})
    for question, solution in rows.all():
        await finish_attempt(db_session, question, solution, FailureReason.TIMEOUT)


async def publish_change(db_session: AsyncSession, question: Question, kind: LiveEventKind) -> None:
    await record_change(db_session, question.user_id, Collection.QUESTIONS, question.id)
    await publish_event(db_session, question.user_id, kind, question.id)
