from typing import Annotated
from uuid import UUID

from pydantic import Field

from stepwell.local_time import TimezoneName
from stepwell.locales import Locale
from stepwell.schemas import ApiModel, Timestamp

ClockTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class AccountRead(ApiModel):
    id: UUID
    email: str
    locale: Locale
    timezone: str
    reminder_time: str | None
    created_at: Timestamp


class AccountUpdate(ApiModel):
    """Omitted fields are unchanged. A null `reminderTime` turns the reminder off."""

    locale: Locale | None = None
    timezone: TimezoneName | None = None
    reminder_time: ClockTime | None = None
