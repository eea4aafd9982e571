from tests.factories.users import build_auth_headers


async def fetch_home(client, user):
    response = await client.get("/home", headers=build_auth_headers(user))
    return response.raise_for_status().json()


async def fetch_tasks(client, user):
    return (await fetch_home(client, user))["plan"]["tasks"]


async def put_plan(client, user, topic_ids=("fractions", "ratio"), daily_minutes=20):
    payload = {"topicIds": topic_ids, "dailyMinutes": daily_minutes}
    return await client.put("/study-plan", json=payload, headers=build_auth_headers(user))
