"""What a homoglyph rule knows about the surroundings of one character."""

import re
from dataclasses import dataclass

from stepwell.ocr.characters import Cell, is_han


@dataclass(frozen=True)
class Context:
    """`before` and `after` hold nearby text, with a space at each word gap.

    `relative_height` is the height of the glyph over that of the digits in its line.
    """

    cell: Cell
    before: str
    after: str
    relative_height: float

    def is_after(self, pattern: str) -> bool:
        return re.search(f"(?:{pattern})$", self.before) is not None

    def is_before(self, pattern: str) -> bool:
        return re.match(pattern, self.after) is not None

    def is_between(self, before_pattern: str, after_pattern: str) -> bool:
        return self.is_after(before_pattern) and self.is_before(after_pattern)

    def is_beside(self, pattern: str) -> bool:
        return self.is_after(pattern) or self.is_before(pattern)

    @property
    def is_in_word(self) -> bool:
        return self.is_beside("[a-z]{2}") or self.is_between("[A-Za-z]", "[a-z]")

    @property
    def is_near_han(self) -> bool:
        return any(map(is_han, self.before + self.after))
