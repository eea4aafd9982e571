"""The types that rules share, and the engine that applies rules until every case is solved."""

from collections.abc import Callable, Iterable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, replace
from enum import Enum, auto
from functools import reduce
from typing import Literal, TypeAlias

import sympy

from stepwell.solver import tree
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.solution import MessageArgument, Phrase, SolverStep
from stepwell.solver.tree import Node, Relation, RelationOperator, Variable

MAX_STEP_COUNT = 18
REVERSED_OPERATORS: dict[RelationOperator, RelationOperator] = {
    "=": "=",
    "<": ">",
    ">": "<",
    "≤": "≥",
    "≥": "≤",
}
ALWAYS_TRUE = tree.build_equation(tree.ZERO, tree.ZERO)
"""The solved case that every value satisfies."""


class Method(Enum):
    CLEARING_FRACTIONS = auto()
    CLEARING_DECIMALS = auto()
    FACTORING = auto()
    SQUARE_ROOT = auto()
    COMPLETING_THE_SQUARE = auto()
    QUADRATIC_FORMULA = auto()
    GRAPHING = auto()


@dataclass(frozen=True)
class Context:
    variable: Variable
    as_decimal: bool = False
    method: Method | None = None
    draws_balance: bool = False
    """Attach a whiteboard to each move that is applied to both sides."""

    @property
    def symbol(self) -> sympy.Symbol:
        return sympy.Symbol(self.variable.name)


@dataclass(frozen=True)
class Rewrite:
    steps: Sequence[SolverStep]
    cases: Sequence[Relation]
    """Alternatives joined by "or"; empty when there is no solution."""


Rule: TypeAlias = Callable[[Relation, Context], Rewrite | None]


def join_statements(
    items: Iterable[Node], connective: Literal["and", "or", "list", "system"] = "or"
) -> Node:
    statements = tuple(items)
    return tree.Compound(statements, connective) if len(statements) > 1 else statements[0]


def join_alternatives(items: Iterable[MessageArgument]) -> MessageArgument:
    """Join rich-text items with "or"."""
    return reduce(
        lambda first, second: Phrase("equations.either", {"a": first, "b": second}), items
    )


def highlight_changes(before: Relation, after: Relation) -> Relation:
    """Highlight each term of `after` that is not on the same side of `before`."""

    def highlight_side(old_side: Node, side: Node) -> Node:
        old_terms, terms = tree.get_terms(old_side), tree.get_terms(side)
        if not set(terms) & set(old_terms):
            return side if isinstance(side, Variable) or side == tree.ZERO else tree.Highlight(side)
        return tree.build_sum(t if t in old_terms else tree.Highlight(t) for t in terms)

    *others, last = sides = tuple(map(highlight_side, before.sides, after.sides))
    return replace(after, sides=(*others, tree.Highlight(last)) if sides == after.sides else sides)


def rewrite_sides(
    message_key: str, before: Relation, sides: Iterable[Node], /, **arguments: MessageArgument
) -> Rewrite:
    """Build a one-step rewrite that replaces the sides of `before`."""
    after = replace(before, sides=tuple(sides))
    return Rewrite([SolverStep(message_key, arguments, highlight_changes(before, after))], [after])


def rewrite_as_cases(
    message_key: str, cases: Sequence[Relation], /, **arguments: MessageArgument
) -> Rewrite:
    """Build a one-step rewrite from `cases`, which may contain highlights."""
    step = SolverStep(message_key, arguments, join_statements(cases) if cases else None)
    return Rewrite([step], [map_sides(case, tree.remove_highlights) for case in cases])


def map_sides(relation: Relation, transform: Callable[[Node], Node]) -> Relation:
    return replace(relation, sides=tuple(map(transform, relation.sides)))


def substitute_sides(relation: Relation, replacements: Mapping[Node, Node]) -> Relation:
    return map_sides(relation, lambda side: tree.substitute_nodes(side, replacements))


def reverse_operators(relation: Relation) -> Relation:
    return replace(relation, operators=tuple(REVERSED_OPERATORS[o] for o in relation.operators))


def mirror_relation(relation: Relation) -> Relation:
    """a < b  ->  b > a"""
    return Relation(relation.sides[::-1], reverse_operators(relation).operators[::-1])


def apply_first_rule(rules: Iterable[Rule], relation: Relation, context: Context) -> Rewrite:
    # SymPy rejects a coefficient such as √a, which a formula in several letters can have.
    with suppress(sympy.PolynomialError):
        for rule in rules:
            if rewrite := rule(relation, context):
                return rewrite
    raise UnsupportedQuestionError("No rule applies to the relation")


def reduce_cases(cases: Sequence[Relation], context: Context, advance: Rule) -> Rewrite:
    """Apply `advance`, which returns None for a solved case, until every case is solved."""
    steps: list[SolverStep] = []
    for _ in range(MAX_STEP_COUNT):
        if len(steps) > MAX_STEP_COUNT:
            break
        rewrites = [advance(case, context) for case in cases]
        if not any(rewrites):
            return Rewrite(steps, list(dict.fromkeys(cases)))
        rewrite = merge_rewrites(rewrites) or reduce_separately(cases, context, advance)
        steps += rewrite.steps
        cases = rewrite.cases
    raise UnsupportedQuestionError(f"Step count exceeds {MAX_STEP_COUNT}")


def merge_rewrites(rewrites: Sequence[Rewrite | None]) -> Rewrite | None:
    """Show a move once, without its arithmetic, if every case makes the same move."""
    if len(rewrites) == 1:
        return rewrites[0]
    moves = [item for item in rewrites if item and len(item.steps) == len(item.cases) == 1]
    steps = [
        SolverStep(step.message_key, {**step.message_arguments, "working": ""}, None)
        for move in moves
        for step in move.steps
    ]
    if len(moves) < len(rewrites) or any(step != steps[0] for step in steps):
        return None
    formulas = (step.formula for move in moves for step in move.steps)
    formula = join_statements(item for item in formulas if isinstance(item, Node))
    return Rewrite([replace(steps[0], formula=formula)], [move.cases[0] for move in moves])


def reduce_separately(cases: Sequence[Relation], context: Context, advance: Rule) -> Rewrite:
    results = [reduce_numbered_case(case, n, context, advance) for n, case in enumerate(cases, 1)]
    return Rewrite(
        [step for result in results for step in result.steps],
        [case for result in results for case in result.cases],
    )


def reduce_numbered_case(case: Relation, number: int, context: Context, advance: Rule) -> Rewrite:
    result = reduce_cases([case], context, advance)
    heading = SolverStep("equations.take_case", {"number": str(number)}, case)
    return replace(result, steps=[heading, *result.steps]) if result.steps else result
