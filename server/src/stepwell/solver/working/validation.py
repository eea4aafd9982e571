"""Reads each line of working and passes it to the checker for the kind of question."""

import re
from collections.abc import Sequence

from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.reading.normalization import normalize_text
from stepwell.solver.working.clauses import Clause, read_clauses
from stepwell.solver.working.equations import EquationChecker
from stepwell.solver.working.expressions import ExpressionChecker
from stepwell.solver.working.inequalities import InequalityChecker
from stepwell.solver.working.letters import LetterResolver
from stepwell.solver.working.problem import Problem
from stepwell.solver.working.solution_sets import is_equation
from stepwell.solver.working.verdicts import Progress, UnsupportedLine, Verdict

Checker = ExpressionChecker | EquationChecker | InequalityChecker

# Notation with a second meaning, which is tried before a line is failed.
SECOND_READINGS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        # A note of the operation: "2x = 8 (-3)", "2x = 8 | ÷2", or "-3 -3" under the two sides.
        (r" (?:[(\[][-+×÷*/x] ?-?[\w.]+[)\]]|\| ?[-+×÷*/:] ?\(?-?[\w.]+\)?)$", ""),
        (r"^([-+×÷*/] ?-?[\w.]+) \1$|^\(?[×÷*/] ?-?[\w.]+\)?$", ""),
        # A denominator without its brackets: "3/2x" and "(4 ± 2)/2×3".
        (r"/ ?(\d+(?:[a-z](?:\^\{?\d+\}?)?)+|2 ?[×*·] ?\d+)", r"/(\1)"),
        # A coefficient without its brackets: "x/2y" for (x/2)y.
        (r"(\w+/\d+)(?=[a-z(√])", r"(\1)"),
        # A typed plus-or-minus sign.
        (r"\+ ?-", "±"),
        # Two equations with only a space or "=" between them.
        (r"(= ?-?[\d./]+) (?=[\w(][^=]*=)", r"\1, "),
        (r"^(?!.*(?:[,;或]|or|and))([^=]+=[^=]+)=([^=]*[a-z][^=]*=[^=]+)$", r"\1⇒\2"),
        # A list that looks like a thousands separator, and a decimal comma.
        (r"(?<=\d),(?=\d{3})", ", "),
        (r"(?<=\d),(?=\d)", "."),
    )
]


def validate_working(problem: Problem, lines: Sequence[str]) -> Verdict:
    lines = list(map(normalize_text, lines))
    verdict = check_lines(problem, lines)
    for pattern, replacement in SECOND_READINGS:
        if isinstance(verdict, Progress) or not pattern.search(lines[verdict.line_index]):
            continue
        index = verdict.line_index
        reread_lines = [*lines[:index], *(pattern.sub(replacement, x) for x in lines[index:])]
        second_verdict = check_lines(problem, reread_lines)
        if isinstance(second_verdict, Progress) or second_verdict.line_index > index:
            lines, verdict = reread_lines, second_verdict
    return verdict


def check_lines(problem: Problem, lines: Sequence[str]) -> Verdict:
    clauses, unreadable_line = read_lines(problem, lines)
    if not clauses:
        return unreadable_line or UnsupportedLine(0)
    checker = create_checker(problem, clauses)
    for clause in clauses:
        try:
            if failure := checker.check_clause(clause):
                return failure
        except UnsupportedQuestionError:
            return UnsupportedLine(clause.line_index)
    return unreadable_line or checker.conclude_working()


def read_lines(
    problem: Problem, lines: Sequence[str]
) -> tuple[list[Clause], UnsupportedLine | None]:
    """Return the clauses up to the first line that cannot be read, and that line."""
    resolver = LetterResolver(problem)
    unknown_name = problem.unknown.name if problem.unknown else ""
    clauses: list[Clause] = []
    for index, line in enumerate(lines):
        try:
            written = read_clauses(line, index, unknown_name)
            clauses += [item for clause in written for item in resolver.resolve_clause(clause)]
        except UnsupportedQuestionError:
            return clauses, UnsupportedLine(index)
    return clauses, None


def create_checker(problem: Problem, clauses: Sequence[Clause]) -> Checker:
    if problem.unknown is None:
        return ExpressionChecker(problem, clauses)
    if is_equation(problem.statement):
        return EquationChecker(problem, problem.unknown, clauses)
    return InequalityChecker(problem, problem.unknown, clauses)
