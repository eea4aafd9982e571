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


def normalize_text(text: str) -> str:
    """Map full-width and typographic characters to their keyboard forms."""
    text = "\n".join(map(normalize_spacing, text.splitlines()))
    # NFKC would turn "x²" into "x2", "log₂8" into "log28" and "1½" into "11/2".
    text = re.sub(f"[{SUPERSCRIPTS}]+", r"^{\g<0>}", text)
    text = re.sub(f"[{SUBSCRIPTS}]+", r"_{\g<0>}", text)
    text = re.sub(r"(?<![\w)])\^\{(\w+)\}√", r"√[\1]", text)
    text = re.sub(r"(?<=\d)[¼-¾⅐-⅞]", r" \g<0>", text)
    text = re.sub(r"(?<!\d\s)[¼-¾⅐-⅞]", r"(\g<0>)", text).replace("º", "°")
    # Chinese text has no space after the part label "（2）", which would then read as a factor.
    text = re.sub(r"(?<![A-Za-z\d)）])（\d{1,2}）(?=\S)", r"\g<0> ", text)
    # NFKC would also turn the part label "①" into the number 1.
    text = re.sub(f"[^{CIRCLED_LABELS}]+", lambda run: unicodedata.normalize("NFKC", run[0]), text)
    return text.translate(CHARACTER_REPLACEMENTS).strip()


def normalize_spacing(line: str) -> str:
    visible = (item for item in line if item.isspace() or unicodedata.category(item)[0] != "C")
    return " ".join("".join(visible).split())
