"""Draws the distinct variants of a pattern, before translation."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import cycle, islice
from random import Random

import sympy

from stepwell.bank.checking import evaluate_node, evaluate_statements
from stepwell.bank.generation.parameters import Parameters, draw_parameters, format_number
from stepwell.bank.generation.patterns import Pattern
from stepwell.bank.schemas import AnswerForm, AnswerType
from stepwell.bank.stated_math import parse_alternatives, round_half_up

MAX_DRAW_COUNT = 2000
# A pattern may have fewer possible answers than items, so an answer can repeat after these draws.
NEW_ANSWER_DRAW_COUNT = 40


@dataclass(frozen=True)
class Variant:
    pattern: Pattern
    parameters: Parameters
    math: str | None
    answer: str
    """Keyboard notation, or the name of a shared word."""
    choices: list[str]

    @property
    def prompt(self) -> str:
        return self.parameters.fill_rich_text(self.pattern.prompt.en)


def draw_variants(pattern: Pattern, seed: str) -> Iterator[Variant]:
    """Yield `pattern.count` variants with different prompts, taking `pattern.cases` in turn."""
    random = Random(seed)
    variants: list[Variant] = []
    for case in islice(cycle(pattern.cases), pattern.count):
        variants.append(draw_new_variant(pattern, case, random, variants))
        yield variants[-1]


def draw_new_variant(
    pattern: Pattern, case: dict[str, str], random: Random, earlier: list[Variant]
) -> Variant:
    prompts, answers = {item.prompt for item in earlier}, {item.answer for item in earlier}
    for draw_index in range(MAX_DRAW_COUNT):
        variant = draw_variant(pattern, case, random)
        if variant is None or variant.prompt in prompts:
            continue
        if variant.answer not in answers or draw_index >= NEW_ANSWER_DRAW_COUNT:
            return variant
    raise ValueError(f"no new variant meets the conditions in {MAX_DRAW_COUNT} draws")


def draw_variant(pattern: Pattern, case: dict[str, str], random: Random) -> Variant | None:
    """Return None if the parameters break a condition or make two choices equal in value."""
    if (parameters := draw_parameters(pattern, case, random)) is None:
        return None
    if pattern.math is not None:
        parameters.texts["math"] = parameters.fill_math(pattern.math)
    answer = parameters.fill_math(pattern.answer)
    if pattern.type is AnswerType.NUMBER:
        answer = format_number_key(answer, pattern)
    choices = [answer, *map(parameters.fill_math, pattern.mistakes)] if pattern.mistakes else []
    if len(set(map(normalize_choice, choices))) < len(choices):
        return None
    random.shuffle(choices)
    return Variant(pattern, parameters, parameters.texts.get("math"), answer, choices)


def format_number_key(answer: str, pattern: Pattern) -> str:
    [value] = evaluate_statements(answer)
    if pattern.decimal_places is not None:
        return f"{float(round_half_up(value, pattern.decimal_places)):.{pattern.decimal_places}f}"
    return format_number(value, as_decimal=pattern.form is not AnswerForm.FRACTION)


def normalize_choice(choice: str) -> frozenset[tuple[sympy.Basic, ...]]:
    """Return a value that is equal for two notations of the same answer."""
    return frozenset(
        tuple(
            sympy.cancel(value) if isinstance(value, sympy.Expr) else value
            for value in map(evaluate_node, statements)
        )
        for statements in parse_alternatives(choice)
    )
