"""Restores the full-width punctuation of Chinese sentences."""

import re

from stepwell.ocr.characters import HAN, Character, join_text

FULL_WIDTH_FORMS = dict(zip(",:;?!()", "，：；？！（）", strict=True))
# A comma or colon inside a formula, as in (2, 5) or 4:5, stays narrow.
SENTENCE_PUNCTUATION = rf"(?:(?<=[{HAN}])[,:;?!]|[,:;?!](?=[{HAN}])|\?|^\(\d+\)) ?"


def widen_punctuation(characters: list[Character]) -> list[Character]:
    text = join_text(characters)
    if not re.search(f"[{HAN}]", text):
        return characters
    result = list(characters)
    for match in reversed(list(re.finditer(SENTENCE_PUNCTUATION, text, re.MULTILINE))):
        result[match.start() : match.end()] = [
            Character({FULL_WIDTH_FORMS.get(item.text, item.text): item.confidence})
            for item in characters[match.start() : match.end()]
            if item.text != " "
        ]
    return result
