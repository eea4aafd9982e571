"""Rules for equations with the unknown in an exponent."""

import sympy

from stepwell.solver import tree
from stepwell.solver.equations import terms
from stepwell.solver.equations.engine import Context, Rewrite, rewrite_as_cases, rewrite_sides
from stepwell.solver.equations.structure import has_variable, orient_sides
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Node, Relation


def as_exponential(node: Node, context: Context) -> tree.Power | None:
    """Return `node` if its exponent has the unknown and its base is a positive number, not 1."""
    if not isinstance(node, tree.Power) or not has_variable(node.exponent, context.variable):
        return None
    base = convert_to_sympy(node.base)
    return node if base.is_positive and base != 1 else None


def equate_exponents(equation: Relation, context: Context) -> Rewrite | None:
    """b^A = b^B  ->  A = B"""
    if not any(as_exponential(side, context) for side in equation.sides):
        return None
    match equation.sides:
        case (tree.Power(base, left), tree.Power(other_base, right)) if base == other_base:
            return rewrite_sides("exponential.equate_exponents", equation, (left, right), base=base)
    return None


def write_with_same_base(equation: Relation, context: Context) -> Rewrite | None:
    """4^x = 8  ->  2^(2x) = 2^3"""
    powers = (as_exponential(node, context) for node in tree.walk_tree(equation))
    power = next(filter(None, powers), None)
    if power is None:
        return None
    stated_base = convert_to_sympy(power.base)
    for base in (stated_base, find_smallest_base(stated_base)):
        exponents = [find_exponent(side, base) for side in equation.sides]
        is_whole = all(sympy.denom(sympy.together(exponent)) == 1 for exponent in exponents)
        if sympy.nan not in exponents and (is_whole or base == find_smallest_base(base)):
            base_node = power.base if base == stated_base else terms.build_value(base)
            sides = [
                tree.Power(base_node, terms.build_polynomial(value, as_decimal=context.as_decimal))
                for value in exponents
            ]
            return rewrite_sides(
                "exponential.write_with_same_base", equation, sides, base=base_node
            )
    return None


def find_smallest_base(base: sympy.Expr) -> sympy.Expr:
    """Return the smallest number above 1 of which `base` is a whole power: 2 for 8 or 1/4."""
    if not base.is_Rational:
        return base
    root = base ** sympy.Rational(1, sympy.igcd(0, *sympy.factorrat(base).values()))
    return max(root, 1 / root)


def find_exponent(node: Node, base: sympy.Expr) -> sympy.Expr:
    """Return k such that `node` is `base`^k by the laws of indices, or nan if there is none."""
    match node:
        case tree.Power(inner, exponent):
            return find_exponent(inner, base) * convert_to_sympy(exponent)
        case tree.Root(radicand, index):
            return find_exponent(radicand, base) / index
        case tree.Product(factors):
            return sympy.Add(*(find_exponent(factor, base) for factor in factors))
        case tree.Quotient(top, bottom) | tree.Division(top, bottom):
            return find_exponent(top, base) - find_exponent(bottom, base)
    value = convert_to_sympy(node)
    if value in (1, base):
        return sympy.Integer(value == base)
    if not (value.is_Rational and base.is_Rational and value > 0):
        return sympy.nan
    prime, multiplicity = next(iter(sympy.factorrat(base).items()))
    ratio = sympy.Rational(sympy.factorrat(value).get(prime, 0), multiplicity)
    return ratio if base**ratio == value else sympy.nan


def take_logarithms(equation: Relation, context: Context) -> Rewrite | None:
    """b^A = k  ->  A ln b = ln k  ->  A = ln k / ln b"""
    side, other = orient_sides(equation, lambda node: bool(as_exponential(node, context)))
    power, other_power = as_exponential(side, context), as_exponential(other, context)
    if power is None or (has_variable(other, context.variable) and other_power is None):
        return None
    if convert_to_sympy(other).is_nonpositive:
        return rewrite_as_cases("exponential.always_positive", [], power=power, value=other)
    base = tree.TEN if power.base == tree.TEN else tree.EULER_NUMBER
    right = bring_down_exponent(other_power, base) if other_power else tree.Logarithm(other, base)
    left = bring_down_exponent(power, base)
    calculation = tree.build_equation(tree.Logarithm(power, base), left)
    taking = rewrite_sides(
        "exponential.take_logarithms", equation, (left, right), calculation=calculation
    )
    if other_power or power.base == base:
        return taking
    divisor = tree.Logarithm(power.base, base)
    case = tree.build_equation(power.exponent, tree.Highlight(tree.Quotient(right, divisor)))
    dividing = rewrite_as_cases("exponential.divide_by_logarithm", [case], divisor=divisor)
    return Rewrite([*taking.steps, *dividing.steps], dividing.cases)


def bring_down_exponent(power: tree.Power, base: Node) -> Node:
    if power.base == base:
        return power.exponent
    coefficient, core = terms.split_coefficient(power.exponent)
    return terms.build_term(
        coefficient, terms.multiply_nodes(core, tree.Logarithm(power.base, base))
    )
