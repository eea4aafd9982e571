"""One length scale for English and Chinese, on which 600 words equal 1,000 characters."""

import re
from fractions import Fraction

from stepwell.moderation.phrases import HAN

WORDS_PER_CHINESE_CHARACTER = Fraction(600, 1000)
CHINESE = f"{HAN}\u3001-\u30ff\uff01-\uff65"
# The upper bound makes text that is joined without spaces count as several words.
TOKEN = re.compile(rf"(?P<chinese>[{CHINESE}])|[^\s{CHINESE}]{{1,16}}")


def count_words(text: str) -> Fraction:
    weights = (
        WORDS_PER_CHINESE_CHARACTER if token["chinese"] else 1 for token in TOKEN.finditer(text)
    )
    return Fraction(sum(weights))


def truncate_words(text: str, max_word_count: int) -> str:
    word_count = Fraction()
    for token in TOKEN.finditer(text):
        word_count += count_words(token[0])
        if word_count > max_word_count:
            return text[: token.start()].rstrip()
    return text
