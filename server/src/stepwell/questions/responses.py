"""Builds response bodies from rows."""

from stepwell.bank.topics import TOPICS
from stepwell.questions.models import Question, Solution
from stepwell.questions.schemas import QuestionRead, QuestionSource, SolutionRead
from stepwell.scans.models import Scan
from stepwell.scans.schemas import CropRect
from stepwell.steps import Explanation

EMPTY_EXPLANATION = Explanation(
    steps=[], final_answer="", check=None, uncertain=False, uncertainty_note=None, topic_id=None
)


def build_question_read(question: Question, scan: Scan | None) -> QuestionRead:
    return QuestionRead(
        id=question.id,
        source=QuestionSource.PHOTO if question.scan_id else QuestionSource.TYPED,
        scan_id=question.scan_id,
        final_text=question.final_text,
        rich_text=question.rich_text,
        subject=question.subject,
        topic_id=question.topic_id,
        created_at=question.created_at,
        topic_name=TOPICS[question.topic_id].name if question.topic_id else None,
        image_url=f"/scans/{scan.id}/image" if scan else None,
        crop_rect=CropRect.model_validate(scan.crop_rect) if scan else None,
        ocr_text=scan.ocr_text if scan else None,
        ocr_confidence=scan.ocr_confidence if scan else None,
    )


def build_solution_read(solution: Solution) -> SolutionRead:
    return SolutionRead(
        **dict(Explanation.model_validate(solution.explanation or EMPTY_EXPLANATION)),
        id=solution.id,
        question_id=solution.question_id,
        status=solution.status,
        failure_reason=solution.failure_reason,
        model_version=solution.model_version,
    )
