"""Number lines and tables of test values."""

from collections.abc import Sequence

import sympy

from stepwell.solver.drawing.builders import Translator, prepare_visual
from stepwell.solver.drawing.graphs import build_range, round_coordinate
from stepwell.solver.equations.engine import Context
from stepwell.solver.equations.structure import has_variable
from stepwell.solver.inequalities import intervals
from stepwell.solver.inequalities.intervals import IntervalTest
from stepwell.solver.linear_text import format_label
from stepwell.solver.solution import Phrase, VisualBuilder
from stepwell.solver.tree import Relation
from stepwell.visuals import (
    NumberLineInterval,
    NumberLinePoint,
    NumberLineSpec,
    TableRow,
    TableSpec,
)


def label_piece(piece: sympy.Set, context: Context, translate: Translator) -> str:
    if piece == intervals.REAL_LINE:
        return translate(Phrase("equations.all_reals"))
    return format_label(intervals.convert_piece(piece, context))


def draw_number_line(solution_set: sympy.Set, context: Context) -> VisualBuilder:
    pieces = intervals.list_pieces(solution_set)
    inclusions = {bound: bound in solution_set for bound in intervals.list_bounds(solution_set)}
    shaded = [
        NumberLineInterval(start=locate_bound(piece.inf), end=locate_bound(piece.sup))
        for piece in pieces
        if piece.is_Interval
    ]

    def build_spec(translate: Translator) -> NumberLineSpec:
        labels = tuple(label_piece(piece, context, translate) for piece in pieces)
        points = [
            NumberLinePoint(
                value=round_coordinate(bound),
                label=format_label(intervals.build_bound(bound, context)),
                included=is_included,
                note=translate(Phrase(f"inequalities.{'included' if is_included else 'excluded'}")),
            )
            for bound, is_included in inclusions.items()
        ]
        return NumberLineSpec(
            alt=translate(Phrase("inequalities.number_line_alt", {"pieces": labels})),
            range=build_range(value + offset for value in inclusions or [0] for offset in (-1, 1)),
            intervals=shaded,
            points=points,
        )

    return prepare_visual(build_spec)


def locate_bound(bound: sympy.Expr) -> float | None:
    return None if bound.is_infinite else round_coordinate(bound)


def build_row(cells: list[str], test: IntervalTest, translate: Translator) -> TableRow:
    return TableRow(
        cells=[
            *cells,
            translate(Phrase(f"inequalities.{'passes' if test.is_solution else 'fails'}")),
        ],
        highlighted=test.is_solution,
        mark="tick" if test.is_solution else "cross",
    )


def build_table(headers: list[str], rows: list[TableRow], translate: Translator) -> TableSpec:
    outcomes = tuple(f"{row.cells[0]} ({row.cells[-1]})" for row in rows)
    return TableSpec(
        alt=translate(Phrase("inequalities.table_alt", {"outcomes": outcomes})),
        headers=[*headers, translate(Phrase("inequalities.result_header"))],
        rows=rows,
    )


def draw_sign_table(tests: Sequence[IntervalTest], context: Context) -> VisualBuilder:
    def build_spec(translate: Translator) -> TableSpec:
        def list_cells(test: IntervalTest) -> list[str]:
            interval = label_piece(test.interval, context, translate)
            return [interval, format_label(test.value), format_label(test.result.sides[0])]

        names = ("interval", "test", "value")
        headers = [translate(Phrase(f"inequalities.{name}_header")) for name in names]
        rows = [build_row(list_cells(test), test, translate) for test in tests]
        return build_table(headers, rows, translate)

    return prepare_visual(build_spec)


def draw_value_table(
    inequality: Relation, tests: Sequence[IntervalTest], context: Context
) -> VisualBuilder:
    """Tabulate each side of `inequality` that contains the unknown."""
    variable = context.variable
    indices = [
        index
        for index, side in enumerate(inequality.sides)
        if has_variable(side, variable) and side != variable
    ]

    def list_labels(relation: Relation) -> list[str]:
        return [format_label(relation.sides[index]) for index in indices]

    return prepare_visual(
        lambda translate: build_table(
            [variable.name, *list_labels(inequality)],
            [
                build_row([format_label(t.value), *list_labels(t.result)], t, translate)
                for t in tests
            ],
            translate,
        )
    )
