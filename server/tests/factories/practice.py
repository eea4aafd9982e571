from uuid import uuid4

from tests.factories.users import build_auth_headers


def build_attempt_action(item_id, *, correct=True):
    return {
        "kind": "attempt.create",
        "setId": str(uuid4()),
        "itemId": str(item_id),
        "answer": "3" if correct else "4",
        "correct": correct,
    }


async def fetch_topic(client, user, topic_id="linear-equations"):
    response = await client.get("/practice/topics", headers=build_auth_headers(user))
    return next(topic for topic in response.json()["topics"] if topic["id"] == topic_id)
