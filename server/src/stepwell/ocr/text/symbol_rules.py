"""Homoglyph rules for operators and punctuation. Each updates one character's candidates."""

from stepwell.ocr.characters import HAN, Character, is_han
from stepwell.ocr.layout.shapes import classify_comma, is_angle_sign, is_ring
from stepwell.ocr.text.context import Context
from stepwell.ocr.text.patterns import EXPONENT, FRACTION, OPERATORS, RADICAL

RARE_SYMBOLS = '#@&*~^`\\_{}"αβεμΩ∞∈∩∑∫⊥⊙○√→‰…·℃「」【】《》①②③④'
RARE_WEIGHT = 0.03


def resolve_ring(character: Character, context: Context) -> None:
    """A small circle is ° when raised after a digit, and 。 in a Chinese sentence."""
    if context.is_after(f"[{HAN}] ?"):
        character.merge_candidates("°·", "。")
    is_other_symbol = character.text == "%" or (character.text.isalpha() and character.text != "o")
    if is_other_symbol or context.cell.height >= 0.6 or not is_ring(context.cell.glyph):
        return
    if context.cell.bottom > 0.3 and context.is_after(r"\d"):
        character.set_text("°")
    elif context.is_near_han and not context.is_in_word:
        character.set_text("。")


def resolve_chinese_comma(character: Character, context: Context) -> None:
    """Taiwan centres its commas vertically, where the recogniser expects ' or ; instead."""
    cell = context.cell
    ends_label = context.is_after(r"^\d+")
    if character.text.isalnum() or ends_label or not context.is_beside(f" ?[{HAN}] ?"):
        return
    is_small = max(cell.width, cell.height) < 0.45 and cell.top < 0.8
    if is_small and character.text != "。" and (comma := classify_comma(cell.glyph)):
        character.set_text(comma)


def resolve_dash(character: Character, context: Context) -> None:
    """A full-width bar in a Chinese sentence is the numeral 一."""
    if character.text in "-一":
        is_numeral = context.cell.width > 0.85 and (
            context.is_before(f" ?[{HAN}]") or context.is_between(f"[{HAN}]", "$| ?[,。、?]")
        )
        character.merge_candidates("-一", "一" if is_numeral else "-")


def resolve_missing_symbol(character: Character, context: Context) -> None:
    """The recogniser lacks ∠ and seldom outputs £ or the multiplication dot."""
    if context.is_before("[A-Z1-9]") and is_angle_sign(context.cell.glyph):
        character.merge_candidates("LZ乙/<", "∠")
    elif context.is_between("[a-z]{2} ", r"\d"):
        character.merge_candidates("f", "£")
    elif context.cell.bottom > 0.2 and context.is_between(r"[\da-z)] ", r" [\da-z(]"):
        character.merge_candidates(".", "·")


def discount_unlikely_symbols(character: Character, context: Context) -> None:
    unlikely = RARE_SYMBOLS
    if context.is_after("[-+×÷=] ?"):
        unlikely += ")]/"
    if context.is_before(" ?[+×÷=]"):
        unlikely += "([/"
    expects_han = context.is_near_han or context.is_between("^", "$| ?[。?]")
    character.weigh_candidates(
        lambda text: RARE_WEIGHT if text in unlikely or (is_han(text) and not expects_han) else 1
    )


def resolve_times_sign(character: Character, context: Context) -> None:
    """A cross between two operands is ×, and one that lacks an operand is x."""
    if character.text not in "xX×":
        return
    left_operand = rf"(?:[\d){FRACTION}{RADICAL}{EXPONENT}][a-z]{{0,2}}|\b[a-z]) "
    right_operand = rf" (?:[\d({FRACTION}{RADICAL}]|[a-z](?![a-z]))"
    if context.is_between(left_operand, right_operand) or context.is_between(r"[\d)]", r"\d"):
        character.merge_candidates("xX", "×")
        return
    lacks_left_operand = context.is_after(rf"(?:^|[({OPERATORS}.,:{HAN}]|[a-z]{{3}}) ?")
    lacks_right_operand = context.is_before(rf" ?(?:$|[){OPERATORS}.,{EXPONENT}{HAN}])")
    is_spaced_product = character.text == "×" and context.is_between(r"[\w)] ", r" (?:-[^ ]|\d)")
    if (lacks_left_operand or lacks_right_operand) and not is_spaced_product:
        character.merge_candidates("×" if context.is_beside("[A-Za-z]") else "×X", "x")
    elif context.is_between(r"\d ?", r" ?\d"):
        character.merge_candidates("xX", "×")
