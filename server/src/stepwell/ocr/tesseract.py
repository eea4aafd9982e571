"""Tesseract, which supplies the Traditional characters that PP-OCRv4's dictionary lacks."""

import shutil
import subprocess

TRADITIONAL_CHINESE_MODEL = "chi_tra"
TIMEOUT_SECONDS = 20


def is_traditional_chinese_available() -> bool:
    """Return whether `tesseract` is on PATH and has the `chi_tra` model."""
    if shutil.which("tesseract") is None:
        return False
    result = subprocess.run(
        ["tesseract", "--list-langs"], capture_output=True, text=True, timeout=TIMEOUT_SECONDS
    )
    return TRADITIONAL_CHINESE_MODEL in result.stdout.split()
