"""Rules for equations with the unknown inside a logarithm."""

from stepwell.solver import tree
from stepwell.solver.equations import terms
from stepwell.solver.equations.engine import Context, Rewrite, rewrite_as_cases, rewrite_sides
from stepwell.solver.equations.rules.balancing import move_terms
from stepwell.solver.equations.structure import has_variable, list_kernels, list_terms, orient_sides
from stepwell.solver.limits import check_magnitude
from stepwell.solver.terms import build_power
from stepwell.solver.tree import Node, Relation


def get_logarithm(term: Node) -> tree.Logarithm | None:
    """Return the logarithm of which `term` is a multiple."""
    core = terms.split_coefficient(term)[1]
    return core if isinstance(core, tree.Logarithm) else None


def equate_arguments(equation: Relation, context: Context) -> Rewrite | None:
    """log_b A = log_b B  ->  A = B. This can add roots, which the final check rejects."""
    match equation.sides:
        case (tree.Logarithm(left, base), tree.Logarithm(right, other_base)) if (
            base == other_base and not has_variable(base, context.variable)
        ):
            return rewrite_sides("exponential.equate_arguments", equation, (left, right), base=base)
    return None


def convert_to_exponential(equation: Relation, context: Context) -> Rewrite | None:
    """log_b A = c  ->  A = b^c"""
    logarithm, value = orient_sides(equation, lambda side: has_variable(side, context.variable))
    if not isinstance(logarithm, tree.Logarithm) or has_variable(value, context.variable):
        return None
    power = tree.Highlight(
        logarithm.base if value == tree.ONE else tree.Power(logarithm.base, value)
    )
    check_magnitude(power)
    has_unknown_base = has_variable(logarithm.base, context.variable)
    sides = (power, logarithm.argument) if has_unknown_base else (logarithm.argument, power)
    return rewrite_as_cases(
        "exponential.convert_to_exponential",
        [tree.build_equation(*sides)],
        base=logarithm.base,
        exponent=value,
        argument=logarithm.argument,
    )


def combine_logarithms(equation: Relation, context: Context) -> Rewrite | None:
    """2 log A + log B - log C  ->  log(A²B/C)"""
    if sum(get_logarithm(term) is not None for term in list_terms(equation)) < 2:
        return None
    if not any(map(get_logarithm, list_kernels(equation, context.variable))):
        return None
    sides = tuple(map(combine_side, equation.sides))
    equalities = tuple(
        tree.build_equation(before, after)
        for before, after in zip(equation.sides, sides, strict=True)
        if before != after
    )
    if not equalities:
        return None
    return rewrite_sides("exponential.combine_logarithms", equation, sides, equalities=equalities)


def combine_side(side: Node) -> Node:
    """Return `side` as one logarithm, or unchanged unless all its terms have one base."""
    side_terms = tree.get_terms(side)
    logarithms = list(filter(None, map(get_logarithm, side_terms)))
    if len(logarithms) < len(side_terms) or len({item.base for item in logarithms}) > 1:
        return side
    factors: dict[bool, list[Node]] = {True: [], False: []}
    for term, logarithm in zip(side_terms, logarithms, strict=True):
        coefficient = terms.split_coefficient(term)[0]
        factors[coefficient > 0].append(build_power(logarithm.argument, abs(coefficient)))
    top, bottom = (terms.multiply_terms(tree.ONE, *factors[sign]) for sign in (True, False))
    return tree.Logarithm(terms.divide_nodes(top, bottom), logarithms[0].base)


def gather_logarithms(equation: Relation, context: Context) -> Rewrite | None:
    """log A + c = log B  ->  log A - log B = -c, one move at a time"""
    kernels = list_kernels(equation, context.variable)
    if len(kernels) < 2 or not all(map(get_logarithm, kernels)):
        return None
    left, right = map(tree.get_terms, equation.sides)
    moved_terms = [term for term in right if has_variable(term, context.variable)] or [
        term for term in left if not get_logarithm(term)
    ]
    if not moved_terms:
        return None
    return move_terms("exponential.gather_logarithms", equation, moved_terms, kernels[0], context)
