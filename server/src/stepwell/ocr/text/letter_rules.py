"""Homoglyph rules for letters and digits. Each updates one character's candidates."""

from stepwell.ocr.characters import Character
from stepwell.ocr.layout.shapes import has_accent, is_letter_x, is_vertical_stroke
from stepwell.ocr.text.context import Context
from stepwell.ocr.text.patterns import OPERATORS

# What the recogniser makes of the italic x of Computer Modern.
ITALIC_X_MISREADINGS = "cCαa∞#*&reε℃"
STROKE_READINGS = "1lI|[]!-一"


def resolve_italic_x(character: Character, context: Context) -> None:
    is_clear_letter = character.text in "aer" and character.confidence > 0.9
    if context.relative_height >= 0.85 or context.is_in_word or is_clear_letter:
        return
    if is_letter_x(context.cell.glyph):
        character.merge_candidates(ITALIC_X_MISREADINGS, "x")


def resolve_vertical_stroke(character: Character, context: Context) -> None:
    """Outside a word, a plain stroke is the I of "I think" or "If", or else the digit 1."""
    if is_plain_stroke(character) and not context.is_in_word:
        is_letter = context.is_between(r"(?:^|[.?,)]) ?|and ", " [a-z]{3}| am") or (
            context.is_between("^| ", "[fnst](?: [^+=<>-]|$)")
        )
        character.merge_candidates(STROKE_READINGS, "I" if is_letter else "1")


def is_plain_stroke(character: Character) -> bool:
    cell = character.cell
    if cell is None or character.text not in STROKE_READINGS:
        return False
    return cell.height > 0.7 and is_vertical_stroke(cell.glyph)


def resolve_case(character: Character, context: Context) -> None:
    """Some letters differ from their capitals only in size or position."""
    if context.is_between("^| ", "[a-z]{2}"):
        return
    if context.relative_height < 0.87:
        for letter in "cosuvwxz":
            character.merge_candidates(letter.upper(), letter)
    if context.cell.bottom < -0.15 or context.is_between("^", "$"):
        for letter in "py":
            character.merge_candidates(letter.upper(), letter)


def resolve_digit_or_letter(character: Character, context: Context) -> None:
    """1 and 0 are letters inside a word or a chemical formula; l and O are digits in a number."""
    if context.is_before("_") or context.is_after(r"[A-Z]_\d"):
        character.merge_candidates("0", "O")
    elif context.is_between("[a-z] ", "[a-z]"):
        character.merge_candidates("0", "o")
    elif context.is_in_word:
        if context.is_between("[A-Za-z]", r"(?!\d)") and not context.is_after("sin|cos|tan|log"):
            character.merge_candidates("1I", "l")
            character.merge_candidates("0", "o")
    elif context.is_beside(rf"\d| ?[{OPERATORS}] ?") and not context.is_beside("[A-Z]"):
        character.merge_candidates("lI", "1")
        character.merge_candidates("Oo", "0")


def mark_surplus_ink(character: Character, context: Context) -> None:
    """Doubt a glyph that holds more than was read, such as the dot of a recurring decimal."""
    cell = context.cell
    is_recurring = context.is_after(r"\.\d*") and has_accent(cell.glyph)
    if character.text.isdigit() and (is_recurring or cell.height > 1.4):
        character.mark_doubtful()
    if character.text == "×" and cell.width > 1.3:
        character.mark_doubtful()
