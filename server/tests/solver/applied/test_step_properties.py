"""Seeded tests that every equation on the board is true, in measurement questions of each kind."""

import random
import re
from fractions import Fraction

import pytest

from stepwell.solver import tree
from stepwell.solver.dispatch import dispatch_question
from stepwell.solver.equations.truth import evaluate_constant, is_satisfied
from stepwell.solver.question import read_question

# In a template, # is a digit from 2 to 8.
TEMPLATES = [
    "What is ##.#% of ###?",
    "## is ##% of what number?",
    "What percent of ## is ##?",
    "Solve using proportions. What is ##% of ##?",
    "Solve using proportions. ## is ##% of what number?",
    "Solve using proportions. What percent of ## is ##?",
    "Increase ### by ##%",
    "Decrease ##.# by ##%",
    "Find the percentage change from ## to ###",
    "Write # 1/#% as a fraction",
    "Write ##.#% as a decimal",
    "Write ##/## as a percentage",
    "Simplify the ratio #.# : #.##",
    "Write the ratio ## cm to # m as a fraction",
    "Share ### in the ratio #:#:#",
    "Find the mean, median and range of ##, -#, #.#, ##",
    "A right triangle has legs #.# and ##. Find the hypotenuse.",
    "A right triangle has hypotenuse ## and one leg #. Find the other leg.",
    "A right triangle has hypotenuse ## and an angle of ##°. Find the adjacent side.",
    "A right triangle has opposite side ## and an angle of 60°. Find the adjacent side.",
    "A right triangle has opposite side # and hypotenuse ##. Find the angle.",
    "Find the area of a trapezium with parallel sides # and ## and height #.#",
    "Find the area of a circle with diameter ##",
    "Find the perimeter of a rectangle with length ##.# and width #",
]


def list_equations(steps):
    formulas = (
        tree.remove_highlights(step.formula)
        for step in steps
        if isinstance(step.formula, tree.Node)
    )
    nodes = (node for formula in formulas for node in tree.walk_tree(formula))
    return [node for node in nodes if isinstance(node, tree.Relation) and "≈" not in node.operators]


def find_final_values(equations):
    """Return the last value that the board gives to each letter."""
    return {
        equation.sides[0]: Fraction(str(evaluate_constant(equation.sides[-1])))
        for equation in equations
        if tree.get_variables(equation) == [equation.sides[0]]
    }


@pytest.mark.parametrize("seed", range(5))
@pytest.mark.parametrize("template", TEMPLATES)
def test_every_equation_holds_for_the_final_values(template, seed):
    generator = random.Random(seed)
    text = re.sub("#", lambda _: str(generator.randint(2, 8)), template)

    equations = list_equations(dispatch_question(read_question(text)).steps)

    values = find_final_values(equations)
    numeric = [item for item in equations if set(tree.get_variables(item)) <= values.keys()]
    assert numeric
    assert [item for item in numeric if not is_satisfied(item, values)] == []
