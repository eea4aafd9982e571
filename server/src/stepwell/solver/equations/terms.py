"""Term-level arithmetic on trees. A term that is not involved keeps the student's form."""

import math
from collections import defaultdict
from collections.abc import Iterable
from fractions import Fraction

import sympy

from stepwell.solver import tree
from stepwell.solver.symbolic import convert_from_sympy, convert_to_sympy
from stepwell.solver.tree import Node


def split_coefficient(term: Node) -> tuple[Fraction, Node]:
    """-3xy/4  ->  (-3/4, xy). The second item is ONE for a number."""
    if (value := tree.get_number_value(term)) is not None:
        return value, tree.ONE
    match term:
        case tree.Negation(operand):
            coefficient, core = split_coefficient(operand)
            return -coefficient, core
        case tree.Product(factors):
            coefficients, cores = zip(*map(split_coefficient, factors), strict=True)
            return Fraction(math.prod(coefficients)), multiply_nodes(*cores)
        case tree.Quotient(top, bottom) | tree.Division(top, bottom):
            dividend, numerator = split_coefficient(top)
            divisor, denominator = split_coefficient(bottom)
            if divisor != 0:
                return dividend / divisor, divide_nodes(numerator, denominator)
    return Fraction(1), term


def multiply_nodes(*nodes: Node) -> Node:
    """Write a flat product without factors of 1. Nothing is evaluated."""
    factors = (factor for node in nodes for factor in tree.get_factors(node))
    return tree.build_product(factor for factor in factors if factor != tree.ONE)


def divide_nodes(numerator: Node, denominator: Node) -> Node:
    return numerator if denominator == tree.ONE else tree.Quotient(numerator, denominator)


def build_term(coefficient: Fraction, core: Node, *, as_decimal: bool = False) -> Node:
    if coefficient < 0:
        return tree.Negation(build_term(-coefficient, core, as_decimal=as_decimal))
    number = tree.build_number(coefficient, as_decimal=as_decimal)
    if coefficient == 0 or core == tree.ONE:
        return number
    top, bottom = split_quotient(number)
    numerator, denominator = split_quotient(core)
    if denominator == tree.ONE and tree.get_variables(core):
        return multiply_nodes(number, core)
    return divide_nodes(multiply_nodes(top, numerator), multiply_nodes(bottom, denominator))


def split_quotient(node: Node) -> tuple[Node, Node]:
    match node:
        case tree.Quotient(top, bottom) | tree.Division(top, bottom) | tree.Ratio((top, bottom)):
            return top, bottom
        case tree.Negation(operand):
            top, bottom = split_quotient(operand)
            return tree.negate_term(top), bottom
    return node, tree.ONE


def multiply_terms(*factors: Node, as_decimal: bool = False) -> Node:
    """(x + 1) * 2x * -3  ->  -6x(x + 1)"""
    coefficient, core = split_coefficient(tree.Product(factors))
    ordered = sorted(tree.get_factors(core), key=lambda factor: isinstance(factor, tree.Sum))
    return build_term(coefficient, tree.build_product(ordered), as_decimal=as_decimal)


def scale_terms(side: Node, factor: Fraction | int, *, as_decimal: bool = False) -> Node:
    """Multiply each term by `factor` without expanding brackets."""
    multiplier = tree.build_number(factor)
    return tree.build_sum(
        multiply_terms(multiplier, term, as_decimal=as_decimal) for term in tree.get_terms(side)
    )


def group_like_terms(terms: Iterable[Node]) -> dict[Node, tuple[Node, ...]]:
    groups: defaultdict[Node, tuple[Node, ...]] = defaultdict(tuple)
    for term in terms:
        groups[split_coefficient(term)[1]] += (term,)
    return groups


def add_terms(terms: Iterable[Node], *, as_decimal: bool = False) -> Node:
    """Combine like terms, in order of first appearance, and drop those that cancel."""
    return tree.build_sum(
        group[0] if len(group) == 1 else build_term(total, core, as_decimal=as_decimal)
        for core, group in group_like_terms(terms).items()
        if (total := sum((split_coefficient(term)[0] for term in group), Fraction(0)))
    )


def negate_terms(terms: Iterable[Node]) -> list[Node]:
    return [tree.negate_term(term) for term in terms]


def order_for_reading(side: Node) -> Node:
    """-a + b  ->  b - a, and √5 + 3  ->  3 + √5"""
    terms = list(tree.get_terms(side))
    if isinstance(terms[0], tree.Negation):
        terms.sort(key=lambda term: isinstance(term, tree.Negation))
    if is_irrational_constant(side):
        terms.sort(key=is_irrational_constant)
    return tree.build_sum(terms)


def is_irrational_constant(node: Node) -> bool:
    return tree.contains_type(node, tree.Root, tree.Logarithm) and not tree.get_variables(node)


def build_polynomial(expression: sympy.Expr, *, as_decimal: bool = False) -> Node:
    """Expand `expression` into terms with the highest power first."""
    terms = sympy.expand(expression).as_ordered_terms(order="grlex")
    return tree.build_sum(
        build_term(*split_coefficient(convert_from_sympy(term)), as_decimal=as_decimal)
        for term in terms
    )


def build_value(expression: sympy.Expr, *, as_decimal: bool = False) -> Node:
    """Write `expression` as an answer is written: a number, or over one denominator."""
    if expression.is_Rational or (as_decimal and expression.is_polynomial()):
        return order_for_reading(build_polynomial(expression, as_decimal=as_decimal))
    top, bottom = sympy.fraction(sympy.together(expression))
    if bottom.is_algebraic and not bottom.is_Rational:
        top, bottom = sympy.fraction(sympy.together(sympy.expand(sympy.radsimp(expression))))
    if bottom.is_Add and any(map(has_only_negative_terms, (top, bottom))):
        top, bottom = -top, -bottom
    numerator, denominator = (order_for_reading(build_polynomial(part)) for part in (top, bottom))
    if isinstance(numerator, tree.Negation):
        return tree.Negation(divide_nodes(numerator.operand, denominator))
    return divide_nodes(numerator, denominator)


def evaluate_exactly(node: Node) -> sympy.Expr:
    """SymPy leaves a logarithm such as log_4 8 unevaluated unless its numbers are factorised."""
    value = convert_to_sympy(node)
    expanded = sympy.expand(sympy.expand_log(value, factor=True) if value.has(sympy.log) else value)
    return expanded if expanded.is_Rational else value


def has_only_negative_terms(expression: sympy.Expr) -> bool:
    return all(term.as_coeff_Mul()[0] < 0 for term in sympy.Add.make_args(expression))


def is_reducible(polynomial: sympy.Expr) -> bool:
    _, factors = sympy.Poly(polynomial, *polynomial.free_symbols or [sympy.Dummy()]).factor_list()
    return sum(multiplicity for _, multiplicity in factors) > 1


def compute_difference(relation: tree.Relation) -> sympy.Expr:
    left, right = map(convert_to_sympy, relation.sides)
    return left - right


def convert_to_fraction(value: sympy.Rational) -> Fraction:
    return Fraction(value.p, value.q)
