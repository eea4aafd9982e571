from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKeyConstraint, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from stepwell.curriculum import Subject, TopicId
from stepwell.database import build_enum_type, define_user_id_field
from stepwell.scans.models import Scan


class Question(SQLModel, table=True):
    __tablename__ = "questions"
    __table_args__ = (
        Index(
            "ix_questions_deleted_at", "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")
        ),
    )

    user_id: UUID = define_user_id_field(primary_key=True)
    id: UUID = Field(primary_key=True)
    scan_id: UUID | None = Field(default=None, foreign_key=f"{Scan.__tablename__}.id", index=True)
    final_text: str
    rich_text: str
    subject: Subject = Field(sa_type=build_enum_type(Subject))
    topic_id: TopicId | None = Field(default=None, sa_type=build_enum_type(TopicId))
    created_at: datetime
    deleted_at: datetime | None = None

    # Maintained by `charges`: the usage date of this question's scan, and whether it is refundable.
    charge_date: date | None = None
    is_charge_final: bool = False


class SolutionStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class FailureReason(StrEnum):
    TIMEOUT = "timeout"
    ERROR = "error"


class Solution(SQLModel, table=True):
    """The latest attempt to solve a question. Each attempt has a new `id`."""

    __tablename__ = "solutions"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "question_id"], ["questions.user_id", "questions.id"], ondelete="CASCADE"
        ),
        Index("ix_solutions_pending", "user_id", postgresql_where=text("expires_at IS NOT NULL")),
    )

    user_id: UUID = define_user_id_field(primary_key=True)
    question_id: UUID = Field(primary_key=True)
    id: UUID = Field(default_factory=uuid4)
    status: SolutionStatus = Field(sa_type=build_enum_type(SolutionStatus))
    # Set only while pending: an attempt that is unfinished at this time was cut off by a crash.
    expires_at: datetime | None = None
    failure_reason: FailureReason | None = Field(
        default=None, sa_type=build_enum_type(FailureReason)
    )
    # A serialised `steps.Explanation`, set only when ready.
    explanation: dict[str, Any] | None = Field(default=None, sa_type=JSONB)
    # Copied from `explanation`, so that listing questions does not load it.
    uncertain: bool = False
    model_version: str = ""
