import pytest

from stepwell.bank.checking import CheckStatus, check_item
from stepwell.bank.stated_math import StatedMath
from tests.factories.bank import build_bank_item

SIGN_WORDS = {"sign_words": [["left"], ["balanced"], ["right"]]}
CASES = [
    ("value", "1/2 + 5/4", {}, "7/4", "6/6"),
    ("value", "3x^2, x = -2", {}, "12", "-12"),
    ("value", "(x + 3)^2", {}, "x^2 + 6x + 9", "x^2 + 9"),
    ("value", "d/dx (x^3), x = 2", {}, "12", "8"),
    ("value", "∫_0^2 3x^2 dx", {}, "8", "12"),
    ("value", "sqrt(2)", {"decimal_place_count": 2}, "1.41", "1.42"),
    ("ratio", "12:18", {}, "2:3", "4:6"),
    ("solutions", "F = m * a, F = 12, m = 3", {"unknown": "a"}, "4", "36"),
    ("solutions", "x^2 = 9, x > 0", {"unknown": "x"}, "3", "-3"),
    ("solutions", "x^2 = 9", {}, "x = 3 or x = -3", "x = 3"),
    ("solutions", "x + y = 5, x - y = 1", {}, "x = 3, y = 2", "x = 2, y = 3"),
    ("inequality", "-2x < 6", {}, "x > -3", "x < -3"),
    ("inequality", "2x ≤ 6", {}, "3", "2"),
    ("line", "(0, 1), (2, 5)", {}, "y = 2x + 1", "y = x + 1"),
    ("antiderivative", "∫ 3x^2 dx", {}, "x^3 + C", "6x + C"),
    ("sign", "20 - 35", SIGN_WORDS, "left", "right"),
    ("mean", "1, 2, 6", {}, "3", "2"),
    ("median", "6, 1, 2, 3", {}, "2.5", "1.5"),
    ("mode", "4, 4, 9", {}, "4", "2"),
    ("range", "-3, 1, 5", {}, "8", "2"),
]


def check_key(answer_key, kind, text, **fields):
    stated_math = StatedMath(kind=kind, text=text, **fields).model_dump(mode="json")
    item = build_bank_item(content={"en": {"answerKey": answer_key}}, stated_math=stated_math)
    return check_item(item).status


@pytest.mark.parametrize(("kind", "text", "fields", "correct_key", "incorrect_key"), CASES)
def test_check_tells_the_correct_key_from_a_mistake(kind, text, fields, correct_key, incorrect_key):
    statuses = [check_key(key, kind, text, **fields) for key in (correct_key, incorrect_key)]

    assert statuses == [CheckStatus.PASSED, CheckStatus.FAILED]


@pytest.mark.parametrize(
    ("choices", "expected"),
    [
        (["1", "0.5", "2", "3"], CheckStatus.PASSED),
        (["0.5", "1", "2", "3"], CheckStatus.FAILED),
        (["1", "0.5", "2/4", "3"], CheckStatus.FAILED),
    ],
)
def test_key_must_be_the_only_correct_choice(choices, expected):
    assert check_key("B", "value", "1/4 + 1/4", choices=choices) is expected


def test_one_of_two_roots_is_not_a_correct_key():
    assert check_key("3", "solutions", "x^2 = 9", unknown="x") is CheckStatus.FAILED


def test_maths_of_another_kind_fails_without_raising():
    assert check_key("3", "inequality", "1 + 2") is CheckStatus.FAILED


def test_item_without_stated_maths_needs_a_reviewer():
    assert check_item(build_bank_item(stated_math=None)).status is CheckStatus.NEEDS_REVIEWER
