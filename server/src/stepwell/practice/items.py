"""Loads bank items and a user's AI items in the form that students receive."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.accounts.models import User
from stepwell.bank.models import ITEM_VERSION, BankItem
from stepwell.bank.schemas import ItemOrigin, PracticeItem
from stepwell.bank.service import build_practice_item
from stepwell.errors import NotFoundError
from stepwell.locales import Locale
from stepwell.practice.item_states import ItemState
from stepwell.practice.models import AiItem


@dataclass(frozen=True)
class CachedItem:
    version: str
    item: PracticeItem


# One entry per bank item and locale. An entry is used only while its version matches the database.
cached_items: dict[Locale, dict[UUID, CachedItem]] = {locale: {} for locale in Locale}


async def load_bank_items(
    db_session: AsyncSession, states: Sequence[ItemState], locale: Locale
) -> list[PracticeItem]:
    """Return the item of each of `states`, in order."""
    cache = cached_items[locale]
    stale_ids = [
        state.id
        for state in states
        if state.id not in cache or cache[state.id].version != state.version
    ]
    if stale_ids:
        rows = await db_session.exec(
            select(BankItem, ITEM_VERSION).where(col(BankItem.id).in_(stale_ids))
        )
        for item, version in rows:
            cache[item.id] = CachedItem(version, build_practice_item(item, locale))
    return [cache[state.id].item for state in states]


async def get_practice_item(db_session: AsyncSession, user: User, item_id: UUID) -> PracticeItem:
    if bank_item := await db_session.get(BankItem, item_id):
        return build_practice_item(bank_item, user.locale)
    return build_ai_practice_item(await get_ai_item(db_session, user.id, item_id))


async def get_ai_item(db_session: AsyncSession, user_id: UUID, item_id: UUID) -> AiItem:
    item = await db_session.get(AiItem, item_id)
    if item is None or item.user_id != user_id:
        raise NotFoundError("Practice item", item_id)
    return item


def build_ai_practice_item(item: AiItem) -> PracticeItem:
    return PracticeItem.model_validate(
        {
            **item.content,
            "id": item.id,
            "topic_id": item.topic_id,
            "origin": ItemOrigin.AI,
            "verified": False,
            "verification_method": None,
        }
    )
