from dataclasses import replace
from datetime import timedelta

import pytest

from stepwell.papers.tasks import expire_overdue_papers
from tests.factories.papers import build_submit_action, fetch_paper
from tests.factories.sync import build_sync_entry, send_sync_entries
from tests.factories.users import NOW, build_auth_headers

EXPIRY_TIME = NOW + timedelta(hours=24, minutes=15)


@pytest.mark.parametrize(
    ("now", "expected_state"),
    [(EXPIRY_TIME - timedelta(seconds=1), "inProgress"), (EXPIRY_TIME, "expired")],
)
async def test_paper_expires_24_hours_after_its_deadline(
    client, user, paper, task_context, now, expected_state
):
    await expire_overdue_papers(replace(task_context, now=now))

    assert (await fetch_paper(client, user, paper["id"]))["state"] == expected_state


async def test_expiry_appears_in_the_change_feed(client, user, paper, task_context):
    await expire_overdue_papers(replace(task_context, now=EXPIRY_TIME))

    response = await client.get("/papers?cursor=1", headers=build_auth_headers(user))

    assert [item["id"] for item in response.json()["items"]] == [paper["id"]]


async def test_submitted_paper_does_not_expire(client, user, paper, task_context):
    await send_sync_entries(client, user, build_sync_entry(build_submit_action(paper, ["3"])))

    await expire_overdue_papers(replace(task_context, now=EXPIRY_TIME))

    assert (await fetch_paper(client, user, paper["id"]))["state"] == "submitted"


async def test_late_sync_completes_an_expired_paper(client, user, paper, task_context, clock):
    clock.now = EXPIRY_TIME
    await expire_overdue_papers(replace(task_context, now=EXPIRY_TIME))

    await send_sync_entries(client, user, build_sync_entry(build_submit_action(paper, ["3"])))

    stored = await fetch_paper(client, user, paper["id"])
    assert (stored["state"], stored["submittedAt"]) == ("submitted", "2027-03-03T12:10:00Z")
