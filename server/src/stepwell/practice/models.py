from datetime import datetime
from uuid import UUID, uuid4

from pydantic import JsonValue
from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from stepwell.curriculum import TopicId
from stepwell.database import build_enum_type, define_user_id_field


class PracticeAttempt(SQLModel, table=True):
    __tablename__ = "practice_attempts"
    __table_args__ = (Index(None, "user_id", "item_id", "answered_at"),)

    user_id: UUID = define_user_id_field(primary_key=True)
    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # A bank item or an AI item.
    item_id: UUID
    answer: str
    correct: bool
    answered_at: datetime
    set_id: UUID | None = None
    paper_id: UUID | None = None


class TopicMastery(SQLModel, table=True):
    """Recomputed on each attempt, so that a read does not depend on the attempt count."""

    __tablename__ = "topic_mastery"

    user_id: UUID = define_user_id_field(primary_key=True)
    topic_id: TopicId = Field(sa_type=build_enum_type(TopicId), primary_key=True)
    # Null once every attempted item has been withdrawn from the bank.
    mastery: float | None


class AiItem(SQLModel, table=True):
    __tablename__ = "ai_items"
    __table_args__ = (UniqueConstraint("user_id", "set_id", "item_index"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = define_user_id_field()
    set_id: UUID
    item_index: int
    topic_id: TopicId = Field(sa_type=build_enum_type(TopicId))
    # An ItemContent.
    content: dict[str, JsonValue] = Field(sa_type=JSONB)
    created_at: datetime
