from stepwell.review.service import CARD_FEED
from stepwell.sync.changes import PAGE_SIZE, record_change
from stepwell.sync.models import Collection
from tests.factories.review import insert_card
from tests.factories.users import insert_user


async def list_item_ids(db_session, user, cursor=0):
    return [item.id for item in (await CARD_FEED.load_page(db_session, user.id, cursor)).items]


async def test_second_page_continues_after_first(db_session):
    user = await insert_user(db_session)
    cards = [await insert_card(db_session, user) for _ in range(PAGE_SIZE + 1)]

    first_page = await CARD_FEED.load_page(db_session, user.id, 0)

    assert (len(first_page.items), first_page.has_more) == (50, True)
    assert await list_item_ids(db_session, user, first_page.cursor) == [cards[-1].id]


async def test_record_changed_again_reappears_after_cursor(db_session):
    user = await insert_user(db_session)
    card, _ = [await insert_card(db_session, user) for _ in range(2)]
    cursor = (await CARD_FEED.load_page(db_session, user.id, 0)).cursor

    await record_change(db_session, user.id, Collection.CARDS, card.id)

    assert await list_item_ids(db_session, user, cursor) == [card.id]


async def test_page_without_changes_keeps_the_cursor(db_session):
    user = await insert_user(db_session)

    page = await CARD_FEED.load_page(db_session, user.id, 7)

    assert page.model_dump() == {"items": [], "deletedIds": [], "cursor": 7, "hasMore": False}


async def test_missing_record_is_deleted_even_if_another_user_has_its_id(db_session):
    user = await insert_user(db_session)
    other_card = await insert_card(db_session, await insert_user(db_session))
    await record_change(db_session, user.id, Collection.CARDS, other_card.id)

    page = await CARD_FEED.load_page(db_session, user.id, 0)

    assert (page.items, page.deleted_ids) == ([], [other_card.id])


async def test_changes_of_another_user_are_not_listed(db_session):
    await insert_card(db_session, await insert_user(db_session))

    assert await list_item_ids(db_session, await insert_user(db_session)) == []
