import pytest

from stepwell.ocr.characters import build_characters, join_text
from stepwell.ocr.text.punctuation import close_label_bracket


@pytest.mark.parametrize(("text", "expected"), [("(f7-x=1", "(f)7-x=1"), ("(f+g)(2)", "(f+g)(2)")])
def test_bracket_is_added_only_to_an_unclosed_label(text, expected):
    assert join_text(close_label_bracket(build_characters(text))) == expected
