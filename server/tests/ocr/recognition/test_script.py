import pytest

from stepwell.locales import Locale
from stepwell.ocr.characters import build_characters
from stepwell.ocr.recognition.script import is_traditional_text


@pytest.mark.parametrize(
    ("text", "locale", "expected"),
    [
        ("計算面積", Locale.EN, True),
        ("計算面積", Locale.ZH_HANS, True),
        ("计算面积", Locale.ZH_HANT, False),
        ("解方程", Locale.ZH_HANT, True),
        ("解方程", Locale.ZH_HANS, False),
        ("2x+3=7", Locale.ZH_HANT, False),
    ],
)
def test_locale_decides_only_when_the_text_does_not(text, locale, expected):
    assert is_traditional_text(build_characters(text), locale) is expected
