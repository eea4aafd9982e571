import asyncio
import socket
from dataclasses import replace
from datetime import timedelta

import httpx
import pytest
import uvicorn
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from joserfc import jwt
from joserfc.jwk import ECKey, RSAKey

from dev.identity_provider import FakeOidcProvider, build_provider_settings
from stepwell.config import Settings
from stepwell.providers.oidc import IdentityProviders
from tests.factories.auth import DEVICE_PREFERENCES, EMAIL, build_bearer_headers, sign_in_by_email
from tests.factories.users import insert_user

CODE_VERIFIER = "v" * 43
APP_REQUEST = {
    "redirect_uri": "stepwell://sign-in",
    "state": "app-state",
    "code_challenge": create_s256_code_challenge(CODE_VERIFIER),
}


@pytest.fixture
async def oidc_provider():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        provider = FakeOidcProvider(f"http://127.0.0.1:{listener.getsockname()[1]}")
        server = uvicorn.Server(uvicorn.Config(provider.app, log_config=None, lifespan="off"))
        serve_task = asyncio.create_task(server.serve([listener]))
        yield provider
        server.should_exit = True
        await serve_task


@pytest.fixture
def provider_settings(settings, oidc_provider, monkeypatch):
    for name, value in build_provider_settings(oidc_provider.issuer).items():
        monkeypatch.setenv(name, value)
    return Settings(**settings.model_dump(exclude_unset=True))


@pytest.fixture
def providers(providers, provider_settings):
    return replace(providers, identity_providers=IdentityProviders(provider_settings))


def replace_identity_providers(app, settings):
    identity_providers = IdentityProviders(settings)
    app.state.providers = replace(app.state.providers, identity_providers=identity_providers)


def get_location(response):
    return httpx.URL(response.headers["Location"])


async def start_flow(client, provider="google", **parameters):
    return await client.get(
        f"/auth/providers/{provider}/authorize", params=APP_REQUEST | parameters
    )


async def authorize_at_provider(client, provider="google"):
    """Sign in on the local provider's page, and return the callback URL that it redirects to."""
    authorization_url = get_location(await start_flow(client, provider))
    async with httpx.AsyncClient() as browser:
        return get_location(await browser.post(authorization_url, data={"email": EMAIL}))


async def fetch_grant_code(client, provider="google"):
    """Return the code that the app receives, or None if it receives an error."""
    callback_url = await authorize_at_provider(client, provider)
    return get_location(await client.get(callback_url)).params.get("code")


async def redeem_grant(client, code, code_verifier=CODE_VERIFIER):
    body = DEVICE_PREFERENCES | {"code": code, "codeVerifier": code_verifier}
    return await client.post("/auth/exchange", json=body)


async def sign_in_by_provider(client, provider="google"):
    response = await redeem_grant(client, await fetch_grant_code(client, provider))
    return response.raise_for_status().json()


async def test_configured_providers_are_listed(client):
    response = await client.get("/auth/providers")

    assert response.json() == {"providers": ["apple", "google"]}


async def test_unconfigured_provider_is_unavailable(app, client, settings):
    replace_identity_providers(app, settings)

    assert (await client.get("/auth/providers")).json() == {"providers": []}
    assert (await start_flow(client)).status_code == 404


async def test_google_sign_in_creates_account(client):
    session = await sign_in_by_provider(client)

    response = await client.get("/account", headers=build_bearer_headers(session["token"]))

    assert response.json()["email"] == EMAIL


async def test_apple_form_post_returns_grant_to_app(client):
    callback_url = await authorize_at_provider(client, provider="apple")

    app_url = get_location(await client.post(callback_url.path, data=dict(callback_url.params)))

    assert str(app_url).startswith("stepwell://sign-in?state=app-state&code=")


async def test_subject_identifies_account_after_email_change(client, oidc_provider):
    first_session = await sign_in_by_provider(client)
    oidc_provider.claim_overrides = {"email": "renamed@example.com"}

    second_session = await sign_in_by_provider(client)

    assert second_session["account"]["id"] == first_session["account"]["id"]


async def test_same_subject_at_another_provider_is_another_account(client, oidc_provider):
    oidc_provider.claim_overrides = {"email": None}
    google_session = await sign_in_by_provider(client)

    apple_session = await sign_in_by_provider(client, "apple")

    assert apple_session["account"]["id"] != google_session["account"]["id"]


@pytest.mark.parametrize(
    ("email_verified", "is_joined"),
    [(True, True), ("true", True), (False, False), ("false", False), (None, False)],
)
async def test_only_verified_email_joins_existing_account(
    client, db_session, oidc_provider, email_verified, is_joined
):
    user = await insert_user(db_session, email=EMAIL)
    oidc_provider.claim_overrides = {"email_verified": email_verified}

    session = await sign_in_by_provider(client)

    assert (session["account"]["id"] == str(user.id)) is is_joined


async def test_email_code_does_not_open_account_with_unverified_email(
    client, db_session, oidc_provider
):
    oidc_provider.claim_overrides = {"email_verified": False}
    provider_session = await sign_in_by_provider(client)

    email_session = await sign_in_by_email(client, db_session)

    assert email_session["account"]["id"] != provider_session["account"]["id"]


async def test_identity_starts_new_account_after_deletion(client):
    first_session = await sign_in_by_provider(client)
    await client.delete("/account", headers=build_bearer_headers(first_session["token"]))

    second_session = await sign_in_by_provider(client)

    assert second_session["account"]["id"] != first_session["account"]["id"]


async def test_grant_is_single_use(client):
    code = await fetch_grant_code(client)

    responses = [await redeem_grant(client, code) for _ in range(2)]

    assert [response.status_code for response in responses] == [200, 400]


async def test_grant_requires_its_code_verifier(client):
    response = await redeem_grant(client, await fetch_grant_code(client), "w" * 43)

    assert response.json()["code"] == "invalid_grant"


async def test_grant_expires_after_two_minutes(client, clock):
    code = await fetch_grant_code(client)
    clock.now += timedelta(minutes=2)

    response = await redeem_grant(client, code)

    assert response.json()["code"] == "invalid_grant"


@pytest.mark.parametrize("redirect_uri", ["https://other.invalid", "stepwell://sign-in.invalid"])
async def test_unlisted_redirect_uri_is_refused(client, redirect_uri):
    response = await start_flow(client, redirect_uri=redirect_uri)

    assert response.status_code == 422


async def test_state_of_another_provider_is_refused(client):
    callback_url = await authorize_at_provider(client, provider="apple")

    response = await client.get("/auth/providers/google/callback", params=callback_url.params)

    assert response.status_code == 422


async def test_expired_state_returns_error_to_app(client, clock):
    callback_url = await authorize_at_provider(client)
    clock.now += timedelta(minutes=15)

    response = await client.get(callback_url)

    assert get_location(response).params["error"] == "server_error"


async def test_declined_sign_in_returns_to_app(client):
    state = get_location(await start_flow(client)).params["state"]

    response = await client.get(
        "/auth/providers/google/callback", params={"state": state, "error": "access_denied"}
    )

    assert get_location(response) == "stepwell://sign-in?state=app-state&error=access_denied"


async def test_unavailable_provider_returns_error_to_app(app, client, provider_settings):
    update = {"google_issuer": f"{provider_settings.google_issuer}/missing"}
    replace_identity_providers(app, provider_settings.model_copy(update=update))

    response = await start_flow(client)

    assert get_location(response) == "stepwell://sign-in?state=app-state&error=server_error"


@pytest.mark.parametrize(
    "claim_overrides",
    [
        {"iss": "https://other.invalid"},
        {"aud": "other-client"},
        {"aud": "other-client", "azp": "local-google"},
        {"exp": 1},
        {"exp": None},
        {"nonce": "other-nonce"},
        {"nonce": None},
    ],
    ids=str,
)
async def test_id_token_with_invalid_claim_is_refused(client, oidc_provider, claim_overrides):
    oidc_provider.claim_overrides = claim_overrides

    assert await fetch_grant_code(client) is None


async def test_id_token_signed_by_unpublished_key_is_refused(client, oidc_provider):
    oidc_provider.signing_key = RSAKey.generate_key(2048, {"kid": oidc_provider.published_key.kid})

    assert await fetch_grant_code(client) is None


async def test_rotated_key_is_fetched(client, oidc_provider):
    await fetch_grant_code(client)

    oidc_provider.signing_key = oidc_provider.published_key = RSAKey.generate_key(auto_kid=True)

    assert await fetch_grant_code(client) is not None


async def test_apple_client_secret_is_signed_with_team_key(
    client, oidc_provider, provider_settings
):
    await fetch_grant_code(client, "apple")

    key = ECKey.import_key(provider_settings.apple_private_key.get_secret_value())
    token = jwt.decode(oidc_provider.last_client_secret, key)
    assert token.header["kid"] == "local-key"
    assert (token.claims["iss"], token.claims["sub"]) == ("local-team", "local-apple")
