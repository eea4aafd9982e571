"""Decides what a question about a line asks for and assembles its solution."""

import re
from collections.abc import Sequence
from dataclasses import replace

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.drawing import graphs
from stepwell.solver.drawing.builders import draw_within_limits
from stepwell.solver.lines import checks, rules
from stepwell.solver.lines.reading import (
    SLOPE,
    SLOPE_INTERCEPT_TEMPLATES,
    Givens,
    X,
    Y,
    get_coefficients,
    read_givens,
)
from stepwell.solver.question import Question
from stepwell.solver.solution import (
    Family,
    MessageArgument,
    PassedCheck,
    Phrase,
    Solution,
    SolverStep,
    VisualBuilder,
)
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.systems.model import System
from stepwell.solver.systems.plotting import draw_equations
from stepwell.solver.tree import Node, Point, Relation
from stepwell.visuals import SampledCurve

RELATIONSHIPS = {"parallel", "perpendicular"}
DIRECTIONS = {"horizontal": tree.ZERO, "vertical": None}
INTERCEPT_AXES = {"x_intercept": (X,), "y_intercept": (Y,), "intercepts": (X, Y)}
REQUEST_START = "^((what|is|calculate) )*"
SLOPE_AND_EQUATION = re.compile(rf"{REQUEST_START}slope .*equation|equation and slope\b")
REQUESTED_INTERCEPT = re.compile(
    f"{REQUEST_START}[xy]_intercept (of (?!#)|and)|and [xy]_intercept( of (?!#)|$)"
)
REQUESTED_EQUATION = re.compile(
    f"{REQUEST_START}equation (?!(of line )?(is )?#)|and (convert )?(equation|slope_intercept_form)"
)
# Alternatives, a point on a line, a line through an intercept, and the slopes of two lines.
UNSUPPORTED_REQUEST = re.compile(
    rf"# or |{REQUEST_START}point (line|# slope$)|point \w*intercepts? of"
    "|slope of (line )?# and (slope of )?(line )?(parallel|perpendicular)"
)
EQUATION_CONCEPTS = {"equation", "slope_intercept_form"}
CONCEPTS = frozenset(
    {
        "line",
        "point",
        "origin",
        "slope",
        "calculate",
        "x_axis",
        "y_axis",
        *DIRECTIONS,
        *INTERCEPT_AXES,
    }
    | RELATIONSHIPS
    | EQUATION_CONCEPTS
)


def solve_line_question(question: Question) -> Solution | None:
    concepts = question.concepts
    has_template = any(item in SLOPE_INTERCEPT_TEMPLATES for item in question.statements)
    givens = read_givens(question) if has_template or concepts - {"calculate"} else None
    if givens is None or UNSUPPORTED_REQUEST.search(question.outline):
        return None
    needs_equation = REQUESTED_EQUATION.search(question.outline) is not None
    axes = [axis for axis in (X, Y) if any(axis in INTERCEPT_AXES.get(c, ()) for c in concepts)]
    qualifiers = sorted(concepts & {*RELATIONSHIPS, *DIRECTIONS})
    if givens.counts == (0, 0, 1) and not qualifiers:
        if axes:
            return None if needs_equation else find_intercepts(givens, axes, "slope" in concepts)
        if "slope" not in concepts and (has_template or "slope_intercept_form" in concepts):
            return rewrite_equation(givens)
    if REQUESTED_INTERCEPT.search(question.outline):
        return None
    derivation = derive_slope(givens, qualifiers)
    if derivation is None or not all(is_intercept_given(givens, axis) for axis in axes):
        return None
    steps, slope, check = derivation
    if givens.points and (has_template or concepts & EQUATION_CONCEPTS):
        solution = find_equation(givens, steps, slope)
        if SLOPE_AND_EQUATION.search(question.outline) and not givens.slopes:
            return replace(solution, final_answer=(state_slope(slope), solution.final_answer))
        return solution
    if "slope" not in concepts or axes or needs_equation or check is None:
        return None
    lines = givens.lines or [rules.derive_equation(givens.points[0], slope, givens.as_decimal)[1]]
    return conclude_with_graph(steps, state_slope(slope), check, lines, givens.points)


def is_intercept_given(givens: Givens, axis: Node) -> bool:
    return any(point.coordinates[axis == X] == tree.ZERO for point in givens.points)


def derive_slope(
    givens: Givens, qualifiers: list[str]
) -> tuple[list[SolverStep], Node | None, PassedCheck | None] | None:
    """Return the steps, the slope and, unless it was given, its check."""
    match givens.counts, qualifiers:
        case (1, 1, 0), []:
            return [], givens.slopes[0], None
        case (1, 0, 0), [direction] if direction in DIRECTIONS:
            return [], DIRECTIONS[direction], None
        case (2, 0, 0), [] if are_distinct(givens.points):
            first, second = points = givens.points
            steps, slope = rules.derive_slope_from_points(first, second, givens.as_decimal)
        case ((0, 0, 1), []) | ((0 | 1, 0, 1), ["parallel" | "perpendicular"]):
            steps, slope = rules.derive_slope_from_line(givens.lines[0], givens.as_decimal)
            points = checks.find_two_points(givens.lines[0])
        case _:
            return None
    if qualifiers:
        is_parallel = qualifiers == ["parallel"]
        relating_steps, slope = rules.derive_related_slope(slope, is_parallel, givens.as_decimal)
        steps += relating_steps
        points = points if is_parallel else checks.rotate_points(points)
    return steps, slope, checks.check_slope(slope, points)


def are_distinct(points: Sequence[Point]) -> bool:
    return len({tuple(map(convert_to_sympy, point.coordinates)) for point in points}) == len(points)


def state_slope(slope: Node | None) -> MessageArgument:
    return tree.build_equation(SLOPE, slope) if slope else Phrase("lines.undefined_slope")


def find_equation(givens: Givens, steps: list[SolverStep], slope: Node | None) -> Solution:
    point = min(givens.points, key=lambda item: item.coordinates[0] != tree.ZERO)
    equation_steps, equation = rules.derive_equation(point, slope, givens.as_decimal)
    checks.check_slope(slope, checks.find_two_points(equation))
    check = checks.check_points(equation, givens.points)
    return conclude_with_graph(
        [*steps, *equation_steps], equation, check, [equation, *givens.lines], givens.points
    )


def rewrite_equation(givens: Givens) -> Solution:
    steps, equation = rules.rearrange_line(givens.lines[0], givens.as_decimal)
    check = checks.check_points(equation, checks.find_two_points(givens.lines[0]))
    return conclude_with_graph(steps, equation, check, [equation], [])


def find_intercepts(
    givens: Givens, axes: Sequence[tree.Variable], with_slope: bool
) -> Solution | None:
    (line,) = givens.lines
    if not all(get_coefficients(line)[axis == Y] for axis in axes):
        return None
    steps: list[SolverStep] = []
    answers: list[MessageArgument] = []
    points = []
    if with_slope:
        steps, slope = rules.derive_slope_from_line(line, givens.as_decimal)
        answers.append(state_slope(slope))
    for axis in axes:
        intercept_step, point = rules.derive_intercept(line, axis, givens.as_decimal)
        steps.append(intercept_step)
        points.append(point)
        answers.append(Phrase("lines.intercept", {"axis": axis, "point": point}))
    return conclude_with_graph(
        steps, tuple(answers), checks.check_points(line, points), [line], points
    )


def conclude_with_graph(
    steps: list[SolverStep],
    answer: MessageArgument,
    check: PassedCheck,
    lines: Sequence[Relation],
    points: Sequence[Point],
) -> Solution:
    if graph := draw_within_limits(draw_lines, lines, points):
        steps = [*steps, SolverStep("lines.show_graph", {"lines": tuple(lines)}, None, graph)]
    return Solution(steps, answer, check, TopicId.LINES)


def draw_lines(lines: Sequence[Relation], points: Sequence[Point]) -> VisualBuilder:
    """Draw `lines` and `points`; two points are joined by their run and rise."""
    marks = [graphs.mark_point(*point.coordinates) for point in points]
    guides = []
    if len(marks) == 2:
        start, end = (mark.position for mark in marks)
        corner = (end[0], start[1])
        guides.append(SampledCurve(branches=[[start, corner, end]], tone="neutral", dashed=True))
    return draw_equations(System(lines, (X, Y), as_decimal=False), marks, guides)


LINE_FAMILY = Family(CONCEPTS, solve_line_question)
