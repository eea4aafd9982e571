from dataclasses import replace

from stepwell.ocr.characters import Character, index_by_glyph
from stepwell.ocr.layout.nodes import Structure
from stepwell.ocr.recognition.revision import revise_row
from tests.ocr.drawing import Canvas, build_cell, extract_glyph


def revise_glyph(canvas, text):
    """Revise a row that consists of all the ink of `canvas` as one glyph, read as `text`."""
    cell = replace(build_cell(), glyph=extract_glyph(canvas))
    characters = [Character({symbol: 1.0}, cell) for symbol in text]
    return revise_row([cell.glyph], index_by_glyph(characters))


def test_touching_exponent_is_detached():
    _, exponent = revise_glyph(Canvas().write_text("x").write_exponent("2"), "x2")

    assert exponent.structure is Structure.EXPONENT


def test_overhanging_capital_stays_whole():
    assert len(revise_glyph(Canvas().write_text("W"), "W")) == 1


def test_letter_is_detached_from_a_chinese_character():
    canvas = Canvas().move_cursor(80, 120).write_text("x")
    canvas.draw.rectangle((40, 82, 79, 121), outline=0, width=3)

    han_glyph, _ = revise_glyph(canvas, "口x")

    assert han_glyph.box.width == 40
