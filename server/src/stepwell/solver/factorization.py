"""Step-by-step factorisation of a polynomial."""

from collections.abc import Callable, Sequence
from fractions import Fraction
from functools import partial

from stepwell.solver import tree
from stepwell.solver.polynomials import read_factored_form
from stepwell.solver.rewriting import Derivation, Move, Moves, Rule, apply_moves, apply_rules
from stepwell.solver.rules import factoring, trinomials
from stepwell.solver.rules.rational import simplify_polynomial
from stepwell.solver.rules.trial_and_error import factor_by_trial
from stepwell.solver.simplification import simplify_expression
from stepwell.solver.terms import Term, add_like_terms, build_multiple, build_term, read_terms
from stepwell.solver.tree import Node

SUBSTITUTION_LETTERS = "uvwtszyx"
MAX_SUBSTITUTION_COUNT = 2


def build_rule(rewrite: Callable[[list[Term]], Moves]) -> Rule:
    """Adapt a rule on a list of non-zero, unlike terms to `Sum` nodes."""

    def rewrite_sum(node: tree.Sum) -> Moves:
        terms = read_terms(node.terms) or []
        term_count = sum(total.coefficient != 0 for total in add_like_terms(terms))
        return rewrite(terms) if term_count == len(node.terms) else None

    return tree.Sum, rewrite_sum


COMMON_FACTOR_RULES = [(tree.Sum, simplify_polynomial), build_rule(factoring.extract_common_factor)]
OPENING_RULES = [
    (tree.Sum, simplify_polynomial),
    build_rule(trinomials.group_perfect_square),
    build_rule(factoring.order_terms),
    build_rule(factoring.extract_common_factor),
]
PATTERN_RULES = [
    build_rule(factoring.factor_difference_of_squares),
    build_rule(factoring.factor_cubes),
    build_rule(trinomials.factor_perfect_square),
    build_rule(factoring.extract_fractional_factor),
    build_rule(factoring.factor_by_grouping),
    build_rule(trinomials.factor_trinomial),
    build_rule(factoring.apply_factor_theorem),
]
FACTORING_RULES = [*OPENING_RULES, *PATTERN_RULES]
TRIAL_RULES = [*OPENING_RULES, build_rule(factor_by_trial), *PATTERN_RULES]


def factor_expression(node: Node, rules: Sequence[Rule] = FACTORING_RULES) -> Derivation:
    """Factorise as far as school methods reach. The result may still be reducible."""
    factor_sums = partial(apply_rules, rules=rules)
    if moves := factoring.extract_common_bracket(node):
        derivation = apply_moves(node, moves)
    elif isinstance(node, tree.Sum) and read_terms(node.terms) is None:
        sums = (item for item in tree.walk_tree(node) if isinstance(item, tree.Sum))
        _, *brackets = dict.fromkeys(sums)
        derivation = factor_by_substitution(node, brackets, rules) or simplify_expression(node)
    else:
        derivation = Derivation([], node)
    return derivation.extend(factor_sums).extend(collect_factors)


def factor_quadratic_form(node: Node, rules: Sequence[Rule]) -> Derivation:
    """x⁴ - 5x² + 4  ->  (x²)² - 5x² + 4  ->  (u - 4)(u - 1)  ->  (x² - 4)(x² - 1)"""
    unchanged = Derivation([], node)
    terms = read_terms(tree.get_terms(node)) or []
    if not trinomials.is_quadratic_trinomial(terms) or terms[2].powers:
        return unchanged
    if not isinstance(power := build_term(Term(Fraction(1), terms[1].powers)), tree.Power):
        return unchanged
    parts = [tree.Power(power, tree.TWO), power]
    multiples = map(build_multiple, (Term(term.coefficient) for term in terms), parts)
    rewritten = tree.Sum((*multiples, build_term(terms[2])))
    return factor_by_substitution(rewritten, [power], rules) or unchanged


def factor_by_substitution(
    node: Node, parts: Sequence[Node], rules: Sequence[Rule]
) -> Derivation | None:
    """Replace each of `parts` with a letter, factorise, and restore the parts."""
    if not 0 < len(parts) <= MAX_SUBSTITUTION_COUNT:
        return None
    used = tree.get_variables(node)
    unused = (letter for letter in map(tree.Variable, SUBSTITUTION_LETTERS) if letter not in used)
    pairs = list(zip(unused, parts, strict=False))
    arguments = {"working": tuple(tree.build_equation(*pair) for pair in pairs)}
    short = tree.highlight_substitution(node, {item: letter for letter, item in pairs})
    derivation = apply_moves(node, [Move("factoring.substitute", short, arguments)])
    derivation = derivation.extend(partial(apply_rules, rules=rules))
    if read_factored_form(derivation.result).brackets.total() < 2:
        return None
    restored = tree.highlight_substitution(derivation.result, dict(pairs))
    moves = [Move("factoring.substitute_back", restored, arguments)]
    return derivation.extend(partial(apply_moves, moves=moves))


def collect_factors(node: Node) -> Derivation:
    """2(x + 1)·3(x + 1)  ->  6(x + 1)²"""
    result = read_factored_form(node).build_node()
    return apply_moves(
        node, None if result == node else [Move("factoring.collect_factors", result)]
    )
