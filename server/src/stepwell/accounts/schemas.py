from uuid import UUID

from stepwell.local_time import TimezoneName
from stepwell.locales import Locale
from stepwell.schemas import ApiModel, Timestamp


class AccountRead(ApiModel):
    id: UUID
    email: str
    locale: Locale
    timezone: str
    reminder_time: str | None
    created_at: Timestamp


class AccountUpdate(ApiModel):
    locale: Locale | None = None
    timezone: TimezoneName | None = None
