"""Compares the solver's final answer with an answer key."""

from collections.abc import Sequence
from fractions import Fraction
from itertools import permutations

from stepwell.solver import tree
from stepwell.solver.claim_checks.numbers import list_readings, states_value, try_evaluate
from stepwell.solver.equations.checks import list_sample_points
from stepwell.solver.equations.truth import is_satisfied
from stepwell.solver.numeric import are_values_equal
from stepwell.solver.question import Question
from stepwell.solver.solution import MessageArgument, Phrase
from stepwell.solver.tree import Node, Relation, Variable

MAX_VALUE_COUNT = 6
SAMPLE_VALUES = (Fraction(173, 71), Fraction(419, 31), Fraction(53, 83))
INEQUALITY_OPERATORS = {"<", "≤", ">", "≥"}
NO_SOLUTION_PHRASES = (Phrase("equations.no_solution"), Phrase("equations.no_real_solution"))


def match_answer(answer: MessageArgument, key: Question) -> bool | None:
    """Return whether `key` states `answer`, or None if they cannot be compared."""
    statements = list_statements(answer)
    if not key.statements:
        return None
    if not statements:
        return False if answer in NO_SOLUTION_PHRASES else None
    if any(map(is_inequality, (*statements, *key.statements))):
        return match_inequalities(statements, key)
    expected, stated = list_values(statements), list_values(key.statements)
    if not expected or not stated or max(len(expected), len(stated)) > MAX_VALUE_COUNT:
        return None
    if tree.get_variables(*expected) != tree.get_variables(*stated):
        return None
    names = {item.sides[0] for item in statements if isinstance(item, Relation)}
    orders = [tuple(stated)] if len(names) > 1 else permutations(stated)
    if len(expected) != len(stated):
        return False if len(names) == 1 else None
    return any(all(map(match_value, expected, order)) for order in orders)


def list_statements(answer: MessageArgument) -> list[Node]:
    match answer:
        case tree.Compound(items) | (tuple() as items):
            return [statement for item in items for statement in list_statements(item)]
        case Phrase(_, arguments):
            return list_statements(tuple(arguments.values()))
        case Fraction() | int():
            return [tree.build_number(answer)]
        case Relation(_, ("≠",)) | str():
            return []
    return [answer]


def is_inequality(statement: Node) -> bool:
    return isinstance(statement, Relation) and set(statement.operators) <= INEQUALITY_OPERATORS


def list_values(statements: Sequence[Node]) -> list[Node] | None:
    """Return the stated values, ordered by the letters that name them."""
    values: list[tuple[str, Node]] = []
    for statement in statements:
        match statement:
            case Relation((Variable(name), value, *_), ("=" | "≈", *_)):
                values.append((name, value))
            case Relation((tree.Application() | tree.Derivative(), value, *_), ("=", *_)):
                values.append(("", value))
            case Relation((value, _), ("≈",)):
                values.append(("", value))
            case Relation():
                return None
            case tree.Point(coordinates):
                values += [("", value) for value in coordinates]
            case _:
                values.append(("", statement))
    ordered = [value for _, value in sorted(values, key=lambda item: item[0])]
    return ordered if all(evaluate_sample(value, 0) is not None for value in ordered) else None


def evaluate_sample(node: Node, sample_index: int) -> object:
    letters = enumerate(tree.get_variables(node), start=1)
    return try_evaluate(
        node, {letter: SAMPLE_VALUES[sample_index] ** n + n for n, letter in letters}
    )


def match_value(expected: Node, stated: Node) -> bool:
    if not tree.get_variables(expected):
        return any(states_value(stated, try_evaluate(item, {})) for item in list_readings(expected))
    pairs = (
        (evaluate_sample(expected, index), evaluate_sample(stated, index))
        for index in range(len(SAMPLE_VALUES))
    )
    return all(are_values_equal(*pair) for pair in pairs if None not in pair)


def match_inequalities(statements: Sequence[Node], key: Question) -> bool | None:
    expected, stated = (
        [item for item in items if isinstance(item, Relation) and is_inequality(item)]
        for items in (statements, key.statements)
    )
    letters = tree.get_variables(*expected, *stated)
    if len(letters) != 1 or len(expected) + len(stated) < len(statements) + len(key.statements):
        return None
    bounds = (try_evaluate(side, {}) for item in (*expected, *stated) for side in item.sides)
    critical_points = [bound for bound in bounds if bound is not None]
    combine = all if "and" in key.parts else any
    return all(
        any(is_satisfied(item, {letters[0]: point}) for item in expected)
        == combine(is_satisfied(item, {letters[0]: point}) for item in stated)
        for point in (*critical_points, *list_sample_points(critical_points))
    )
