import math

import pytest

from stepwell.locales import Locale
from stepwell.solver.api import solve_question
from stepwell.solver.errors import UnsupportedQuestionError


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Triangle ABC is right-angled at B. AB = 6 cm and AC = 10 cm. Find BC.", "$8$ cm"),
        ("In triangle PQR, angle PQR = 90°, PQ = 5, PR = 10. Find angle R.", r"$30^{\circ}$"),
        (r"In $\triangle ABC$, $\angle C = 90^\circ$, $AC=3$, $BC=4$. Find $AB$.", "$5$"),
        ("在Rt△ABC中，∠C=90°，∠B=60°，AB=10，求BC的长", "$5$"),
        ("直角三角形ABC中，∠B為直角，AB=5，BC=12，則AC=？", "$13$"),
        ("△ABC中，∠C=90°，AC=3，BC=4，求△ABC的面积", "$6$"),
    ],
)
def test_vertex_names_determine_the_role_of_each_side(text, expected):
    assert solve_question(text, Locale.EN).final_answer == expected


@pytest.mark.parametrize(
    "statement",
    [
        "AB = 3, BC = 4. Find AC",
        "angle C = 60°, AC = 3, BC = 4. Find AB",
        "angle C = 90°, AC = 3, BC = 4. Find AD",
        "angle C = 90°, AC = 3, BC = 4. Find 2AB",
        "angle C = 90°, AC = 3, BC = 4. Find sin A",
        "angle C = 90°, AC = 3 cm, BC = 4 cm. Find AB in mm",
        "angle C = 90°, AB = 3, BC = 4. Find AC",
    ],
)
def test_undetermined_or_different_question_is_declined(statement):
    with pytest.raises(UnsupportedQuestionError):
        solve_question(f"In right triangle ABC, {statement}", Locale.EN)


@pytest.mark.parametrize(
    ("givens", "expected_ratio"),
    [
        ("PQ = 3, QR = 4. Find PR", 0.75),
        ("QR = 3, PQ = 6. Find PR", 2),
        ("PR = 13, QR = 5. Find PQ", 2.4),
        ("PQ = 3, QR = 4. Find the area", 0.75),
        ("angle P = 30°, PR = 10. Find QR", 1.732),
        ("PQ = 3, QR = 4. Find angle R", 0.75),
    ],
)
def test_diagram_labels_the_vertices_to_match_the_lengths(givens, expected_ratio):
    steps = solve_question(f"In triangle PQR, angle Q = 90°, {givens}", Locale.EN).steps
    spec = next(step.visual.spec for step in steps if step.visual)
    positions = {point["label"]: point["position"] for point in spec["points"]}

    ratio = math.dist(positions["P"], positions["Q"]) / math.dist(positions["Q"], positions["R"])

    assert ratio == pytest.approx(expected_ratio, abs=0.01)
