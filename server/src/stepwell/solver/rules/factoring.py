"""Factorising by a common factor, a two-term identity, grouping or the factor theorem."""

import math
from fractions import Fraction
from functools import reduce

from stepwell.solver import tree
from stepwell.solver.polynomials import (
    FactoredForm,
    expand_polynomial,
    find_irreducible_factors,
    read_factored_form,
)
from stepwell.solver.rewriting import Move, Moves
from stepwell.solver.rules.shapes import attach_sign
from stepwell.solver.terms import (
    UNIT_TERM,
    Term,
    add_like_terms,
    build_multiple,
    build_power,
    build_term,
    build_term_sum,
    find_common_factor,
    find_exact_root,
)
from stepwell.solver.tree import Node

# Orders of four terms whose first two and last two give each possible pairing.
PAIRING_ORDERS = ((0, 1, 2, 3), (0, 2, 1, 3), (0, 3, 1, 2))


def extract_common_bracket(node: Node) -> Moves:
    """a(x + y) + b(x + y)  ->  (x + y)(a + b)"""
    forms = [read_factored_form(term) for term in tree.get_terms(node)]
    if len(forms) < 2 or not all(form.brackets for form in forms):
        return None
    moves = []
    if not reduce(FactoredForm.find_common_factor, forms).brackets:
        forms = [find_irreducible_factors(term) for term in tree.get_terms(node)]
        aligned = tree.build_sum(form.build_node() for form in forms)
        moves.append(Move("factoring.reveal_bracket", aligned))
    common = reduce(FactoredForm.find_common_factor, forms)
    if not common.brackets:
        return None
    remainder = tree.build_sum((form / common).build_node() for form in forms)
    factor = common.build_node()
    result = tree.Product((*map(tree.Highlight, tree.get_factors(factor)), remainder))
    return [*moves, Move("factoring.common_bracket", result, {"factor": factor})]


def extract_common_factor(terms: list[Term]) -> Moves:
    """ab + ac  ->  a(b + c), with a negative if the first term is"""
    common = find_signed_common_factor(terms)
    return None if common == UNIT_TERM else extract_factor(terms, common)


def extract_fractional_factor(terms: list[Term]) -> Moves:
    """x²/2 + x + 1/2  ->  (1/2)(x² + 2x + 1)"""
    denominator = math.lcm(*(term.coefficient.denominator for term in terms))
    if denominator == 1 or max(term.degree for term in terms) < 2:
        return None
    common = find_signed_common_factor([term.scale_coefficient(denominator) for term in terms])
    return extract_factor(terms, common.scale_coefficient(Fraction(1, denominator)))


def find_signed_common_factor(terms: list[Term]) -> Term:
    return find_common_factor(terms).scale_coefficient(-1 if terms[0].coefficient < 0 else 1)


def extract_factor(terms: list[Term], common: Term) -> list[Move]:
    factor, quotients = build_term(common), [term / common for term in terms]
    result = build_multiple(common, build_term_sum(quotients))
    if common == -UNIT_TERM:
        return [Move("factoring.extract_sign", result)]
    products = (
        tree.Product((tree.Highlight(factor), build_term(term)), True) for term in quotients
    )
    return [
        Move("factoring.find_common_factor", tree.build_sum(products), {"factor": factor}),
        Move("factoring.extract_common_factor", result, {"factor": factor}),
    ]


def order_terms(terms: list[Term]) -> Moves:
    """c + ax² + bx  ->  ax² + bx + c"""
    is_reversed_difference = len(terms) == 2 and terms[0].coefficient < 0 < terms[1].coefficient
    ordered = terms[::-1] if is_reversed_difference else add_like_terms(terms)
    if ordered == terms or (len(terms) == 2 and not is_reversed_difference):
        return None
    is_reducible = find_irreducible_factors(build_term_sum(terms)).brackets.total() > 1
    if not is_reducible or factor_by_grouping(terms):
        return None
    return [Move("factoring.order_terms", build_term_sum(ordered))]


def factor_difference_of_squares(terms: list[Term]) -> Moves:
    """a² - b²  ->  (a - b)(a + b)"""
    if len(terms) != 2:
        return None
    first, second = find_exact_root(terms[0], 2), find_exact_root(-terms[1], 2)
    return subtract_squares([first], [second]) if first and second else None


def subtract_squares(first: list[Term], second: list[Term]) -> list[Move]:
    letters = {"a": build_term_sum(first), "b": build_term_sum(second)}
    squares = tree.Sum((build_power(letters["a"], 2), tree.Negation(build_power(letters["b"], 2))))
    factors = (build_term_sum(first + [-term for term in second]), build_term_sum(first + second))
    return [
        Move("factoring.find_squares", squares, letters),
        Move("factoring.difference_of_squares", tree.Product(factors), letters),
    ]


def factor_cubes(terms: list[Term]) -> Moves:
    """a³ ± b³  ->  (a ± b)(a² ∓ ab + b²)"""
    if len(terms) != 2:
        return None
    first, second = (find_exact_root(term, 3) for term in terms)
    if first is None or second is None:
        return None
    letters = {"a": build_term(first), "b": build_term(abs(second))}
    first_cube, second_cube = (build_power(root, 3) for root in letters.values())
    is_sum = second.coefficient > 0
    cubes = tree.Sum((first_cube, second_cube if is_sum else tree.Negation(second_cube)))
    quadratic = build_term_sum((first**2, -first * second, second**2))
    message_key = "factoring.sum_of_cubes" if is_sum else "factoring.difference_of_cubes"
    return [
        Move("factoring.find_cubes", cubes, letters),
        Move(message_key, tree.Product((build_term_sum((first, second)), quadratic)), letters),
    ]


def factor_by_grouping(terms: list[Term]) -> Moves:
    """ac + ad + bc + bd  ->  a(c + d) + b(c + d)  ->  (c + d)(a + b)"""
    if len(terms) != 4:
        return None
    for order in PAIRING_ORDERS:
        first, second, third, fourth = (terms[index] for index in order)
        left, right = map(find_signed_common_factor, ([first, second], [third, fourth]))
        bracket = build_term_sum((first / left, second / left))
        if bracket == build_term_sum((third / right, fourth / right)):
            pairs = (build_pair(factor, bracket) for factor in (left, right))
            result = tree.Product((tree.Highlight(bracket), build_term_sum((left, right))))
            arguments = {
                "left": build_term(left),
                "right": build_term(right),
                "left_pair": build_term_sum((first, second)),
                "right_pair": build_term_sum((third, fourth)),
            }
            return [
                Move("factoring.factor_pairs", tree.build_sum(pairs), arguments),
                Move("factoring.common_bracket", result, {"factor": bracket}),
            ]
    return None


def build_pair(factor: Term, bracket: Node) -> Node:
    """Unlike `build_multiple`, this writes a factor of 1, because the next move uses it."""
    factors = (*tree.get_factors(build_term(abs(factor))), tree.Highlight(bracket))
    return attach_sign(factor.coefficient < 0, tree.Product(factors))


def apply_factor_theorem(terms: list[Term]) -> Moves:
    """p(x)  ->  (x - r) q(x), where p(r) = 0"""
    polynomial = build_term_sum(terms)
    if len(variables := tree.get_variables(polynomial)) != 1 or terms[0].degree < 3:
        return None
    factored = find_irreducible_factors(polynomial)
    roots = {
        -factor[1].coefficient / factor[0].coefficient: bracket
        for bracket in factored.brackets
        if (factor := expand_polynomial(bracket))[0].degree == 1
    }
    if not roots:
        return None
    root = min(roots, key=lambda value: (value.denominator, abs(value), -value))
    divisor, root_node = roots[root], tree.build_number(root)
    quotient = build_term_sum(
        expand_polynomial((factored / read_factored_form(divisor)).build_node())
    )
    substituted = tree.substitute_nodes(polynomial, {variables[0]: root_node})
    arguments = {
        "root": tree.build_equation(variables[0], root_node),
        "working": tree.build_equation(substituted, tree.ZERO),
        "factor": divisor,
        "quotient": quotient,
    }
    return [Move("factoring.factor_theorem", tree.Product((divisor, quotient)), arguments)]
