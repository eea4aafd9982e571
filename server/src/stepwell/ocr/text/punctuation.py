"""Restores punctuation that recognition loses."""

import re

from stepwell.ocr.characters import HAN, Character, build_characters, join_text

FULL_WIDTH_FORMS = dict(zip(",:;?!()", "，：；？！（）", strict=True))
# A comma or colon inside a formula, as in (2, 5) or 4:5, stays narrow.
SENTENCE_PUNCTUATION = rf"(?:(?<=[{HAN}])[,:;?!]|[,:;?!](?=[{HAN}])|\?|^\(\d+\)) ?"


def close_label_bracket(line: list[Character]) -> list[Character]:
    """In the label (f), the hook of the f often touches the bracket, and both are read as f."""
    text = join_text(line)
    if re.match(r"\(f(?!\))", text) and text.count("(") > text.count(")"):
        return line[:2] + build_characters(")") + line[2:]
    return line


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
