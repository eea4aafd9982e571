import math

import pytest

from stepwell.locales import Locale
from stepwell.solver.api import solve_question
from stepwell.solver.errors import UnsupportedQuestionError


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("A right-angled triangle has legs of 3 cm and 4 cm. Find side c.", "$5$ cm"),
        ("Use the Pythagorean theorem to find b when a = 5 and c = 13", "$12$"),
        ("Find the hypotenuse of a right triangle with legs 4 and 6", r"$2\sqrt{13} \approx 7.21$"),
        ("直角三角形的兩股長為 5 公分和 12 公分，求斜邊長", "$13$ cm"),
        ("直角三角形中，一个锐角是30°，斜边长为10，求它的对边", "$5$"),
        (
            "In a right triangle the side opposite the 35° angle is 6. Find the hypotenuse.",
            r"$\frac{6}{\sin 35^{\circ}} \approx 10.46$",
        ),
        (
            "A right triangle has opposite 3 and adjacent 4. Find the angle to the nearest degree.",
            r"$\arctan\left(\frac{3}{4}\right) \approx 37^{\circ}$",
        ),
        ("Find the area of a rectangle 8 cm long and 5 cm wide", "$40$ cm²"),
        ("Find the perimeter of an 8 m by 5 m rectangle", "$26$ m"),
        ("A square has sides of 7 cm. What is its perimeter in cm?", "$28$ cm"),
        ("Find the area of a triangle with base 7 and height 5", "$17.5$"),
        ("Find the area of a circle with diameter 10", r"$25\pi \approx 78.54$"),
        ("一个圆的半径是3厘米，求它的周长（π取3.14）", "$18.84$ cm"),
        ("梯形的上底是4公分，下底是6公分，高是5公分，求面積", "$25$ cm²"),
    ],
)
def test_final_answer(text, expected):
    assert solve_question(text, Locale.EN).final_answer == expected


@pytest.mark.parametrize(
    "text",
    [
        "A right triangle has sides 3 and 4. Find the third side.",
        "A triangle has legs 3 and 4. Find the third side.",
        "A right triangle has hypotenuse 3 and one leg 5. Find the other leg.",
        "A right triangle has hypotenuse 8 and an angle of 120°. Find the opposite side.",
        "A right triangle has hypotenuse 8 and an angle of 0.5. Find the opposite side.",
        "A right triangle has hypotenuse 8 and an angle of 30°. Find the opposite angle.",
        "Find the perimeter of a triangle with sides 3, 4 and 9",
        "Find the area of a parallelogram with sides 3 and 4",
        "Find the area and perimeter of a rectangle with length 8 and width 5",
        "Find the area of a rectangle with length 2 m and width 50 cm",
        "Find the area of a square with side -3",
        "Find the area of a semicircle with radius 3",
        "正方形的邊長是 9 公尺，周長是多少公分？",
    ],
)
def test_ambiguous_or_impossible_figure_is_declined(text):
    with pytest.raises(UnsupportedQuestionError):
        solve_question(text, Locale.EN)


def test_squares_on_the_sides_are_drawn_to_scale():
    text = "A right triangle has legs 3 and 4. Find the hypotenuse."

    squares = solve_question(text, Locale.EN).steps[0].visual.spec["polygons"][:3]

    sizes = {square["label"]: math.dist(*square["vertices"][:2]) for square in squares}
    assert sizes == {"3² = 9": 3, "4² = 16": 4, "c²": 5}


def test_labelled_angle_is_drawn_to_scale():
    text = "A right triangle has hypotenuse 10 and an angle of 35°. Find the opposite side."

    angle = solve_question(text, Locale.EN).steps[0].visual.spec["angles"][1]

    degrees = math.degrees(math.atan2(angle["start"][1], angle["vertex"][0]))
    assert (angle["label"], round(degrees, 2)) == ("35°", 35)
