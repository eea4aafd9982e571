import numpy as np

from stepwell.ocr.characters import join_text
from stepwell.ocr.recognition.decoding import decode_frames
from stepwell.ocr.recognition.network import Frames
from tests.ocr.drawing import build_cell

ALPHABET = ["", *"0123456789", " "]
BLANK, THREE, FAINT_EIGHT = {"": 1}, {"3": 1}, {"": 0.9, "8": 0.1}


def build_frames(*rows):
    probabilities = [[row.get(symbol, 0) for symbol in ALPHABET] for row in rows]
    return Frames(np.array(probabilities, np.float32), 0.3 + 0.5 * np.arange(len(rows)), ALPHABET)


def test_repeated_frames_are_one_character():
    assert join_text(decode_frames(build_frames(THREE, THREE), [build_cell()])) == "3"


def test_skipped_glyph_is_read_with_low_confidence():
    frames = build_frames(THREE, BLANK, FAINT_EIGHT)

    characters = decode_frames(frames, [build_cell(), build_cell(left=1)])

    assert [(item.text, item.confidence) for item in characters] == [("3", 1), ("8", 0.5)]


def test_shape_of_an_operator_overrides_the_recogniser():
    assert join_text(decode_frames(build_frames(THREE), [build_cell(shape="=")])) == "="
