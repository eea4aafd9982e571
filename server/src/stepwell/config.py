"""Settings read from environment variables. docs/deployment.md describes each one."""

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class DatabaseSettings(BaseSettings):
    """The subset that migrations and the reviewer's commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = Field(default=15, ge=1)


class Settings(DatabaseSettings):
    session_secret: SecretStr
    smtp_url: str
    mail_from: str
    media_url: str
    model_base_url: str
    model_name: str

    model_api_key: SecretStr | None = None
    vision_model_name: str | None = None
    broker_url: str | None = None
    billing_webhook_secret: SecretStr | None = None
    solver_worker_count: int = Field(default=2, ge=1)
    ocr_worker_count: int = Field(default=2, ge=1)
