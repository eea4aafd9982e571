"""Reads a plainly stated figure: its shape, the given measurements and the requested one."""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise

from stepwell.solver import tree
from stepwell.solver.applied.phrasing import Quantity, get_shared_unit, read_phrasing, read_quantity
from stepwell.solver.applied.units import DEGREE, LENGTH_DIMENSIONS, LETTER_UNITS, UNITS, Unit
from stepwell.solver.equations.truth import evaluate_constant
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.question import Question
from stepwell.solver.tree import Node

PI = tree.Constant("π")
SHAPES = frozenset(
    {"right_triangle", "triangle", "rectangle", "square", "circle", "parallelogram", "trapezium"}
)
SIDES = frozenset({"side", "base", "leg", "hypotenuse", "opposite_side", "adjacent_side"})
EXTENTS = frozenset({"length", "width", "height", "radius", "diameter"})
MEASUREMENTS = SIDES | EXTENTS | {"area", "perimeter", "angle"}
# English puts these words after the amount: "8 cm long".
TRAILING_MEASUREMENTS = {"long": "length", "wide": "width", "high": "height"}
IGNORED_CONCEPTS = frozenset({"calculate", "solve", "has"})
IGNORED_WORDS = IGNORED_CONCEPTS | {"what", "is", "of", "and", "when", "for"}
LETTER_MEASUREMENTS = {
    "right_triangle": {"a": "leg", "b": "leg", "c": "hypotenuse"},
    "rectangle": {"l": "length", "w": "width"},
    "circle": {"r": "radius", "d": "diameter"},
    "triangle": {"b": "base", "h": "height"},
    "parallelogram": {"b": "base", "h": "height"},
}
MAX_PI_ERROR = 0.15
# Every figure within these lengths fits the coordinates of a diagram.
MIN_LENGTH = 1e-6
MAX_LENGTH = 500_000

Token = str | Quantity


@dataclass(frozen=True)
class Figure:
    shape: str
    givens: tuple[tuple[str, Quantity], ...]
    target: str
    unit: Unit | None
    pi_value: Node
    labels: tuple[str, ...] = ()
    """The question's own names, such as "AB", for the givens and then for the target."""
    vertex_names: str = ""
    """The letters of a named triangle, starting with its right angle."""

    def order_vertices(self, base_label: str) -> list[str]:
        """Return the right angle's letter, then the other letter in `base_label`, then the last."""
        acute_names = sorted(self.vertex_names[1:], key=lambda name: name not in base_label)
        return [*self.vertex_names[:1], *acute_names]

    @property
    def given_names(self) -> tuple[str, ...]:
        return tuple(name for name, _ in self.givens)

    @property
    def amounts(self) -> list[Node]:
        return [quantity.amount for _, quantity in self.givens]


def read_figure(question: Question) -> Figure:
    """Return the figure with its givens in alphabetical order, or decline the question."""
    parts, pi_value = extract_pi_value(question)
    tokens = list(read_phrasing(Question(parts), IGNORED_WORDS | SHAPES).tokens)
    shape = identify_shape(question.concepts)
    answer_units = [UNITS[token] for token in tokens if isinstance(token, str) and token in UNITS]
    tokens = [token for token in tokens if token not in UNITS]
    givens, targets = pair_measurements(normalize_tokens(list(expand_letters(tokens, shape))))
    if len(targets) != 1:
        raise UnsupportedQuestionError("The question does not ask for exactly one measurement")
    unit = check_lengths([quantity for name, quantity in givens if name != "angle"])
    expected_symbol = get_answer_unit(targets[0], unit or Unit("", "")).symbol
    if any(answer_unit.symbol != expected_symbol for answer_unit in answer_units):
        raise UnsupportedQuestionError("The answer is requested in another unit")
    givens.sort(key=lambda given: given[0])
    return Figure(shape, tuple(givens), targets[0], unit, pi_value)


def get_answer_unit(target: str, length_unit: Unit) -> Unit:
    if target == "area":
        return Unit(f"{length_unit.symbol}²", "area")
    return DEGREE if target == "angle" else length_unit


def identify_shape(concepts: frozenset[str]) -> str:
    shapes = concepts & SHAPES
    if concepts & {"right_triangle", "hypotenuse"}:
        shapes = shapes - {"triangle"} | {"right_triangle"}
    if len(shapes) != 1:
        raise UnsupportedQuestionError("The question does not name exactly one shape")
    return next(iter(shapes))


def extract_pi_value(question: Question) -> tuple[tuple[str | Node, ...], Node]:
    """Remove "π = 3.14", "3.14 for π" or "in terms of π", and return the value to use for π."""
    for index in range(len(question.parts)):
        match question.parts[index:]:
            case (
                (tree.Relation((tree.Constant("π"), value), ("=" | "≈",)), *remainder)
                | (tree.Constant("π"), "is" | "as", Node() as value, *remainder)
                | (Node() as value, "for", tree.Constant("π"), *remainder)
            ) if abs((tree.get_number_value(value) or 0) - math.pi) < MAX_PI_ERROR:
                return (*question.parts[:index], *remainder), value
            case ("in_terms_of", tree.Constant("π"), *remainder):
                return (*question.parts[:index], *remainder), PI
    return question.parts, PI


def expand_letters(tokens: list[Token], shape: str) -> Iterator[Token]:
    """`r = 5`  ->  radius 5. A letter after a measurement, as in "side x", only names it."""
    names = LETTER_MEASUREMENTS.get(shape, {})
    for previous, token in pairwise(["", *tokens]):
        match token:
            case Quantity(tree.Relation((tree.Variable(letter), value), ("=",)), unit):
                values = [Quantity(value, unit) if unit else read_quantity(value)]
            case Quantity(tree.Variable(letter), None) if letter not in LETTER_UNITS:
                values = []
            case _:
                yield token
                continue
        if previous not in MEASUREMENTS or (values and previous == "side"):
            if letter not in names:
                raise UnsupportedQuestionError("A letter names no known measurement")
            yield names[letter]
        yield from values


def normalize_tokens(tokens: list[Token]) -> list[Token]:
    """Put each measurement's name directly in front of its amounts."""
    result: list[Token] = []
    for token in tokens:
        match result[-2:], token:
            case [str() as name, Quantity()], "long" if name in SIDES:
                pass
            case [*_, Quantity()], str() as word if word in TRAILING_MEASUREMENTS:
                result.insert(-1, TRAILING_MEASUREMENTS[word])
            case [*_, Quantity()], "by":
                result[-1:] = ["length", result[-1], "width"]
            case _:
                result.append(token)
    return result


def pair_measurements(tokens: list[Token]) -> tuple[list[tuple[str, Quantity]], list[str]]:
    """Return the (measurement, amount) pairs, and the measurements that have no amount."""
    # An amount in degrees is an angle wherever it stands: "the side opposite the 60° angle is 6".
    angles = [token for token in tokens if isinstance(token, Quantity) and token.unit == DEGREE]
    tokens = [token for token in tokens if not angles or token not in ("angle", *angles)]
    givens = [("angle", angle) for angle in angles]
    targets: list[str] = []
    name = ""
    for token, following in pairwise([*tokens, ""]):
        if isinstance(token, Quantity):
            givens.append((name, token))
        elif isinstance(following, Quantity):
            name = token
        else:
            targets.append(token)
    return givens, targets


def is_length(amount: Node) -> bool:
    if tree.contains_type(amount, tree.Variable, tree.Ratio, tree.Percent):
        return False
    return bool(MIN_LENGTH <= evaluate_constant(amount) <= MAX_LENGTH)


def check_lengths(lengths: list[Quantity]) -> Unit | None:
    """Return the shared unit of `lengths`, which must be positive constants."""
    if not all(is_length(length.amount) for length in lengths):
        raise UnsupportedQuestionError(f"A length is not a number in {MIN_LENGTH}..{MAX_LENGTH}")
    unit = get_shared_unit(lengths)
    if unit is not None and unit.dimension not in LENGTH_DIMENSIONS:
        raise UnsupportedQuestionError("A length has a unit of another dimension")
    return unit
