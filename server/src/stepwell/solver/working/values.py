"""Compares the values of expressions, exactly or as far as a student has rounded them."""

from collections.abc import Sequence
from fractions import Fraction

from stepwell.solver import tree
from stepwell.solver.equations.structure import has_decimals
from stepwell.solver.equivalence import is_in_real_domain, list_samples
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.numeric import Numeric, VariableValues, are_values_equal, evaluate_numerically
from stepwell.solver.polynomials import is_rational_function
from stepwell.solver.rounding import ROUNDING_CONCEPTS
from stepwell.solver.rules.shapes import split_sign
from stepwell.solver.tree import Node, Relation
from stepwell.solver.working.clauses import Clause, get_sides, list_items
from stepwell.solver.working.problem import Problem

# In units of the last decimal place: the student has either rounded or truncated.
ROUNDING_OFFSETS = (Fraction(-501, 1000), Fraction(999, 1000))
EARLY_ROUNDING_OFFSETS = (Fraction(-1, 100), Fraction(1, 100))
MIN_UNMARKED_PLACE_COUNT = 2
EXACT_PLACE_COUNT = 40


def list_shared_samples(*nodes: Node) -> list[VariableValues]:
    """Letters are positive beside roots and logarithms, as textbooks often assume unstated."""
    variables = tree.get_variables(*nodes)
    is_positive = any(
        isinstance(item, tree.Root | tree.Logarithm | tree.Power) and not is_rational_function(item)
        for node in nodes
        for item in tree.walk_tree(node)
    )
    return list(list_samples(variables, variables if is_positive else ())) if variables else [{}]


def are_equivalent(first: Node, second: Node) -> bool:
    """Raise UnsupportedQuestionError if no sample gives both a value."""
    pairs = (
        (evaluate_numerically(first, values), evaluate_numerically(second, values))
        for values in list_shared_samples(first, second)
        if is_in_real_domain(first, values) and is_in_real_domain(second, values)
    )
    results = [are_values_equal(*pair) for pair in pairs if None not in pair]
    if not results:
        raise UnsupportedQuestionError("The expressions are undefined at every sample")
    return all(results)


def subtract_sides(comparison: Relation) -> Node:
    return tree.Sum((comparison.sides[0], tree.Negation(comparison.sides[1])))


def evaluate_fraction(node: Node, values: VariableValues) -> Fraction | None:
    value = evaluate_numerically(node, values)
    return None if value is None or value.imag else Fraction(str(value.real))


def count_places(number: tree.Number) -> int:
    return max(number.min_decimal_places, tree.count_decimal_places(number.value) or 0)


def calculates_with_decimals(item: Node) -> bool:
    magnitudes = (split_sign(side)[1] for side in get_sides(item))
    is_plain = all(isinstance(side, tree.Number | tree.Variable) for side in magnitudes)
    return not is_plain and has_decimals(*get_sides(item)[:2])


class Precision:
    """Decides whether rounding explains the difference between two sides."""

    def __init__(self, problem: Problem, clauses: Sequence[Clause]) -> None:
        statements = problem.question.statements
        self.exact_nodes = {node for item in statements for node in tree.walk_tree(item)}
        self.is_rounding_requested = bool(problem.question.concepts & ROUNDING_CONCEPTS)
        self.has_early_rounding = not has_decimals(*statements) and any(
            calculates_with_decimals(item)
            for clause in clauses
            for item in list_items(clause.statement)
        )

    def is_equality_true(self, equality: Relation) -> bool:
        """`equality` has two sides, which must agree for all values of their letters."""
        if are_equivalent(*equality.sides):
            return True
        values = list_shared_samples(equality)[0]
        is_constant, is_given = not values, equality.sides[0] in self.exact_nodes
        return (is_constant or equality.operators == ("≈",)) and any(
            self.is_rounded(equality, values, evaluate_numerically(exact, values), exact)
            for exact in equality.sides
            if exact is equality.sides[0] or not (has_decimals(exact) or is_given)
        )

    def is_rounded(
        self, comparison: Relation, values: VariableValues, exact_value: Numeric, exact_side: Node
    ) -> bool:
        """True if the sides can be equal before the numbers outside `exact_side` were rounded."""
        difference = subtract_sides(comparison)
        numbers = self.list_rounded_numbers(comparison) - set(tree.walk_tree(exact_side))
        gap = evaluate_fraction(difference, values) if numbers else None
        if gap is None or not self.needs_rounding(comparison, numbers, exact_value):
            return False
        low = high = gap
        for number in numbers:
            variants = (
                tree.substitute_nodes(difference, {number: tree.build_number(bound)})
                for bound in self.list_bounds(number)
            )
            changes = [(evaluate_fraction(item, values) or gap) - gap for item in variants]
            low, high = low + min(changes), high + max(changes)
        return low <= 0 <= high

    def is_marked(self, comparison: Relation) -> bool:
        return self.is_rounding_requested or comparison.operators == ("≈",)

    def list_rounded_numbers(self, comparison: Relation) -> set[tree.Number]:
        magnitudes = [split_sign(side)[1] for side in comparison.sides]
        is_marked = self.is_marked(comparison)
        inner_place_count = 1 if self.has_early_rounding else MIN_UNMARKED_PLACE_COUNT
        return {
            node
            for node in tree.walk_tree(comparison)
            if isinstance(node, tree.Number)
            if (node in magnitudes and (is_marked or count_places(node)))
            or (node not in self.exact_nodes and count_places(node) >= inner_place_count)
        }

    def needs_rounding(
        self, comparison: Relation, numbers: set[tree.Number], exact_value: Numeric
    ) -> bool:
        """False if `exact_value` is short enough to have been written in full."""
        min_place_count = 0 if self.is_marked(comparison) else MIN_UNMARKED_PLACE_COUNT
        value = round(Fraction(str(abs(exact_value))), EXACT_PLACE_COUNT)
        return value != round(value, max(min_place_count, *map(count_places, numbers)))

    def list_bounds(self, number: tree.Number) -> list[Fraction]:
        offsets = [offset / 10 ** count_places(number) for offset in ROUNDING_OFFSETS]
        if self.has_early_rounding:
            offsets += [offset * number.value for offset in EARLY_ROUNDING_OFFSETS]
        return [number.value + offset for offset in offsets]
