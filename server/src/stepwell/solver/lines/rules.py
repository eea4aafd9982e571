"""Steps that find the slope and the equation of a line. A vertical line has the slope None."""

from collections.abc import Mapping
from dataclasses import replace

from stepwell.solver import tree
from stepwell.solver.equations import terms
from stepwell.solver.equations.engine import Context, substitute_sides
from stepwell.solver.equations.rules.side_simplification import expand_brackets
from stepwell.solver.equations.strategy import reduce_equation
from stepwell.solver.lines.reading import SLOPE, X, Y, get_coefficients
from stepwell.solver.solution import MessageArgument, Phrase, SolverStep
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Node, Point, Relation


def derive_slope_from_points(
    first: Point, second: Point, as_decimal: bool
) -> tuple[list[SolverStep], Node | None]:
    """(x₁, y₁), (x₂, y₂)  ->  m = (y₂ - y₁)/(x₂ - x₁)"""
    differences = list(map(tree.build_difference, second.coordinates, first.coordinates))
    run, rise = (terms.build_value(convert_to_sympy(d), as_decimal=as_decimal) for d in differences)
    formula = tree.build_equation(SLOPE, tree.Highlight(tree.Quotient(*differences[::-1])))
    steps = [SolverStep("lines.apply_slope_formula", {"first": first, "second": second}, formula)]
    quotient = tree.Quotient(rise, run)
    if run == tree.ZERO:
        return [*steps, SolverStep("lines.zero_run", {"rise": rise}, None)], None
    slope = terms.build_value(convert_to_sympy(quotient), as_decimal=as_decimal)
    chain = tree.build_equation(
        SLOPE, *([quotient] if quotient != slope else []), tree.Highlight(slope)
    )
    return [
        *steps,
        SolverStep("lines.divide_rise_by_run", {"rise": rise, "run": run}, chain),
    ], slope


def rearrange_line(line: Relation, as_decimal: bool) -> tuple[list[SolverStep], Relation]:
    """ax + by = c  ->  y = mx + k, or x = k for a vertical line"""
    subject = Y if get_coefficients(line)[1] else X
    solving = reduce_equation(line, Context(subject, as_decimal))
    value = solving.cases[0].sides[1]
    expanded = terms.build_polynomial(convert_to_sympy(value), as_decimal=as_decimal)
    steps = list(solving.steps)
    formula = tree.build_equation(subject, tree.Highlight(expanded))
    if steps and expanded != value:
        steps[-1] = replace(steps[-1], formula=formula)
    elif expanded != value:
        steps.append(SolverStep("lines.write_slope_intercept_form", {"value": value}, formula))
    return steps, tree.build_equation(subject, expanded)


def derive_slope_from_line(
    line: Relation, as_decimal: bool
) -> tuple[list[SolverStep], Node | None]:
    steps, equation = rearrange_line(line, as_decimal)
    a, b, _ = get_coefficients(line)
    if b == 0:
        return [*steps, SolverStep("lines.recognise_vertical", {"line": equation}, None)], None
    slope = terms.build_value(-a / b, as_decimal=as_decimal)
    reason = Phrase(
        f"lines.{'coefficient_is_slope' if a else 'line_is_horizontal'}", {"line": equation}
    )
    formula = tree.build_equation(SLOPE, tree.Highlight(slope))
    return [*steps, SolverStep("lines.read_slope", {"reason": reason}, formula)], slope


def derive_related_slope(
    slope: Node | None, is_parallel: bool, as_decimal: bool
) -> tuple[list[SolverStep], Node | None]:
    """m  ->  m for a parallel line, and -1/m for a perpendicular one"""
    related: Node | None
    if is_parallel:
        reason, related = "same_slope" if slope else "also_vertical", slope
    elif slope is None:
        reason, related = "perpendicular_to_vertical", tree.ZERO
    elif slope == tree.ZERO:
        reason, related = "perpendicular_to_horizontal", None
    else:
        reason = "negative_reciprocal"
        related = terms.build_value(-1 / convert_to_sympy(slope), as_decimal=as_decimal)
    arguments = {"reason": Phrase(f"lines.{reason}", {"slope": slope or ""})}
    formula = related and tree.build_equation(SLOPE, tree.Highlight(related))
    return [SolverStep("lines.relate_slopes", arguments, formula)], related


def derive_equation(
    point: Point, slope: Node | None, as_decimal: bool
) -> tuple[list[SolverStep], Relation]:
    """(x₁, y₁), m  ->  y - y₁ = m(x - x₁)  ->  y = mx + c"""
    x, y = point.coordinates
    if slope is None or convert_to_sympy(slope) == 0:
        name, value = (X, x) if slope is None else (Y, y)
        direction = Phrase(f"lines.{'vertical' if slope is None else 'horizontal'}")
        arguments: dict[str, MessageArgument] = {
            "direction": direction,
            "point": point,
            "name": name,
            "value": value,
        }
        return state_equation("lines.fix_coordinate", arguments, name, value)
    if x == tree.ZERO:
        value = terms.build_polynomial(
            convert_to_sympy(tree.Sum((tree.Product((slope, X)), y))), as_decimal=as_decimal
        )
        return state_equation("lines.use_intercept", {"slope": slope, "intercept": y}, Y, value)
    return apply_point_slope_form(point, slope, as_decimal)


def apply_point_slope_form(
    point: Point, slope: Node, as_decimal: bool
) -> tuple[list[SolverStep], Relation]:
    run, rise = (
        terms.add_terms([name, tree.negate_term(value)])
        for name, value in zip((X, Y), point.coordinates, strict=True)
    )
    equation = tree.build_equation(rise, terms.multiply_terms(slope, run, as_decimal=as_decimal))
    arguments = {"slope": slope, "point": point}
    steps = [SolverStep("lines.apply_point_slope_form", arguments, tree.Highlight(equation))]
    if expansion := expand_brackets(equation, Context(X, as_decimal)):
        steps, equation = [*steps, *expansion.steps], expansion.cases[0]
    rearranging_steps, result = rearrange_line(equation, as_decimal)
    return [*steps, *rearranging_steps], result


def state_equation(
    message_key: str, arguments: Mapping[str, MessageArgument], name: Node, value: Node
) -> tuple[list[SolverStep], Relation]:
    formula = tree.build_equation(name, tree.Highlight(value))
    return [SolverStep(message_key, arguments, formula)], tree.build_equation(name, value)


def derive_intercept(line: Relation, axis: Node, as_decimal: bool) -> tuple[SolverStep, Point]:
    """ax + by + c = 0  ->  (-c/a, 0) on the x-axis, or (0, -c/b) on the y-axis"""
    a, b, c = get_coefficients(line)
    other, coefficient = (Y, a) if axis == X else (X, b)
    value = terms.build_value(-c / coefficient, as_decimal=as_decimal)
    arguments = {
        "axis": axis,
        "other": other,
        "equation": substitute_sides(line, {other: tree.ZERO}),
    }
    step = SolverStep(
        "lines.find_intercept", arguments, tree.build_equation(axis, tree.Highlight(value))
    )
    return step, Point((value, tree.ZERO) if axis == X else (tree.ZERO, value))
