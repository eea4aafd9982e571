import pytest
from sympy.integrals import manualintegrate

from stepwell.locales import Locale
from stepwell.solver.api import solve_question
from stepwell.solver.errors import UnsupportedQuestionError


@pytest.mark.parametrize(
    "integrand", ["(x^9 + 1)/(x^12 + x + 3)", "1/(x^4 + 1)", "sin(x^2) cos(x^3)", "x^x"]
)
def test_exotic_integrand_is_declined_without_an_unbounded_search(integrand, monkeypatch):
    monkeypatch.setattr(manualintegrate, "integral_steps", lambda *_: pytest.fail("searched"))

    with pytest.raises(UnsupportedQuestionError):
        solve_question(f"∫ {integrand} dx", Locale.EN)
