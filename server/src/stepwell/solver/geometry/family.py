"""Questions about one plainly stated figure."""

import re
from dataclasses import replace

from stepwell.curriculum import TopicId
from stepwell.solver.applied.results import conclude_working, format_quantity
from stepwell.solver.applied.units import UNITS
from stepwell.solver.geometry import figures
from stepwell.solver.geometry.mensuration import apply_formula
from stepwell.solver.geometry.named_triangles import find_triangle_name, read_named_triangle
from stepwell.solver.geometry.pythagoras import find_third_side
from stepwell.solver.geometry.trigonometry import apply_ratio
from stepwell.solver.question import Question
from stepwell.solver.rounding import ROUNDING_CONCEPTS, extract_rounding
from stepwell.solver.solution import Family, Solution

EXACT_FORM = re.compile("exact|in terms of|surd|radical form", re.IGNORECASE)
METHODS = {TopicId.AREA_AND_PERIMETER: apply_formula}
RIGHT_TRIANGLE_METHODS = METHODS | {
    TopicId.PYTHAGORAS: find_third_side,
    TopicId.TRIGONOMETRY: apply_ratio,
}


def solve_geometry_question(question: Question) -> Solution | None:
    if question.concepts.isdisjoint(figures.SHAPES | {"hypotenuse"}):
        return None
    question, rounding = extract_rounding(question)
    if vertices := find_triangle_name(question):
        figure, *opening_steps = read_named_triangle(question, vertices)
    else:
        figure, opening_steps = figures.read_figure(question), []
    methods = RIGHT_TRIANGLE_METHODS if figure.shape == "right_triangle" else METHODS
    for topic_id, solve in methods.items():
        if working := solve(figure):
            working = replace(working, steps=[*opening_steps, *working.steps])
            if rounding is None and EXACT_FORM.search(question.text):
                answer = format_quantity(working.answer)
                return Solution(working.steps, answer, working.check, topic_id)
            return conclude_working(working, rounding, topic_id)
    return None


GEOMETRY_FAMILY = Family(
    figures.IGNORED_CONCEPTS
    | figures.SHAPES
    | figures.MEASUREMENTS
    | ROUNDING_CONCEPTS
    | {"in_terms_of", "right_angle", *figures.TRAILING_MEASUREMENTS, *UNITS},
    solve_geometry_question,
)
