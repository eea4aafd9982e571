from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlmodel import Field, SQLModel

from stepwell.database import build_enum_type, define_user_id_field


class ReportTargetKind(StrEnum):
    SOLUTION = "solution"
    TUTOR_REPLY = "tutorReply"
    ESSAY_RESULT = "essayResult"
    PRACTICE_ITEM = "practiceItem"


class ReportReason(StrEnum):
    WRONG = "wrong"
    UNCLEAR = "unclear"
    INAPPROPRIATE = "inappropriate"


class Report(SQLModel, table=True):
    """A user's latest report on one target."""

    __tablename__ = "reports"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "question_id"], ["questions.user_id", "questions.id"], ondelete="CASCADE"
        ),
    )

    user_id: UUID = define_user_id_field(primary_key=True)
    target_kind: ReportTargetKind = Field(
        sa_type=build_enum_type(ReportTargetKind), primary_key=True
    )
    target_id: UUID = Field(primary_key=True)
    # Set when `content` quotes a question or its thread, so that it is deleted with the question.
    question_id: UUID | None
    reason: ReportReason = Field(sa_type=build_enum_type(ReportReason))
    # The target as text, as it was when reported.
    content: str
    created_at: datetime = Field(index=True)
