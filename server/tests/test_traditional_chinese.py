"""The zh-Hant text that the server writes must be Traditional and within the app's font."""

import re
from pathlib import Path

import pytest
import yaml
from fontTools.ttLib import TTFont
from opencc import OpenCC

import stepwell
from stepwell.auth.code_mail import CODE_MAIL_TEMPLATES
from stepwell.bank.topics import TOPICS
from stepwell.locales import Locale

PACKAGE_DIRECTORY = Path(stepwell.__file__).parent
FONT_DIRECTORY = Path(__file__).parents[2] / "node_modules/@expo-google-fonts/noto-sans-tc"
# OpenCC converts each of these when it stands alone, but they are also Traditional characters.
SHARED_CHARACTERS = set("里占干")
# KaTeX and the app's maths fonts draw formulas.
FORMULA = re.compile(r"\$[^$]*\$")


def list_strings(value, *, is_traditional=False):
    if isinstance(value, dict):
        for key, child in value.items():
            yield from list_strings(child, is_traditional=is_traditional or key == Locale.ZH_HANT)
    elif isinstance(value, str) and is_traditional:
        yield value


def read_directory_strings(directory_name):
    paths = (PACKAGE_DIRECTORY / directory_name).rglob("*.yaml")
    documents = (yaml.load(path.read_bytes(), yaml.CBaseLoader) for path in paths)
    return [text for document in documents for text in list_strings(document)]


SOURCES = {
    "solver": lambda: read_directory_strings("solver/messages"),
    "bank": lambda: read_directory_strings("bank"),
    "topics": lambda: [topic.name.zh_hant for topic in TOPICS.values()],
    "mail": lambda: vars(CODE_MAIL_TEMPLATES[Locale.ZH_HANT]).values(),
}


@pytest.fixture(params=SOURCES)
def characters(request):
    characters = set("".join(FORMULA.sub("", text) for text in SOURCES[request.param]())) - {"\n"}
    assert "的" in characters
    return characters


def test_text_has_no_simplified_only_character(characters):
    converter = OpenCC("s2tw")

    assert {item for item in characters if converter.convert(item) != item} <= SHARED_CHARACTERS


@pytest.mark.parametrize("weight", ["400Regular", "700Bold"])
def test_font_has_every_character(characters, weight):
    with TTFont(FONT_DIRECTORY / weight / f"NotoSansTC_{weight}.ttf", lazy=True) as font:
        covered = set(map(chr, font.getBestCmap()))

    assert characters - covered == set()
