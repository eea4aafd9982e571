"""Maps instruction words to concepts through the tables in solver/vocabulary."""

import re
from functools import cache

from stepwell.solver.data_files import load_tables
from stepwell.solver.errors import UnsupportedQuestionError
from stepwell.solver.reading.normalization import CIRCLED_LABELS

FILLER = "filler"
MAX_PHRASE_WORD_COUNT = 12
# An English word, or any other single character (Chinese has no spaces) except punctuation.
# A hyphen that does not follow a letter may be a minus sign, so it counts as an unknown word.
WORD = re.compile(
    rf"""[a-z]+(?:'[a-z]+)?|[^\s.,;:?!"'()\[\]。、「」{CIRCLED_LABELS}-]|(?<![a-z])-"""
)
CONTRACTION = re.compile(r"\bwhat'?s\b")


def split_words(text: str) -> tuple[str, ...]:
    return tuple(WORD.findall(CONTRACTION.sub("what is", text.lower())))


def list_entries() -> list[tuple[tuple[str, ...], str]]:
    """Return every (phrase words, concept) pair of every table."""
    return [
        (split_words(phrase), concept)
        for table in load_tables("vocabulary").values()
        for concept, phrases in table.items()
        for phrase in phrases
    ]


@cache
def get_concepts_by_phrase() -> dict[tuple[str, ...], str]:
    # Fillers sort first, so a table that gives a filler word a meaning overrides it.
    return dict(sorted(list_entries(), key=lambda entry: entry[1] != FILLER))


@cache
def get_known_words() -> frozenset[str]:
    """Return the words that are prose even next to maths. "ac" in "ac method" is not one."""
    phrases = get_concepts_by_phrase()
    return frozenset(word for words in phrases for word in words if len(words) == 1 or word[2:])


def is_known_word(word: str) -> bool:
    return word.lower() in get_known_words()


def find_concepts(prose: str) -> list[str]:
    """Translate `prose` by longest match, dropping fillers. An unknown word declines."""
    concepts_by_phrase = get_concepts_by_phrase()
    words = split_words(prose)
    concepts: list[str] = []
    while words:
        prefixes = (words[:count] for count in range(MAX_PHRASE_WORD_COUNT, 0, -1))
        phrase = next((prefix for prefix in prefixes if prefix in concepts_by_phrase), None)
        if phrase is None:
            raise UnsupportedQuestionError("The question has a word outside the vocabulary")
        concepts.append(concepts_by_phrase[phrase])
        words = words[len(phrase) :]
    return [concept for concept in concepts if concept != FILLER]
