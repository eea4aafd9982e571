import random

import pytest
import sympy

from stepwell.locales import Locale
from stepwell.solver.api import solve_question
from stepwell.solver.errors import UnsupportedQuestionError

METHOD_RULE_KEYS = {
    "substitution": "systems.substitute",
    "elimination": "systems.add_equations",
    "a matrix": "systems.write_matrix",
    "Cramer's rule": "systems.divide_determinants",
}


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("2x + 3y = 13, 5x - 2y = 4", "$x = 2$, $y = 3$"),
        ("x/2 + y = 4 and y = x + 1", "$x = 2$, $y = 3$"),
        ("x + y = 2, 3x + 3y = 6", "Infinitely many solutions"),
        ("y = 2x, y = 2x + 1", "No solution"),
        ("x + y + z = 1, x + y + 2z = 2, x + y + 3z = 4", "No solution"),
        ("y = x^2, y = 2x", "$x = 0$, $y = 0$; or $x = 2$, $y = 4$"),
        ("x^2 + y^2 = 1, y = 2", "No solution"),
    ],
)
def test_system_has_expected_answer(text, expected):
    assert solve_question(f"Solve {text}", Locale.EN).final_answer == expected


@pytest.mark.parametrize(
    ("method", "expected_rule_key"),
    [*METHOD_RULE_KEYS.items(), ("graphing", "systems.draw_graphs")],
)
def test_named_method_is_shown(method, expected_rule_key):
    steps = solve_question(f"Solve using {method}: x + y = 7, 2x - y = 2", Locale.EN).steps

    assert expected_rule_key in [step.rule_key for step in steps]


@pytest.mark.parametrize("names", ["xy", "xyz"])
@pytest.mark.parametrize("method", METHOD_RULE_KEYS)
def test_each_method_recovers_seeded_solution(method, names):
    generator = random.Random(method + names)
    for _ in range(8):
        matrix = sympy.randMatrix(len(names), min=-5, max=5, prng=generator)
        values = [generator.randint(-9, 9) for _ in names]
        sides = zip(
            matrix * sympy.Matrix(sympy.symbols(list(names))),
            matrix * sympy.Matrix(values),
            strict=True,
        )
        text = f"Solve using {method}: " + "; ".join(f"{left} = {right}" for left, right in sides)
        unique = ", ".join(f"${name} = {value}$" for name, value in zip(names, values, strict=True))

        answer = solve_question(text, Locale.EN).final_answer

        assert answer == (unique if matrix.det() else "Infinitely many solutions")


def test_graph_labels_intersection():
    graph = solve_question("x + y = 7, 2x - y = 2", Locale.EN).steps[-1].visual.spec

    assert graph["points"] == [{"position": [3, 4], "label": "(3, 4)", "highlighted": True}]


def test_hyperbola_is_split_at_its_asymptote():
    graph = solve_question("xy = 6, x + y = 5", Locale.EN).steps[-1].visual.spec
    branches = graph["curves"][0]["branches"]

    assert [{x > 0 for x, _ in branch} for branch in branches] == [{False}, {True}]


@pytest.mark.parametrize(
    "text",
    [
        "Find x + y if x + 2y = 3 and x - y = 0",
        "Solve x + y + z = 1, x - y = 2",
        "Write the system as an augmented matrix: x + y = 3, x - y = 1",
        "Check that x = 3 satisfies 2x + y = 6",
        "Solve x + y = 1 or x - y = 2",
        "Solve x^2 + y^2 = 1, 2x^2 + 2y^2 = 2",
        "Solve using a matrix: y = x^2, y = 4",
    ],
)
def test_unsupported_system_is_declined(text):
    with pytest.raises(UnsupportedQuestionError):
        solve_question(text, Locale.EN)
