"""A paged change feed, with which a phone keeps its copy of a collection up to date."""

from collections.abc import Awaitable, Callable, Mapping
from typing import Annotated, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.locks import lock_user
from stepwell.schemas import ApiModel
from stepwell.sync.models import Collection, RecordChange

PAGE_SIZE = 50
MAX_VERSION = 2**31 - 1

ItemT = TypeVar("ItemT", bound=ApiModel)

ChangeCursor = Annotated[
    int, Query(ge=0, le=MAX_VERSION, description="`cursor` of the previous page; 0 for the first.")
]


class ChangePage(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    deleted_ids: list[UUID]
    cursor: int
    has_more: bool


async def record_change(
    db_session: AsyncSession, user_id: UUID, collection: Collection, record_id: UUID
) -> None:
    """Move a created, updated or deleted record to the end of the user's feed."""
    # The lock makes versions commit in order, so that a cursor never skips one.
    await lock_user(db_session, user_id)
    next_version = (
        select(func.coalesce(func.max(RecordChange.version), 0) + 1)
        .where(RecordChange.user_id == user_id, RecordChange.collection == collection)
        .scalar_subquery()
    )
    change = insert(RecordChange).values(
        user_id=user_id, collection=collection, record_id=record_id, version=next_version
    )
    await db_session.exec(
        change.on_conflict_do_update(
            constraint="pk_record_changes", set_={"version": change.excluded.version}
        )
    )


async def list_changes(
    db_session: AsyncSession,
    user_id: UUID,
    collection: Collection,
    cursor: int,
    load_items: Callable[[AsyncSession, list[UUID]], Awaitable[Mapping[UUID, ItemT]]],
) -> ChangePage[ItemT]:
    """Return the page after `cursor`. A changed ID that `load_items` omits counts as deleted."""
    result = await db_session.exec(
        select(RecordChange.record_id, RecordChange.version)
        .where(
            RecordChange.user_id == user_id,
            RecordChange.collection == collection,
            RecordChange.version > cursor,
        )
        .order_by(col(RecordChange.version))
        .limit(PAGE_SIZE)
    )
    versions_by_id = dict(result.all())
    items_by_id = await load_items(db_session, list(versions_by_id)) if versions_by_id else {}
    return ChangePage(
        items=list(items_by_id.values()),
        deleted_ids=[record_id for record_id in versions_by_id if record_id not in items_by_id],
        cursor=max(versions_by_id.values(), default=cursor),
        has_more=len(versions_by_id) == PAGE_SIZE,
    )
