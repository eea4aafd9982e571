import unicodedata
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BaseModel, BeforeValidator, Field

from stepwell.accounts.schemas import AccountRead
from stepwell.local_time import TimezoneName
from stepwell.locales import Locale
from stepwell.providers.oidc import ProviderName
from stepwell.schemas import ApiModel

MAX_EMAIL_LENGTH = 254
MAX_OAUTH_VALUE_LENGTH = 2048


def normalize_typed_value(value: object) -> object:
    """Convert full-width characters, and remove whitespace and zero-width characters."""
    if not isinstance(value, str) or len(value) > MAX_EMAIL_LENGTH:
        return value
    return "".join(
        character
        for character in unicodedata.normalize("NFKC", value)
        if not character.isspace() and unicodedata.category(character) != "Cf"
    )


def normalize_email(email: str) -> str:
    # A mail header decodes an RFC 2047 encoded word, which would change the recipient.
    if "=?" in email:
        raise ValueError('email must not contain "=?"')
    try:
        # test_environment admits the .test domain, which staging mail servers use.
        address = validate_email(
            email, allow_smtputf8=False, check_deliverability=False, test_environment=True
        )
    except EmailNotValidError as error:
        raise ValueError("email must be a valid e-mail address") from error
    return str(address.ascii_email).lower()


TypedValue = BeforeValidator(normalize_typed_value)
EmailAddress = Annotated[
    str,
    Field(max_length=MAX_EMAIL_LENGTH, json_schema_extra={"format": "email"}),
    TypedValue,
    AfterValidator(normalize_email),
]
OAuthValue = Annotated[str, Field(pattern=r"^[!-~]+$", max_length=MAX_OAUTH_VALUE_LENGTH)]


class CodeRequest(ApiModel):
    """`locale` selects the message's language. It defaults to the account's, then to English."""

    email: EmailAddress
    locale: Locale | None = None


class DevicePreferences(ApiModel):
    locale: Locale
    timezone: TimezoneName


class CodeVerification(DevicePreferences):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$"), TypedValue]


class GrantRedemption(DevicePreferences):
    code: OAuthValue
    code_verifier: OAuthValue


class SessionRead(ApiModel):
    token: str
    account: AccountRead


class ProviderList(ApiModel):
    providers: list[ProviderName]


class AppAuthorizationRequest(BaseModel):
    """The app's OAuth 2.0 query parameters. `code_challenge` uses the S256 method."""

    redirect_uri: OAuthValue
    state: OAuthValue
    code_challenge: Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{43}$")]


class ProviderResponse(BaseModel):
    """The provider's OAuth 2.0 callback parameters. `code` is absent when the user declines."""

    state: str
    code: OAuthValue | None = None
