"""Checks that an answer has the value of its question, by evaluating both without the rules."""

from collections.abc import Collection, Iterator
from fractions import Fraction
from itertools import cycle

from stepwell.solver import tree
from stepwell.solver.errors import UnsupportedQuestionError, require_check
from stepwell.solver.numeric import (
    CONTEXT,
    Numeric,
    VariableValues,
    are_values_equal,
    evaluate_numerically,
)
from stepwell.solver.solution import PassedCheck, Phrase
from stepwell.solver.tree import Node

# Two different school expressions do not agree at these values by coincidence.
SAMPLE_VALUES = (Fraction(1709, 701), Fraction(4133, 307), Fraction(523, 811), Fraction(9931, 97))
SAMPLE_SIGNS = ((1,), (-1,), (1, -1), (1,))
SAMPLE_OFFSET = Fraction(419, 997)
DISPLAYED_VALUES = (2, 3, 4, 1, 5, 7, 10, 20, 100)
DISPLAYED_DIGIT_COUNT = 6
MAX_DISPLAYED_DENOMINATOR = 10**20


def check_equivalence(
    question: Node, answer: Node, positive_variables: Collection[Node] = ()
) -> PassedCheck:
    """Return the evidence, or raise UnsupportedQuestionError if the values differ anywhere."""
    variables = tree.get_variables(question, answer)
    samples = list_samples(variables, positive_variables) if variables else [{}]
    compared = [compare_values(question, answer, values) for values in samples]
    if all(value is None for value in compared):
        raise UnsupportedQuestionError("The question is undefined at every sample")
    if not variables:
        return describe_value_check(question, answer, compared[0])
    for offset in range(len(DISPLAYED_VALUES)):
        values = dict(zip(variables, cycle(DISPLAYED_VALUES[offset:])))
        if (value := compare_values(question, answer, values)) is not None:
            return describe_substitution_check(question, answer, values, value)
    raise UnsupportedQuestionError("The question is undefined at every displayed value")


def list_samples(
    variables: list[tree.Variable], positive_variables: Collection[Node]
) -> Iterator[VariableValues]:
    for value, signs in zip(SAMPLE_VALUES, SAMPLE_SIGNS, strict=True):
        yield {
            variable: (value + index**2 * SAMPLE_OFFSET)
            * (1 if variable in positive_variables else sign)
            for index, (variable, sign) in enumerate(zip(variables, cycle(signs)))
        }


def compare_values(question: Node, answer: Node, values: VariableValues) -> Numeric | None:
    """Return the shared value, or None if `values` is outside the domain of `question`."""
    expected = evaluate_numerically(question, values)
    if expected is None or not is_in_real_domain(question, values):
        return None
    actual = evaluate_numerically(answer, values)
    require_check(actual is not None and are_values_equal(expected, actual), "equivalence")
    return expected


def is_in_real_domain(node: Node, values: VariableValues) -> bool:
    """A square root of a negative constant is allowed: it is how a question writes `i`."""
    for item in tree.walk_tree(node):
        is_even_root = isinstance(item, tree.Root) and item.index % 2 == 0
        if isinstance(item, tree.Logarithm) or (is_even_root and tree.get_variables(item)):
            operands = (evaluate_numerically(child, values) for child in tree.get_children(item))
            if any(value is None or value.real < 0 for value in operands):
                return False
    return True


def describe_value_check(question: Node, answer: Node, value: Numeric) -> PassedCheck:
    if value.imag == 0 and tree.contains_type(answer, tree.Root, tree.Constant, tree.Logarithm):
        formulas = [state_value(node, value) for node in dict.fromkeys((question, answer))]
        return PassedCheck(Phrase("checks.same_decimal"), formulas)
    if inverse := build_inverse_operation(question, answer):
        compare_values(*inverse, {})
        return PassedCheck(Phrase("checks.inverse_operation"), [tree.build_equation(*inverse)])
    return PassedCheck(Phrase("checks.recalculated"), [tree.build_equation(question, answer)])


def build_inverse_operation(question: Node, answer: Node) -> tuple[Node, Node] | None:
    """For one operation on two numbers, return the operation undone and the first number."""
    operands = tree.get_children(question)
    if len(operands) != 2 or not all(map(tree.get_number_value, (*operands, answer))):
        return None
    first, second = operands
    match question:
        case tree.Sum():
            return tree.Sum((answer, tree.negate_term(second))), first
        case tree.Product():
            return tree.Division(answer, second), first
        case tree.Division():
            return tree.Product((answer, second), is_explicit=True), first
    return None


def describe_substitution_check(
    question: Node, answer: Node, values: VariableValues, value: Numeric
) -> PassedCheck:
    numbers: dict[Node, Node] = {name: tree.build_number(item) for name, item in values.items()}
    assignments = tuple(tree.build_equation(*item) for item in numbers.items())
    substituted = dict.fromkeys(tree.substitute_nodes(node, numbers) for node in (question, answer))
    formulas = [
        state_value(node, value) for node in substituted if tree.get_number_value(node) is None
    ]
    return PassedCheck(Phrase("checks.same_value", {"assignments": assignments}), formulas)


def state_value(node: Node, value: Numeric) -> Node:
    """Return `node = value` if `value` is rational, and `node ≈ value` otherwise."""
    exact = Fraction(str(value.real)).limit_denominator(MAX_DISPLAYED_DENOMINATOR)
    if abs(exact) < MAX_DISPLAYED_DENOMINATOR and are_values_equal(value, CONTEXT.convert(exact)):
        return tree.build_equation(node, tree.build_number(exact))
    terms = [round_value(value.real)] if value.real else []
    if value.imag:
        terms.append(tree.Product((round_value(value.imag), tree.IMAGINARY_UNIT)))
    return tree.Relation((node, tree.build_sum(terms)), ("≈",))


def round_value(value: Numeric) -> Node:
    digits, _, exponent = CONTEXT.nstr(value, DISPLAYED_DIGIT_COUNT).partition("e")
    power = [tree.Power(tree.TEN, tree.build_number(int(exponent)))] if exponent else []
    return tree.build_product([tree.build_number(Fraction(digits), as_decimal=True), *power])
