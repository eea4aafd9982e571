import re

import pytest

from stepwell.bank.generation.items import TemplateError, build_file_items
from tests.factories.bank import write_template


def build_template(directory, **fields):
    return build_file_items(write_template(directory, **fields))


def test_same_template_builds_the_same_items(tmp_path):
    first, second = ([item.model_dump() for item in build_template(tmp_path)] for _ in range(2))

    assert first == second


def test_item_id_depends_only_on_topic_pattern_and_number(tmp_path):
    item, _ = build_template(tmp_path, math="5x = <5*x>")

    assert str(item.id) == "555f6c43-9fa3-5add-97e5-9835b3070b7b"


def test_raising_the_count_keeps_earlier_items(tmp_path):
    short, long = (build_template(tmp_path, count=count) for count in (2, 5))

    assert [item.content_hash for item in long[:2]] == [item.content_hash for item in short]


def test_unit_coefficient_and_double_sign_are_tidied(tmp_path):
    fields = {"parameters": {"a": 1, "b": -3}, "math": "<a>x + <b> = 4", "answer": 7, "count": 1}

    [item] = build_template(tmp_path, **fields)

    assert item.content["en"]["prompt"] == "Solve the equation.\n\n$$x - 3 = 4$$"


def test_word_problem_starts_with_its_setup_step(tmp_path):
    setup = dict.fromkeys(["en", "zh-Hans", "zh-Hant"], "Three pens cost <3*x>.")

    [item] = build_template(tmp_path, count=1, parameters={"x": 4}, setup=setup)

    step = item.content["en"]["solutionSteps"][0]
    assert (step["index"], step["body"], step["formula"]) == (0, "Three pens cost 12.", "3x = 12")


def test_unit_is_translated(tmp_path):
    item, _ = build_template(tmp_path, unit="cm")

    assert [content["unit"] for content in item.content.values()] == ["cm", "厘米", "公分"]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"difficulty": 9}, "pattern one-step: difficulty: Input should be less than"),
        ({"task": "guess"}, "pattern one-step: 'guess' is not defined"),
        ({"mistakes": ["1"]}, "pattern one-step: input: Value error, type=choice"),
        ({"answer": "<y>"}, "pattern one-step, item 1: 'y' uses an undefined parameter"),
        ({"answer": "<x/0>"}, "pattern one-step, item 1: zoo is not a rational number"),
        ({"answer": "<x.real>"}, "pattern one-step, item 1: The maths does not match the grammar"),
        ({"count": 9}, "pattern one-step, item 9: no new variant"),
        ({"question": "Guess <math>"}, "pattern one-step, item 1: the solver declined"),
        (
            {"type": "choice", "mistakes": ["<2*x>/2", "0", "1"]},
            "pattern one-step, item 1: no new variant",
        ),
    ],
)
def test_error_names_the_file_and_the_item(tmp_path, fields, expected):
    with pytest.raises(TemplateError, match=re.escape(f"linear-equations.yaml: {expected}")):
        build_template(tmp_path, **fields)


@pytest.mark.parametrize(
    ("file_name", "text", "expected"),
    [
        ("cooking.yaml", "{}", "cooking.yaml: 'cooking' is not a valid TopicId"),
        ("lines.yaml", "a: [", "lines.yaml: while parsing"),
        ("lines.yaml", "a: {}\na: {}", "lines.yaml: key a is repeated"),
    ],
)
def test_invalid_file_is_named(tmp_path, file_name, text, expected):
    path = tmp_path / file_name
    path.write_text(text)

    with pytest.raises(TemplateError, match=expected):
        build_file_items(path)
