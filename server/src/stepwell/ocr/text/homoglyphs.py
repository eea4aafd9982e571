"""Chooses between characters that look alike, from their size, position and neighbours."""

import re
from statistics import median

from stepwell.ocr.characters import Character, join_text
from stepwell.ocr.geometry import GLYPH_HEIGHT
from stepwell.ocr.text import letter_rules, symbol_rules
from stepwell.ocr.text.context import Context
from stepwell.ocr.text.patterns import OPERATORS
from stepwell.ocr.text.spacing import has_word_gap

CONTEXT_LENGTH = 4
FULL_HEIGHT_CHARACTERS = "023456789bdhk"
RULES = (
    letter_rules.resolve_italic_x,
    symbol_rules.resolve_ring,
    symbol_rules.resolve_chinese_comma,
    letter_rules.resolve_vertical_stroke,
    symbol_rules.resolve_dash,
    symbol_rules.discount_unlikely_symbols,
    symbol_rules.resolve_missing_symbol,
    letter_rules.resolve_case,
    letter_rules.resolve_digit_or_letter,
    symbol_rules.resolve_times_sign,
    letter_rules.mark_surplus_ink,
)


def resolve_homoglyphs(line: list[Character]) -> None:
    """Update the candidates of each character of `line` in place."""
    heights = {item: item.cell.glyph.box.height for item in line if item.cell}
    digit_heights = [
        height for item, height in heights.items() if item.text in FULL_HEIGHT_CHARACTERS
    ]
    digit_height = median(digit_heights or [GLYPH_HEIGHT])
    relative_heights = {character: height / digit_height for character, height in heights.items()}
    for rule in RULES:
        tokens = [" " * has_word_gap(character) + character.text for character in line]
        for index, character in enumerate(line):
            if character.cell:
                before = "".join(tokens[max(0, index - CONTEXT_LENGTH) : index + 1])[:-1].lstrip()
                after = "".join(tokens[index + 1 : index + 1 + CONTEXT_LENGTH])
                rule(character, Context(character.cell, before, after, relative_heights[character]))
    _resolve_modulus_bars(line, relative_heights)


def _resolve_modulus_bars(line: list[Character], heights: dict[Character, float]) -> None:
    """Two equal strokes that are taller than the digits are |…|. Handwritten ones are unequal."""
    strokes = [item for item in line if item.text in "1|" and letter_rules.is_plain_stroke(item)]
    for first, second in zip(strokes[::2], strokes[1::2], strict=False):
        inner_text = join_text(line[line.index(first) + 1 : line.index(second)])
        is_expression = re.fullmatch(rf"(?![+×÷=]).*[^{OPERATORS}]", inner_text)
        if is_expression and heights[first] > 1 and abs(heights[first] - heights[second]) < 0.08:
            for character in (first, second):
                character.merge_candidates(letter_rules.STROKE_READINGS, "|")
                if heights[first] < 1.15:
                    character.mark_doubtful()
