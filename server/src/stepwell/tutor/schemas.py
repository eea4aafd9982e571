from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from stepwell.questions.schemas import clean_question_text
from stepwell.schemas import ApiModel, Timestamp
from stepwell.tutor.models import ReplySource

MAX_MESSAGE_LENGTH = 1000
MAX_STEP_INDEX = 999


class TutorMessageCreate(ApiModel):
    id: UUID | None = None
    question_id: UUID
    step_index: Annotated[int, Field(ge=0, le=MAX_STEP_INDEX)]
    text: Annotated[
        str,
        Field(min_length=1, max_length=MAX_MESSAGE_LENGTH),
        BeforeValidator(clean_question_text),
    ]


class TutorRole(StrEnum):
    USER = "user"
    TUTOR = "tutor"


class TutorMessage(ApiModel):
    id: UUID
    question_id: UUID
    step_index: int
    role: TutorRole
    text: Annotated[str, Field(description="Plain text from the user; rich text from the tutor.")]
    uncertain: bool
    created_at: Timestamp


class TutorReply(TutorMessage):
    source: ReplySource
    user_message: TutorMessage
    remaining_count: Annotated[int, Field(description="Messages left that day after this one.")]


class TutorThreadPage(ApiModel):
    replies: list[TutorReply]
    has_more: bool
