from stepwell.ocr.characters import Character
from stepwell.ocr.recognition.traditional import merge_han_readings
from tests.ocr.drawing import build_cell


def merge_character(candidates, tesseract_text):
    (character,) = merge_han_readings(
        [Character(candidates, position=0.5)],
        [[Character({symbol: 0.99}) for symbol in tesseract_text]],
        [build_cell(width=1)],
    )
    return character


def test_tesseract_supplies_a_traditional_character():
    assert merge_character({"畿": 0.9}, "幾").text == "幾"


def test_common_character_survives_a_tesseract_error():
    assert merge_character({"少": 0.99}, "心").text == "少"


def test_reading_of_impossible_length_leaves_a_converted_doubtful_character():
    character = merge_character({"轴": 0.99}, "車由口")

    assert (character.text, character.confidence) == ("軸", 0.5)
