"""Conversion between the tree and SymPy. A variable is a `Symbol` without assumptions."""

from fractions import Fraction

import sympy

from stepwell.solver import tree
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.tree import Node

SYMPY_CONSTANTS = {
    tree.Constant("π"): sympy.pi,
    tree.Constant("∞"): sympy.oo,
    tree.EULER_NUMBER: sympy.E,
    tree.IMAGINARY_UNIT: sympy.I,
}
SYMPY_FUNCTIONS = {name: getattr(sympy, name.replace("arc", "a")) for name in tree.FUNCTION_NAMES}
TREE_CONSTANTS = {value: constant for constant, value in SYMPY_CONSTANTS.items()}
TREE_FUNCTION_NAMES = {function: name for name, function in SYMPY_FUNCTIONS.items()}


def convert_to_sympy(node: Node) -> sympy.Expr:
    """Return the exact, automatically evaluated expression. Division by zero gives zoo or nan."""
    operands = [convert_to_sympy(child) for child in tree.get_children(node)]
    match node:
        case tree.Number() | tree.MixedNumber():
            return sympy.Rational(tree.get_number_value(node))
        case tree.Variable(name):
            return sympy.Symbol(name)
        case tree.Constant():
            return SYMPY_CONSTANTS[node]
        case tree.Highlight():
            return operands[0]
        case tree.Sum():
            return sympy.Add(*operands)
        case tree.Negation():
            return -operands[0]
        case tree.Product():
            return sympy.Mul(*operands)
        case tree.Quotient() | tree.Division() | tree.Ratio((_, _)):
            return operands[0] / operands[1]
        case tree.Power():
            return build_real_power(*operands)
        case tree.Root(_, index):
            return build_real_power(operands[0], sympy.Rational(1, index))
        case tree.Absolute():
            return sympy.Abs(operands[0])
        case tree.Percent():
            return operands[0] / 100
        case tree.Degrees():
            return operands[0] * sympy.pi / 180
        case tree.Logarithm():
            return sympy.log(*operands)
        case tree.Function(name):
            return SYMPY_FUNCTIONS[name](operands[0])
    raise UnsupportedQuestionError(f"{type(node).__name__} is not an expression")


def build_real_power(base: sympy.Expr, exponent: sympy.Expr) -> sympy.Expr:
    """SymPy takes the complex principal root; at school an odd root of a negative is real."""
    if exponent.is_Rational and exponent.q > 1 and exponent.q % 2 == 1 and base.is_negative:
        return sympy.S.NegativeOne**exponent.p * (-base) ** exponent
    return base**exponent


def convert_from_sympy(expression: sympy.Expr) -> Node:
    """Return `expression` as a textbook writes it: ordered terms, fraction bars and radicals."""
    if expression.is_Rational:
        return tree.build_number(Fraction(expression.p, expression.q))
    if expression.is_Symbol:
        return tree.Variable(expression.name)
    if expression in TREE_CONSTANTS:
        return TREE_CONSTANTS[expression]
    if expression.is_Add:
        return tree.Sum(tuple(map(convert_from_sympy, expression.as_ordered_terms())))
    if expression.as_coeff_Mul()[0].is_extended_negative:
        return tree.Negation(convert_from_sympy(-expression))
    if expression.is_Mul or has_negative_exponent(expression):
        return convert_product(expression)
    if expression.is_Pow and expression.exp.is_Rational and expression.exp.p == 1:
        return tree.Root(convert_from_sympy(expression.base), expression.exp.q)
    return convert_function(expression)


def has_negative_exponent(expression: sympy.Expr) -> bool:
    return bool(expression.is_Pow and expression.exp.is_Rational and expression.exp < 0)


def convert_product(expression: sympy.Expr) -> Node:
    coefficient, remainder = expression.as_coeff_Mul(rational=True)
    numerator, denominator = [sympy.Integer(coefficient.p)], [sympy.Integer(coefficient.q)]
    for factor in remainder.as_ordered_factors():
        if has_negative_exponent(factor):
            denominator.append(factor.base**-factor.exp)
        else:
            numerator.append(factor)
    top, bottom = (
        tree.build_product(convert_from_sympy(factor) for factor in factors if factor != 1)
        for factors in (numerator, denominator)
    )
    return top if bottom == tree.ONE else tree.Quotient(top, bottom)


def convert_function(expression: sympy.Expr) -> Node:
    function = expression.func
    if function not in (sympy.Pow, sympy.exp, sympy.log, sympy.Abs, *TREE_FUNCTION_NAMES):
        raise UnsupportedQuestionError(f"SymPy {function.__name__} has no tree form")
    argument = convert_from_sympy(expression.args[0])
    match function:
        case sympy.Pow:
            return tree.Power(argument, convert_from_sympy(expression.exp))
        case sympy.exp:
            return tree.Power(tree.EULER_NUMBER, argument)
        case sympy.log:
            return tree.Logarithm(argument, tree.EULER_NUMBER)
        case sympy.Abs:
            return tree.Absolute(argument)
    return tree.Function(TREE_FUNCTION_NAMES[function], argument)
