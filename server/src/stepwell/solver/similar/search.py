"""Tries variations of a question until one is as tidy and is solved by the same rules."""

import math
import re
import time
from collections import Counter
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from itertools import product
from random import Random

from stepwell.locales import Locale
from stepwell.solver import tree
from stepwell.solver.catalog import render_text
from stepwell.solver.dispatch import dispatch_question
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.linear_text import format_text
from stepwell.solver.polynomials import find_irreducible_factors, is_polynomial, multiply_forms
from stepwell.solver.preview import CHINESE_CHARACTER, FULL_WIDTH_PUNCTUATION
from stepwell.solver.printing import format_latex
from stepwell.solver.question import Question, read_question
from stepwell.solver.reading.parser import parse_statement
from stepwell.solver.reading.segments import Segment, split_segments
from stepwell.solver.rounding import extract_rounding
from stepwell.solver.similar.variation import NUMBER_VARIATIONS, SHAPE_VARIATIONS
from stepwell.solver.solution import Solution
from stepwell.solver.tree import Node

# Each variation, with the number size that is tidy whatever the original. Small numbers come first.
VARIATION_SCHEDULE = [
    *product(NUMBER_VARIATIONS * 8, [20]),
    *product((SHAPE_VARIATIONS + NUMBER_VARIATIONS) * 80, [150]),
]
# Below the pool's limit, so that a fruitless search does not cost a worker.
SEARCH_TIMEOUT_SECONDS = 1.5
UNTIDY_NOTATION = re.compile(r"\\frac|\\sqrt|\\overline|\\approx|\.(?=\d)")
NUMERAL = re.compile(r"\d+(?:\.\d+)?")
# Rules such as a⁰ = 1 give the same answer whatever the numbers.
FIXED_ANSWER = re.compile(r"\$(?:.*' ?\(\w\) = )?-?[01]\$")
MAX_ADDED_NUMERAL_COUNT = 3
MAX_GROWTH_FACTOR = 3


@dataclass(frozen=True)
class SolvedQuestion:
    text: str
    """Unlike `question.text`, not normalised."""
    question: Question
    solution: Solution
    answer: str


def solve_text(text: str) -> SolvedQuestion:
    question = read_question(text)
    solution = dispatch_question(question)
    return SolvedQuestion(text, question, solution, render_text(solution.final_answer, Locale.EN))


def find_similar(text: str, random: Random) -> SolvedQuestion:
    """Raise UnsupportedQuestionError if the solver declines `text` or no variation qualifies."""
    deadline = time.monotonic() + SEARCH_TIMEOUT_SECONDS
    original = solve_text(text)
    segments = split_segments(original.question.text)
    statements = [parse_statement(segment.text) for segment in segments if segment.is_maths]
    attempts: set[tuple[str, int]] = set()
    for vary_statements, allowed_magnitude in VARIATION_SCHEDULE:
        if time.monotonic() > deadline:
            break
        with suppress(UnsupportedQuestionError):
            new_statements = vary_statements(statements, random)
            new_text = write_question(segments, new_statements)
            is_short = is_as_short(new_text, original.question.text, allowed_magnitude)
            if (new_text, allowed_magnitude) in attempts or not is_short:
                continue
            attempts.add((new_text, allowed_magnitude))
            if is_valid_variation(new_statements, statements) and is_similar(
                candidate := solve_text(new_text), original, allowed_magnitude
            ):
                return candidate
    raise UnsupportedQuestionError("No variation has the same rules and a tidy answer")


def write_question(segments: Sequence[Segment], statements: Sequence[Node]) -> str:
    texts = map(write_statement, statements)
    is_chinese = any(CHINESE_CHARACTER.search(segment.text) for segment in segments)

    def restore_punctuation(prose: str) -> str:
        return prose.translate(FULL_WIDTH_PUNCTUATION) if is_chinese else re.sub("^,$", ", ", prose)

    return "".join(next(texts) if x.is_maths else restore_punctuation(x.text) for x in segments)


def write_statement(statement: Node) -> str:
    # A number stays undelimited, because it may follow a currency sign.
    if isinstance(statement, tree.Number | tree.Percent | tree.Variable):
        return format_text(statement)
    return rf"\({format_latex(statement)}\)"


def is_valid_variation(statements: Sequence[Node], originals: Sequence[Node]) -> bool:
    return (
        count_leaves(statements) != count_leaves(originals)
        and count_unreduced(statements) <= count_unreduced(originals)
        and count_brackets(statements) == count_brackets(originals)
    )


def count_leaves(statements: Sequence[Node]) -> Counter[Node]:
    """Count the numbers and letters, which are the same in 3 : 5 and 5 : 3."""
    nodes = (node for item in statements for node in tree.walk_tree(item))
    return Counter(node for node in nodes if not tree.get_children(node))


def count_brackets(statements: Sequence[Node]) -> list[int]:
    """Return how often each factor occurs in the fractions, which decides what cancels."""
    nodes = [node for item in statements for node in tree.walk_tree(item)]
    parts = (
        x for node in nodes if isinstance(node, tree.Quotient) for x in tree.get_children(node)
    )
    polynomials = (part for part in parts if is_polynomial(part) and tree.get_variables(part))
    return sorted(multiply_forms(map(find_irreducible_factors, polynomials)).brackets.values())


def count_unreduced(statements: Sequence[Node]) -> int:
    """Count the forms that a textbook avoids: 4/6, 6 : 10, 3/1, 1x, 2.0 and √40 + √40."""

    def is_unreduced(node: Node) -> bool:
        match node:
            case tree.Quotient(_, tree.ONE) | tree.Product((tree.ONE, *_)):
                return True
            case tree.Quotient() | tree.Ratio():
                parts = tree.get_children(node)
                return (
                    math.gcd(
                        *(x.value.numerator if isinstance(x, tree.Number) else 1 for x in parts)
                    )
                    > 1
                )
            case tree.Number(value, min_decimal_places):
                return min_decimal_places > (tree.count_decimal_places(value) or 0)
            case tree.Sum(terms):
                return len(set(terms)) < len(terms)
        return False

    return sum(is_unreduced(node) for item in statements for node in tree.walk_tree(item))


def is_as_short(text: str, original_text: str, allowed_magnitude: int) -> bool:
    """Compare the longest numerals, ignoring decimal points."""
    largest, original_largest = (
        max((int(numeral.replace(".", "")) for numeral in NUMERAL.findall(item)), default=0)
        for item in (text, original_text)
    )
    return largest <= max(allowed_magnitude, MAX_GROWTH_FACTOR * original_largest)


def list_rule_keys(solution: Solution) -> set[str]:
    return {step.message_key for step in solution.steps}


def is_similar(candidate: SolvedQuestion, original: SolvedQuestion, allowed_magnitude: int) -> bool:
    numeral_count = len(NUMERAL.findall(original.answer))
    added_count = len(NUMERAL.findall(candidate.answer)) - numeral_count
    may_repeat_answer = numeral_count == 0 or FIXED_ANSWER.fullmatch(original.answer) is not None
    return (
        list_rule_keys(candidate.solution) == list_rule_keys(original.solution)
        and extract_rounding(candidate.question)[1] == extract_rounding(original.question)[1]
        and (may_repeat_answer or candidate.answer != original.answer)
        and 0 <= added_count <= MAX_ADDED_NUMERAL_COUNT
        and is_as_short(candidate.answer, original.answer, allowed_magnitude)
        and all(item in original.answer for item in UNTIDY_NOTATION.findall(candidate.answer))
    )
