from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, SQLModel

from stepwell.database import build_enum_type, define_user_id_field
from stepwell.providers.oidc import ProviderName


class AuthSession(SQLModel, table=True):
    """Server-side state of one session token. Deleting the row revokes the token."""

    __tablename__ = "auth_sessions"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = define_user_id_field(index=True)
    expires_at: datetime


class SignInCode(SQLModel, table=True):
    """The latest code sent to an address. Both hashes are keyed with the session secret."""

    __tablename__ = "sign_in_codes"

    email_hash: str = Field(primary_key=True)
    code_hash: str
    failed_attempt_count: int
    expires_at: datetime


class ProviderIdentity(SQLModel, table=True):
    __tablename__ = "provider_identities"

    provider: ProviderName = Field(primary_key=True, sa_type=build_enum_type(ProviderName))
    subject: str = Field(primary_key=True)
    user_id: UUID = define_user_id_field(index=True)


class ProviderGrant(SQLModel, table=True):
    """A provider's verified claims, held until the app redeems them with its PKCE verifier."""

    __tablename__ = "provider_grants"

    code_hash: str = Field(primary_key=True)
    code_challenge: str
    provider: ProviderName = Field(sa_type=build_enum_type(ProviderName))
    subject: str
    email: str
    is_email_verified: bool
    expires_at: datetime
