"""Removes the explanations that students write around their maths."""

import re

from stepwell.solver.reading.notation import FUNCTION_PATTERN

RELATION = "[=<>≤≥≠≈]"
THEN, OR, AND, REMOVED = "⇒∨∧¶"


def match_words(english: str, other: str) -> str:
    return rf"(?i:(?<![a-z\\+])(?:{english})(?![a-z+^]))|{other}"


METHOD_WORDS = re.compile(
    match_words(
        "(?:add|subtract|multipl|divi[ds]|cancel|expand|simplif|collect|group|factor|solv|combin"
        "|rearrang|squar|isolat|distribut|convert|equat|substitut|rationali|exponent|fraction"
        "|denominator|numerator|bracket|parenthes|term|side|power|base|root|log|method|propert"
        "|rule|law|formula|reciprocal|conjugate|invers|check|answer|solution|value|sign|graph"
        "|sketch|parabola|critical|domain|positive|negative|flip|grid|both|interval)[a-z]*"
        "|indices|foil|b[ioe]dmas|pemdas|kfc|on its own|by itself|number line",
        "方程|等式|公[式理]|性[质質]|定[理义義]|[法律解根项項]|括[号號]|分[母子数數]|[通约約]分"
        "|[化变變移]|整理|展[开開]|[平配开開乘]方|[指底对對倒系係][数數]|[算两兩]|[抛拋]物[线線]",
    )
)
# Without one of these words, the numbers beside it could state something else.
SIGNIFICANT_WORDS = re.compile(
    match_words(
        r"(?:can)?not|\w+n't|never|except|wrong|negative(?! case)|opposite|plus|minus|times|over"
        r"|squared|cubed|half|double|point|percent\w*|remainder|recurring|than|least|most|between"
        r"|about|approx\w*|roughly|nearest|(?:of|power)(?= ?[-\d(])|(?<=\d )[a-z]+$",
        "不(?!等[号號式])|[加减減乘除](?!法)|[非负負倍余餘约約]|[大小][于於]|相反|分之",
    )
)
WORD = (
    rf"(?<![\w\\])(?![a-z]?(?:{FUNCTION_PATTERN}|sqrt|cbrt|pi)[a-z]?\b)"
    r"(?:[a-z]{3,}(?:'[a-z]+)?|[ai](?= [a-z]{2})|a[nst]|b[ey]|i[nst]|o[fn]|[dgt]o|up)(?![\w^(])"
)
PROSE = re.compile(rf"(?:(?:{WORD}|[一-鿿]) ?)+", re.IGNORECASE | re.ASCII)
# An operator or an "or" without its operand, and a number without the sentence that it was in.
DANGLING_MATHS = re.compile(
    rf"(?:[-+±×÷*/^√]|{RELATION})[ {THEN}]*{REMOVED}|{REMOVED}(?:[+×÷*/^]|- |{RELATION})"
    rf"|{OR}[ {THEN}{REMOVED}]*$"
    rf"|(?:^|[{REMOVED}{THEN}{AND}:]) ?-?[\d.]+[a-z]? ?(?:$|[{REMOVED}{THEN}{AND},])"
)


def remove_prose(text: str, line: str) -> str:
    """Replace the words of `text`, a rewrite of `line`, unless that could change its meaning."""
    has_relation = re.search(RELATION, text)
    if not (has_relation or METHOD_WORDS.search(line)):
        return text
    has_maths = has_relation or re.search(r"\d", text)
    marked = PROSE.sub(REMOVED, text)
    if has_maths and (SIGNIFICANT_WORDS.search(text) or DANGLING_MATHS.search(marked)):
        return text
    return marked.replace(REMOVED, THEN)
