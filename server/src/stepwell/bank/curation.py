"""The reviewer's changes to the bank. Only `verify_items` publishes."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, String, cast, func, or_, true
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.bank.models import IS_PUBLISHED, TEACHING_ORDER, BankItem
from stepwell.bank.schemas import ItemStatus, VerificationMethod
from stepwell.errors import NotFoundError

IS_RETIRED = col(BankItem.retired_at).is_not(None)
STATUS_CONDITIONS = {
    ItemStatus.UNVERIFIED: ~IS_RETIRED & col(BankItem.verification_method).is_(None),
    ItemStatus.VERIFIED: IS_PUBLISHED,
    ItemStatus.RETIRED: IS_RETIRED,
}
# The imported values of the verification columns are null, so a change withdraws the verification.
REPLACED_COLUMNS = (
    *("difficulty", "content", "stated_math", "content_hash"),
    *("verification_method", "reviewer_name", "verified_at"),
)


@dataclass(frozen=True)
class ImportSummary:
    added_count: int
    changed_ids: list[UUID]
    unchanged_count: int


async def import_items(db_session: AsyncSession, items: Sequence[BankItem]) -> ImportSummary:
    """Insert new items and replace changed ones, as unverified. A retired item stays retired."""
    stored_hashes = dict((await db_session.exec(select(BankItem.id, BankItem.content_hash))).all())
    pending = [item for item in items if stored_hashes.get(item.id) != item.content_hash]
    if pending:
        statement = insert(BankItem)
        replacements = {name: statement.excluded[name] for name in REPLACED_COLUMNS}
        await db_session.exec(
            statement.on_conflict_do_update(index_elements=["id"], set_=replacements),
            params=[item.model_dump() for item in pending],
            execution_options={"render_nulls": True},
        )
    changed_ids = [item.id for item in pending if item.id in stored_hashes]
    return ImportSummary(len(pending) - len(changed_ids), changed_ids, len(items) - len(pending))


async def find_items(
    db_session: AsyncSession, selectors: Sequence[str], status: ItemStatus | None = None
) -> Sequence[BankItem]:
    """Return the items that match any of `selectors`, or all items if there is no selector."""
    conditions = [build_selector_condition(selector) for selector in selectors]
    for selector, condition in zip(selectors, conditions, strict=True):
        if await db_session.scalar(select(BankItem.id).where(condition).limit(1)) is None:
            raise NotFoundError("Bank item", selector)
    statement = select(BankItem).where(or_(*conditions or [true()])).order_by(*TEACHING_ORDER)
    if status is not None:
        statement = statement.where(STATUS_CONDITIONS[status])
    return (await db_session.exec(statement)).all()


def build_selector_condition(selector: str) -> ColumnElement[bool]:
    """`selector` is an item ID, `topic`, `topic/pattern` or `topic/pattern/number`."""
    path = func.concat_ws("/", BankItem.topic_id, BankItem.pattern, BankItem.variant_number, "")
    is_under_path = func.starts_with(path, f"{selector.rstrip('/')}/")
    return or_(cast(BankItem.id, String) == selector.lower(), is_under_path)


async def verify_items(
    db_session: AsyncSession, item_ids: Collection[UUID], reviewer_name: str | None, now: datetime
) -> None:
    """Without `reviewer_name`, the method is automatic. Only a person restores a retired item."""
    statement = update(BankItem).where(col(BankItem.id).in_(item_ids))
    if reviewer_name is None:
        method = VerificationMethod.AUTOMATIC
        statement = statement.where(STATUS_CONDITIONS[ItemStatus.UNVERIFIED])
    else:
        method = VerificationMethod.REVIEWER
    await db_session.exec(
        statement.values(
            verification_method=method,
            reviewer_name=reviewer_name,
            verified_at=now,
            retired_at=None,
        )
    )


async def retire_items(db_session: AsyncSession, item_ids: Collection[UUID], now: datetime) -> None:
    statement = update(BankItem).where(col(BankItem.id).in_(item_ids), ~IS_RETIRED)
    await db_session.exec(statement.values(retired_at=now))
