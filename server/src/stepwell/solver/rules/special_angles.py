"""Exact trigonometric values."""

import sympy

from stepwell.solver import tree
from stepwell.solver.rewriting import Move, Moves
from stepwell.solver.symbolic import convert_from_sympy, convert_to_sympy


def evaluate_special_angle(node: tree.Function) -> Moves:
    """sin 30°  ->  1/2, for multiples of 30° and 45°"""
    if node.name not in ("sin", "cos", "tan") or tree.get_variables(node):
        return None
    degrees = convert_to_sympy(node.argument) * 180 / sympy.pi
    if not degrees.is_Integer or (degrees % 30 != 0 and degrees % 45 != 0):
        return None
    value = convert_to_sympy(node)
    return (
        [Move("arithmetic.special_angle", convert_from_sympy(value))] if value.is_finite else None
    )
