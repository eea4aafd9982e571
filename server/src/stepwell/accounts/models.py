from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from stepwell.database import build_enum_type
from stepwell.locales import Locale


class User(SQLModel, table=True):
    __tablename__ = "users"
    __table_args__ = (
        # Partial, so that an address can open a new account while the old one awaits its purge.
        Index(
            "uq_users_active_email",
            "email",
            unique=True,
            postgresql_where=text("deletion_requested_at IS NULL AND is_email_verified"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    email: str
    # False when a provider did not verify `email`: no other sign-in method can reach the account.
    is_email_verified: bool = True
    locale: Locale = Field(sa_type=build_enum_type(Locale))
    timezone: str
    reminder_time: str | None = None
    created_at: datetime
    deletion_requested_at: datetime | None = None

    # The usage period that was current at the last time zone change.
    pinned_usage_date: date | None = None
    pinned_usage_reset_at: datetime | None = None
