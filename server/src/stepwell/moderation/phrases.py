"""Normalises a student's text, so that one pattern matches every way of typing a phrase."""

import re
import unicodedata

from opencc import OpenCC

SIMPLIFIED_CONVERTER = OpenCC("tw2s")
HAN = "\u3400-\u9fff"
IGNORED_CHARACTER = re.compile(r"[\u00ad\u200b-\u200f\u2060\ufeff]|(?<=[a-z])['‘’ʼ`](?=[a-z])")
SPACE_BESIDE_HAN = re.compile(f"(?<=[{HAN}]) (?![{HAN}])|(?<![{HAN}]) (?=[{HAN}])")
QUOTATION = re.compile(
    r"\"[^\"]+\"|“[^“”]+”|「[^「」]+」|『[^『』]+』|《[^《》]+》|〈[^〈〉]+〉"
    r"|(?<!\w)['‘](?:[^'‘’]|['’](?=\w))+['’](?!\w)"
)

EN_CLAUSE_START = r"(?:^|[\n.,!?:;()\"“'‘*•–—]|(?<!\w)-) ?"
ZH_CLAUSE_START = f"(?<![{HAN}a-z])"


def normalize_phrase(text: str) -> str:
    """Return `text` in lower case and Simplified Chinese, without apostrophes or extra spaces."""
    text = IGNORED_CHARACTER.sub("", unicodedata.normalize("NFKC", text).casefold())
    text = "\n".join(" ".join(line.split()) for line in text.strip().splitlines())
    return SPACE_BESIDE_HAN.sub("", SIMPLIFIED_CONVERTER.convert(text))


def remove_quotations(text: str) -> str:
    """Remove quoted words and titles, unless they are the whole of `text`."""
    remainder = " ".join(filter(None, QUOTATION.sub("", text).split(" ")))
    return remainder if any(character.isalpha() for character in remainder) else text


def compile_alternatives(*patterns: str) -> re.Pattern[str]:
    return re.compile("|".join(f"(?:{pattern})" for pattern in patterns))
