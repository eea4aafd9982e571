from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from stepwell.schemas import ApiModel, Storable, Timestamp

MIN_EASE = 1.3
MAX_EASE = 100
MAX_INTERVAL_DAYS = 1_000_000
MAX_REVIEW_COUNT = 1_000_000
MAX_FACE_LENGTH = 10_000

CardFace = Annotated[
    str, Field(min_length=1, max_length=MAX_FACE_LENGTH, description="Rich text."), Storable
]
ReviewCount = Annotated[int, Field(ge=0, le=MAX_REVIEW_COUNT)]


class Grade(StrEnum):
    AGAIN = "again"
    HARD = "hard"
    GOOD = "good"
    EASY = "easy"


class CardFaces(ApiModel):
    front: CardFace
    back: CardFace


class CardSchedule(ApiModel):
    ease: Annotated[float, Field(ge=MIN_EASE, le=MAX_EASE)]
    interval_days: Annotated[float, Field(ge=1, le=MAX_INTERVAL_DAYS)]
    repetitions: ReviewCount
    lapses: ReviewCount
    due_at: Timestamp


class CardProgress(CardSchedule):
    last_review_id: UUID | None
    last_reviewed_at: Timestamp | None


class CardRead(CardProgress):
    id: UUID
    front: str
    back: str
    source_question_id: UUID | None
    created_at: Timestamp
