"""Conversions between UTC instants and a user's local dates."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

from pydantic import AfterValidator, Field

TIMEZONE_NAMES = available_timezones()


def validate_timezone_name(timezone: str) -> str:
    if timezone not in TIMEZONE_NAMES:
        raise ValueError("timezone must be an IANA time zone name")
    return timezone


TimezoneName = Annotated[
    str, Field(examples=["Asia/Taipei"]), AfterValidator(validate_timezone_name)
]


def compute_local_date(instant: datetime, timezone: str) -> date:
    return instant.astimezone(ZoneInfo(timezone)).date()


def compute_day_end(local_date: date, timezone: str) -> datetime:
    """Return the UTC instant of the midnight that ends `local_date` in `timezone`."""
    next_date = local_date + timedelta(days=1)
    return datetime.combine(next_date, time.min, ZoneInfo(timezone)).astimezone(UTC)
