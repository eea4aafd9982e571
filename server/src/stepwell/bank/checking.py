"""Recomputes answer keys with SymPy. Neither the solver's rules nor a template's key is used."""

import statistics
from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum
from fractions import Fraction
from itertools import pairwise

import sympy
from sympy import Expr

from stepwell.bank.models import BankItem
from stepwell.bank.schemas import CHOICE_LETTERS
from stepwell.bank.stated_math import (
    CheckKind,
    StatedMath,
    parse_alternatives,
    parse_statements,
    round_half_up,
    split_assignments,
)
from stepwell.solver import tree
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Node

RELATIONS = {"=": "==", "≠": "!=", "<": "<", ">": ">", "≤": "<=", "≥": ">="}
STATISTICS: dict[CheckKind, Callable[[list[Fraction]], list[Fraction]]] = {
    CheckKind.MEAN: lambda values: [statistics.mean(values)],
    CheckKind.MEDIAN: lambda values: [statistics.median(values)],
    CheckKind.MODE: statistics.multimode,
    CheckKind.RANGE: lambda values: [max(values) - min(values)],
}


# What SymPy and unpacking raise when the stated maths does not have the shape that its kind needs.
MISMATCH_ERRORS = (
    UnsupportedQuestionError,
    sympy.BasePolynomialError,
    AttributeError,
    LookupError,
    NotImplementedError,
    TypeError,
    ValueError,
)


class CheckStatus(StrEnum):
    PASSED = "passed"
    FAILED = "failed"
    NEEDS_REVIEWER = "needs a reviewer"


@dataclass(frozen=True)
class CheckResult:
    status: CheckStatus
    reason: str = ""


def check_item(item: BankItem) -> CheckResult:
    if item.stated_math is None:
        return CheckResult(CheckStatus.NEEDS_REVIEWER, "the item states no maths")
    stated = StatedMath.model_validate(item.stated_math)
    keys = sorted({str(content["answerKey"]) for content in item.content.values()})
    try:
        correct_keys = find_correct_keys(stated, keys)
    except MISMATCH_ERRORS as error:
        return CheckResult(CheckStatus.FAILED, f"check={stated.kind} does not apply: {error}")
    if correct_keys != keys:
        reason = f"keys={keys}, correct_keys={correct_keys} for {stated.text}"
        return CheckResult(CheckStatus.FAILED, reason)
    return CheckResult(CheckStatus.PASSED)


def find_correct_keys(stated: StatedMath, keys: list[str]) -> list[str]:
    """Return the letters of all correct choices or, without choices, the correct `keys`."""
    candidates = dict(zip(CHOICE_LETTERS, stated.choices, strict=False)) or {
        key: key for key in keys
    }
    return [key for key, answer in candidates.items() if CHECKS[stated.kind](stated, answer)]


def evaluate_node(node: Node) -> Expr:
    match node:
        case tree.Derivative(operand, variable, order):
            return sympy.diff(convert_to_sympy(operand), convert_to_sympy(variable), order)
        case tree.Integral():
            integrand, *limits = map(convert_to_sympy, tree.get_children(node))
            return sympy.integrate(integrand, tuple(limits))
        case tree.Relation(sides, operators):
            pairs = zip(pairwise(map(evaluate_node, sides)), operators, strict=True)
            return sympy.And(*(sympy.Rel(*pair, RELATIONS[operator]) for pair, operator in pairs))
        case tree.Point() | tree.Ratio():
            return sympy.Tuple(*map(convert_to_sympy, tree.get_children(node)))
    return convert_to_sympy(node)


def evaluate_statements(text: str) -> list[Expr]:
    """Return the statements of `text` with its given values substituted."""
    statements, assignments = split_assignments(parse_statements(text))
    values = {evaluate_node(name): evaluate_node(value) for name, value in assignments.items()}
    return [evaluate_node(statement).xreplace(values) for statement in statements]


def are_equal(first: Expr, second: Expr) -> bool:
    difference = first - second
    if difference.is_number:
        return bool(difference.evalf(30, chop=True) == 0)
    return bool(sympy.cancel(difference) == 0)


def round_as_stated(value: Expr, stated: StatedMath) -> Expr:
    if stated.decimal_place_count is None:
        return value
    return sympy.Rational(round_half_up(value, stated.decimal_place_count))


def is_value(stated: StatedMath, answer: str) -> bool:
    [expected], [actual] = evaluate_statements(stated.text), evaluate_statements(answer)
    return are_equal(round_as_stated(expected, stated), actual)


def is_simplest_ratio(stated: StatedMath, answer: str) -> bool:
    [expected], [actual] = evaluate_statements(stated.text), evaluate_statements(answer)
    scales = {given / part for given, part in zip(expected, actual, strict=True)}
    return len(scales) == 1 and sympy.igcd(*actual) == 1


def is_solution_set(stated: StatedMath, answer: str) -> bool:
    """An inequality among the statements, such as `x > 0`, restricts the solutions."""
    statements = evaluate_statements(stated.text)
    equations = [statement for statement in statements if isinstance(statement, sympy.Eq)]
    solutions = [
        solution
        for solution in sympy.solve(equations, dict=True, simplify=False)
        if all(item.xreplace(solution) for item in statements if item not in equations)
    ]
    if stated.unknown is not None:
        values = [solution[sympy.Symbol(stated.unknown)] for solution in solutions]
        [actual] = evaluate_statements(answer)
        return len(values) == 1 and are_equal(round_as_stated(values[0], stated), actual)
    expected = {frozenset(sympy.Eq(*pair) for pair in item.items()) for item in solutions}
    return expected == {frozenset(map(evaluate_node, item)) for item in parse_alternatives(answer)}


def solve_inequality(inequality: sympy.Basic) -> sympy.Set:
    """Solve a polynomial inequality or a chain of them. SymPy's `as_set` is 20 times slower."""
    if isinstance(inequality, sympy.And):
        return sympy.Intersection(*map(solve_inequality, inequality.args))
    polynomial = sympy.Poly(inequality.lhs - inequality.rhs)
    return sympy.Union(*sympy.solve_poly_inequality(polynomial, inequality.rel_op))


def is_inequality_solution(stated: StatedMath, answer: str) -> bool:
    """A number is correct if it is the greatest or the least solution."""
    [inequality], [actual] = evaluate_statements(stated.text), evaluate_statements(answer)
    solutions = solve_inequality(inequality)
    if actual.is_number:
        return bool(solutions.is_closed and solutions.boundary == {actual})
    return bool(solutions == solve_inequality(actual))


def is_line_through_points(stated: StatedMath, answer: str) -> bool:
    [equation] = evaluate_statements(answer)
    coordinates = sympy.symbols("x y")
    points = evaluate_statements(stated.text)
    return all(equation.subs(zip(coordinates, point, strict=True)) for point in points)


def is_antiderivative(stated: StatedMath, answer: str) -> bool:
    [integral], [actual] = parse_statements(stated.text), evaluate_statements(answer)
    integrand, variable = map(convert_to_sympy, tree.get_children(integral))
    return are_equal(integrand, sympy.diff(actual, variable))


def is_sign_word(stated: StatedMath, answer: str) -> bool:
    [value] = evaluate_statements(stated.text)
    return answer in stated.sign_words[int(sympy.sign(value)) + 1]


def is_statistic(stated: StatedMath, answer: str) -> bool:
    values = [Fraction(value.p, value.q) for value in evaluate_statements(stated.text)]
    return STATISTICS[stated.kind](values) == evaluate_statements(answer)


CHECKS: dict[CheckKind, Callable[[StatedMath, str], bool]] = {
    CheckKind.VALUE: is_value,
    CheckKind.RATIO: is_simplest_ratio,
    CheckKind.SOLUTIONS: is_solution_set,
    CheckKind.INEQUALITY: is_inequality_solution,
    CheckKind.LINE: is_line_through_points,
    CheckKind.ANTIDERIVATIVE: is_antiderivative,
    CheckKind.SIGN: is_sign_word,
    **dict.fromkeys(STATISTICS, is_statistic),
}
