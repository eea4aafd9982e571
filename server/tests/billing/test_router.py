import asyncio
from dataclasses import replace
from datetime import UTC, datetime
from itertools import permutations

import pytest
from sqlmodel import select

from stepwell.billing.models import StoreOrder
from stepwell.billing.tasks import purge_released_orders
from tests.factories.billing import build_billing_event, enable_billing, send_billing_event
from tests.factories.users import build_auth_headers, insert_user

LATER_TIMESTAMP = "2027-03-02T00:00:00Z"


@pytest.fixture
def app(app):
    enable_billing(app)
    return app


@pytest.fixture
async def user(db_session):
    return await insert_user(db_session)


async def report_order(client, user, **fields):
    return await send_billing_event(client, build_billing_event(user, **fields))


async def fetch_entitlement(client, user):
    return (await client.get("/entitlement", headers=build_auth_headers(user))).json()


async def fetch_tier_and_state(client, user):
    entitlement = await fetch_entitlement(client, user)
    return entitlement["tier"], entitlement["state"]


async def test_account_without_order_is_free(client, user):
    assert await fetch_tier_and_state(client, user) == ("free", "none")


async def test_purchase_activates_entitlement(client, user):
    await report_order(client, user)

    assert await fetch_entitlement(client, user) == {
        "tier": "plus",
        "state": "active",
        "plan": "month",
        "expiresAt": "2027-04-01T00:00:00Z",
        "storeOrderId": "order-1",
        "isCancelled": False,
    }


async def test_purchase_raises_quota(client, user):
    await report_order(client, user)

    response = await client.get("/usage", headers=build_auth_headers(user))

    assert response.json()["scans"]["limit"] == 100


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("cancelled", ("plus", "active")),
        ("grace", ("plus", "grace")),
        ("expired", ("free", "expired")),
        ("refunded", ("free", "expired")),
    ],
)
async def test_order_status_sets_entitlement(client, user, status, expected):
    await report_order(client, user)

    await report_order(client, user, status=status, occurredAt=LATER_TIMESTAMP)

    assert await fetch_tier_and_state(client, user) == expected


@pytest.mark.parametrize("status", ["active", "cancelled", "grace"])
async def test_entitlement_expires_by_the_clock(client, user, clock, status):
    await report_order(client, user, status=status)

    clock.now = datetime(2027, 4, 1, tzinfo=UTC)

    assert await fetch_tier_and_state(client, user) == ("free", "expired")


@pytest.mark.parametrize(
    "events",
    list(
        permutations(
            [
                {"status": "active"},
                {"status": "grace", "occurredAt": LATER_TIMESTAMP},
                {"status": "refunded", "occurredAt": LATER_TIMESTAMP},
            ]
        )
    ),
)
async def test_repeated_events_in_any_order_give_latest_state(client, user, events):
    for fields in events * 2:
        await report_order(client, user, **fields)

    assert await fetch_tier_and_state(client, user) == ("free", "expired")


async def test_refund_of_another_order_keeps_plus(client, user):
    await report_order(client, user)

    await report_order(
        client, user, orderId="order-2", status="refunded", expiresAt="2028-01-01T00:00:00Z"
    )

    assert await fetch_tier_and_state(client, user) == ("plus", "active")


@pytest.mark.commits
async def test_order_belongs_to_one_account(client, db_session):
    users = [await insert_user(db_session) for _ in range(4)]

    responses = await asyncio.gather(*(report_order(client, user) for user in users))

    assert sorted(response.status_code for response in responses) == [204, 409, 409, 409]


async def test_deletion_releases_order_for_restore(client, db_session, user):
    await report_order(client, user)
    await client.delete("/account", headers=build_auth_headers(user))
    new_user = await insert_user(db_session)

    await report_order(client, new_user)

    assert await fetch_tier_and_state(client, new_user) == ("plus", "active")


async def test_event_naming_deleted_buyer_reaches_current_owner(client, db_session, user):
    await client.delete("/account", headers=build_auth_headers(user))
    new_user = await insert_user(db_session)
    await report_order(client, new_user)

    await report_order(client, user, status="refunded", occurredAt=LATER_TIMESTAMP)

    assert await fetch_tier_and_state(client, new_user) == ("free", "expired")


async def test_only_released_orders_are_purged(client, db_session, user, task_context):
    await report_order(client, await insert_user(db_session), orderId="owned")
    await report_order(client, user, orderId="released")
    await client.delete("/account", headers=build_auth_headers(user))

    await purge_released_orders(replace(task_context, now=datetime(2027, 7, 1, tzinfo=UTC)))

    assert (await db_session.exec(select(StoreOrder.id))).all() == ["owned"]


async def test_wrong_signature_is_refused(client, user):
    response = await send_billing_event(client, build_billing_event(user), "another-secret")

    assert response.status_code == 401


async def test_session_token_cannot_send_events(client, user):
    response = await client.post(
        "/billing/events", json=build_billing_event(user), headers=build_auth_headers(user)
    )

    assert response.status_code == 401


async def test_events_are_refused_without_a_configured_secret(app, client, settings, user):
    app.state.settings = settings

    response = await send_billing_event(client, build_billing_event(user), secret="")

    assert response.json()["code"] == "billing_disabled"
