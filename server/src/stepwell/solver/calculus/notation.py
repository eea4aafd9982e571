"""Conversion between trees and the SymPy expressions that the calculus rules compute with."""

from fractions import Fraction

import sympy
from sympy import Expr

from stepwell.solver import tree
from stepwell.solver.equations.structure import has_decimals
from stepwell.solver.rules.shapes import attach_sign, split_sign
from stepwell.solver.symbolic import convert_from_sympy, convert_to_sympy
from stepwell.solver.tree import Node

# ln|u|. SymPy would drop the bars, because every letter is assumed to be positive.
LOG_ABSOLUTE = sympy.Function("log_absolute")


def convert_assuming_positive(node: Node) -> Expr:
    """The checks also test negative values, and decline where this assumption matters."""
    expression = convert_to_sympy(node)
    return expression.xreplace(
        {item: sympy.Symbol(item.name, positive=True) for item in expression.free_symbols}
    )


def differentiate_textbook(expression: Expr, variable: sympy.Symbol) -> Expr:
    """Differentiate, writing sec² and csc² where SymPy writes tan² + 1 and cot² + 1."""
    identities = {
        function**2: reciprocal(*function.args) ** 2 - 1
        for function_type, reciprocal in ((sympy.tan, sympy.sec), (sympy.cot, sympy.csc))
        for function in expression.atoms(function_type)
    }
    return expression.diff(variable).xreplace(identities)


def write_expression(expression: Expr) -> Node:
    return avoid_leading_minus(
        convert_from_sympy(expression.replace(LOG_ABSOLUTE, build_logarithm))
    )


def avoid_leading_minus(node: Node) -> Node:
    """-a + x  ->  x - a"""
    match node := tree.map_children(node, avoid_leading_minus):
        case tree.Sum((tree.Negation() as first, second)) if not isinstance(second, tree.Negation):
            return tree.Sum((second, first))
    return node


def build_logarithm(argument: Expr) -> Expr:
    real_symbols = {item: sympy.Symbol(item.name, real=True) for item in argument.free_symbols}
    if argument.xreplace(real_symbols).is_nonnegative:
        return sympy.log(argument)
    return sympy.log(sympy.Abs(argument, evaluate=False), evaluate=False)


def shorten_expression(expression: Expr) -> Expr:
    """Return the shortest of a few equal forms. None of them expands a power of a bracket."""
    expression = sympy.powsimp(expression, combine="exp")
    factors = sympy.Mul.make_args(sympy.factor_terms(sympy.together(expression)))
    factored = sympy.Mul(
        *(
            sympy.factor_terms(sympy.expand_mul(factor)) if factor.is_Add else factor
            for factor in factors
        )
    )
    expanded = sympy.expand_mul(expression, deep=False)
    if all(is_monomial(term) for term in sympy.Add.make_args(expanded)):
        return expanded
    return min([expression, expanded, factored], key=sympy.count_ops)


def is_monomial(term: Expr) -> bool:
    bases = (factor.as_base_exp()[0] for factor in sympy.Mul.make_args(term))
    return all(base.is_Symbol or base.is_number for base in bases)


def multiply_nodes(*nodes: Node) -> Node:
    """Join factors into one product, with any minus sign in front and without factors of 1."""
    signs, magnitudes = zip(*map(split_sign, nodes), strict=True)
    factors = (
        factor for node in magnitudes for factor in tree.get_factors(node) if factor != tree.ONE
    )
    return attach_sign(sum(signs) % 2 == 1, tree.build_product(factors))


def match_decimals(result: Node, question: Node) -> Node:
    """59t/25  ->  2.36t, if `question` has a decimal."""
    return convert_fractions(result) if has_decimals(question) else result


def convert_fractions(node: Node) -> Node:
    match node := tree.map_children(node, convert_fractions):
        case tree.Quotient(numerator, tree.Number(divisor)):
            factors = tree.get_factors(numerator)
            coefficient = tree.get_number_value(factors[0])
            quotient = Fraction(coefficient or 1) / divisor
            if tree.count_decimal_places(quotient) is not None:
                others = factors[1:] if coefficient else factors
                return multiply_nodes(tree.build_number(quotient, as_decimal=True), *others)
    return node
