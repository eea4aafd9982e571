"""Character-level clean-up that applies to prose and maths alike."""

import re
import unicodedata

SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾ⁿˣʸ"
CHARACTER_REPLACEMENTS = str.maketrans(
    dict.fromkeys("−–—‐‑‒―﹣", "-")
    | dict.fromkeys("⋅∙•・‧", "·")
    | dict.fromkeys("✕✖⨯", "×")
    | dict.fromkeys("≦⩽", "≤")
    | dict.fromkeys("≧⩾", "≥")
    | dict.fromkeys("’‘′", "'")
    | dict.fromkeys("“”", '"')
    | dict.fromkeys("⁄∕", "/")
    | {"∗": "*", "∣": "|", "【": "[", "】": "]", "〔": "[", "〕": "]", "\t": " "}
)
QUESTION_NUMBER = re.compile(
    r"""^(?:
        (?:question|problem|exercise|ex\.?|no\.|\#)\s*\d+[a-z]?\s*[.):]?\s
        | q\.?\s?\d+[a-z]?(?:\s*[.):]|\s(?!\s*[-+=*/]))
        | 第\s*\w{1,3}\s*[题題][.:、]?
        | \d{1,3}[a-z]?\)
        | \d{1,3}\.(?:\s|(?=[a-z]{3}|[\u4e00-\u9fff]))
        | [\d一二三四五六七八九十]{1,3}、(?![^\u4e00-\u9fff]*、)
        | [a-h][.)]\s
        # "(2) (3)" and "(a) - 1" are maths, so a bracketed label must precede a word or an operand.
        | \((?:\d{1,2}|[a-h]|[ivx]{2,4}|i)\)(?:\s+(?=[\w$\\√|])|(?=[a-z]{5}|[\u4e00-\u9fff]))
    )\s*(?=\S)""",
    re.IGNORECASE | re.VERBOSE,
)
MARK_ALLOCATION = re.compile(
    r"[(\[]\s*(?:total:?\s*|本题|本題|共)?\d+\s*(?:marks?|points?|pts?|分)\s*[)\]]", re.IGNORECASE
)


def normalize_text(text: str) -> str:
    """Map full-width and typographic characters to their keyboard forms."""
    # NFKC would turn "x²" into "x2", "1½" into "11/2" and "①" into "1", so these come first.
    text = re.sub(r"(?<![\w)])([³⁴⁵⁶⁷⁸⁹])√", r"√[\1]", text)
    text = re.sub(f"[{SUPERSCRIPTS}]+", r"^{\g<0>}", text)
    text = re.sub(r"(?<=\d)[¼-¾⅐-⅞]", r" \g<0>", text)
    text = re.sub(r"(?<!\d )[¼-¾⅐-⅞]", r"(\g<0>)", text)
    text = re.sub("[①-⒇ⓐ-ⓩ]", ";", text).replace("º", "°")
    text = unicodedata.normalize("NFKC", text).translate(CHARACTER_REPLACEMENTS)
    lines = (remove_invisible_characters(line).strip() for line in text.splitlines())
    return re.sub(" +", " ", "\n".join(lines)).strip("\n ;")


def remove_invisible_characters(line: str) -> str:
    return "".join(item for item in line if unicodedata.category(item) not in ("Cc", "Cf", "Cs"))


def remove_labels(text: str) -> str:
    """Remove the question number, the part label and the mark allocation from normalised text."""
    without_number = QUESTION_NUMBER.sub("", MARK_ALLOCATION.sub(" ", text).strip())
    return QUESTION_NUMBER.sub("", without_number)
