"""Matches decoded characters, whose positions are approximate, to the cells of a strip."""

import numpy as np

from stepwell.ocr.characters import Cell, Character

# Widths and costs are in capital heights.
MAX_LETTER_WIDTH = 1.0


def align_cells(characters: list[Character], cells: list[Cell]) -> list[Cell]:
    """Return the cell of each character under the cheapest order-preserving assignment."""
    if not characters:
        return []
    lefts, rights = np.array([(cell.left, cell.right) for cell in cells]).T
    sharing_costs = np.where(rights - lefts < MAX_LETTER_WIDTH, 0.5, 0.1)
    small_cell_costs = np.array([0.4 * (cell.height < 0.5) for cell in cells])
    totals: list[np.ndarray] = []
    for character in characters:
        costs = np.abs(np.clip(character.position, lefts, rights) - character.position)
        if character.text.isalnum() and character.text != "一":
            costs += small_cell_costs
        if totals:
            best_earlier = np.r_[np.inf, np.minimum.accumulate(totals[-1])[:-1]]
            costs += np.minimum(best_earlier, totals[-1] + sharing_costs)
        totals.append(costs)
    indices = [int(totals[-1].argmin())]
    for total in reversed(totals[:-1]):
        total[indices[-1]] += sharing_costs[indices[-1]]
        indices.append(int(total[: indices[-1] + 1].argmin()))
    return [cells[index] for index in reversed(indices)]
