"""The mean, median, mode and range of a list of numbers."""

from collections import Counter
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from fractions import Fraction

from stepwell.solver import tree
from stepwell.solver.applied.phrasing import Quantity
from stepwell.solver.drawing.builders import draw_within_limits, prepare_visual
from stepwell.solver.drawing.graphs import build_range
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.linear_text import format_label
from stepwell.solver.printing import format_latex
from stepwell.solver.rules.shapes import build_chain
from stepwell.solver.solution import MessageArgument, Phrase, SolverStep, VisualBuilder
from stepwell.solver.tree import Node
from stepwell.visuals import NumberLineJump, NumberLinePoint, NumberLineSpec, TableRow, TableSpec


@dataclass(frozen=True)
class Statistic:
    steps: list[SolverStep]
    values: list[Node]
    """One value, except that a data set may have several modes or none."""


def sort_data(data: Sequence[Quantity]) -> list[Quantity]:
    return sorted(data, key=lambda item: item.value)


def format_list(data: Sequence[Quantity], highlighted_indices: Sequence[int] = ()) -> str:
    return r",\ ".join(
        format_latex(tree.Highlight(item.amount) if index in highlighted_indices else item.amount)
        for index, item in enumerate(data)
    )


def write_addition(data: Sequence[Quantity]) -> Node:
    """Write a negative value as `+ (-3)`, so that it is visibly one of the values."""
    amounts = (item.amount for item in data)
    return tree.build_sum(
        tree.Negation(amount.operand, is_bracketed=True)
        if isinstance(amount, tree.Negation)
        else amount
        for amount in amounts
    )


def write_like_data(value: Fraction | int, data: Sequence[Quantity]) -> Node:
    has_fractions = any(
        tree.contains_type(item.amount, tree.Quotient, tree.MixedNumber) for item in data
    )
    return tree.build_number(value, as_decimal=not has_fractions)


def find_mean(data: Sequence[Quantity]) -> Statistic:
    total_value = sum((item.value for item in data), Fraction(0))
    total, mean = (write_like_data(value, data) for value in (total_value, total_value / len(data)))
    count = tree.build_number(len(data))
    arguments = {"count": count, "total": total}
    steps = [
        SolverStep("averages.add_values", arguments, build_chain(write_addition(data), total)),
        SolverStep(
            "averages.divide_by_count", arguments, build_chain(tree.Division(total, count), mean)
        ),
    ]
    return Statistic(steps, [mean])


def find_median(data: Sequence[Quantity]) -> Statistic:
    ordered = sort_data(data)
    indices = sorted({(len(data) - 1) // 2, len(data) // 2})
    middle = [ordered[index] for index in indices]
    arguments: dict[str, MessageArgument] = {
        "count": len(data),
        "side_count": indices[0],
        "first": middle[0].amount,
        "second": middle[-1].amount,
    }
    steps = (
        []
        if ordered == list(data)
        else [SolverStep("averages.sort_values", arguments, format_list(ordered))]
    )
    if len(middle) == 1:
        steps.append(
            SolverStep("averages.find_middle_value", arguments, format_list(ordered, indices))
        )
        return Statistic(steps, [middle[0].amount])
    median = write_like_data((middle[0].value + middle[1].value) / 2, data)
    halfway = build_chain(tree.Quotient(write_addition(middle), tree.TWO), median)
    steps.append(SolverStep("averages.find_middle_pair", arguments, format_list(ordered, indices)))
    return Statistic(
        [*steps, SolverStep("averages.average_middle_pair", arguments, halfway)], [median]
    )


def find_modes(data: Sequence[Quantity]) -> Statistic:
    frequencies = Counter(write_like_data(item.value, data) for item in sort_data(data))
    highest = max(frequencies.values())
    modes = [value for value, frequency in frequencies.items() if frequency == highest > 1]
    if len(modes) == len(frequencies) > 1:
        # Textbooks disagree on whether every value is then a mode or none is.
        raise UnsupportedQuestionError("All values repeat equally often")
    table = draw_within_limits(draw_frequency_table, frequencies, modes)
    counting = SolverStep(
        "averages.count_values", {"count": len(data)}, format_list(sort_data(data)), table
    )
    if not modes:
        return Statistic([counting, SolverStep("averages.find_no_mode", {}, None)], [])
    formula = tree.Compound(tuple(map(tree.Highlight, modes)), "list")
    choice = SolverStep(
        "averages.pick_most_frequent", {"modes": tuple(modes), "frequency": highest}, formula
    )
    return Statistic([counting, choice], modes)


def find_range(data: Sequence[Quantity]) -> Statistic:
    ordered = sort_data(data)
    smallest, largest = ordered[0], ordered[-1]
    spread = write_like_data(largest.value - smallest.value, data)
    arguments = {"smallest": smallest.amount, "largest": largest.amount}
    subtraction = build_chain(tree.Sum((largest.amount, tree.Negation(smallest.amount))), spread)
    number_line = (
        None if spread == tree.ZERO else draw_within_limits(draw_spread, smallest, largest, spread)
    )
    steps = [
        SolverStep("averages.find_extremes", arguments, format_list(ordered, [0, len(data) - 1])),
        SolverStep("averages.subtract_extremes", arguments, subtraction, number_line),
    ]
    return Statistic(steps, [spread])


def draw_frequency_table(frequencies: Counter[Node], modes: list[Node]) -> VisualBuilder:
    rows = [
        TableRow(cells=[format_label(value), str(frequency)], highlighted=value in modes)
        for value, frequency in frequencies.items()
    ]
    return prepare_visual(
        lambda translate: TableSpec(
            alt=translate(Phrase("averages.table_alt")),
            headers=[
                translate(Phrase(f"averages.{name}_header")) for name in ("value", "frequency")
            ],
            rows=rows,
        )
    )


def draw_spread(smallest: Quantity, largest: Quantity, spread: Node) -> VisualBuilder:
    start, end = (
        NumberLinePoint(value=float(item.value), label=format_label(item.amount))
        for item in (smallest, largest)
    )
    labels = {"smallest": start.label, "largest": end.label, "spread": format_label(spread)}
    return prepare_visual(
        lambda translate: NumberLineSpec(
            alt=translate(Phrase("averages.spread_alt", labels)),
            range=build_range([start.value, end.value]),
            points=[start, end],
            jumps=[NumberLineJump(start=start.value, end=end.value, label=labels["spread"])],
        )
    )


MEASURES: dict[str, Callable[[Sequence[Quantity]], Statistic]] = {
    "mean": find_mean,
    "median": find_median,
    "mode": find_modes,
    "range": find_range,
}
