"""Seeded tests that each step describes the line that the question gives, and no other points."""

import random
from fractions import Fraction

import pytest

from stepwell.solver import tree
from stepwell.solver.equations.truth import is_satisfied
from stepwell.solver.lines import rules
from stepwell.solver.lines.reading import SLOPE, X, Y
from stepwell.solver.question import parse_maths

pytestmark = pytest.mark.parametrize("seed", range(20))


def generate_line(seed):
    """Return the x and y of a point, then a non-zero run and a rise."""
    generator = random.Random(seed)
    x, y, rise = (generator.randint(-4, 4) for _ in range(3))
    return x, y, generator.choice([-3, -2, -1, 1, 2, 3]), rise


def build_point(*coordinates):
    return tree.Point(tuple(map(tree.build_number, coordinates)))


def evaluate_steps(steps, values):
    return {is_satisfied(tree.remove_highlights(step.formula), values) for step in steps}


def test_each_slope_step_gives_rise_over_run(seed):
    x, y, run, rise = generate_line(seed)
    points = build_point(x, y), build_point(x + run, y + rise)

    steps, _ = rules.derive_slope_from_points(*points, as_decimal=False)

    assert evaluate_steps(steps, {SLOPE: Fraction(rise, run)}) == {True}


def test_each_equation_step_holds_only_on_the_line(seed):
    x, y, run, rise = generate_line(seed)
    slope = tree.build_number(Fraction(rise, run))

    steps, _ = rules.derive_equation(build_point(x, y), slope, as_decimal=False)

    points = [{X: x, Y: y}, {X: x + run, Y: y + rise}, {X: x, Y: y + 1}]
    assert [evaluate_steps(steps, point) for point in points] == [{True}, {True}, {False}]


def test_each_rearranging_step_holds_only_on_the_line(seed):
    x, y, run, rise = generate_line(seed)
    line = parse_maths(f"{2 * rise}x + {-2 * run}y = {2 * (rise * x - run * y)}")

    steps, _ = rules.rearrange_line(line, as_decimal=False)

    points = [{X: x, Y: y}, {X: x + run, Y: y + rise}, {X: x, Y: y + 1}]
    assert [evaluate_steps(steps, point) for point in points] == [{True}, {True}, {False}]
