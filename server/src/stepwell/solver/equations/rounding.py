"""Reads a rounding instruction and rounds a root half away from zero."""

from dataclasses import dataclass
from fractions import Fraction
from itertools import pairwise

from stepwell.solver import tree
from stepwell.solver.equations.truth import evaluate_constant
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.numeric import CONTEXT
from stepwell.solver.question import Question
from stepwell.solver.solution import Phrase
from stepwell.solver.tree import Node, Number

DIGIT_COUNTS = range(1, 11)
NAMED_PLACE_COUNTS = {"tenths": 1, "hundredths": 2, "thousandths": 3}
DIGIT_KINDS = ("decimal_places", "significant_figures")
ROUNDING_CONCEPTS = frozenset({"rounding", *DIGIT_KINDS, *NAMED_PLACE_COUNTS})


@dataclass(frozen=True)
class Rounding:
    digit_count: int
    digit_kind: str = "decimal_places"

    def describe_precision(self) -> Phrase:
        return Phrase(f"equations.{self.digit_kind}", {"count": str(self.digit_count)})


DEFAULT_ROUNDING = Rounding(5, "significant_figures")


def extract_rounding(question: Question) -> tuple[Question, Rounding | None]:
    """Return `question` without the number of digits, and the rounding that it asks for."""
    for number, concept in pairwise(question.parts):
        if concept in DIGIT_KINDS and isinstance(number, Number) and number.value in DIGIT_COUNTS:
            parts = tuple(part for part in question.parts if part is not number)
            return Question(parts), Rounding(int(number.value), str(concept))
    for concept, place_count in NAMED_PLACE_COUNTS.items():
        if concept in question.concepts:
            return question, Rounding(place_count)
    if question.concepts & ROUNDING_CONCEPTS:
        raise UnsupportedQuestionError("The rounding instruction has no number of digits")
    return question, DEFAULT_ROUNDING if "as decimal" in question.outline else None


def round_root(root: Node, rounding: Rounding) -> Node:
    value = tree.get_number_value(root) or evaluate_constant(root)
    place_count = rounding.digit_count
    if rounding.digit_kind == "significant_figures" and value:
        place_count -= int(CONTEXT.floor(CONTEXT.log10(CONTEXT.convert(abs(value))))) + 1
    scale = Fraction(10) ** place_count
    unit_count = int(2 * abs(value) * scale.numerator / scale.denominator + 1) // 2
    magnitude = Number(unit_count / scale, max(place_count, 0))
    return tree.Negation(magnitude) if value < 0 and unit_count else magnitude
