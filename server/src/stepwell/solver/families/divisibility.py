"""Prime factorisation, highest common factors and lowest common multiples."""

import math
import operator
import re
from collections import Counter
from collections.abc import Sequence
from functools import reduce

import sympy

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.equivalence import check_equivalence
from stepwell.solver.errors import UnsupportedQuestionError, require_check
from stepwell.solver.limits import check_factorizable
from stepwell.solver.polynomials import (
    find_irreducible_factors,
    is_polynomial,
    read_factored_form,
)
from stepwell.solver.question import Question
from stepwell.solver.reading.separators import is_single_list
from stepwell.solver.rules.shapes import (
    attach_sign,
    build_multiplication,
    get_fraction_parts,
    is_fraction,
)
from stepwell.solver.solution import Family, PassedCheck, Phrase, Solution, SolverStep
from stepwell.solver.symbolic import convert_from_sympy, convert_to_sympy
from stepwell.solver.terms import build_power
from stepwell.solver.tree import Node

TASK_CONCEPTS = frozenset({"common_factor", "common_multiple", "common_denominator"})
MAX_LISTED_MULTIPLES = 12
ITEM_LIST = r"[^#]*#( (and )?#)*[^#]*"


def solve_divisibility(question: Question) -> Solution | None:
    items, tasks = question.statements, question.concepts & TASK_CONCEPTS
    if "common_denominator" in tasks and all(map(is_fraction, items)):
        items = tuple(get_fraction_parts(item)[1] for item in items)
    if not all(map(is_polynomial, items)) or not re.fullmatch(ITEM_LIST, question.outline):
        return None
    if len(tasks) == 1 and len(items) > 1 and is_single_list(question.text):
        if "common_factor" in tasks:
            return find_highest_common_factor(items)
        return find_lowest_common_multiple(items, "list_multiples" in question.concepts)
    match items:
        case (tree.Number(value),) if not tasks and value > 1 and value.denominator == 1:
            if question.concepts & {"prime_factors", "factor"}:
                return factor_integer(int(value))
    return None


def count_prime_factors(node: Node) -> Counter[Node]:
    """Count the primes, letters and irreducible brackets of a polynomial, ignoring its sign."""
    factored = find_irreducible_factors(node)
    coefficient = abs(factored.term.coefficient)
    if coefficient == 0 or coefficient.denominator != 1:
        raise UnsupportedQuestionError("Prime factors need a non-zero integer coefficient")
    check_factorizable(int(coefficient))
    primes = sympy.factorint(int(coefficient), multiple=True)
    letters = Counter({base: int(exponent) for base, exponent in factored.term.powers})
    return Counter(map(tree.build_number, primes)) + letters + factored.brackets


def build_index_form(factors: Counter[Node]) -> Node:
    return build_multiplication(*(build_power(*item) for item in factors.items()))


def factor_integer(value: int) -> Solution:
    number = tree.build_number(value)
    factors = count_prime_factors(number)
    result = build_index_form(factors)
    steps = []
    primes = sympy.factorint(value, multiple=True)
    for prime, count in Counter(primes[:-1]).items():
        divisors = [tree.Highlight(tree.build_number(prime))] * count
        quotient = value // prime**count
        product = build_multiplication(*divisors, tree.build_number(quotient))
        formula = tree.build_equation(tree.build_number(value), product)
        steps.append(
            SolverStep("numbers.divide_by_prime", {"prime": prime, "number": value}, formula)
        )
        value = quotient
    if steps:
        formula = tree.build_equation(number, tree.Highlight(result))
        steps.append(SolverStep("numbers.write_prime_product", {"prime": value}, formula))
    else:
        steps.append(SolverStep("numbers.prime_number", {"number": number}, number))
    return Solution(steps, result, check_equivalence(result, number), TopicId.ARITHMETIC)


def combine_factors(items: Sequence[Node], is_multiple: bool) -> tuple[list[SolverStep], Node]:
    counts = [count_prime_factors(item) for item in items]
    forms = zip(items, map(build_index_form, counts), strict=True)
    steps = [
        SolverStep("numbers.split_into_primes", {"number": item}, build_factorization(item, form))
        for item, form in forms
        if item != form
    ]
    product = build_index_form(reduce(operator.or_ if is_multiple else operator.and_, counts))
    result = read_factored_form(product).build_node()
    highlighted = tree.Highlight(result)
    formula = highlighted if product == result else tree.build_equation(product, highlighted)
    message_key = "numbers.take_highest_powers" if is_multiple else "numbers.take_shared_factors"
    return [*steps, SolverStep(message_key, {}, formula)], result


def build_factorization(item: Node, index_form: Node) -> Node:
    is_negative = find_irreducible_factors(item).term.coefficient < 0
    return tree.build_equation(item, tree.Highlight(attach_sign(is_negative, index_form)))


def find_highest_common_factor(items: Sequence[Node]) -> Solution:
    steps, result = combine_factors(items, is_multiple=False)
    check = check_quotients([(item, result) for item in items])
    return Solution(steps, result, check, classify_topic(items))


def find_lowest_common_multiple(items: Sequence[Node], lists_multiples: bool) -> Solution:
    steps, result = combine_factors(items, is_multiple=True)
    if lists_multiples and all(isinstance(item, tree.Number) for item in items):
        steps = list_multiples([int(tree.get_number_value(item) or 1) for item in items]) or steps
    check = check_quotients([(result, item) for item in items])
    return Solution(steps, result, check, classify_topic(items))


def list_multiples(values: list[int]) -> list[SolverStep]:
    """Return no steps if a list would be too long to read."""
    multiple = math.lcm(*values)
    if multiple > MAX_LISTED_MULTIPLES * min(values):
        return []
    result = tree.Highlight(tree.build_number(multiple))
    steps = []
    for value in values:
        row = tree.Compound(
            (*map(tree.build_number, range(value, multiple, value)), result), "list"
        )
        steps.append(SolverStep("numbers.list_multiples", {"number": value}, row))
    return [*steps, SolverStep("numbers.first_shared_multiple", {"number": multiple}, result)]


def check_quotients(divisions: list[tuple[Node, Node]]) -> PassedCheck:
    """Exact divisions prove a common factor or multiple; coprime quotients prove it is extreme."""
    quotients = [sympy.cancel(convert_to_sympy(tree.Division(*pair))) for pair in divisions]
    are_exact = all(sympy.denom(sympy.together(quotient)) == 1 for quotient in quotients)
    require_check(are_exact and abs(sympy.gcd_list(quotients)) == 1, "divisibility")
    formulas = [
        tree.build_equation(tree.Division(*pair), convert_from_sympy(quotient))
        for pair, quotient in zip(divisions, quotients, strict=True)
    ]
    return PassedCheck(Phrase("checks.coprime_quotients"), formulas)


def classify_topic(items: Sequence[Node]) -> TopicId:
    return TopicId.FACTORING if tree.get_variables(*items) else TopicId.ARITHMETIC


DIVISIBILITY_FAMILY = Family(
    TASK_CONCEPTS
    | {
        "prime_factors",
        "factor",
        "list_multiples",
        "number",
        "fraction",
        "calculate",
        "convert",
        "index_form",
    },
    solve_divisibility,
)
