"""Answers the three suggestion chips on a solver step from the rule catalogue."""

import re
from enum import Enum, auto

from stepwell.locales import Locale
from stepwell.moderation.phrases import normalize_phrase
from stepwell.providers.solver_pool import SolverPool
from stepwell.solver.catalog import get_rule_messages
from stepwell.tutor.examples import build_example
from stepwell.tutor.threads import ThreadContext

COURTESY_OR_PUNCTUATION = re.compile(
    r"\b(?:please|pls|plz|thanks|(?:can|could) (?:you|u|i (?:have|get)))\b"
    r"|请|可以|能不能|麻烦|谢谢|一下|[吧吗呢]|[\W_]"
)


class Chip(Enum):
    SIMPLE = auto()
    EXAMPLE = auto()
    HINT = auto()


# Matched against the whole normalised message, without spaces or COURTESY_OR_PUNCTUATION.
CHIP_PATTERNS = {
    Chip.SIMPLE: re.compile(
        "explain(?:it|this|that|thisstep)?(?:more)?(?:simply|simpler)|简单地?(?:解释|说明|讲讲?)"
        "|[讲说]得?简单一?点"
    ),
    Chip.EXAMPLE: re.compile(
        "(?:(?:give|show)(?:me)?)?(?:an|another)?example|再?(?:举|给我?)一?个?例子?|例子"
    ),
    Chip.HINT: re.compile("(?:give(?:me)?)?a?hint|(?:给我?)?一?[个点]?提示"),
}


def parse_chip(text: str) -> Chip | None:
    phrase = COURTESY_OR_PUNCTUATION.sub("", normalize_phrase(text))
    return next((chip for chip in Chip if CHIP_PATTERNS[chip].fullmatch(phrase)), None)


async def answer_chip(
    pool: SolverPool, chip: Chip, context: ThreadContext, locale: Locale
) -> str | None:
    """Return rich text, or None if the catalogue has no answer for the context's step."""
    rule_key = context.step.rule_key
    if rule_key is None:
        return None
    try:
        messages = get_rule_messages(rule_key, locale)
    except KeyError:
        # A stored solution can name a rule that a later release removed.
        return None
    if chip is Chip.EXAMPLE:
        return await build_example(pool, rule_key, context, locale)
    return messages.simple if chip is Chip.SIMPLE else messages.hint
