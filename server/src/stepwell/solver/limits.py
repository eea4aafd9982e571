"""Size guards that decline a question before any expensive computation starts."""

import math
from itertools import accumulate

from stepwell.solver import tree
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.numeric import evaluate_numerically
from stepwell.solver.tree import Node

MAX_QUESTION_LENGTH = 2000
MAX_STATEMENT_LENGTH = 600
MAX_BRACKET_DEPTH = 20
MAX_TREE_DEPTH = 50
MAX_NODE_COUNT = 400
MAX_ROOT_INDEX = 100
MAX_DIGIT_COUNT = 400
MAX_FACTORIZED_INTEGER = 10**12
VARIABLE_DIGIT_COUNT = math.log10(2)


def check_source_size(source: str) -> None:
    if len(source) > MAX_STATEMENT_LENGTH:
        raise UnsupportedQuestionError(f"Statement length exceeds {MAX_STATEMENT_LENGTH}")
    depths = accumulate((character in "([{") - (character in ")]}") for character in source)
    if max(depths, default=0) > MAX_BRACKET_DEPTH:
        raise UnsupportedQuestionError(f"Bracket depth exceeds {MAX_BRACKET_DEPTH}")


def check_node_count(node: Node) -> None:
    level, node_count = [node], 0
    for _ in range(MAX_TREE_DEPTH):
        node_count += len(level)
        if node_count > MAX_NODE_COUNT:
            raise UnsupportedQuestionError(f"Node count exceeds {MAX_NODE_COUNT}")
        level = [child for parent in level for child in tree.get_children(parent)]
        if not level:
            return
    raise UnsupportedQuestionError(f"Tree depth exceeds {MAX_TREE_DEPTH}")


def check_magnitude(node: Node) -> None:
    """Decline if evaluating or expanding `node` could need more than MAX_DIGIT_COUNT digits."""
    estimate_digit_count(node)


def estimate_digit_count(node: Node) -> float:
    # Children are checked first, so an exponent is known to be small before it is evaluated.
    child_counts = [estimate_digit_count(child) for child in tree.get_children(node)]
    match node:
        case tree.Number(value):
            digit_count = math.log10(max(value.numerator, value.denominator))
        case tree.Root(_, index) if not 2 <= index <= MAX_ROOT_INDEX:
            raise UnsupportedQuestionError(f"Root index is outside 2..{MAX_ROOT_INDEX}")
        case tree.Power(_, exponent):
            size = evaluate_numerically(exponent, dict.fromkeys(tree.get_variables(exponent), 1))
            digit_count = max(child_counts[0], VARIABLE_DIGIT_COUNT) * float(abs(size or 1))
        case tree.Sum() | tree.Relation():
            digit_count = max(child_counts) + math.log10(len(child_counts))
        case _:
            digit_count = sum(child_counts) or VARIABLE_DIGIT_COUNT
    if digit_count > MAX_DIGIT_COUNT:
        raise UnsupportedQuestionError(f"Estimated digit count exceeds {MAX_DIGIT_COUNT}")
    return digit_count


def check_factorizable(value: int) -> None:
    if abs(value) > MAX_FACTORIZED_INTEGER:
        raise UnsupportedQuestionError(f"Integer to factorise exceeds {MAX_FACTORIZED_INTEGER}")
