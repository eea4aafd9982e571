"""Seeded tests that each equation in the steps holds for every solution of the system."""

import random

import pytest
import sympy

from stepwell.solver import tree
from stepwell.solver.dispatch import dispatch_question
from stepwell.solver.equations.truth import is_satisfied
from stepwell.solver.question import read_question

CASE_COUNT = 4
COEFFICIENTS = [*range(-5, 0), *range(1, 6)]


def generate_matrix(generator, size, rank):
    while True:
        left, right = (
            sympy.Matrix(*shape, lambda *_: generator.choice(COEFFICIENTS))
            for shape in ((size, rank), (rank, size))
        )
        if (matrix := left * right).rank() == rank and all(matrix):
            return matrix


def list_equations(text):
    formulas = (step.formula for step in dispatch_question(read_question(text)).steps)
    nodes = (
        node for item in formulas if isinstance(item, tree.Node) for node in tree.walk_tree(item)
    )
    return [node for node in nodes if isinstance(node, tree.Relation)]


@pytest.mark.parametrize(
    ("names", "rank"), [("xy", 2), ("xy", 1), ("xyz", 3), ("xyz", 2), ("xyz", 1)]
)
@pytest.mark.parametrize("method", ["substitution", "elimination", "a matrix", "Cramer's rule"])
def test_each_equation_holds_for_every_solution(method, names, rank):
    generator = random.Random(f"{method} {names} {rank}")
    for _ in range(CASE_COUNT):
        matrix = generate_matrix(generator, len(names), rank)
        point = sympy.Matrix([generator.randint(-9, 9) for _ in names])
        sides = zip(matrix * sympy.Matrix(sympy.symbols(list(names))), matrix * point, strict=True)
        system = "; ".join(f"{left} = {right}" for left, right in sides)
        solutions = [
            dict(zip(map(tree.Variable, names), point + offset, strict=True))
            for offset in [0 * point, *matrix.nullspace()]
        ]

        equations = list_equations(f"Solve using {method}: {system}")

        assert equations
        assert [e for e in equations for values in solutions if not is_satisfied(e, values)] == []
