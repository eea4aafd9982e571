"""Writes a variant's prompt, answer and steps in one language."""

from collections.abc import Sequence
from dataclasses import replace

from stepwell.bank.generation.patterns import load_shared_definitions
from stepwell.bank.generation.variants import Variant
from stepwell.bank.schemas import CHOICE_LETTERS, AnswerType, ItemContent, LocalizedText
from stepwell.bank.stated_math import parse_alternatives, parse_statements, split_assignments
from stepwell.locales import Locale
from stepwell.solver import tree
from stepwell.solver.api import render_step
from stepwell.solver.printing import format_latex
from stepwell.solver.solution import SolverStep
from stepwell.steps import Step

SYNONYM_SEPARATOR = " | "
MATH_PLACEHOLDER = "<math>"
PREFIX_UNITS = ("£",)
ATTACHED_UNITS = {"%": r"\%", "°": r"^{\circ}"}


def build_content(
    variant: Variant, solver_steps: Sequence[SolverStep], locale: Locale
) -> ItemContent:
    pattern = variant.pattern
    answer_key, *accepted_answers = list_keys(variant, locale)
    is_choice = pattern.type is AnswerType.CHOICE
    return ItemContent(
        prompt=format_prompt(variant, locale),
        answer_type=pattern.type,
        answer_key=answer_key,
        display_answer=format_answer(variant.answer, variant, locale),
        choices=[format_answer(choice, variant, locale) for choice in variant.choices] or None,
        solution_steps=build_steps(variant, solver_steps, locale),
        unit=None if is_choice else translate_unit(pattern.unit, locale),
        required_form=None if is_choice else pattern.form,
        accepted_answers=accepted_answers,
        math_text=variant.math if pattern.supports_working and shows_math(variant) else None,
    )


def shows_math(variant: Variant) -> bool:
    return variant.pattern.prompt.en.endswith(MATH_PLACEHOLDER)


def list_synonyms(word_name: str, locale: Locale) -> list[str]:
    return load_shared_definitions().words[word_name].get_text(locale).split(SYNONYM_SEPARATOR)


def translate_phrase(name: str, locale: Locale) -> str:
    return load_shared_definitions().phrases[name].get_text(locale)


def translate_unit(unit: str | None, locale: Locale) -> str | None:
    units = load_shared_definitions().units
    return units[unit].get_text(locale) if unit in units else unit


def list_keys(variant: Variant, locale: Locale) -> list[str]:
    match variant.pattern.type:
        case AnswerType.CHOICE:
            return [CHOICE_LETTERS[variant.choices.index(variant.answer)]]
        case AnswerType.TEXT:
            # A student may answer in another of the app's languages.
            words = (list_synonyms(variant.answer, language) for language in (locale, *Locale))
            return list(dict.fromkeys(word for synonyms in words for word in synonyms))
    return [variant.answer]


def fill_text(template: str, variant: Variant, locale: Locale) -> str:
    words = load_shared_definitions().words
    texts = {
        name: list_synonyms(text, locale)[0] if text in words else text
        for name, text in variant.parameters.texts.items()
    }
    return replace(variant.parameters, texts=texts).fill_rich_text(template)


def format_prompt(variant: Variant, locale: Locale) -> str:
    template = variant.pattern.prompt.get_text(locale).removesuffix(MATH_PLACEHOLDER).rstrip()
    text = fill_text(template, variant, locale)
    return f"{text}\n\n$${format_math(variant)}$$" if shows_math(variant) else text


def format_math(variant: Variant) -> str | None:
    """Return the LaTeX of the stated maths, without the given values."""
    if variant.math is None:
        return None
    statements, _ = split_assignments(parse_statements(variant.math))
    is_system = len(statements) > 1
    return format_latex(tree.Compound(tuple(statements), "system") if is_system else statements[0])


def format_answer(answer: str, variant: Variant, locale: Locale) -> str:
    pattern = variant.pattern
    if pattern.type is AnswerType.TEXT:
        return list_synonyms(answer, locale)[0]
    if pattern.unknown is not None and shows_math(variant):
        answer = f"{pattern.unknown} = {answer}"
    text = translate_phrase("or", locale).join(
        translate_phrase("and", locale).join(f"${format_latex(item)}$" for item in statements)
        for statements in parse_alternatives(answer)
    )
    return attach_unit(text, translate_unit(pattern.unit, locale))


def attach_unit(formula: str, unit: str | None) -> str:
    if unit is None:
        return formula
    if unit in ATTACHED_UNITS:
        return f"{formula.removesuffix('$')}{ATTACHED_UNITS[unit]}$"
    return f"{unit}{formula}" if unit in PREFIX_UNITS else f"{formula} {unit}"


def build_steps(variant: Variant, solver_steps: Sequence[SolverStep], locale: Locale) -> list[Step]:
    def write_step(title_name: str, body: LocalizedText, formula: str | None) -> Step:
        title = translate_phrase(title_name, locale)
        text = fill_text(body.get_text(locale), variant, locale)
        return Step(index=len(steps), title=title, body=text, formula=formula)

    steps: list[Step] = []
    if setup := variant.pattern.setup:
        formula = format_math(variant) if variant.pattern.setup_shows_math else None
        steps.append(write_step(choose_setup_title(variant), setup, formula))
    steps += [
        render_step(step, index, locale) for index, step in enumerate(solver_steps, len(steps))
    ]
    if conclusion := variant.pattern.conclusion:
        steps.append(write_step("conclusion_title", conclusion, None))
    return steps


def choose_setup_title(variant: Variant) -> str:
    if variant.math is None:
        return "recall_title"
    _, assignments = split_assignments(parse_statements(variant.math))
    return "formula_title" if assignments else "setup_title"
