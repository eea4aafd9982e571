"""Array types, bounding boxes and the unit of length that all stages share."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any

from numpy.typing import NDArray

# OpenCV's stubs do not preserve dtypes, so these aliases only document them.
Ink = NDArray[Any]  # float32, from 0 (paper) to 1 (a full stroke)
Mask = NDArray[Any]  # bool

# Height in pixels of a digit or a capital letter on a normalised page.
GLYPH_HEIGHT = 36


@dataclass(frozen=True)
class Box:
    """Pixel bounds; `right` and `bottom` are exclusive."""

    left: int
    top: int
    right: int
    bottom: int

    @property
    def width(self) -> int:
        return self.right - self.left

    @property
    def height(self) -> int:
        return self.bottom - self.top

    @property
    def centre_x(self) -> float:
        return (self.left + self.right) / 2

    @property
    def centre_y(self) -> float:
        return (self.top + self.bottom) / 2

    @property
    def slices(self) -> tuple[slice, slice]:
        return slice(self.top, self.bottom), slice(self.left, self.right)

    def measure_horizontal_gap(self, other: "Box") -> int:
        """Return the horizontal distance to `other`, negative if the ranges overlap."""
        return max(self.left, other.left) - min(self.right, other.right)

    def measure_vertical_gap(self, other: "Box") -> int:
        """Return the vertical distance to `other`, negative if the ranges overlap."""
        return max(self.top, other.top) - min(self.bottom, other.bottom)

    def add_margin(self, margin: int) -> "Box":
        left, top = max(0, self.left - margin), max(0, self.top - margin)
        return Box(left, top, self.right + margin, self.bottom + margin)

    def add_offset(self, x: int, y: int) -> "Box":
        return Box(self.left + x, self.top + y, self.right + x, self.bottom + y)


def merge_boxes(boxes: Iterable[Box]) -> Box:
    lefts, tops, rights, bottoms = zip(
        *((box.left, box.top, box.right, box.bottom) for box in boxes), strict=True
    )
    return Box(min(lefts), min(tops), max(rights), max(bottoms))
