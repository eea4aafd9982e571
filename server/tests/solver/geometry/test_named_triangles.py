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
