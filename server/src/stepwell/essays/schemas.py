from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from stepwell.essays.models import EssayMode
from stepwell.questions.schemas import clean_question_text
from stepwell.schemas import ApiModel

MAX_PROMPT_LENGTH = 2000
MAX_DRAFT_LENGTH = 8000


class EssayCreate(ApiModel):
    id: UUID | None = None
    mode: EssayMode
    prompt: Annotated[
        str, Field(min_length=1, max_length=MAX_PROMPT_LENGTH), BeforeValidator(clean_question_text)
    ]
    draft: (
        Annotated[str, Field(max_length=MAX_DRAFT_LENGTH), BeforeValidator(clean_question_text)]
        | None
    ) = None
    refusal_id: Annotated[
        UUID | None,
        Field(description="A refused request with the same `prompt`, which is now the assignment."),
    ] = None


class EssaySection(ApiModel):
    heading: str
    points: list[str]


class FeedbackCategory(StrEnum):
    STRENGTH = "strength"
    EVIDENCE = "evidence"
    BALANCE = "balance"
    STRUCTURE = "structure"
    LANGUAGE = "language"


class FeedbackComment(ApiModel):
    category: FeedbackCategory
    heading: str
    quote: Annotated[
        str | None, Field(description="Exact words of the draft; null if about the whole draft.")
    ]
    advice: str


class EssayContent(ApiModel):
    """All text is plain. A plan or outline has `sections`, and feedback has `comments`."""

    refused: bool = False
    needs_support: Annotated[bool, Field(description="The text suggests self-harm.")] = False
    uncertain: bool = False
    sections: list[EssaySection] = Field(default=[])
    comments: list[FeedbackComment] = Field(default=[])


class EssayRead(EssayContent):
    id: UUID
    mode: EssayMode
    prompt: str
