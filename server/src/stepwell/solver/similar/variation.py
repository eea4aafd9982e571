"""Ways to change the numbers of a question. Each keeps a different kind of structure."""

import math
from collections.abc import Callable, Sequence
from fractions import Fraction
from functools import cache
from random import Random

from sympy import integer_nthroot, multiplicity

from stepwell.solver import tree
from stepwell.solver.polynomials import expand_polynomial, find_irreducible_factors, is_polynomial
from stepwell.solver.terms import build_term_sum
from stepwell.solver.tree import Node
from stepwell.solver.variants import BLANK, list_blanked, solve_for_blank

ValueMap = Callable[[Fraction], Fraction]
SMALL_PRIMES = (2, 3, 5, 7)
SCALE_FACTORS = (Fraction(2), Fraction(3), Fraction(1, 2), Fraction(1, 3))
CHANGE_PROBABILITIES = (1, 0.7, 0.4)
SHIFT_OFFSETS = (-3, -2, -1, 1, 2, 3)
MAX_ROOT = 9


def map_numbers(node: Node, convert_value: ValueMap, *, includes_exponents: bool = False) -> Node:
    def map_child(child: Node) -> Node:
        return map_numbers(child, convert_value, includes_exponents=includes_exponents)

    match node:
        case tree.Number(value):
            return tree.Number(convert_value(value), node.min_decimal_places)
        case tree.MixedNumber(whole, numerator, denominator):
            return tree.MixedNumber(
                math.ceil(convert_value(Fraction(whole))), numerator, denominator
            )
        case tree.Power(base, exponent):
            is_varied = includes_exponents or tree.get_variables(exponent)
            new_base = base if base == tree.TEN else map_child(base)
            return tree.Power(new_base, map_child(exponent) if is_varied else exponent)
        case tree.Logarithm(argument, tree.TEN):
            return tree.Logarithm(map_child(argument), tree.TEN)
    return tree.map_children(node, map_child)


def choose_nearby(value: Fraction, random: Random) -> Fraction:
    """Keep the size, the decimal places, the trailing zeros, and often a square's squareness."""
    unit = Fraction(1, 10 ** (tree.count_decimal_places(value) or 0))
    while value >= 20 * unit and value % (10 * unit) == 0:
        unit *= 10
    count = int(value / unit)
    root, is_square = integer_nthroot(count, 2)
    if is_square and count > 1 and random.getrandbits(1):
        return unit * random.randint(max(2, root - 4), root + 2) ** 2
    return unit * random.randint(max(2, count // 2), count + count // 3 + 4)


def build_nearby_map(random: Random) -> ValueMap:
    """Equal numbers stay equal, and zero stays zero."""
    probability = random.choice(CHANGE_PROBABILITIES)

    @cache
    def convert_value(value: Fraction) -> Fraction:
        return choose_nearby(value, random) if value and random.random() < probability else value

    return convert_value


def vary_numbers(statements: Sequence[Node], random: Random) -> list[Node]:
    convert_value = build_nearby_map(random)
    return [map_numbers(statement, convert_value) for statement in statements]


def vary_exponents(statements: Sequence[Node], random: Random) -> list[Node]:
    convert_value = build_nearby_map(random)
    return [
        map_numbers(statement, convert_value, includes_exponents=True) for statement in statements
    ]


def vary_factors(statements: Sequence[Node], random: Random) -> list[Node]:
    """Change the numbers in the factors of each polynomial, so that it still factorises."""
    convert_value = build_nearby_map(random)

    def vary_node(node: Node) -> Node:
        if not tree.contains_type(node, tree.Sum):
            return map_numbers(node, convert_value)
        if isinstance(node, tree.Power):
            return tree.Power(vary_node(node.base), node.exponent)
        if not is_expanded_polynomial(node):
            return tree.map_children(node, vary_node)
        factors = map_numbers(find_irreducible_factors(node).build_node(), convert_value)
        return build_term_sum(expand_polynomial(factors))

    return list(map(vary_node, statements))


def is_expanded_polynomial(node: Node) -> bool:
    terms = tree.get_terms(node)
    has_bracket = any(tree.contains_type(term, tree.Sum) for term in terms)
    return is_polynomial(node) and not has_bracket and len(expand_polynomial(node)) == len(terms)


def swap_primes(statements: Sequence[Node], random: Random) -> list[Node]:
    """Exchange two primes in every number, which keeps common factors and perfect powers."""
    first, second = random.sample(SMALL_PRIMES, 2)

    def convert_value(value: Fraction) -> Fraction:
        if value.denominator != 1 or not value:
            return value
        exponent = int(multiplicity(first, int(value)) - multiplicity(second, int(value)))
        return value * Fraction(second, first) ** exponent

    return [map_numbers(statement, convert_value) for statement in statements]


def scale_numbers(statements: Sequence[Node], random: Random) -> list[Node]:
    """Multiply some numbers by one factor, which keeps exact quotients, means and triangles."""
    factor, probability = random.choice(SCALE_FACTORS), random.choice(CHANGE_PROBABILITIES)

    def convert_value(value: Fraction) -> Fraction:
        is_simple = value.denominator % (value * factor).denominator == 0
        return value * factor if is_simple and random.random() < probability else value

    return [map_numbers(statement, convert_value) for statement in statements]


def vary_solution(statements: Sequence[Node], random: Random) -> list[Node]:
    """Choose a whole-number solution, and adjust one number of each relation to fit it."""
    values = {item: random.randint(-MAX_ROOT, MAX_ROOT) for item in tree.get_variables(*statements)}

    def fit_relation(statement: Node) -> Node:
        for number, blanked in list_blanked(statement):
            if isinstance(blanked, tree.Relation):
                value = solve_for_blank(blanked.sides[0], blanked.sides[1], values)
                if value is None or not 1 < value <= 2 * (number.value + MAX_ROOT):
                    continue
                if number.value.denominator % value.denominator == 0:
                    return tree.substitute_nodes(blanked, {BLANK: tree.Number(value)})
        return statement

    return list(map(fit_relation, random.choice([statements, vary_numbers(statements, random)])))


def shift_variables(statements: Sequence[Node], random: Random) -> list[Node]:
    """Replace x by x + k, which keeps shared denominators and false roots."""
    offset = tree.build_number(random.choice(SHIFT_OFFSETS))
    shifts: dict[Node, Node] = {x: tree.Sum((x, offset)) for x in tree.get_variables(*statements)}

    def shift_node(node: Node) -> Node:
        if not tree.get_variables(node) or not is_expanded_polynomial(node):
            return tree.map_children(node, shift_node)
        return build_term_sum(expand_polynomial(tree.substitute_nodes(node, shifts)))

    return [item if item in shifts else shift_node(item) for item in statements]


def add_coefficient(statements: Sequence[Node], random: Random) -> list[Node]:
    """∫ x sin x dx  ->  ∫ 3x sin x dx, for a function that has no number to change."""
    coefficient = tree.build_number(random.choice(SMALL_PRIMES))

    def multiply_function(node: Node) -> Node:
        match node:
            case tree.Integral(integrand, variable, lower, upper):
                return tree.Integral(multiply_function(integrand), variable, lower, upper)
            case tree.Relation((name, function), ("=",)):
                return tree.build_equation(name, multiply_function(function))
            case tree.Quotient(numerator, denominator):
                return tree.Quotient(multiply_function(numerator), denominator)
            case tree.Sum((first, *others)):
                return tree.Sum((multiply_function(first), *others))
            case tree.Application() | tree.Derivative() | tree.Negation():
                return node
        factors = tree.get_factors(node)
        has_coefficient = not tree.get_variables(factors[0])
        return node if has_coefficient else tree.Product((coefficient, *factors))

    return [x if isinstance(x, tree.Variable) else multiply_function(x) for x in statements]


NUMBER_VARIATIONS = (vary_numbers, vary_factors, vary_solution, swap_primes, scale_numbers)
SHAPE_VARIATIONS = (shift_variables, vary_exponents, add_coefficient)
