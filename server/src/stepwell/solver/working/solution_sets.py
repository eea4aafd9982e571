"""Solution sets, as the test points at which a statement holds.

The points are every root and pole that can be found in any line, with points beside and between
them. Two sets differ only if a number shows it, so a root that is missed never fails a valid line.
"""

from collections.abc import Iterable, Iterator, Sequence
from contextlib import suppress
from fractions import Fraction
from functools import partial
from itertools import pairwise

from stepwell.solver import tree
from stepwell.solver.equations.checks import list_sample_points, measure_gap
from stepwell.solver.equations.structure import list_variable_exponents
from stepwell.solver.equations.truth import evaluate_real, is_satisfied
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.numeric import CONTEXT, RELATIVE_TOLERANCE, Numeric
from stepwell.solver.polynomials import get_ring, is_rational_function, read_rational_function
from stepwell.solver.tree import Node, Relation, Variable
from stepwell.solver.working.clauses import expand_signs, list_comparisons
from stepwell.solver.working.values import Precision, evaluate_fraction, subtract_sides

PointSet = frozenset[Numeric]
MAX_ROOT_DEGREE = 8
ROOT_ITERATION_COUNT = 200
BISECTION_COUNT = 24
SECANT_STEP = CONTEXT.mpf(10) ** -40
SAME_POINT_TOLERANCE = CONTEXT.mpf(10) ** -20
# Further out, an exponential dwarfs the other terms, and unequal sides would compare as equal.
MAX_EXPONENTIAL_SAMPLE_DISTANCE = 10
# Separates close roots, such as ln 3 and ln 4. The irrational offset keeps it off every usual root.
EXPONENTIAL_GRID = [(index + CONTEXT.euler) / 8 for index in range(-32, 48)]


def is_equation(statement: Node) -> bool:
    return all(item.operators[0] in "=≈" for item in list_comparisons(statement))


def find_rational_critical_points(node: Node) -> Iterator[Numeric]:
    """Yield the real zeros and poles of each largest rational function inside `node`."""
    if not tree.get_variables(node):
        return
    if not is_rational_function(node):
        for child in tree.get_children(node):
            yield from find_rational_critical_points(child)
        return
    for polynomial in read_rational_function(node, get_ring(node)):
        for factor, _ in polynomial.factor_list()[1]:
            terms = [CONTEXT.mpf(item.numerator) / item.denominator for item in factor.to_dense()]
            if factor.degree() == 1:
                yield -terms[1] / terms[0]
            elif factor.degree() <= MAX_ROOT_DEGREE:
                roots = CONTEXT.polyroots(terms, ROOT_ITERATION_COUNT, extraprec=CONTEXT.prec)
                yield from (root.real for root in roots if not root.imag)


def find_crossings(
    comparison: Relation, unknown: Variable, critical_points: Sequence[Numeric]
) -> Iterator[Numeric]:
    """Yield the points, except `critical_points`, where the sides of `comparison` cross."""

    def compute_gap(point: Numeric) -> Numeric:
        return measure_gap(comparison, unknown, point)

    find_root = partial(CONTEXT.findroot, compute_gap, verify=False)
    grid = EXPONENTIAL_GRID if len(list_variable_exponents(comparison)) > 1 else []
    gaps = {
        point: compute_gap(point) for point in sorted([*list_sample_points(critical_points), *grid])
    }
    for low, high in pairwise(gaps):
        if gaps[low] * gaps[high] < 0 and not any(low < point < high for point in critical_points):
            with suppress(ZeroDivisionError):
                # mpmath's faster bracketing solvers stop short of the root on curved functions.
                estimate = find_root((low, high), solver="bisect", maxsteps=BISECTION_COUNT)
                root = find_root((estimate, estimate + SAME_POINT_TOLERANCE), solver="secant")
                # The gap is rounded to 0 near the root, so a secant supplies the last digits.
                step = SECANT_STEP * max(abs(root), 1)
                before, after = compute_gap(root - step), compute_gap(root + step)
                root -= step * (after + before) / (after - before)
                if CONTEXT.isfinite(root):
                    yield CONTEXT.chop(root.real, RELATIVE_TOLERANCE)


class SolutionSets:
    def __init__(
        self, question: Node, statements: Sequence[Node], unknown: Variable, precision: Precision
    ) -> None:
        self.unknown = unknown
        self.precision = precision
        self.critical_points: list[Numeric] = []
        self.add_critical_points(question)
        self.question_critical_points = frozenset(self.critical_points)
        for statement in statements:
            with suppress(UnsupportedQuestionError):
                self.add_critical_points(statement)
        samples = list_sample_points(self.critical_points)
        if list_variable_exponents(question):
            limit = max(map(abs, self.critical_points), default=0) + MAX_EXPONENTIAL_SAMPLE_DISTANCE
            samples = [point for point in samples if abs(point) < limit]
        self.all_points = frozenset([*self.critical_points, *samples])
        self.cached_sets: dict[Relation, PointSet] = {}

    def add_critical_points(self, statement: Node) -> None:
        for comparison in list_comparisons(statement):
            difference = subtract_sides(comparison)
            constants = [side for side in comparison.sides if not tree.get_variables(side)]
            if self.unknown in comparison.sides and constants:
                self.add_points([evaluate_real(constants[0], {})])
            elif tree.get_variables(difference):
                self.add_points(find_rational_critical_points(difference))
                if not is_rational_function(difference):
                    self.add_points(find_crossings(comparison, self.unknown, self.critical_points))

    def add_points(self, points: Iterable[Numeric | None]) -> None:
        for point in points:
            if point is not None and all(
                abs(point - other) > SAME_POINT_TOLERANCE * abs(other)
                for other in self.critical_points
            ):
                self.critical_points.append(point)

    def compute_set(self, statement: Node) -> PointSet:
        """Equations are alternatives whichever word joins them, as in "x = 2 and x = 3"."""
        if isinstance(statement, tree.Compound):
            sets = map(self.compute_set, statement.items)
            is_union = statement.connective == "or" or is_equation(statement)
            return frozenset().union(*sets) if is_union else self.all_points.intersection(*sets)
        return frozenset().union(
            *(
                self.all_points.intersection(*map(self.solve_comparison, list_comparisons(case)))
                for case in expand_signs(statement)
            )
        )

    def solve_comparison(self, comparison: Relation) -> PointSet:
        if not tree.get_variables(comparison):
            return self.all_points if self.is_true(comparison) else frozenset()
        if comparison not in self.cached_sets:
            exact = self.undo_rounding(comparison)
            self.cached_sets[comparison] = frozenset(
                point for point in self.all_points if is_satisfied(exact, {self.unknown: point})
            )
        return self.cached_sets[comparison]

    def is_true(self, comparison: Relation) -> bool:
        if is_equation(comparison):
            return self.precision.is_equality_true(comparison)
        return is_satisfied(comparison, {})

    def undo_rounding(self, comparison: Relation) -> Relation:
        """x ≈ 1.41  ->  x = 1.41 + 0.00421…, if √2 is a critical point of an earlier line."""
        left, right = comparison.sides
        for point in (
            self.critical_points if self.precision.list_rounded_numbers(comparison) else ()
        ):
            values = {self.unknown: point}
            gap = evaluate_fraction(subtract_sides(comparison), values)
            if gap == 0 or self.precision.is_rounded(comparison, values, point, self.unknown):
                right = tree.Sum((right, tree.build_number(gap or Fraction(0))))
                break
        return Relation((left, right), ("=",) if is_equation(comparison) else comparison.operators)
