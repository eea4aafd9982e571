"""Chooses between characters that look alike, from their size, position and neighbours."""

import re
from dataclasses import dataclass
from statistics import median

from stepwell.ocr.characters import HAN, Cell, Character, is_han, join_text
from stepwell.ocr.geometry import GLYPH_HEIGHT
from stepwell.ocr.layout.shapes import classify_comma, is_letter_x, is_ring, is_vertical_stroke
from stepwell.ocr.text.patterns import EXPONENT, FRACTION, OPERATORS, RADICAL
from stepwell.ocr.text.spacing import has_word_gap

RARE_SYMBOLS = '#@&*~^`\\_{}"αβεμΩ∞∈∩∑∫⊥⊙○√→‰…·「」【】《》①②③④'
RARE_WEIGHT = 0.03
CONTEXT_LENGTH = 4
# What the recogniser makes of the italic x of Computer Modern.
ITALIC_X_MISREADINGS = "cCαa∞#*&reε"
STROKE_READINGS = "1lI|[]!-一"


@dataclass(frozen=True)
class Context:
    """`before` and `after` hold nearby text, with a space at each word gap."""

    cell: Cell
    before: str
    after: str
    relative_height: float

    def is_between(self, before_pattern: str, after_pattern: str) -> bool:
        return bool(
            re.search(f"(?:{before_pattern})$", self.before) and re.match(after_pattern, self.after)
        )

    def is_beside(self, pattern: str) -> bool:
        return self.is_between(pattern, "") or self.is_between("", pattern)

    @property
    def is_in_word(self) -> bool:
        return self.is_beside("[a-z]{2}") or self.is_between("[A-Za-z]", "[a-z]")

    @property
    def is_near_han(self) -> bool:
        return any(map(is_han, self.before + self.after))


def resolve_homoglyphs(line: list[Character]) -> None:
    """Update the candidates of each character of `line` in place."""
    digit_heights = [
        item.cell.glyph.box.height for item in line if item.cell and item.text in "023456789bdhk"
    ]
    digit_height = median(digit_heights or [GLYPH_HEIGHT])
    for rule in RULES:
        words = [" " * has_word_gap(character) + character.text for character in line]
        for index, character in enumerate(line):
            if character.cell:
                before = "".join(words[max(0, index - CONTEXT_LENGTH) : index + 1])[:-1].lstrip()
                after = "".join(words[index + 1 : index + 1 + CONTEXT_LENGTH])
                relative_height = character.cell.glyph.box.height / digit_height
                rule(character, Context(character.cell, before, after, relative_height))
    _resolve_modulus_bars(line, digit_height)
    # The rings of a percent sign are separate glyphs, and each can be read as the whole sign.
    for match in reversed(list(re.finditer(f"[%°{EXPONENT}](?=%)", join_text(line)))):
        del line[match.start()]


def _resolve_italic_x(character: Character, context: Context) -> None:
    if (
        context.relative_height < 0.85
        and not context.is_in_word
        and is_letter_x(context.cell.glyph)
    ):
        character.merge_candidates(ITALIC_X_MISREADINGS, "x")


def _resolve_ring(character: Character, context: Context) -> None:
    if context.cell.height < 0.6 and is_ring(context.cell.glyph) and not is_han(character.text):
        if context.cell.bottom > 0.3 and context.is_between(r"\d", "") and character.text != "%":
            character.set_text("°")
        elif context.is_near_han and character.text != "%":
            character.set_text("。")


def _resolve_chinese_comma(character: Character, context: Context) -> None:
    """Taiwan centres its commas vertically, where the recogniser expects ' or ; instead."""
    cell = context.cell
    ends_label = context.is_between(r"^\d+", "")
    if character.text.isalnum() or ends_label or not context.is_beside(f" ?[{HAN}] ?"):
        return
    if max(cell.width, cell.height) < 0.45 and cell.top < 0.8 and character.text != "。":
        if comma := classify_comma(cell.glyph):
            character.set_text(comma)


def _resolve_vertical_stroke(character: Character, context: Context) -> None:
    is_pronoun = context.is_between("^| ", " [a-z]{2}")
    if _is_stroke(character) and not context.is_in_word and not is_pronoun:
        is_word_start = context.is_between("^| ", "[fnst](?: [^+=<>-]|$)")
        character.merge_candidates(STROKE_READINGS, "I" if is_word_start else "1")


def _is_stroke(character: Character) -> bool:
    cell = character.cell
    if cell is None or character.text not in STROKE_READINGS:
        return False
    return cell.height > 0.7 and is_vertical_stroke(cell.glyph)


def _resolve_modulus_bars(line: list[Character], digit_height: float) -> None:
    """Two equal strokes that are taller than the digits are |…|. A handwritten 1 is uneven."""
    strokes = [
        (character, character.cell.glyph.box.height / digit_height)
        for character in line
        if character.cell and character.text == "1" and _is_stroke(character)
    ]
    for (first, height), (second, other_height) in zip(strokes[::2], strokes[1::2], strict=False):
        inner_text = join_text(line[line.index(first) + 1 : line.index(second)])
        is_expression = re.fullmatch(rf"(?![+×÷=]).*[^{OPERATORS}]", inner_text)
        if is_expression and height > 1 and abs(height - other_height) < 0.08:
            for character in (first, second):
                character.merge_candidates(STROKE_READINGS, "|")
                if height < 1.15:
                    character.mark_doubtful()


def _resolve_dash(character: Character, context: Context) -> None:
    if character.text in "-一":
        is_numeral = context.cell.width > 0.85 and (
            context.is_between("", f" ?[{HAN}]") or context.is_between(f"[{HAN}]", "$| ?[,。、?]")
        )
        character.merge_candidates("-一", "一" if is_numeral else "-")


def _discount_rare_symbols(character: Character, context: Context) -> None:
    expects_han = context.is_near_han or context.is_between("^", "$| ?[。?]")
    character.weigh_candidates(
        lambda text: (
            RARE_WEIGHT if text in RARE_SYMBOLS or (is_han(text) and not expects_han) else 1
        )
    )


def _resolve_case(character: Character, context: Context) -> None:
    is_alone = not context.before and not context.after
    if context.relative_height < 0.87:
        for letter in "cosuvwxz":
            character.merge_candidates(letter.upper(), letter)
    if context.cell.bottom < -0.15 or is_alone:
        for letter in "py":
            character.merge_candidates(letter.upper(), letter)


def _resolve_digit_or_letter(character: Character, context: Context) -> None:
    if context.is_in_word:
        if context.is_between("[A-Za-z]", r"(?!\d)"):
            character.merge_candidates("1I", "l")
            character.merge_candidates("0", "o")
    elif context.is_beside(rf"\d| ?[{OPERATORS}] ?") and not context.is_beside("[A-Z]"):
        character.merge_candidates("lI", "1")
        character.merge_candidates("Oo", "0")


def _resolve_times_sign(character: Character, context: Context) -> None:
    if character.text not in "xX×":
        return
    left_operand = rf"[\d){FRACTION}{RADICAL}{EXPONENT}]"
    right_operand = rf"[\d({FRACTION}{RADICAL}]"
    is_operator = context.is_between(r"[\d)]", r"\d") or context.is_between(
        rf"(?:{left_operand}[a-z]{{0,2}}|\b[a-z]) ", rf" (?:{right_operand}|[a-z](?![a-z]))"
    )
    lacks_operand = context.is_between(rf"(?:^|[({OPERATORS}.,:{HAN}]|[a-z]{{3}}) ?", "") or (
        context.is_between("", rf" ?(?:$|[){OPERATORS}.,{EXPONENT}{HAN}])")
    )
    if is_operator or context.is_between(r"\d ?", r" ?\d"):
        character.merge_candidates("xX", "×")
    elif lacks_operand and not (character.text == "×" and context.is_between(r"[\d)] ", " -[^ ]")):
        character.merge_candidates("×" if context.is_beside("[A-Za-z]") else "×X", "x")


RULES = (
    _resolve_italic_x,
    _resolve_ring,
    _resolve_chinese_comma,
    _resolve_vertical_stroke,
    _resolve_dash,
    _discount_rare_symbols,
    _resolve_case,
    _resolve_digit_or_letter,
    _resolve_times_sign,
)
