"""`python -m dev.serve_temporary PORT`: the browser tests' server, on a temporary database."""

import logging
import os
from pathlib import Path
from tempfile import TemporaryDirectory

import typer

from dev.databases import create_temporary_database
from dev.seed import seed_database
from dev.serve import serve_dev_app


def main(port: int) -> None:
    with create_temporary_database() as database_url, TemporaryDirectory() as media_directory:
        os.environ["DATABASE_URL"] = database_url
        seed_database()
        # The tests cause warnings, such as failed model calls, on purpose.
        serve_dev_app("127.0.0.1", port, Path(media_directory), logging.ERROR)


if __name__ == "__main__":
    typer.run(main)
