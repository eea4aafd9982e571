"""Prints a tree in keyboard notation that the parser reads back with the same value."""

import re

from stepwell.solver import tree
from stepwell.solver.printing import ATOMS, SIGNED, format_digits
from stepwell.solver.tree import Node

CALLS = (tree.Root, tree.Function, tree.Logarithm)
SUPERSCRIPT_DIGITS = str.maketrans("-0123456789", "⁻⁰¹²³⁴⁵⁶⁷⁸⁹", "^()")


def format_label(node: Node) -> str:
    """Return plain Unicode for a diagram label, such as `x² − 3√2`."""
    text = format_text(node).replace("sqrt", "√").replace("cbrt", "∛")
    text = re.sub(r"\^(?:\d+(?![\d.])|\(-?\d+\))(?: (?=\w))?", format_superscript, text)
    return re.sub(r"(?<=[√∛])\((\d+|\w)\)", r"\1", text).replace("-", "−").replace("*", "×")


def format_superscript(match: re.Match[str]) -> str:
    return match[0].rstrip().translate(SUPERSCRIPT_DIGITS)


def format_text(node: Node) -> str:
    """Return text such as `(x + 1)/2 = sqrt(3)`. `node` must have no `Highlight`."""
    match node:
        case tree.Compound(items, connective):
            separator = f" {connective} " if connective in ("and", "or") else ", "
            return separator.join(map(format_text, items))
        case tree.Relation((first, *others), operators):
            pairs = zip(operators, map(format_text, others), strict=True)
            return format_text(first) + "".join(f" {operator} {side}" for operator, side in pairs)
        case tree.Number():
            return format_digits(node)
        case tree.MixedNumber(whole, numerator, denominator):
            return f"{whole} {numerator}/{denominator}"
        case tree.Variable() | tree.Constant():
            return node.name
        case tree.Point(coordinates):
            return f"({', '.join(map(format_text, coordinates))})"
    return format_operation(node)


def format_operation(node: Node) -> str:
    match node:
        case tree.Sum((first, *others)):
            return format_operand(first, tree.Sum) + "".join(map(format_later_term, others))
        case tree.Negation(operand):
            return "-" + format_operand(operand, *SIGNED)
        case tree.PlusMinus(operand):
            return "±" + format_operand(operand, *SIGNED)
        case tree.Product():
            return format_product(node)
        case tree.Quotient(numerator, denominator):
            parts = (format_atom(part, tree.Power, *CALLS) for part in (numerator, denominator))
            return "/".join(parts)
        case tree.Division(dividend, divisor):
            right = format_operand(divisor, *SIGNED, tree.Division, tree.Product)
            return f"{format_operand(dividend, *SIGNED)} ÷ {right}"
        case tree.Ratio():
            return ":".join(map(format_atom, node.parts))
        case tree.Power(base, exponent):
            return f"{format_atom(base)}^{'(1)' if exponent == tree.ONE else format_atom(exponent)}"
        case tree.Percent(operand):
            return format_text(operand) + "%"
        case tree.Degrees(operand):
            return format_text(operand) + "°"
    return format_function(node)


def format_function(node: Node) -> str:
    match node:
        case tree.Root(radicand, index):
            name = {2: "sqrt", 3: "cbrt"}.get(index, f"sqrt[{index}]")
            return f"{name}({format_text(radicand)})"
        case tree.Absolute(operand):
            return f"|{format_text(operand)}|"
        case tree.Logarithm(argument, tree.EULER_NUMBER):
            return f"ln({format_text(argument)})"
        case tree.Logarithm(argument, base):
            subscript = "" if base == tree.TEN else f"_({format_text(base)})"
            return f"log{subscript}({format_text(argument)})"
        case tree.Function(name, argument):
            return f"{name}({format_text(argument)})"
        case tree.Application(name, value, order):
            return name + "'" * order + (f"({format_text(value)})" if value else "")
        case tree.Derivative(operand, variable, order):
            power = "" if order == 1 else f"^{order}"
            return f"d{power}/d{variable.name}{power} ({format_text(operand)})"
        case tree.Integral(integrand, variable, lower, upper):
            limits = f"_({format_text(lower)})^({format_text(upper)})" if lower and upper else ""
            return f"∫{limits} ({format_text(integrand)}) d{variable.name}"
    raise TypeError(f"No text form for {type(node).__name__}")


def format_operand(node: Node, *bracketed_types: type[Node]) -> str:
    return f"({format_text(node)})" if isinstance(node, bracketed_types) else format_text(node)


def format_atom(node: Node, *bare_types: type[Node]) -> str:
    text = format_text(node)
    return text if isinstance(node, (*ATOMS, *bare_types)) else f"({text})"


def format_later_term(term: Node) -> str:
    match term:
        case tree.Negation(is_bracketed=False) | tree.PlusMinus():
            text = format_text(term)
            return f" {text[0]} {text[1:]}"
    return f" + {format_operand(term, *SIGNED)}"


def format_product(product: tree.Product) -> str:
    bracketed_types = (*SIGNED, tree.Product, tree.Quotient, tree.Division, tree.MixedNumber)
    text, *others = (format_operand(factor, *bracketed_types) for factor in product.factors)
    for previous, factor_text in zip(product.factors, others, strict=False):
        if product.is_explicit or factor_text[0].isdigit():
            text += " * "
        elif factor_text[0].isalpha() and (
            isinstance(previous, tree.Power) or (text[-1].isalpha() and factor_text[1:2].isalpha())
        ):
            text += " "
        text += factor_text
    return text
