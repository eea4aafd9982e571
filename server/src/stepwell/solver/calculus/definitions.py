"""Reads the function and the variable of a calculus question."""

from dataclasses import dataclass, replace

from stepwell.solver import tree
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.question import Question
from stepwell.solver.tree import Node, Variable

SHARED_CONCEPTS = frozenset({"with_respect_to", "function", "calculate", "simplify", "solve"})
# By convention these letters vary, and the others are constants.
VARIABLE_LETTERS = "rstuvwxyzθ"
NON_EXPRESSION_TYPES = (
    *(tree.Relation, tree.Point, tree.Ratio, tree.PlusMinus, tree.Percent, tree.Degrees),
    *(tree.Application, tree.Derivative, tree.Integral),
)


@dataclass(frozen=True)
class Definition:
    name: Variable | tree.Application | None
    """`y` in y = x², `f(x)` in f(x) = x², and None for a bare expression."""
    body: Node


def extract_named_variable(question: Question) -> tuple[Question, Variable | None]:
    """Remove "with respect to x" from `question`, and return x."""
    for index in range(len(question.parts)):
        match question.parts[index:]:
            case ("with_respect_to", Variable() as variable, *remainder):
                return replace(question, parts=(*question.parts[:index], *remainder)), variable
    return question, None


def read_definition(statement: Node) -> Definition | None:
    match statement:
        case tree.Relation(
            (Variable() | tree.Application(_, Variable(), 0) as name, body), ("=",)
        ) | tree.Relation(
            (Variable(), tree.Application(_, Variable(), 0) as name, body), ("=", "=")
        ):
            is_explicit = name not in tree.walk_tree(body)
            return Definition(name, body) if is_explicit and is_expression(body) else None
    return Definition(None, statement) if is_expression(statement) else None


def is_expression(node: Node) -> bool:
    has_infinity = tree.Constant("∞") in tree.walk_tree(node)
    return not has_infinity and not tree.contains_type(node, *NON_EXPRESSION_TYPES)


def choose_variable(definition: Definition, *named_variables: Node | None) -> Variable:
    """Return the variable that the question names or, failing that, the conventional one."""
    argument = definition.name.argument if isinstance(definition.name, tree.Application) else None
    named = {item for item in (argument, *named_variables) if isinstance(item, Variable)}
    letters = tree.get_variables(definition.body)
    conventional = [letter for letter in letters if letter.name in VARIABLE_LETTERS]
    variable, *others = named or conventional or letters or [Variable("x")]
    # In d/dx (xy) and d/dx (u²), the other letter is more often a function of x than a constant.
    has_implicit_y = variable == Variable("x") and Variable("y") in letters
    if others or has_implicit_y or (conventional and variable not in letters):
        raise UnsupportedQuestionError("The question does not determine one variable")
    return variable
