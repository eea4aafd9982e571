"""Draws the lines or conics of a system in two unknowns."""

import math
from collections.abc import Sequence
from functools import partial

import sympy

from stepwell.solver.drawing import graphs
from stepwell.solver.solution import VisualBuilder
from stepwell.solver.systems.model import Assignment, System
from stepwell.solver.tree import Node
from stepwell.visuals import GraphPoint, PolynomialCurve, Range, SampledCurve, Tone

MIN_EXTENT = 2


def draw_system(system: System, solutions: Sequence[Assignment]) -> VisualBuilder:
    x, y = system.variables
    return draw_equations(system, [graphs.mark_point(item[x], item[y]) for item in solutions])


def draw_equations(
    system: System, points: list[GraphPoint], guides: Sequence[graphs.Curve] = ()
) -> VisualBuilder:
    forms = [list_output_coefficients(item, system) for item in system.list_polynomials()]
    breaks = [value for form in forms for value in find_breaks(form)]
    intercepts = filter(
        None, (solve_for_output(form, sign, 0) for form in forms for sign in (1, -1))
    )
    x_range, y_range = (
        graphs.build_range([-MIN_EXTENT, MIN_EXTENT, *values, *(p.position[axis] for p in points)])
        for axis, values in enumerate((breaks, intercepts))
    )
    curves: dict[Node, graphs.Curve] = {
        equation: plot_equation(form, (x_range, y_range), graphs.fit_label(equation), tone)
        for equation, form, tone in zip(system.equations, forms, graphs.CURVE_TONES, strict=False)
    }
    return graphs.draw_graph(curves, points, (x_range, y_range), system.variables, guides)


def list_output_coefficients(polynomial: sympy.Poly, system: System) -> list[sympy.Poly]:
    """Return a(x), b(x) and c(x) such that `polynomial` is a·y² + b·y + c."""
    x, y = system.symbols
    return [sympy.Poly(polynomial.as_expr().coeff(y, power), x) for power in (2, 1, 0)]


def find_breaks(form: Sequence[sympy.Poly]) -> list[float]:
    """Return the values of x at which the curve has a vertical tangent, asymptote or line."""
    a, b, c = form
    source = b**2 - 4 * a * c if not a.is_zero else c if b.is_zero else b
    return [float(root) for root in source.real_roots()]


def solve_for_output(form: Sequence[sympy.Poly], sign: int, x: float) -> float | None:
    a, b, c = (graphs.evaluate_polynomial(item.all_coeffs(), x) for item in form)
    if a == 0:
        return -c / b if b else None
    discriminant = b * b - 4 * a * c
    return (-b + sign * math.sqrt(discriminant)) / (2 * a) if discriminant >= 0 else None


def plot_equation(
    form: Sequence[sympy.Poly], window: tuple[Range, Range], label: str | None, tone: Tone
) -> graphs.Curve:
    a, b, c = form
    x_range, y_range = window
    if a.is_zero and b.is_zero:
        branches = [[(x, y_range.min), (x, y_range.max)] for x in find_breaks(form)]
    elif a.is_zero and b.is_ground:
        coefficients = [graphs.round_coordinate(-item / b.LC()) for item in c.all_coeffs()]
        return PolynomialCurve(coefficients=coefficients, label=label, tone=tone)
    else:
        functions = (
            partial(solve_for_output, form, sign) for sign in ((1,) if a.is_zero else (1, -1))
        )
        breaks = find_breaks(form)
        branches = [item for f in functions for item in graphs.sample_branches(f, x_range, breaks)]
    return SampledCurve(branches=branches, label=label, tone=tone)
