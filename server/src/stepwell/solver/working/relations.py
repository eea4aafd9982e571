"""What the checkers of equations and inequalities share."""

from collections.abc import Sequence
from functools import partial

from stepwell.solver import tree
from stepwell.solver.tree import Node, Variable
from stepwell.solver.working.clauses import Clause, list_comparisons
from stepwell.solver.working.corrections import WrongStep, explain_mistake
from stepwell.solver.working.diagnosis import is_same_claim
from stepwell.solver.working.problem import Problem
from stepwell.solver.working.results import Mistake
from stepwell.solver.working.solution_sets import SolutionSets, is_equation
from stepwell.solver.working.values import Precision

MAX_REPAIR_SAMPLE_COUNT = 4


class RelationChecker:
    def __init__(self, problem: Problem, unknown: Variable, clauses: Sequence[Clause]) -> None:
        self.problem = problem
        self.unknown = unknown
        statements = [x for clause in clauses for x in (clause.statement, *clause.rejected) if x]
        self.precision = Precision(problem, clauses)
        self.sets = self.create_sets(statements)
        self.solutions = self.sets.compute_set(problem.statement)
        self.accepted_lines = [problem.statement]

    def create_sets(self, statements: Sequence[Node]) -> SolutionSets:
        return SolutionSets(self.problem.statement, statements, self.unknown, self.precision)

    def has_absolute_value(self) -> bool:
        return any(tree.contains_type(line, tree.Absolute) for line in self.accepted_lines)

    def find_false_calculation(self, statement: Node, line_index: int) -> Mistake | None:
        """Find an equality of two numbers that is false, as in x = 6/2 = 4."""
        for item in list_comparisons(statement):
            if is_equation(item) and not tree.get_variables(item) and not self.sets.is_true(item):
                left, right = item.sides
                step = WrongStep(left, right, partial(is_same_claim, left), [{}])
                return explain_mistake(self.problem, line_index, step)
        return None

    def explain_line(self, statement: Node, line_index: int, previous: Node) -> Mistake:
        def has_expected_set(line: Node, sets: SolutionSets) -> bool:
            sources = (previous, self.problem.statement)
            return sets.compute_set(line) in map(sets.compute_set, sources)

        def is_valid(line: Node) -> bool:
            # `self.sets` lacks the roots of `line`, so it can only rule a line out.
            return has_expected_set(line, self.sets) and has_expected_set(
                line, self.create_sets([previous, line])
            )

        is_trivial = self.sets.compute_set(previous) in (frozenset(), self.sets.all_points)
        points = [] if is_trivial else self.sets.critical_points[:MAX_REPAIR_SAMPLE_COUNT]
        step = WrongStep(previous, statement, is_valid, [{self.unknown: x} for x in points])
        return explain_mistake(self.problem, line_index, step)
