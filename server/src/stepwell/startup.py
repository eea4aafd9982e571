"""Checks that stop a misconfigured release process with one line instead of a traceback."""

import sys
from typing import NoReturn

from pydantic import ValidationError
from pydantic_core import ErrorDetails
from uvicorn.config import STARTUP_FAILURE

from stepwell.config import Settings
from stepwell.ocr.tesseract import is_traditional_chinese_available


def abort_startup(reason: str) -> NoReturn:
    print(f"Stepwell cannot start: {reason}", file=sys.stderr)
    # With any other exit code, `uvicorn --workers` restarts the process indefinitely.
    sys.exit(STARTUP_FAILURE)


def describe_setting_error(error: ErrorDetails) -> str:
    if not error["loc"]:
        return str(error["ctx"]["error"])
    name = str(error["loc"][0]).upper()
    return f"{name} is not set" if error["type"] == "missing" else f"{name}: {error['msg']}"


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        abort_startup("; ".join(map(describe_setting_error, error.errors())))


def require_tesseract() -> None:
    if not is_traditional_chinese_available():
        abort_startup("install Tesseract with its chi_tra model (Debian: tesseract-ocr-chi-tra)")
