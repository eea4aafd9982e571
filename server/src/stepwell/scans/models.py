from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from stepwell.database import define_user_id_field


class Scan(SQLModel, table=True):
    """An uploaded crop and its reading. Several questions can come from one scan."""

    __tablename__ = "scans"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = define_user_id_field(index=True)
    crop_rect: dict[str, float] = Field(sa_type=JSONB)
    ocr_text: str
    ocr_confidence: float
    created_at: datetime


def build_image_key(user_id: UUID, scan_id: UUID) -> str:
    return f"{user_id}/scans/{scan_id}.jpg"
