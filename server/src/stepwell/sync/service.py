"""Applies a phone's outbox entries in order, each at most once."""

from datetime import datetime

import structlog
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import DataError, IntegrityError
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.locks import lock_user
from stepwell.accounts.models import User
from stepwell.errors import DomainError, InvalidRequestError
from stepwell.sync.context import ActionContext
from stepwell.sync.models import SyncReceipt
from stepwell.sync.registry import ACTION_HANDLERS
from stepwell.sync.schemas import InvalidAction, SyncEntry, SyncResult, SyncStatus

logger = structlog.get_logger()


async def apply_entries(
    db_session: AsyncSession, user: User, entries: list[SyncEntry], now: datetime
) -> list[SyncResult]:
    await lock_user(db_session, user.id)
    return [await apply_in_savepoint(db_session, user, entry, now) for entry in entries]


async def apply_in_savepoint(
    db_session: AsyncSession, user: User, entry: SyncEntry, now: datetime
) -> SyncResult:
    try:
        async with db_session.begin_nested():
            status = await apply_entry(db_session, user, entry, now)
    except (DomainError, DataError, IntegrityError) as error:
        error_code = error.code if isinstance(error, DomainError) else InvalidRequestError.code
        logger.warning("sync_entry_rejected", entry_id=str(entry.id), error_code=error_code)
        # Rolling back a savepoint expires the objects that it changed.
        await db_session.refresh(user)
        return SyncResult(id=entry.id, status=SyncStatus.REJECTED, error_code=error_code)
    return SyncResult(id=entry.id, status=status)


async def apply_entry(
    db_session: AsyncSession, user: User, entry: SyncEntry, now: datetime
) -> SyncStatus:
    if isinstance(entry.action, InvalidAction):
        raise InvalidRequestError(f"Action failed validation: entry_id={entry.id}")

    inserted_receipts = await db_session.exec(
        insert(SyncReceipt)
        .values(user_id=user.id, entry_id=entry.id)
        .on_conflict_do_nothing()
        .returning(col(SyncReceipt.entry_id))
    )
    if inserted_receipts.first() is None:
        return SyncStatus.DUPLICATE

    context = ActionContext(
        db_session=db_session,
        user=user,
        entry_id=entry.id,
        occurred_at=min(entry.occurred_at, now),
        local_date=entry.local_date,
        now=now,
    )
    await ACTION_HANDLERS[type(entry.action)](context, entry.action)
    return SyncStatus.APPLIED
