import pytest

from stepwell.ocr.characters import build_characters
from stepwell.ocr.geometry import Box
from stepwell.ocr.text.assembly import assemble_reading
from stepwell.ocr.text.lines import Line


def assemble_rows(*rows):
    """A tab in a row stands for the gap between two columns."""
    lines = [
        Line(build_characters(text), Box(0, 0, 400, 36).add_offset(600 * column, 60 * row), row)
        for row, row_text in enumerate(rows)
        for column, text in enumerate(row_text.split("\t"))
    ]
    return assemble_reading(lines, max_confidence=1.0)


def list_questions(*rows):
    return [question.text for question in assemble_rows(*rows).questions]


def test_numbered_lines_are_separate_questions():
    assert list_questions("1. 2x=4", "2. 3x=9") == ["1. 2x=4", "2. 3x=9"]


def test_lines_that_start_with_decimals_are_one_question():
    assert list_questions("1.5x=3", "2.5x=5") == ["1.5x=3\n2.5x=5"]


def test_number_that_ends_a_wrapped_sentence_starts_no_question():
    assert list_questions("4. The sum is", "72. Find it.") == ["4. The sum is 72. Find it."]


def test_questions_in_two_columns_keep_their_own_second_lines():
    questions = list_questions("1. x+y=3\t2. a+b=5", "x-y=1\ta-b=1", "3. 2x=4")

    assert questions == ["1. x+y=3\nx-y=1", "2. a+b=5\na-b=1", "3. 2x=4"]


def test_shared_instruction_is_copied_to_each_part():
    questions = list_questions("3. Factorise:", "(a) x^2-9", "(b) 4y+8")

    assert questions == ["(a) Factorise: x^2-9", "(b) Factorise: 4y+8"]


def test_parts_that_share_facts_stay_together():
    assert len(list_questions("A bag has 5 pens.", "(a) Find x.", "(b) Find y.")) == 1


def test_heading_belongs_to_no_question():
    assert list_questions("Homework", "1. 2x=4", "2. 3x=9") == ["1. 2x=4", "2. 3x=9"]


def test_options_keep_their_own_lines():
    assert assemble_rows("Choose a prime", "A. 4", "B. 5").text == "Choose a prime\nA. 4\nB. 5"


def test_chinese_sentence_is_joined_with_full_width_punctuation():
    assert assemble_rows("(2)按4:5分,每組", "幾張?").text == "（2）按4:5分，每組幾張？"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("x2+1=5", ((0, 2),)),
        ("sqrt(?)", ((0, 6),)),
        ("12y-51<5", ((0, 1),)),
        ("2(x+1=4", ((1, 2),)),
        ("3+×4", ((1, 3),)),
        ("x^2+(x-1)/3=5", ()),
    ],
)
def test_implausible_notation_is_a_low_confidence_span(text, expected):
    assert assemble_rows(text).low_confidence_spans == expected


@pytest.mark.parametrize("text", ["lim (sin x)/x", "f x^2 dx", "(1 2\n3 4)"])
def test_limit_integral_or_matrix_is_doubtful(text):
    assert assemble_rows(text).confidence == 0.5


@pytest.mark.parametrize("text", ["Find dy/dx", "The speed limit", "Find the width"])
def test_derivative_or_ordinary_word_is_not_doubtful(text):
    assert assemble_rows(text).confidence == 1


def test_each_question_has_its_own_confidence_and_spans():
    questions = assemble_rows("1. 2x=4", "2. x2=9").questions

    assert [(item.confidence, item.low_confidence_spans) for item in questions] == [
        (1, ()),
        (0.5, ((3, 5),)),
    ]
