import pytest

from stepwell.ocr.characters import Character, join_text
from stepwell.ocr.recognition.voting import combine_readings
from tests.ocr.drawing import build_cell


def combine_texts(*texts, cell_count):
    cells = [build_cell(left=index) for index in range(cell_count)]
    readings = [
        [Character({symbol: 1.0}, cell) for symbol, cell in zip(text, cells, strict=False)]
        for text in texts
    ]
    return combine_readings(readings, cells)


def test_disagreement_lowers_confidence():
    (character,) = combine_texts("3", "8", "3", cell_count=1)

    assert (character.text, character.confidence) == ("3", pytest.approx(2 / 3))


def test_reading_that_covers_every_glyph_wins():
    assert join_text(combine_texts("2", "2x", "2", cell_count=2)) == "2x"


def test_percent_sign_read_twice_is_written_once():
    assert join_text(combine_texts("5%%", cell_count=3)) == "5%"
