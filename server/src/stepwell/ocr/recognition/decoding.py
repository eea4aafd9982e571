"""Decodes the frames of one view into characters, and accounts for the ink of every cell."""

from itertools import groupby

import numpy as np

from stepwell.ocr.characters import Cell, Character, is_han
from stepwell.ocr.layout.shapes import classify_operator, is_letter_x, is_ring
from stepwell.ocr.recognition.network import BLANK, Frames

CANDIDATE_COUNT = 8
MARK_PROBABILITY = 0.8
# Lengths in capital heights.
MAX_LETTER_WIDTH = 1.0
HAN_RADIUS = 0.7
MAX_FRAGMENT_GAP = 0.1
MAX_DOT_SIZE = 0.33


def decode_frames(frames: Frames, cells: list[Cell]) -> list[Character]:
    characters = _decode_greedily(frames)
    by_cell: dict[Cell, list[Character]] = {cell: [] for cell in cells}
    for character, cell in zip(characters, _align_cells(characters, cells), strict=True):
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


def _align_cells(characters: list[Character], cells: list[Cell]) -> list[Cell]:
    """Return the cell of each character under the cheapest order-preserving assignment."""
    if not characters:
        return []
    lefts, rights = np.array([(cell.left, cell.right) for cell in cells]).T
    sharing_costs = np.where(rights - lefts < MAX_LETTER_WIDTH, 0.5, 0.1)
    totals: list[np.ndarray] = []
    for character in characters:
        costs = np.abs(np.clip(character.position, lefts, rights) - character.position)
        if totals:
            best_earlier = np.r_[np.inf, np.minimum.accumulate(totals[-1])[:-1]]
            costs += np.minimum(best_earlier, totals[-1] + sharing_costs)
        totals.append(costs)
    indices = [int(totals[-1].argmin())]
    for total in reversed(totals[:-1]):
        total[indices[-1]] += sharing_costs[indices[-1]]
        indices.append(int(total[: indices[-1] + 1].argmin()))
    return [cells[index] for index in reversed(indices)]


def _resolve_cell(
    cell: Cell, own: list[Character], characters: list[Character], frames: Frames
) -> list[Character]:
    if any(is_han(character.text) for character in own):
        return own
    preceding = [character for character in characters if character.position < cell.left]
    mark = None if own else _classify_mark(cell)
    if mark and preceding and preceding[-1].text.isascii() and preceding[-1].text.isalnum():
        return [Character({mark: MARK_PROBABILITY}, cell, cell.centre)]
    if any(
        is_han(item.text) and abs(item.position - cell.centre) < HAN_RADIUS for item in characters
    ):
        if not own or _is_han_fragment(cell, own, characters):
            return []
    if operator := classify_operator(cell.glyph):
        return [Character({operator: 1.0}, cell, cell.centre)]
    if own:
        # Punctuation can touch the glyph before it, but never the glyph after it.
        return [*(item for item in own[:-1] if item.text not in ".,'"), own[-1]]
    is_speck = max(cell.width, cell.height) < MAX_DOT_SIZE
    if is_speck or any(_is_fragment(cell, item.cell) for item in characters if item.cell):
        return []
    return [_force_character(cell, frames)]


def _classify_mark(cell: Cell) -> str | None:
    """Return the full stop or degree sign that the recogniser skipped in `cell`, if any."""
    if cell.bottom > 0.4 and cell.gap_before < 0.25 and is_ring(cell.glyph):
        return "°"
    is_dot = 0.08 < cell.height < MAX_DOT_SIZE and 0.6 < cell.width / cell.height < 1.6
    return "." if is_dot and abs(cell.bottom) < 0.15 and cell.gap_before < 0.35 else None


def _is_han_fragment(cell: Cell, own: list[Character], characters: list[Character]) -> bool:
    """Return whether `own` is a stroke of a Chinese character that was read as punctuation."""
    touches_han = any(
        _measure_gap(cell, character.cell) < MAX_FRAGMENT_GAP
        for character in characters
        if character.cell and is_han(character.text)
    )
    return touches_han and all(item.confidence < 0.5 and not item.text.isalnum() for item in own)


def _measure_gap(cell: Cell, other: Cell) -> float:
    return max(cell.left, other.left) - min(cell.right, other.right)


def _is_fragment(cell: Cell, neighbour: Cell) -> bool:
    """Return whether `cell` is a piece of `neighbour` that a faint hairline left detached."""
    gap = _measure_gap(cell, neighbour)
    return gap < MAX_FRAGMENT_GAP and cell.width + neighbour.width + gap < MAX_LETTER_WIDTH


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
