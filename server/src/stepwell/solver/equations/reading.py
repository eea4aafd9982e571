"""Decides whether a question asks for solutions, and extracts its equations."""

from collections.abc import Sequence

from stepwell.solver import tree
from stepwell.solver.equations.structure import has_decimals, is_algebraic
from stepwell.solver.question import Question
from stepwell.solver.tree import Node, Relation, Variable

# Without "solve", these ask for something other than the roots.
DEPENDENT_CONCEPTS = frozenset(
    {"equation_detail", "factor", "trial_and_error", "simplify", "fraction", "decimal", "clearing"}
)
SOLVING_CONCEPTS = DEPENDENT_CONCEPTS | {"solve", "equation", "calculate", "balance_property"}


def asks_for_solutions(question: Question) -> bool:
    return "solve" in question.concepts or not question.concepts & DEPENDENT_CONCEPTS


def list_words_between(question: Question, statements: Sequence[Node]) -> list[str]:
    """Return the concepts and connectives from the first of `statements` to the last."""
    indices = [index for index, part in enumerate(question.parts) if part in statements]
    parts = question.parts[min(indices, default=0) : max(indices, default=0)]
    return [part for part in parts if isinstance(part, str)]


def list_equations(question: Question) -> list[Relation]:
    """Return the statements other than single letters, or none unless all are equations."""
    statements = [item for item in question.statements if not isinstance(item, Variable)]
    if "or" in list_words_between(question, statements):
        return []
    if "zeros" in question.concepts and len(statements) == 1:
        statements = [equate_to_zero(statements[0])]
    statements = equate_function_values(statements)
    equations = [
        item
        for item in statements
        if isinstance(item, Relation) and item.operators == ("=",) and is_algebraic(item)
    ]
    return equations if equations == statements else []


def equate_function_values(statements: list[Node]) -> list[Node]:
    """f(x) = A and f(x) = B  ->  A = B"""
    match statements:
        case [
            Relation((tree.Application(_, Variable(), 0) as name, first), ("=",)),
            Relation((other_name, second), ("=",)),
        ] if name == other_name:
            return [tree.build_equation(first, second)]
    return statements


def equate_to_zero(statement: Node) -> Node:
    """The zeros of A, of f(x) = A and of y = A are the roots of A = 0."""
    match statement:
        case Relation((tree.Application(_, Variable(), 0), function), ("=",)):
            return tree.build_equation(function, tree.ZERO)
        case Relation((Variable() as name, function), ("=",)):
            # The x-intercepts of x = y² - 4 are not its values of y at x = 0.
            is_definition = name not in (Variable("x"), *tree.get_variables(function))
            return tree.build_equation(function, tree.ZERO) if is_definition else statement
        case Relation():
            return statement
    return tree.build_equation(statement, tree.ZERO)


def read_assignment(equation: Relation) -> tuple[Node, Node] | None:
    name, value = equation.sides
    return (name, value) if isinstance(name, Variable) and not tree.get_variables(value) else None


def prefers_decimals(question: Question, *statements: Node) -> bool:
    """A form that `question` names overrides the notation of `statements`."""
    concepts = question.concepts
    return "decimal" in concepts or (has_decimals(*statements) and "fraction" not in concepts)
