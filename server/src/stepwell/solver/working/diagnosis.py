"""Names a mistake by making each usual one in the previous line and comparing the results."""

from collections.abc import Callable, Iterator
from contextlib import suppress
from itertools import combinations

from stepwell.solver import tree
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.numeric import are_values_equal, evaluate_numerically
from stepwell.solver.rules.shapes import attach_sign, split_sign
from stepwell.solver.tree import Node, Relation
from stepwell.solver.variants import list_variants
from stepwell.solver.working.clauses import list_comparisons
from stepwell.solver.working.results import ErrorKind
from stepwell.solver.working.values import are_equivalent, list_shared_samples, subtract_sides


def square_each_term(node: Node) -> Iterator[Node]:
    """(a ± b)²  ->  a² ± b²"""
    match node:
        case tree.Power(tree.Sum((first, second)), tree.TWO):
            for is_negative in {False, isinstance(second, tree.Negation)}:
                last = attach_sign(is_negative, tree.Power(second, tree.TWO))
                yield tree.Sum((tree.Power(first, tree.TWO), last))


def multiply_partly(node: Node) -> Iterator[Node]:
    """a(b + c)  ->  ab + c, and -a(b + c)  ->  -ab + ac"""
    is_negative, magnitude = split_sign(node)
    *factors, bracket = tree.get_factors(magnitude)
    if not isinstance(bracket, tree.Sum) or not (factors or is_negative):
        return
    size = tree.build_product(factors)
    multiplier = attach_sign(is_negative, size)
    first, rest = bracket.terms[0], tree.build_sum(bracket.terms[1:])
    yield tree.Sum((tree.Product((multiplier, first)), rest))
    yield tree.Sum((first, tree.Product((multiplier, rest))))
    if is_negative:
        yield tree.Sum((tree.Product((multiplier, first)), tree.Product((size, rest))))
    if isinstance(multiplier, tree.Sum) and len(multiplier.terms) == len(bracket.terms):
        yield tree.build_sum(map(tree.Product, zip(multiplier.terms, bracket.terms, strict=True)))


def add_denominators(node: Node) -> Iterator[Node]:
    """a/b ± c/d  ->  (a ± c)/(b ± d)"""
    terms = tree.get_terms(node)
    for indices in combinations(range(len(terms)), 2):
        others = [term for index, term in enumerate(terms) if index not in indices]
        match [split_sign(terms[index]) for index in indices]:
            case [(is_negative, tree.Quotient(a, b)), (is_subtracted, tree.Quotient(c, d))]:
                top = tree.Sum((attach_sign(is_negative, a), attach_sign(is_subtracted, c)))
                for last in {d, attach_sign(is_subtracted, d)}:
                    yield tree.build_sum([tree.Quotient(top, tree.Sum((b, last))), *others])


FAULTY_RULES: dict[ErrorKind, Callable[[Node], Iterator[Node]]] = {
    ErrorKind.SQUARE_OF_SUM: square_each_term,
    ErrorKind.DENOMINATORS_ADDED: add_denominators,
    ErrorKind.BRACKET_PARTLY_MULTIPLIED: multiply_partly,
}


def find_faulty_rule(previous: Node, written: Node) -> ErrorKind | None:
    for kind, rule in FAULTY_RULES.items():
        if any(is_same_claim(variant, written) for variant in list_variants(previous, rule)):
            return kind
    is_sign_lost = any(is_same_claim(item, written) for item in move_unsigned(previous, written))
    return ErrorKind.SIGN_LOST if is_sign_lost else None


def move_unsigned(previous: Node, written: Node) -> Iterator[Node]:
    """a + b = c  ->  a - b = c, which is a = c + b, for each term b that has left its side."""
    if not isinstance(previous, Relation) or not isinstance(written, Relation):
        return
    has_sum = any(isinstance(side, tree.Sum) for side in previous.sides)
    if set(previous.sides) & set(written.sides) or not (has_sum or tree.ZERO in written.sides):
        return
    for side in previous.sides:
        for term in tree.get_terms(side):
            terms = (tree.negate_term(x) if x is term else x for x in tree.get_terms(side))
            yield tree.substitute_nodes(previous, {side: tree.build_sum(terms)})


def is_same_claim(first: Node, second: Node) -> bool:
    comparisons = list_comparisons(first), list_comparisons(second)
    with suppress(UnsupportedQuestionError):
        if not any(comparisons):
            return are_equivalent(first, second)
        is_same_shape = len(comparisons[0]) == len(comparisons[1])
        return is_same_shape and all(map(are_proportional, *comparisons))
    return False


def is_unbalanced(previous: Node, written: Node) -> bool:
    """True if `written` adds a different constant to each side of `previous`."""
    match list_comparisons(previous), list_comparisons(written):
        case [before], [after] if before.operators == after.operators and tree.get_variables(after):
            changes = list(map(tree.build_difference, after.sides, before.sides))
            if not all(map(is_constant, changes)) or are_equivalent(*changes):
                return False
            is_swapped = are_equivalent(
                subtract_sides(before), tree.Negation(subtract_sides(after))
            )
            is_side_calculation = len(set(after.sides)) > 1 and are_equivalent(*after.sides)
            return not (is_swapped or is_side_calculation)
    return False


def is_constant(node: Node) -> bool:
    values = [evaluate_numerically(node, sample) for sample in list_shared_samples(node)]
    return None not in values and all(are_values_equal(values[0], value) for value in values)


def are_proportional(first: Relation, second: Relation) -> bool:
    ratio = tree.Quotient(subtract_sides(first), subtract_sides(second))
    values = [evaluate_numerically(ratio, sample) for sample in list_shared_samples(ratio)]
    return len(values) > 1 and all(values) and all(are_values_equal(values[0], x) for x in values)
