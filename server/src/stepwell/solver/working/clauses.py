"""Parses one line of working into the claims that it makes."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import Literal

from stepwell.solver import tree
from stepwell.solver.reading.parser import parse_statement
from stepwell.solver.tree import Node
from stepwell.solver.working import wording
from stepwell.solver.working.prose import AND, OR, THEN

NO_SOLUTION = tree.Compound((tree.build_equation(tree.ZERO, tree.ONE),), "or")
ALL_REALS = tree.Compound((tree.build_equation(tree.ZERO, tree.ZERO),), "or")
CONCLUSIONS = {wording.NO_SOLUTION: NO_SOLUTION, wording.ALL_REALS: ALL_REALS}
BOUND = r"((?:[^,()\[\]]|\([^,()]*\))+)"
INTERVAL = re.compile(rf"(?:[a-z] ?[∈=] ?)?([\[(]){BOUND},{BOUND}([\])])")
SET_BRACES = re.compile(r"^(?:[a-zS] ?[∈=] ?)?\{(?:[a-z] ?[|:])?((?:[^{}]|\{[^{}]*\})+)\}$")
UNSEPARATED_ASSIGNMENT = re.compile(r"(\b[a-z] ?= ?-?[\d./]+) (?=[a-z] ?=)")
QUADRATIC_DENOMINATOR = re.compile(r"(?<=[)\]]) ?/ ?(2 ?(?:[×*·]? ?\(-?[\d.]+\)))")


@dataclass(frozen=True)
class Clause:
    line_index: int
    statement: Node | None
    """An expression, a relation, or a `Compound` of them. None if everything is rejected."""
    rejected: tuple[Node, ...] = ()
    leading_operator: Literal["=", "≈"] | None = None
    is_aside: bool = False
    """True for a check, a condition or a definition, which need not follow from the last line."""
    is_declared_answer: bool = False


def read_clauses(line: str, line_index: int, unknown_name: str) -> list[Clause]:
    """Return no clauses for a remark, or raise UnsupportedQuestionError."""
    texts = (text.strip(" ,:") for text in wording.mark_wording(line, unknown_name).split(THEN))
    clauses = (read_clause(text, line_index, unknown_name) for text in texts)
    is_declared_answer = bool(wording.ANSWER_WORDS.search(line))
    return [
        replace(clause, is_declared_answer=is_declared_answer)
        for clause in clauses
        if clause.statement or clause.rejected
    ]


def read_clause(text: str, line_index: int, unknown_name: str) -> Clause:
    source = SET_BRACES.sub(r"\1", text.replace(wording.ASIDE, "").strip("=≈ "))
    source = INTERVAL.sub(lambda match: convert_interval(match, unknown_name), source)
    source = QUADRATIC_DENOMINATOR.sub(r"/(\1)", UNSEPARATED_ASSIGNMENT.sub(r"\1,", source))
    alternatives: list[Node | None] = []
    rejected: list[Node] = []
    for alternative in source.split(OR):
        items: list[Node | None] = []
        for item in re.split(f"[,{AND}]", alternative):
            if maths := item.replace(wording.REJECTED, "").strip():
                statement = CONCLUSIONS.get(maths) or parse_statement(maths)
                (rejected if wording.REJECTED in item else items).append(statement)
        alternatives.append(join_items(items, "and" if AND in alternative else "list"))
    return Clause(
        line_index,
        join_items(alternatives, "or"),
        tuple(rejected),
        leading_operator="=" if text.startswith("=") else "≈" if text.startswith("≈") else None,
        is_aside=wording.ASIDE in text,
    )


def convert_interval(match: re.Match[str], unknown_name: str) -> str:
    """[1, 3)  ->  1 ≤ x < 3"""
    opening, lower, upper, closing = match.groups()
    start = "" if "∞" in lower else lower + ("≤" if opening == "[" else "<")
    end = "" if "∞" in upper else ("≤" if closing == "]" else "<") + upper
    return start + unknown_name + end if start or end else wording.ALL_REALS


def join_items(
    items: Sequence[Node | None], connective: Literal["and", "or", "list"]
) -> Node | None:
    nodes = tuple(filter(None, items))
    return tree.Compound(nodes, connective) if len(nodes) > 1 else next(iter(nodes), None)


def list_items(statement: Node | None) -> list[Node]:
    """Return the expressions and relations of `statement` without their connectives."""
    if isinstance(statement, tree.Compound):
        return [leaf for item in statement.items for leaf in list_items(item)]
    return [statement] if statement else []


def get_sides(item: Node) -> tuple[Node, ...]:
    return item.sides if isinstance(item, tree.Relation) else (item,)


def list_comparisons(statement: Node) -> list[tree.Relation]:
    """a < b < c or d = ±e  ->  a < b, b < c, d = e, d = -e"""
    return [
        tree.Relation(case.sides[index : index + 2], (operator,))
        for item in list_items(statement)
        for case in expand_signs(item)
        if isinstance(case, tree.Relation)
        for index, operator in enumerate(case.operators)
    ]


def expand_signs(node: Node) -> list[Node]:
    if not tree.contains_type(node, tree.PlusMinus):
        return [node]
    return [choose_sign(node, is_negative=False), choose_sign(node, is_negative=True)]


def choose_sign(node: Node, *, is_negative: bool) -> Node:
    node = tree.map_children(node, lambda child: choose_sign(child, is_negative=is_negative))
    if isinstance(node, tree.PlusMinus):
        return tree.Negation(node.operand) if is_negative else node.operand
    return node
