from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from stepwell.database import define_user_id_field


class AuthSession(SQLModel, table=True):
    """Server-side state of one session token. Deleting the row revokes the token."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = define_user_id_field(index=True)
    expires_at: datetime
