"""The letters that a question with roots, fractional indices or logarithms takes to be positive."""

from stepwell.solver import tree
from stepwell.solver.polynomials import list_divisors
from stepwell.solver.rewriting import Derivation
from stepwell.solver.solution import SolverStep
from stepwell.solver.terms import read_term
from stepwell.solver.tree import Node


def find_positive_variables(expression: Node) -> list[tree.Variable]:
    """`√(x³)` needs x ≥ 0, whereas `√(x²)` allows any x and so simplifies to `|x|`."""
    has_division = bool(list_divisors(expression))
    restricted: list[Node] = []
    for node in tree.walk_tree(expression):
        match node:
            case tree.Root(radicand, index) if index % 2 == 0 and (term := read_term(radicand)):
                odd_bases = [base for base, exponent in term.powers if exponent % 2]
                # √(xy) also allows two negatives, but splitting or rationalising it does not.
                if len(odd_bases) == 1 or has_division:
                    restricted += odd_bases
            case tree.Power(base, exponent):
                value = tree.get_number_value(exponent)
                if tree.get_variables(exponent) or (value and value.denominator % 2 == 0):
                    restricted.append(base)
            case tree.Logarithm():
                restricted.append(node)
    return tree.get_variables(*restricted)


def state_assumption(derivation: Derivation, positive_variables: list[tree.Variable]) -> Derivation:
    if not positive_variables or not derivation.steps:
        return derivation
    conditions = (tree.Relation((variable, tree.ZERO), (">",)) for variable in positive_variables)
    arguments = {"variables": tuple(positive_variables)}
    step = SolverStep(
        "radicals.assume_positive", arguments, tree.Compound(tuple(conditions), "list")
    )
    return Derivation([step, *derivation.steps], derivation.result)
