from uuid import uuid4

from tests.factories.users import NOW, build_auth_headers


def build_sync_entry(action, *, occurred_at=NOW, local_date=None):
    return {
        "id": str(uuid4()),
        "occurredAt": occurred_at.isoformat(),
        "localDate": (local_date or occurred_at.date()).isoformat(),
        "action": action,
    }


async def send_sync_entries(client, user, *entries):
    """Send `entries` as one batch and return their statuses."""
    response = await client.post(
        "/sync", json={"entries": entries}, headers=build_auth_headers(user)
    )
    return [result["status"] for result in response.raise_for_status().json()["results"]]
