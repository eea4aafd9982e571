from collections import Counter

from stepwell.curriculum import TopicId
from tests.factories.bank import insert_bank_items
from tests.factories.papers import post_paper
from tests.factories.practice import build_attempt_action
from tests.factories.sync import build_sync_entry, send_sync_entries
from tests.factories.usage import fetch_used_count
from tests.factories.users import NOW

TOPIC_IDS = ["linear-equations", "fractions"]


def count_items_by_topic(response):
    return Counter(item["topicId"] for item in response.json()["items"])


async def test_items_are_spread_evenly_over_topics(client, db_session, user):
    await insert_bank_items(db_session, 30, topic_id=TopicId.FRACTIONS)

    response = await post_paper(client, user, topicIds=TOPIC_IDS, questionCount=14)

    assert count_items_by_topic(response) == {"linear-equations": 7, "fractions": 7}


async def test_weakest_topic_gets_the_remainder(client, db_session, user, bank_items):
    await insert_bank_items(db_session, 10, topic_id=TopicId.FRACTIONS)
    await send_sync_entries(client, user, build_sync_entry(build_attempt_action(bank_items[0].id)))

    response = await post_paper(client, user, topicIds=TOPIC_IDS, questionCount=11)

    assert count_items_by_topic(response) == {"linear-equations": 5, "fractions": 6}


async def test_other_topics_make_up_for_a_small_one(client, db_session, user):
    await insert_bank_items(db_session, 2, topic_id=TopicId.FRACTIONS)

    response = await post_paper(client, user, topicIds=TOPIC_IDS)

    assert count_items_by_topic(response) == {"linear-equations": 8, "fractions": 2}


async def test_duplicate_topic_id_repeats_no_item(client, user):
    response = await post_paper(client, user, topicIds=["linear-equations"] * 2)

    assert len({item["id"] for item in response.json()["items"]}) == 10


async def test_too_few_published_items_use_no_quota(client, db_session, user):
    await insert_bank_items(db_session, 1, verification_method=None)
    await insert_bank_items(db_session, 1, retired_at=NOW)

    response = await post_paper(client, user, questionCount=11)

    assert (response.status_code, response.json()["code"]) == (422, "too_few_items")
    assert await fetch_used_count(client, user, "papers") == 0
