import re
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from stepwell.bank.schemas import LocalizedText
from stepwell.curriculum import Subject, TopicId
from stepwell.questions.models import FailureReason, SolutionStatus
from stepwell.scans.schemas import CropRect
from stepwell.schemas import ApiModel, Timestamp
from stepwell.solver.limits import MAX_QUESTION_LENGTH
from stepwell.steps import Explanation

MIN_QUESTION_LENGTH = 5
INVISIBLE_CHARACTERS = re.compile("[\x00\u200b\u2060\ufeff]")


def clean_question_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    return "\n".join(INVISIBLE_CHARACTERS.sub("", value).splitlines()).strip()


QuestionText = Annotated[
    str,
    Field(min_length=MIN_QUESTION_LENGTH, max_length=MAX_QUESTION_LENGTH),
    BeforeValidator(clean_question_text),
]


class SolutionCreate(ApiModel):
    question_id: UUID
    final_text: QuestionText
    subject: Subject
    scan_id: UUID | None = None


class SolutionRead(Explanation):
    """`steps` and `finalAnswer` are empty unless `status` is ready."""

    id: UUID
    question_id: UUID
    status: SolutionStatus
    failure_reason: FailureReason | None
    model_version: Annotated[str, Field(description='"solver", or the name of a language model.')]


class QuestionSource(StrEnum):
    PHOTO = "photo"
    TYPED = "typed"


class QuestionBase(ApiModel):
    id: UUID
    source: QuestionSource
    scan_id: UUID | None
    final_text: str
    rich_text: Annotated[str, Field(description="`finalText` as the server reads it.")]
    subject: Subject
    topic_id: TopicId | None
    created_at: Timestamp


class QuestionSummary(QuestionBase):
    status: SolutionStatus
    uncertain: bool


class QuestionRead(QuestionBase):
    topic_name: LocalizedText | None
    image_url: str | None
    crop_rect: CropRect | None
    ocr_text: str | None
    ocr_confidence: float | None


class QuestionDetail(QuestionRead):
    solution: SolutionRead


class SolveResult(SolutionRead):
    question: QuestionRead


class PreviewCreate(ApiModel):
    text: Annotated[
        str, Field(max_length=MAX_QUESTION_LENGTH), BeforeValidator(clean_question_text)
    ]


class QuestionPreview(ApiModel):
    rich_text: str
