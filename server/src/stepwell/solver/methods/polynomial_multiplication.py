"""FOIL and the vertical method, for a question that names them."""

from functools import partial

from stepwell.solver import tree
from stepwell.solver.drawing.area_model import draw_expansion
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.printing import format_later_term, format_latex
from stepwell.solver.rewriting import Derivation, Move, apply_moves
from stepwell.solver.rules.brackets import evaluate_products
from stepwell.solver.rules.shapes import build_multiplication
from stepwell.solver.simplification import simplify_expression
from stepwell.solver.solution import SolverStep
from stepwell.solver.terms import (
    Powers,
    Term,
    add_like_terms,
    build_term,
    build_term_sum,
    merge_roots,
    read_terms,
)
from stepwell.solver.tree import Node

FOIL_PRODUCT_NAMES = ("first", "outer", "inner", "last")


def read_two_brackets(node: Node) -> tuple[list[Term], list[Term]]:
    match node:
        case tree.Power(base, tree.TWO):
            return read_two_brackets(tree.Product((base, base)))
        case tree.Product((tree.Sum(first), tree.Sum(second))):
            if (left := read_terms(first)) and (right := read_terms(second)):
                return left, right
    raise UnsupportedQuestionError("The named method needs a product of two brackets")


def multiply_by_foil(node: Node) -> Derivation:
    """(a + b)(c + d)  ->  ac + ad + bc + bd"""
    left, right = read_two_brackets(node)
    pairs = [(first, second) for first in left for second in right]
    if len(pairs) != len(FOIL_PRODUCT_NAMES):
        raise UnsupportedQuestionError("FOIL needs two binomials")
    products = tree.Sum(tuple(build_multiplication(*map(build_term, pair)) for pair in pairs))
    arguments = dict(zip(FOIL_PRODUCT_NAMES, products.terms, strict=True))
    moves = [
        Move("polynomials.use_foil", products, arguments, partial(draw_expansion, left, right)),
        evaluate_products(products, [[first * second] for first, second in pairs]),
    ]
    return apply_moves(node, moves).extend(simplify_expression)


def multiply_vertically(node: Node) -> Derivation:
    """Multiply the longer bracket by each term of the other, last first, and add the rows."""
    top, bottom = sorted(read_two_brackets(node), key=len, reverse=True)
    steps, rows = [], []
    for multiplier in reversed(bottom):
        row = add_like_terms(merge_roots(multiplier * term) for term in top)
        arguments = {"top": build_term_sum(top), "multiplier": build_term(multiplier)}
        product = build_multiplication(*arguments.values())
        formula = tree.build_equation(product, tree.Highlight(build_term_sum(row)))
        steps.append(SolverStep("written.multiply_row", arguments, formula))
        rows.append(row)
    totals = add_like_terms(term for row in rows for term in row)
    result = build_term_sum(totals)
    steps.append(SolverStep("written.add_rows", {"total": result}, format_columns(rows, totals)))
    return Derivation(steps, result).extend(simplify_expression)


def format_columns(rows: list[list[Term]], totals: list[Term]) -> str:
    columns = [term.powers for term in totals]
    body = r" \\ ".join(format_row(row, columns) for row in rows)
    footer = format_row(totals, columns)
    return rf"\begin{{array}}{{{'r' * len(columns)}}} {body} \\ \hline {footer} \end{{array}}"


def format_row(terms: list[Term], columns: list[Powers]) -> str:
    nodes = {term.powers: build_term(term) for term in terms if term.coefficient}
    cells: list[str] = []
    for column in columns:
        format_term = format_later_term if any(cells) else format_latex
        cells.append(format_term(nodes[column]) if column in nodes else "")
    return " & ".join(cells)


MULTIPLICATION_METHODS = {"foil": multiply_by_foil, "vertical_method": multiply_vertically}
