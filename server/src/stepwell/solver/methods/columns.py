"""Column addition and subtraction, and the sum of two signed numbers."""

from fractions import Fraction
from functools import partial

from stepwell.locales import Locale
from stepwell.solver import tree
from stepwell.solver.catalog import render_text
from stepwell.solver.drawing.builders import omit_if_oversized
from stepwell.solver.linear_text import format_label
from stepwell.solver.rewriting import Derivation, Move, apply_moves
from stepwell.solver.rules.arithmetic import simplify_signs
from stepwell.solver.rules.shapes import attach_sign, build_decimal, get_decimal_values
from stepwell.solver.simplification import simplify_expression
from stepwell.solver.solution import MessageArgument, Phrase, SolverStep
from stepwell.solver.tree import Node
from stepwell.steps import Visual
from stepwell.visuals import (
    NumberLineJump,
    NumberLinePoint,
    NumberLineSpec,
    Range,
    TableRow,
    TableSpec,
    build_visual,
)

# Keyed by the column's power of ten.
COLUMN_NAMES = dict(
    enumerate(
        (
            *("ten_thousandths", "thousandths", "hundredths", "tenths", "ones", "tens", "hundreds"),
            *("thousands", "ten_thousands", "hundred_thousands", "millions"),
        ),
        start=-4,
    )
)
MAX_MENTAL_OPERAND = 20
MAX_NUMBER_LINE_VALUE = 1000


def add_written(node: Node) -> Derivation | None:
    """Return None unless `node` is a single addition or subtraction that needs a method."""
    signs = apply_moves(node, simplify_signs(node))
    values = get_decimal_values(tree.get_terms(signs.result))
    if values is None or len(values) < 2 or 0 in values:
        return None
    if min(values) > 0 or (len(values) == 2 and values[0] > 0 and sum(values) > 0):
        steps = list_column_steps(signs.result, values)
        return Derivation(signs.steps + steps, build_decimal(sum(values))) if steps else None
    if len(values) > 2 or sum(values) == 0:
        return None
    add_sizes = partial(apply_moves, moves=[compare_signs(values[0], values[1])])
    return signs.extend(add_sizes).extend(simplify_expression)


def compare_signs(start: Fraction, change: Fraction) -> Move:
    """-a - b  ->  -(a + b), and a - b  ->  -(b - a) for b > a"""
    draw_jump = partial(draw_number_line, start, change)
    if start < 0 and change < 0:
        sizes = tree.Sum((build_decimal(-start), build_decimal(-change)))
        return Move("written.same_signs", tree.Negation(sizes), {}, draw_jump)
    smaller, larger = (start, change) if abs(start) < abs(change) else (change, start)
    difference = tree.Sum((build_decimal(abs(larger)), build_decimal(-abs(smaller))))
    arguments = {"larger": build_decimal(larger), "smaller": build_decimal(smaller)}
    return Move(
        "written.different_signs", attach_sign(larger < 0, difference), arguments, draw_jump
    )


def draw_number_line(start: Fraction, change: Fraction, locale: Locale) -> Visual | None:
    end = start + change
    if max(abs(start), abs(end)) > MAX_NUMBER_LINE_VALUE or not list_columns([start, change]):
        return None
    low, high = min(start, end, Fraction(0)), max(start, end, Fraction(0))
    margin = (high - low) / 8
    labels = {value: format_label(build_decimal(value)) for value in (start, end, change)}
    alt = Phrase("written.number_line_alt", {"start": labels[start], "end": labels[end]})
    jump_label = labels[change] if change < 0 else f"+{labels[change]}"
    spec = NumberLineSpec(
        alt=render_text(alt, locale),
        range=Range(min=float(low - margin), max=float(high + margin)),
        points=[NumberLinePoint(value=float(value), label=labels[value]) for value in (start, end)],
        jumps=[NumberLineJump(start=float(start), end=float(end), label=jump_label)],
    )
    return build_visual(spec)


def list_columns(values: list[Fraction]) -> range:
    """Return the powers of ten that `values` use, or an empty range if one has no column name."""
    lowest = -max(tree.count_decimal_places(value) or 0 for value in values)
    highest = len(str(int(max(map(abs, values))))) - 1
    has_names = lowest in COLUMN_NAMES and highest in COLUMN_NAMES
    return range(lowest, highest + 1) if has_names else range(0)


def get_digit(value: Fraction, column: int) -> int:
    return abs(value) // Fraction(10) ** column % 10


def list_column_steps(node: Node, values: list[Fraction]) -> list[SolverStep]:
    columns = list_columns(values)
    if not columns or max(values) <= MAX_MENTAL_OPERAND * Fraction(10) ** columns[0]:
        return []
    steps = [align_points(node, -columns[0])] if columns[0] < 0 else []
    carry = 0
    is_addition = min(values) > 0
    for column in columns:
        digits = [get_digit(value, column) for value in values]
        if any(digits) or carry or column != columns[-1]:
            name = Phrase(f"written.{COLUMN_NAMES[column]}")
            step, carry = (add_column if is_addition else subtract_column)(name, digits, carry)
            steps.append(step)
    total = tree.build_equation(node, tree.Highlight(build_decimal(sum(values))))
    return [*steps, SolverStep("written.read_columns", {}, total, partial(draw_columns, values))]


def align_points(node: Node, place_count: int) -> SolverStep:
    numbers = (item for item in tree.walk_tree(node) if isinstance(item, tree.Number))
    padded: dict[Node, Node] = {item: tree.Number(item.value, place_count) for item in numbers}
    return SolverStep("written.align_points", {}, tree.substitute_nodes(node, padded))


def add_column(name: Phrase, digits: list[int], carry: int) -> tuple[SolverStep, int]:
    addends = [*digits, carry] if carry else digits
    next_carry, digit = divmod(sum(addends), 10)
    arguments: dict[str, MessageArgument] = {
        "column": name,
        "incoming": Phrase("written.include_carry", {"carry": carry}) if carry else "",
        "outgoing": Phrase("written.carry", {"carry": next_carry}) if next_carry else "",
        "digit": digit,
    }
    total = tree.Highlight(tree.build_number(sum(addends)))
    formula = tree.build_equation(tree.build_sum(map(tree.build_number, addends)), total)
    return SolverStep("written.add_column", arguments, formula), next_carry


def subtract_column(name: Phrase, digits: list[int], borrowed: int) -> tuple[SolverStep, int]:
    upper, lower = digits
    needs_borrow = upper - borrowed < lower
    upper += 10 * needs_borrow
    digit = tree.build_number(upper - borrowed - lower)
    arguments: dict[str, MessageArgument] = {
        "column": name,
        "incoming": Phrase("written.repay_borrow") if borrowed else "",
        "outgoing": Phrase("written.borrow", {"upper": upper}) if needs_borrow else "",
        "digit": digit,
    }
    subtrahends = [borrowed, lower] if borrowed else [lower]
    terms = (tree.Negation(tree.build_number(value)) for value in subtrahends)
    formula = tree.build_equation(
        tree.Sum((tree.build_number(upper), *terms)), tree.Highlight(digit)
    )
    return SolverStep("written.subtract_column", arguments, formula), int(needs_borrow)


@omit_if_oversized
def draw_columns(values: list[Fraction], locale: Locale) -> Visual | None:
    """Return a place-value table, or None if it has too many columns."""
    numbers = [*values, sum(values, Fraction(0))]
    columns = list_columns(numbers)[::-1]
    signs = ["", *("+" if value > 0 else "−" for value in values[1:]), "="]

    def build_row(sign: str, value: Fraction) -> TableRow:
        digits = (
            str(get_digit(value, column)) if column <= 0 or abs(value) >= 10**column else ""
            for column in columns
        )
        return TableRow(cells=[sign, *digits], highlighted=sign == "=")

    headers = [format_label(build_decimal(Fraction(10) ** column)) for column in columns]
    alt = render_text(Phrase("written.columns_alt"), locale)
    rows = list(map(build_row, signs, numbers))
    return build_visual(TableSpec(alt=alt, headers=["", *headers], rows=rows)) if columns else None
