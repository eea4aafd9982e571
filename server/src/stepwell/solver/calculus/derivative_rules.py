"""Rules that rewrite one `Derivative` node. A rule may assume that no earlier rule matches."""

from collections.abc import Callable

import sympy

from stepwell.solver import tree
from stepwell.solver.calculus.notation import (
    convert_assuming_positive,
    differentiate_textbook,
    match_decimals,
    multiply_nodes,
    write_expression,
)
from stepwell.solver.rewriting import Move, Moves, Rule
from stepwell.solver.rules.shapes import (
    attach_sign,
    build_multiplication,
    flatten_factors,
    get_power_parts,
    split_sign,
)
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Derivative, Node, Variable

# Stands for the inner function while the outer one is differentiated.
INNER = Variable("#")


def depends_on(node: Node, variable: Variable) -> bool:
    return variable in tree.walk_tree(node)


def split_constant_factor(node: Node, variable: Variable) -> tuple[Node, Node]:
    """-3x sin x  ->  (-3, x sin x), and x^2/4  ->  (1/4, x^2)"""
    match node:
        case tree.Negation(operand):
            coefficient, core = split_constant_factor(operand, variable)
            return tree.negate_term(coefficient), core
        case tree.Quotient(numerator, denominator) if not depends_on(denominator, variable):
            coefficient, core = split_constant_factor(numerator, variable)
            is_negative, magnitude = split_sign(coefficient)
            return attach_sign(is_negative, tree.Quotient(magnitude, denominator)), core
    factors = flatten_factors(node)
    constants = [factor for factor in factors if not depends_on(factor, variable)]
    others = [factor for factor in factors if factor not in constants]
    return multiply_nodes(tree.ONE, *constants), tree.build_product(others)


def is_power_term(node: Node, variable: Variable) -> bool:
    base, exponent = get_power_parts(split_constant_factor(node, variable)[1])
    return base == variable and not depends_on(exponent, variable)


def calculate_constant(node: Node) -> Node:
    return match_decimals(write_expression(convert_to_sympy(node)), node)


def build_power_term(coefficient: Node, base: Node, exponent: Node) -> Node:
    if exponent == tree.ZERO:
        return coefficient
    return multiply_nodes(coefficient, base if exponent == tree.ONE else tree.Power(base, exponent))


def lower_exponent(coefficient: Node, power: Node) -> Node:
    """(a, u^n)  ->  an·u^(n - 1)"""
    base, exponent = get_power_parts(power)
    lowered = calculate_constant(tree.build_difference(exponent, tree.ONE))
    return build_power_term(
        calculate_constant(tree.Product((coefficient, exponent))), base, lowered
    )


def differentiate_constant(node: Derivative) -> Moves:
    """c'  ->  0"""
    if depends_on(node.operand, node.variable):
        return None
    return [Move("derivatives.constant_rule", tree.ZERO, {"constant": node.operand})]


def differentiate_power(node: Derivative) -> Moves:
    """(ax^n)'  ->  anx^(n - 1)"""
    if not is_power_term(node.operand, node.variable):
        return None
    return [
        Move(
            "derivatives.power_rule",
            lower_exponent(*split_constant_factor(node.operand, node.variable)),
        )
    ]


def differentiate_polynomial(node: Derivative) -> Moves:
    """(3x^2 + x - 1)'  ->  6x + 1"""
    terms = [term for term in tree.get_terms(node.operand) if depends_on(term, node.variable)]
    if not all(is_power_term(term, node.variable) for term in terms):
        return None
    results = (lower_exponent(*split_constant_factor(term, node.variable)) for term in terms)
    return [Move("derivatives.polynomial_rule", tree.build_sum(results))]


def split_sum(node: Derivative) -> Moves:
    """(u - v)'  ->  u' - v'"""
    if not isinstance(node.operand, tree.Sum):
        return None
    signed_terms = map(split_sign, node.operand.terms)
    terms = (attach_sign(sign, Derivative(term, node.variable)) for sign, term in signed_terms)
    return [Move("derivatives.sum_rule", tree.build_sum(terms), {"count": len(node.operand.terms)})]


def rewrite_as_powers(node: Derivative) -> Moves:
    """(3/√x)'  ->  (3x^(-1/2))', and ((x^3 + 2)/x)'  ->  (x^2 + 2x^-1)'"""
    symbol = convert_assuming_positive(node.variable)
    expression = convert_assuming_positive(node.operand)
    brackets = [factor for factor in sympy.Mul.make_args(expression) if factor.is_Add]
    if len(brackets) > 1 or tree.contains_type(node.operand, tree.Absolute):
        return None
    parts = [
        term.as_coeff_exponent(symbol)
        for term in sympy.expand_mul(expression, deep=False).as_ordered_terms()
    ]
    if any(part.has(symbol) for pair in parts for part in pair):
        return None
    terms = (
        build_power_term(write_expression(a), node.variable, write_expression(n)) for a, n in parts
    )
    powers = match_decimals(tree.build_sum(terms), node.operand)
    arguments = {"working": tree.build_equation(node.operand, powers)}
    return [
        Move(
            "derivatives.write_as_powers",
            Derivative(tree.Highlight(powers), node.variable),
            arguments,
        )
    ]


def differentiate_product(node: Derivative) -> Moves:
    """(uv)'  ->  u'v + uv'"""
    coefficient, core = split_constant_factor(node.operand, node.variable)
    if not isinstance(core, tree.Product):
        return None
    first, second = (
        multiply_nodes(coefficient, core.factors[0]),
        tree.build_product(core.factors[1:]),
    )
    terms = (
        multiply_nodes(second, Derivative(first, node.variable)),
        multiply_nodes(first, Derivative(second, node.variable)),
    )
    return [Move("derivatives.product_rule", tree.Sum(terms), {"first": first, "second": second})]


def extract_constant_factor(node: Derivative) -> Moves:
    """(c(u + v))'  ->  c(u + v)'"""
    coefficient, core = split_constant_factor(node.operand, node.variable)
    if core == node.operand or not isinstance(core, tree.Sum | tree.Quotient | tree.Negation):
        return None
    result = multiply_nodes(coefficient, Derivative(core, node.variable))
    return [Move("derivatives.constant_factor_rule", result, {"constant": coefficient})]


def differentiate_quotient(node: Derivative) -> Moves:
    """(u/v)'  ->  (vu' - uv')/v^2, and (c/v^n)'  ->  (cv^-n)'"""
    if not isinstance(node.operand, tree.Quotient | tree.Division):
        return None
    top, bottom = tree.get_children(node.operand)
    if not depends_on(bottom, node.variable):
        return None
    if not depends_on(top, node.variable):
        base, exponent = get_power_parts(write_root_as_power(bottom))
        power = multiply_nodes(top, tree.Power(base, tree.negate_term(exponent)))
        arguments = {"working": tree.build_equation(node.operand, power)}
        return [
            Move(
                "derivatives.write_as_powers",
                Derivative(tree.Highlight(power), node.variable),
                arguments,
            )
        ]
    terms = (
        multiply_nodes(bottom, Derivative(top, node.variable)),
        tree.negate_term(multiply_nodes(top, Derivative(bottom, node.variable))),
    )
    result = tree.Quotient(tree.Sum(terms), tree.Power(bottom, tree.TWO))
    return [Move("derivatives.quotient_rule", result, {"top": top, "bottom": bottom})]


def write_root_as_power(node: Node) -> Node:
    if not isinstance(node, tree.Root):
        return node
    return tree.Power(node.radicand, tree.Quotient(tree.ONE, tree.build_number(node.index)))


def rewrite_variable_power(node: Derivative) -> Moves:
    """(u^v)'  ->  (e^(v ln u))'"""
    coefficient, core = split_constant_factor(node.operand, node.variable)
    if not isinstance(core, tree.Power) or len(list_varying_children(core, node.variable)) == 1:
        return None
    exponent = multiply_nodes(core.exponent, tree.Logarithm(core.base, tree.EULER_NUMBER))
    power = tree.Power(tree.EULER_NUMBER, exponent)
    result = Derivative(multiply_nodes(coefficient, tree.Highlight(power)), node.variable)
    return [
        Move("derivatives.write_with_base_e", result, {"working": tree.build_equation(core, power)})
    ]


def list_varying_children(node: Node, variable: Variable) -> list[Node]:
    return [child for child in tree.get_children(node) if depends_on(child, variable)]


def differentiate_function(node: Derivative) -> Moves:
    """(a sin x)'  ->  a cos x, and (a f(u))'  ->  a f'(u)·u'"""
    coefficient, core = split_constant_factor(node.operand, node.variable)
    inner, *others = list_varying_children(core, node.variable)
    if others or type(core) not in FUNCTION_MESSAGE_KEYS:
        return None
    outer = tree.map_children(core, lambda child: INNER if child is inner else child)
    outer_derivative = tree.substitute_nodes(
        differentiate_outer(coefficient, outer), {INNER: inner}
    )
    if inner == node.variable:
        return [Move(FUNCTION_MESSAGE_KEYS[type(core)], outer_derivative)]
    pending = Derivative(inner, node.variable)
    slope = moves[0].result if (moves := differentiate_polynomial(pending)) else pending
    is_negative, magnitude = split_sign(outer_derivative)
    result = attach_sign(is_negative, build_multiplication(magnitude, slope))
    arguments = {"inner": inner, "outer": outer_derivative, "slope": slope}
    return [Move("derivatives.chain_rule", result, arguments)]


def differentiate_outer(coefficient: Node, outer: Node) -> Node:
    if isinstance(outer, tree.Power) and outer.base == INNER:
        return lower_exponent(coefficient, outer)
    function = multiply_nodes(coefficient, outer)
    derivative = differentiate_textbook(convert_to_sympy(function), convert_to_sympy(INNER))
    return match_decimals(write_expression(derivative), function)


FUNCTION_MESSAGE_KEYS: dict[type[Node], str] = {
    tree.Function: "derivatives.trigonometric_rule",
    tree.Logarithm: "derivatives.logarithm_rule",
    tree.Power: "derivatives.exponential_rule",
    tree.Root: "derivatives.power_rule",
}
RULE_FUNCTIONS: list[Callable[[Derivative], Moves]] = [
    differentiate_constant,
    differentiate_power,
    differentiate_polynomial,
    split_sum,
    rewrite_as_powers,
    differentiate_product,
    extract_constant_factor,
    differentiate_quotient,
    rewrite_variable_power,
    differentiate_function,
]


def apply_first_rule(node: Derivative) -> Moves:
    return next(filter(None, (rule(node) for rule in RULE_FUNCTIONS)), None)


# One combined rule makes the steps follow the formula from left to right.
DERIVATIVE_RULES: list[Rule] = [(Derivative, apply_first_rule)]
