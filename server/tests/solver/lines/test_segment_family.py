import pytest

from stepwell.locales import Locale
from stepwell.solver.api import solve_question
from stepwell.solver.errors import UnsupportedQuestionError


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Find the midpoint of A(-2, 2) and B(4, -8)", "$(1, -3)$"),
        ("Find the distance from the origin to (3, 4)", "$5$"),
        ("已知A(1,2)，B(-3,4)，求线段AB的长", r"$2\sqrt{5} \approx 4.47$"),
    ],
)
def test_segment_has_expected_measurement(text, expected):
    assert solve_question(text, Locale.EN).final_answer == expected


@pytest.mark.parametrize(
    "text",
    [
        "The midpoint is (1, 2) and a point is (3, 4). Find the point",
        "Find the distance from the origin to the midpoint of (1, 2) and (3, 4)",
        "Find the distance from (1, 2) to the line through (3, 4)",
    ],
)
def test_other_question_about_two_points_is_declined(text):
    with pytest.raises(UnsupportedQuestionError):
        solve_question(text, Locale.EN)
