from datetime import datetime

from stepwell.accounts.models import User
from stepwell.accounts.schemas import AccountUpdate
from stepwell.usage.periods import change_timezone


def update_account(user: User, update: AccountUpdate, now: datetime) -> None:
    if update.locale is not None:
        user.locale = update.locale
    if update.timezone is not None and update.timezone != user.timezone:
        change_timezone(user, update.timezone, now)
    if "reminder_time" in update.model_fields_set:
        user.reminder_time = update.reminder_time
