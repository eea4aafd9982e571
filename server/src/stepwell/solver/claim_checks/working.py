"""Evaluates the equations that a language model gives as the working behind its answer."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from fractions import Fraction
from itertools import pairwise, product

from stepwell.solver import tree
from stepwell.solver.claim_checks.numbers import (
    get_tolerance,
    is_within,
    is_written_number,
    list_readings,
    try_evaluate,
)
from stepwell.solver.numeric import CONTEXT, Numeric, are_values_equal
from stepwell.solver.tree import Node, Relation, Variable

MAX_ROUNDED_LETTER_COUNT = 4
MIN_ROUNDED_WHOLE_NUMBER = 10
PERTURBATION = Fraction(37, 97)
IDENTITY_OPERANDS = {tree.ZERO, tree.ONE}


@dataclass
class Working:
    """The state of a check while it reads the equations in order."""

    values: dict[Variable, Node]
    answer_numbers: Sequence[Node]
    results: list[Node] = field(default_factory=list)
    """The values that the equations establish."""
    final_results: list[Node] = field(default_factory=list)
    """The values that the last informative equation establishes."""
    formulas: list[Node] = field(default_factory=list)
    has_false_equation: bool = False
    has_undecided_equation: bool = False


def group_solutions(assignments: Sequence[tuple[Variable, Node]]) -> list[dict[Variable, Node]]:
    """The nth values of the letters form the nth solution; a letter with one value is shared."""
    values: defaultdict[Variable, list[Node]] = defaultdict(list)
    for variable, value in assignments:
        values[variable].append(value)
    return [
        {variable: items[min(index, len(items) - 1)] for variable, items in values.items()}
        for index in range(max(map(len, values.values()), default=1))
    ]


def read_equation(working: Working, equation: Relation) -> None:
    """Record whether each link of `equation` holds, and what it establishes."""
    name, *_, value = equation.sides
    links = list(zip(pairwise(equation.sides), equation.operators, strict=True))
    if isinstance(name, Variable) and name not in working.values and not tree.get_variables(value):
        working.values[name] = value
        del links[0]
    for sides, operator in links:
        read_link(working, Relation(sides, (operator,)))


def read_link(working: Working, link: Relation) -> None:
    outcomes = {reading: is_link_true(working, reading) for reading in list_link_readings(link)}
    reading = next((reading for reading, outcome in outcomes.items() if outcome), None)
    if reading is None:
        is_undecided = None in outcomes.values() or is_rounded_to_whole(working, link)
        working.has_undecided_equation |= is_undecided
        working.has_false_equation |= not is_undecided
    elif results := list_results(working, reading):
        working.results += results
        working.final_results = results
        left, right = (
            tree.substitute_nodes(side, dict(working.values.items())) for side in reading.sides
        )
        is_exact = are_values_equal(try_evaluate(left, {}), try_evaluate(right, {}))
        working.formulas.append(Relation((left, right), ("=" if is_exact else "≈",)))


def list_link_readings(link: Relation) -> list[Relation]:
    """An angle without a unit may be in degrees, and a final % or ° may be only a unit."""
    return [
        Relation((left, reading), link.operators)
        for left, right in dict.fromkeys((link.sides, tuple(map(assume_degrees, link.sides))))
        for reading in list_readings(right)
    ]


def assume_degrees(node: Node) -> Node:
    match node:
        case tree.Function("arcsin" | "arccos" | "arctan"):
            return tree.Quotient(node, tree.Degrees(tree.ONE))
        case tree.Function(name, angle) if not tree.contains_type(
            angle, tree.Degrees, tree.Constant
        ):
            return tree.Function(name, tree.Degrees(angle))
    return tree.map_children(node, assume_degrees)


def evaluate_letters(working: Working) -> dict[Variable, Numeric]:
    numbers = {letter: try_evaluate(value, {}) for letter, value in working.values.items()}
    return {letter: number for letter, number in numbers.items() if number is not None}


def is_rounded_to_whole(working: Working, link: Relation) -> bool:
    """9.8 * 2.04 = 20 is too loose to pass, but it is not an error."""
    left, right = (try_evaluate(side, evaluate_letters(working)) or 0 for side in link.sides)
    is_whole = abs(right) >= MIN_ROUNDED_WHOLE_NUMBER and CONTEXT.isint(right)
    return bool(is_whole and is_within(left, right, Fraction(1, 2)))


def is_link_true(working: Working, link: Relation) -> bool | None:
    """Return whether `link` is true within rounding, or None if it cannot be evaluated."""
    is_approximate = link.operators == ("≈",)
    # In an equation with letters, a number is given data and therefore exact.
    rounded_sides = link.sides if is_approximate or not tree.get_variables(link) else ()
    tolerance = max(
        (get_tolerance(side, is_approximate=is_approximate) for side in rounded_sides),
        default=Fraction(0),
    )
    gaps = []
    for point in list_rounding_corners(working, link):
        left, right = (try_evaluate(side, point) for side in link.sides)
        if left is None or right is None:
            return None
        gaps.append(0 if is_within(left, right, tolerance) else left - right)
    return bool(min(gaps) <= 0 <= max(gaps))


def list_rounding_corners(working: Working, link: Relation) -> list[dict[Variable, Numeric]]:
    """Return the claimed values, and their extremes if the results among them were rounded."""
    centre = evaluate_letters(working)
    tolerances = {
        letter: CONTEXT.convert(get_tolerance(value, is_approximate=link.operators == ("≈",)))
        for letter, value in working.values.items()
        if letter in centre and (letter in link.sides or value in working.answer_numbers)
    }
    letters = [item for item in tree.get_variables(link) if tolerances.get(item)]
    extremes = (
        [(letter, centre[letter] + sign * tolerances[letter]) for sign in (1, -1)]
        for letter in letters[:MAX_ROUNDED_LETTER_COUNT]
    )
    return [centre, *(centre | dict(corner) for corner in product(*extremes))]


def list_results(working: Working, link: Relation) -> list[Node]:
    """Return the values that the true `link` establishes; none for a tautology or an assignment."""
    left, right = link.sides
    if list_operands(left) == list_operands(right) and len(list_operands(left)) <= 1:
        return []
    if letters := tree.get_variables(link):
        if any(working.values[letter] in link.sides and letter in link.sides for letter in letters):
            return []
        return [
            working.values[letter] for letter in letters if constrains_letter(working, link, letter)
        ]
    if left == right:
        return []
    return [left if is_written_number(left) and not is_written_number(right) else right]


def list_operands(side: Node) -> list[Node]:
    """Return the numbers and letters of `side`, except where they only add 0 or multiply by 1."""
    operands = [node for node in tree.walk_tree(side) if isinstance(node, tree.Number | Variable)]
    significant = [node for node in operands if node not in IDENTITY_OPERANDS]
    is_padded = len(significant) == 1 and try_evaluate(side, {}) == try_evaluate(significant[0], {})
    return list(significant if is_padded else operands)


def constrains_letter(working: Working, link: Relation, letter: Variable) -> bool:
    """Return whether `link` stops holding when the value of `letter` changes."""
    point = evaluate_letters(working)
    point[letter] += CONTEXT.convert(PERTURBATION) * (abs(point[letter]) or 1)
    left, right = (try_evaluate(side, point) for side in link.sides)
    return left is None or right is None or not are_values_equal(left, right)
