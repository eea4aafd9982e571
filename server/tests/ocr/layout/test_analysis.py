import numpy as np
import pytest

from stepwell.ocr.layout.analysis import analyse_layout
from stepwell.ocr.layout.nodes import Group
from stepwell.ocr.page.normalisation import Page
from tests.ocr.drawing import Canvas, draw_lines


def analyse_canvas(canvas):
    border = np.ones(canvas.ink.shape, bool)
    border[2:-2, 2:-2] = False
    return analyse_layout(Page(canvas.ink, border, has_clutter=False))


def describe_nodes(nodes):
    """Write each glyph as # and each group as its structure with its parts."""
    return "".join(
        f"{node.structure.name.lower()}({','.join(map(describe_nodes, node.parts))})"
        if isinstance(node, Group)
        else "#"
        for node in nodes
    )


def describe_layout(canvas):
    return [describe_nodes(segment.nodes) for segment in analyse_canvas(canvas).segments]


def test_stacked_fraction_is_grouped():
    canvas = Canvas().write_fraction("x+1", "3").write_text("=4")

    assert describe_layout(canvas) == ["fraction(###,#)##"]


def test_radical_encloses_only_the_glyphs_under_its_bar():
    canvas = Canvas().write_radical("72").write_text("+1")

    assert describe_layout(canvas) == ["radical(,##)##"]


@pytest.mark.parametrize(
    ("exponent", "expected"),
    [("2", "#exponent(#)##"), ("-3", "#exponent(##)##"), ("n+1", "#exponent(###)##")],
)
def test_raised_glyphs_are_an_exponent(exponent, expected):
    canvas = Canvas().write_text("5").write_exponent(exponent).write_text(" + 1")

    assert describe_layout(canvas) == [expected]


@pytest.mark.parametrize("text", ["y+4=9", "Sam's", "type2"])
def test_descender_or_apostrophe_makes_no_exponent(text):
    assert describe_layout(Canvas().write_text(text)) == ["#####"]


def test_underline_is_not_a_fraction_bar():
    canvas = draw_lines("Solve", "2x+3=7")
    canvas.draw.line((40, 86, 165, 86), fill=0, width=3)

    assert describe_layout(canvas) == ["#####", "######"]


def test_minus_sign_between_lines_is_not_a_fraction_bar():
    canvas = draw_lines("888", "8     8", "888")
    canvas.draw.line((72, 145, 98, 145), fill=0, width=3)

    assert describe_layout(canvas) == ["###", "###", "###"]


def test_rows_behind_a_brace_are_a_system():
    canvas = Canvas().write_text("{", size=140, rise=-25)
    canvas.move_cursor(110, 90).write_text("x+y=3").move_cursor(110, 155).write_text("x=2")

    assert describe_layout(canvas) == ["system(#####,###)"]


@pytest.mark.parametrize("baseline", [18, 238])
def test_row_cut_by_the_edge_is_dropped(baseline):
    canvas = Canvas().write_text("2x=8").move_cursor(40, baseline).write_text("345 678")

    assert describe_layout(canvas) == ["####"]


def test_wide_gap_splits_a_row():
    canvas = Canvas().write_text("2x=8").move_cursor(400, 120).write_text("y=3")

    assert describe_layout(canvas) == ["####", "###"]


def test_column_vector_makes_the_layout_doubtful():
    canvas = Canvas().write_text("(", size=140, rise=-25)
    canvas.move_cursor(100, 90).write_text("3").move_cursor(100, 155).write_text("4")

    assert analyse_canvas(canvas).is_doubtful


def test_figure_makes_the_layout_doubtful():
    canvas = Canvas().write_text("Find x")
    canvas.draw.polygon([(300, 190), (500, 190), (300, 30)], outline=0, width=3)

    assert analyse_canvas(canvas).is_doubtful
