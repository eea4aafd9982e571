"""Collecting like terms."""

from stepwell.solver import tree
from stepwell.solver.rewriting import Move, Moves
from stepwell.solver.terms import add_like_terms, build_term, read_terms
from stepwell.solver.tree import Node


def collect_like_terms(node: tree.Sum) -> Moves:
    """ax + b + cx  ->  (a + c)x + b"""
    if (terms := read_terms(node.terms)) is None:
        return None
    totals = add_like_terms(terms)
    written_terms = list(zip(terms, node.terms, strict=True))
    if len(totals) == len(terms):
        result = tree.build_sum(item for term, item in written_terms if term.coefficient)
        return None if result == node else [Move("polynomials.drop_zero", result)]
    grouped: list[Node] = []
    combined: list[Node] = []
    working = []
    for total in totals:
        group = [item for term, item in written_terms if term.powers == total.powers]
        if len(group) > 1:
            working.append(tree.build_equation(tree.build_sum(group), build_term(total)))
        grouped.append(tree.Highlight(tree.build_sum(group)) if len(group) > 1 else group[0])
        if total.coefficient:
            combined.append(tree.Highlight(build_term(total)) if len(group) > 1 else group[0])
    combine = Move("polynomials.combine", tree.build_sum(combined), {"working": tuple(working)})
    if len(working) == 1:
        return [combine]
    return [Move("polynomials.group_like_terms", tree.build_sum(grouped)), combine]
