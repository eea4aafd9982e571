"""Google and Apple as OpenID Connect providers, in the authorization code flow."""

import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from enum import StrEnum

import httpx2
from authlib.common.errors import AuthlibBaseError
from authlib.integrations.starlette_client import OAuth, StarletteOAuth2App
from joserfc import jwt
from joserfc.jwk import ECKey

from stepwell.config import Settings

REQUEST_TIMEOUT_SECONDS = 10
APPLE_CLIENT_SECRET_LIFETIME_SECONDS = 300


class ProviderName(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


@dataclass(frozen=True)
class IdentityClaims:
    subject: str
    email: str
    is_email_verified: bool


class IdentityProviderError(Exception):
    """The provider is unreachable, refused the code, or returned an invalid ID token."""


@contextmanager
def translate_provider_errors() -> Iterator[None]:
    try:
        yield
    # ValueError is raised for a response that is not JSON.
    except (AuthlibBaseError, httpx2.HTTPError, ValueError) as error:
        raise IdentityProviderError(type(error).__name__) from error


def create_client(issuer: str, client_id: str) -> StarletteOAuth2App:
    client: StarletteOAuth2App = OAuth().register(
        issuer,
        client_id=client_id,
        server_metadata_url=f"{issuer}/.well-known/openid-configuration",
        client_kwargs={
            "scope": "openid email",
            "token_endpoint_auth_method": "client_secret_post",
            "timeout": REQUEST_TIMEOUT_SECONDS,
        },
    )
    return client


class IdentityProviders:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._clients: dict[ProviderName, StarletteOAuth2App] = {}

        if settings.apple_client_id and settings.apple_private_key:
            self._apple_key = ECKey.import_key(settings.apple_private_key.get_secret_value())
            apple_client = create_client(settings.apple_issuer, settings.apple_client_id)
            # Apple requires this response mode with the email scope.
            apple_client.authorize_params = {"response_mode": "form_post"}
            self._clients[ProviderName.APPLE] = apple_client

        if settings.google_client_id and settings.google_client_secret:
            google_client = create_client(settings.google_issuer, settings.google_client_id)
            google_client.client_secret = settings.google_client_secret.get_secret_value()
            # Without the prompt, a shared phone signs in to its last Google account unasked.
            google_client.authorize_params = {"prompt": "select_account"}
            self._clients[ProviderName.GOOGLE] = google_client

    def list_names(self) -> list[ProviderName]:
        return list(self._clients)

    async def build_authorization_url(
        self, provider: ProviderName, *, callback_url: str, state: str, nonce: str
    ) -> str:
        with translate_provider_errors():
            request = await self._clients[provider].create_authorization_url(
                callback_url, state=state, nonce=nonce
            )
        return str(request["url"])

    async def fetch_claims(
        self, provider: ProviderName, *, callback_url: str, code: str, nonce: str
    ) -> IdentityClaims:
        """Redeem `code` and verify the ID token's signature, issuer, audience, expiry and nonce."""
        client = self._clients[provider]
        if provider is ProviderName.APPLE:
            client.client_secret = self._sign_apple_client_secret()

        with translate_provider_errors():
            token = await client.fetch_access_token(callback_url, code=code)
            claims = await client.parse_id_token(
                token, nonce, {"aud": {"essential": True, "value": str(client.client_id)}}
            )
        if claims is None:
            raise IdentityProviderError("Token response has no id_token")

        email = claims.get("email", "").lower()
        # Apple sends email_verified as either a boolean or a string.
        is_email_verified = email != "" and claims.get("email_verified") in (True, "true")
        return IdentityClaims(claims["sub"], email, is_email_verified)

    def _sign_apple_client_secret(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self._settings.apple_team_id,
            "sub": self._settings.apple_client_id,
            "aud": self._settings.apple_issuer,
            "iat": issued_at,
            "exp": issued_at + APPLE_CLIENT_SECRET_LIFETIME_SECONDS,
        }
        header = {"alg": "ES256", "kid": self._settings.apple_key_id}
        return jwt.encode(header, claims, self._apple_key)
