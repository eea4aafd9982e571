import hmac
import json

from pydantic import SecretStr

WEBHOOK_SECRET = "test-billing-secret"


def enable_billing(app):
    update = {"billing_webhook_secret": SecretStr(WEBHOOK_SECRET)}
    app.state.settings = app.state.settings.model_copy(update=update)


def build_billing_event(user, **fields):
    return {
        "orderId": "order-1",
        "accountId": str(user.id),
        "status": "active",
        "plan": "month",
        "expiresAt": "2027-04-01T00:00:00Z",
        "occurredAt": "2027-03-01T00:00:00Z",
    } | fields


async def send_billing_event(client, event, secret=WEBHOOK_SECRET):
    content = json.dumps(event).encode()
    headers = {
        "Content-Type": "application/json",
        "X-Billing-Signature": hmac.new(secret.encode(), content, "sha256").hexdigest(),
    }
    return await client.post("/billing/events", content=content, headers=headers)
