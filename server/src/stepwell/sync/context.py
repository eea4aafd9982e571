"""What a feature's `actions` module needs in order to handle its outbox actions."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.schemas import ApiModel


@dataclass(frozen=True)
class ActionContext:
    db_session: AsyncSession
    user: User
    entry_id: UUID
    occurred_at: datetime
    """The phone's time of the action, clamped to `now`."""
    local_date: date
    """The phone's calendar date of the action, unchecked."""
    now: datetime


ActionHandlers = dict[type[ApiModel], Callable[[ActionContext, Any], Awaitable[None]]]
"""Maps an action model, which has a literal `kind`, to its handler.

A handler runs at most once per entry and never commits. Raising DomainError rejects the entry.
"""
