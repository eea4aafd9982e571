"""Character-level clean-up that applies to prose and maths alike."""

import re
import unicodedata

SUPERSCRIPTS = "⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁽⁾ⁿˣʸ"
SUBSCRIPTS = "₀₁₂₃₄₅₆₇₈₉ₐₑₙₓ"
CIRCLED_LABELS = "①-⒇ⓐ-ⓩ"
CHARACTER_REPLACEMENTS = str.maketrans(
    dict.fromkeys("−–—‐‑‒―﹣", "-")
    | dict.fromkeys("⋅∙•・‧", "·")
    | dict.fromkeys("✕✖⨯", "×")
    | dict.fromkeys("≦⩽", "≤")
    | dict.fromkeys("≧⩾", "≥")
    | dict.fromkeys("’‘′", "'")
    | dict.fromkeys("“”", '"')
    | dict.fromkeys("⁄∕", "/")
    | {"∗": "*", "∣": "|", "【": "[", "】": "]", "〔": "[", "〕": "]"}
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
    text = "\n".join(map(normalize_spacing, text.splitlines()))
    # NFKC would turn "x²" into "x2", "log₂8" into "log28" and "1½" into "11/2".
    text = re.sub(f"[{SUPERSCRIPTS}]+", r"^{\g<0>}", text)
    text = re.sub(f"[{SUBSCRIPTS}]+", r"_{\g<0>}", text)
    text = re.sub(r"(?<![\w)])\^\{(\w+)\}√", r"√[\1]", text)
    text = re.sub(r"(?<=\d)[¼-¾⅐-⅞]", r" \g<0>", text)
    text = re.sub(r"(?<!\d\s)[¼-¾⅐-⅞]", r"(\g<0>)", text).replace("º", "°")
    # It would also turn the part label "①" into the number 1.
    text = re.sub(f"[^{CIRCLED_LABELS}]+", lambda run: unicodedata.normalize("NFKC", run[0]), text)
    return text.translate(CHARACTER_REPLACEMENTS).strip()


def normalize_spacing(line: str) -> str:
    visible = (item for item in line if item.isspace() or unicodedata.category(item)[0] != "C")
    return " ".join("".join(visible).split())


def remove_labels(text: str) -> str:
    """Remove the question number, the part label and the mark allocation from normalised text."""
    without_number = QUESTION_NUMBER.sub("", MARK_ALLOCATION.sub(" ", text).strip())
    return QUESTION_NUMBER.sub("", without_number)
