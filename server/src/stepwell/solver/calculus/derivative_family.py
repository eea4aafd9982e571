"""Questions that ask for a first or higher derivative, in general or at one point."""

from functools import partial

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.calculus import checks
from stepwell.solver.calculus.definitions import SHARED_CONCEPTS
from stepwell.solver.calculus.derivative_request import ORDERS, DerivativeRequest, read_request
from stepwell.solver.calculus.derivative_rules import DERIVATIVE_RULES, split_sum
from stepwell.solver.calculus.graphs import VERTICAL_AXIS, draw_tangent
from stepwell.solver.calculus.notation import match_decimals, shorten_expression, write_expression
from stepwell.solver.drawing.builders import draw_within_limits
from stepwell.solver.limits import check_magnitude
from stepwell.solver.named_methods import check_named_methods
from stepwell.solver.polynomials import is_polynomial
from stepwell.solver.printing import format_latex
from stepwell.solver.question import Question
from stepwell.solver.rewriting import Derivation, apply_moves, apply_rules
from stepwell.solver.rules.rational import simplify_polynomial
from stepwell.solver.rules.shapes import build_chain
from stepwell.solver.solution import Family, PassedCheck, Phrase, Solution, SolverStep
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Derivative, Node, Variable

METHOD_RULE_KEYS = {
    name: {f"derivatives.{name}"}
    for name in ("chain_rule", "product_rule", "quotient_rule", "power_rule")
}


def solve_derivative_question(question: Question) -> Solution | None:
    if (request := read_request(question)) is None:
        return None
    steps: list[SolverStep] = []
    function = result = request.definition.body
    for order in range(1, request.order + 1):
        function, derivation = result, differentiate_expression(result, request.variable)
        result = derivation.result
        checks.check_derivative(function, result, request.variable)
        steps += derivation.embed_steps(partial(state_result, request.name_derivative(order)))
    if request.point is not None:
        evaluation = evaluate_slope(request, function, result, request.point)
        steps, result = steps + evaluation.steps, evaluation.result
    check_named_methods(question.concepts, METHOD_RULE_KEYS, steps)
    answer = state_result(request.name_derivative(request.order, request.point), result)
    return Solution(
        steps, answer, PassedCheck(Phrase("derivatives.check_slopes"), []), TopicId.DERIVATIVES
    )


def state_result(name: Node | None, result: Node) -> Node:
    return result if name is None else tree.build_equation(name, result)


def differentiate_expression(function: Node, variable: Variable) -> Derivation:
    start = Derivative(function, variable)
    derivation = apply_moves(start, split_sum(start)).extend(
        lambda node: apply_rules(node, DERIVATIVE_RULES).extend(expand_numerator)
    )
    result = simplify_result(derivation.result)
    if format_latex(result) == format_latex(derivation.result):
        return derivation
    step = SolverStep("derivatives.simplify", {}, tree.Highlight(result))
    return Derivation([*derivation.steps, step], result)


def expand_numerator(node: Node) -> Derivation:
    """(2(x² + 3) - 2x(2x + 1))/v²  ->  (-2x² - 2x + 6)/v², after the quotient rule"""
    if not isinstance(node, tree.Quotient) or not is_polynomial(node.numerator):
        return Derivation([], node)
    powers = (item for item in tree.walk_tree(node.numerator) if isinstance(item, tree.Power))
    if any(isinstance(power.base, tree.Sum) for power in powers):
        return Derivation([], node)
    expansion = apply_rules(node.numerator, [(tree.Sum, simplify_polynomial)])
    restore_denominator = partial(tree.Quotient, denominator=node.denominator)
    return Derivation(
        expansion.embed_steps(restore_denominator), restore_denominator(expansion.result)
    )


def simplify_result(node: Node) -> Node:
    return match_decimals(write_expression(shorten_expression(convert_to_sympy(node))), node)


def evaluate_slope(
    request: DerivativeRequest, function: Node, derivative: Node, point: Node
) -> Derivation:
    variable = request.variable
    substituted = tree.substitute_nodes(derivative, {variable: point})
    height = tree.substitute_nodes(function, {variable: point})
    check_magnitude(tree.Sum((substituted, height)))
    slope = simplify_result(substituted)
    checks.check_slope_at(function, variable, point, slope)
    visual = None
    if (
        request.order == 1
        and is_polynomial(function)
        and tree.get_variables(function) == [variable] != [VERTICAL_AXIS]
    ):
        visual = draw_within_limits(
            draw_tangent, function, variable, (point, simplify_result(height)), slope
        )
    name = request.name_derivative(request.order, point)
    formula = build_chain(*filter(None, [name, substituted, slope]))
    arguments = {"assignment": tree.build_equation(variable, point)}
    return Derivation(
        [SolverStep("derivatives.substitute_point", arguments, formula, visual)], slope
    )


DERIVATIVE_FAMILY = Family(
    SHARED_CONCEPTS | {*ORDERS, *METHOD_RULE_KEYS}, solve_derivative_question
)
