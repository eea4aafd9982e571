"""Rules for equations with the unknown in a denominator, and for proportions."""

import sympy

from stepwell.solver import tree
from stepwell.solver.equations import terms
from stepwell.solver.equations.engine import Context, Rewrite, rewrite_sides
from stepwell.solver.equations.structure import get_degree, has_variable, list_kernels, list_terms
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.terms import build_power
from stepwell.solver.tree import Node, Relation


def cross_multiply(equation: Relation, context: Context) -> Rewrite | None:
    """a/b = c/d or a:b = c:d  ->  ad = bc"""
    (a, b), (c, d) = map(terms.split_quotient, equation.sides)
    has_ratio = any(isinstance(side, tree.Ratio) for side in equation.sides)
    if not has_ratio:
        is_proportion = tree.ONE not in (b, d) and has_variable(tree.Sum((b, d)), context.variable)
        if not is_proportion or share_factor(b, d, context):
            return None
    sides = (
        terms.multiply_terms(a, d, as_decimal=context.as_decimal),
        terms.multiply_terms(c, b, as_decimal=context.as_decimal),
    )
    return rewrite_sides("equations.cross_multiply", equation, sides, a=a, b=b, c=c, d=d)


def share_factor(first: Node, second: Node, context: Context) -> bool:
    return bool(sympy.gcd(convert_to_sympy(first), convert_to_sympy(second)).has(context.symbol))


def build_factored(expression: sympy.Expr) -> Node:
    coefficient, factors = sympy.factor_list(expression)
    powers = (
        build_power(terms.build_polynomial(factor), multiplicity)
        for factor, multiplicity in factors
    )
    return terms.multiply_terms(terms.build_value(coefficient), *powers)


def factorise_denominators(equation: Relation, context: Context) -> Rewrite | None:
    """1/(x² - 9)  ->  1/((x - 3)(x + 3))"""
    denominators = (terms.split_quotient(term)[1] for term in list_terms(equation))
    changes: dict[Node, Node] = {
        denominator: factored
        for denominator in denominators
        if isinstance(denominator, tree.Sum)
        and get_degree(denominator, context.variable)
        and is_product(factored := build_factored(convert_to_sympy(denominator)))
    }
    if not changes:
        return None
    sides = (tree.substitute_nodes(side, changes) for side in equation.sides)
    equalities = tuple(tree.build_equation(*change) for change in changes.items())
    return rewrite_sides("equations.factorise_denominators", equation, sides, equalities=equalities)


def is_product(node: Node) -> bool:
    magnitude = node.operand if isinstance(node, tree.Negation) else node
    return isinstance(magnitude, tree.Product | tree.Power)


def multiply_by_denominator(equation: Relation, context: Context) -> Rewrite | None:
    """1/x + 1/2 = 3  ->  2 + x = 6x. This can add roots, which the final check rejects."""
    if not any(map(has_variable_denominator, list_kernels(equation, context.variable))):
        return None
    fractions = {term: split_fraction(term) for term in list_terms(equation)}
    first, *others = {denominator for _, denominator in fractions.values()} - {1} or {sympy.S.One}
    multiplier = sympy.lcm_list([first, *others]) if others else first

    def multiply_term(term: Node) -> Node:
        numerator, denominator = fractions[term]
        cofactor = build_factored(sympy.cancel(multiplier / denominator))
        return terms.multiply_terms(numerator, cofactor, as_decimal=context.as_decimal)

    sides = (
        tree.build_sum(
            part for term in tree.get_terms(side) for part in tree.get_terms(multiply_term(term))
        )
        for side in equation.sides
    )
    shown = build_factored(multiplier) if others or not first.is_Add else terms.build_value(first)
    return rewrite_sides("equations.multiply_by_denominator", equation, sides, multiplier=shown)


def has_variable_denominator(kernel: Node) -> bool:
    match kernel:
        case tree.Sum() | tree.Product() | tree.Negation():
            return any(map(has_variable_denominator, tree.get_children(kernel)))
        case tree.Power(_, tree.Negation(tree.Number(exponent))):
            return exponent.denominator == 1
    return bool(tree.get_variables(terms.split_quotient(kernel)[1]))


def split_fraction(term: Node) -> tuple[Node, sympy.Expr]:
    """Return the numerator, as written unless it has a denominator itself, and the denominator."""
    top, bottom = terms.split_quotient(term)
    if all(sympy.denom(sympy.together(convert_to_sympy(part))).is_number for part in (top, bottom)):
        return top, convert_to_sympy(bottom)
    numerator, denominator = sympy.fraction(sympy.together(convert_to_sympy(term)))
    return terms.build_polynomial(numerator), denominator
