"""Prints a tree as LaTeX, adding the brackets that its nesting implies."""

import re
from decimal import Decimal

from stepwell.locales import Locale
from stepwell.solver import tree
from stepwell.solver.tree import Node

LATEX_SYMBOLS = (
    {"≤": r"\le", "≥": r"\ge", "≠": r"\ne", "≈": r"\approx", "π": r"\pi", "∞": r"\infty"}
    | {"θ": r"\theta", "α": r"\alpha", "β": r"\beta", "φ": r"\phi", "ω": r"\omega"}
    | {"λ": r"\lambda"}
)
CONNECTIVE_WORDS = {
    "and": {Locale.EN: "and", Locale.ZH_HANS: "且", Locale.ZH_HANT: "且"},
    "or": {Locale.EN: "or", Locale.ZH_HANS: "或", Locale.ZH_HANT: "或"},
}
SIGNED = (tree.Sum, tree.Negation, tree.PlusMinus)
ATOMS = (tree.Number, tree.Variable, tree.Constant, tree.Absolute, tree.Application)


def format_latex(node: Node, locale: Locale = Locale.EN) -> str:
    """Return LaTeX without delimiters. `locale` selects the words of a `Compound`."""
    match node:
        case tree.Compound(items, connective):
            parts = [format_latex(item, locale) for item in items]
            if connective == "system":
                return r"\begin{cases} " + r" \\ ".join(parts) + r" \end{cases}"
            if connective == "list":
                return r",\quad ".join(parts)
            return rf" \quad\text{{{CONNECTIVE_WORDS[connective][locale]}}}\quad ".join(parts)
        case tree.Relation((first, *others), operators):
            return format_latex(first) + "".join(
                f" {LATEX_SYMBOLS.get(operator, operator)} {format_latex(side)}"
                for operator, side in zip(operators, others, strict=True)
            )
        case tree.Highlight(operand):
            return rf"\hl{{{format_latex(operand, locale)}}}"
        case tree.Number():
            return format_digits(node)
        case tree.MixedNumber(whole, numerator, denominator):
            return rf"{whole}\frac{{{numerator}}}{{{denominator}}}"
        case tree.RecurringDecimal(prefix, period):
            return rf"{prefix}\overline{{{period}}}"
        case tree.Variable() | tree.Constant():
            return LATEX_SYMBOLS.get(node.name, node.name)
        case tree.Point(coordinates):
            return add_brackets(", ".join(map(format_latex, coordinates)))
    return format_operation(node)


def format_operation(node: Node) -> str:
    match node:
        case tree.Sum((first, *others)):
            return format_operand(first, tree.Sum) + "".join(map(format_later_term, others))
        case tree.Negation(operand):
            return "-" + format_operand(operand, *SIGNED)
        case tree.PlusMinus(operand):
            return r"\pm " + format_operand(operand, *SIGNED)
        case tree.Product():
            return format_product(node)
        case tree.Quotient(numerator, denominator):
            return rf"\frac{{{format_latex(numerator)}}}{{{format_latex(denominator)}}}"
        case tree.Division(dividend, divisor):
            right = format_operand(divisor, *SIGNED, tree.Division, tree.Product)
            return rf"{format_operand(dividend, *SIGNED)} \div {right}"
        case tree.Ratio(parts):
            return " : ".join(format_operand(part, tree.Sum) for part in parts)
        case tree.Power(tree.Function(name, argument), tree.Number() as exponent):
            return rf"\{name}^{{{format_latex(exponent)}}}{format_argument(argument)}"
        case tree.Power(base, exponent):
            is_atom = isinstance(unwrap_highlight(base), ATOMS)
            base_latex = format_latex(base) if is_atom else add_brackets(format_latex(base))
            return f"{base_latex}^{{{format_latex(exponent)}}}"
        case tree.Percent(operand):
            return format_operand(operand, *SIGNED) + r"\%"
        case tree.Degrees(operand):
            return format_operand(operand, *SIGNED) + r"^{\circ}"
    return format_function(node)


def format_function(node: Node) -> str:
    match node:
        case tree.Root(radicand, index):
            return rf"\sqrt{'' if index == 2 else f'[{index}]'}{{{format_latex(radicand)}}}"
        case tree.Absolute(operand):
            return rf"\left|{format_latex(operand)}\right|"
        case tree.Logarithm(argument, tree.EULER_NUMBER):
            return rf"\ln{format_argument(argument)}"
        case tree.Logarithm(argument, base):
            subscript = "" if base == tree.TEN else f"_{{{format_latex(base)}}}"
            return rf"\log{subscript}{format_argument(argument)}"
        case tree.Function(name, argument):
            return rf"\{name}{format_argument(argument)}"
        case tree.Application(name, value, order):
            return name + "'" * order + (add_brackets(format_latex(value)) if value else "")
        case tree.Derivative(operand, variable, order):
            power = "" if order == 1 else f"^{{{order}}}"
            denominator = f"{{d{format_latex(variable)}{power}}}"
            if isinstance(operand, tree.Variable) and operand != variable:
                return rf"\frac{{d{power}{format_latex(operand)}}}{denominator}"
            return rf"\frac{{d{power}}}{denominator}{add_brackets(format_latex(operand))}"
        case tree.Integral(integrand, variable, lower, upper):
            limits = (
                f"_{{{format_latex(lower)}}}^{{{format_latex(upper)}}}" if lower and upper else ""
            )
            return rf"\int{limits} {format_operand(integrand, *SIGNED)}\,d{format_latex(variable)}"
    raise TypeError(f"No LaTeX form for {type(node).__name__}")


def format_digits(number: tree.Number) -> str:
    place_count = max(tree.count_decimal_places(number.value) or 0, number.min_decimal_places)
    return f"{Decimal(f'{round(number.value * 10**place_count)}e-{place_count}'):f}"


def unwrap_highlight(node: Node) -> Node:
    return unwrap_highlight(node.operand) if isinstance(node, tree.Highlight) else node


def add_brackets(latex: str) -> str:
    return rf"\left({latex}\right)" if r"\frac" in latex or "(" in latex else f"({latex})"


def format_operand(node: Node, *bracketed_types: type[Node]) -> str:
    latex = format_latex(node)
    return add_brackets(latex) if isinstance(unwrap_highlight(node), bracketed_types) else latex


def format_argument(node: Node) -> str:
    is_bare = isinstance(unwrap_highlight(node), (*ATOMS, tree.Degrees))
    return f" {format_latex(node)}" if is_bare else add_brackets(format_latex(node))


def format_later_term(term: Node) -> str:
    content = unwrap_highlight(term)
    match content:
        case tree.Negation(operand, is_bracketed=False) | tree.PlusMinus(operand):
            sign = "-" if isinstance(content, tree.Negation) else r"\pm"
            magnitude = operand if content is term else tree.Highlight(operand)
            return f" {sign} {format_operand(magnitude, *SIGNED)}"
    return f" + {format_operand(term, *SIGNED)}"


def format_product(product: tree.Product) -> str:
    first, *others = product.factors
    nested = () if product.is_explicit else (tree.Product, tree.Division)
    latex = format_operand(first, *SIGNED, *nested)
    for previous, factor in zip(product.factors, others, strict=False):
        factor_latex = format_operand(factor, *SIGNED, tree.Division, *nested)
        if product.is_explicit or re.match(r"(?:\\hl\{)*(?:\d|\\frac)", factor_latex):
            latex += r" \times "
        elif isinstance(unwrap_highlight(previous), tree.Function | tree.Logarithm):
            latex += " " if isinstance(factor, tree.Function | tree.Logarithm) else r" \cdot "
        elif re.search(r"\\[a-z]+$", latex):
            latex += " "
        latex += factor_latex
    return latex
