"""Finds the text in a photo that also shows a desk, a pattern or a picture."""

import cv2
import numpy as np
from cv2.typing import MatLike

from stepwell.ocr.geometry import Ink, Mask
from stepwell.ocr.glyphs import find_glyphs
from stepwell.ocr.model_files import DETECTION_MODEL_PATH, load_model

INPUT_STRIDE = 32
MIN_TEXT_PROBABILITY = 0.3
MIN_LINE_PROBABILITY = 0.8
# The detector misses isolated glyphs, so it is trusted only when much ink is far from any text.
MIN_CLUTTER_RATIO = 0.35


class TextDetector:
    def __init__(self) -> None:
        self._session = load_model(DETECTION_MODEL_PATH)

    def find_text_area(self, grey: MatLike) -> Mask:
        """Return the lines of text in `grey`, with room around them for fractions and labels."""
        size = [max(1, round(edge / INPUT_STRIDE)) * INPUT_STRIDE for edge in grey.shape[::-1]]
        pixels = cv2.resize(grey, size).astype(np.float32) / 127.5 - 1
        output = self._session.run(None, {"x": np.tile(pixels, (1, 3, 1, 1))})[0][0, 0]
        probabilities = cv2.resize(output, grey.shape[::-1])
        area = np.zeros(grey.shape, bool)
        for line in find_glyphs(probabilities > MIN_TEXT_PROBABILITY, min_area=40):
            if probabilities[line.box.slices][line.mask].mean() >= MIN_LINE_PROBABILITY:
                thickness = line.area / line.box.width
                area[line.box.add_margin(round(3 * thickness)).slices] = True
        return area


def is_cluttered(ink: Ink, text_area: Mask) -> bool:
    strokes = ink > 0.5
    return bool((strokes & ~text_area).sum() > MIN_CLUTTER_RATIO * strokes.sum())
