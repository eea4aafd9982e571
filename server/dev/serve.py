"""Runs the dev entry on `port`, and its mail sink on `port + 1`."""

import logging
from pathlib import Path

import uvicorn

from dev.app import create_dev_app
from dev.environment import apply_default_environment, apply_defaults
from dev.identity_provider import FakeOidcProvider, build_provider_settings
from dev.mail_sink import run_mail_sink
from stepwell.logs import configure_logging

# A development build, Expo Go and the browser preview each have their own redirect URI.
APP_REDIRECT_PATTERN = r"(stepwell|exp|http)://.*sign-in"
OIDC_PROVIDER_PATH = "/dev/oidc"
# A line per request would scroll the QR code and the sign-in codes out of view.
DEFAULT_LOG_LEVEL = logging.WARNING


def serve_dev_app(
    host: str, port: int, media_directory: Path, log_level: int = DEFAULT_LOG_LEVEL
) -> None:
    smtp_port = port + 1
    oidc_provider = FakeOidcProvider(f"http://127.0.0.1:{port}{OIDC_PROVIDER_PATH}")
    apply_default_environment(media_directory, smtp_port)
    apply_defaults(build_provider_settings(oidc_provider.issuer))
    apply_defaults({"APP_REDIRECT_PATTERN": APP_REDIRECT_PATTERN})
    configure_logging(log_level)
    with run_mail_sink(smtp_port, prints_codes=True) as mail_sink:
        app = create_dev_app(mail_sink)
        app.mount(OIDC_PROVIDER_PATH, oidc_provider.app)
        uvicorn.run(app, host=host, port=port, log_config=None, access_log=False)
