"""Runs the recognition stages in order."""

from dataclasses import dataclass

from stepwell.locales import Locale
from stepwell.ocr.characters import Character, index_by_glyph
from stepwell.ocr.geometry import Ink
from stepwell.ocr.layout.nodes import Node
from stepwell.ocr.recognition.decoding import decode_frames
from stepwell.ocr.recognition.network import RecognitionNetwork, View
from stepwell.ocr.recognition.revision import revise_row
from stepwell.ocr.recognition.script import is_traditional_text
from stepwell.ocr.recognition.strips import Strip, compose_strip
from stepwell.ocr.recognition.traditional import convert_unconfirmed, reread_han_runs
from stepwell.ocr.recognition.voting import combine_readings
from stepwell.ocr.tesseract import is_traditional_chinese_available

VIEWS = (View(28, 28, 1.0), View(32, 26, 1.3), View(25, 32, 1.0))
# A denser page is read in the first view only, which bounds the time of one image.
MAX_VOTING_NODE_COUNT = 900


@dataclass(frozen=True)
class RecognisedRow:
    nodes: list[Node]
    strip: Strip
    characters: list[Character]


class Recogniser:
    def __init__(self) -> None:
        self._network = RecognitionNetwork()
        self._has_tesseract = is_traditional_chinese_available()

    def read_rows(self, ink: Ink, rows: list[list[Node]], locale: Locale) -> list[RecognisedRow]:
        views = VIEWS if sum(map(len, rows)) <= MAX_VOTING_NODE_COUNT else VIEWS[:1]
        results = [self._read_row(ink, row, views) for row in rows]
        characters = [character for result in results for character in result.characters]
        if not is_traditional_text(characters, locale):
            return results
        if self._has_tesseract:
            reread_han_runs([(result.strip, result.characters) for result in results])
        else:
            for result in results:
                result.characters[:] = map(convert_unconfirmed, result.characters)
        return results

    def _read_row(self, ink: Ink, row: list[Node], views: tuple[View, ...]) -> RecognisedRow:
        strip = compose_strip(ink, row)
        first_reading = self._read_strip(strip, views[0])
        revised_row = revise_row(row, index_by_glyph(first_reading))
        if revised_row != row:
            strip = compose_strip(ink, revised_row)
            first_reading = self._read_strip(strip, views[0])
        readings = [first_reading, *(self._read_strip(strip, view) for view in views[1:])]
        return RecognisedRow(revised_row, strip, combine_readings(readings, strip.cells))

    def _read_strip(self, strip: Strip, view: View) -> list[Character]:
        return decode_frames(self._network.compute_frames(strip.ink, view), strip.cells)
