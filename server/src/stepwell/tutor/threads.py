"""Reads the thread of one solution step."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from stepwell.errors import NotFoundError
from stepwell.questions.responses import build_solution_read
from stepwell.questions.service import get_question, load_question_rows
from stepwell.steps import Step
from stepwell.tutor.models import TutorExchange
from stepwell.tutor.schemas import TutorMessage, TutorReply, TutorRole, TutorThreadPage

PAGE_SIZE = 50
CONTEXT_EXCHANGE_COUNT = 5


@dataclass(frozen=True)
class ThreadContext:
    question_text: str
    steps: list[Step]
    step: Step
    recent_exchanges: Sequence[TutorExchange]
    """Oldest first."""


def select_thread(
    user_id: UUID, question_id: UUID, step_index: int
) -> SelectOfScalar[TutorExchange]:
    return select(TutorExchange).filter_by(
        user_id=user_id, question_id=question_id, step_index=step_index
    )


async def load_thread_context(
    db_session: AsyncSession, user_id: UUID, question_id: UUID, step_index: int
) -> ThreadContext:
    question, solution, _ = await load_question_rows(db_session, user_id, question_id)
    steps = build_solution_read(solution).steps
    if question.deleted_at is not None or step_index >= len(steps):
        raise NotFoundError("Step", f"{question_id}/{step_index}")
    exchanges = await db_session.exec(
        select_thread(user_id, question_id, step_index)
        .order_by(col(TutorExchange.sequence).desc())
        .limit(CONTEXT_EXCHANGE_COUNT)
    )
    return ThreadContext(question.final_text, steps, steps[step_index], exchanges.all()[::-1])


async def list_replies(
    db_session: AsyncSession, user_id: UUID, question_id: UUID, step_index: int, offset: int
) -> TutorThreadPage:
    await get_question(db_session, user_id, question_id)
    exchanges = await db_session.exec(
        select_thread(user_id, question_id, step_index)
        .order_by(col(TutorExchange.sequence))
        .offset(offset)
        .limit(PAGE_SIZE)
    )
    replies = [build_tutor_reply(exchange) for exchange in exchanges]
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
