"""Puts lines of text in reading order and joins the ones that only wrapped."""

import re
from bisect import bisect_right
from dataclasses import dataclass
from itertools import pairwise

from stepwell.ocr.characters import HAN, Character, build_characters, join_text
from stepwell.ocr.geometry import GLYPH_HEIGHT, Box
from stepwell.ocr.text.patterns import LABEL, RELATIONS

PROSE = rf"[{HAN}]|\b(?!sqrt|cbrt|sin|cos|tan|log)[A-Za-z]{{3}}"
LINE_LABEL = rf"{LABEL}(?=[ （{HAN}]|$)"
OPTION_LABEL = r"\(?[A-E][.)]"
COLUMN_TOLERANCE = 2 * GLYPH_HEIGHT


@dataclass(frozen=True)
class Line:
    """Lines with the same `row_index` stand side by side."""

    characters: list[Character]
    box: Box
    row_index: int

    @property
    def text(self) -> str:
        return join_text(self.characters)


def sort_by_column(lines: list[Line]) -> list[Line]:
    """A column starts where a label follows other text of its row, after a wide gap."""
    column_lefts: list[float] = []
    for left in sorted(
        line.box.left
        for previous, line in pairwise(lines)
        if previous.row_index == line.row_index and re.match(LINE_LABEL, line.text)
    ):
        if not column_lefts or left - column_lefts[-1] > 2 * COLUMN_TOLERANCE:
            column_lefts.append(left - COLUMN_TOLERANCE)
    return sorted(lines, key=lambda line: bisect_right(column_lefts, line.box.left))


def ends_mid_sentence(line: Line) -> bool:
    return bool(re.search(PROSE, line.text)) and line.text[-1] not in ".?!:。"


def join_lines(lines: list[Line]) -> list[Character]:
    characters = list(lines[0].characters)
    for previous, line in pairwise(lines):
        characters += build_characters(_choose_separator(previous, line)) + line.characters
    return characters


def _choose_separator(previous: Line, line: Line) -> str:
    if previous.row_index == line.row_index:
        return " "
    is_formula = re.search(f"[{RELATIONS}]", line.text) and not re.search(PROSE, line.text)
    is_list_item = re.match(rf"(?!\d){LINE_LABEL}|{OPTION_LABEL}", line.text)
    starts_sentence = re.match("[A-Z][a-z]", line.text) and not re.search(
        "[a-z]{2}$|,$", previous.text
    )
    if is_formula or is_list_item or starts_sentence or not ends_mid_sentence(previous):
        return "\n"
    return "" if re.search(f"[{HAN}]", previous.text[-1] + line.text[0]) else " "
