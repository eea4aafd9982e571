from datetime import date, timedelta

from stepwell.review.service import count_due_cards_by_date
from tests.factories.review import insert_card
from tests.factories.users import NOW, insert_user


async def test_cards_are_counted_by_local_date_with_overdue_cards_on_the_first(db_session):
    user = await insert_user(db_session, timezone="Asia/Taipei")
    for offset_hours in [-100, 3, 4, 100]:
        await insert_card(db_session, user, due_at=NOW + timedelta(hours=offset_hours))

    counts = await count_due_cards_by_date(db_session, user, date(2027, 3, 3), date(2027, 3, 5))

    assert counts == {date(2027, 3, 3): 2, date(2027, 3, 4): 1}
