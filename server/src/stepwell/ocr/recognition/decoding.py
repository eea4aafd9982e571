"""Decodes the frames of one view into characters, and accounts for the ink of every cell."""

from itertools import groupby

import numpy as np

from stepwell.ocr.characters import Cell, Character, is_han, join_text
from stepwell.ocr.layout.shapes import classify_operator, is_letter_x, is_ring
from stepwell.ocr.recognition.alignment import MAX_LETTER_WIDTH, align_cells
from stepwell.ocr.recognition.network import BLANK, Frames

CANDIDATE_COUNT = 8
MARK_PROBABILITY = 0.8
# Lengths in capital heights.
MAX_HAN_WIDTH = 1.2
HAN_RADIUS = 0.7
NEIGHBOUR_RADIUS = 1.5
MAX_HAIRLINE_GAP = 0.1
MAX_HAN_STROKE_GAP = 0.15
MAX_DOT_SIZE = 0.33


def decode_frames(frames: Frames, cells: list[Cell]) -> list[Character]:
    characters = _decode_greedily(frames)
    by_cell: dict[Cell, list[Character]] = {cell: [] for cell in cells}
    for character, cell in zip(characters, align_cells(characters, cells), strict=True):
        character.cell = cell
        by_cell[cell].append(character)
    return [
        character
        for cell in cells
        for character in _resolve_cell(cell, by_cell[cell], characters, frames)
    ]


def _decode_greedily(frames: Frames) -> list[Character]:
    characters = []
    follows_space = False
    best_classes = frames.probabilities.argmax(axis=1)
    for class_index, group in groupby(range(len(best_classes)), key=best_classes.__getitem__):
        symbol = frames.alphabet[class_index]
        if symbol == " ":
            follows_space = True
        elif symbol != BLANK:
            indices = list(group)
            peak_index = indices[frames.probabilities[indices, class_index].argmax()]
            position = float(frames.positions[indices].mean())
            candidates = _get_candidates(frames, peak_index)
            characters.append(Character(candidates, position=position, follows_space=follows_space))
            follows_space = False
    return characters


def _get_candidates(frames: Frames, frame_index: int) -> dict[str, float]:
    """Return the likeliest symbols of a frame, given that it is neither blank nor a space."""
    probabilities = frames.probabilities[frame_index, 1:-1] + np.finfo(np.float32).tiny
    total = probabilities.sum()
    best_indices = np.argpartition(probabilities, -CANDIDATE_COUNT)[-CANDIDATE_COUNT:]
    return {frames.alphabet[i + 1]: float(probabilities[i] / total) for i in best_indices}


def _resolve_cell(
    cell: Cell, own: list[Character], characters: list[Character], frames: Frames
) -> list[Character]:
    """Return the characters of `cell`, given that the alignment assigned it `own`."""
    if any(is_han(character.text) for character in own):
        return own
    neighbours = [
        character
        for character in characters
        if character not in own and abs(character.position - cell.centre) < NEIGHBOUR_RADIUS
    ]
    if not own and (mark := _classify_mark(cell, neighbours)):
        return [Character({mark: MARK_PROBABILITY}, cell, cell.centre)]
    if any(_is_fragment(cell, own, neighbour) for neighbour in neighbours):
        return []
    if operator := classify_operator(cell.glyph):
        return [Character({operator: 1.0}, cell, cell.centre)]
    if own:
        # Punctuation can touch the glyph before it, but never the glyph after it.
        return [*(item for item in own[:-1] if item.text not in ".,'"), own[-1]]
    is_speck = max(cell.width, cell.height) < MAX_DOT_SIZE
    return [] if is_speck else [_force_character(cell, frames)]


def _classify_mark(cell: Cell, neighbours: list[Character]) -> str | None:
    """Return the full stop or degree sign that the recogniser skipped in `cell`, if any."""
    before = join_text(item for item in neighbours if item.position < cell.centre)[-1:]
    if not (before.isascii() and before.isalnum() and 0.6 < cell.width / cell.height < 1.6):
        return None
    if cell.bottom > 0.4 and cell.height > 0.2 and cell.gap_before < 0.25 and before.isdigit():
        return "°"
    following = [item for item in neighbours if item.position > cell.centre and item.text.islower()]
    if any(_is_fragment(cell, [], neighbour) for neighbour in following):
        return None
    is_dot = 0.08 < cell.height < MAX_DOT_SIZE and abs(cell.bottom) < 0.15
    return "." if is_dot and 0 < cell.gap_before < 0.45 else None


def _is_fragment(cell: Cell, own: list[Character], neighbour: Character) -> bool:
    """Return whether `cell` is a detached part of the glyph of `neighbour`."""
    other = neighbour.cell
    if other is None:
        return False
    gap = max(cell.left, other.left) - min(cell.right, other.right)
    total_width = cell.width + gap + other.width
    if not is_han(neighbour.text):
        max_width = MAX_LETTER_WIDTH * (1.5 if neighbour.text in "mwMW" else 1)
        is_unread = not own and not classify_operator(cell.glyph)
        return is_unread and gap < MAX_HAIRLINE_GAP and total_width < max_width
    if not own:
        is_variable = total_width > MAX_HAN_WIDTH and cell.top < 0.7 and is_letter_x(cell.glyph)
        return abs(neighbour.position - cell.centre) < HAN_RADIUS and not is_variable
    is_stroke = all(map(_can_be_han_stroke, own)) and not is_ring(cell.glyph)
    return is_stroke and gap < MAX_HAN_STROKE_GAP and total_width < MAX_HAN_WIDTH


def _can_be_han_stroke(character: Character) -> bool:
    if character.text.isalnum() or character.text in ",、。;'":
        return False
    return character.confidence < 0.8 or character.text in ".-"


def _force_character(cell: Cell, frames: Frames) -> Character:
    """Return the likeliest symbol for a cell whose frames all decoded as blank."""
    distances = np.abs(frames.positions - cell.centre)
    indices = np.flatnonzero(distances <= max(0.4 * cell.width, distances.min()))
    evidence = frames.probabilities[indices, 1:-1].sum(axis=1)
    candidates = _get_candidates(frames, int(indices[evidence.argmax()]))
    character = Character(candidates, cell, cell.centre)
    # The recogniser often skips an italic x, which its shape then confirms.
    if not is_letter_x(cell.glyph):
        character.mark_doubtful()
    return character
