"""Factorising a trinomial by testing pairs of brackets."""

from collections.abc import Iterator
from fractions import Fraction
from itertools import product

from sympy import divisors

from stepwell.solver import tree
from stepwell.solver.drawing.builders import Translator, draw_within_limits, prepare_visual
from stepwell.solver.linear_text import format_label
from stepwell.solver.rewriting import Move, Moves
from stepwell.solver.rules.trinomials import is_quadratic_trinomial
from stepwell.solver.solution import Phrase
from stepwell.solver.terms import Term, add_like_terms, build_term, build_term_sum, find_exact_root
from stepwell.solver.tree import Node
from stepwell.visuals import TableRow, TableSpec

MAX_COEFFICIENT = 1000
MAX_SHOWN_TRIAL_COUNT = 6

Trial = tuple[Term, Term, Term, Term]
"""The terms a, b, c and d of (a + b)(c + d)."""


def factor_by_trial(terms: list[Term]) -> Moves:
    """ax² + bx + c  ->  (px + q)(rx + s), where pr = a, qs = c and ps + qr = b"""
    trials = []
    for trial in list_trials(terms[0], terms[2]) if is_quadratic_trinomial(terms) else ():
        trials.append(trial)
        if add_like_terms(multiply_crosswise(trial)) == [terms[1]]:
            return describe_trials(terms, trials[-MAX_SHOWN_TRIAL_COUNT:])
    return None


def list_trials(first: Term, last: Term) -> Iterator[Trial]:
    first_pairs = [
        (a, c) for a, c in list_factor_pairs(first) if 0 < a.coefficient <= c.coefficient
    ]
    return ((a, b, c, d) for (a, c), (b, d) in product(first_pairs, list_factor_pairs(last)))


def list_factor_pairs(term: Term) -> list[tuple[Term, Term]]:
    """2x²  ->  (x, 2x), (-x, -2x), (2x, x), (-2x, -x)"""
    letters = find_exact_root(Term(Fraction(1), term.powers), 2)
    if letters is None or abs(term.coefficient) > MAX_COEFFICIENT:
        return []
    sizes = divisors(int(term.coefficient))
    factors = (letters.scale_coefficient(sign * size) for size in sizes for sign in (1, -1))
    return [(factor, term / factor) for factor in factors]


def multiply_crosswise(trial: Trial) -> list[Term]:
    a, b, c, d = trial
    return [a * d, b * c]


def build_brackets(trial: Trial) -> Node:
    return tree.Product((build_term_sum(trial[:2]), build_term_sum(trial[2:])))


def describe_trials(terms: list[Term], trials: list[Trial]) -> list[Move]:
    """The last of `trials` is the correct one."""
    first, middle, last = map(build_term, terms)
    ends = tree.Sum((tree.Highlight(first), middle, tree.Highlight(last)))
    working = tree.build_equation(build_term_sum(multiply_crosswise(trials[-1])), middle)
    table = draw_within_limits(prepare_visual, lambda translate: tabulate_trials(trials, translate))
    return [
        Move("factoring.factor_end_terms", ends, {"first": first, "last": last}),
        Move("factoring.test_brackets", build_brackets(trials[-1]), {"working": working}, table),
    ]


def tabulate_trials(trials: list[Trial], translate: Translator) -> TableSpec:
    rows = []
    for trial in trials:
        middle = build_term_sum(add_like_terms(multiply_crosswise(trial)))
        cells = [format_label(build_brackets(trial)), format_label(middle)]
        rows.append(TableRow(cells=cells, mark="tick" if trial is trials[-1] else "cross"))
    alt, *headers = (
        translate(Phrase(f"factoring.{name}"))
        for name in ("trials_alt", "trial_header", "middle_header")
    )
    return TableSpec(alt=alt, headers=headers, rows=rows)
