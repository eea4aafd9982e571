import pickle

import pytest

from stepwell.solver.claims import (
    ClaimStatus,
    NumericCheck,
    check_answer_key,
    check_numeric_answer,
    find_false_equalities,
)


def test_passed_check_shows_substituted_equation():
    check = check_numeric_answer(["2x+3=11"], ["x=4"], "$x = 4$")

    assert pickle.loads(pickle.dumps(check)) == NumericCheck(
        ClaimStatus.PASSED, [r"2 \times 4 + 3 = 11"]
    )


def test_rounded_result_is_shown_as_approximate():
    assert check_numeric_answer(["10/3=3.33"], [], "3.33 m").formulas == [
        r"\frac{10}{3} \approx 3.33"
    ]


@pytest.mark.parametrize(
    ("equations", "assignments", "final_answer"),
    [
        (["16-3-4=9", "9*2=18"], [], r"She makes \$18 a day."),
        (["36/2=18"], [], "18 個"),
        (["17+1=18"], [], "18"),
        (["3*6=18"], [], "3 pens cost £18"),
        (["a = 9.8/2 = 4.9"], [], r"$a = 4.9\,\text{m/s}^2$"),
        (["F=m*a"], ["m=2", "a=4.9", "F=9.8"], "9.8 N"),
        (["2*9.8*sin(30)=9.8"], [], "9.8 N"),
        (["x^2=2"], ["x=1.41"], r"$x \approx 1.41$"),
        (["x^2-2x=3"], ["x=3", "x=-1"], "$x = 3$ or $x = −1$"),
        (["x+y=9", "x-y=1"], ["x=5", "y=4"], "x = 5, y = 4"),
        (["3x=2"], ["x=2/3"], r"$\frac{2}{3}$"),
        (["3x=2"], ["x=2/3"], "about 0.67"),
        (["15/60=0.25"], [], "25%"),
        (["15/60*100=25%"], [], r"$25\%$"),
        (["2*6.02*10^23=1.2*10^24"], [], r"$1.2 \times 10^{24}$ molecules of H₂O"),
        (["250*5=1250"], [], "1,250 cm²"),
    ],
)
def test_sound_working_passes(equations, assignments, final_answer):
    assert check_numeric_answer(equations, assignments, final_answer).status is ClaimStatus.PASSED


@pytest.mark.parametrize(
    ("equations", "assignments", "final_answer"),
    [
        (["2x+3=11"], ["x=5"], "$x = 5$"),
        (["9*2=19"], [], "19"),
        (["12*12=140"], [], "140"),
        (["9*2=18"], [], "20"),
        (["2x+3=11"], ["x=4"], "$x = 11$"),
        (["2/3=0.66"], [], "0.66"),
        (["x^2=2"], ["x=1.42"], "1.42"),
        (["F=m*a"], ["m=0.5", "a=10", "F=5.4"], "5.4 N"),
        (["x^2-2x=3"], ["x=3", "x=1"], "$x = 3$ or $x = 1$"),
        (["total cost", "9*2=19"], [], "19"),
    ],
)
def test_false_working_fails(equations, assignments, final_answer):
    assert check_numeric_answer(equations, assignments, final_answer).status is ClaimStatus.FAILED


@pytest.mark.parametrize(
    ("equations", "assignments", "final_answer"),
    [
        ([], [], "18"),
        (["18=18"], [], "18"),
        (["18*1=18"], [], "18"),
        (["9*2=9*2"], [], "18"),
        (["x=18"], ["x=18"], "18"),
        (["x+1=1+x"], ["x=18"], "18"),
        (["2x=x+x"], ["x=18"], "18"),
        (["2x+3=11"], [], "4"),
        (["9*2=18"], [], "Photosynthesis"),
        (["9*2=18"], [], "18 or 25"),
        (["9*2=18", "18+5=23"], [], "18"),
        (["130/40=3.25"], [], "4 buses"),
        (["3/2=1.5"], [], "90 minutes"),
        (["9^9^9^9=1"], [], "1"),
        (["__import__('os')=1"], [], "1"),
    ],
)
def test_uninformative_working_is_not_checkable(equations, assignments, final_answer):
    check = check_numeric_answer(equations, assignments, final_answer)

    assert check == NumericCheck(ClaimStatus.NOT_CHECKABLE)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("So 7 × 8 = 54.", ["7 × 8 = 54"]),
        ("Remember that 7 x 8 = 54 apples", ["7 × 8 = 54"]),
        (
            r"We get $\frac{1}{2} + \frac{1}{3} = \frac{2}{5}$.",
            [r"\frac{1}{2} + \frac{1}{3} = \frac{2}{5}"],
        ),
        ("$x = 7 - 5 = 3$", ["7 - 5 = 3"]),
        ("所以３＋４＝８。", ["3+4 = 8"]),
        ("- **12 ÷ 4 = 4**", ["12 ÷ 4 = 4"]),
        ("Add them (2 + 2 = 5) first.", ["2 + 2 = 5"]),
        ("2 + 2 = 5. Does that help?", ["2 + 2 = 5"]),
    ],
)
def test_false_equality_is_found(text, expected):
    assert find_false_equalities(text) == expected


@pytest.mark.parametrize(
    "text",
    [
        "So 7 × 8 = 56 and $0.1 + 0.2 = 0.3$.",
        "Start from 2x + 3 - 1 = 7, where x - 3 + 1 = 5.",
        r"$f(2 + 1) = 5$, $\sin 30 + 1 = 1.5$ and $\log_2 8 + 1 = 4$",
        "$2 + 3 = 5x$ and $6 - 2 = 2(x + 1)$",
        "20% of 40 + 10 = 18",
        "10 ÷ 3 = 3.33 and 2/3 = 0.66...",
        "17 ÷ 5 = 3 remainder 2",
        "3/4 × 100 = 75%",
        "1,200 + 300 = 1,500",
        "Writing 3 + 4 = 8 is a common mistake.",
        "Is 3 + 4 = 8?",
        "3 + 4 = 8 是錯的。",
        r"$3 + 4 \ne 8$, 3 + 4 <= 8 and 3! + 1 = 7",
        "1 1/2 + 1/2 = 2",
        "|2 - 5| = 3 and 2:4 = 1/2",
        "9^9^9^9 = 1",
    ],
)
def test_text_without_asserted_false_equality_has_no_findings(text):
    assert find_false_equalities(text) == []


@pytest.mark.parametrize(
    ("prompt", "answer_key", "expected"),
    [
        ("Solve 2x + 5 = 7", "1", ClaimStatus.PASSED),
        ("Solve 3x = 2", "x = 0.67", ClaimStatus.PASSED),
        ("Solve x^2 - 2x = 3", "-1, 3", ClaimStatus.PASSED),
        ("Solve x + y = 9, x - y = 1", "y = 4, x = 5", ClaimStatus.PASSED),
        ("Solve 4 - 2x >= 10", "x ≤ -3", ClaimStatus.PASSED),
        ("Expand (x + 1)(x - 2)", "x^2 - x - 2", ClaimStatus.PASSED),
        ("Solve 2x + 5 = 7", "x = 2", ClaimStatus.FAILED),
        ("Solve x^2 - 2x = 3", "3", ClaimStatus.FAILED),
        ("Solve x + y = 9, x - y = 1", "(4, 5)", ClaimStatus.FAILED),
        ("Solve 4 - 2x >= 10", "x < -3", ClaimStatus.FAILED),
        ("Solve x + 1 = x", "0", ClaimStatus.FAILED),
        ("Expand (x + 1)(x - 2)", "x^2 - 2", ClaimStatus.FAILED),
        ("Solve x^2 = 9", "±3", ClaimStatus.NOT_CHECKABLE),
        ("Solve 2x + 5 = 7", "B", ClaimStatus.NOT_CHECKABLE),
        ("Who wrote Hamlet?", "Shakespeare", ClaimStatus.NOT_CHECKABLE),
    ],
)
def test_answer_key_is_compared_with_solver_answer(prompt, answer_key, expected):
    assert check_answer_key(prompt, answer_key) is expected
