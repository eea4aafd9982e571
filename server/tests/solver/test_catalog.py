from collections import defaultdict

import pytest

from stepwell.locales import Locale
from stepwell.solver.api import solve_question
from stepwell.solver.catalog import PLACEHOLDER, get_rule_example, get_rule_messages, load_catalogs
from stepwell.solver.reading.vocabulary import FILLER, list_entries

RULE_KEYS = [
    f"{catalog_name}.{rule_name}"
    for catalog_name, catalog in load_catalogs().items()
    for rule_name in catalog.get("rules", {})
]


@pytest.mark.parametrize("locale", Locale)
@pytest.mark.parametrize("rule_key", RULE_KEYS)
def test_example_of_a_rule_uses_that_rule(rule_key, locale):
    explanation = solve_question(get_rule_example(rule_key), locale)

    assert rule_key in [step.rule_key for step in explanation.steps]


@pytest.mark.parametrize("locale", Locale)
def test_texts_shown_without_a_step_have_no_placeholders(locale):
    messages = [get_rule_messages(rule_key, locale) for rule_key in RULE_KEYS]
    texts = [text for item in messages for text in (item.why, item.simple, item.hint)]

    assert list(filter(PLACEHOLDER.search, texts)) == []


def test_every_phrase_exists_in_every_locale():
    incomplete_names = [
        name
        for catalog in load_catalogs().values()
        for name, texts in catalog.get("phrases", {}).items()
        if set(texts) != {"en", "zh-Hans", "zh-Hant"}
    ]

    assert incomplete_names == []


def test_no_vocabulary_phrase_has_two_meanings():
    concepts_by_phrase = defaultdict(set)
    for words, concept in list_entries():
        concepts_by_phrase[words] |= {concept} - {FILLER}

    assert {words: items for words, items in concepts_by_phrase.items() if len(items) > 1} == {}
