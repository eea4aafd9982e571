"""Converts between solved inequalities, SymPy sets and interval notation."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import sympy

from stepwell.solver import tree
from stepwell.solver.equations import terms
from stepwell.solver.equations.engine import (
    ALWAYS_TRUE,
    Context,
    join_statements,
    map_sides,
    substitute_sides,
)
from stepwell.solver.equations.truth import is_satisfied
from stepwell.solver.printing import format_latex
from stepwell.solver.solution import Phrase
from stepwell.solver.symbolic import convert_from_sympy, convert_to_sympy
from stepwell.solver.tree import Node, Relation, RelationOperator

REAL_LINE = sympy.Interval(-sympy.oo, sympy.oo)


@dataclass(frozen=True)
class IntervalTest:
    interval: sympy.Set
    value: Node
    result: Relation
    """The inequality with each side evaluated at `value`."""
    is_solution: bool


def convert_to_set(cases: Sequence[Relation]) -> sympy.Set:
    return sympy.Union(*map(convert_case, cases))


def convert_case(case: Relation) -> sympy.Set:
    if case is ALWAYS_TRUE:
        return REAL_LINE
    first, *_, last = map(convert_to_sympy, case.sides)
    match case.operators:
        case (lower_operator, upper_operator):
            return sympy.Interval(first, last, lower_operator == "<", upper_operator == "<")
        case ("<" | "≤" as operator,):
            return sympy.Interval(-sympy.oo, last, right_open=operator == "<")
        case (">" | "≥" as operator,):
            return sympy.Interval(last, sympy.oo, left_open=operator == ">")
    return sympy.FiniteSet(last)


def list_pieces(solution_set: sympy.Set) -> list[sympy.Set]:
    """Return the intervals and single points of `solution_set` from left to right."""
    pieces: list[sympy.Set] = []
    for part in solution_set.args if solution_set.is_Union else [solution_set]:
        pieces += [part] if part.is_Interval else map(sympy.FiniteSet, part)
    return sorted(pieces, key=lambda piece: piece.inf)


def list_bounds(solution_set: sympy.Set) -> list[sympy.Expr]:
    """Return the distinct finite end points of `solution_set` from left to right."""
    ends = (end for piece in list_pieces(solution_set) for end in (piece.inf, piece.sup))
    return [end for end in dict.fromkeys(ends) if end.is_finite]


def describe_extent(cases: Sequence[Relation]) -> tuple[Phrase, Node | None]:
    """Return the words and, unless `cases` covers nothing or everything, the formula."""
    if not cases or ALWAYS_TRUE in cases:
        return Phrase(f"inequalities.{'everywhere' if cases else 'nowhere'}"), None
    return Phrase("inequalities.here"), join_statements(map(tree.Highlight, cases))


def build_bound(value: sympy.Expr, context: Context) -> Node:
    if value.is_infinite:
        return convert_from_sympy(value) if value > 0 else tree.Negation(convert_from_sympy(-value))
    return terms.build_value(value, as_decimal=context.as_decimal)


def convert_to_cases(solution_set: sympy.Set, context: Context) -> list[Relation]:
    return [convert_piece(piece, context) for piece in list_pieces(solution_set)]


def convert_piece(piece: sympy.Set, context: Context) -> Relation:
    if piece == REAL_LINE:
        return ALWAYS_TRUE
    start, end = build_bound(piece.inf, context), build_bound(piece.sup, context)
    if piece.is_FiniteSet:
        return tree.build_equation(context.variable, start)
    if piece.sup.is_infinite:
        return Relation((context.variable, start), (">" if piece.left_open else "≥",))
    upper: RelationOperator = "<" if piece.right_open else "≤"
    if piece.inf.is_infinite:
        return Relation((context.variable, end), (upper,))
    return Relation((start, context.variable, end), ("<" if piece.left_open else "≤", upper))


def format_interval_notation(solution_set: sympy.Set, context: Context) -> str:
    return r" \cup ".join(format_piece(piece, context) for piece in list_pieces(solution_set))


def format_piece(piece: sympy.Set, context: Context) -> str:
    start, end = (format_latex(build_bound(value, context)) for value in (piece.inf, piece.sup))
    if piece.is_FiniteSet:
        return rf"\{{{start}\}}"
    opening, closing = "(" if piece.left_open else "[", ")" if piece.right_open else "]"
    if r"\frac" in start + end:
        opening, closing = rf"\left{opening}", rf"\right{closing}"
    return f"{opening}{start}, {end}{closing}"


def choose_test_value(start: sympy.Expr, end: sympy.Expr) -> sympy.Expr:
    """Return an easy number strictly between `start` and `end`, or `start` if they are equal."""
    if start.is_infinite:
        return sympy.Integer(0 if end.is_infinite else math.ceil(end) - 1)
    if start < 0 < end and end.is_finite:
        return sympy.Integer(0)
    integer = sympy.Integer(math.floor(start) + 1)
    return integer if integer < end else sympy.expand((start + end) / 2)


def run_test(
    inequality: Relation, start: sympy.Expr, end: sympy.Expr, context: Context
) -> IntervalTest:
    value = build_bound(choose_test_value(start, end), context)
    substituted = substitute_sides(inequality, {context.variable: value})
    return IntervalTest(
        interval=sympy.Interval.open(start, end),
        value=value,
        result=map_sides(substituted, lambda side: build_bound(convert_to_sympy(side), context)),
        is_solution=is_satisfied(substituted, {}),
    )
