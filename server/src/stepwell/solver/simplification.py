"""Step-by-step evaluation, expansion and simplification of an expression."""

from collections.abc import Collection
from functools import partial

from stepwell.solver import tree
from stepwell.solver.rewriting import Derivation, Rule, apply_rules
from stepwell.solver.rules import (
    arithmetic,
    brackets,
    denominators,
    fractions,
    like_terms,
    logarithms,
    monomials,
    powers,
    radicals,
    special_angles,
)
from stepwell.solver.tree import Division, Negation, Node, Power, Product, Quotient, Root, Sum


def build_rules(positive_variables: Collection[Node] = ()) -> list[Rule]:
    """Return the rules by priority. A rule may assume that no earlier rule matches its operands."""
    return [
        (tree.MixedNumber, fractions.convert_mixed_number),
        (Product, arithmetic.convert_percentage),
        (tree.Absolute, arithmetic.evaluate_absolute_value),
        (tree.Function, special_angles.evaluate_special_angle),
        (Power, logarithms.undo_logarithm),
        (tree.Logarithm, logarithms.evaluate_logarithm),
        # Powers and roots of numbers
        ((Product, Quotient, Division), powers.combine_same_base),
        (Power, powers.remove_trivial_exponent),
        (Power, powers.multiply_exponents),
        (Root, radicals.extract_imaginary_unit),
        ((Negation, Product, Power), monomials.reduce_imaginary_power),
        (Power, powers.invert_numeric_base),
        (Power, powers.convert_fractional_exponent),
        (Root, radicals.evaluate_root),
        (Power, powers.evaluate_power),
        (Power, radicals.raise_root),
        (Root, radicals.cancel_root_of_bracket),
        # Multiplication and division
        ((Sum, Product, Division), fractions.unify_notation),
        ((Negation, Division, Quotient), arithmetic.divide_numbers),
        ((Negation, Product), arithmetic.multiply_numbers),
        ((Negation, Product), fractions.multiply_fractions),
        ((Negation, Product), monomials.multiply_terms),
        (Quotient, fractions.rewrite_complex_fraction),
        ((Negation, Division), fractions.multiply_by_reciprocal),
        # Fractions are added before they are reduced, which would undo a common denominator.
        ((Sum, Negation), arithmetic.simplify_signs),
        (Sum, fractions.add_numeric_fractions),
        (Quotient, fractions.reduce_fraction),
        (Quotient, radicals.divide_roots),
        (Quotient, monomials.divide_terms),
        (Power, powers.distribute_exponent),
        (Division, fractions.write_division_as_fraction),
        # Surds
        (Root, radicals.split_root_of_fraction),
        (Root, partial(radicals.extract_perfect_power, positive_variables=positive_variables)),
        (
            Quotient,
            partial(denominators.rationalize_single_term, positive_variables=positive_variables),
        ),
        (Quotient, denominators.multiply_by_conjugate),
        # Brackets and sums
        (Power, brackets.expand_power),
        (Product, brackets.multiply_brackets),
        ((Negation, Product), brackets.distribute_term),
        ((Sum, Negation), brackets.remove_brackets),
        (Quotient, denominators.cancel_common_factor),
        (Product, monomials.normalize_product),
        (Sum, arithmetic.add_numbers),
        (Sum, fractions.add_algebraic_fractions),
        (Sum, like_terms.collect_like_terms),
        ((Product, Power), monomials.make_exponents_positive),
    ]


def simplify_expression(node: Node, positive_variables: Collection[Node] = ()) -> Derivation:
    """Calculate, expand and collect terms in an expression or in each side of a relation."""
    return apply_rules(node, build_rules(positive_variables))
