from uuid import UUID, uuid4

from stepwell.schemas import ApiModel
from stepwell.sync.changes import PAGE_SIZE, list_changes, record_change
from stepwell.sync.models import Collection
from tests.factories.users import insert_user


class Item(ApiModel):
    id: UUID


async def load_all_items(_db_session, record_ids):
    return {record_id: Item(id=record_id) for record_id in record_ids}


async def load_no_items(_db_session, _record_ids):
    return {}


async def record_changes(db_session, user, record_ids):
    for record_id in record_ids:
        await record_change(db_session, user.id, Collection.CARDS, record_id)


async def list_page(db_session, user, cursor=0, load_items=load_all_items):
    return await list_changes(db_session, user.id, Collection.CARDS, cursor, load_items)


async def test_second_page_continues_after_first(db_session):
    user = await insert_user(db_session)
    record_ids = [uuid4() for _ in range(PAGE_SIZE + 1)]
    await record_changes(db_session, user, record_ids)
    first_page = await list_page(db_session, user)

    second_page = await list_page(db_session, user, first_page.cursor)

    assert second_page.items == [Item(id=record_ids[-1])]


async def test_record_changed_again_reappears_after_cursor(db_session):
    user = await insert_user(db_session)
    record_id = uuid4()
    await record_changes(db_session, user, [record_id, uuid4()])
    cursor = (await list_page(db_session, user)).cursor

    await record_changes(db_session, user, [record_id])

    assert (await list_page(db_session, user, cursor)).items == [Item(id=record_id)]


async def test_missing_record_is_reported_as_deleted(db_session):
    user = await insert_user(db_session)
    record_id = uuid4()
    await record_changes(db_session, user, [record_id])

    page = await list_page(db_session, user, load_items=load_no_items)

    assert page.deleted_ids == [record_id]


async def test_changes_of_another_user_are_not_listed(db_session):
    await record_changes(db_session, await insert_user(db_session), [uuid4()])

    page = await list_page(db_session, await insert_user(db_session))

    assert page.items == []
