"""Tesseract, which supplies the Traditional characters that PP-OCRv4's dictionary lacks."""

import os
import shutil
import subprocess
from io import BytesIO
from xml.etree import ElementTree

from PIL import Image

from stepwell.ocr.characters import Character

TRADITIONAL_CHINESE_MODEL = "chi_tra"
TIMEOUT_SECONDS = 20
RAW_LINE_MODE = "13"


def is_traditional_chinese_available() -> bool:
    """Return whether `tesseract` is on PATH and has the `chi_tra` model."""
    if shutil.which("tesseract") is None:
        return False
    return TRADITIONAL_CHINESE_MODEL.encode() in _run_tesseract(["--list-langs"]).split()


def read_traditional_lines(images: list[Image.Image]) -> list[list[Character]]:
    """Return the characters of each one-line image, or none if Tesseract fails or times out."""
    try:
        return _read_lines(images) if images else []
    except (subprocess.SubprocessError, OSError, ElementTree.ParseError):
        return [[] for _ in images]


def _read_lines(images: list[Image.Image]) -> list[list[Character]]:
    document = BytesIO()
    images[0].save(document, format="TIFF", save_all=True, append_images=images[1:])
    arguments = ["stdin", "stdout", "-l", TRADITIONAL_CHINESE_MODEL, "--psm", RAW_LINE_MODE]
    arguments += ["-c", "tessedit_create_hocr=1", "-c", "hocr_char_boxes=1"]
    arguments += ["-c", "tessedit_do_invert=0"]
    hocr = ElementTree.fromstring(_run_tesseract(arguments, document.getvalue()))
    return [
        [
            Character({span.text: float(span.attrib["title"].split("x_conf")[1]) / 100})
            for span in page.iterfind(".//*[@class='ocrx_cinfo']")
            if span.text
        ]
        for page in hocr.iterfind(".//*[@class='ocr_page']")
    ]


def _run_tesseract(arguments: list[str], standard_input: bytes = b"") -> bytes:
    return subprocess.run(
        ["tesseract", *arguments],
        input=standard_input,
        capture_output=True,
        check=True,
        timeout=TIMEOUT_SECONDS,
        env={**os.environ, "OMP_THREAD_LIMIT": "1"},
    ).stdout
