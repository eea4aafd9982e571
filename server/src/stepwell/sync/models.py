from enum import StrEnum
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from stepwell.database import build_enum_type, define_user_id_field


class SyncReceipt(SQLModel, table=True):
    """Records that an outbox entry was applied, so that a repeated send changes nothing."""

    __tablename__ = "sync_receipts"

    user_id: UUID = define_user_id_field(primary_key=True)
    entry_id: UUID = Field(primary_key=True)


class Collection(StrEnum):
    QUESTIONS = "questions"
    CARDS = "cards"
    PAPERS = "papers"


class RecordChange(SQLModel, table=True):
    """The latest change to one record of a collection that phones keep a whole copy of."""

    __tablename__ = "record_changes"
    __table_args__ = (UniqueConstraint("user_id", "collection", "version"),)

    user_id: UUID = define_user_id_field(primary_key=True)
    collection: Collection = Field(sa_type=build_enum_type(Collection), primary_key=True)
    record_id: UUID = Field(primary_key=True)
    version: int
