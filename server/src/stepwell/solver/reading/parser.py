"""Parses one statement (an expression, a point or a relation) into a tree."""

import math
from dataclasses import dataclass
from fractions import Fraction
from itertools import pairwise
from typing import cast

from lark import Lark, LarkError, Token, Transformer, v_args

from stepwell.solver import tree
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.limits import check_magnitude, check_node_count, check_source_size
from stepwell.solver.reading.notation import rewrite_notation
from stepwell.solver.tree import Node

CONSTANTS = (tree.Constant("π"), tree.Constant("∞"), tree.EULER_NUMBER, tree.IMAGINARY_UNIT)


@dataclass(frozen=True)
class Group(Node):
    """Brackets in the source. They resolve ambiguities during parsing and are then removed."""

    content: Node


@dataclass(frozen=True)
class FunctionHead:
    name: str
    base: Node | None
    exponent: Node | None


def remove_groups(node: Node) -> Node:
    if not isinstance(node, Group):
        return tree.map_children(node, remove_groups)
    content = remove_groups(node.content)
    return tree.Negation(content.operand, True) if isinstance(content, tree.Negation) else content


def apply_sign(sign: str, operand: Node) -> Node:
    if sign == "+":
        return Group(operand) if isinstance(operand, tree.Negation) else operand
    return tree.Negation(operand) if sign == "-" else tree.PlusMinus(operand)


def apply_function(name: str, base: Node | None, argument: Node) -> Node:
    if name == "log":
        return tree.Logarithm(argument, base or tree.TEN)
    if base is not None:
        raise UnsupportedQuestionError(f"Function {name} takes no base")
    match name:
        case "ln":
            return tree.Logarithm(argument, tree.EULER_NUMBER)
        case "exp":
            return tree.Power(tree.EULER_NUMBER, argument)
        case "abs":
            return tree.Absolute(argument)
    return tree.Function(name, argument)


@v_args(inline=True)
class TreeBuilder(Transformer[Token, Node]):
    """Lark calls the method that has the name of the grammar rule."""

    def relation(self, *items: Node | Token) -> Node:
        sides = tuple(item for item in items if isinstance(item, Node))
        operators = tuple(cast(tree.RelationOperator, str(item)) for item in items[1::2])
        return tree.Relation(sides, operators) if operators else sides[0]

    def ratio(self, *parts: Node) -> Node:
        return tree.Ratio(parts)

    def sum(self, first: Node, *items: Node | Token) -> Node:
        terms = (item for item in items if isinstance(item, Node))
        return tree.Sum((first, *map(apply_sign, map(str, items[::2]), terms)))

    def signed(self, sign: Token, operand: Node) -> Node:
        return apply_sign(sign, operand)

    def product(self, left: Node, right: Node) -> Node:
        is_chain = isinstance(left, tree.Product) and left.is_explicit
        return tree.Product((*(tree.get_factors(left) if is_chain else (left,)), right), True)

    def division(self, dividend: Node, divisor: Node) -> Node:
        if isinstance(divisor, tree.Product) and isinstance(divisor.factors[-1], Group):
            raise UnsupportedQuestionError("Ambiguous notation: divisor as in 6 ÷ 2(1 + 2)")
        return tree.Division(dividend, divisor)

    def slash(self, numerator: Node, denominator: Node) -> Node:
        if isinstance(numerator, tree.Quotient):
            raise UnsupportedQuestionError("Ambiguous notation: repeated slash, as in 1/2/3/4")
        if not isinstance(denominator, tree.Product):
            return tree.Quotient(numerator, denominator)
        first, *others = denominator.factors
        if isinstance(numerator, tree.Number) and isinstance(first, tree.Number):
            # A coefficient, as in 1/2x, is written in lowest terms.
            is_reducible = math.gcd(numerator.value.numerator, first.value.numerator) > 1
            if isinstance(others[0], tree.Root | tree.Constant) or (
                is_reducible and not isinstance(others[0], Group)
            ):
                raise UnsupportedQuestionError("Ambiguous notation: denominator as in 1/2√3, 6/2x")
            return tree.Product((tree.Quotient(numerator, first), *others))
        if any(isinstance(item, Group | tree.Function) for item in denominator.factors):
            raise UnsupportedQuestionError("Ambiguous notation: denominator as in x/2(x + 1)")
        return tree.Quotient(numerator, denominator)

    def juxtaposition(self, *factors: Node) -> Node:
        for left, right in pairwise(factors):
            leading = right.base if isinstance(right, tree.Power) else right
            is_number = isinstance(leading, tree.Number | tree.MixedNumber | tree.Percent)
            is_exponential = leading is not right and tree.get_variables(right)
            if is_number and not is_exponential and not isinstance(left, Group | tree.Absolute):
                raise UnsupportedQuestionError("Ambiguous notation: no operator before a number")
        return tree.build_product(factors)

    def power(self, base: Node, exponent: Node) -> Node:
        if isinstance(base, tree.Logarithm) and tree.get_children(remove_groups(base.argument)):
            raise UnsupportedQuestionError("Ambiguous notation: exponent as in log(x + 1)^2")
        return tree.Power(base, exponent)

    def function(self, name: Token, base: Node | None, exponent: Node | None) -> FunctionHead:
        return FunctionHead(str(name), base, exponent and remove_groups(exponent))

    def call(self, head: FunctionHead, argument: Node) -> Node:
        if head.exponent == tree.Negation(tree.ONE):
            if f"arc{head.name}" not in tree.FUNCTION_NAMES:
                raise UnsupportedQuestionError(f"Inverse of {head.name} is not supported")
            return tree.Function(f"arc{head.name}", argument)
        value = apply_function(head.name, head.base, argument)
        return tree.Power(value, head.exponent) if head.exponent else value

    def derivative(self, marker: Token, operand: Node | None = None) -> Node:
        _, order, variable_name, function_name, *_ = marker
        variable = tree.Variable(variable_name)
        return tree.Derivative(operand or tree.Variable(function_name), variable, int(order))

    def integral(
        self, lower: Node | None, upper: Node | None, integrand: Node | None, differential: Token
    ) -> Node:
        return tree.Integral(integrand or tree.ONE, tree.Variable(differential[1]), lower, upper)

    def application(self, name: Token, argument: Node | None = None) -> Node:
        return tree.Application(name[0], argument, name.count("'"))

    def mixed_number(self, marker: Token) -> Node:
        return tree.MixedNumber(*map(int, marker.rstrip("⌋").replace("⌊", ",").split(",")))

    def root(self, radical: Token, radicand: Node) -> Node:
        index = radical.strip("√[]") or "2"
        if index.isalpha():
            return tree.Power(radicand, tree.Quotient(tree.ONE, tree.Variable(index)))
        return tree.Root(radicand, int(index))

    def percent(self, operand: Node) -> Node:
        return tree.Percent(operand)

    def degrees(self, operand: Node) -> Node:
        return tree.Degrees(operand)

    def number(self, digits: Token) -> Node:
        return tree.Number(Fraction(digits), len(digits.partition(".")[2]))

    def letter(self, name: Token) -> Node:
        return next((item for item in CONSTANTS if item.name == name), tree.Variable(str(name)))

    def fraction(self, numerator: Node, denominator: Node) -> Node:
        return Group(tree.Quotient(numerator, denominator))

    def absolute(self, operand: Node) -> Node:
        return tree.Absolute(operand)

    def point(self, *coordinates: Node) -> Node:
        return tree.Point(coordinates)

    def group(self, content: Node) -> Node:
        return Group(content)


# The contextual lexer would read "sin" as three letters wherever the grammar allows no function.
PARSER = Lark.open(
    "grammar.lark", rel_to=__file__, parser="lalr", lexer="basic", transformer=TreeBuilder()
)


def parse_statement(source: str) -> Node:
    """Parse normalised maths without thousands separators, or raise UnsupportedQuestionError."""
    check_source_size(source)
    try:
        parsed = cast(Node, PARSER.parse(rewrite_notation(source)))
    except LarkError:
        # Lark's message quotes the student's text, which must not reach a log.
        raise UnsupportedQuestionError("The maths does not match the grammar") from None
    check_node_count(parsed)
    statement = remove_groups(parsed)
    check_magnitude(statement)
    return statement
