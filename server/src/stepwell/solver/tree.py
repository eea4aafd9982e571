"""Immutable expression tree that keeps the form in which a student wrote the maths.

Nothing is evaluated or reordered. Brackets are implied by nesting: a `Sum` inside a `Sum` or a
`Product` is printed in brackets. A subtracted term is a `Negation`, and a leading minus sign
applies to the whole term: `-3x` is `Negation(Product((3, x)))`.
"""

from collections.abc import Callable, Iterable, Iterator, Mapping
from dataclasses import dataclass, field
from fractions import Fraction
from typing import Literal

RelationOperator = Literal["=", "<", ">", "≤", "≥", "≠", "≈"]


@dataclass(frozen=True)
class Node:
    pass


@dataclass(frozen=True)
class Number(Node):
    """A non-negative integer or terminating decimal. `build_number` accepts any rational."""

    value: Fraction
    min_decimal_places: int = field(default=0, compare=False)


@dataclass(frozen=True)
class MixedNumber(Node):
    whole: int
    numerator: int
    denominator: int


@dataclass(frozen=True)
class RecurringDecimal(Node):
    """`0.1666…` has prefix "0.1" and period "6". The parser never produces it."""

    prefix: str
    period: str


@dataclass(frozen=True)
class Variable(Node):
    name: str


@dataclass(frozen=True)
class Constant(Node):
    name: Literal["π", "e", "i", "∞"]


@dataclass(frozen=True)
class Sum(Node):
    terms: tuple[Node, ...]


@dataclass(frozen=True)
class Negation(Node):
    operand: Node
    is_bracketed: bool = field(default=False, compare=False)
    """Distinguishes `a + (-b)` from `a - b`."""


@dataclass(frozen=True)
class PlusMinus(Node):
    operand: Node


@dataclass(frozen=True)
class Product(Node):
    factors: tuple[Node, ...]
    is_explicit: bool = field(default=False, compare=False)
    """Print `×` between all factors, including those where juxtaposition is unambiguous."""


@dataclass(frozen=True)
class Quotient(Node):
    """A fraction written with a bar or a slash."""

    numerator: Node
    denominator: Node


@dataclass(frozen=True)
class Division(Node):
    """A division written with `÷`."""

    dividend: Node
    divisor: Node


@dataclass(frozen=True)
class Ratio(Node):
    parts: tuple[Node, ...]


@dataclass(frozen=True)
class Power(Node):
    base: Node
    exponent: Node


@dataclass(frozen=True)
class Root(Node):
    radicand: Node
    index: int = 2


@dataclass(frozen=True)
class Absolute(Node):
    operand: Node


@dataclass(frozen=True)
class Percent(Node):
    operand: Node


@dataclass(frozen=True)
class Degrees(Node):
    operand: Node


@dataclass(frozen=True)
class Logarithm(Node):
    """`log` has base `Number(10)` and `ln` has base `Constant("e")`."""

    argument: Node
    base: Node


@dataclass(frozen=True)
class Function(Node):
    """A trigonometric or hyperbolic function; `name` is one of `FUNCTION_NAMES`."""

    name: str
    argument: Node


@dataclass(frozen=True)
class Application(Node):
    """A function that the question names: `f(x)`, `g'(2)`, or `y'` with no argument."""

    name: str
    argument: Node | None
    derivative_order: int = 0


@dataclass(frozen=True)
class Derivative(Node):
    """`d/dx (operand)`; in `dy/dx` the operand is `Variable("y")`."""

    operand: Node
    variable: Variable
    order: int = 1


@dataclass(frozen=True)
class Integral(Node):
    integrand: Node
    variable: Variable
    lower: Node | None = None
    upper: Node | None = None


@dataclass(frozen=True)
class Point(Node):
    coordinates: tuple[Node, ...]


@dataclass(frozen=True)
class Relation(Node):
    """An equation, an inequality or a chain; `sides` has one more item than `operators`."""

    sides: tuple[Node, ...]
    operators: tuple[RelationOperator, ...]


@dataclass(frozen=True)
class Compound(Node):
    """Several statements printed together. The parser never produces it."""

    items: tuple[Node, ...]
    connective: Literal["and", "or", "list", "system"]


@dataclass(frozen=True)
class Highlight(Node):
    """Marks the part of a formula that a step changed."""

    operand: Node


FUNCTION_NAMES = (
    *("arcsin", "arccos", "arctan", "sinh", "cosh", "tanh"),
    *("sin", "cos", "tan", "sec", "csc", "cot"),
)
ZERO = Number(Fraction(0))
ONE = Number(Fraction(1))
TWO = Number(Fraction(2))
TEN = Number(Fraction(10))
EULER_NUMBER = Constant("e")
IMAGINARY_UNIT = Constant("i")


def get_children(node: Node) -> list[Node]:
    children: list[Node] = []
    for value in vars(node).values():
        if isinstance(value, Node):
            children.append(value)
        elif isinstance(value, tuple) and isinstance(value[0], Node):
            children.extend(value)
    return children


def map_children(node: Node, transform: Callable[[Node], Node]) -> Node:
    """Copy `node` with `transform` applied to each child, in the order of `get_children`."""

    def map_field(value: object) -> object:
        if isinstance(value, tuple):
            return tuple(map(map_field, value))
        return transform(value) if isinstance(value, Node) else value

    return type(node)(*map(map_field, vars(node).values()))


def walk_tree(node: Node) -> Iterator[Node]:
    """Yield `node` and its descendants in pre-order."""
    pending = [node]
    while pending:
        current = pending.pop()
        yield current
        pending.extend(reversed(get_children(current)))


def contains_type(node: Node, *node_types: type[Node]) -> bool:
    return any(isinstance(descendant, node_types) for descendant in walk_tree(node))


def get_variables(*nodes: Node) -> list[Variable]:
    """Return the distinct variables of `nodes` in alphabetical order."""
    variables = {item for node in nodes for item in walk_tree(node) if isinstance(item, Variable)}
    return sorted(variables, key=lambda variable: variable.name)


def substitute_nodes(node: Node, replacements: Mapping[Node, Node]) -> Node:
    if node in replacements:
        return replacements[node]
    return map_children(node, lambda child: substitute_nodes(child, replacements))


def highlight_substitution(node: Node, replacements: Mapping[Node, Node]) -> Node:
    return substitute_nodes(node, {old: Highlight(new) for old, new in replacements.items()})


def remove_highlights(node: Node) -> Node:
    if isinstance(node, Highlight):
        return remove_highlights(node.operand)
    return map_children(node, remove_highlights)


def count_decimal_places(value: Fraction) -> int | None:
    """Return the length of the decimal expansion of `value`, or None if it recurs."""
    candidates = range(value.denominator.bit_length())
    return next((count for count in candidates if 10**count % value.denominator == 0), None)


def build_number(value: Fraction | int, *, as_decimal: bool = False) -> Node:
    """Build a signed integer or reduced fraction; with `as_decimal`, a decimal if it terminates."""
    value = Fraction(value)
    if value < 0:
        return Negation(build_number(-value, as_decimal=as_decimal))
    if value.denominator == 1 or (as_decimal and count_decimal_places(value) is not None):
        return Number(value)
    return Quotient(build_number(value.numerator), build_number(value.denominator))


def get_number_value(node: Node) -> Fraction | None:
    """Return the value of a signed integer, decimal, mixed number or fraction of two integers."""
    match node:
        case Number(value):
            return value
        case MixedNumber(whole, numerator, denominator):
            return whole + Fraction(numerator, denominator)
        case Quotient(Number(dividend), Number(divisor)) if divisor != 0:
            return dividend / divisor if dividend.denominator == divisor.denominator == 1 else None
        case Negation(operand) if not isinstance(operand, Negation):
            magnitude = get_number_value(operand)
            return None if magnitude is None else -magnitude
    return None


def build_sum(terms: Iterable[Node]) -> Node:
    items = tuple(terms) or (ZERO,)
    return Sum(items) if len(items) > 1 else items[0]


def build_product(factors: Iterable[Node], *, is_explicit: bool = False) -> Node:
    items = tuple(factors) or (ONE,)
    return Product(items, is_explicit) if len(items) > 1 else items[0]


def build_equation(*sides: Node) -> Relation:
    operator: RelationOperator = "="
    return Relation(sides, (operator,) * (len(sides) - 1))


def get_terms(node: Node) -> tuple[Node, ...]:
    return node.terms if isinstance(node, Sum) else (node,)


def get_factors(node: Node) -> tuple[Node, ...]:
    return node.factors if isinstance(node, Product) else (node,)


def negate_term(node: Node) -> Node:
    return node.operand if isinstance(node, Negation) else Negation(node)


def build_difference(minuend: Node, subtrahend: Node) -> Node:
    return Sum((minuend, Negation(subtrahend)))
