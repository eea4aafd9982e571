"""A recognised character with its alternatives and the geometry of its glyph."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass

from stepwell.ocr.glyphs import Glyph

DOUBTFUL_CONFIDENCE = 0.5
# The range of Chinese characters, for a regular-expression character class.
HAN = "\u3400-\u9fff"


@dataclass(frozen=True, eq=False)
class Cell:
    """A glyph in a strip. Lengths are in capital heights, and heights are above the baseline."""

    glyph: Glyph
    left: float
    right: float
    bottom: float
    top: float
    gap_before: float

    @property
    def centre(self) -> float:
        return (self.left + self.right) / 2

    @property
    def width(self) -> float:
        return self.right - self.left

    @property
    def height(self) -> float:
        return self.top - self.bottom


@dataclass(eq=False)
class Character:
    """`candidates` maps each alternative to its probability. Inserted notation has no `cell`."""

    candidates: dict[str, float]
    cell: Cell | None = None
    position: float = 0.0
    gap_before: float = 0.0
    follows_space: bool = False
    max_confidence: float = 1.0

    @property
    def text(self) -> str:
        return max(self.candidates, key=self.candidates.__getitem__)

    @property
    def confidence(self) -> float:
        return min(self.max_confidence, max(self.candidates.values()))

    def mark_doubtful(self) -> None:
        self.max_confidence = min(self.max_confidence, DOUBTFUL_CONFIDENCE)

    def set_text(self, text: str) -> None:
        self.candidates = {text: 1.0}

    def merge_candidates(self, sources: Iterable[str], target: str) -> None:
        """Move the probability of each of `sources` to `target`."""
        total = sum(self.candidates.pop(text, 0.0) for text in {*sources, target})
        self.candidates[target] = total

    def weigh_candidates(self, get_weight: Callable[[str], float]) -> None:
        """Multiply the candidates by a prior, keeping their total probability."""
        weighted = {text: value * get_weight(text) for text, value in self.candidates.items()}
        scale = sum(self.candidates.values()) / sum(weighted.values())
        self.candidates = {text: value * scale for text, value in weighted.items()}


CharactersByGlyph = defaultdict[Glyph, list[Character]]


def index_by_glyph(characters: list[Character]) -> CharactersByGlyph:
    by_glyph: CharactersByGlyph = defaultdict(list)
    for character in characters:
        if character.cell:
            by_glyph[character.cell.glyph].append(character)
    return by_glyph


def build_characters(text: str) -> list[Character]:
    return [Character({symbol: 1.0}) for symbol in text]


def join_text(characters: Iterable[Character]) -> str:
    return "".join(character.text for character in characters)


def is_han(text: str) -> bool:
    return HAN[0] <= text <= HAN[-1]
