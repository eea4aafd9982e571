"""Settings read from environment variables. docs/deployment.md describes each one."""

import re
from typing import Self

from pydantic import Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SESSION_SECRET_LENGTH = 32
SIGN_IN_SETTING_GROUPS = [
    ("google_client_id", "google_client_secret"),
    ("apple_client_id", "apple_team_id", "apple_key_id", "apple_private_key"),
]


class DatabaseSettings(BaseSettings):
    """The subset that migrations and the reviewer's commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=15, ge=1)


class Settings(DatabaseSettings):
    session_secret: SecretStr = Field(min_length=MIN_SESSION_SECRET_LENGTH)
    smtp_url: str = Field(pattern=r"^smtps?://")
    mail_from: str
    media_url: str = Field(pattern=r"^(file|s3)://")
    model_base_url: str = Field(pattern=r"^https?://")
    model_name: str

    model_api_key: SecretStr | None = None
    vision_model_name: str | None = None
    broker_url: str | None = None
    contact_email: str | None = None
    billing_webhook_secret: SecretStr | None = None
    solver_worker_count: int = Field(default=2, ge=1)
    ocr_worker_count: int = Field(default=2, ge=1)

    google_client_id: str | None = None
    google_client_secret: SecretStr | None = None
    google_issuer: str = "https://accounts.google.com"
    apple_client_id: str | None = None
    apple_team_id: str | None = None
    apple_key_id: str | None = None
    apple_private_key: SecretStr | None = None
    apple_issuer: str = "https://appleid.apple.com"
    app_redirect_pattern: re.Pattern[str] = re.compile("stepwell://sign-in")

    @model_validator(mode="after")
    def check_sign_in_settings(self) -> Self:
        for names in SIGN_IN_SETTING_GROUPS:
            if len({getattr(self, name) is None for name in names}) > 1:
                raise ValueError(f"set all or none of {', '.join(names).upper()}")
        return self
