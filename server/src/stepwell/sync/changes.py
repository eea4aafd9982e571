"""A paged change feed, with which a phone keeps its copy of a collection up to date."""

from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from sqlalchemy import ColumnElement, Select, bindparam, true
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from stepwell.accounts.locks import lock_user
from stepwell.database import select_as_json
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


class ChangeFeed(Generic[ItemT]):
    """`records` selects `user_id`, `id` and the fields of `page_type`'s items, by name.

    A changed ID that `records` omits counts as deleted.
    """

    def __init__(
        self, collection: Collection, page_type: type[ChangePage[ItemT]], records: Select[Any]
    ) -> None:
        self._page_type = page_type
        self._statement = build_page_statement(collection, records)

    async def load_page(
        self, db_session: AsyncSession, user_id: UUID, cursor: int
    ) -> ChangePage[ItemT]:
        result = await db_session.exec(
            self._statement, params={"user_id": user_id, "cursor": cursor}
        )
        return self._page_type.model_validate_json(result.one())


def build_page_statement(collection: Collection, records: Select[Any]) -> SelectOfScalar[str]:
    change = (
        select(RecordChange)
        .filter_by(user_id=bindparam("user_id"), collection=collection)
        .where(RecordChange.version > bindparam("cursor"))
        .order_by(col(RecordChange.version))
        .limit(PAGE_SIZE)
        .subquery()
    )
    columns = records.selected_columns
    # LIMIT keeps this an index lookup per change; otherwise the planner may scan all of `records`.
    record = (
        records.where(columns.user_id == change.c.user_id, columns.id == change.c.record_id)
        .limit(1)
        .lateral()
    )
    page = select(
        build_json_array(record.table_valued(), record.c.id.is_not(None)).label("items"),
        build_json_array(change.c.record_id, record.c.id.is_(None)).label("deleted_ids"),
        func.coalesce(func.max(change.c.version), bindparam("cursor")).label("cursor"),
        (func.count() == PAGE_SIZE).label("has_more"),
    ).outerjoin_from(change, record, true())
    return select_as_json(page)


def build_json_array(
    element: ColumnElement[Any], condition: ColumnElement[bool]
) -> ColumnElement[Any]:
    return func.coalesce(func.json_agg(element).filter(condition), func.json_build_array())
