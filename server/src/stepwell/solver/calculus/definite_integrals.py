"""Evaluates an antiderivative between two limits."""

import sympy

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.calculus import checks
from stepwell.solver.calculus.graphs import draw_area
from stepwell.solver.calculus.notation import match_decimals, write_expression
from stepwell.solver.drawing.builders import draw_within_limits
from stepwell.solver.equations.truth import evaluate_real
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.limits import check_magnitude
from stepwell.solver.printing import format_latex
from stepwell.solver.rewriting import Derivation
from stepwell.solver.rules.shapes import build_chain
from stepwell.solver.solution import PassedCheck, Phrase, Solution, SolverStep, VisualBuilder
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Integral, Node, Variable

Limits = tuple[Node, Node]


def evaluate_between(integral: Integral, limits: Limits, derivation: Derivation) -> Solution:
    integrand, variable, antiderivative = integral.integrand, integral.variable, derivation.result
    if tree.get_variables(*limits) or tree.get_variables(integrand, variable) != [variable]:
        raise UnsupportedQuestionError("A definite integral with other letters cannot be checked")
    ends = [
        tree.substitute_nodes(antiderivative, {variable: tree.Highlight(item)}) for item in limits
    ]
    check_magnitude(subtract_lower_end(ends))
    steps = [*derivation.steps]
    if is_improper := has_improper_end(integral, limits):
        values = find_limits(antiderivative, variable, limits)
        steps.append(state_limits(integral, limits, antiderivative, None))
    else:
        values = [convert_to_sympy(end) for end in ends]
        visual = draw_within_limits(draw_area, integrand, variable, limits)
        steps.append(state_limits(integral, limits, antiderivative, visual))
        steps.append(
            SolverStep("integrals.substitute_limits", name_limits(limits), subtract_lower_end(ends))
        )
    result = match_decimals(write_expression(sympy.expand_log(values[1] - values[0])), integral)
    checks.check_area(integrand, variable, limits, result, is_improper=is_improper)
    key = "integrals.take_limits" if is_improper else "integrals.subtract_values"
    steps.append(state_difference(key, limits, list(map(write_expression, values)), result))
    return Solution(
        steps, result, PassedCheck(Phrase("integrals.check_area"), []), TopicId.INTEGRALS
    )


def has_improper_end(integral: Integral, limits: Limits) -> bool:
    heights = (
        tree.substitute_nodes(integral.integrand, {integral.variable: item}) for item in limits
    )
    return any(evaluate_real(node, {}) is None for node in (*limits, *heights))


def name_limits(limits: Limits) -> dict[str, Node]:
    return {"lower": limits[0], "upper": limits[1]}


def subtract_lower_end(ends: list[Node]) -> Node:
    lower, upper = ends
    return tree.build_difference(upper, lower)


def state_limits(
    integral: Integral, limits: Limits, antiderivative: Node, visual: VisualBuilder | None
) -> SolverStep:
    lower, upper = map(format_latex, limits)
    bracket = rf"\left[{format_latex(antiderivative)}\right]_{{{lower}}}^{{{upper}}}"
    formula = rf"{format_latex(integral)} = \hl{{{bracket}}}"
    return SolverStep("integrals.apply_limits", name_limits(limits), formula, visual)


def state_difference(key: str, limits: Limits, values: list[Node], result: Node) -> SolverStep:
    arguments = name_limits(limits) | {"lower_value": values[0], "upper_value": values[1]}
    return SolverStep(key, arguments, build_chain(subtract_lower_end(values), result))


def find_limits(antiderivative: Node, variable: Variable, limits: Limits) -> list[sympy.Expr]:
    """Approach each limit from inside the interval."""
    symbol = sympy.Dummy(real=True)
    function = convert_to_sympy(antiderivative).xreplace({convert_to_sympy(variable): symbol})
    return [
        sympy.limit(function, symbol, convert_to_sympy(limit), side)
        for limit, side in zip(limits, "+-", strict=True)
    ]
