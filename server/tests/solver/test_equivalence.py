import pytest

from stepwell.solver.equivalence import check_equivalence
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.linear_text import format_text
from stepwell.solver.question import parse_maths


@pytest.mark.parametrize(
    ("question", "answer"),
    [
        ("1/3", "0.333333333333333333"),
        ("(x + 1)^2", "x^2 + 1"),
        ("x^2", "2x"),
        ("sqrt(x^2)", "x"),
        ("x + y", "2x"),
        ("sqrt(-4)sqrt(-9)", "6"),
        ("1/(0.1 + 0.2 - 0.3)", "0"),
    ],
)
def test_wrong_answer_is_rejected(question, answer):
    with pytest.raises(UnsupportedQuestionError):
        check_equivalence(parse_maths(question), parse_maths(answer))


def test_displayed_check_avoids_an_excluded_value():
    check = check_equivalence(parse_maths("(x^2 - 4)/(x - 2)"), parse_maths("x + 2"))

    assert list(map(format_text, check.formulas)) == ["(3^2 - 4)/(3 - 2) = 5", "3 + 2 = 5"]
