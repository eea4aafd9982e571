"""What the checkers of equations and inequalities share."""

from collections.abc import Sequence
from functools import partial

from stepwell.solver import tree
from stepwell.solver.tree import Node, Variable
from stepwell.solver.working.clauses import Clause, list_comparisons
from stepwell.solver.working.corrections import WrongStep, explain_mistake
from stepwell.solver.working.diagnosis import is_same_claim
from stepwell.solver.working.problem import Problem
from stepwell.solver.working.solution_sets import SolutionSets, is_equation
from stepwell.solver.working.values import Precision
from stepwell.solver.working.verdicts import Mistake

MAX_REPAIR_SAMPLE_COUNT = 4


class RelationChecker:
    def __init__(self, problem: Problem, unknown: Variable, clauses: Sequence[Clause]) -> None:
        self.problem = problem
        self.unknown = unknown
        statements = [x for clause in clauses for x in (clause.statement, *clause.rejected) if x]
        precision = Precision(problem, clauses)
        self.sets = SolutionSets(problem.statement, statements, unknown, precision)
        self.solutions = self.sets.compute_set(problem.statement)
        self.accepted_lines = [problem.statement]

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
        targets = (self.sets.compute_set(previous), self.solutions)
        step = WrongStep(
            previous,
            statement,
            lambda line: self.sets.compute_set(line) in targets,
            [{self.unknown: point} for point in self.sets.landmarks[:MAX_REPAIR_SAMPLE_COUNT]],
        )
        return explain_mistake(self.problem, line_index, step)
