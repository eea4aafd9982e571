"""Simplification of a rational expression, starting with its excluded values."""

from functools import partial

from stepwell.solver import tree
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.polynomials import (
    expand_polynomial,
    find_irreducible_factors,
    is_rational_function,
    list_divisors,
    multiply_forms,
)
from stepwell.solver.rewriting import Derivation, Moves, Rule, apply_moves, apply_rules
from stepwell.solver.rules import arithmetic, fractions, monomials, powers, rational
from stepwell.solver.solution import SolverStep
from stepwell.solver.terms import build_term_sum
from stepwell.solver.tree import Node

RATIONAL_RULES: list[Rule] = [
    (tree.Power, powers.remove_trivial_exponent),
    (tree.Power, powers.multiply_exponents),
    (tree.Power, powers.invert_base),
    (tree.Power, powers.evaluate_power),
    (tree.Power, powers.distribute_exponent),
    (tree.Negation, arithmetic.simplify_signs),
    (tree.Quotient, fractions.rewrite_complex_fraction),
    (tree.Division, fractions.multiply_by_reciprocal),
    (tree.Product, rational.multiply_rational),
    (tree.Product, monomials.multiply_terms),
    (tree.Division, fractions.write_division_as_fraction),
    (tree.Sum, rational.simplify_polynomial),
    (tree.Sum, rational.add_like_fractions),
    (tree.Quotient, rational.cancel_factors),
    (tree.Sum, rational.use_common_denominator),
]


def simplify_rational_expression(node: Node, opening_moves: Moves = None) -> Derivation | None:
    """Return None unless `node` has a variable in a denominator and a variable in a sum."""
    divisors = [divisor for divisor in list_divisors(node) if tree.get_variables(divisor)]
    sums = (item for item in tree.walk_tree(node) if isinstance(item, tree.Sum))
    if not divisors or not tree.get_variables(*sums) or not is_rational_function(node):
        return None
    restrictions = tree.Compound(tuple(list_restrictions(divisors)), "list")
    derivation = apply_moves(node, opening_moves).extend(partial(apply_rules, rules=RATIONAL_RULES))
    if not derivation.steps or not restrictions.items:
        return derivation
    step = SolverStep("rational.exclude_values", {}, restrictions)
    return Derivation([step, *derivation.steps], derivation.result)


def list_restrictions(divisors: list[Node]) -> list[Node]:
    product = multiply_forms(map(find_irreducible_factors, dict.fromkeys(divisors)))
    if not product.term.coefficient:
        raise UnsupportedQuestionError("A denominator is identically zero")
    sides: list[tuple[Node, Node]] = [(variable, tree.ZERO) for variable, _ in product.term.powers]
    for bracket in product.brackets:
        first, *others = terms = expand_polynomial(bracket)
        is_always_positive = not terms[-1].powers and all(
            term.coefficient > 0 and all(exponent % 2 == 0 for _, exponent in term.powers)
            for term in terms
        )
        if first.degree == 1:
            value = build_term_sum(
                term.scale_coefficient(-1 / first.coefficient) for term in others
            )
            sides.append((first.powers[0][0], value))
        elif not is_always_positive:
            sides.append((bracket, tree.ZERO))
    return [tree.Relation(pair, ("≠",)) for pair in sides]
