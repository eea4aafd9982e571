"""Reads each line of working and passes it to the checker for the kind of question."""

from collections.abc import Sequence

from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.reading.normalization import normalize_text
from stepwell.solver.working.clauses import Clause, read_clauses
from stepwell.solver.working.comments import may_be_side_calculation, remove_comment
from stepwell.solver.working.equations import EquationChecker
from stepwell.solver.working.expressions import ExpressionChecker
from stepwell.solver.working.inequalities import InequalityChecker
from stepwell.solver.working.letters import LetterResolver
from stepwell.solver.working.problem import Problem
from stepwell.solver.working.readings import list_second_readings
from stepwell.solver.working.results import (
    CheckResult,
    ErrorKind,
    Mistake,
    Progress,
    UnsupportedLine,
)
from stepwell.solver.working.solution_sets import is_equation

Checker = ExpressionChecker | EquationChecker | InequalityChecker
# A comment may have given or rejected a root, so these mistakes are uncertain without it.
ROOT_ERROR_KINDS = frozenset(
    {ErrorKind.SOLUTION_MISSING, ErrorKind.ROOT_LOST_BY_DIVISION, ErrorKind.EXTRANEOUS_SOLUTION}
)
# The answer and a short check of it. Each line costs a separate solution of the question.
ANSWER_SEARCH_LINE_COUNT = 3


def validate_working(problem: Problem, lines: Sequence[str]) -> CheckResult:
    lines = list(map(normalize_text, lines))
    result = retry_failed_line(problem, lines, check_lines(problem, lines))
    if isinstance(result, UnsupportedLine):
        return retry_without_comments(problem, lines, result.line_index) or result
    return result


def retry_without_comments(
    problem: Problem, lines: Sequence[str], first_index: int
) -> CheckResult | None:
    """Return None if line `first_index` has no comment, or a comment could change the result."""
    maths_lines = remove_comments(problem, lines, first_index)
    if maths_lines == lines:
        return None
    result = retry_failed_line(problem, maths_lines, check_lines(problem, maths_lines))
    if isinstance(result, Progress):
        return result if result is Progress.FINISHED else None
    if isinstance(result, Mistake) and is_uncertain_mistake(problem, maths_lines, result):
        return None
    return result if result.line_index >= first_index else None


def remove_comments(problem: Problem, lines: Sequence[str], index: int) -> list[str]:
    """Remove the comment of line `index`, and of each later line that cannot be read."""
    remainder = remove_comment(lines[index], is_last=not any(lines[index + 1 :]))
    maths_lines = [*lines[:index], remainder, *lines[index + 1 :]]
    _, unreadable_line = read_lines(problem, maths_lines)
    if unreadable_line and unreadable_line.line_index > index:
        return remove_comments(problem, maths_lines, unreadable_line.line_index)
    return maths_lines


def is_uncertain_mistake(problem: Problem, maths_lines: Sequence[str], mistake: Mistake) -> bool:
    """A removed comment may have introduced a guess, which the right answer then follows."""
    index = mistake.line_index
    final_lines = list(filter(None, maths_lines[index + 1 :]))[-ANSWER_SEARCH_LINE_COUNT:]
    follows_comment = index > 0 and not maths_lines[index - 1]
    return (
        mistake.kind in ROOT_ERROR_KINDS
        or may_be_side_calculation(maths_lines[index], follows_comment=follows_comment)
        or any(check_lines(problem, [line]) is Progress.FINISHED for line in final_lines)
    )


def retry_failed_line(problem: Problem, lines: Sequence[str], result: CheckResult) -> CheckResult:
    """Return `result`, unless a second reading of the line that it fails passes."""
    if isinstance(result, Progress):
        return result
    failures = []
    for reread_lines, last_index in list_second_readings(lines, result.line_index):
        second_result = check_lines(problem, reread_lines)
        if passes_line(second_result, result.line_index):
            second_result = retry_failed_line(problem, reread_lines, second_result)
            if passes_line(second_result, last_index):
                return second_result
        failures.append(second_result)
    # The parser declines ambiguous notation, but a line that is wrong in both readings is wrong.
    is_wrong = all(isinstance(x, Mistake) and x.line_index == result.line_index for x in failures)
    is_ambiguous = isinstance(result, UnsupportedLine) and len(failures) > 1
    return failures[0] if is_ambiguous and is_wrong else result


def passes_line(result: CheckResult, line_index: int) -> bool:
    return isinstance(result, Progress) or result.line_index > line_index


def check_lines(problem: Problem, lines: Sequence[str]) -> CheckResult:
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
