from datetime import timedelta

from tests.factories.review import insert_card
from tests.factories.study import fetch_home
from tests.factories.users import NOW, insert_user


async def test_new_user_has_three_quests_and_no_streak_or_plan(client, db_session):
    home = await fetch_home(client, await insert_user(db_session))

    assert [quest["kind"] for quest in home["quests"]] == ["scan1", "practice5", "paper1"]
    assert home["streak"] == {"current": 0, "best": 0, "recentDates": []}
    assert home["plan"] is None
    assert home["usage"]["scans"]["limit"] == 3


async def test_due_card_count_excludes_cards_due_later_today(client, db_session):
    user = await insert_user(db_session)
    await insert_card(db_session, user)
    await insert_card(db_session, user, due_at=NOW + timedelta(hours=1))

    assert (await fetch_home(client, user))["dueCardCount"] == 1


async def test_quests_belong_to_the_local_date(client, db_session):
    user = await insert_user(db_session, timezone="Pacific/Auckland")

    home = await fetch_home(client, user)

    assert {quest["localDate"] for quest in home["quests"]} == {"2027-03-04"}
