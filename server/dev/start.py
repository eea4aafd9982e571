"""`python -m dev.start PORT`: the server half of `npm run dev`."""

import importlib
import socket
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
import typer

from dev.databases import (
    SERVER_DIRECTORY,
    create_database_if_missing,
    get_database_url,
    migrate_database,
)
from dev.environment import apply_default_environment

DATA_DIRECTORY = SERVER_DIRECTORY / ".data"
MEDIA_DIRECTORY = DATA_DIRECTORY / "media"
# Every interface, so that a phone on the same network reaches the API.
HOST = "0.0.0.0"


def require_ocr_libraries() -> None:
    try:
        importlib.import_module("cv2")
    except ImportError as error:
        sys.exit(f"OCR needs the system packages libgl1 and libglib2.0-0 ({error}).")


def require_free_port(port: int) -> None:
    try:
        socket.create_server((HOST, port)).close()
    except OSError:
        sys.exit(f"Port {port} is in use. Stop the program that uses it, or set API_PORT.")


def prepare_database() -> None:
    try:
        create_database_if_missing(get_database_url())
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"PostgreSQL is not usable. Start it, or set DATABASE_URL ({reason}).")
    migrate_database(get_database_url())


@contextmanager
def run_celery_worker() -> Iterator[None]:
    command = [sys.executable, "-m", "celery", "--quiet", "--app=stepwell.worker", "worker"]
    options = ["--beat", "--pool=solo", f"--schedule={DATA_DIRECTORY / 'beat-schedule'}"]
    with subprocess.Popen([*command, *options]) as worker:
        try:
            yield
        finally:
            worker.terminate()


def main(port: int) -> None:
    require_ocr_libraries()
    require_free_port(port)
    prepare_database()

    # Deferred: these imports load OpenCV, which require_ocr_libraries must check first.
    from dev.sample_study import seed_test_logins
    from dev.seed import seed_database
    from dev.serve import serve_dev_app

    DATA_DIRECTORY.mkdir(exist_ok=True)
    apply_default_environment(MEDIA_DIRECTORY, smtp_port=port + 1)
    seed_database()
    seed_test_logins()
    with run_celery_worker():
        serve_dev_app(HOST, port, MEDIA_DIRECTORY)


if __name__ == "__main__":
    typer.run(main)
