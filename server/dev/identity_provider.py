"""A minimal OpenID Connect provider that stands in for Google and Apple.

oidc-provider-mock has no release that works with both Python 3.11 and Authlib 1.10.
"""

import secrets
import time
from typing import Annotated

from authlib.common.urls import add_params_to_uri
from fastapi import FastAPI, Form
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from joserfc import jwt
from joserfc.jwk import ECKey, KeySet, RSAKey
from starlette.datastructures import URL

from stepwell.providers.oidc import IdentityProviders, ProviderName

ID_TOKEN_LIFETIME_SECONDS = 600
SIGN_IN_PAGE = """<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Local sign-in provider</title>
<form method="post" style="display: grid; gap: 1rem; margin: 2rem; font-family: system-ui">
  <h1>Local sign-in provider</h1>
  <label>E-mail <input name="email" type="email" required autofocus></label>
  <button>Sign in</button>
</form>"""


def build_provider_settings(issuer: str) -> dict[str, str]:
    """Return the environment variables that point both providers at `issuer`."""
    return {
        "GOOGLE_ISSUER": issuer,
        "GOOGLE_CLIENT_ID": "local-google",
        "GOOGLE_CLIENT_SECRET": "development-only",
        "APPLE_ISSUER": issuer,
        "APPLE_CLIENT_ID": "local-apple",
        "APPLE_TEAM_ID": "local-team",
        "APPLE_KEY_ID": "local-key",
        "APPLE_PRIVATE_KEY": ECKey.generate_key("P-256").as_pem(private=True).decode(),
    }


class FakeOidcProvider:
    """Signs in any address as verified. Tests change `claim_overrides` and the keys."""

    def __init__(self, issuer: str) -> None:
        self.issuer = issuer
        self.signing_key = self.published_key = RSAKey.generate_key(auto_kid=True)
        self.claim_overrides: dict[str, object] = {}
        self.last_client_secret = ""
        self._claims_by_code: dict[str, dict[str, object]] = {}

        self.app = FastAPI(openapi_url=None)
        self.app.get("/.well-known/openid-configuration")(self.get_metadata)
        self.app.get("/keys")(self.get_keys)
        self.app.get("/authorize")(self.get_sign_in_page)
        self.app.post("/authorize")(self.issue_code)
        self.app.post("/token")(self.issue_token)

    async def get_metadata(self) -> dict[str, str]:
        return {
            "issuer": self.issuer,
            "authorization_endpoint": f"{self.issuer}/authorize",
            "token_endpoint": f"{self.issuer}/token",
            "jwks_uri": f"{self.issuer}/keys",
        }

    async def get_keys(self) -> JSONResponse:
        return JSONResponse(KeySet([self.published_key]).as_dict(private=False))

    async def get_sign_in_page(self) -> HTMLResponse:
        return HTMLResponse(SIGN_IN_PAGE)

    async def issue_code(
        self,
        email: Annotated[str, Form()],
        client_id: str,
        redirect_uri: str,
        state: str,
        nonce: str,
    ) -> RedirectResponse:
        code = secrets.token_urlsafe()
        issued_at = int(time.time())
        self._claims_by_code[code] = {
            "iss": self.issuer,
            "sub": email,
            "aud": client_id,
            "iat": issued_at,
            "exp": issued_at + ID_TOKEN_LIFETIME_SECONDS,
            "nonce": nonce,
            "email": email,
            "email_verified": True,
        } | self.claim_overrides
        return RedirectResponse(
            add_params_to_uri(redirect_uri, {"code": code, "state": state}), 303
        )

    async def issue_token(
        self, code: Annotated[str, Form()], client_secret: Annotated[str, Form()]
    ) -> JSONResponse:
        self.last_client_secret = client_secret
        claims = self._claims_by_code.pop(code, None)
        if claims is None:
            return JSONResponse({"error": "invalid_grant"}, 400)

        id_token = jwt.encode(
            {"alg": "RS256", "kid": self.signing_key.kid},
            {name: value for name, value in claims.items() if value is not None},
            self.signing_key,
        )
        return JSONResponse(
            {"access_token": "unused", "token_type": "Bearer", "id_token": id_token}
        )


class LocalIdentityProviders(IdentityProviders):
    """Sends the browser to the host name by which it reached the API, so that a phone works."""

    async def build_authorization_url(
        self, provider: ProviderName, *, callback_url: str, state: str, nonce: str
    ) -> str:
        url = await super().build_authorization_url(
            provider, callback_url=callback_url, state=state, nonce=nonce
        )
        return url.replace("http://127.0.0.1:", f"http://{URL(callback_url).hostname}:")
