import re

import pytest

from stepwell.locales import Locale
from stepwell.solver.api import format_question
from stepwell.solver.catalog import load_catalogs
from stepwell.tutor.example_wordings import VALUE_LIST, translate_example


def test_values_follow_chinese_word_order():
    assert translate_example("What is 15% of 80?", Locale.ZH_HANT) == "80 的 15% 是多少？"


@pytest.mark.parametrize("locale", [Locale.ZH_HANS, Locale.ZH_HANT])
def test_every_catalogue_example_is_translated(locale):
    questions = {
        translate_example(format_question(str(rule["example"])), locale)
        for catalog in load_catalogs().values()
        for rule in catalog.get("rules", {}).values()
    }

    assert [text for text in questions if re.search("[a-z]{3}", VALUE_LIST.sub("", text))] == []
