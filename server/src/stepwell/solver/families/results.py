"""Turns a finished derivation into a checked solution."""

from collections.abc import Collection

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.equations.structure import has_decimals
from stepwell.solver.equivalence import SAMPLE_VALUES, check_equivalence
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.numeric import are_values_equal, evaluate_numerically
from stepwell.solver.polynomials import (
    list_divisors,
)
from stepwell.solver.rewriting import Derivation, has_zero_divisor
from stepwell.solver.simplest_form import is_simplified
from stepwell.solver.solution import PassedCheck, Phrase, Solution, SolverStep
from stepwell.solver.tree import Node


def build_solution(
    expression: Node,
    derivation: Derivation,
    topic_id: TopicId,
    positive_variables: Collection[Node] = (),
) -> Solution:
    result = derivation.result
    if has_zero_divisor(result):
        step = SolverStep("arithmetic.divide_by_zero", {}, result)
        check = check_undefined(expression)
        return Solution([*derivation.steps, step], Phrase("checks.undefined"), check, topic_id)
    if root := find_non_real_root(result):
        step = SolverStep("radicals.no_real_root", {"root": root}, result)
        check = check_non_real(expression)
        return Solution([*derivation.steps, step], Phrase("checks.not_real"), check, topic_id)
    if not is_simplified(result):
        raise UnsupportedQuestionError("The rules stopped before the expression was simplified")
    steps = derivation.steps or [SolverStep("polynomials.already_simple", {}, result)]
    check = check_equivalence(expression, result, positive_variables)
    return Solution(steps, result, check, topic_id)


def check_undefined(expression: Node) -> PassedCheck:
    variables = tree.get_variables(expression)
    if evaluate_numerically(expression, dict.fromkeys(variables, SAMPLE_VALUES[0])) is not None:
        raise UnsupportedQuestionError("The rules found a zero divisor that evaluation did not")
    return PassedCheck(Phrase("checks.zero_divisor"), [expression])


def check_non_real(expression: Node) -> PassedCheck:
    value = None if tree.get_variables(expression) else evaluate_numerically(expression, {})
    if value is None or are_values_equal(value, value.real):
        raise UnsupportedQuestionError("The rules found a non-real value that evaluation did not")
    return PassedCheck(Phrase("checks.no_real_value"), [expression])


def find_non_real_root(node: Node) -> Node | None:
    roots = (item for item in tree.walk_tree(node) if isinstance(item, tree.Root))
    even_roots = (root for root in roots if root.index % 2 == 0)
    return next(
        (root for root in even_roots if (tree.get_number_value(root.radicand) or 0) < 0), None
    )


def classify_topic(expression: Node, steps: list[SolverStep]) -> TopicId:
    catalog_names = {step.message_key.partition(".")[0] for step in steps}
    has_sum = tree.contains_type(expression, tree.Sum)
    if tree.contains_type(expression, tree.Logarithm):
        return TopicId.LOGARITHMS
    if tree.contains_type(expression, tree.Function):
        return TopicId.TRIGONOMETRY
    if tree.contains_type(expression, tree.Root) or tree.IMAGINARY_UNIT in tree.walk_tree(
        expression
    ):
        return TopicId.RADICALS
    if "powers" in catalog_names and not has_sum:
        return TopicId.EXPONENTS
    if tree.get_variables(*list_divisors(expression)):
        return TopicId.RATIONAL_EXPRESSIONS
    if tree.get_variables(expression):
        is_expansion = any(step.message_key == "polynomials.multiply_each" for step in steps)
        return TopicId.EXPANDING if is_expansion else TopicId.SIMPLIFYING
    if tree.contains_type(expression, tree.Quotient, tree.MixedNumber):
        return TopicId.FRACTIONS
    return TopicId.DECIMALS if has_decimals(expression) else TopicId.ARITHMETIC
