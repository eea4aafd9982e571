"""A check proves only that the answer fits the question as read, so these test the reading."""

import pytest

from stepwell.locales import Locale
from stepwell.solver.api import format_question, solve_question
from stepwell.solver.errors import UnsupportedQuestionError


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("(1) -3+5", "$2$"),
        ("（1）-3+5", "$2$"),
        ("（2）3x=12", "$x = 4$"),
        ("（2）x+1=5", "$x = 4$"),
        ("(b) (x+1)(x+2)", "$x^{2} + 3x + 2$"),
        ("Simplify (a) 3x+5x", "$8x$"),
        ("计算：(2)3×5", "$15$"),
        ("解方程式（3）2x=12", "$x = 6$"),
        ("Solve 2x+1=7 [2]", "$x = 3$"),
        ("1(a) 2x+3=7", "$x = 2$"),
        ("x+y=5（1）\nx-y=1（2）", "$x = 3$, $y = 2$"),
        ("Multiply (65)2", "$130$"),
        ("(3)(-4)", "$-12$"),
        ("(5) - (-3)", "$8$"),
    ],
)
def test_label_is_distinguished_from_a_factor(text, expected):
    assert solve_question(text, Locale.EN).final_answer == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("3 less than 10", "$7$"),
        ("8 more than -2", "$6$"),
        ("What is 20% less than 50?", "$40$"),
        ("3与5的和", "$8$"),
        ("Round 9.99 to 2 significant figures", r"$9.99 \approx 10$"),
        ("Work out 1.26 × 3 to 1 d.p.", r"$3.78 \approx 3.8$"),
        ("Solve 3x = 1 in decimal form", r"$x = \frac{1}{3} \approx 0.33333$"),
        ("Solve 3x+y=1, x-y=1 as decimals", "$x = 0.5$, $y = -0.5$"),
        ("Solve 2x > 1, giving your answer as a decimal", "$x > 0.5$"),
        ("Find the exact area of a circle with radius 3 cm", r"$9\pi$ cm²"),
        ("Simplify the ratio 12 in to 3 ft", "$1 : 3$"),
        ("12的3/4是多少", "$9$"),
        ("Find the third derivative of x^5", "$60x^{2}$"),
        ("Find the gradient of the curve y=x^2+3x at x=2", r"$\frac{dy}{dx} = 7$"),
        ("解不等式组：x+1>3，2x<10", "$2 < x < 5$"),
        ("Find the slope and equation of the line through (1, 2), (3, 8)", "$m = 3$, $y = 3x - 1$"),
    ],
)
def test_word_that_changes_the_task_is_followed(text, expected):
    assert solve_question(text, Locale.EN).final_answer == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Solve for x x+3=7", "$x = 4$"),
        ("2x+3=7 x=?", "$x = 2$"),
        ("Differentiate with respect to x x^2", "$2x$"),
        ("Integrate 2x dx", "$x^{2} + C$"),
        ("(-3)x(-4)", "$12$"),
        ("Simplify -3 x -4", "$12$"),
        ("sin pi/6", r"$\frac{1}{2}$"),
        ("hi can u solve 3x=12 pls", "$x = 4$"),
        ("計算 1又1/2 + 2/3", r"$2\frac{1}{6}$"),
        ("Evaluate when a=-1 and b=2:3a^2-ab", "$5$"),
        ("20% of what amount is 3?", "$15$"),
        ("whats 15% of 80", "$12$"),
        ("2x+3=7怎麼解", "$x = 2$"),
        ("Solve $2(x+1)$ $=8$", "$x = 3$"),
        ("Here is a list of numbers: 3 8 2 9 4. Find the range", "$7$"),
        ("What is the median of the data set {3, 9, 4, 7}?", "$5.5$"),
        ("∫_0^1 x e^x dx", "$1$"),
        ("Solve I=Prt for t", r"$t = \frac{I}{Pr}$"),
        ("Simplify 2bca+3abc", "$5abc$"),
        ("Simplify (3+2 sqrt(7))(3-2 sqrt(7))", "$-19$"),
    ],
)
def test_informal_notation_is_read_as_meant(text, expected):
    assert solve_question(text, Locale.EN).final_answer == expected


AMBIGUOUS_NOTATIONS = [
    "Solve for x -2x+3=7",
    "find x x^2=9",
    "find y x+y=5 when x=2",
    "x=3 x+1",
    "Simplify y^2 x y^3",
    "Multiply 3x-4",
    "∫1^2 x dx",
    "3.2 × 10-4",
    "Write 3.2 × 104 as an ordinary number",
    "x+3=7 2x=?",
    "Solve:- 2x+3=7",
    "Differentiate x^2 dx",
    "Differentiate e^kx",
    "Differentiate sin x/2",
    "√16/25",
    "Write 0.333... as a fraction",
    "Convert 0.1(6) to a fraction",
    "Find the mean of 1, 2, 3, …, 10",
    "Find the mean of 1,5, 2,5, 3,5",
    "(2)(x+1)(x+2)",
    "(1)-3+5",
    "Multiply (3) (x+2)",
    "Multiply (5) and 8",
    "Simplify x^2-9/x+3",
    "Solve 2x+1 / 3 = 5",
    "Simplify 6/2x",
    "Solve 1/2x + 1/x = 3",
    "27^2/3",
    "log3x=2",
    "log_(1/3) 1/9=x",
    "2x(3+4)",
    "Calculate 12:4",
    "Square root of 16 + 9",
    "Multiply by 2 x+3",
    "Simplify 2x less than 5x",
]
SEVERAL_QUESTIONS = [
    "(1) 3+5 (2) 4+6",
    "Simplify (a) 3x+5x (b) x+x",
    "Solve each inequality: x+1>3, 2x<10",
    "解下列不等式：x+1>3；2x<10",
    "Write 1/2 + 1/4 as a fraction and a decimal",
    "Factorise x^2-9 x^2-4",
    "Expand 2(x+1) 3(x+2)",
    "Find the LCM of each pair: 4, 6; 3, 5",
    "求最大公因数：12和18，20和30",
    "Solve x+y=3 and x-y=1 by substitution and elimination",
    "Find the slope of 2x+3y=6 and write it in slope-intercept form",
    "Find the slope of y=2x+1 and the slope of a perpendicular line",
    "Find the y-intercept and equation of the line through (0,2) and (3,8)",
    "Find a point on the line 2x+y=4 and its slope",
]
OTHER_TASKS = [
    "Show that x^2+1 > 2x",
    "Identify the property: 3(x+2)=3x+6",
    "Identify the like terms in 3x+2y+5x",
    "Is x^2+5x+6 a perfect square trinomial?",
    "方程x^2-4=0的根的和",
    "求不等式2x-1<7的正整数解",
    "Find the number of operations in 3+4×2",
    "将方程x^2+4x+1=0配方",
    "Rearrange x^2=3x+4",
    "Rewrite 3+4 using the commutative property",
    "Find the x-intercepts of x=y^2-4",
    "Find the x-intercept of the equation with slope 2 through (3,0)",
    "Find 2x if x + 3 = 7",
    "Find the equation of the line through (1,2) and (3,8) in general form",
    "Work out 4.9 × 2.6, rounding each to 1 s.f.",
    "Round to 1 d.p. and add: 1.26 + 1.26",
    "Verify 2(x+3)=2x+6",
    "Sum 1 to 100",
    "f(x)=x^2, g(x)=√x, find f(g(-4))",
    "Write down all the values of n such that -2<2n≤6",
    "Subtract 5x",
    "Find all factor pairs of 12",
]
WORDS_BESIDE_MATHS = [
    "4 pens × 3",
    "30 mph × 2",
    "sqr(16)",
    "tg(45)",
    "lim(x+1)",
    "12V/4A",
    "1e-3+2",
]
MEANINGFUL_FILLERS = [
    "A rectangle has length 8 and its width is 1/2 of this. Find the area",
    "Write 1 in 4 as a ratio",
    "Find the mean of 5 of 10",
    "Find the mean of 3, 5, 10 for question 4",
    "Find the HCF of 12 and 18 using method 2",
    "Solve question 3 x+1=7",
    "Find the mean. Values 1, 2, 3. Results 4, 5, 6",
]
MEANINGFUL_WORD_ORDERS = [
    "x^2 is the derivative of what",
    "What is x^2 the derivative of",
    "x^2是什么的导数",
    "The LCM is 12 and 4",
    "中点为(1,2)，点(3,4)，求点的坐标",
    "Midpoint (1,2), point (3,4), find the endpoints",
    "The mean of 4, 6, 8 and a number",
    "Find the mean of the median and mode of 1, 2, 2, 5",
    "Find the improper fraction for the mixed number 2 1/3",
    "Find the line through the y-intercept of 2x+y=4",
    "12 divided by 2 × 3",
    "Find the square root of 16 × 4",
]


@pytest.mark.parametrize("text", AMBIGUOUS_NOTATIONS + SEVERAL_QUESTIONS + OTHER_TASKS)
def test_question_with_another_likely_meaning_is_declined(text):
    with pytest.raises(UnsupportedQuestionError):
        solve_question(text, Locale.EN)


@pytest.mark.parametrize("text", WORDS_BESIDE_MATHS + MEANINGFUL_FILLERS + MEANINGFUL_WORD_ORDERS)
def test_question_that_loses_meaning_in_reading_is_declined(text):
    with pytest.raises(UnsupportedQuestionError):
        solve_question(text, Locale.EN)


def test_preview_does_not_choose_a_reading_of_ambiguous_text():
    assert format_question("27^2/3") == "27^2/3"


def test_preview_still_formats_the_other_statements():
    assert format_question("Compare 27^2/3 and x^2") == "Compare 27^2/3 and $x^{2}$"
