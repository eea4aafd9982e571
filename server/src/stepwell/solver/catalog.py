"""Translates message keys through the catalogues in solver/messages."""

import re
from collections.abc import Mapping
from dataclasses import dataclass
from fractions import Fraction
from functools import cache
from typing import Any

from stepwell.locales import Locale
from stepwell.solver.data_files import load_tables
from stepwell.solver.printing import format_latex
from stepwell.solver.solution import MessageArgument, Phrase
from stepwell.solver.tree import Node, build_number

# Braces and dollar signs, the usual placeholder syntaxes, both occur in LaTeX.
PLACEHOLDER = re.compile(r"<([a-z][a-z0-9_]*)>")
LIST_SEPARATORS = {Locale.EN: ", ", Locale.ZH_HANS: "、", Locale.ZH_HANT: "、"}


@dataclass(frozen=True)
class RuleMessages:
    """The texts of one rule in one language. Only `title` and `body` have placeholders."""

    title: str
    body: str
    why: str
    simple: str
    hint: str


@cache
def load_catalogs() -> dict[str, Any]:
    return load_tables("messages")


def get_entry(section: str, key: str) -> dict[str, Any]:
    catalog_name, _, entry_name = key.partition(".")
    entry: dict[str, Any] = load_catalogs()[catalog_name][section][entry_name]
    return entry


def get_rule_messages(rule_key: str, locale: Locale) -> RuleMessages:
    return RuleMessages(**get_entry("rules", rule_key)[locale])


def get_rule_example(rule_key: str) -> str:
    """Return the text of a question whose solution has a step with `rule_key`."""
    return str(get_entry("rules", rule_key)["example"])


def fill_template(template: str, arguments: Mapping[str, MessageArgument], locale: Locale) -> str:
    return PLACEHOLDER.sub(lambda match: render_text(arguments[match[1]], locale), template)


def render_text(value: MessageArgument, locale: Locale) -> str:
    """Return `value` as rich text."""
    match value:
        case Phrase(key, arguments):
            return fill_template(get_entry("phrases", key)[locale], arguments, locale)
        case Node():
            return f"${format_latex(value, locale)}$"
        case Fraction() | int():
            return render_text(build_number(value), locale)
        case tuple():
            return LIST_SEPARATORS[locale].join(render_text(item, locale) for item in value)
        case str():
            return value
