"""Reads each run of Traditional characters again with Tesseract, and merges the two readings."""

from collections import defaultdict
from dataclasses import dataclass, replace
from itertools import groupby
from statistics import fmean

import cv2
import numpy as np
from opencc import OpenCC
from PIL import Image

from stepwell.ocr.characters import DOUBTFUL_CONFIDENCE, Cell, Character, is_han
from stepwell.ocr.geometry import GLYPH_HEIGHT
from stepwell.ocr.recognition.script import is_simplified_only, is_traditional_only
from stepwell.ocr.recognition.strips import BASELINE_Y, Strip
from stepwell.ocr.tesseract import read_traditional_lines

# Each pair is a horizontal stretch and a margin in capital heights.
VIEWS = ((1.0, 0.2), (0.9, 0.3), (1.12, 0.12))
# The advance of a character over its height.
PITCH = 1.03
PITCH_TOLERANCE = 0.06
MIN_SUPPORT = 0.02
TO_TRADITIONAL = OpenCC("s2tw")


@dataclass(frozen=True)
class HanRun:
    """`characters` is a slice of `line`, and `cells` holds all of its ink."""

    strip: Strip
    line: list[Character]
    characters: list[Character]
    cells: list[Cell]


def reread_han_runs(lines: list[tuple[Strip, list[Character]]]) -> None:
    """Update the characters of each line in place."""
    runs = [run for strip, line in lines for run in _find_runs(strip, line)]
    images = [_draw_run(run, *view) for run in runs for view in VIEWS]
    readings = iter(read_traditional_lines(images))
    for run in runs:
        merged = merge_han_readings(run.characters, [next(readings) for _ in VIEWS], run.cells)
        start = run.line.index(run.characters[0])
        run.line[start : start + len(run.characters)] = merged


def merge_han_readings(
    first_reading: list[Character], tesseract_readings: list[list[Character]], cells: list[Cell]
) -> list[Character]:
    """Chinese characters are square, so the width of `cells` tells how many to expect."""
    left = cells[0].left
    width = max(cell.right for cell in cells) - left
    size = max(0.9, max(cell.top for cell in cells) - min(cell.bottom for cell in cells))
    readings = [
        han_reading
        for reading in tesseract_readings
        if (han_reading := [item for item in reading if is_han(item.text)])
        and 0.93 * len(han_reading) - 0.35 < width / size < 1.2 * len(han_reading)
    ]
    if not readings:
        return [convert_unconfirmed(character) for character in first_reading]
    expected_length = width / size / PITCH
    count = _choose_length(readings, expected_length)
    fills_width = abs(count - expected_length) < 0.4 + PITCH_TOLERANCE * count

    merged = []
    columns = zip(*(reading for reading in readings if len(reading) == count), strict=True)
    for index, column in enumerate(columns):
        position = left + (index + 0.5) * width / count
        nearest = min(first_reading, key=lambda item: abs(item.position - position))
        is_same_glyph = abs(nearest.position - position) < size / 2
        candidates = _merge_candidates(nearest.candidates if is_same_glyph else {}, column)
        cell = min(cells, key=lambda cell: abs(cell.centre - position))
        merged.append(Character(candidates, cell, position))
        if not fills_width:
            merged[-1].mark_doubtful()
    merged[0].gap_before = cells[0].gap_before
    return merged


def convert_unconfirmed(character: Character) -> Character:
    """PP-OCRv4 replaces a character that it lacks by a similar one, often with confidence."""
    if not is_han(character.text):
        return character
    return replace(character, candidates={_convert_script(character.text): DOUBTFUL_CONFIDENCE})


def _choose_length(readings: list[list[Character]], expected_length: float) -> int:
    def score_length(length: int) -> float:
        votes = sum(fmean(map(_weigh_vote, item)) for item in readings if len(item) == length)
        return votes - 4 * abs(length - expected_length) / (1 + 0.3 * expected_length)

    return max(map(len, readings), key=score_length)


def _merge_candidates(
    first_candidates: dict[str, float], column: tuple[Character, ...]
) -> dict[str, float]:
    support: dict[str, float] = defaultdict(float)
    for text, probability in first_candidates.items():
        support[_convert_script(text)] += probability
    votes: dict[str, float] = defaultdict(float)
    for character in column:
        votes[character.text] += _weigh_vote(character) / len(column)

    def score_candidate(text: str) -> float:
        # PP-OCRv4's silence counts only against a character that it knows well.
        is_plausible = is_traditional_only(text) or support[text] > MIN_SUPPORT
        return support[text] ** 2 + votes[text] * (3.5 if is_plausible else 0.9)

    scores = {text: score_candidate(text) for text in [*support, *votes]}
    text = max(scores, key=scores.__getitem__)
    share = scores[text] / max(1, sum(scores.values()))
    return {text: max(share, votes[text], support[text] ** 8)}


def _weigh_vote(character: Character) -> float:
    """Spread Tesseract's confidence, which is above 0.8 even for most wrong characters."""
    return character.confidence**6


def _convert_script(character: str) -> str:
    return str(TO_TRADITIONAL.convert(character)) if is_simplified_only(character) else character


def _find_runs(strip: Strip, line: list[Character]) -> list[HanRun]:
    other_cells = {character.cell for character in line if not is_han(character.text)}
    other_cells -= {character.cell for character in line if is_han(character.text)}
    runs = []
    for is_other, group in groupby(strip.cells, key=other_cells.__contains__):
        cells = list(group)
        indices = [i for i, item in enumerate(line) if item.cell in cells and is_han(item.text)]
        if indices and not is_other:
            runs.append(HanRun(strip, line, line[indices[0] : indices[-1] + 1], cells))
    return runs


def _draw_run(run: HanRun, stretch: float, margin: float) -> Image.Image:
    top = max(0.9, *(cell.top for cell in run.cells)) + margin
    bottom = min(0, *(cell.bottom for cell in run.cells)) - margin
    left, right = run.cells[0].left, max(cell.right for cell in run.cells)
    ink = run.strip.ink[
        max(0, round(BASELINE_Y - top * GLYPH_HEIGHT)) : round(BASELINE_Y - bottom * GLYPH_HEIGHT),
        round(left * GLYPH_HEIGHT) - 1 : round(right * GLYPH_HEIGHT) + 1,
    ]
    ink = cv2.resize(np.pad(ink, ((0, 0), (GLYPH_HEIGHT // 4,) * 2)), None, fx=stretch, fy=1)
    return Image.fromarray((255 - 255 * ink).astype(np.uint8))
