"""Area-model whiteboards for expanding and factorising."""

from collections import Counter
from collections.abc import Callable, Mapping, Sequence

from stepwell.locales import Locale
from stepwell.solver import tree
from stepwell.solver.catalog import render_text
from stepwell.solver.drawing.builders import omit_if_oversized
from stepwell.solver.linear_text import format_label
from stepwell.solver.solution import MessageArgument, Phrase
from stepwell.solver.terms import Term, add_like_terms, build_term, build_term_sum, merge_roots
from stepwell.solver.tree import Node
from stepwell.steps import Visual
from stepwell.visuals import (
    Tone,
    WhiteboardCell,
    WhiteboardFrame,
    WhiteboardGrid,
    WhiteboardLine,
    WhiteboardSpan,
    WhiteboardSpec,
    build_visual,
)

EXPANSION_FRAMES = ("label_sides", "fill_boxes", "add_boxes")
FACTORIZATION_FRAMES = ("place_corners", "split_middle", "find_sides", "add_middle", "read_factors")


@omit_if_oversized
def draw_expansion(rows: list[Term], columns: list[Term], locale: Locale) -> Visual | None:
    products = [merge_roots(row * column) for row in rows for column in columns]
    total = build_term_sum(add_like_terms(products))
    blocks: list[WhiteboardLine | WhiteboardGrid] = [
        build_grid(rows, columns, header_frame=0, get_cell_frame=lambda _: 1),
        build_line(total, frame=2),
    ]
    arguments = {"products": tuple(map(build_term, products))}
    return build_whiteboard(EXPANSION_FRAMES, blocks, (rows, columns), arguments, locale)


@omit_if_oversized
def draw_factorization(rows: list[Term], columns: list[Term], locale: Locale) -> Visual | None:
    """Draw a trinomial from its two binomial factors."""
    first, *middle, last = (row * column for row in rows for column in columns)
    middle_total = build_term_sum(add_like_terms(middle))
    factors = tree.Product((build_term_sum(rows), build_term_sum(columns)))
    arguments: dict[str, MessageArgument] = {
        "first": build_term(first),
        "last": build_term(last),
        "parts": tuple(map(build_term, middle)),
        "middle": middle_total,
    }
    middle_spans = [
        WhiteboardSpan(text=format_label(build_term_sum(middle)), highlighted=True),
        WhiteboardSpan(text=f"= {format_label(middle_total)}"),
    ]
    blocks: list[WhiteboardLine | WhiteboardGrid] = [
        build_line(build_term_sum(add_like_terms([first, *middle, last])), frame=0),
        build_grid(rows, columns, header_frame=2, get_cell_frame=lambda tone: tone == "yellow"),
        WhiteboardLine(spans=middle_spans, frame=3, arrow=True),
        build_line(factors, frame=4),
    ]
    return build_whiteboard(FACTORIZATION_FRAMES, blocks, (rows, columns), arguments, locale)


def build_whiteboard(
    frame_names: Sequence[str],
    blocks: list[WhiteboardLine | WhiteboardGrid],
    sides: tuple[list[Term], list[Term]],
    arguments: Mapping[str, MessageArgument],
    locale: Locale,
) -> Visual:
    height, width = map(build_term_sum, sides)
    arguments = {**arguments, "height": height, "width": width}
    frames = [
        WhiteboardFrame(
            title=render_text(Phrase(f"area_model.{name}_title"), locale),
            caption=render_text(Phrase(f"area_model.{name}_caption", arguments), locale),
        )
        for name in frame_names
    ]
    alt = Phrase("area_model.alt", {"height": format_label(height), "width": format_label(width)})
    return build_visual(WhiteboardSpec(alt=render_text(alt, locale), frames=frames, blocks=blocks))


def build_grid(
    rows: list[Term], columns: list[Term], header_frame: int, get_cell_frame: Callable[[Tone], int]
) -> WhiteboardGrid:
    products = [[merge_roots(row * column) for column in columns] for row in rows]
    like_counts = Counter(product.powers for row in products for product in row)

    def build_cell(term: Term) -> WhiteboardCell:
        tone: Tone = (
            "yellow" if like_counts[term.powers] > 1 else "green" if term.powers else "blue"
        )
        text = format_label(build_term(term))
        return WhiteboardCell(text=text, frame=int(get_cell_frame(tone)), tone=tone)

    def build_headers(terms: list[Term]) -> list[WhiteboardCell]:
        labels = format_signed_labels([build_term(term) for term in terms])
        return [WhiteboardCell(text=label, frame=header_frame) for label in labels]

    return WhiteboardGrid(
        cells=[list(map(build_cell, row)) for row in products],
        row_headers=build_headers(rows),
        column_headers=build_headers(columns),
    )


def format_signed_labels(terms: Sequence[Node]) -> list[str]:
    first, *others = map(format_label, terms)
    return [first, *(label if label.startswith("−") else f"+{label}" for label in others)]


def build_line(node: Node, frame: int) -> WhiteboardLine:
    return WhiteboardLine(
        spans=[WhiteboardSpan(text=format_label(node))], frame=frame, arrow=frame > 0
    )
