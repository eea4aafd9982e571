"""A term as a coefficient times powers of bases, and its written forms."""

import math
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field, replace
from fractions import Fraction
from typing import TypeAlias

from sympy import integer_nthroot

from stepwell.solver import tree
from stepwell.solver.linear_text import format_text
from stepwell.solver.tree import Node

Powers: TypeAlias = tuple[tuple[Node, Fraction], ...]
BASE_TYPES = (tree.Variable, tree.Constant, tree.Absolute, tree.Function, tree.Logarithm)


@dataclass(frozen=True)
class Term:
    coefficient: Fraction
    powers: Powers = ()
    """(base, non-zero exponent) pairs in writing order. Like terms have equal `powers`."""
    is_decimal: bool = field(default=False, compare=False)

    def __mul__(self, other: "Term") -> "Term":
        return Term(
            self.coefficient * other.coefficient,
            collect_powers(self.powers + other.powers),
            self.is_decimal or other.is_decimal,
        )

    def __pow__(self, exponent: int) -> "Term":
        powers = collect_powers((base, own * exponent) for base, own in self.powers)
        return Term(self.coefficient**exponent, powers, self.is_decimal)

    def __truediv__(self, other: "Term") -> "Term":
        return self * other**-1

    def __neg__(self) -> "Term":
        return self.scale_coefficient(-1)

    def __abs__(self) -> "Term":
        return -self if self.coefficient < 0 else self

    def scale_coefficient(self, factor: Fraction | int) -> "Term":
        return replace(self, coefficient=self.coefficient * factor)

    @property
    def degree(self) -> Fraction:
        exponents = (exponent for base, exponent in self.powers if isinstance(base, tree.Variable))
        return sum(exponents, Fraction(0))


UNIT_TERM = Term(Fraction(1))


def collect_powers(powers: Iterable[tuple[Node, Fraction]]) -> Powers:
    exponents: dict[Node, Fraction] = {}
    for base, exponent in powers:
        exponents[base] = exponents.get(base, 0) + exponent
    bases = sorted((base for base in exponents if exponents[base]), key=rank_base)
    return tuple((base, exponents[base]) for base in bases)


def rank_base(base: Node) -> tuple[int, str]:
    """Writing order: π, letters, functions, roots, i."""
    if isinstance(base, tree.Constant):
        return {"π": 0, "i": 4}.get(base.name, 1), base.name
    rank = {tree.Variable: 1, tree.Absolute: 1, tree.Root: 3}.get(type(base), 2)
    return rank, format_text(base).strip("|")


def is_decimal_number(node: Node) -> bool:
    magnitude = node.operand if isinstance(node, tree.Negation) else node
    return isinstance(magnitude, tree.Number) and magnitude.value.denominator != 1


def read_term(node: Node) -> Term | None:
    """Multiply out a product or quotient of numbers and powers; return None for anything else."""
    if (value := tree.get_number_value(node)) is not None:
        return Term(value, (), is_decimal_number(node))
    match node:
        case tree.Negation(operand):
            return -term if (term := read_term(operand)) else None
        case tree.Product(factors):
            return math.prod(terms, start=UNIT_TERM) if (terms := read_terms(factors)) else None
        case tree.Quotient(numerator, denominator):
            terms = read_terms((numerator, denominator))
            return terms[0] / terms[1] if terms and terms[1].coefficient else None
    return Term(Fraction(1), (power,)) if (power := read_power(node)) else None


def read_terms(nodes: Iterable[Node]) -> list[Term] | None:
    terms = []
    for node in nodes:
        if (term := read_term(node)) is None:
            return None
        terms.append(term)
    return terms


def read_power(node: Node) -> tuple[Node, Fraction] | None:
    if isinstance(node, tree.Power):
        exponent = tree.get_number_value(node.exponent)
        if exponent is None:
            return (node, Fraction(1)) if tree.get_variables(node.exponent) else None
        return (node.base, exponent) if exponent and isinstance(node.base, BASE_TYPES) else None
    return (node, Fraction(1)) if isinstance(node, (*BASE_TYPES, tree.Root)) else None


def build_power(base: Node, exponent: Fraction | int) -> Node:
    if isinstance(base, tree.Absolute) and exponent % 2 == 0:
        base = base.operand
    return base if exponent == 1 else tree.Power(base, tree.build_number(exponent))


def build_term(term: Term) -> Node:
    """Write the coefficient in front, as in `(2/3)x^-1`; a surd goes over a bar, as in `2√3/3`."""
    if term.coefficient <= 0:
        return tree.Negation(build_term(-term)) if term.coefficient else tree.ZERO
    has_root = any(isinstance(base, tree.Root) for base, _ in term.powers)
    if has_root and not term.is_decimal and split_fraction(term)[1] != UNIT_TERM:
        return build_fraction(term)
    coefficient = tree.build_number(term.coefficient, as_decimal=term.is_decimal)
    powers = [build_power(*power) for power in term.powers]
    return tree.build_product(powers if term.coefficient == 1 else [coefficient, *powers])


def build_fraction(term: Term) -> Node:
    """Write `term` with integer coefficients and positive exponents, as in `2/(3x)`."""
    if term.coefficient <= 0:
        return tree.Negation(build_fraction(-term)) if term.coefficient else tree.ZERO
    numerator, denominator = map(build_term, split_fraction(term))
    return numerator if denominator == tree.ONE else tree.Quotient(numerator, denominator)


def build_term_sum(terms: Iterable[Term]) -> Node:
    return tree.build_sum(build_term(term) for term in terms if term.coefficient)


def split_fraction(term: Term) -> tuple[Term, Term]:
    above = tuple((base, exponent) for base, exponent in term.powers if exponent > 0)
    below = tuple((base, -exponent) for base, exponent in term.powers if exponent < 0)
    numerator, denominator = map(Fraction, term.coefficient.as_integer_ratio())
    return Term(numerator, above), Term(denominator, below)


def merge_roots(term: Term) -> Term:
    """√a·√b  ->  √(ab), and √a·√a  ->  a"""
    merged = replace(term, powers=())
    radicands: dict[int, Term] = {}
    for base, exponent in term.powers:
        if isinstance(base, tree.Root) and exponent > 0 and (radicand := read_term(base.radicand)):
            whole_count, remainder = divmod(int(exponent), base.index)
            merged *= radicand**whole_count
            if remainder:
                radicands[base.index] = radicands.get(base.index, UNIT_TERM) * radicand**remainder
        else:
            merged *= Term(Fraction(1), ((base, exponent),))
    roots = (tree.Root(build_term(radicand), index) for index, radicand in radicands.items())
    return merged * Term(Fraction(1), tuple((root, Fraction(1)) for root in roots))


def find_common_factor(terms: Sequence[Term]) -> Term:
    """Return the positive highest common factor; its coefficient is 1 unless all are integers."""
    are_integers = all(term.coefficient.denominator == 1 for term in terms)
    coefficient = math.gcd(*(term.coefficient.numerator for term in terms)) if are_integers else 1
    powers = (
        (base, min(dict(term.powers).get(base, Fraction(0)) for term in terms))
        for base, _ in terms[0].powers
    )
    return Term(Fraction(coefficient or 1), tuple(power for power in powers if power[1] > 0))


def find_exact_root(term: Term, index: int) -> Term | None:
    """Return the term whose `index`-th power is `term`, if it has integer exponents."""
    if term.coefficient < 0:
        root = find_exact_root(-term, index) if index % 2 == 1 else None
        return -root if root else None
    parts = (int(integer_nthroot(part, index)[0]) for part in term.coefficient.as_integer_ratio())
    coefficient = Fraction(*parts)
    if coefficient**index != term.coefficient or any(power % index for _, power in term.powers):
        return None
    powers = tuple((base, exponent / index) for base, exponent in term.powers)
    return Term(coefficient, powers, term.is_decimal)


def build_multiple(term: Term, *brackets: Node) -> Node:
    """Write `term` times `brackets`, as in `-3x(x + 1)`."""
    if term.coefficient < 0:
        return tree.Negation(build_multiple(-term, *brackets))
    factors = (factor for factor in tree.get_factors(build_term(term)) if factor != tree.ONE)
    return tree.build_product((*factors, *brackets))


def add_like_terms(terms: Iterable[Term]) -> list[Term]:
    """Return the total, which may be zero, of each group of like terms, in standard order."""
    totals: dict[Powers, Term] = {}
    for term in terms:
        total = totals.get(term.powers, Term(Fraction(0)))
        is_decimal = total.is_decimal or term.is_decimal
        totals[term.powers] = Term(total.coefficient + term.coefficient, term.powers, is_decimal)
    bases = (base for powers in totals for base, _ in powers)
    variables = list(dict.fromkeys(base for base in bases if isinstance(base, tree.Variable)))

    def rank_term(term: Term) -> tuple[Fraction | int, ...]:
        exponents = dict(term.powers)
        is_constant = not tree.get_variables(*exponents)
        letter_order = (-exponents.get(variable, 0) for variable in variables)
        is_imaginary = tree.IMAGINARY_UNIT in exponents
        return -term.degree, *letter_order, is_constant, is_imaginary, len(exponents)

    return sorted(totals.values(), key=rank_term)
