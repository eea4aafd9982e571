"""Inserts spaces from the gaps between glyphs. The recogniser omits most of them."""

import re

from stepwell.ocr.characters import HAN, Character, build_characters, join_text
from stepwell.ocr.text.patterns import EXPONENT, LABEL, OPERATORS

# Gaps in capital heights.
WORD_GAP = 0.33
LETTER_GAP = 0.15
FORMULA_GAP = 0.9
DECIMAL_POINT_GAP = 0.28
AMBIGUITY_MARGIN = 0.03
DIGIT_WIDTH = 0.62


def insert_spaces(line: list[Character]) -> list[Character]:
    text = join_text(line)
    result = line[:1]
    for index, character in enumerate(line[1:], start=1):
        if _needs_space(text[:index], text[index:], line[: index + 1]):
            result += build_characters(" ")
        result.append(character)
    return result


def has_word_gap(character: Character) -> bool:
    return character.gap_before >= (LETTER_GAP if character.follows_space else WORD_GAP)


def _needs_space(before: str, after: str, characters: list[Character]) -> bool:
    """`characters` ends with the first character of `after`."""
    character = characters[-1]
    if re.search(r"\d[.,]$", before) and after[0].isdigit():
        can_be_one_number = before[-1] == "." or re.match(r"\d{3}(?!\d)", after)
        return not can_be_one_number or _starts_new_number(*characters[-3:])
    if re.fullmatch(LABEL, before):
        return before.endswith(".") or has_word_gap(character)
    if re.match(rf"[.,:;?!)%°。、{EXPONENT}{HAN}]", after) or re.search(rf"[(。、{HAN}]$", before):
        return False
    if re.search(r"(?:[A-Za-z]{2}|[.,:;?!])$", before) or re.match("[A-Za-z]{2}", after):
        is_beside_operator = re.search(f"[{OPERATORS}]", before[-1] + after[0])
        is_sign_after_word = re.search("[A-Za-z]{3}$|[.,:]$|is$|of$", before) and after[0] == "-"
        return has_word_gap(character) and bool(is_sign_after_word or not is_beside_operator)
    if re.search(f"[{OPERATORS}]", before[-1] + after[0]):
        return False
    if before[-1].isalnum() and after[0].isalpha():
        return character.gap_before >= WORD_GAP + 0.1
    return character.gap_before >= FORMULA_GAP


def _starts_new_number(previous_digit: Character, point: Character, digit: Character) -> bool:
    """Tell question 1, "1. 5x", from the decimal "1.5x", and mark a gap that could be either."""
    # A monospaced font pads the point on both sides.
    padding = max(0, point.gap_before - _measure_side_bearing(previous_digit) - LETTER_GAP)
    gap = digit.gap_before - _measure_side_bearing(digit) - padding
    if abs(gap - DECIMAL_POINT_GAP) < AMBIGUITY_MARGIN:
        point.mark_doubtful()
        digit.mark_doubtful()
    return gap >= DECIMAL_POINT_GAP


def _measure_side_bearing(digit: Character) -> float:
    """A narrow 1 has the advance width of the other digits, which widens the gaps beside it."""
    return max(0, DIGIT_WIDTH - digit.cell.width) / 2 if digit.cell else 0
