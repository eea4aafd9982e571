"""Translates the solver catalogue's example questions, which are written in English."""

import re
from importlib.resources import files

import yaml

from stepwell.locales import Locale

VALUE = r"(?:\$\$?[^$]+\$\$?|-?\d+(?:\.\d+)?)"
VALUE_LIST = re.compile(f"{VALUE}(?:, {VALUE})*")
WORDINGS: dict[str, dict[str, str]] = yaml.safe_load(
    files("stepwell.tutor").joinpath("example_wordings.yaml").read_bytes()
)


def translate_example(rich_text: str, locale: Locale) -> str:
    template = WORDINGS.get(VALUE_LIST.sub("{}", rich_text), {}).get(locale)
    return template.format(*VALUE_LIST.findall(rich_text)) if template else rich_text
