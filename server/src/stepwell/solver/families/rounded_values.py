"""Questions that ask for a number, or the value of a calculation, to a stated precision."""

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.applied.phrasing import Quantity
from stepwell.solver.applied.results import Working, conclude_working
from stepwell.solver.equivalence import check_equivalence
from stepwell.solver.question import Question
from stepwell.solver.reading.operations import OPERATION_CONCEPTS, read_expression
from stepwell.solver.rounding import ROUNDING_CONCEPTS, extract_rounding
from stepwell.solver.simplification import simplify_expression
from stepwell.solver.solution import Family, Solution

# An angle may be in degrees or radians, and 12.34% may round to 12.3% or to 0.1.
UNSUPPORTED_TYPES = (tree.Variable, tree.Function, tree.Degrees, tree.Percent)


def solve_rounded_value(question: Question) -> Solution | None:
    # "Round to 1 d.p. and add" rounds the operands, not the result.
    starts_with_rounding = question.outline.startswith("rounding")
    question, rounding = extract_rounding(question)
    expression = read_expression(question) if rounding else None
    if expression is None or tree.contains_type(expression, *UNSUPPORTED_TYPES):
        return None
    if starts_with_rounding and question.concepts:
        return None
    derivation = simplify_expression(expression)
    check = check_equivalence(expression, derivation.result)
    working = Working(derivation.steps, Quantity(derivation.result), check)
    solution = conclude_working(working, rounding, TopicId.DECIMALS)
    return solution if solution.steps else None


ROUNDED_VALUE_FAMILY = Family(
    ROUNDING_CONCEPTS | OPERATION_CONCEPTS | {"calculate", "simplify", "convert", "decimal"},
    solve_rounded_value,
)
