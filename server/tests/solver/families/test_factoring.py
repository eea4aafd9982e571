import pytest

from stepwell.locales import Locale
from stepwell.solver.api import solve_question
from stepwell.solver.errors import UnsupportedQuestionError


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Factorise x^4 - 16", "(x - 2)(x + 2)(x^{2} + 4)"),
        ("Factorise -9 + x^2", "(x - 3)(x + 3)"),
        ("Factor 27 - 125y^3", "(3 - 5y)(9 + 15y + 25y^{2})"),
        ("Factorise 6 + x - x^2", "-(x - 3)(x + 2)"),
        ("Factor using the 'ac' method: 10y^2 - 55y + 70", "5(2y - 7)(y - 2)"),
        ("因式分解 36x²y - 48xy + 16y", "4y(3x - 2)^{2}"),
        ("分解因式：a(x-y)+b(y-x)", "(x - y)(a - b)"),
        ("Factorise 4x^2 - 12xy + 9y^2 - 49", "(2x - 3y - 7)(2x - 3y + 7)"),
        ("Factorise (3y - 2)^2 - (3y - 2) - 2", "(3y - 4)(3y - 1)"),
        ("Factorise (x + 1)(x + 2) - 12", "(x - 2)(x + 5)"),
        ("Factor out the greatest common factor: 2x^2 - 8", "2(x^{2} - 4)"),
        ("Find the HCF of 21x^3, 9x^2 and 15x", "3x"),
        ("求12和18的最小公倍數", "36"),
        ("Write 360 as a product of prime factors", r"2^{3} \times 3^{2} \times 5"),
    ],
)
def test_final_answer(text, expected):
    assert solve_question(text, Locale.EN).final_answer == f"${expected}$"


def test_irreducible_polynomial_is_prime():
    explanation = solve_question("Factorise x^2 + x + 1", Locale.EN)

    assert explanation.final_answer == "Prime (it does not factorise)"


def test_reducible_polynomial_beyond_the_rules_is_declined_not_called_prime():
    with pytest.raises(UnsupportedQuestionError):
        solve_question("Factorise x^4 + 4", Locale.EN)


def test_trinomial_has_an_area_model():
    visual = solve_question("Factorise x^2 - 2x - 3", Locale.EN).steps[0].visual

    rows = visual.spec["blocks"][1]["cells"]
    assert [[cell["text"] for cell in row] for row in rows] == [["x²", "−3x"], ["x", "−3"]]
