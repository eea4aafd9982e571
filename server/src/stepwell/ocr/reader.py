"""Entry point of the OCR package."""

from statistics import fmean

from PIL import Image

from stepwell.locales import Locale
from stepwell.ocr.characters import DOUBTFUL_CONFIDENCE, index_by_glyph
from stepwell.ocr.geometry import Mask
from stepwell.ocr.layout.analysis import analyse_layout
from stepwell.ocr.layout.nodes import compute_bounds
from stepwell.ocr.page.clutter import TextDetector
from stepwell.ocr.page.normalisation import normalise_page
from stepwell.ocr.reading import Reading
from stepwell.ocr.recognition.recogniser import RecognisedRow, Recogniser
from stepwell.ocr.text.assembly import assemble_reading
from stepwell.ocr.text.lines import Line
from stepwell.ocr.text.notation import write_row

BLANK_READING = Reading(text="", confidence=0.0, low_confidence_spans=(), questions=())
# The grain of a desk decodes as characters too, but with a lower mean confidence than this.
MIN_TEXT_CONFIDENCE = 0.55


class QuestionReader:
    """Loads the bundled models once. `read_image` may be called from several threads."""

    def __init__(self) -> None:
        self._detector = TextDetector()
        self._recogniser = Recogniser()

    def read_image(self, image: Image.Image, locale: Locale) -> Reading:
        """`locale` decides between the Chinese scripts only when the photo does not."""
        page = normalise_page(image, self._detector)
        if page is None:
            return BLANK_READING
        layout = analyse_layout(page)
        nodes = [segment.nodes for segment in layout.segments]
        rows = self._recogniser.read_rows(page.ink, nodes, locale)
        lines = [
            _build_line(row, segment.row_index, page.border)
            for segment, row in zip(layout.segments, rows, strict=True)
            if row.characters
        ]
        if not any(map(_is_text, lines)):
            return BLANK_READING
        # Ink that was left unread, such as a figure, may be part of the question.
        has_unread_ink = page.has_clutter or layout.is_doubtful
        return assemble_reading(lines, DOUBTFUL_CONFIDENCE if has_unread_ink else 1.0)


def _build_line(row: RecognisedRow, row_index: int, border: Mask) -> Line:
    for character in row.characters:
        if character.cell and character.cell.glyph.overlaps_mask(border):
            character.mark_doubtful()
    characters = write_row(row.nodes, index_by_glyph(row.characters))
    return Line(characters, compute_bounds(row.nodes), row_index)


def _is_text(line: Line) -> bool:
    mean_confidence = fmean(character.confidence for character in line.characters)
    return (
        len(line.text) > 1
        and any(map(str.isalnum, line.text))
        and mean_confidence >= MIN_TEXT_CONFIDENCE
    )
