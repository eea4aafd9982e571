"""Every step of every rule keeps the value, on the catalogue's examples with seeded numbers."""

import random
import re

import pytest

from stepwell.solver import tree
from stepwell.solver.assumptions import find_positive_variables
from stepwell.solver.catalog import get_rule_example, load_catalogs
from stepwell.solver.dispatch import dispatch_question
from stepwell.solver.equivalence import check_equivalence
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.factorization import factor_expression
from stepwell.solver.linear_text import format_text
from stepwell.solver.polynomials import expand_polynomial, read_factored_form
from stepwell.solver.question import parse_maths, read_question
from stepwell.solver.terms import build_term_sum

CATALOG_NAMES = [
    *("arithmetic", "fractions", "powers", "radicals", "polynomials", "logarithms", "factoring"),
    *("rational", "written", "numbers"),
]
RULE_KEYS = [f"{name}.{rule}" for name in CATALOG_NAMES for rule in load_catalogs()[name]["rules"]]
# The formulas of these steps are side calculations, not forms of the question.
SIDE_CALCULATION = re.compile(
    r"written\.|numbers\.(fraction_as|take|first)|polynomials\.substitute"
)
VARIANT_COUNT = 8
EXPRESSION_COUNT = 60
OPERATIONS = ["({}) + ({})", "({}) - ({})", "({})({})", "({})/({})", "({}) ÷ ({})", "({})^2"]


def are_equivalent(first, second, positive_variables):
    try:
        check_equivalence(first, second, positive_variables)
    except UnsupportedQuestionError:
        return False
    return True


def list_equalities(question, solution):
    """Yield each pair of expressions that the steps state to be equal."""
    is_rewrite = not any(SIDE_CALCULATION.match(step.message_key) for step in solution.steps)
    for step in solution.steps:
        arguments = step.message_arguments.values()
        items = [
            item for value in arguments for item in (value if type(value) is tuple else [value])
        ]
        for item in (step.formula, *items):
            is_equation = isinstance(item, tree.Relation) and set(item.operators) == {"="}
            if is_equation and not isinstance(item.sides[0], tree.Variable):
                yield from ((item.sides[0], side) for side in item.sides[1:])
        is_expression = is_rewrite and not isinstance(step.formula, tree.Relation | tree.Compound)
        if is_expression and tree.get_variables(step.formula, question) == tree.get_variables(
            question
        ):
            yield question, step.formula


def find_false_equalities(text):
    """Return None if `text` is declined or has no value."""
    try:
        question = read_question(text)
        solution = dispatch_question(question)
    except UnsupportedQuestionError as error:
        return [text] if "failed" in str(error) else None
    if not isinstance(solution.final_answer, tree.Node):
        return None
    expression = question.statements[0]
    return [
        format_text(tree.remove_highlights(tree.build_equation(*pair)))
        for pair in list_equalities(expression, solution)
        if not are_equivalent(*pair, find_positive_variables(expression))
    ]


@pytest.mark.parametrize("rule_key", RULE_KEYS)
def test_rule_keeps_the_value(rule_key):
    generator = random.Random(rule_key)
    example = get_rule_example(rule_key)

    def vary_number(match):
        return str(int(match[0]) * generator.choice([1, 1, 2, 3, 4, 8, 9]))

    variants = [re.sub(r"(?<![\^\d])\d+", vary_number, example) for _ in range(VARIANT_COUNT)]

    assert list(filter(None, map(find_false_equalities, [example, *variants]))) == []


def generate_expression(generator, operands, depth):
    if depth == 0:
        return generator.choice(operands).format(generator.randint(1, 12), generator.randint(2, 9))
    left, right = (generate_expression(generator, operands, depth - 1) for _ in range(2))
    return generator.choice(OPERATIONS).format(left, right)


@pytest.mark.parametrize(
    "operands",
    [
        ["{}", "-{}", "{}.{}", "{}/{}"],
        ["{}", "{}x", "x^{1}", "{}y^-{}"],
        ["x", "x + {}", "{} - x"],
        ["{}", "sqrt({})", "{}sqrt({})"],
        ["{}", "{}i", "{} - {}i"],
    ],
    ids=["numbers", "monomials", "polynomials", "surds", "complex"],
)
def test_rules_keep_the_value_in_combination(operands):
    generator = random.Random(1)
    texts = [generate_expression(generator, operands, 2) for _ in range(EXPRESSION_COUNT)]

    results = [find_false_equalities(f"Simplify {text}") for text in texts]

    assert list(filter(None, results)) == []
    assert results.count(None) < EXPRESSION_COUNT / 10


@pytest.mark.parametrize("seed", range(30))
def test_product_of_three_linear_factors_is_factorised_completely(seed):
    generator = random.Random(seed)
    constants = [*range(-6, 0), *range(1, 7)]
    text = "".join(
        f"({generator.randint(1, 3)}x + {generator.choice(constants)})" for _ in range(3)
    )
    terms = expand_polynomial(parse_maths(text))

    result = factor_expression(build_term_sum(terms)).result

    assert (read_factored_form(result).brackets.total(), expand_polynomial(result)) == (3, terms)
