"""An operation that is applied to every side of a relation, in words and on a whiteboard."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

from stepwell.solver import tree
from stepwell.solver.drawing.builders import Translator, prepare_visual
from stepwell.solver.equations import terms
from stepwell.solver.linear_text import format_label
from stepwell.solver.solution import MessageArgument, Phrase, VisualBuilder
from stepwell.solver.tree import Node, Relation
from stepwell.visuals import WhiteboardFrame, WhiteboardLine, WhiteboardSpan, WhiteboardSpec

OPERATION_SIGNS = {"add": "+", "subtract": "−", "multiply": "×", "divide": "÷"}
FRAME_NAMES = ("start", "apply", "result")


@dataclass(frozen=True)
class Operation:
    name: Literal["add", "subtract", "multiply", "divide"]
    operand: Node


def build_removal(moved_terms: Sequence[Node]) -> Operation:
    """Return the operation that cancels `moved_terms`."""
    if isinstance(moved_terms[0], tree.Negation):
        return Operation("add", tree.build_sum(terms.negate_terms(moved_terms)))
    return Operation("subtract", tree.build_sum(moved_terms))


def describe_operation(operation: Operation, relation: Relation) -> Phrase:
    target = Phrase("linear.both_sides" if len(relation.sides) == 2 else "linear.each_part")
    return Phrase(f"linear.{operation.name}", {"operand": operation.operand, "target": target})


def draw_balance(before: Relation, operation: Operation, after: Relation) -> VisualBuilder:
    operand = format_label(operation.operand)
    if isinstance(operation.operand, tree.Negation | tree.Sum):
        operand = f"({operand})"
    applied = WhiteboardSpan(text=f"{OPERATION_SIGNS[operation.name]} {operand}", highlighted=True)
    start, result, left, right = (
        WhiteboardSpan(text=format_label(node)) for node in (before, after, *before.sides)
    )
    lines = [[start], [left, applied, WhiteboardSpan(text="="), right, applied], [result]]
    arguments: dict[str, MessageArgument] = {
        "before": start.text,
        "after": result.text,
        "action": describe_operation(operation, before),
    }

    def build_spec(translate: Translator) -> WhiteboardSpec:
        return WhiteboardSpec(
            alt=translate(Phrase("linear.balance_alt", arguments)),
            frames=[
                WhiteboardFrame(
                    title=translate(Phrase(f"linear.balance_{name}_title")),
                    caption=translate(Phrase(f"linear.balance_{name}_caption", arguments)),
                )
                for name in FRAME_NAMES
            ],
            blocks=[
                WhiteboardLine(spans=spans, frame=index, arrow=index > 0)
                for index, spans in enumerate(lines)
            ],
        )

    return prepare_visual(build_spec)
