"""Draws a pattern's parameters and fills `<placeholders>` with them."""

import math
import re
from dataclasses import dataclass, field
from fractions import Fraction
from functools import cache
from random import Random

import sympy

from stepwell.bank.checking import evaluate_node
from stepwell.bank.generation.patterns import Pattern
from stepwell.solver.linear_text import format_text
from stepwell.solver.reading.parser import parse_statement
from stepwell.solver.tree import build_number

# An inequality sign is always followed by a space, and a placeholder contains none.
PLACEHOLDER = re.compile(r"<([^<>\s]+)>")
RANGE = re.compile(r"(?P<first>\S+?)\.\.(?P<last>\S+)(?: by (?P<step>\S+))?")
INLINE_MATH = re.compile(r"\$[^$]+\$")
REDUNDANT_NOTATIONS = [
    (re.compile(r"\+ -"), "- "),
    (re.compile(r"- -"), "+ "),
    (re.compile(r"(?<![\d.^/_])1(?=[A-Za-z(])"), ""),
    (re.compile(r"\^(?:1(?![\d.])|\{1\})"), ""),
]


@dataclass
class Parameters:
    """A one-letter name holds a number, and a longer name holds text."""

    numbers: dict[sympy.Symbol, sympy.Rational] = field(default_factory=dict)
    texts: dict[str, str] = field(default_factory=dict)

    def assign_value(self, name: str, source: str) -> None:
        if len(name) == 1:
            self.numbers[sympy.Symbol(name)] = self.evaluate_source(source)
        else:
            self.texts[name] = source

    def evaluate_source(self, source: str) -> sympy.Basic:
        value = compile_source(source).xreplace(self.numbers)
        if value.free_symbols:
            raise ValueError(f"{source!r} uses an undefined parameter")
        return value

    def resolve_placeholder(self, match: re.Match[str]) -> str:
        if match[1] in self.texts:
            return self.texts[match[1]]
        return format_number(self.evaluate_source(match[1]), as_decimal=True)

    def fill_math(self, template: str) -> str:
        """Fill keyboard notation or LaTeX, turning `1x + -3` into `x - 3`."""
        text = PLACEHOLDER.sub(self.resolve_placeholder, template)
        for pattern, replacement in REDUNDANT_NOTATIONS:
            text = pattern.sub(replacement, text)
        return text

    def fill_rich_text(self, template: str) -> str:
        text = INLINE_MATH.sub(lambda match: self.fill_math(match[0]), template)
        return PLACEHOLDER.sub(self.resolve_placeholder, text)


@cache
def compile_source(source: str) -> sympy.Basic:
    return evaluate_node(parse_statement(source))


def format_number(value: sympy.Expr, *, as_decimal: bool) -> str:
    if not value.is_Rational:
        raise ValueError(f"{value} is not a rational number")
    return format_text(build_number(Fraction(value.p, value.q), as_decimal=as_decimal))


def draw_parameters(pattern: Pattern, case: dict[str, str], random: Random) -> Parameters | None:
    """Return None if the drawn values break a condition of `pattern`."""
    parameters = Parameters()
    for name, definition in {**case, **pattern.parameters}.items():
        parameters.assign_value(name, random.choice(list_candidates(definition)))
    meets_conditions = all(map(parameters.evaluate_source, pattern.require)) and all(
        math.gcd(*parameters.evaluate_source(ratio)) == 1 for ratio in pattern.coprime
    )
    return parameters if meets_conditions else None


def list_candidates(definition: str | list[str]) -> list[str]:
    """A range never gives 0, which would leave a term such as `0x` in a prompt."""
    if isinstance(definition, list):
        return definition
    if (match := RANGE.fullmatch(definition)) is None:
        return [definition]
    first, last, step = map(Fraction, match.groups("1"))
    values = (first + index * step for index in range((last - first) // step + 1))
    return [str(value) for value in values if value != 0]
