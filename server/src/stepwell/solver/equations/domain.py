"""States the values for which a relation is undefined, and rejects extraneous roots."""

import sympy

from stepwell.solver import tree
from stepwell.solver.equations import terms
from stepwell.solver.equations.engine import Context, join_alternatives, join_statements
from stepwell.solver.equations.structure import get_degree, has_variable
from stepwell.solver.equations.truth import compare_sides, evaluate_constant
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.solution import MessageArgument, Phrase, SolverStep
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Node, Relation

MAX_FACTOR_DEGREE = 2


def list_denominators(root: Node, context: Context) -> list[Node]:
    """Return the denominators, at any depth, that contain the unknown."""
    denominators = []
    for node in tree.walk_tree(root):
        match node:
            case tree.Power(base, tree.Negation()):
                denominators.append(base)
            case tree.Quotient() | tree.Division() | tree.Ratio():
                denominators.append(terms.split_quotient(node)[1])
    return [node for node in dict.fromkeys(denominators) if has_variable(node, context.variable)]


def find_real_zeros(polynomial: sympy.Expr, context: Context) -> set[sympy.Expr]:
    factors = [factor for factor, _ in sympy.Poly(polynomial, context.symbol).factor_list()[1]]
    if any(factor.degree() > MAX_FACTOR_DEGREE for factor in factors):
        raise UnsupportedQuestionError(f"A factor has a degree above {MAX_FACTOR_DEGREE}")
    return {root for factor in factors for root in sympy.roots(factor) if root.is_real}


def find_excluded_values(relation: Relation, context: Context) -> list[sympy.Expr]:
    """Return the zeros of the polynomial denominators in increasing order."""
    return sorted(
        {
            zero
            for denominator in list_denominators(relation, context)
            if get_degree(denominator, context.variable)
            for zero in find_real_zeros(convert_to_sympy(denominator), context)
        }
    )


def list_domain_steps(equation: Relation, context: Context) -> list[SolverStep]:
    steps = []
    if conditions := list_logarithm_conditions(equation, context):
        formula = join_statements(conditions, "list")
        steps.append(
            SolverStep("exponential.state_domain", {"variable": context.variable}, formula)
        )
    elif values := tuple(map(terms.build_value, find_excluded_values(equation, context))):
        exclusions = (Relation((context.variable, value), ("≠",)) for value in values)
        arguments = {"variable": context.variable, "values": join_alternatives(values)}
        steps.append(
            SolverStep("equations.exclude_values", arguments, join_statements(exclusions, "list"))
        )
    return steps


def list_logarithm_conditions(equation: Relation, context: Context) -> list[Relation]:
    conditions = [
        condition
        for node in tree.walk_tree(equation)
        if isinstance(node, tree.Logarithm)
        for condition in (
            Relation((node.argument, tree.ZERO), (">",)),
            Relation((node.base, tree.ZERO), (">",)),
            Relation((node.base, tree.ONE), ("≠",)),
        )
    ]
    return [item for item in dict.fromkeys(conditions) if has_variable(item, context.variable)]


def reject_root(equation: Relation, root: Node, context: Context) -> SolverStep:
    """Explain why `root`, which does not satisfy `equation`, is extraneous."""
    variable = context.variable
    substituted = tree.substitute_nodes(equation, {variable: root})
    if compare_sides(equation, {variable: evaluate_constant(root)}) is not None:
        sides = (convert_to_sympy(side) for side in tree.get_children(substituted))
        left, right = (terms.build_value(side, as_decimal=context.as_decimal) for side in sides)
        reason = Phrase("equations.sides_differ", {"left": left, "right": right})
    elif convert_to_sympy(root) in find_excluded_values(equation, context):
        reason = Phrase("equations.zero_denominator")
    elif tree.contains_type(equation, tree.Logarithm):
        reason = Phrase("exponential.outside_domain")
    else:
        reason = Phrase("equations.not_real")
    arguments: dict[str, MessageArgument] = {
        "candidate": tree.build_equation(variable, root),
        "reason": reason,
    }
    formula = Relation((variable, tree.Highlight(root)), ("≠",))
    return SolverStep("equations.reject_root", arguments, formula)


def is_rational(relation: Relation, context: Context) -> bool:
    """Return whether `relation` consists of polynomials and of fractions of polynomials."""
    return is_piecewise_rational(relation, context) and not any(
        isinstance(node, tree.Absolute) and has_variable(node, context.variable)
        for node in tree.walk_tree(relation)
    )


def is_piecewise_rational(relation: Relation, context: Context) -> bool:
    """Return whether `relation` is defined everywhere except at `find_excluded_values`."""
    for node in tree.walk_tree(relation):
        is_function = isinstance(node, tree.Root | tree.Logarithm)
        if isinstance(node, tree.Power):
            is_function = not convert_to_sympy(node.exponent).is_Integer
        if is_function and has_variable(node, context.variable):
            return False
    return all(get_degree(item, context.variable) for item in list_denominators(relation, context))
