"""Checks the roots of an equation numerically, without the rules that found them."""

from collections.abc import Mapping, Sequence
from fractions import Fraction
from itertools import pairwise

from stepwell.solver import tree
from stepwell.solver.equations import terms
from stepwell.solver.equations.engine import substitute_sides
from stepwell.solver.equations.structure import has_decimals
from stepwell.solver.equations.truth import (
    compare_sides,
    evaluate_constant,
    evaluate_real,
    is_satisfied,
)
from stepwell.solver.errors import require_check
from stepwell.solver.numeric import CONTEXT, Numeric
from stepwell.solver.solution import PassedCheck, Phrase
from stepwell.solver.tree import Node, Relation, Variable

# Unlikely to be a root or a pole of a school equation.
SAMPLE_MAGNITUDES = [Fraction(count, 97) for count in (11, 61, 149, 331, 727, 2003, 20011, 10**7)]
NEIGHBOUR_DISTANCE = CONTEXT.mpf(10) ** -12
BISECTION_COUNT = 50
ROOT_DECAY_RATIO = 1e-4


def list_sample_points(critical_points: Sequence[Numeric]) -> list[Numeric]:
    """Return points across the real line and on both sides of each critical point, in order."""
    spread = (CONTEXT.convert(sign * size) for size in SAMPLE_MAGNITUDES for sign in (1, -1))
    neighbours = (
        value + sign * NEIGHBOUR_DISTANCE * (abs(value) or 1)
        for value in critical_points
        for sign in (1, -1)
    )
    return sorted([*spread, *neighbours])


def check_roots(
    equation: Relation, variable: Variable, roots: Sequence[Node], rejected: Sequence[Node]
) -> PassedCheck:
    """Require each root to fit, and the sides to cross only there or at a rejected value."""
    values = [evaluate_constant(root) for root in roots]
    require_check(all(is_satisfied(equation, {variable: value}) for value in values), "false root")
    candidates = [*values, *map(evaluate_constant, rejected)]
    require_check(not has_other_root(equation, variable, candidates), "missing root")
    formulas = [item for root in roots for item in show_substitution(equation, {variable: root})]
    count_name = ("none", "one", "two")[len(roots)] if len(roots) <= 2 else "many"
    return PassedCheck(Phrase(f"equations.check_{count_name}"), formulas)


def has_other_root(equation: Relation, variable: Variable, roots: Sequence[Numeric]) -> bool:
    points = list_sample_points(roots)
    gaps = {point: measure_gap(equation, variable, point) for point in points}
    return any(
        gaps[low] * gaps[high] <= 0
        and not any(low <= root <= high for root in roots)
        and converges_to_root(equation, variable, low, high)
        for low, high in pairwise(points)
    )


def measure_gap(equation: Relation, variable: Variable, point: Numeric) -> Numeric:
    """Return left minus right, or nan where a side is undefined."""
    return (compare_sides(equation, {variable: point}) or [CONTEXT.nan])[0]


def converges_to_root(equation: Relation, variable: Variable, low: Numeric, high: Numeric) -> bool:
    """Bisect a sign change: the gap shrinks at a root, but not at a pole."""
    low_gap, high_gap = (measure_gap(equation, variable, point) for point in (low, high))
    gap = low_gap
    for _ in range(BISECTION_COUNT):
        middle = (low + high) / 2
        gap = measure_gap(equation, variable, middle)
        low, high = (middle, high) if gap * low_gap > 0 else (low, middle)
    smallest = min(abs(low_gap), abs(high_gap))
    return bool(smallest == 0 or abs(gap) < ROOT_DECAY_RATIO * smallest)


def check_identity(equation: Relation, variable: Variable) -> PassedCheck:
    require_check(
        all(is_satisfied(equation, {variable: x}) for x in list_sample_points([])), "identity"
    )
    example = next(n for n in range(2, 100) if is_satisfied(equation, {variable: n}))
    value = tree.build_number(example)
    description = Phrase(
        "equations.check_identity", {"example": tree.build_equation(variable, value)}
    )
    return PassedCheck(description, show_substitution(equation, {variable: value}))


def check_formula(equation: Relation, variable: Variable, roots: Sequence[Node]) -> PassedCheck:
    """Require each root to fit wherever it is real, for sample values of the other letters."""
    parameters = [letter for letter in tree.get_variables(equation) if letter != variable]
    sizes = SAMPLE_MAGNITUDES[:-2]
    require_check(len(parameters) <= len(sizes), "too many letters")
    orders = [order[n:] + order[:n] for order in (sizes, sizes[::-1]) for n in range(len(sizes))]
    samples = [dict(zip(parameters, order, strict=False)) for order in orders]
    for root in roots:
        results = [
            is_satisfied(equation, {**sample, variable: value})
            for sample in samples
            if (value := evaluate_real(root, sample)) is not None
        ]
        require_check(results and all(results), "false formula")
    formulas = [tree.substitute_nodes(equation, {variable: root}) for root in roots]
    return PassedCheck(Phrase("equations.check_formula"), formulas)


def show_substitution(relation: Relation, values: Mapping[Node, Node]) -> list[Node]:
    """Write `relation` with `values`; if both sides need working out, give the value of each."""
    substituted = substitute_sides(relation, values)
    if relation.operators != ("=",) or any(
        tree.get_number_value(side) is not None for side in substituted.sides
    ):
        return [substituted]
    result = terms.evaluate_exactly(substituted.sides[0])
    if not result.is_Rational:
        return [substituted]
    value = terms.build_value(result, as_decimal=has_decimals(substituted))
    return [tree.build_equation(side, value) for side in substituted.sides]
