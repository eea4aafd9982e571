from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from stepwell.database import build_enum_type, define_user_id_field


class EssayMode(StrEnum):
    PLAN = "plan"
    OUTLINE = "outline"
    FEEDBACK = "feedback"


class EssayResult(SQLModel, table=True):
    """An answered or refused request. The draft is not stored, apart from quotations."""

    __tablename__ = "essay_results"
    __table_args__ = (Index(None, "user_id", "refusal_id"),)

    user_id: UUID = define_user_id_field(primary_key=True)
    id: UUID = Field(primary_key=True)
    # The refused request that this one follows up.
    refusal_id: UUID | None
    mode: EssayMode = Field(sa_type=build_enum_type(EssayMode))
    prompt: str
    request_hash: str
    # A serialised `schemas.EssayContent`.
    content: dict[str, JsonValue] = Field(sa_type=JSONB)
    created_at: datetime
