"""Laws of indices for a single power, and for powers that `Term` cannot represent."""

from stepwell.solver import tree
from stepwell.solver.limits import check_magnitude
from stepwell.solver.rewriting import Move, Moves
from stepwell.solver.rules.shapes import (
    attach_sign,
    build_multiplication,
    flatten_factors,
    get_fraction_parts,
    get_power_parts,
    is_fraction,
    split_sign,
)
from stepwell.solver.terms import (
    Term,
    build_power,
    build_term,
    find_exact_root,
    is_decimal_number,
    read_term,
)
from stepwell.solver.tree import Node

MAX_WRITTEN_FACTOR_COUNT = 5


def remove_trivial_exponent(node: tree.Power) -> Moves:
    """a^0  ->  1 for a ≠ 0, and a^1  ->  a"""
    if node.exponent == tree.ONE:
        return [Move("powers.first_power", node.base)]
    if node.exponent == tree.ZERO and tree.get_number_value(node.base) != 0:
        return [Move("powers.zero_exponent", tree.ONE)]
    return None


def combine_same_base(node: tree.Product | tree.Quotient | tree.Division) -> Moves:
    """a^m × a^n  ->  a^(m + n), and a^m/a^n  ->  a^(m - n), for numeric a or symbolic m, n"""
    operands = tree.get_children(node)
    bases, exponents = zip(*map(get_power_parts, operands), strict=True)
    if len(set(bases)) > 1 or set(exponents) == {tree.ONE}:
        return None
    if not tree.get_number_value(bases[0]) and not tree.get_variables(*exponents):
        return None
    if isinstance(node, tree.Product):
        return [Move("powers.add_exponents", tree.Power(bases[0], tree.Sum(exponents)))]
    difference = tree.Sum((exponents[0], tree.Negation(exponents[1])))
    return [Move("powers.subtract_exponents", tree.Power(bases[0], difference))]


def multiply_exponents(node: tree.Power) -> Moves:
    """(a^m)^n  ->  a^(mn)"""
    if not isinstance(node.base, tree.Power):
        return None
    base = node.base.base
    product = build_multiplication(node.base.exponent, node.exponent)
    outer_exponent = tree.get_number_value(node.exponent)
    is_integer_power = outer_exponent is not None and outer_exponent.denominator == 1
    if not is_integer_power and not isinstance(base, tree.Variable | tree.Number | tree.Constant):
        return None
    exponent = build_term(term) if (term := read_term(product)) else product
    result = base if exponent == tree.ONE else tree.Power(base, exponent)
    working = tree.build_equation(node, tree.Power(base, product), result)
    return [Move("powers.multiply_exponents", result, {"working": working})]


def invert_numeric_base(node: tree.Power) -> Moves:
    """a^-n  ->  1/a^n, for a number a"""
    return None if tree.get_variables(node.base) else invert_base(node)


def invert_base(node: tree.Power) -> Moves:
    """a^-n  ->  1/a^n, and (a/b)^-n  ->  (b/a)^n"""
    exponent = tree.get_number_value(node.exponent)
    if exponent is None or exponent >= 0:
        return None
    if not is_fraction(node.base):
        reciprocal = tree.Quotient(tree.ONE, build_power(node.base, -exponent))
        return [Move("powers.negative_exponent", reciprocal)]
    is_negative, magnitude = split_sign(node.base)
    numerator, denominator = get_fraction_parts(magnitude)
    inverted = denominator if numerator == tree.ONE else tree.Quotient(denominator, numerator)
    return [
        Move("powers.invert_fraction", build_power(attach_sign(is_negative, inverted), -exponent))
    ]


def evaluate_power(node: tree.Power) -> Moves:
    """a^n  ->  a × … × a"""
    base, exponent = map(tree.get_number_value, (node.base, node.exponent))
    if base is None or exponent is None or exponent.denominator != 1 or exponent < 1:
        return None
    check_magnitude(node)
    result = tree.build_number(base ** int(exponent), as_decimal=is_decimal_number(node.base))
    if exponent > MAX_WRITTEN_FACTOR_COUNT:
        return [Move("powers.evaluate", result)]
    working = tree.build_equation(node, build_multiplication(*[node.base] * int(exponent)), result)
    return [Move("powers.evaluate", result, {"working": working})]


def convert_fractional_exponent(node: tree.Power) -> Moves:
    """a^(m/n)  ->  (ⁿ√a)^m, for a number a"""
    base, exponent = read_term(node.base), tree.get_number_value(node.exponent)
    if base is None or base.powers or exponent is None or exponent.denominator == 1:
        return None
    power, index = exponent.as_integer_ratio()
    check_magnitude(tree.Root(node.base, index))
    if base.coefficient < 0 or find_exact_root(base, index):
        return [Move("powers.write_as_root", build_power(tree.Root(node.base, index), power))]
    return [Move("powers.write_as_root", tree.Root(build_power(node.base, power), index))]


def convert_typed_root(node: tree.Power) -> Moves:
    """(ax^m)^(1/n)  ->  ⁿ√(ax^m), for a surd, or for n > 3, which has no keyboard symbol"""
    base, exponent = read_term(node.base), tree.get_number_value(node.exponent)
    if base is None or not base.powers or isinstance(node.base, tree.Variable) or not exponent:
        return None
    index = exponent.denominator
    if exponent.numerator != 1 or (index <= 3 and find_exact_root(Term(base.coefficient), index)):
        return None
    if any(power.denominator != 1 for _, power in base.powers):
        return None
    return [Move("powers.write_as_root", tree.Root(node.base, index))]


def distribute_exponent(node: tree.Power) -> Moves:
    """(ab)^n  ->  a^n b^n, and (a/b)^n  ->  a^n/b^n"""

    def raise_factors(product: Node) -> Node:
        first, *others = flatten_factors(product)
        is_negated_letter = isinstance(first, tree.Negation) and not tree.get_number_value(first)
        leading = (
            [tree.Negation(tree.ONE), tree.negate_term(first)] if is_negated_letter else [first]
        )
        factors = (factor for factor in (*leading, *others) if factor != tree.ONE)
        return tree.build_product(tree.Power(factor, node.exponent) for factor in factors)

    if tree.get_number_value(node.base) is not None:
        return None
    if is_fraction(node.base):
        result = tree.Quotient(*map(raise_factors, get_fraction_parts(node.base)))
        return invert_base(node) or [Move("powers.raise_fraction", result)]
    if isinstance(node.base, tree.Product | tree.Negation):
        return [Move("powers.raise_product", raise_factors(node.base))]
    return None
