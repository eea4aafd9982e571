"""The machine-readable maths of an item, from which `stepwell bank check` recomputes its key."""

from enum import StrEnum
from fractions import Fraction

import sympy
from pydantic import Field

from stepwell.schemas import ApiModel
from stepwell.solver import tree
from stepwell.solver.question import read_question
from stepwell.solver.tree import Node

ALTERNATIVE_SEPARATOR = " or "


class CheckKind(StrEnum):
    VALUE = "value"
    RATIO = "ratio"
    SOLUTIONS = "solutions"
    INEQUALITY = "inequality"
    LINE = "line"
    ANTIDERIVATIVE = "antiderivative"
    SIGN = "sign"
    MEAN = "mean"
    MEDIAN = "median"
    MODE = "mode"
    RANGE = "range"


class StatedMath(ApiModel):
    kind: CheckKind
    text: str
    """Statements in keyboard notation, separated by commas."""
    unknown: str | None = None
    """The letter whose value is the key."""
    decimal_place_count: int | None = None
    choices: list[str] = Field(default=[])
    """The item's choices in keyboard notation."""
    sign_words: list[list[str]] = Field(default=[])
    """The correct words, in all languages, for a negative, a zero and a positive value."""


def parse_statements(text: str) -> tuple[Node, ...]:
    # The delimiters stop a leading "(2)" or "12." from being read as a question number.
    return read_question(rf"\({text}\)").statements


def parse_alternatives(answer: str) -> list[tuple[Node, ...]]:
    """Return one tuple for "x = 1, y = 2", and two for "x = 1 or x = 2"."""
    return [parse_statements(text) for text in answer.split(ALTERNATIVE_SEPARATOR)]


def split_assignments(statements: tuple[Node, ...]) -> tuple[list[Node], dict[Node, Node]]:
    """Separate given values, such as `x = 3`, that follow the first statement."""
    others, assignments = [statements[0]], dict[Node, Node]()
    for statement in statements[1:]:
        match statement:
            case tree.Relation((tree.Variable() as name, value), ("=",)) if not tree.get_variables(
                value
            ):
                assignments[name] = value
            case _:
                others.append(statement)
    return others, assignments


def round_half_up(value: sympy.Expr, decimal_place_count: int) -> Fraction:
    scale = 10**decimal_place_count
    return Fraction(int(sympy.sign(value) * sympy.floor(abs(value) * scale + sympy.S.Half)), scale)
