"""Reads which derivative a question asks for, in words or in notation."""

from dataclasses import dataclass

from stepwell.solver import tree
from stepwell.solver.calculus.definitions import (
    Definition,
    choose_variable,
    extract_named_variable,
    is_expression,
    read_definition,
)
from stepwell.solver.question import Question
from stepwell.solver.tree import Application, Derivative, Node, Variable, get_variables

ORDERS = {"derivative": 1, "second_derivative": 2, "third_derivative": 3}
MAX_ORDER = 3

Notation = Application | Derivative


@dataclass(frozen=True)
class DerivativeRequest:
    definition: Definition
    variable: Variable
    order: int
    point: Node | None

    def name_derivative(self, order: int, point: Node | None = None) -> Node | None:
        """Return f'(x) or dy/dx, or None if the function has no name."""
        match self.definition.name:
            case Application(name):
                return Application(name, point or self.variable, order)
            case Variable() as dependent:
                return Derivative(dependent, self.variable, order)
        return None


def read_request(question: Question) -> DerivativeRequest | None:
    question, named_variable = extract_named_variable(question)
    notations = [
        item for item in question.statements if isinstance(item, Notation) and get_order(item)
    ]
    if (order := find_order(question, notations)) is None or {"or", "from"} & set(question.parts):
        return None
    notation = notations[0] if notations else None
    statements, points = extract_points([item for item in question.statements if item != notation])
    if (definition := find_definition(notation, statements)) is None:
        return None
    argument = notation and (
        notation.variable if isinstance(notation, Derivative) else notation.argument
    )
    variable = choose_variable(definition, named_variable, argument, *(name for name, _ in points))
    values = [
        value
        for value in (argument, *(value for _, value in points))
        if value and value != variable
    ]
    if len(values) > 1 or get_variables(*values):
        return None
    return DerivativeRequest(definition, variable, order, values[0] if values else None)


def get_order(notation: Notation) -> int:
    return notation.order if isinstance(notation, Derivative) else notation.derivative_order


def find_order(question: Question, notations: list[Notation]) -> int | None:
    """Return None unless the words and the notation ask for the same, single derivative."""
    orders = {ORDERS[name] for name in question.concepts & ORDERS.keys()}
    orders.update(map(get_order, notations))
    is_single = len(orders) == 1 and len(notations) <= 1
    return orders.pop() if is_single and max(orders) <= MAX_ORDER else None


def extract_points(statements: list[Node]) -> tuple[list[Node], list[tuple[Variable, Node]]]:
    """Separate "at x = 2" from the function. On its own, "y = 2" is a constant function."""
    others: list[Node] = []
    points: list[tuple[Variable, Node]] = []
    for statement in statements:
        match statement:
            case tree.Relation((Variable("y"), _)) if len(statements) == 1:
                others.append(statement)
            case tree.Relation((Variable() as name, value), ("=",)) if not get_variables(value):
                points.append((name, value))
            case _:
                others.append(statement)
    return others, points


def find_definition(notation: Notation | None, statements: list[Node]) -> Definition | None:
    match notation, list(map(read_definition, statements)):
        case None, [definition]:
            return definition
        case Derivative(operand, variable), [] if is_expression(operand):
            is_undefined_name = isinstance(operand, Variable) and operand != variable
            return None if is_undefined_name else Definition(None, operand)
        case Application(name), [
            Definition(Variable(defined) | Application(defined)) as definition
        ]:
            return definition if name == defined else None
        case Derivative(operand), [
            Definition(Variable() | Application() as defined_name) as definition
        ]:
            return definition if operand in (defined_name, Variable(defined_name.name)) else None
    return None
