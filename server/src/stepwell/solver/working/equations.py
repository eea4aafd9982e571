"""Checks the working of an equation: no line may add a root, and the cases must keep them all."""

from collections.abc import Sequence
from dataclasses import replace

import sympy

from stepwell.solver import tree
from stepwell.solver.equations.structure import get_degree, has_decimals
from stepwell.solver.numeric import evaluate_numerically
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Node, Relation, Variable
from stepwell.solver.working.clauses import (
    ALL_REALS,
    NO_SOLUTION,
    Clause,
    get_sides,
    join_items,
    list_comparisons,
    list_items,
)
from stepwell.solver.working.contradictions import correct_contradiction
from stepwell.solver.working.corrections import find_answer
from stepwell.solver.working.diagnosis import are_proportional, is_same_claim, is_unbalanced
from stepwell.solver.working.extraneous import may_gain_root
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
from stepwell.solver.working.values import subtract_sides


def complete_equation(item: Node, unknown: Variable) -> Node:
    """3  ->  x = 3, and (x - 2)(x - 3)  ->  (x - 2)(x - 3) = 0"""
    if isinstance(item, tree.Compound):
        return tree.map_children(item, lambda child: complete_equation(child, unknown))
    if isinstance(item, Relation):
        return item
    return tree.build_equation(
        *((item, tree.ZERO) if tree.get_variables(item) else (unknown, item))
    )


def list_zero_factors(statement: Node) -> list[Node]:
    """AB = 0  ->  A = 0, B = 0"""
    return [
        tree.build_equation(factor, tree.ZERO)
        for side in get_sides(statement)
        if isinstance(side, tree.Product) and tree.ZERO in get_sides(statement)
        for factor in filter(tree.get_variables, side.factors)
    ]


def is_complex_root(equation: Relation, unknown: Variable, value: Node) -> bool:
    difference = tree.substitute_nodes(subtract_sides(equation), {unknown: value})
    return evaluate_numerically(difference, {}) == 0


class EquationChecker(RelationChecker):
    def __init__(self, problem: Problem, unknown: Variable, clauses: Sequence[Clause]) -> None:
        completed = [
            replace(item, statement=item.statement and complete_equation(item.statement, unknown))
            for item in clauses
        ]
        super().__init__(problem, unknown, completed)
        self.last_clause = clauses[-1]
        # The solutions, and the false roots that valid steps have added.
        self.candidates = self.solutions
        self.stated_roots: PointSet | None = None
        # The last line that kept every solution, the first case after it, and the cases' roots.
        self.whole_line = problem.statement
        self.first_case: tuple[int, Node] | None = None
        self.case_roots: PointSet = frozenset()

    def check_clause(self, clause: Clause) -> Failure | None:
        items = list_items(clause.statement)
        notes = [item for item in items if not is_equation(item)]
        equations = [item for item in items if is_equation(item)]
        statement = join_items(equations, "or") if notes else clause.statement
        # `check_equations` names more kinds of mistake, but adds the line to `accepted_lines`.
        contradiction_mistake = self.check_contradiction(clause)
        return (
            (self.check_equations(statement, clause) if statement else None)
            or contradiction_mistake
            or next(filter(None, (self.check_note(note, clause) for note in notes)), None)
            or self.check_rejections(clause)
        )

    def check_contradiction(self, clause: Clause) -> Mistake | None:
        """All false statements have the same solution set, so their constants are compared."""
        if self.solutions or clause.is_aside or self.has_absolute_value():
            return None
        statements = {clause.statement, *clause.rejected} - {NO_SOLUTION, ALL_REALS}
        for equation in (x for item in statements if item for x in list_comparisons(item)):
            if correction := correct_contradiction(self.accepted_lines, equation):
                return Mistake(clause.line_index, None, correction)
        return None

    def check_equations(self, statement: Node, clause: Clause) -> Failure | None:
        completed = complete_equation(statement, self.unknown)
        if completed != statement:
            return None if clause.is_aside else self.check_fragment(completed, clause)
        if statement not in (NO_SOLUTION, ALL_REALS) and not tree.get_variables(statement):
            return self.check_calculation(statement, clause)
        failures = (self.check_step(step, clause) for step in split_chain(statement))
        return next(filter(None, failures), None)

    def check_fragment(self, completed: Node, clause: Clause) -> Failure | None:
        """A line without "=" may be a jotting, so it can be wrong only as the final answer."""
        is_answer = clause is self.last_clause and is_solved(completed, self.unknown)
        roots = self.sets.compute_set(completed)
        if (is_answer and self.stated_roots is None) or self.solutions <= roots <= self.candidates:
            return self.check_step(completed, clause)
        return UnsupportedLine(clause.line_index)

    def check_calculation(self, statement: Node, clause: Clause) -> Failure | None:
        truth = self.sets.compute_set(statement)
        if truth == self.solutions:
            self.stated_roots = truth
        self.close_tested_case()
        # A false equality is how a student shows that a case or a candidate fails.
        previous = self.accepted_lines[-1]
        has_discriminant = any(map(self.is_quadratic, list_comparisons(previous)))
        is_empty_case = not self.sets.compute_set(previous) and not has_discriminant
        is_testing = self.candidates != self.solutions and self.stated_roots is not None
        if is_empty_case or is_testing:
            return None
        return self.find_false_calculation(statement, clause.line_index)

    def check_note(self, note: Node, clause: Clause) -> Failure | None:
        """`note` is a domain such as x ≠ 1, the condition of a case, or a numeric comparison."""
        allowed = self.sets.compute_set(note)
        is_exclusion = isinstance(note, Relation) and note.operators == ("≠",)
        unexplained = (
            self.sets.all_points - allowed - self.sets.question_critical_points - self.candidates
        )
        if allowed and self.solutions <= allowed and not (is_exclusion and unexplained):
            self.stated_roots = self.stated_roots and self.stated_roots & allowed
            return None
        if tree.get_variables(note) and (clause.is_aside or self.has_absolute_value()):
            return None
        mistake = self.find_false_calculation(note, clause.line_index)
        return mistake or UnsupportedLine(clause.line_index)

    def check_rejections(self, clause: Clause) -> Failure | None:
        for item in filter(is_equation, filter(tree.get_variables, clause.rejected)):
            roots = self.sets.compute_set(complete_equation(item, self.unknown))
            if roots & self.solutions:
                answer = find_answer(self.problem)
                return Mistake(clause.line_index, ErrorKind.SOLUTION_MISSING, answer)
            if clause.statement and not (clause.is_aside or self.may_be_false_roots(roots)):
                return Mistake(clause.line_index, None, find_answer(self.problem))
            self.stated_roots = (self.stated_roots or frozenset()) - roots
            self.close_tested_case()
        return None

    def may_be_false_roots(self, roots: PointSet) -> bool:
        sources = [item for line in self.accepted_lines for item in list_comparisons(line)]
        return self.may_gain_roots(sources, roots, may_square=False)

    def close_tested_case(self) -> None:
        """A root that is repeated after the answer and then tested does not replace the answer."""
        if self.solutions <= (self.stated_roots or frozenset()):
            self.first_case = None

    def check_step(self, statement: Node, clause: Clause) -> Failure | None:
        has_unknown = tree.get_variables(statement)
        if has_unknown and (mistake := self.find_false_calculation(statement, clause.line_index)):
            return mistake
        roots = self.sets.compute_set(statement)
        if not clause.is_aside and self.has_hidden_error(statement):
            return self.explain_line(statement, clause.line_index, self.accepted_lines[-1])
        # An identity, such as 3(x + 2) = 3x + 6, is a side calculation.
        if roots == self.sets.all_points != self.solutions and statement != ALL_REALS:
            return None
        if not self.follows_previous_line(statement, roots):
            if clause.is_aside:
                return UnsupportedLine(clause.line_index)
            return self.explain_line(statement, clause.line_index, self.find_source_line())
        self.candidates |= roots
        if self.solutions <= roots or not clause.is_aside:
            self.record_step(statement, roots, clause.line_index)
        return None

    def has_hidden_error(self, statement: Node) -> bool:
        """Without real solutions, a wrong line usually has the same solution set as a right one."""
        question, previous = self.problem.statement, self.accepted_lines[-1]
        if self.solutions or not tree.get_variables(statement):
            return False
        is_exact_value = is_isolated(statement, self.unknown) and not has_decimals(statement)
        if is_exact_value and isinstance(question, Relation) and self.is_quadratic(question):
            return any(
                not is_complex_root(question, self.unknown, item.sides[1])
                for item in list_comparisons(statement)
                if item.sides[0] == self.unknown
            )
        return is_same_claim(question, previous) and is_unbalanced(previous, statement)

    def find_source_line(self) -> Node:
        """After a finished case, the next line comes from the line that was split into cases."""
        previous = self.accepted_lines[-1]
        return self.whole_line if is_solved(previous, self.unknown) else previous

    def follows_previous_line(self, statement: Node, roots: PointSet) -> bool:
        if self.solutions and not roots:
            return self.has_empty_case()
        # All quadratics without real roots have the same solution set.
        comparisons = [*list_comparisons(self.problem.statement), *list_comparisons(statement)]
        if not roots and len(comparisons) == 2 and all(map(self.is_quadratic, comparisons)):
            return are_proportional(*comparisons)
        sources = [*list_comparisons(self.accepted_lines[-1]), *list_comparisons(self.whole_line)]
        may_square = tree.contains_type(statement, tree.Power) and self.solutions <= roots
        return self.may_gain_roots(sources, roots, may_square=may_square)

    def may_gain_roots(self, sources: list[Relation], roots: PointSet, *, may_square: bool) -> bool:
        return all(
            any(may_gain_root(x, {self.unknown: root}, may_square=may_square) for x in sources)
            for root in roots - self.candidates
        )

    def is_quadratic(self, equation: Relation) -> bool:
        """False if the squared terms cancel, as in (x + 1)² = x² + 2x."""
        if get_degree(equation, self.unknown) != 2:
            return False
        return bool(sympy.expand(convert_to_sympy(subtract_sides(equation))).free_symbols)

    def has_empty_case(self) -> bool:
        cases = [*list_comparisons(self.whole_line), *list_zero_factors(self.whole_line)]
        return self.has_absolute_value() or not all(map(self.sets.compute_set, cases))

    def record_step(self, statement: Node, roots: PointSet, line_index: int) -> None:
        self.accepted_lines.append(statement)
        is_answer = is_solved(statement, self.unknown)
        solved_items = [item for item in list_items(statement) if is_solved(item, self.unknown)]
        solved_roots = frozenset().union(*map(self.sets.compute_set, solved_items))
        if self.solutions <= roots:
            if not self.has_empty_case() or len(list_items(statement)) > 1:
                self.whole_line = statement
            self.first_case = None
            self.case_roots = frozenset() if is_answer else solved_roots
            self.stated_roots = roots if is_answer else solved_roots or self.stated_roots
            return
        stated_roots = self.stated_roots or frozenset()
        is_selection = bool(roots) and roots <= stated_roots
        if is_selection or not self.solutions <= stated_roots:
            self.first_case = self.first_case or (line_index, statement)
        self.case_roots |= roots
        if solved_roots:
            self.stated_roots = solved_roots | stated_roots

    def conclude_working(self) -> CheckResult:
        if self.first_case and (missing := self.solutions - self.case_roots):
            return self.explain_missing_roots(*self.first_case, missing)
        if self.stated_roots is None or not self.solutions <= self.stated_roots:
            return Progress.UNSOLVED
        if self.stated_roots == self.solutions:
            return Progress.FINISHED
        if self.last_clause.is_declared_answer:
            answer = find_answer(self.problem)
            return Mistake(self.last_clause.line_index, ErrorKind.EXTRANEOUS_SOLUTION, answer)
        return Progress.ROOTS_UNCHECKED

    def explain_missing_roots(self, line_index: int, case: Node, missing: PointSet) -> CheckResult:
        has_alternatives = len(list_comparisons(self.whole_line)) > 1
        has_cases = has_alternatives or self.has_absolute_value()
        is_split = has_cases or case in list_zero_factors(self.whole_line)
        is_divided = not has_cases and all(
            evaluate_numerically(side, {self.unknown: root}) == 0
            for side in get_sides(self.whole_line)
            for root in missing
        )
        is_divided &= missing == {0} or tree.ZERO not in get_sides(self.whole_line)
        if is_split and not is_divided and not is_solved(self.accepted_lines[-1], self.unknown):
            return Progress.UNSOLVED
        if not missing <= set(self.sets.critical_points):
            return self.explain_line(case, line_index, self.whole_line)
        kind = ErrorKind.ROOT_LOST_BY_DIVISION if is_divided else ErrorKind.SOLUTION_MISSING
        return Mistake(line_index, kind, find_answer(self.problem))


def split_chain(statement: Node) -> list[Node]:
    """x = (1 ± 5)/2 = 3 or x = -2  ->  x = (1 ± 5)/2, then x = 3 or x = -2"""
    first, *others = list_items(statement)
    if not isinstance(first, Relation) or not tree.contains_type(first, tree.PlusMinus):
        return [statement]
    subject, *values = first.sides
    pairs = zip(values, first.operators, strict=True)
    *steps, last = (Relation((subject, value), (operator,)) for value, operator in pairs)
    return [*steps, tree.Compound((last, *others), "or") if others else last]
