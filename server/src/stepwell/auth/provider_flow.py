"""Provider sign-in through this server's HTTPS callback.

Google and Apple refuse custom-scheme redirects, so the app runs an OAuth code flow with PKCE
against this server, which runs its own OpenID Connect flow against the provider.
"""

import secrets
from dataclasses import dataclass
from datetime import datetime, timedelta

import jwt
import structlog
from authlib.common.urls import add_params_to_uri
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from pydantic import BaseModel, SecretStr
from sqlmodel.ext.asyncio.session import AsyncSession

from stepwell.auth.models import ProviderGrant
from stepwell.auth.schemas import AppAuthorizationRequest, GrantRedemption, ProviderResponse
from stepwell.auth.sessions import TOKEN_ALGORITHM, load_key
from stepwell.config import Settings
from stepwell.errors import DomainError, InvalidRequestError
from stepwell.hashing import compute_keyed_hash
from stepwell.providers.oidc import IdentityProviderError, IdentityProviders, ProviderName

STATE_LIFETIME = timedelta(minutes=15)
GRANT_LIFETIME = timedelta(minutes=2)

logger = structlog.get_logger()


class InvalidGrantError(DomainError):
    status_code = 400
    code = "invalid_grant"


class FlowState(BaseModel):
    """Travels through the provider as a signed `state`, so starting a flow stores nothing."""

    app_request: AppAuthorizationRequest
    nonce: str
    expires_at: datetime


def build_app_redirect(app_request: AppAuthorizationRequest, **parameters: str) -> str:
    return add_params_to_uri(app_request.redirect_uri, {"state": app_request.state, **parameters})


def hash_grant_code(code: str, secret: SecretStr) -> str:
    return compute_keyed_hash(f"grant:{code}".encode(), secret)


@dataclass(frozen=True)
class ProviderFlow:
    provider: ProviderName
    callback_url: str
    identity_providers: IdentityProviders
    settings: Settings
    now: datetime

    async def start_authorization(self, app_request: AppAuthorizationRequest) -> str:
        """Return the URL of the provider's sign-in page."""
        if not self.settings.app_redirect_pattern.fullmatch(app_request.redirect_uri):
            raise InvalidRequestError("redirect_uri does not match APP_REDIRECT_PATTERN")

        nonce = secrets.token_urlsafe()
        state = FlowState(
            app_request=app_request, nonce=nonce, expires_at=self.now + STATE_LIFETIME
        )
        try:
            return await self.identity_providers.build_authorization_url(
                self.provider,
                callback_url=self.callback_url,
                state=self._encode_state(state),
                nonce=nonce,
            )
        except IdentityProviderError as error:
            return self._report_failure(app_request, str(error))

    async def finish_authorization(
        self, db_session: AsyncSession, response: ProviderResponse
    ) -> str:
        """Return the app's redirect URL, with either a grant's `code` or an OAuth `error`."""
        state = self._decode_state(response.state)
        if response.code is None:
            return build_app_redirect(state.app_request, error="access_denied")
        if state.expires_at <= self.now:
            return self._report_failure(state.app_request, "state is expired")

        try:
            claims = await self.identity_providers.fetch_claims(
                self.provider, callback_url=self.callback_url, code=response.code, nonce=state.nonce
            )
        except IdentityProviderError as error:
            return self._report_failure(state.app_request, str(error))

        code = secrets.token_urlsafe()
        db_session.add(
            ProviderGrant(
                code_hash=hash_grant_code(code, self.settings.session_secret),
                code_challenge=state.app_request.code_challenge,
                provider=self.provider,
                subject=claims.subject,
                email=claims.email,
                is_email_verified=claims.is_email_verified,
                expires_at=self.now + GRANT_LIFETIME,
            )
        )
        return build_app_redirect(state.app_request, code=code)

    def _report_failure(self, app_request: AppAuthorizationRequest, reason: str) -> str:
        logger.warning("provider_sign_in_failed", provider=self.provider, reason=reason)
        return build_app_redirect(app_request, error="server_error")

    def _encode_state(self, state: FlowState) -> str:
        claims = state.model_dump(mode="json") | {"aud": self.provider.value}
        return jwt.encode(claims, load_key(self.settings.session_secret), TOKEN_ALGORITHM)

    def _decode_state(self, token: str) -> FlowState:
        key = load_key(self.settings.session_secret)
        try:
            claims = jwt.decode(token, key, [TOKEN_ALGORITHM], audience=self.provider.value)
        except jwt.InvalidTokenError as error:
            raise InvalidRequestError("state was not issued for this provider") from error
        return FlowState.model_validate(claims)


async def consume_grant(
    db_session: AsyncSession, redemption: GrantRedemption, secret: SecretStr, now: datetime
) -> ProviderGrant:
    code_hash = hash_grant_code(redemption.code, secret)
    grant = await db_session.get(ProviderGrant, code_hash, with_for_update=True)
    if grant is None or grant.expires_at <= now:
        raise InvalidGrantError("code is expired, already used or unknown")
    if grant.code_challenge != create_s256_code_challenge(redemption.code_verifier):
        raise InvalidGrantError("codeVerifier does not match code_challenge")
    await db_session.delete(grant)
    return grant
