"""Reads a rounding instruction, such as "to 2 decimal places", and applies it."""

import math
from dataclasses import dataclass, replace
from fractions import Fraction

from stepwell.solver import tree
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.numeric import evaluate_numerically
from stepwell.solver.question import Question
from stepwell.solver.tree import Node

MAX_DIGIT_COUNT = 10
# Fewer digits than the evaluation keeps, so that a computed 2.5 is exactly 2.5 and rounds up.
EXACT_PLACE_COUNT = 50
NAMED_PLACE_COUNTS = {"nearest_whole": 0, "tenths": 1, "hundredths": 2, "thousandths": 3}
COUNTED_CONCEPTS = ("decimal_places", "significant_figures")
ROUNDING_CONCEPTS = frozenset({"rounding", *COUNTED_CONCEPTS, *NAMED_PLACE_COUNTS})


@dataclass(frozen=True)
class Rounding:
    digit_count: int
    counts_significant_figures: bool = False

    def round_node(self, node: Node) -> Node:
        """Round a real constant half away from zero, keeping trailing zeros."""
        if (number := evaluate_numerically(node, {})) is None or number.imag:
            raise UnsupportedQuestionError("The value to round is undefined or not real")
        value = round(Fraction(str(number.real)), EXACT_PLACE_COUNT)
        place_count = self.digit_count
        if self.counts_significant_figures and value:
            place_count -= math.floor(math.log10(abs(value))) + 1
        scale = Fraction(10) ** place_count
        digits = math.floor(abs(value) * scale + Fraction(1, 2))
        # A carry adds a leading digit: 9.99 to 2 significant figures is 10, not 10.0.
        if self.counts_significant_figures and digits == 10**self.digit_count:
            place_count -= 1
        magnitude = tree.Number(digits / scale, place_count)
        return tree.Negation(magnitude) if value < 0 and magnitude.value else magnitude


def extract_rounding(question: Question) -> tuple[Question, Rounding | None]:
    """Return `question` without its rounding instruction, and the instruction if there is one."""
    if question.concepts.isdisjoint(ROUNDING_CONCEPTS):
        return question, None
    parts: list[str | Node] = []
    roundings: set[Rounding] = set()
    for part in (part for part in question.parts if part != "rounding"):
        if not isinstance(part, str) or part not in ROUNDING_CONCEPTS:
            parts.append(part)
            continue
        count = NAMED_PLACE_COUNTS[part] if part in NAMED_PLACE_COUNTS else pop_digit_count(parts)
        roundings.add(Rounding(count, part == "significant_figures"))
        if parts[-1:] == ["to"]:
            parts.pop()
    if len(roundings) != 1:
        raise UnsupportedQuestionError("The question does not state exactly one precision")
    return replace(question, parts=tuple(parts)), roundings.pop()


def pop_digit_count(parts: list[str | Node]) -> int:
    number = parts.pop() if parts else None
    if not isinstance(number, tree.Number) or number.value not in range(1, MAX_DIGIT_COUNT + 1):
        raise UnsupportedQuestionError(f"The digit count is not in 1..{MAX_DIGIT_COUNT}")
    return int(number.value)
