from datetime import datetime

from sqlmodel import Field, SQLModel


class RateLimitWindow(SQLModel, table=True):
    __tablename__ = "rate_limit_windows"

    # SHA-256 of the limit name and subject, so that no e-mail or IP address is stored as text.
    key_hash: str = Field(primary_key=True)
    request_count: int
    expires_at: datetime
