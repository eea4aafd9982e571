"""Seeded tests that every rewrite of an equation or an inequality keeps its solutions."""

import random
import re
from fractions import Fraction
from itertools import pairwise

import pytest
import sympy

from stepwell.solver.equations.engine import Context, Method, reduce_cases
from stepwell.solver.equations.structure import has_decimals
from stepwell.solver.equations.truth import evaluate_real, is_satisfied
from stepwell.solver.inequalities.strategy import advance_inequality
from stepwell.solver.numeric import CONTEXT
from stepwell.solver.question import parse_maths
from stepwell.solver.symbolic import convert_to_sympy
from stepwell.solver.tree import Variable, get_variables

X = Variable("x")
CASE_COUNT = 6
GRID = [Fraction(count, 2) for count in range(-18, 19, 3)]
# These may add roots, which the solver then rejects; they must still lose none.
WIDENING_RULE_KEYS = {
    "equations.cross_multiply",
    "equations.multiply_by_denominator",
    "equations.raise_to_power",
    "equations.split_absolute_value",
    "exponential.combine_logarithms",
    "exponential.convert_to_exponential",
    "exponential.equate_arguments",
}
# In a template, # is a digit, ± is a sign and ~ is an inequality operator.
TEMPLATES = [
    ("#(x ± #) ± #x = #x ± #", None),
    ("(x ± #) + (#x ± #) = #^2", None),
    ("(#x ± #)/# ± x/# = #", None),
    ("2(x ± #) = 2x ± #", None),
    ("0.#x ± #.# = 0.##", Method.CLEARING_DECIMALS),
    ("#x^2 ± #x = #", None),
    ("# ± #x = x^2", None),
    ("x^2 = #x", Method.FACTORING),
    ("(x ± #)(#x ± #) + 1 = 1", Method.FACTORING),
    ("#(x ± #)^2 = 0", None),
    ("#(#x ± #)^2 ± # = #", Method.SQUARE_ROOT),
    ("#x^2 ± # = #x", Method.COMPLETING_THE_SQUARE),
    ("x(x ± #)/# = #", Method.QUADRATIC_FORMULA),
    ("(x^2 ± #)(x ± #) + x = x", None),
    ("(x^2 ± #)(x^2 ± #) + 1 = 1", None),
    ("#|#x ± #| ± # = #", None),
    ("|x ± #| = #x ± #", None),
    ("|#x ± #| = 0", None),
    ("#/(x ± #) = #/(#x)", None),
    ("#/(x - 2) ± #/(x + 2) = #/(x^2 - 4)", None),
    ("sqrt(#x ± #) ± # = x", None),
    ("sqrt(x ± #) ± sqrt(x) = #", None),
    ("4^(x ± #) = 8^(#x)", None),
    ("# * 3^(#x) ± # = #", None),
    ("log_2(x ± #) + 1 = log_2(#x) + #", None),
    ("ln(x ± #) + ln(x) = ln(#)", None),
    ("# ± #x ~ #(x ± #)", None),
    ("-# < # ± #x ≤ #", None),
    ("x ± # < #x ± # < 1#", None),
    ("# ± #|#x ± #| ~ #", None),
    ("#x ± # ~ x^2", None),
    ("(x ± #)^2 (# - x) ~ 0", None),
    ("(#x ± #)/(x ± #) ~ #", None),
    ("#/x ~ #/(x ± #)", None),
]


def fill_template(template, generator):
    choices = {"#": "123456789", "±": "+-", "~": "<≤>≥"}
    return re.sub("[#±~]", lambda match: generator.choice(choices[match[0]]), template)


def find_boundaries(relation):
    """Return the values at which two adjacent sides are equal, according to SymPy."""
    symbol = sympy.Symbol("x", real=True)
    sides = (convert_to_sympy(side).subs(sympy.Symbol("x"), symbol) for side in relation.sides)
    roots = (
        root.evalf(CONTEXT.dps)
        for left, right in pairwise(sides)
        for root in sympy.solve(left - right, symbol, check=False, simplify=False)
    )
    return [CONTEXT.convert(root) for root in roots if root.is_real]


@pytest.mark.parametrize(("template", "method"), TEMPLATES)
def test_each_rewrite_keeps_solutions(template, method):
    generator = random.Random(template)
    for _ in range(CASE_COUNT):
        relation = parse_maths(fill_template(template, generator))
        rewrites, solved_cases = record_rewrites(
            relation, Context(X, has_decimals(relation), method)
        )
        constants = (
            side for case in solved_cases for side in case.sides if not get_variables(side)
        )
        points = [*GRID, *find_boundaries(relation), *(evaluate_real(c, {}) for c in constants)]

        assert rewrites
        assert list_violations(rewrites, points) == []


def record_rewrites(relation, context):
    rewrites = {}

    def advance_and_record(case, case_context):
        if rewrite := advance_inequality(case, case_context):
            rewrites[case] = rewrite
        return rewrite

    return rewrites, reduce_cases([relation], context, advance_and_record).cases


def list_violations(rewrites, points):
    violations = []
    for before, rewrite in rewrites.items():
        rule_keys = {step.message_key for step in rewrite.steps}
        for point in points:
            was_solution = is_satisfied(before, {X: point})
            is_solution = any(is_satisfied(case, {X: point}) for case in rewrite.cases)
            is_allowed_gain = is_solution and rule_keys & WIDENING_RULE_KEYS
            if was_solution != is_solution and not is_allowed_gain:
                violations.append((rule_keys, before, point))
    return violations
