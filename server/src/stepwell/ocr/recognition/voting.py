"""Combines the readings of several views of one strip."""

import re
from collections import Counter, defaultdict
from statistics import fmean

from stepwell.ocr.characters import HAN, Cell, Character, join_text

MIN_WORD_GAP = 0.3


def combine_readings(readings: list[list[Character]], cells: list[Cell]) -> list[Character]:
    """Average the candidates word by word, so that disagreement lowers the confidence."""
    combined: list[Character] = []
    for word_cells in _split_words(cells):
        words = [[item for item in reading if item.cell in word_cells] for reading in readings]
        word = _combine_words(words, len(word_cells))
        for previous, character in zip([None, *word], word, strict=False):
            if previous is None:
                character.gap_before = word_cells[0].gap_before
            elif character.cell and character.cell is not previous.cell:
                character.gap_before = character.cell.gap_before
        combined += word
    return _remove_percent_fragments(combined)


def _remove_percent_fragments(characters: list[Character]) -> list[Character]:
    """The rings and stroke of a percent sign are separate glyphs, which can each be read."""
    fragments = set()
    for match in re.finditer("[0o°./%]*(%)[0o。,.]?", join_text(characters)):
        for character in characters[match.start() : match.start(1)]:
            if character.text != "0" or (character.cell and character.cell.bottom > 0.2):
                fragments.add(character)
        for character in characters[match.end(1) : match.end()]:
            if character.gap_before < 0.05:
                fragments.add(character)
    return [character for character in characters if character not in fragments]


def _split_words(cells: list[Cell]) -> list[list[Cell]]:
    words: list[list[Cell]] = []
    for cell in cells:
        if not words or cell.gap_before >= MIN_WORD_GAP:
            words.append([])
        words[-1].append(cell)
    return words


def _combine_words(words: list[list[Character]], cell_count: int) -> list[Character]:
    votes = Counter(map(len, words))
    # Letters in a long word touch or break too often for the number of cells to be evidence.
    if cell_count in votes and not re.search(rf"[a-z]{{4}}|[{HAN}]", join_text(words[0])):
        votes[cell_count] += 2
    length = max(votes, key=lambda length: (votes[length], length))
    agreement = votes[length] / votes.total()
    columns = zip(*(word for word in words if len(word) == length), strict=True)
    return [_average_characters(column, agreement) for column in columns]


def _average_characters(characters: tuple[Character, ...], agreement: float) -> Character:
    candidates: dict[str, float] = defaultdict(float)
    for character in characters:
        for text, probability in character.candidates.items():
            candidates[text] += probability / len(characters)
    return Character(
        dict(candidates),
        cell=Counter(character.cell for character in characters).most_common(1)[0][0],
        position=fmean(character.position for character in characters),
        follows_space=any(character.follows_space for character in characters),
        max_confidence=min(agreement, max(item.max_confidence for item in characters)),
    )
