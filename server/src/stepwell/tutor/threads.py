"""Reads the thread of one solution step."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, true
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.errors import NotFoundError
from stepwell.questions.models import Question
from stepwell.questions.responses import build_solution_read
from stepwell.questions.service import load_question_rows
from stepwell.steps import Step
from stepwell.tutor.models import TutorExchange
from stepwell.tutor.schemas import TutorMessage, TutorReply, TutorRole, TutorThreadPage

PAGE_SIZE = 50
CONTEXT_EXCHANGE_COUNT = 5

SELECT_THREAD = select(TutorExchange).filter_by(
    user_id=bindparam("user_id"),
    question_id=bindparam("question_id"),
    step_index=bindparam("step_index"),
)
SELECT_RECENT_EXCHANGES = SELECT_THREAD.order_by(col(TutorExchange.sequence).desc()).limit(
    CONTEXT_EXCHANGE_COUNT
)
PAGE_EXCHANGES = (
    SELECT_THREAD.order_by(col(TutorExchange.sequence))
    .offset(bindparam("offset"))
    .limit(PAGE_SIZE)
    .subquery()
)
# An empty page is one null row, and a missing question is no row.
SELECT_PAGE = (
    select(aliased(TutorExchange, PAGE_EXCHANGES))
    .outerjoin_from(Question, PAGE_EXCHANGES, true())
    .where(Question.user_id == bindparam("user_id"), Question.id == bindparam("question_id"))
    .where(col(Question.deleted_at).is_(None))
    .order_by(PAGE_EXCHANGES.c.sequence)
)


@dataclass(frozen=True)
class ThreadContext:
    question_text: str
    steps: list[Step]
    step: Step
    recent_exchanges: Sequence[TutorExchange]
    """Oldest first."""


async def load_thread_context(
    db_session: AsyncSession, user_id: UUID, question_id: UUID, step_index: int
) -> ThreadContext:
    question, solution, _ = await load_question_rows(db_session, user_id, question_id)
    steps = build_solution_read(solution).steps
    if question.deleted_at is not None or step_index >= len(steps):
        raise NotFoundError("Step", f"{question_id}/{step_index}")
    params = {"user_id": user_id, "question_id": question_id, "step_index": step_index}
    exchanges = await db_session.exec(SELECT_RECENT_EXCHANGES, params=params)
    return ThreadContext(question.final_text, steps, steps[step_index], exchanges.all()[::-1])


async def list_replies(
    db_session: AsyncSession, user_id: UUID, question_id: UUID, step_index: int, offset: int
) -> TutorThreadPage:
    params = {"user_id": user_id, "question_id": question_id, "step_index": step_index}
    exchanges = (await db_session.exec(SELECT_PAGE, params=params | {"offset": offset})).all()
    if not exchanges:
        raise NotFoundError("Question", question_id)
    replies = [build_tutor_reply(exchange) for exchange in exchanges if exchange is not None]
    return TutorThreadPage(replies=replies, has_more=len(replies) == PAGE_SIZE)


def build_tutor_reply(exchange: TutorExchange) -> TutorReply:
    shared_fields = exchange.model_dump(include={"question_id", "step_index", "created_at"})
    return TutorReply(
        **shared_fields,
        id=exchange.reply_id,
        role=TutorRole.TUTOR,
        text=exchange.reply_text,
        uncertain=exchange.uncertain,
        source=exchange.source,
        remaining_count=exchange.remaining_count,
        user_message=TutorMessage(
            **shared_fields,
            id=exchange.id,
            role=TutorRole.USER,
            text=exchange.text,
            uncertain=False,
        ),
    )
