"""The third side of a right-angled triangle."""

from collections.abc import Sequence

from stepwell.solver import tree
from stepwell.solver.applied.phrasing import Quantity
from stepwell.solver.applied.results import Working, check_relations
from stepwell.solver.equations.truth import evaluate_constant
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.geometry import diagrams
from stepwell.solver.geometry.figures import Figure
from stepwell.solver.linear_text import format_label
from stepwell.solver.rewriting import substitute_values
from stepwell.solver.rules.shapes import build_chain
from stepwell.solver.simplification import simplify_expression
from stepwell.solver.solution import Phrase, SolverStep, VisualBuilder
from stepwell.solver.terms import is_decimal_number
from stepwell.solver.tree import Node

LEG_A, LEG_B, HYPOTENUSE = map(tree.Variable, "abc")
# Between its squares, a narrower triangle has no room for side labels.
MIN_LEG_RATIO = 0.6


def square_node(node: Node) -> Node:
    return tree.Power(node, tree.TWO)


def calculate_node(node: Node) -> Node:
    return simplify_expression(node).result


def calculate_root(square: Node) -> Node:
    """√52  ->  2√13, but √7.09 stays as it is instead of becoming √709/10."""
    root = calculate_node(tree.Root(square))
    return (
        tree.Root(square)
        if is_decimal_number(square) and tree.contains_type(root, tree.Root)
        else root
    )


def state_theorem(first_leg: Node, second_leg: Node, hypotenuse: Node) -> tree.Relation:
    return tree.build_equation(
        tree.Sum((square_node(first_leg), square_node(second_leg))), square_node(hypotenuse)
    )


def find_third_side(figure: Figure) -> Working | None:
    match figure.given_names, figure.target:
        case ("leg", "leg"), "hypotenuse" | "side":
            unknown, given_letters = HYPOTENUSE, (LEG_A, LEG_B)
        case ("side", "side"), "hypotenuse":
            unknown, given_letters = HYPOTENUSE, (LEG_A, LEG_B)
        case ("hypotenuse", "leg" | "side"), "leg" | "side":
            unknown, given_letters = LEG_B, (HYPOTENUSE, LEG_A)
        case _:
            return None
    labels = dict(zip((*given_letters, unknown), map(tree.Variable, figure.labels), strict=False))
    letters = [labels.get(letter, letter) for letter in (LEG_A, LEG_B, HYPOTENUSE)]
    unknown = labels.get(unknown, unknown)
    sides: dict[Node, Node] = {
        labels.get(letter, letter): amount
        for letter, amount in zip(given_letters, figure.amounts, strict=True)
    }
    steps, result = list_solving_steps(letters, sides, unknown)
    all_sides = [sides.get(letter, result) for letter in letters]
    first_step = SolverStep(
        "right_triangles.state_pythagoras",
        dict(zip("abc", letters, strict=True)),
        state_theorem(*letters),
        draw_sides(letters, sides, result, figure.order_vertices(letters[1].name)),
    )
    check = check_relations("right_triangles.check_pythagoras", state_theorem(*all_sides))
    return Working([first_step, *steps], Quantity(result, figure.unit), check)


def list_solving_steps(
    letters: Sequence[Node], sides: dict[Node, Node], unknown: Node
) -> tuple[list[SolverStep], Node]:
    """`letters` names the two legs and then the hypotenuse."""
    theorem = state_theorem(*letters)
    squares = {letter: calculate_node(square_node(side)) for letter, side in sides.items()}
    first, second = squares.values()
    is_hypotenuse = unknown == letters[-1]
    combination = tree.Sum((first, second if is_hypotenuse else tree.Negation(second)))
    if evaluate_constant(combination) <= 0:
        raise UnsupportedQuestionError("The hypotenuse is not the longest side")
    total = calculate_node(combination)
    result = calculate_root(total)
    square_values = {square_node(letter): square for letter, square in squares.items()}
    equalities = tuple(
        tree.build_equation(square_node(sides[letter]), squares[letter]) for letter in sides
    )
    steps = [
        *substitute_values(theorem, sides, "mensuration.substitute_lengths").steps,
        SolverStep(
            "right_triangles.square_sides",
            {"equalities": equalities},
            tree.highlight_substitution(theorem, square_values),
        ),
        SolverStep(
            "right_triangles.add_squares" if is_hypotenuse else "right_triangles.subtract_square",
            {"first": first, "second": second},
            build_chain(square_node(unknown), combination, total),
        ),
        SolverStep(
            "right_triangles.take_square_root",
            {"square": total},
            build_chain(unknown, tree.Root(total), result),
        ),
    ]
    return steps, result


def draw_sides(
    letters: Sequence[Node], sides: dict[Node, Node], result: Node, vertex_names: Sequence[str]
) -> VisualBuilder | None:
    letters = [*letters[1:], letters[0]]
    shown = [sides.get(letter, letter) for letter in letters]
    base, hypotenuse, height = (
        diagrams.measure_length(Quantity(sides.get(letter, result)), format_label(side))
        for letter, side in zip(letters, shown, strict=True)
    )
    areas = [
        format_label(
            square if side in letters else tree.build_equation(square, calculate_node(square))
        )
        for side, square in zip(shown, map(square_node, shown), strict=True)
    ]
    labels = {"first": height.label, "second": base.label, "hypotenuse": hypotenuse.label}

    def draw_figure() -> diagrams.Drawing:
        triangle = diagrams.draw_right_triangle(base, height, hypotenuse.label)
        is_narrow = min(base.size, height.size) < MIN_LEG_RATIO * max(base.size, height.size)
        if is_narrow or vertex_names:
            return diagrams.label_vertices(triangle, vertex_names)
        return diagrams.add_side_squares(triangle, areas)

    return diagrams.prepare_drawing(draw_figure, Phrase("right_triangles.sides_alt", labels))
