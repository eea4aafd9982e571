"""The result of reading an image."""

from dataclasses import dataclass
from typing import NamedTuple

LOW_CONFIDENCE_THRESHOLD = 0.7


class Span(NamedTuple):
    """Code-point offsets into a text; `end` is exclusive."""

    start: int
    end: int


@dataclass(frozen=True)
class QuestionReading:
    text: str
    confidence: float
    low_confidence_spans: tuple[Span, ...]


@dataclass(frozen=True)
class Reading(QuestionReading):
    """The whole image. `questions` has one item per numbered question, and none if it is blank."""

    questions: tuple[QuestionReading, ...]
