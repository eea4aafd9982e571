from datetime import datetime
from uuid import UUID

from pydantic import JsonValue
from sqlalchemy import and_, func
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel, col

from stepwell.bank.schemas import VerificationMethod
from stepwell.curriculum import TopicId
from stepwell.database import build_enum_type


class BankItem(SQLModel, table=True):
    """Rows are retired, never deleted, so attempts and papers can always refer to them."""

    __tablename__ = "bank_items"

    id: UUID = Field(primary_key=True)
    topic_id: TopicId = Field(sa_type=build_enum_type(TopicId), index=True)
    pattern: str
    variant_number: int
    # 1 (easy) to 3 (hard).
    difficulty: int
    # Locale -> ItemContent.
    content: dict[str, dict[str, JsonValue]] = Field(sa_type=JSONB)
    # What `stepwell bank check` recomputes the key from; null if only a person can check the item.
    stated_math: dict[str, JsonValue] | None = Field(default=None, sa_type=JSONB)
    content_hash: str

    verification_method: VerificationMethod | None = Field(
        default=None, sa_type=build_enum_type(VerificationMethod)
    )
    reviewer_name: str | None = None
    verified_at: datetime | None = None
    retired_at: datetime | None = None


IS_PUBLISHED = and_(
    col(BankItem.verification_method).is_not(None), col(BankItem.retired_at).is_(None)
)
"""WHERE condition for the items that students may be given."""

ITEM_VERSION = func.concat(BankItem.content_hash, BankItem.verification_method)
"""Changes whenever the item that students receive does."""

TEACHING_ORDER = (
    col(BankItem.topic_id),
    col(BankItem.difficulty),
    col(BankItem.pattern),
    col(BankItem.variant_number),
)
