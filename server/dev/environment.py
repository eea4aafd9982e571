"""Defaults for the required settings, so that development needs no configuration."""

import os
from pathlib import Path

from dev.databases import DEFAULT_DATABASE_URL

# The reserved .invalid domain never resolves. The dev entry replaces this model with a fake.
FAKE_MODEL_BASE_URL = "http://model.invalid/v1"


def build_default_environment(media_directory: Path) -> dict[str, str]:
    """Return every required setting except SMTP_URL, whose port the caller chooses."""
    return {
        "DATABASE_URL": DEFAULT_DATABASE_URL,
        "SESSION_SECRET": "development-only-session-secret-0000",
        "MAIL_FROM": "Stepwell <hello@example.com>",
        "MEDIA_URL": media_directory.resolve().as_uri(),
        "MODEL_BASE_URL": FAKE_MODEL_BASE_URL,
        "MODEL_NAME": "sample",
        "BILLING_WEBHOOK_SECRET": "development-only-billing-secret-0000",
    }


def apply_default_environment(media_directory: Path, smtp_port: int) -> None:
    smtp_setting = {"SMTP_URL": f"smtp://127.0.0.1:{smtp_port}"}
    apply_defaults(build_default_environment(media_directory) | smtp_setting)


def apply_defaults(defaults: dict[str, str]) -> None:
    for name, value in defaults.items():
        os.environ[name] = os.environ.get(name) or value
