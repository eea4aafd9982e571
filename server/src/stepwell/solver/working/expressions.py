"""Checks the working of a calculation or an expression: every line must keep its value."""

from collections.abc import Iterator, Sequence
from itertools import combinations, product

from stepwell.solver import tree
from stepwell.solver.equations.structure import has_decimals
from stepwell.solver.limits import check_magnitude
from stepwell.solver.numeric import evaluate_numerically
from stepwell.solver.tree import Node, Relation
from stepwell.solver.working.clauses import Clause, get_sides, list_comparisons, list_items
from stepwell.solver.working.corrections import WrongStep, explain_mistake
from stepwell.solver.working.diagnosis import find_faulty_rule, is_same_claim
from stepwell.solver.working.forms import (
    count_leaves,
    has_same_form,
    is_final_expression,
    is_simplest,
)
from stepwell.solver.working.problem import Problem
from stepwell.solver.working.results import CheckResult, Failure, Mistake, Progress, UnsupportedLine
from stepwell.solver.working.solution_sets import is_equation
from stepwell.solver.working.values import Precision, list_shared_samples

MIN_GRID_CELL_COUNT = 3


def list_parts(expression: Node) -> Iterator[Node]:
    """Yield what a side calculation may work out: a subtree, or two of its terms or factors."""
    for node in tree.walk_tree(expression):
        yield node
        yield from map(tree.Sum, combinations(tree.get_terms(node), 2))
        yield from map(tree.Product, combinations(tree.get_factors(node), 2))
        for first, second in combinations(tree.get_factors(node), 2):
            yield from map(tree.Product, product(tree.get_terms(first), tree.get_terms(second)))


def restates_part(expression: Node, part: Node) -> bool:
    """True if `expression` copies or works out `part`, which has the same value."""
    is_result = tree.get_number_value(part) is None and is_simplest(expression)
    return is_result or has_same_form(expression, part)


class ExpressionChecker:
    def __init__(self, problem: Problem, clauses: Sequence[Clause]) -> None:
        self.problem = problem
        self.precision = Precision(problem, clauses)
        self.target = tree.substitute_nodes(problem.statement, dict(problem.given_values.items()))
        check_magnitude(self.target)
        self.main_line = self.target
        self.side_result: Node | None = None
        # The first true calculation, since the last main line, that is no part of that line.
        self.unrelated_step: tuple[Node, Clause] | None = None
        self.calculations: list[Node] = []
        self.results = [
            get_sides(x)[-1] for clause in clauses for x in list_items(clause.statement)
        ]
        self.ends_on_target = any(is_same_claim(self.target, last) for last in self.results[-1:])

    def check_clause(self, clause: Clause) -> Failure | None:
        if any(map(self.excludes_valid_value, list_items(clause.statement))):
            return UnsupportedLine(clause.line_index)
        # Inequalities are notes on the domain, such as x ≠ 1.
        items = list(map(self.add_percent_base, filter(is_equation, list_items(clause.statement))))
        failures = (self.check_item(item, clause, is_listed=len(items) > 1) for item in items)
        return next(filter(None, failures), None)

    def add_percent_base(self, item: Node) -> Node:
        """10% = 8  ->  10% × 80 = 8, in a question about a percentage of 80."""
        base = self.problem.percent_base
        match item:
            case Relation((tree.Percent() as rate, *values), operators) if base:
                if not is_same_claim(rate, values[0]):
                    part = tree.Product((rate, base), is_explicit=True)
                    return Relation((part, *values), operators)
        return item

    def excludes_valid_value(self, note: Node) -> bool:
        match note:
            case Relation((letter, value), ("≠",)) if tree.get_variables(self.target) == [letter]:
                number = tree.get_number_value(value)
                values = dict.fromkeys(tree.get_variables(letter), number or 0)
                return number is not None and evaluate_numerically(self.target, values) is not None
        return False

    def check_item(self, item: Node, clause: Clause, *, is_listed: bool) -> Failure | None:
        first, last = get_sides(item)[0], get_sides(item)[-1]
        is_main = any(
            self.continues_expression(x, first, clause) for x in (self.main_line, self.target)
        )
        if not is_main and (failure := self.check_side_start(item, clause, is_listed=is_listed)):
            return failure
        for equality in list_comparisons(item):
            if not self.precision.is_equality_true(equality):
                return self.explain_equality(equality, item, clause, is_main=is_main)
        if is_main:
            self.main_line, self.side_result, self.unrelated_step = last, None, None
        else:
            self.side_result = last
            self.calculations.append(first)
        return None

    def continues_expression(self, previous: Node, written: Node, clause: Clause) -> bool:
        equality = Relation((previous, written), (clause.leading_operator or "=",))
        return self.precision.is_equality_true(equality)

    def check_side_start(self, item: Node, clause: Clause, *, is_listed: bool) -> Failure | None:
        """`item` starts with another value than the question: a side calculation, or a mistake."""
        first = get_sides(item)[0]
        if clause.is_aside or (
            self.side_result and self.continues_expression(self.side_result, first, clause)
        ):
            return None
        if clause.leading_operator:
            is_open = self.side_result and tree.get_number_value(self.side_result) is None
            previous = self.side_result if is_open and self.side_result else self.main_line
            return self.explain_step(previous, first, clause)
        is_calculation = isinstance(item, Relation) or self.is_worked_out(first)
        parts = self.find_equal_parts(first)
        is_part = any(restates_part(first, part) for part in parts)
        is_side_note = is_part and (self.ends_on_target or self.has_grid())
        if is_side_note or (is_calculation and parts):
            return None
        is_faulty = not self.ends_on_target and find_faulty_rule(self.main_line, first)
        if is_faulty or not (is_calculation or is_listed):
            return self.explain_step(self.main_line, first, clause)
        self.unrelated_step = self.unrelated_step or (first, clause)
        return None

    def has_grid(self) -> bool:
        """True if several parts stand alone, as x², 5x, 2x and 10 do for (x + 2)(x + 5)."""
        cells = (item for item in set(self.results) if not is_same_claim(item, self.target))
        cell_count = sum(bool(self.find_equal_parts(cell)) for cell in cells)
        return isinstance(self.target, tree.Product) and cell_count >= MIN_GRID_CELL_COUNT

    def is_worked_out(self, expression: Node) -> bool:
        """True for a "12 × 3" that a later line evaluates on the way to 1.2 × 0.3."""
        if not self.ends_on_target or tree.get_variables(expression):
            return False
        return sum(is_same_claim(expression, result) for result in self.results) > 1

    def find_equal_parts(self, expression: Node) -> list[Node]:
        parts = {*list_parts(self.main_line), *list_parts(self.target)}
        return [part for part in parts if is_same_claim(part, expression)]

    def explain_equality(
        self, equality: Relation, item: Node, clause: Clause, *, is_main: bool
    ) -> Failure:
        left, right = equality.sides
        # "x - 2 = 0" is an equation, and "3 × 4 = 12 + 2 = 14" uses "=" to mean "and then".
        is_solving = tree.get_variables(left) and (
            right == tree.ZERO or not (is_main or tree.get_variables(right))
        )
        sides = get_sides(item)
        is_run_on = not is_main and len(sides) > 2 and is_same_claim(self.target, sides[-1])
        if is_solving or is_run_on:
            return UnsupportedLine(clause.line_index)
        return self.explain_step(left, right, clause)

    def explain_step(self, previous: Node, written: Node, clause: Clause) -> Mistake:
        samples = list_shared_samples(previous, written)[:1]
        step = WrongStep(previous, written, lambda line: is_same_claim(previous, line), samples)
        return explain_mistake(self.problem, clause.line_index, step)

    def has_used_every_number(self) -> bool:
        """True if separate calculations have done all of a question such as 2 + 3 × 4."""
        if has_decimals(self.target) or tree.contains_type(
            self.target, tree.Quotient, tree.Variable
        ):
            return False
        numbers = count_leaves(self.target)
        is_complete = 1 < len(self.calculations) == numbers.total() - 1
        return is_complete and numbers <= count_leaves(tree.build_sum(self.calculations))

    def conclude_working(self) -> CheckResult:
        if is_final_expression(self.problem, self.main_line):
            return Progress.FINISHED
        if self.unrelated_step and self.has_used_every_number():
            return self.explain_step(self.main_line, *self.unrelated_step)
        if self.unrelated_step:
            return UnsupportedLine(self.unrelated_step[1].line_index)
        return Progress.UNFACTORIZED if self.problem.asks_for_factors else Progress.UNSIMPLIFIED
