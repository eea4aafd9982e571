"""The notation that a question asks for, and the final steps that produce it."""

import re
from collections.abc import Callable

from stepwell.solver import tree
from stepwell.solver.equations.structure import has_decimals
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.methods.number_forms import (
    convert_to_decimal,
    convert_to_fraction,
    convert_to_mixed_number,
)
from stepwell.solver.methods.scientific_notation import (
    convert_from_scientific,
    convert_to_scientific,
    read_scientific,
)
from stepwell.solver.question import Question
from stepwell.solver.rewriting import Derivation
from stepwell.solver.tree import Node

# In order of precedence: "a fraction or mixed number" asks for a mixed number where one exists.
CONVERSIONS: dict[str, Callable[[Node], Derivation]] = {
    "mixed_number": convert_to_mixed_number,
    "scientific_notation": convert_to_scientific,
    "decimal": lambda node: convert_from_scientific(node).extend(convert_to_decimal),
    "fraction": convert_to_fraction,
}
FORM_CONCEPTS = frozenset({*CONVERSIONS, "standard_form"})
FORM = f"({'|'.join(sorted(FORM_CONCEPTS))})"
SEVERAL_FORMS = re.compile(
    f"(as|to|convert) {FORM} and (as |to )?{FORM}|{FORM} (for|of|from|is) {FORM}"
)


def find_answer_form(question: Question, expression: Node) -> str | None:
    """Return a key of CONVERSIONS. In "convert the fraction to a decimal" it is "decimal"."""
    if SEVERAL_FORMS.search(question.outline):
        raise UnsupportedQuestionError("The question does not name exactly one answer form")
    clauses = reversed(re.split(r"\b(?:to|as|convert)\b", question.outline))
    named = next(filter(None, (FORM_CONCEPTS & set(clause.split()) for clause in clauses)), None)
    if named is None:
        has_mixed_number = tree.contains_type(expression, tree.MixedNumber)
        return "mixed_number" if has_mixed_number and not has_decimals(expression) else None
    if "standard_form" in named:
        return interpret_standard_form(expression)
    return next(form for form in CONVERSIONS if form in named)


def interpret_standard_form(expression: Node) -> str | None:
    """It means a × 10^n in Britain, plain digits in America, and a + bi for complex numbers."""
    if tree.contains_type(expression, tree.Variable, tree.Constant, tree.Root):
        return None
    parts = read_scientific(expression)
    return "decimal" if parts and 1 <= abs(parts[0]) < 10 else "scientific_notation"


def apply_answer_form(derivation: Derivation, form: str | None) -> Derivation:
    if form is None or tree.get_variables(derivation.result):
        return derivation
    return derivation.extend(CONVERSIONS[form])
