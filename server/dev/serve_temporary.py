"""`python -m dev.serve_temporary PORT`: the browser tests' server, on a temporary database."""

import logging
import os
from pathlib import Path
from tempfile import TemporaryDirectory

import structlog
import typer

from dev.databases import create_temporary_database
from dev.seed import seed_database
from dev.serve import serve_dev_app


def main(port: int) -> None:
    # An info line for each request would fill the test report.
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
    with create_temporary_database() as database_url, TemporaryDirectory() as media_directory:
        os.environ["DATABASE_URL"] = database_url
        seed_database()
        serve_dev_app("127.0.0.1", port, Path(media_directory))


if __name__ == "__main__":
    typer.run(main)
