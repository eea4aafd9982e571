"""Each case is the question, then the lines, split by " ¦ "."""

import pytest

from stepwell.locales import Locale
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.working.api import check_working


def check_case(case, locale=Locale.EN):
    text, *lines = case.split(" ¦ ")
    return check_working(text, lines, locale)


@pytest.mark.parametrize(
    ("case", "index", "kind", "corrected_line"),
    [
        ("2x+5=7 ¦ 2x=7+5 ¦ x=6", 0, "sign_lost", "$2x = 7 - 5$"),
        ("2x+5=7 ¦ 2x+5=7 ¦ 2x=12 ¦ x=6", 1, "sign_lost", "$2x = 2$"),
        ("5x=2x+9 ¦ 7x=9", 0, "sign_lost", "$3x = 9$"),
        ("x^2-4=0 ¦ x^2=-4 ¦ x=±2", 0, "sign_lost", "$x^{2} = 4$"),
        ("3(x+2)=12 ¦ 3x+2=12", 0, "bracket_partly_multiplied", "$3x + 6 = 12$"),
        ("Simplify 5-(x-2) ¦ =5-x-2", 0, "bracket_partly_multiplied", "$5 - x + 2$"),
        ("3-2x>7 ¦ -2x>4 ¦ x>-2", 1, "inequality_not_reversed", "$x < -2$"),
        ("Expand (x+3)^2 ¦ x^2+9", 0, "square_of_sum", "$x^{2} + 6x + 9$"),
        ("(x-1)^2=9 ¦ x^2-1=9", 0, "square_of_sum", "$x^{2} - 2x + 1 = 9$"),
        ("1/2+1/3 ¦ =2/5", 0, "denominators_added", r"$\frac{5}{6}$"),
        ("x^2=3x ¦ x=3", 0, "root_lost_by_division", "$x = 0$ or $x = 3$"),
        ("x^2=9 ¦ x=3", 0, "solution_missing", "$x = 3$ or $x = -3$"),
        ("2x+5=17 ¦ 2x=12 ¦ x=7", 1, "arithmetic", "$x = 6$"),
        ("2x=12 ¦ x=12/2=7", 0, "arithmetic", "$6$"),
        ("2+3×4 ¦ =2+13 ¦ =15", 0, "arithmetic", "$2 + 12$"),
        ("x^2-x-6=0 ¦ (x-3)(x-2)=0", 0, None, "$(x - 3)(x + 2) = 0$"),
        ("sqrt(2x+3)=x ¦ 2x+3=x^2 ¦ Answer: x=3 or x=-1", 1, "extraneous_solution", "$x = 3$"),
        ("(x-1)/(x+2)≤0 ¦ (x-1)(x+2)≤0 ¦ -2≤x≤1", 1, "extraneous_solution", r"$-2 < x \le 1$"),
        ("4(x+2)=4x+3 ¦ 4x+2=4x+3", 0, "bracket_partly_multiplied", "$4x + 8 = 4x + 3$"),
        ("2(x+3)=2x+9 ¦ 2x+6=2x+9 ¦ 6 = 7", 1, None, "$6 = 9$"),
        ("3×2^x=96 ¦ 6^x=96", 0, None, "$2^{x} = 32$"),
        ("2x-5x=18-6 ¦ 7x=12", 0, "sign_lost", "$-3x = 12$"),
        ("6/7+9/2 ¦ 15/14+63/14", 0, "arithmetic", r"$\frac{12}{14} + \frac{63}{14}$"),
        ("3(x-1)=2(x+1) ¦ 3x-1=2x+1", 0, None, "$3x - 3 = 2x + 2$"),
        ("x/(x-1)=1/(x-1) ¦ x+2=3 ¦ x-2=3", 1, None, "$x + 2 = 3$"),
        ("3<2x-1≤9 ¦ x>2 ¦ x≤6", 1, "arithmetic", r"$x \le 5$"),
        ("Factorise x^2+2x-15 ¦ (x-5)(x+3)", 0, None, "$(x - 3)(x + 5)$"),
    ],
)
def test_mistake_is_named_and_corrected(case, index, kind, corrected_line):
    check = check_case(case)

    assert (check.first_error_index, check.error_kind) == (index, kind)
    assert check.corrected_line == corrected_line


@pytest.mark.parametrize(
    ("case", "index"),
    [
        ("2x+5=7 ¦ 2x=4 ¦ x=1", 0),
        ("2x+5=7 ¦ 2x=2 ¦ x=±1", 1),
        ("2x+5=7 ¦ 2x=2 ¦ 4", 1),
        ("2x+5=7 ¦ no solution", 0),
        ("2x+5=7 ¦ 2x=12 ¦ then I guessed", 0),
        ("3x=7 ¦ x=2.35", 0),
        ("2x=5 ¦ x=2.4", 0),
        ("0.3x+0.5=1.2 ¦ 0.3x=0.8", 0),
        ("2(x+1)=2x+2 ¦ 2x+1=2x+2", 0),
        ("2(x+1)=2x+5 ¦ 2x+2=2x+5 ¦ 4x=3", 1),
        ("2x+6=2x+5 ¦ 6=7", 0),
        ("2x+6=2x+8 ¦ 6=7", 0),
        ("2x+6=2x+9 ¦ 0=0 ¦ all real numbers", 0),
        ("2x+6=2x+9 ¦ 2x-2x=15 ¦ no solution", 0),
        ("5x-5=5x+2 ¦ 5=2 which is impossible", 0),
        ("4x+1=4x-2 ¦ 4x-4x=-2-1 ¦ 0=-1（矛盾） ¦ 無解", 1),
        ("3x+4=19 ¦ bring the 4 across ¦ 3x=23", 1),
        ("-4x>12 ¦ x>-3（同除以-4）", 0),
        ("-2x>8 ¦ x>-4 because I divided by -2", 0),
        ("|x+1|<4 ¦ -4<x+1<4 ¦ 各減1得 -3<x<4", 1),
        ("5x=10 ¦ so x must be 5", 0),
        ("6x=-18 ¦ x = negative 12", 0),
        ("3x+4=19 ¦ 19 minus 4 is 16 ¦ x=16/3", 0),
        ("2x≥8 ¦ x is at most 4", 0),
        ("x^2-5x+6=0 ¦ (x-2)(x-3)=0 ¦ x-2=0 ¦ x=2 ¦ x-3=0 ¦ x=-3", 4),
        ("x^2-5x+6=0 ¦ x=2 or x=3 ¦ x=2", 1),
        ("(x-1)^2=9 ¦ x-1=3 ¦ x=4", 0),
        ("x^2-2x-3=0 ¦ a=1, b=2, c=-3 ¦ x=(-2±4)/2", 0),
        ("x^2-2x-3=0 ¦ a=1, b=-2, c=-3 ¦ Δ=b^2-4ac=4-12", 1),
        ("x^2-2x-3=0 ¦ Δ=4-12=-8 ¦ no real roots", 0),
        ("sqrt(x+2)=x ¦ x^2-x-2=0 ¦ (x-2)(x+5)=0", 1),
        ("sqrt(x+2)=x ¦ x^2-x-2=0 ¦ x=-1 or x=2 (rejected)", 1),
        ("sqrt(x+2)=x ¦ x^2-x-2=0 ¦ x=-1 or x=2 ¦ x=-1", 2),
        ("sqrt(x)=3 ¦ x=±9", 0),
        ("|2x-1|=5 ¦ 2x-1=5 ¦ x=3", 0),
        ("2x+1>5 ¦ 2x≥4", 0),
        ("x^2+12=0 ¦ x^2=-13", 0),
        ("x^2+x+1=0 ¦ x=±4", 0),
        ("1/3×3/4 ¦ 4/12 ¦ 1/4", 0),
        ("x^2>9 ¦ x>3", 0),
        ("x^2-5x+6<0 ¦ (x-2)(x-3)<0 ¦ x<2 or x>3", 1),
        ("-3<2x+1<7 ¦ -3<2x<6", 0),
        ("0.3×0.4 ¦ 0.13", 0),
        ("2+3×4 ¦ 5×4 ¦ 20", 0),
        ("2+3×4 ¦ 2+3=5 ¦ 5×4=20", 0),
        ("2+3×4 ¦ 3×4=12 ¦ 2+13=15", 1),
        ("2+3×4 ¦ 3×4=14 ¦ 2+14=16", 0),
        ("Simplify 3(x+2)+4x ¦ 3x+2+4x=7x+2", 0),
        ("Simplify x^2*x^3 ¦ x^6", 0),
        ("Factorise x^2+5x+6 ¦ (x+1)(x+6)", 0),
        ("Evaluate x^2 when x=-3 ¦ -9", 0),
        ("2(x-3)=10 ¦ 2x-3=10 Distributive Property", 0),
        ("2x+4=10 ¦ x=10-4/2 ¦ x=8", 0),
        ("|x+1|+6=2 ¦ |x+1|=-8 ¦ no solution", 0),
        ("2(x+1)>2x+5 ¦ 2x+1>2x+5 ¦ no solution", 0),
        ("x^2+3x+5=0 ¦ b^2-4ac=9+20=29", 0),
        ("x^2+2x+5=0 ¦ x=(-2±4i)/2 ¦ x=-1±4i", 1),
        ("4^x-6(2^x)+8=0 ¦ Let y=2^x ¦ y=-2 or y=-4 ¦ no solutions", 1),
        ("Expand (x+2)(x+5) ¦ x^2 ¦ 5x ¦ 2x ¦ 10 ¦ x^2+7x+7", 4),
        ("sqrt(x+2)=x ¦ x^2-x-2=0 ¦ x=2 or x=-2 (rejected)", 1),
        ("3x^2+4x-5=0 ¦ a=3 b=7 c=-5", 0),
        ("x^2-6x+4=0 ¦ x1=3+√5, x2=5-√5", 0),
        ("e^(2x)-7e^x+12=0 ¦ e^x=3 ¦ x=ln(3)", 0),
        ("Find 15% of 80 ¦ 10%=8 ¦ 5%=5 ¦ 15%=13", 1),
        ("1/(x+1)+1/(x-1) ¦ 2/(x+1)(x-1)", 0),
    ],
)
def test_first_wrong_line_is_found(case, index):
    assert check_case(case).first_error_index == index


@pytest.mark.parametrize(
    ("case", "index"),
    [
        ("2x+5=7 ¦ 2x=2 ¦ then I guessed", 1),
        ("2x+5=7 ¦ 2x=(2", 0),
        ("2x+5=7 ¦ y=1", 0),
        ("2x+5=7 ¦ so", 0),
        ("2x+5=7 ¦ x=9^9^9^9", 0),
        ("x^2=9 ¦ x=3 ¦ or its opposite", 1),
        ("2+3×4 ¦ 3×4=12+2=14", 0),
        ("|x-1|<2x ¦ x≥1 ¦ x-1<2x", 1),
        ("2/(x-1)=1 ¦ x≠2", 0),
        ("Simplify (x^2-1)/(x-1) ¦ x+1, x≠2", 0),
        ("47÷5 ¦ 9 r 2", 0),
        ("1/4+1/4 ¦ =50 as a percentage", 0),
        ("x^2=9 ¦ x=3 or its opposite", 0),
        ("x-9=0 ¦ x = negative 3 squared", 0),
        ("2x-1=3 ¦ x = 3 plus 1 over 2", 0),
        ("2x=6 ¦ x = three", 0),
        ("Find 15% of 240 ¦ find a tenth ¦ = 24", 0),
        ("3x+4=19 ¦ my first guess ¦ x=4 ¦ too small ¦ x=5", 0),
        ("x^2>9 ¦ anything below minus three ¦ x>3", 0),
        ("Find 15% of 240 ¦ find a tenth ¦ 240÷10 ¦ 24", 0),
        ("x^2=9 ¦ one is minus three ¦ x=3", 0),
        ("3x=7 ¦ nearest whole number so x=2", 0),
        ("2x+6=2x+7 ¦ 6=7 ¦ whatever you pick fits", 1),
        ("Factorise x^2-4 ¦ (x-2)(x+2)=0", 0),
    ],
)
def test_line_that_cannot_be_judged_is_unsupported(case, index):
    check = check_case(case)

    assert (check.status, check.unsupported_index) == ("unsupported", index)


@pytest.mark.parametrize(
    "text", ["x+y=3, x-y=1", "Differentiate x^2", "Why is the sky blue?", "Find the mean of 1, 3"]
)
def test_question_outside_the_range_is_declined(text):
    with pytest.raises(UnsupportedQuestionError):
        check_working(text, ["x=2"], Locale.EN)


def test_thirty_one_lines_are_declined():
    with pytest.raises(UnsupportedQuestionError):
        check_working("2x+5=7", ["2x=2"] * 31, Locale.EN)


def test_hint_is_in_the_requested_language():
    check = check_case("1/2+1/3 ¦ =2/5", Locale.ZH_HANT)

    assert check.hint == "分數相加減要先通分，然後分母不變，只把分子相加減。"
