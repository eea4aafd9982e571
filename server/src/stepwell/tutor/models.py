from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, Column, ForeignKeyConstraint, Identity, Index
from sqlmodel import Field, SQLModel

from stepwell.database import build_enum_type, define_user_id_field


class ReplySource(StrEnum):
    SOLVER = "solver"
    MODEL = "model"
    REFUSAL = "refusal"
    SUPPORT = "support"


class TutorExchange(SQLModel, table=True):
    """A student's message and its reply. A message whose reply failed is not stored."""

    __tablename__ = "tutor_exchanges"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "question_id"], ["questions.user_id", "questions.id"], ondelete="CASCADE"
        ),
        Index("ix_tutor_exchanges_thread", "user_id", "question_id", "step_index", "sequence"),
    )

    user_id: UUID = define_user_id_field(primary_key=True)
    id: UUID = Field(primary_key=True)
    question_id: UUID
    step_index: int
    sequence: int | None = Field(default=None, sa_column=Column(BigInteger, Identity()))
    text: str
    reply_id: UUID = Field(default_factory=uuid4, unique=True)
    reply_text: str
    source: ReplySource = Field(sa_type=build_enum_type(ReplySource))
    uncertain: bool
    remaining_count: int
    created_at: datetime


class MessageReservation(SQLModel, table=True):
    """One tutor message of the quota, held while a tutor or essay request is being answered."""

    __tablename__ = "message_reservations"

    user_id: UUID = define_user_id_field(primary_key=True)
    key: UUID = Field(primary_key=True)
    attempt_id: UUID = Field(default_factory=uuid4)
    # Null for a free request.
    charge_date: date | None
    # A reservation that still exists at this time was left by a crash.
    expires_at: datetime
