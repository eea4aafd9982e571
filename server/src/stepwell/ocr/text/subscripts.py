"""Writes lowered digits as subscripts: a_1, log_2, H_2O."""

from itertools import groupby

from stepwell.ocr.characters import Character, build_characters
from stepwell.ocr.geometry import GLYPH_HEIGHT
from stepwell.ocr.text.spacing import FORMULA_GAP, has_word_gap


def insert_subscript_marks(line: list[Character]) -> list[Character]:
    result: list[Character] = []
    follows_subscript = False
    for is_lowered, group in groupby(line, key=_is_lowered_digit):
        characters = list(group)
        if follows_subscript and characters[0].text.isdigit():
            # Without a space, log_2 8 would read as log_28.
            characters[0].gap_before = FORMULA_GAP
        follows_subscript = is_lowered and bool(result) and _can_take_subscript(result[-1].text)
        result += build_characters("_" * follows_subscript) + characters
    return result


def _is_lowered_digit(character: Character) -> bool:
    cell = character.cell
    if cell is None or not character.text.isdigit() or has_word_gap(character):
        return False
    # On a curved page a full-size digit can be below the fitted baseline too.
    return cell.bottom < -0.1 and cell.top < 0.7 and cell.glyph.box.height < 0.85 * GLYPH_HEIGHT


def _can_take_subscript(text: str) -> bool:
    # Oxygen is often read as the digit 0 until its subscript is known.
    return text == "0" or (text.isascii() and text.isalpha())
