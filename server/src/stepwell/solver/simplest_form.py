"""Recognises a result that the rules may have left unfinished, so that it is declined."""

from stepwell.solver import tree
from stepwell.solver.polynomials import (
    find_irreducible_factors,
    is_polynomial,
    is_rational_function,
)
from stepwell.solver.rules.radicals import find_largest_root
from stepwell.solver.rules.shapes import get_fraction_parts, split_sign
from stepwell.solver.terms import UNIT_TERM, Term, read_term, read_terms
from stepwell.solver.tree import Node

UNFINISHED_TYPES = (tree.Division, tree.Percent, tree.Degrees, tree.Function)


def is_simplified(result: Node) -> bool:
    """Return False where a simpler form may exist that no rule reaches."""
    if not all(map(is_simple_node, tree.walk_tree(result))):
        return False
    magnitude = split_sign(result)[1]
    if is_rational_function(result) or isinstance(magnitude, tree.RecurringDecimal):
        return True
    numerator, denominator = get_fraction_parts(magnitude)
    term = read_term(magnitude)
    terms = (
        [term] if term else read_terms((*tree.get_terms(numerator), *tree.get_terms(denominator)))
    )
    return (
        terms is not None
        and all(map(is_simple_term, terms))
        and not may_cancel(numerator, denominator)
    )


def is_simple_node(node: Node) -> bool:
    match node:
        case tree.Root():
            return is_simple_root(node)
        case tree.Absolute(operand):
            has_simple_operand = isinstance(operand, tree.Variable | tree.Power | tree.Sum)
            return has_simple_operand and bool(tree.get_variables(operand))
    return not isinstance(node, UNFINISHED_TYPES)


def is_simple_term(term: Term) -> bool:
    """Factors such as `√2·∛2`, `2^x·4^x` and `x^(1/2)·√x` can be combined, but not by the rules."""
    count = sum(isinstance(base, tree.Root | tree.Power) for base, _ in term.powers)
    has_fractional_exponent = any(exponent.denominator != 1 for _, exponent in term.powers)
    exponents = dict(term.powers)
    has_repeated_base = any(
        isinstance(base, tree.Power) and base.base in exponents for base in exponents
    )
    return count + has_fractional_exponent <= 1 and not has_repeated_base


def may_cancel(numerator: Node, denominator: Node) -> bool:
    """Return whether the terms of `numerator` without roots share a bracket with `denominator`."""
    if not isinstance(denominator, tree.Sum):
        return False
    if not is_polynomial(denominator):
        return True
    rational_part = tree.build_sum(filter(is_polynomial, tree.get_terms(numerator)))
    upper, lower = map(find_irreducible_factors, (rational_part, denominator))
    return bool(upper.brackets & lower.brackets)


def is_simple_root(root: tree.Root) -> bool:
    if not is_polynomial(root.radicand):
        return bool(read_term(root.radicand)) and not tree.contains_type(root.radicand, tree.Root)
    if not tree.contains_type(root.radicand, tree.Sum):
        return True
    factored = find_irreducible_factors(root.radicand)
    has_repeated_bracket = max(factored.brackets.values(), default=0) >= root.index
    return (
        not has_repeated_bracket and abs(find_largest_root(factored.term, root.index)) == UNIT_TERM
    )
