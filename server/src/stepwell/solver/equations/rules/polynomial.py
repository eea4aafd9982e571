"""Rules that bring a polynomial to standard form, factorise it and split a zero product."""

from dataclasses import replace

import sympy

from stepwell.solver import tree
from stepwell.solver.equations import terms
from stepwell.solver.equations.engine import (
    Context,
    Rewrite,
    join_alternatives,
    reverse_operators,
    rewrite_as_cases,
    rewrite_sides,
)
from stepwell.solver.equations.operations import Operation, build_removal, describe_operation
from stepwell.solver.equations.structure import get_degree, has_variable
from stepwell.solver.factorization import factor_expression
from stepwell.solver.solution import Phrase, SolverStep
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Node, Relation


def make_side_zero(relation: Relation, context: Context) -> Rewrite | None:
    """A = B  ->  A - B = 0"""
    left, moved_terms = map(tree.get_terms, relation.sides)
    if relation.sides[1] == tree.ZERO:
        return None
    total = terms.add_terms(
        [*left, *terms.negate_terms(moved_terms)], as_decimal=context.as_decimal
    )
    action = describe_operation(build_removal(moved_terms), relation)
    sides = (order_by_degree(total, context), tree.ZERO)
    return rewrite_sides("quadratic.make_side_zero", relation, sides, action=action)


def order_by_degree(side: Node, context: Context) -> Node:
    return tree.build_sum(
        sorted(tree.get_terms(side), key=lambda term: -(get_degree(term, context.variable) or 0))
    )


def divide_by_common_factor(relation: Relation, context: Context) -> Rewrite | None:
    """-2x² + 4x + 6 = 0  ->  x² - 2x - 3 = 0"""
    polynomial = sympy.Poly(terms.compute_difference(relation), context.symbol)
    if not polynomial.domain.is_ZZ:
        return None
    divisor = polynomial.content() * sympy.sign(polynomial.LC())
    return divide_each_term(relation, divisor, context) if divisor != 1 else None


def divide_each_term(relation: Relation, divisor: sympy.Rational, context: Context) -> Rewrite:
    factor = terms.convert_to_fraction(1 / divisor)
    sides = [
        order_by_degree(terms.scale_terms(side, factor, as_decimal=context.as_decimal), context)
        for side in relation.sides
    ]
    operand = terms.build_value(divisor, as_decimal=context.as_decimal)
    if divisor > 0 or relation.operators == ("=",):
        return rewrite_sides("quadratic.divide_each_term", relation, sides, divisor=operand)
    action = describe_operation(Operation("divide", operand), relation)
    return rewrite_sides(
        "inequalities.reverse_sign", reverse_operators(relation), sides, action=action, working=""
    )


def factorise_left_side(relation: Relation, context: Context) -> Rewrite | None:
    """x² - 2x - 3 = 0  ->  (x - 3)(x + 1) = 0"""
    polynomial = terms.compute_difference(relation)
    if not terms.is_reducible(polynomial):
        return None

    def build_relation(left: Node) -> Relation:
        return replace(relation, sides=(left, tree.ZERO))

    derivation = factor_expression(relation.sides[0])
    steps = derivation.embed_steps(build_relation)
    if steps and (
        reason := summarise_factorisation(sympy.Poly(polynomial, context.symbol), context)
    ):
        formula = build_relation(tree.Highlight(derivation.result))
        whiteboard = next((step.build_visual for step in steps if step.build_visual), None)
        steps = [SolverStep("quadratic.factorise", {"reason": reason}, formula, whiteboard)]
    return Rewrite(steps, [build_relation(derivation.result)]) if steps else None


def summarise_factorisation(polynomial: sympy.Poly, context: Context) -> Phrase | None:
    """Return one sentence for a quadratic that factorises at sight; None if it needs steps."""
    if polynomial.degree() != 2 or not polynomial.domain.is_ZZ:
        return None
    a, b, c = map(int, polynomial.all_coeffs())
    if c == 0:
        return Phrase("quadratic.common_factor", {"variable": context.variable})
    if b == 0:
        first, second = sympy.sqrt(a) * context.symbol, sympy.sqrt(-c)
        return Phrase(
            "quadratic.difference_of_squares",
            {"first": terms.build_value(first), "second": terms.build_value(second)},
        )
    if a != 1:
        return None
    first, second = sorted(-int(root) for root in sympy.roots(polynomial, multiple=True))
    return Phrase(
        "quadratic.two_numbers", {"product": c, "sum": b, "first": first, "second": second}
    )


def split_zero_product(equation: Relation, context: Context) -> Rewrite | None:
    """AB = 0  ->  A = 0 or B = 0"""
    left, right = equation.sides
    coefficient, product = terms.split_coefficient(right if left == tree.ZERO else left)
    factors = [item for item in tree.get_factors(product) if has_variable(item, context.variable)]
    bases = list(dict.fromkeys(map(remove_exponent, factors)))
    if tree.ZERO not in equation.sides or coefficient == 0 or factors == bases[:1]:
        return None
    cases = [tree.build_equation(tree.Highlight(base), tree.ZERO) for base in bases]
    if len(bases) == 1:
        return rewrite_as_cases("quadratic.use_repeated_factor", cases, factor=bases[0])
    splitting = rewrite_as_cases(
        "quadratic.split_zero_product", cases, factors=join_alternatives(bases)
    )
    polynomials = [
        sympy.Poly(convert_to_sympy(base), context.symbol)
        for base in bases
        if get_degree(base, context.variable) == 1
    ]
    if [polynomial.degree() for polynomial in polynomials] != [1] * len(bases):
        return splitting
    roots = (
        terms.build_value(-p.TC() / p.LC(), as_decimal=context.as_decimal) for p in polynomials
    )
    solved = [tree.build_equation(context.variable, tree.Highlight(root)) for root in roots]
    if all(polynomial.is_monic for polynomial in polynomials):
        return rewrite_as_cases(
            "quadratic.split_zero_product", solved, factors=join_alternatives(bases)
        )
    solving = rewrite_as_cases("quadratic.solve_each_factor", solved, variable=context.variable)
    return Rewrite([*splitting.steps, *solving.steps], solving.cases)


def remove_exponent(factor: Node) -> Node:
    match factor:
        case tree.Power(base, tree.Number(exponent)) if exponent > 0:
            return base
    return factor
