"""Reduces any model output to short notes: no paragraph, invented quotation or rewritten text."""

import re
from collections.abc import Callable, Iterable, Sequence
from difflib import SequenceMatcher
from itertools import accumulate
from typing import TypeVar

from stepwell.essays.schemas import EssaySection, FeedbackComment
from stepwell.moderation.length import count_words, truncate_words
from stepwell.moderation.phrases import HAN, QUOTATION

MAX_TOTAL_WORD_COUNT = 600
MAX_CARD_COUNT = 8
MAX_POINT_COUNT = 5
MAX_HEADING_WORD_COUNT = 12
MAX_POINT_WORD_COUNT = 25
MAX_POINT_SENTENCE_COUNT = 2
MAX_QUOTE_WORD_COUNT = 30
MAX_ADVICE_WORD_COUNT = 45
MAX_ADVICE_SENTENCE_COUNT = 3
# Advice may suggest a phrase, such as "on the other hand", but nothing longer.
MAX_SUGGESTED_WORD_COUNT = 4
MIN_REWRITE_SIMILARITY = 0.6

LIST_MARKER_OR_EMPHASIS = re.compile(r"^(?:[-*•#]+|\d+[.)])\s+|\*\*")
SENTENCE_BREAK = re.compile(r"(?<=\w{3}[.!?])\s+(?=[A-Z])|[。！？](?=\w)")
WORD = re.compile(rf"[{HAN}]|[^\W{HAN}]+")
REPLACEMENT_WORDING = re.compile(
    r"(?:\b(?:re-?writ\w+|rephrase|reword|revised?|replace|version|instead|write|say|try)\b"
    r"(?: \w+){0,3}:"
    r"|(?:[改换換]成|改[为為]|改?[写寫][成为為]|[这這][样樣][写寫])[:：])(?P<wording>.+)",
    re.IGNORECASE,
)

CardT = TypeVar("CardT")


def restrict_sections(sections: Iterable[EssaySection]) -> list[EssaySection]:
    cards = [card for card in map(restrict_section, sections) if card]
    return limit_total_length(cards, lambda card: [card.heading, *card.points])


def restrict_comments(comments: Iterable[FeedbackComment], draft: str) -> list[FeedbackComment]:
    cards = [card for comment in comments if (card := restrict_comment(comment, draft))]
    return limit_total_length(cards, lambda card: [card.heading, card.quote or "", card.advice])


def restrict_section(section: EssaySection) -> EssaySection | None:
    heading = clean_note(section.heading, MAX_HEADING_WORD_COUNT)
    notes = (clean_note(point, MAX_POINT_WORD_COUNT) for point in section.points)
    points = list(dict.fromkeys(filter(None, notes)))[:MAX_POINT_COUNT]
    return EssaySection(heading=heading, points=points) if heading and points else None


def restrict_comment(comment: FeedbackComment, draft: str) -> FeedbackComment | None:
    heading = clean_note(comment.heading, MAX_HEADING_WORD_COUNT)
    advice = clean_note(comment.advice, MAX_ADVICE_WORD_COUNT, MAX_ADVICE_SENTENCE_COUNT)
    quote = find_quote(comment.quote or "", draft)
    has_invented_quote = bool(comment.quote) and quote is None
    if not heading or not advice or has_invented_quote or is_rewrite(advice, quote, draft):
        return None
    return FeedbackComment(
        category=comment.category,
        heading=heading,
        quote=quote and truncate_words(quote, MAX_QUOTE_WORD_COUNT),
        advice=advice,
    )


def clean_note(
    text: str, max_word_count: int, max_sentence_count: int = MAX_POINT_SENTENCE_COUNT
) -> str | None:
    """Return `text` as one plain line, or None if it is too long: cut prose is still prose."""
    note = LIST_MARKER_OR_EMPHASIS.sub("", " ".join(text.split()))
    sentence_count = len(SENTENCE_BREAK.split(note))
    is_short = count_words(note) <= max_word_count and sentence_count <= max_sentence_count
    return note if is_short else None


def find_quote(quote: str, draft: str) -> str | None:
    """Return the span of `draft` with the words of `quote`, ignoring case and punctuation."""
    words = WORD.findall(quote)
    if not words:
        return None
    if quote.strip() in draft:
        return quote.strip()
    match = re.search(r"\W*".join(map(re.escape, words)), draft, re.IGNORECASE)
    return match[0] if match else None


def is_rewrite(advice: str, quote: str | None, draft: str) -> bool:
    """Return whether `advice` supplies wording that is not in `draft`, or paraphrases `quote`."""
    wordings = [quotation[1:-1] for quotation in QUOTATION.findall(advice)]
    wordings += REPLACEMENT_WORDING.findall(advice)
    has_new_wording = any(
        count_words(wording) > MAX_SUGGESTED_WORD_COUNT and find_quote(wording, draft) is None
        for wording in wordings
    )
    matcher = SequenceMatcher(a=WORD.findall(advice.lower()), b=WORD.findall((quote or "").lower()))
    return has_new_wording or matcher.ratio() >= MIN_REWRITE_SIMILARITY


def limit_total_length(
    cards: Sequence[CardT], list_texts: Callable[[CardT], list[str]]
) -> list[CardT]:
    cards = cards[:MAX_CARD_COUNT]
    totals = accumulate(count_words(" ".join(list_texts(card))) for card in cards)
    return [
        card for card, total in zip(cards, totals, strict=True) if total <= MAX_TOTAL_WORD_COUNT
    ]
