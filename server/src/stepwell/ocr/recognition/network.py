"""Runs the PP-OCRv4 recognition model on a strip."""

import unicodedata
from dataclasses import dataclass

import cv2
import numpy as np
from numpy.typing import NDArray

from stepwell.ocr.characters import is_han
from stepwell.ocr.geometry import GLYPH_HEIGHT, Ink
from stepwell.ocr.model_files import RECOGNITION_MODEL_PATH, load_model
from stepwell.ocr.recognition.strips import BASELINE_Y

INPUT_HEIGHT = 48
FRAME_WIDTH = 8
PADDING_PIXELS = 8
BLANK = ""
SYMBOLS = "°±×÷·≈≠≤≥∞∩∈∑∫⊥△⊙□○√αβεθμπΩ→‰℃…、。《》「」【】“”①②③④¥£"
ALIASES = {
    "丶": "、",
    "—": "-",
    "─": "-",
    "∣": "|",
    "│": "|",
    "∶": ":",
    "’": "'",
    "‘": "'",
    "′": "'",
}


@dataclass(frozen=True)
class View:
    """One way to present a strip: the pixels per capital height in each direction, and a gamma."""

    vertical_pixels: int
    horizontal_pixels: int
    gamma: float


@dataclass(frozen=True)
class Frames:
    """`probabilities[i, j]` is that of `alphabet[j]` at `positions[i]` capital heights."""

    probabilities: NDArray[np.float32]
    positions: NDArray[np.float64]
    alphabet: list[str]


class RecognitionNetwork:
    def __init__(self) -> None:
        self._session = load_model(RECOGNITION_MODEL_PATH)
        dictionary = self._session.get_modelmeta().custom_metadata_map["character"].splitlines()
        self._alphabet = [BLANK, *map(_get_canonical_form, dictionary), " "]
        # Full-width and half-width forms would otherwise share the probability of one glyph.
        first_indices: dict[str, int] = {}
        self._aliases = {
            index: target
            for index, symbol in enumerate(self._alphabet)
            if (target := first_indices.setdefault(symbol, index)) != index
        }
        self._is_allowed = np.array(
            [symbol.isascii() or is_han(symbol) or symbol in SYMBOLS for symbol in self._alphabet]
        )
        self._is_allowed[list(self._aliases)] = False

    def compute_frames(self, strip_ink: Ink, view: View) -> Frames:
        probabilities = self._session.run(None, {"x": _build_input(strip_ink, view)})[0][0]
        for source, target in self._aliases.items():
            probabilities[:, target] += probabilities[:, source]
        pixels = (np.arange(len(probabilities)) + 0.5) * FRAME_WIDTH - PADDING_PIXELS
        positions = pixels / view.horizontal_pixels
        return Frames(probabilities * self._is_allowed, positions, self._alphabet)


def _get_canonical_form(symbol: str) -> str:
    if symbol in SYMBOLS or symbol.isspace():
        return symbol
    return ALIASES.get(symbol, unicodedata.normalize("NFKC", symbol))


def _build_input(strip_ink: Ink, view: View) -> NDArray[np.float32]:
    band_height = round(INPUT_HEIGHT * GLYPH_HEIGHT / view.vertical_pixels)
    top = round(BASELINE_Y - 0.42 * GLYPH_HEIGHT - band_height / 2)
    width = round(strip_ink.shape[1] * view.horizontal_pixels / GLYPH_HEIGHT)
    band = strip_ink[top : top + band_height]
    ink = cv2.resize(band, (width, INPUT_HEIGHT), interpolation=cv2.INTER_AREA) ** view.gamma
    ink = np.pad(ink, ((0, 0), (PADDING_PIXELS, PADDING_PIXELS + -width % FRAME_WIDTH)))
    return np.tile(0.9 - 1.8 * ink, (1, 3, 1, 1)).astype(np.float32)
