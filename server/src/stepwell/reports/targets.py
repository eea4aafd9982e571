"""Loads what a report is about, as text. Another user's target raises NotFoundError."""

from dataclasses import dataclass
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.errors import NotFoundError
from stepwell.essays.models import EssayResult
from stepwell.essays.schemas import EssayContent
from stepwell.practice.items import get_practice_item
from stepwell.questions.responses import build_solution_read
from stepwell.questions.service import load_question_rows
from stepwell.reports.models import ReportTargetKind
from stepwell.steps import Step
from stepwell.tutor.models import TutorExchange


@dataclass(frozen=True)
class ReportTarget:
    lines: list[str]
    question_id: UUID | None = None


def format_working(question: str, steps: list[Step], answer: str) -> list[str]:
    step_lines = [
        f"Step {step.index + 1}: {' | '.join(filter(None, [step.title, step.body, step.formula]))}"
        for step in steps
    ]
    return [f"Question: {question}", *step_lines, f"Answer: {answer}"]


async def load_solution(db_session: AsyncSession, user: User, target_id: UUID) -> ReportTarget:
    question, solution_row, _ = await load_question_rows(db_session, user.id, target_id)
    solution = build_solution_read(solution_row)
    lines = format_working(question.final_text, solution.steps, solution.final_answer)
    return ReportTarget([f"Source: {solution.model_version}", *lines], question.id)


async def load_tutor_reply(db_session: AsyncSession, user: User, target_id: UUID) -> ReportTarget:
    exchange = await db_session.scalar(
        select(TutorExchange).filter_by(user_id=user.id, reply_id=target_id)
    )
    if exchange is None:
        raise NotFoundError("Tutor reply", target_id)
    question, _, _ = await load_question_rows(db_session, user.id, exchange.question_id)
    lines = [
        f"Source: {exchange.source}",
        f"Question: {question.final_text}",
        f"Student, on step {exchange.step_index + 1}: {exchange.text}",
        f"Tutor: {exchange.reply_text}",
    ]
    return ReportTarget(lines, question.id)


async def load_essay_result(db_session: AsyncSession, user: User, target_id: UUID) -> ReportTarget:
    result = await db_session.get(EssayResult, (user.id, target_id))
    if result is None:
        raise NotFoundError("Essay result", target_id)
    content = EssayContent.model_validate(result.content)
    return ReportTarget(
        [
            f"Prompt ({'refused' if content.refused else result.mode}): {result.prompt}",
            *(f"{section.heading}: {' | '.join(section.points)}" for section in content.sections),
            *(f"{item.heading}: “{item.quote or ''}” {item.advice}" for item in content.comments),
        ]
    )


async def load_practice_item(db_session: AsyncSession, user: User, target_id: UUID) -> ReportTarget:
    item = await get_practice_item(db_session, user, target_id)
    question = "\n".join([item.prompt, *(item.choices or [])])
    lines = format_working(question, item.solution_steps, item.display_answer)
    return ReportTarget([f"Source: {item.origin}", *lines])


TARGET_LOADERS = {
    ReportTargetKind.SOLUTION: load_solution,
    ReportTargetKind.TUTOR_REPLY: load_tutor_reply,
    ReportTargetKind.ESSAY_RESULT: load_essay_result,
    ReportTargetKind.PRACTICE_ITEM: load_practice_item,
}
