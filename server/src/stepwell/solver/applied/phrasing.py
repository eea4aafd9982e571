"""Reads a question about measured amounts as a sequence of words and quantities."""

import re
from collections.abc import Collection, Iterator
from dataclasses import dataclass
from fractions import Fraction

from stepwell.solver import tree
from stepwell.solver.applied.units import DEGREE, LETTER_UNITS, PERCENT, UNITS, Unit
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.question import Question
from stepwell.solver.tree import Node

RATIO_SIGN = ":"


@dataclass(frozen=True)
class Quantity:
    amount: Node
    unit: Unit | None = None

    @property
    def value(self) -> Fraction:
        if (value := tree.get_number_value(self.amount)) is None:
            raise UnsupportedQuestionError("An amount is not a plain number")
        return value


@dataclass(frozen=True)
class Phrasing:
    tokens: tuple[str | Quantity, ...]

    @property
    def quantities(self) -> list[Quantity]:
        return [token for token in self.tokens if isinstance(token, Quantity)]

    @property
    def outline(self) -> str:
        """The tokens, with `%` for a percentage and `#` for any other quantity."""
        return " ".join(
            token if isinstance(token, str) else "%" if token.unit == PERCENT else "#"
            for token in self.tokens
        )

    def matches_pattern(self, pattern: str) -> bool:
        return re.fullmatch(pattern, self.outline) is not None


def read_phrasing(question: Question, ignored_concepts: Collection[str]) -> Phrasing:
    """Join each amount to the unit beside it, and drop `ignored_concepts`."""
    tokens: list[str | Quantity] = []
    for token in list_tokens(question):
        match tokens[-1:], token:
            case [str() as name], Quantity(amount, None) if name in UNITS and UNITS[name].is_prefix:
                tokens[-1] = Quantity(amount, UNITS[name])
            case [Quantity(amount, None)], str() as name if name in UNITS:
                tokens[-1] = Quantity(amount, UNITS[name])
            case _:
                tokens.append(token)
    kept_tokens = (
        token
        for index, token in enumerate(tokens)
        if token not in ignored_concepts or is_multiplication(tokens[index - 1 : index + 2])
    )
    return Phrasing(tuple(kept_tokens))


def is_multiplication(tokens: list[str | Quantity]) -> bool:
    """True for "1/2 of 8", which would read as two separate amounts without "of"."""
    match tokens:
        case [Quantity(), "of", Quantity()]:
            return True
    return False


def list_tokens(question: Question) -> Iterator[str | Quantity]:
    for part in question.parts:
        if isinstance(part, str):
            yield part
            continue
        first, *others = part.parts if isinstance(part, tree.Ratio) else (part,)
        yield read_quantity(first)
        for other in others:
            yield from (RATIO_SIGN, read_quantity(other))


def read_quantity(node: Node) -> Quantity:
    match node:
        case tree.Percent(amount):
            return Quantity(amount, PERCENT)
        case tree.Degrees(amount):
            return Quantity(amount, DEGREE)
        case tree.Product((amount, tree.Variable(letter))) if letter in LETTER_UNITS:
            return Quantity(amount, LETTER_UNITS[letter])
    return Quantity(node)


def get_shared_unit(quantities: Collection[Quantity]) -> Unit | None:
    """Return the unit, if any, that all of `quantities` have; decline mixed units."""
    units = {quantity.unit for quantity in quantities}
    if len(units) != 1:
        raise UnsupportedQuestionError("The amounts have different units")
    return units.pop()


def require_positive(quantities: Collection[Quantity]) -> None:
    if any(quantity.value <= 0 for quantity in quantities):
        raise UnsupportedQuestionError("An amount is not positive")
