"""Rewrites keyboard, LaTeX and Unicode maths to the single notation of grammar.lark.

Constructs that need context to be recognised get a marker character here, which keeps the grammar
LALR(1): `⟦x⟧` for `|x|`, `2⌊1,3⌋` for a mixed number, `f@(x)` for a function application, `ⅆx` for
a differential and `ⅅ1xy;` for `dy/dx`.
"""

import re

from stepwell.solver.errors import UnsupportedQuestionError

LATEX_COMMANDS = (
    dict.fromkeys(("left", "right", "big", "Big", "bigl", "bigr", "displaystyle", "limits"), "")
    | dict.fromkeys(("frac", "dfrac", "tfrac", "cfrac"), r"\frac")
    | dict.fromkeys(("times", "cdot", "ast"), "*")
    | dict.fromkeys(("le", "leq", "leqslant", "leqq"), "≤")
    | dict.fromkeys(("ge", "geq", "geqslant", "geqq"), "≥")
    | dict.fromkeys(("vert", "lvert", "rvert", "mid"), "|")
    | {"div": "÷", "pm": "±", "lt": "<", "gt": ">", "ne": "≠", "neq": "≠", "approx": "≈"}
    | {"sqrt": "√", "int": "∫", "infty": "∞", "circ": "°", "degree": "°", "prime": "'"}
    | {"pi": "π", "theta": "θ", "alpha": "α", "beta": "β", "phi": "φ", "omega": "ω", "lambda": "λ"}
)
FUNCTION_PATTERN = r"(?:arc)?(?:sin|cos|tan)h?|cosec|sec|csc|cot|log|ln|lg|exp|abs"
SQUARE_NUMBER_PATTERN = "|".join(str(root**2) for root in range(1, 21))
SPELLINGS = [
    (re.compile(pattern), replacement)
    for pattern, replacement in (
        (rf"\\({FUNCTION_PATTERN})", r" \1"),
        (r"\\([%{}])", r"\1"),
        (r"\*\*", "^"),
        ("[×·]", "*"),
        ("<=|=<", "≤"),
        (">=", "≥"),
        (r"\+/-", "±"),
        (rf"(?i:{FUNCTION_PATTERN}|sqrt|cbrt)(?=[ (_])", lambda match: match[0].lower()),
        (r"sqrt|√\[\]", "√"),
        ("cbrt|∛", "√[3]"),
        ("∜", "√[4]"),
        ("cosec", "csc"),
        ("lg", "log"),
        (r"log([0-9]+)(?= ?\(| [0-9a-z])", r"log_\1"),
        ("pi", "π"),
        (r"(sin|cos|tan) ?(\d*π/\d+)(?![\w.^])", r"\1(\2)"),
        (r"(?<![A-Za-z]{3})(?<=[A-Za-z])_\{(\d)\}", r"_\1 "),
        (r"\^ ?(?:°|\{ ?° ?\})", "°"),
        (r"\^\{('+)\}", r"\1"),
        (r"\\frac ?(\w) ?(\w)", r"\\frac{\1}{\2}"),
        (r"\\frac ?(\w) ?\{", r"\\frac{\1}{"),
        (" +", " "),
    )
]
AMBIGUOUS_NOTATIONS = {
    "marker character in the input": re.compile("[⟦⟧⌊⌋@ⅆⅅ;]"),
    "exponent without brackets, as in e^2x": re.compile(
        rf"(?:e|(?<![\^\d])\d+)\^-?(?:\d+|[a-z](?!{FUNCTION_PATTERN}|d[a-z]))[a-z]"
    ),
    "argument without brackets, as in sin x/2": re.compile(
        rf"(?:{FUNCTION_PATTERN})(?:_\w+ |_(?:\([^()]*\)|\{{[^{{}}]*\}}) ?| ?)"
        rf"([\w.]+)/(?!\1|{FUNCTION_PATTERN})[\w.]"
    ),
    "root of a fraction without brackets, as in √16/25": re.compile(
        rf"√(?: \d+|{SQUARE_NUMBER_PATTERN})/\d"
    ),
    "radicand without brackets, as in √4x": re.compile(r"√ ?[\d.a-z]*\d[a-hj-z]|√ ?[a-z]{2}"),
    "letter or multiplication sign, as in y^2 x y^3": re.compile(
        r"^[^∫]*(?:[\d)}]|(?<![a-z])[a-z]) x (?:\d*|\(\d*)[a-z](?![a-z])"
    ),
    "label or factor, as in x = 5 (2)": re.compile(
        r"(?:(?<![_\d])\d+|(?<![a-z_])[a-z]|[-+]\w+\)) \(\d\) ?$"
    ),
    "fractional exponent without brackets, as in x^1/2": re.compile(r"\^-?1/\d"),
}
MIXED_NUMBER = re.compile(
    r"(?<![\d.^_/√])(?<!\^-)(\d+)(?: (\d+)/(\d+)(?![\d.^/])| ?\\frac ?\{(\d+)\} ?\{(\d+)\}(?!\^))"
)
ORDER = r"(?:\^\{?([1-9])\}?)?"
LEIBNIZ_NOTATIONS = [
    re.compile(rf"\\frac ?\{{ ?d{ORDER} ?([^\W\d])? ?\}} ?\{{ ?d ?([a-zα-ω]){ORDER} ?\}}"),
    re.compile(rf"\(d{ORDER} ?([^\W\d])?\)/\(d([a-zα-ω]){ORDER}\)"),
    re.compile(rf"(?<!\w)d{ORDER}([^\W\d])?/\(d([a-zα-ω]){ORDER}\)"),
    re.compile(rf"(?<!\w)d{ORDER}([^\W\d])? ?/ ?d([a-zα-ω]){ORDER}"),
]
APPLIED_NAME = re.compile(
    r"""(?<![A-Za-z])(?:
        [A-Za-z]'+(?=\ ?\()                        # g'(z)
        | ([fgFG])(?=\((?:(?!\1[^(])[^()])*[()])   # f(x + 1), but not the product g(g + 3)
        | [A-Za-z](?=\((?:-?[\d.]+|[a-zα-ω])\))    # p(2), s(t)
    )""",
    re.VERBOSE,
)
TIMES_LETTER = re.compile(
    r"(?<=[\d)}%]) ?[xX] ?(?=[\d.]|\\frac|√)|(?<=[\d)}%]) [xX] (?=\(|-\d)|(?<=\))[xX](?=\()"
)


def rewrite_notation(source: str) -> str:
    """Rewrite one normalised statement, or raise UnsupportedQuestionError if it is ambiguous."""
    source = re.sub(r"\\([A-Za-z]+)", lambda match: LATEX_COMMANDS.get(match[1], match[0]), source)
    for pattern, replacement in SPELLINGS:
        source = pattern.sub(replacement, source)
    for cause, pattern in AMBIGUOUS_NOTATIONS.items():
        if pattern.search(source):
            raise UnsupportedQuestionError(f"Ambiguous notation: {cause}")
    for pattern in LEIBNIZ_NOTATIONS:
        source = pattern.sub(mark_derivative, source)
    source = MIXED_NUMBER.sub(mark_mixed_number, replace_times_letter(source))
    source = APPLIED_NAME.sub(r"\g<0>@", mark_differential(source))
    return mark_absolute_values(source)


def replace_times_letter(source: str) -> str:
    """12 x 15  ->  12 * 15, if no other letter remains."""
    replaced = TIMES_LETTER.sub("*", source)
    has_letters = re.search("[A-Za-z]", replaced.replace(r"\frac", ""))
    # "3x2 + 5x2" is more often a polynomial with lost superscripts than a calculation.
    has_lost_superscript = re.search(r"\d[xX][23](?![\d.])", source) and re.search("[-+]", source)
    return source if has_letters or has_lost_superscript else replaced


def mark_mixed_number(match: re.Match[str]) -> str:
    whole, numerator, denominator = filter(None, match.groups())
    if int(numerator) >= int(denominator):
        raise UnsupportedQuestionError("Ambiguous notation: mixed number with an improper fraction")
    return f"{whole}⌊{numerator},{denominator}⌋"


def mark_derivative(match: re.Match[str]) -> str:
    order, function_name, variable_name, denominator_order = match.groups()
    if order != denominator_order:
        return match[0]
    return f"ⅅ{order or 1}{variable_name}{function_name or ''};"


def mark_differential(source: str) -> str:
    """Mark the `dx` of an integral, moving it out of a numerator to the end."""
    if "∫" not in source:
        return source
    if trailing := re.search(r"\*? ?d ?([a-zα-ω]) ?$", source):
        return f"{source[: trailing.start()]} ⅆ{trailing[1]}"
    if inner := re.search(r"d ?([a-zα-ω]) ?(?=\} ?\{|\)?/)", source):
        prefix = source[: inner.start()].rstrip()
        placeholder = " 1" if prefix.endswith(("{", "(", "∫")) else ""
        return f"{prefix}{placeholder}{source[inner.end() :]} ⅆ{inner[1]}"
    return source


def mark_absolute_values(source: str) -> str:
    """A bar closes an absolute value if one is open and an operand has just ended."""
    marked = ""
    for character in source:
        if character == "|":
            is_open = marked.count("⟦") > marked.count("⟧")
            marked += "⟧" if is_open and re.search(r"[\w)\]}⟧⌋] ?$", marked) else "⟦"
        else:
            marked += character
    return marked
