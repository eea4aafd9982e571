"""Builds the shipped templates with the current solver, without the development cache."""

import re
from collections import Counter
from functools import cache

import pytest

from stepwell.bank.checking import CheckStatus, check_item
from stepwell.bank.generation.items import build_file_items
from stepwell.bank.generation.patterns import STARTER_TEMPLATE_DIRECTORY
from stepwell.bank.listing import format_heading
from stepwell.bank.schemas import AnswerType
from stepwell.bank.service import build_practice_item
from stepwell.curriculum import TopicId
from stepwell.locales import Locale

CHINESE_CHARACTER = re.compile("[\u4e00-\u9fff]")
each_topic = pytest.mark.parametrize("topic_id", list(TopicId))


@cache
def build_checkable_items(topic_id):
    items = build_file_items(STARTER_TEMPLATE_DIRECTORY / f"{topic_id}.yaml")
    return [item for item in items if item.stated_math is not None]


def list_contents(locale):
    items = (item for topic_id in TopicId for item in build_checkable_items(topic_id))
    return [build_practice_item(item, locale) for item in items]


def list_prose(locale):
    for content in list_contents(locale):
        yield content.prompt
        yield from (text for step in content.solution_steps for text in (step.title, step.body))


@each_topic
def test_topic_has_40_distinct_items(topic_id):
    prompts = [item.content["en"]["prompt"] for item in build_checkable_items(topic_id)]

    assert len(set(prompts)) == len(prompts) >= 40


@each_topic
def test_topic_has_five_patterns_from_easy_to_hard(topic_id):
    difficulties = {item.pattern: item.difficulty for item in build_checkable_items(topic_id)}

    assert len(difficulties) >= 5
    assert set(difficulties.values()) == {1, 2, 3}


@each_topic
def test_every_key_passes_the_check(topic_id):
    failures = {
        format_heading(item): result.reason
        for item in build_checkable_items(topic_id)
        if (result := check_item(item)).status is not CheckStatus.PASSED
    }

    assert failures == {}


def test_every_answer_type_appears():
    assert {content.answer_type for content in list_contents(Locale.EN)} == set(AnswerType)


def test_each_choice_position_is_correct_for_at_least_a_sixth_of_the_items():
    keys = Counter(content.answer_key for content in list_contents(Locale.EN) if content.choices)

    assert min(keys[letter] for letter in "ABCD") > keys.total() / 6


def test_steps_show_each_decimal_key():
    unexplained = [
        content.prompt
        for content in list_contents(Locale.EN)
        if re.fullmatch(r"-?[\d.]+", content.answer_key)
        and not any(content.answer_key in (step.formula or "") for step in content.solution_steps)
    ]

    assert unexplained == []


@pytest.mark.parametrize("locale", [Locale.ZH_HANS, Locale.ZH_HANT])
def test_translated_prompt_has_the_numbers_of_the_english_prompt(locale):
    def find_numbers(content):
        return set(re.findall(r"\d+(?:\.\d+)?", content.prompt))

    pairs = zip(list_contents(Locale.EN), list_contents(locale), strict=True)

    assert [zh.prompt for en, zh in pairs if not find_numbers(en) <= find_numbers(zh)] == []


@pytest.mark.parametrize("locale", list(Locale))
def test_prose_is_in_the_requested_language(locale):
    has_chinese = {CHINESE_CHARACTER.search(text) is not None for text in list_prose(locale)}

    assert has_chinese == {locale is not Locale.EN}


@pytest.mark.parametrize("locale", list(Locale))
def test_prose_has_no_placeholder_or_unclosed_formula(locale):
    texts = list_prose(locale)

    assert [text for text in texts if re.search(r"<\S+>", text) or text.count("$") % 2] == []
