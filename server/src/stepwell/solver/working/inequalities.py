"""Checks the working of an inequality: a line keeps the solution set, or is one part of it."""

from collections.abc import Sequence
from dataclasses import replace

from stepwell.solver import tree
from stepwell.solver.equations.structure import get_degree
from stepwell.solver.equations.truth import compare_sides
from stepwell.solver.tree import Node, Relation, Variable
from stepwell.solver.working.clauses import CONCLUSIONS, Clause, list_comparisons, list_items
from stepwell.solver.working.corrections import find_answer
from stepwell.solver.working.diagnosis import is_unbalanced
from stepwell.solver.working.forms import is_isolated, is_solved
from stepwell.solver.working.problem import Problem
from stepwell.solver.working.relations import RelationChecker
from stepwell.solver.working.results import (
    CheckResult,
    ErrorKind,
    Failure,
    Mistake,
    Progress,
    UnsupportedLine,
)
from stepwell.solver.working.solution_sets import PointSet, is_equation


class InequalityChecker(RelationChecker):
    def __init__(self, problem: Problem, unknown: Variable, clauses: Sequence[Clause]) -> None:
        super().__init__(problem, unknown, clauses)
        comparisons = list_comparisons(problem.statement)
        self.is_linear = all(get_degree(item, unknown) in (0, 1) for item in comparisons)
        self.undefined_points = frozenset(
            point
            for point in self.sets.all_points
            if any(compare_sides(item, {unknown: point}) is None for item in comparisons)
        )
        # The halves of a compound inequality, which may be solved one after the other.
        self.half_sets = set(map(self.sets.compute_set, comparisons))
        # Cases that no earlier line lists must add up to the solutions by the end.
        self.case_sets: list[PointSet] = []
        self.first_case: tuple[Node, int, Node] | None = None
        self.answer_sets: list[PointSet] = []
        # After "if x > 0", a line need hold only under that condition.
        self.has_conditions = False
        # The last line that is right except for values outside the domain of the question.
        self.undefined_line_index: int | None = None
        self.last_line_index = clauses[-1].line_index

    def check_clause(self, clause: Clause) -> Failure | None:
        statement = clause.statement
        if statement is None:
            return None
        if clause.is_aside:
            self.has_conditions |= not self.is_linear and not is_equation(statement)
            return None
        if not all(isinstance(item, Relation) for item in list_items(statement)):
            is_list = all(map(self.is_critical_value, list_items(statement)))
            return None if is_list else UnsupportedLine(clause.line_index)
        if statement in CONCLUSIONS.values():
            return self.check_step(statement, clause.line_index)
        if mistake := self.find_false_calculation(statement, clause.line_index):
            return mistake
        if not tree.get_variables(statement):
            is_expected = self.sets.compute_set(statement) or not all(self.half_sets)
            return None if is_expected else UnsupportedLine(clause.line_index)
        if is_equation(statement):
            return self.check_critical_values(statement, clause.line_index)
        return self.check_step(self.resolve_commas(statement), clause.line_index)

    def resolve_commas(self, statement: Node) -> Node:
        """A comma means "or" in "x < 1, x > 3" and "and" in "x > 1, x < 3"."""
        if isinstance(statement, tree.Compound) and statement.connective == "list":
            union = replace(statement, connective="or")
            if self.sets.compute_set(union) == self.solutions or not self.sets.compute_set(
                statement
            ):
                return union
        return statement

    def is_critical_value(self, item: Node) -> bool:
        if isinstance(item, Relation) or tree.get_variables(item):
            return False
        roots = self.sets.compute_set(tree.build_equation(self.unknown, item))
        return bool(roots) and roots <= self.sets.question_critical_points

    def check_critical_values(self, equation: Node, line_index: int) -> Failure | None:
        roots = self.sets.compute_set(equation)
        previous = self.accepted_lines[-1]
        if roots <= self.sets.question_critical_points or roots == self.sets.all_points:
            self.accepted_lines.append(equation)
            self.answer_sets += [roots] if roots == self.solutions else []
            return None
        if is_equation(previous) and not is_solved(previous, self.unknown):
            return self.explain_line(equation, line_index, previous)
        # A lone "x = 0" may introduce a test value.
        if not isinstance(previous, Relation) or (len(roots) == 1 and not self.is_linear):
            return UnsupportedLine(line_index)
        if self.answer_sets or len(previous.sides) > 2:
            return UnsupportedLine(line_index)
        return self.explain_line(equation, line_index, tree.build_equation(*previous.sides))

    def check_step(self, statement: Node, line_index: int) -> Failure | None:
        points = self.sets.compute_set(statement)
        previous = self.accepted_lines[-1]
        halves = set(map(self.sets.compute_set, list_comparisons(statement)))
        # Until the answer, a line may leave the domain of the question unstated.
        ignored = frozenset() if is_isolated(statement, self.unknown) else self.undefined_points
        is_single = self.is_linear and len(list_comparisons(self.problem.statement)) == 1
        if (
            is_single
            and not self.sets.question_critical_points
            and is_unbalanced(previous, statement)
        ):
            return self.explain_line(statement, line_index, previous)
        if points != self.solutions == points - self.undefined_points:
            self.undefined_line_index = line_index
        if points - ignored == self.solutions:
            self.half_sets |= halves
            self.first_case = None
        elif points | self.undefined_points == self.sets.all_points and self.undefined_points:
            self.answer_sets += [points] if is_solved(statement, self.unknown) else []
            return None
        elif points not in self.half_sets:
            if not self.is_case(statement, points):
                return self.explain_failure(statement, line_index)
            self.half_sets |= halves if len(halves) > 1 else set()
            self.case_sets.append(points)
            self.first_case = self.first_case or (statement, line_index, previous)
        self.accepted_lines.append(statement)
        if is_solved(statement, self.unknown):
            self.answer_sets.append(points)
        return None

    def explain_failure(self, statement: Node, line_index: int) -> Failure:
        # A bare "x ≥ 1" that is followed by more working is also a condition.
        has_bare_condition = self.first_case and is_isolated(self.first_case[0], self.unknown)
        if self.has_conditions or (has_bare_condition and not is_isolated(statement, self.unknown)):
            return UnsupportedLine(line_index)
        return self.explain_line(statement, line_index, self.find_source_line())

    def find_source_line(self) -> Node:
        """After a finished half, the next line comes from a half that has no answer yet."""
        lines = [line for line in reversed(self.accepted_lines) if not is_equation(line)]
        if is_solved(lines[0], self.unknown) and self.solutions not in self.answer_sets:
            halves = (half for line in lines for half in list_comparisons(line))
            open_halves = (x for x in halves if self.sets.compute_set(x) not in self.answer_sets)
            return next(open_halves, self.problem.statement)
        return lines[0]

    def is_case(self, statement: Node, points: PointSet) -> bool:
        """True for a subset or a superset of the solutions that ends at critical values."""
        bounds = (tree.build_equation(*item.sides) for item in list_comparisons(statement))
        return (
            not self.is_linear
            and (points <= self.solutions or points >= self.solutions)
            and all(
                self.sets.compute_set(item) <= self.sets.question_critical_points for item in bounds
            )
        )

    def adds_up(self, parts: Sequence[PointSet]) -> bool:
        subsets = [part for part in parts if part <= self.solutions]
        supersets = [part for part in parts if part >= self.solutions]
        return (bool(subsets) and frozenset().union(*subsets) == self.solutions) or (
            bool(supersets) and self.sets.all_points.intersection(*supersets) == self.solutions
        )

    def conclude_working(self) -> CheckResult:
        if self.adds_up(self.answer_sets):
            return Progress.FINISHED
        is_answered = is_solved(self.accepted_lines[-1], self.unknown) and not self.has_conditions
        if is_answered and self.undefined_line_index == self.last_line_index:
            answer = find_answer(self.problem)
            return Mistake(self.last_line_index, ErrorKind.EXTRANEOUS_SOLUTION, answer)
        if self.first_case and is_answered and not self.adds_up(self.case_sets):
            return self.explain_line(*self.first_case)
        return Progress.UNSOLVED
