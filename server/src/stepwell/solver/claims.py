"""Checks what a language model claims. Arguments and results are picklable.

All text goes through the solver's own parser; what it cannot read is never called false.
"""

from collections.abc import Sequence
from dataclasses import dataclass, field
from enum import StrEnum

from stepwell.solver import tree
from stepwell.solver.claim_checks import prose
from stepwell.solver.claim_checks.answer_keys import match_answer
from stepwell.solver.claim_checks.numbers import (
    is_written_number,
    list_readings,
    states_value,
    try_evaluate,
    try_parse,
)
from stepwell.solver.claim_checks.working import Working, group_solutions, read_equation
from stepwell.solver.dispatch import dispatch_question
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.numeric import CONTEXT, Numeric, are_values_equal
from stepwell.solver.printing import format_latex
from stepwell.solver.question import read_question
from stepwell.solver.tree import Node, Relation, Variable

UNIT_FACTORS = (-1, 10, 60, 100, 1000, 3600, 10**4, 10**6)


class ClaimStatus(StrEnum):
    PASSED = "passed"
    FAILED = "failed"
    NOT_CHECKABLE = "not_checkable"


@dataclass(frozen=True)
class NumericCheck:
    status: ClaimStatus
    formulas: list[str] = field(default_factory=list)
    """LaTeX of the equations with their values substituted; empty unless the check passed."""


def check_numeric_answer(
    equations: Sequence[str], assignments: Sequence[str], final_answer: str
) -> NumericCheck:
    """Check that `equations` hold for `assignments` ("x=4") and lead to `final_answer`."""
    relations = [item for item in map(parse_equation, equations) if item]
    values = [item for item in map(parse_assignment, assignments) if item]
    numbers = prose.list_stated_numbers(final_answer)
    workings = [Working(solution, numbers) for solution in group_solutions(values)]
    for working in workings:
        for relation in relations:
            read_equation(working, relation)
    if any(working.has_false_equation for working in workings):
        return NumericCheck(ClaimStatus.FAILED)
    is_fully_read = len(relations) + len(values) == len(equations) + len(assignments)
    if not is_fully_read or any(working.has_undecided_equation for working in workings):
        return NumericCheck(ClaimStatus.NOT_CHECKABLE)
    given_numbers = {node for relation in relations for node in tree.walk_tree(relation)}
    status = check_final_numbers(numbers, workings, given_numbers)
    formulas = dict.fromkeys(
        format_latex(item) for working in workings for item in working.formulas
    )
    return NumericCheck(status, list(formulas) if status is ClaimStatus.PASSED else [])


def parse_equation(text: str) -> Relation | None:
    node = try_parse(text)
    return node if isinstance(node, Relation) and set(node.operators) <= {"=", "≈"} else None


def parse_assignment(text: str) -> tuple[Variable, Node] | None:
    match parse_equation(text):
        case Relation((Variable() as name, value)) if try_evaluate(value, {}) is not None:
            return name, value
    return None


def check_final_numbers(
    numbers: list[Node], workings: list[Working], given_numbers: set[Node]
) -> ClaimStatus:
    """Pass if `numbers` has each solution's last result and nothing that the equations lack."""
    results = [result for working in workings for result in working.results]
    if not numbers or not results:
        return ClaimStatus.NOT_CHECKABLE
    if not any(is_related(number, result) for number in numbers for result in results):
        return ClaimStatus.FAILED
    has_each_result = all(
        any(states_result(number, working.final_results) for number in numbers)
        for working in workings
    )
    is_explained = all(
        number in given_numbers or states_result(number, results) for number in numbers
    )
    return ClaimStatus.PASSED if has_each_result and is_explained else ClaimStatus.NOT_CHECKABLE


def states_result(number: Node, results: Sequence[Node]) -> bool:
    return any(
        states_value(stated, try_evaluate(reading, {}))
        for stated in list_readings(number)
        for result in results
        for reading in list_readings(result)
    )


def is_related(number: Node, result: Node) -> bool:
    """Return whether `number` could be `result` in another unit or as a whole number."""
    stated: Numeric = try_evaluate(number, {})
    value: Numeric = try_evaluate(result, {})
    scaled = (value * CONTEXT.power(factor, sign) for factor in UNIT_FACTORS for sign in (1, -1))
    return (
        states_result(number, [result])
        or any(are_values_equal(stated, candidate) for candidate in scaled)
        or stated in (CONTEXT.floor(value), CONTEXT.ceil(value))
    )


def find_false_equalities(rich_text: str) -> list[str]:
    """Return each purely numeric equality that `rich_text` asserts and that is false."""
    return [
        text
        for text, left, right in prose.list_asserted_equalities(rich_text)
        if is_false_calculation(left, right)
    ]


def is_false_calculation(left: Node, right: Node) -> bool:
    # "1 = 100" is more often a unit conversion or a derived contradiction than a calculation.
    if is_written_number(left) and is_written_number(right):
        return False
    working = Working({}, [])
    read_equation(working, tree.build_equation(left, right))
    return working.has_false_equation


def check_answer_key(prompt: str, answer_key: str) -> ClaimStatus:
    """Return whether the solver's answer to `prompt` agrees with or contradicts `answer_key`."""
    try:
        solution = dispatch_question(read_question(prompt))
        is_match = match_answer(solution.final_answer, read_question(answer_key))
    except UnsupportedQuestionError:
        return ClaimStatus.NOT_CHECKABLE
    if is_match is None:
        return ClaimStatus.NOT_CHECKABLE
    return ClaimStatus.PASSED if is_match else ClaimStatus.FAILED
