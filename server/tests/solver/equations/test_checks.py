import pytest

from stepwell.solver.equations.checks import check_formula, check_roots
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.question import parse_maths
from stepwell.solver.tree import Variable


@pytest.mark.parametrize(
    ("equation", "roots", "expected_failure"),
    [
        ("2x + 5 = 7", ["2"], "false root"),
        ("sqrt(2x - 1) = sqrt(x - 3)", ["-2"], "false root"),
        ("log(x) + log(x - 3) = 1", ["5", "-2"], "false root"),
        ("x^2 = 6x", ["6"], "missing root"),
        ("|x - 1| = 3", ["4"], "missing root"),
        ("2x + 5 = 7", [], "missing root"),
    ],
)
def test_wrong_roots_fail_check(equation, roots, expected_failure):
    with pytest.raises(UnsupportedQuestionError, match=expected_failure):
        check_roots(parse_maths(equation), Variable("x"), list(map(parse_maths, roots)), [])


def test_pole_is_not_taken_for_missing_root():
    check = check_roots(parse_maths("1/(x - 2) = 0"), Variable("x"), [], [])

    assert check.description.key == "equations.check_none"


def test_wrong_rearrangement_fails_check():
    with pytest.raises(UnsupportedQuestionError, match="false formula"):
        check_formula(parse_maths("d = rt"), Variable("t"), [parse_maths("r/d")])
