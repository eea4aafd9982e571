from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index
from sqlmodel import Field, SQLModel

from stepwell.database import build_enum_type, define_user_id_field
from stepwell.review.schemas import Grade


class ScheduleColumns(SQLModel):
    ease: float
    interval_days: float
    repetitions: int
    lapses: int
    due_at: datetime


class ReviewCard(ScheduleColumns, table=True):
    __tablename__ = "review_cards"
    __table_args__ = (Index(None, "user_id", "due_at"),)

    user_id: UUID = define_user_id_field(primary_key=True)
    # The ID of the source question or practice item, so that two devices create the same card.
    id: UUID = Field(primary_key=True)
    front: str
    back: str
    # Not a foreign key: a card outlives its question.
    source_question_id: UUID | None = None
    created_at: datetime
    last_review_id: UUID | None = None
    last_reviewed_at: datetime | None = None


class CardReview(ScheduleColumns, table=True):
    """One grade, with the schedule that the phone computed from it."""

    __tablename__ = "card_reviews"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "card_id"], ["review_cards.user_id", "review_cards.id"], ondelete="CASCADE"
        ),
        Index(None, "user_id", "card_id", "reviewed_at"),
    )

    user_id: UUID = define_user_id_field(primary_key=True)
    id: UUID = Field(primary_key=True)
    card_id: UUID
    grade: Grade = Field(sa_type=build_enum_type(Grade))
    reviewed_at: datetime
