from sqlmodel import select

from stepwell.scans.models import Scan, build_image_key
from stepwell.scans.tasks import UNUSED_SCAN_RETENTION, purge_unused_scans
from tests.factories.questions import insert_solved_question
from tests.factories.scans import insert_scan
from tests.factories.users import NOW, insert_user


async def test_purge_removes_only_old_scans_without_a_question(db_session, task_context):
    user = await insert_user(db_session)
    media_store = task_context.media_store
    await insert_scan(db_session, media_store, user, NOW - UNUSED_SCAN_RETENTION)
    used_scan = await insert_scan(db_session, media_store, user, NOW - UNUSED_SCAN_RETENTION)
    recent_scan = await insert_scan(db_session, media_store, user)
    await insert_solved_question(db_session, user, scan_id=used_scan.id)

    await purge_unused_scans(task_context)

    expected_ids = {used_scan.id, recent_scan.id}
    assert set(await db_session.exec(select(Scan.id))) == expected_ids
    assert set(await media_store.list_keys(f"{user.id}/")) == {
        build_image_key(user.id, scan_id) for scan_id in expected_ids
    }
