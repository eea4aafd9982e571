"""Seeded tests that every step of a derivative or an integral is true, as judged by SymPy."""

import random
import re

import pytest
import sympy

from stepwell.solver import tree
from stepwell.solver.dispatch import dispatch_question
from stepwell.solver.question import parse_maths, read_question
from stepwell.solver.symbolic import convert_to_sympy

SEEDS = range(3)
SAMPLE_VALUE = sympy.Rational(37, 100)
X = sympy.Symbol("x")
# In a template, # is a digit from 2 to 5.
FUNCTIONS = [
    "#x^# - #x + #",
    "#/sqrt(x) - x^#/#",
    "(x^# + #)/x",
    "-#x^# sin(x)",
    "(#x - 1)/(x^# + #)",
    "#(x^# - cos(x))",
    "#/(#x + #)^#",
    "sqrt(# - x^#) - tan(#x)",
    "#e^x - #^x + ln(x)",
    "ln(cos(x^#))",
    "x^(#x)",
]
INTEGRANDS = [
    "#x^# - #/x + #",
    "#e^x - #sin(x) + cos(#x)",
    "(x + #)(#x - 1)",
    "#x(x^2 + #)^#",
    "x^2 e^(#x)",
    "e^(#x) cos(#x)",
    "x^# ln(x)",
    "(x^2 + #)/(x + #)",
    "#/((x + 1)(x + #))",
    "sin^2(#x)",
    "#/(x^2 + #)",
    "x sqrt(x + #)",
    "1/(x^2 sqrt(# - x^2))",
]


def fill_digits(template, seed):
    generator = random.Random(seed)
    return re.sub("#", lambda _: str(generator.randint(2, 5)), template)


def convert_calculus(node):
    """Convert a tree that may contain derivatives and unevaluated integrals."""
    operations = {tree.Derivative: sympy.diff, tree.Integral: sympy.Integral}
    nodes = [item for item in tree.walk_tree(node) if type(item) in operations]
    placeholders = {item: tree.Variable(f"p{index}") for index, item in enumerate(nodes)}
    values = {
        convert_to_sympy(placeholder): operations[type(item)](
            *map(convert_to_sympy, tree.get_children(item))
        )
        for item, placeholder in placeholders.items()
    }
    return convert_to_sympy(tree.substitute_nodes(node, placeholders)).xreplace(values)


def evaluate_at_sample(expression):
    return complex(expression.subs(dict.fromkeys(expression.free_symbols, SAMPLE_VALUE)))


def differentiate_side(node):
    """The derivative of ln|u| is that of ln u."""
    expression = convert_calculus(node).replace(sympy.Abs, lambda argument: argument)
    [variable] = expression.free_symbols
    return expression.diff(variable)


def differentiate_equality(step):
    """Return the derivative of each side, with respect to one variable after a substitution."""
    slopes = [differentiate_side(side) for side in step.formula.sides]
    if "substitution" not in step.message_arguments:
        return slopes
    subject, definition = map(convert_to_sympy, step.message_arguments["substitution"].sides)
    return [
        slope.subs(subject, definition) * definition.diff()
        if tree.Variable(subject.name) in tree.walk_tree(side)
        else slope
        for side, slope in zip(step.formula.sides, slopes, strict=True)
    ]


@pytest.mark.parametrize("seed", SEEDS)
@pytest.mark.parametrize("template", FUNCTIONS)
def test_every_derivative_step_has_the_value_of_the_derivative(template, seed):
    function = fill_digits(template, seed)
    expected = evaluate_at_sample(convert_to_sympy(parse_maths(function)).diff(X))

    steps = dispatch_question(read_question(f"Differentiate {function}")).steps

    values = [evaluate_at_sample(convert_calculus(step.formula)) for step in steps]
    assert values == pytest.approx([expected] * len(steps))


@pytest.mark.parametrize("seed", SEEDS)
@pytest.mark.parametrize("template", INTEGRANDS)
def test_sides_of_every_integral_step_have_the_same_derivative(template, seed):
    question = read_question(f"Integrate {fill_digits(template, seed)}")

    *steps, _constant_step = dispatch_question(question).steps

    equalities = [step for step in steps if isinstance(step.formula, tree.Relation)]
    assert equalities
    for step in equalities:
        first, *others = map(evaluate_at_sample, differentiate_equality(step))
        assert others == pytest.approx([first] * len(others)), step.message_key
