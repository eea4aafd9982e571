"""Connected components of ink."""

from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np

from stepwell.ocr.geometry import Box, Mask, merge_boxes


@dataclass(frozen=True, eq=False)
class Glyph:
    """One or more connected components. `mask` has the size of `box`."""

    box: Box
    mask: Mask

    @property
    def area(self) -> int:
        return int(np.count_nonzero(self.mask))

    def overlaps_mask(self, page_mask: Mask) -> bool:
        return bool((page_mask[self.box.slices] & self.mask).any())


def find_glyphs(mask: Mask, min_area: int, left: int = 0, top: int = 0) -> list[Glyph]:
    """Return the components of `mask`, whose origin is at (`left`, `top`) on the page."""
    _, labels, statistics, _ = cv2.connectedComponentsWithStats(mask.astype(np.uint8))
    glyphs = []
    for label, (x, y, width, height, area) in enumerate(statistics.tolist()):
        if label > 0 and area >= min_area:
            box = Box(x, y, x + width, y + height)
            glyphs.append(Glyph(box.add_offset(left, top), labels[box.slices] == label))
    return glyphs


def merge_glyphs(glyphs: Sequence[Glyph]) -> Glyph:
    box = merge_boxes(glyph.box for glyph in glyphs)
    mask = np.zeros((box.height, box.width), bool)
    for glyph in glyphs:
        mask[glyph.box.add_offset(-box.left, -box.top).slices] |= glyph.mask
    return Glyph(box, mask)
