"""Reads a right-angled triangle whose sides and angles are named by their vertices."""

from collections.abc import Iterator
from itertools import pairwise

from stepwell.solver import tree
from stepwell.solver.applied.phrasing import Quantity, read_phrasing, read_quantity
from stepwell.solver.applied.units import DEGREE
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.geometry.figures import IGNORED_WORDS, PI, Figure, Token, check_lengths
from stepwell.solver.geometry.trigonometry import RIGHT_ANGLE_DEGREES
from stepwell.solver.question import Question
from stepwell.solver.solution import SolverStep
from stepwell.solver.tree import Node

RIGHT_ANGLE = Quantity(tree.build_number(RIGHT_ANGLE_DEGREES), DEGREE)
DESCRIPTIVE_WORDS = IGNORED_WORDS | {"triangle", "right_triangle", "length", "side"}


def read_name(part: str | Node) -> str | None:
    """Return the letters of a vertex, a side or a triangle, which parse as a product."""
    factors = tree.get_factors(part) if isinstance(part, Node) else ()
    name = "".join(item.name for item in factors if isinstance(item, tree.Variable))
    return name if name.isupper() and len(set(name)) == len(factors) else None


def find_triangle_name(question: Question) -> str | None:
    return next((name for name in map(read_name, question.parts) if name and len(name) == 3), None)


def read_named_triangle(question: Question, vertices: str) -> tuple[Figure, SolverStep]:
    """Return the figure and the step that identifies its hypotenuse, or decline the question."""
    amounts = pair_amounts(list(list_tokens(question, vertices)))
    corners = [name for name in vertices if amounts.get(name) == RIGHT_ANGLE]
    targets = [name for name, amount in amounts.items() if amount is None]
    acute_vertices = [name for name in vertices if name in amounts and name not in corners]
    if len(corners) != 1 or len(targets) != 1 or len(acute_vertices) > 1:
        raise UnsupportedQuestionError("The triangle needs one right angle and one unknown")
    corner, target = corners[0], targets[0]
    roles = {name: assign_role(name, vertices, corner, acute_vertices) for name in amounts}
    names = sorted(
        (name for name in amounts if name not in (corner, target)), key=roles.__getitem__
    )
    givens = tuple((roles[name], amount) for name in names if (amount := amounts[name]))
    unit = check_lengths([amount for role, amount in givens if role != "angle"])
    hypotenuse = vertices.replace(corner, "")
    labels = (*names, target)
    figure = Figure("right_triangle", givens, roles[target], unit, PI, labels, corner + hypotenuse)
    arguments = {"vertex": f"${corner}$", "hypotenuse": f"${hypotenuse}$"}
    return figure, SolverStep("right_triangles.find_hypotenuse", arguments, None)


def list_tokens(question: Question, vertices: str) -> Iterator[Token]:
    """Yield words, amounts and names: one letter for an angle and two for a side."""
    tokens = read_phrasing(question, DESCRIPTIVE_WORDS).tokens
    parts = [part for token in tokens for part in split_assignment(token)]
    for previous, part, following in zip(["", *parts], parts, [*parts[1:], ""], strict=False):
        if isinstance(part, str) and sorted(part) == sorted(vertices):
            yield from [part[1]] if previous == "angle" else []
        elif part == "right_angle":
            # "a right angle at C" names the vertex afterwards; "∠C is a right angle" does not.
            yield from [] if following in set(vertices) else [RIGHT_ANGLE]
        elif previous == "right_angle" and part in set(vertices):
            yield from (part, RIGHT_ANGLE)
        elif part != "angle":
            yield part


def split_assignment(token: Token) -> list[Token]:
    """AB = 5 cm  ->  "AB", 5 cm"""
    match token:
        case Quantity(tree.Relation((subject, value), ("=",)), unit) if name := read_name(subject):
            return [name, Quantity(value, unit) if unit else read_quantity(value)]
        case Quantity(amount, None) if name := read_name(amount):
            return [name]
    return [token]


def pair_amounts(tokens: list[Token]) -> dict[str, Quantity | None]:
    """Map each name to the amount that follows it, or to None."""
    amounts = {
        token: following if isinstance(following, Quantity) else None
        for token, following in pairwise([*tokens, ""])
        if isinstance(token, str)
    }
    if len(amounts) + sum(map(bool, amounts.values())) != len(tokens):
        raise UnsupportedQuestionError("A name is repeated or an amount has no name")
    if any(len(name) == 2 and name[::-1] in amounts for name in amounts):
        raise UnsupportedQuestionError("A side is named twice")
    return amounts


def assign_role(name: str, vertices: str, corner: str, acute_vertices: list[str]) -> str:
    """Return the measurement that `name` is, where `corner` has the right angle."""
    if name == "area":
        return name
    if not set(name) < set(vertices):
        raise UnsupportedQuestionError("A word or a letter is not a part of the triangle")
    if len(name) == 1:
        return "angle"
    if corner not in name:
        return "hypotenuse"
    if not acute_vertices:
        return "leg"
    return "adjacent_side" if acute_vertices[0] in name else "opposite_side"
