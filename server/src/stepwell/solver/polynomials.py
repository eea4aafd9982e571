"""Exact polynomial arithmetic on trees, through SymPy's sparse polynomial rings."""

import math
from collections import Counter
from collections.abc import Iterable
from dataclasses import dataclass, field
from fractions import Fraction
from functools import lru_cache

import sympy
from sympy.polys.rings import PolyElement, PolyRing

from stepwell.solver import tree
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.terms import (
    UNIT_TERM,
    Term,
    add_like_terms,
    build_multiple,
    build_power,
    build_term_sum,
    collect_powers,
    find_common_factor,
    read_term,
)
from stepwell.solver.tree import Node

MAX_DEGREE = 40
MAX_VARIABLE_COUNT = 6
MAX_POWER_TERM_COUNT = 200


@dataclass(frozen=True)
class FactoredForm:
    """A term times brackets with their multiplicities."""

    term: Term
    brackets: Counter[Node] = field(default_factory=Counter)

    def __mul__(self, other: "FactoredForm") -> "FactoredForm":
        return FactoredForm(self.term * other.term, self.brackets + other.brackets)

    def __truediv__(self, divisor: "FactoredForm") -> "FactoredForm":
        return FactoredForm(self.term / divisor.term, self.brackets - divisor.brackets)

    def find_common_factor(self, other: "FactoredForm") -> "FactoredForm":
        term = find_common_factor((self.term, other.term))
        return FactoredForm(term, self.brackets & other.brackets)

    def find_common_multiple(self, other: "FactoredForm") -> "FactoredForm":
        multiple = self * other / self.find_common_factor(other)
        return FactoredForm(abs(multiple.term), multiple.brackets)

    def build_node(self) -> Node:
        powers = (build_power(*item) for item in self.brackets.items())
        return build_multiple(self.term, *powers) if self.term.coefficient else tree.ZERO


UNIT_FORM = FactoredForm(UNIT_TERM)


def multiply_forms(forms: Iterable[FactoredForm]) -> FactoredForm:
    return math.prod(forms, start=UNIT_FORM)


def is_rational_function(node: Node) -> bool:
    """Return whether `node` has only numbers, letters, the four operations and integer powers."""
    if isinstance(node, tree.Power):
        exponent = tree.get_number_value(node.exponent)
        is_integer = exponent is not None and exponent.denominator == 1
        return is_integer and is_rational_function(node.base)
    if isinstance(node, tree.Sum | tree.Negation | tree.Product | tree.Quotient | tree.Division):
        return all(map(is_rational_function, tree.get_children(node)))
    return isinstance(node, tree.Number | tree.Variable)


def is_polynomial(node: Node) -> bool:
    """Return whether `node` is a polynomial that is written without any division."""
    return is_rational_function(node) and not list_divisors(node)


def list_divisors(node: Node) -> list[Node]:
    divisors = []
    for item in tree.walk_tree(node):
        match item:
            case tree.Quotient(_, divisor) | tree.Division(_, divisor):
                divisors.append(divisor)
            case tree.Power(base, tree.Negation()):
                divisors.append(base)
    return divisors


def get_ring(node: Node) -> PolyRing:
    names = tuple(variable.name for variable in tree.get_variables(node))
    if len(names) > MAX_VARIABLE_COUNT:
        raise UnsupportedQuestionError(f"Variable count exceeds {MAX_VARIABLE_COUNT}")
    return build_ring(names or ("x",))


@lru_cache(maxsize=256)
def build_ring(names: tuple[str, ...]) -> PolyRing:
    return PolyRing(names, sympy.QQ)


def read_rational_function(node: Node, ring: PolyRing) -> tuple[PolyElement, PolyElement]:
    """Return the numerator and denominator, not in lowest terms."""
    match node:
        case tree.Number(value):
            return ring(sympy.QQ(value.numerator, value.denominator)), ring.one
        case tree.Variable(name):
            return ring.gens[ring.symbols.index(sympy.Symbol(name))], ring.one
        case tree.Power(base, exponent_node):
            exponent = int(tree.get_number_value(exponent_node) or 0)
            parts = [
                raise_polynomial(part, abs(exponent)) for part in read_rational_function(base, ring)
            ]
            return (parts[0], parts[1]) if exponent >= 0 else (parts[1], parts[0])
    (top, bottom), *others = (
        read_rational_function(item, ring) for item in tree.get_children(node)
    )
    for numerator, denominator in others:
        if isinstance(node, tree.Sum):
            top, bottom = top * denominator + numerator * bottom, bottom * denominator
        elif isinstance(node, tree.Product):
            top, bottom = top * numerator, bottom * denominator
        else:
            top, bottom = top * denominator, bottom * numerator
    return -top if isinstance(node, tree.Negation) else top, bottom


def raise_polynomial(polynomial: PolyElement, exponent: int) -> PolyElement:
    if not polynomial and exponent == 0:
        raise UnsupportedQuestionError("0^0 is undefined")
    if math.comb(len(polynomial) + exponent - 1, exponent) > MAX_POWER_TERM_COUNT:
        raise UnsupportedQuestionError(f"Term count of a power exceeds {MAX_POWER_TERM_COUNT}")
    return polynomial**exponent


def read_polynomial(node: Node, ring: PolyRing) -> PolyElement:
    """Return `node` as a polynomial; for a rational function, its numerator."""
    numerator, denominator = read_rational_function(node, ring)
    if not denominator:
        raise UnsupportedQuestionError("A denominator is identically zero")
    if max(numerator.degrees()) > MAX_DEGREE:
        raise UnsupportedQuestionError(f"Polynomial degree exceeds {MAX_DEGREE}")
    return numerator.quo_ground(denominator.LC)


def list_terms(polynomial: PolyElement) -> list[Term]:
    variables = [tree.Variable(symbol.name) for symbol in polynomial.ring.symbols]
    return add_like_terms(
        Term(
            Fraction(int(coefficient.numerator), int(coefficient.denominator)),
            collect_powers(zip(variables, map(Fraction, exponents), strict=True)),
        )
        for exponents, coefficient in polynomial.terms()
    )


def expand_polynomial(node: Node) -> list[Term]:
    return list_terms(read_polynomial(node, get_ring(node)))


def read_factored_form(node: Node) -> FactoredForm:
    """Return the factors of a polynomial as they are written."""
    if term := read_term(node):
        return FactoredForm(term)
    match node:
        case tree.Negation(operand):
            return FactoredForm(-UNIT_TERM) * read_factored_form(operand)
        case tree.Product(factors):
            return multiply_forms(map(read_factored_form, factors))
        case tree.Power(base, tree.Number(exponent)):
            return multiply_forms([read_factored_form(base)] * int(exponent))
    return FactoredForm(UNIT_TERM, Counter([node]))


def find_irreducible_factors(node: Node) -> FactoredForm:
    """Factorise over the rationals without steps. Equal factors give equal brackets."""
    if not is_polynomial(node):
        return factor_numerator(node)
    written = read_factored_form(node)
    forms = map(factor_numerator, written.brackets.elements())
    return FactoredForm(written.term) * multiply_forms(forms)


def factor_numerator(node: Node) -> FactoredForm:
    polynomial = read_polynomial(node, get_ring(node))
    content, factors = polynomial.factor_list()
    forms = [FactoredForm(Term(Fraction(int(content.numerator), int(content.denominator))))]
    for factor, multiplicity in factors:
        terms = list_terms(factor)
        leading = terms[0] if len(terms) == 1 else terms[0] / abs(terms[0])
        bracket = [build_term_sum(term / leading for term in terms)] if len(terms) > 1 else []
        forms += [FactoredForm(leading, Counter(bracket))] * multiplicity
    return multiply_forms(forms)
