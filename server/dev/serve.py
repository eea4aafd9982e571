"""Runs the dev entry with its local mail sink."""

from pathlib import Path

import uvicorn

from dev.app import create_dev_app
from dev.environment import apply_default_environment
from dev.seed import seed_database
from stepwell.logs import configure_logging


def serve_dev_app(host: str, port: int, media_directory: Path) -> None:
    apply_default_environment(media_directory, smtp_port=port + 1)
    seed_database()
    configure_logging()
    uvicorn.run(create_dev_app(), host=host, port=port, log_config=None, access_log=False)
