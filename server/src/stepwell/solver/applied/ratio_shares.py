"""Sharing an amount in a ratio."""

from collections.abc import Sequence
from itertools import accumulate, cycle, pairwise

from stepwell.curriculum import TopicId
from stepwell.solver import tree
from stepwell.solver.applied.phrasing import (
    Quantity,
    get_shared_unit,
)
from stepwell.solver.applied.ratio_forms import (
    check_proportional,
    write_ratio,
)
from stepwell.solver.applied.results import check_relations, format_quantity, label_quantity
from stepwell.solver.drawing.builders import draw_within_limits, prepare_visual
from stepwell.solver.rules.shapes import build_chain, build_decimal, build_multiplication
from stepwell.solver.solution import (
    MessageArgument,
    Phrase,
    Solution,
    SolverStep,
    VisualBuilder,
)
from stepwell.visuals import GeometrySpec, Polygon, Tone

SHARE_TONES: tuple[Tone, ...] = ("green", "yellow", "blue", "neutral")
BAR_ASPECT_RATIO = 6


def share_total(total: Quantity, parts: Sequence[Quantity]) -> Solution:
    get_shared_unit(parts)
    part_count = Quantity(build_decimal(sum(part.value for part in parts)))
    part_size = Quantity(build_decimal(total.value / part_count.value), total.unit)
    shares = [Quantity(build_decimal(part.value * part_size.value), total.unit) for part in parts]
    products = tuple(
        build_chain(build_multiplication(part.amount, part_size.amount), share.amount)
        for part, share in zip(parts, shares, strict=True)
    )
    arguments: dict[str, MessageArgument] = {
        "ratio": write_ratio(parts),
        "count": part_count.amount,
        "total": format_quantity(total),
        "size": format_quantity(part_size),
    }
    addition = tree.Sum(tuple(part.amount for part in parts))
    division = tree.Division(total.amount, part_count.amount)
    bar_model = draw_within_limits(draw_bar_model, parts, shares)
    steps = [
        SolverStep("ratios.count_parts", arguments, build_chain(addition, part_count.amount)),
        SolverStep("ratios.find_one_part", arguments, build_chain(division, part_size.amount)),
        SolverStep("ratios.find_shares", arguments, tree.Compound(products, "list"), bar_model),
    ]
    shares_sum = tree.build_equation(
        tree.Sum(tuple(share.amount for share in shares)), total.amount
    )
    check_proportional(parts, shares)
    check = check_relations("ratios.check_shares", shares_sum)
    return Solution(steps, tuple(map(format_quantity, shares)), check, TopicId.RATIO)


def draw_bar_model(parts: Sequence[Quantity], shares: Sequence[Quantity]) -> VisualBuilder:
    edges = [0.0, *accumulate(float(part.value) for part in parts)]
    height = edges[-1] / BAR_ASPECT_RATIO
    labels = tuple(map(label_quantity, shares))
    polygons = [
        Polygon(
            vertices=[(left, 0), (right, 0), (right, height), (left, height)],
            tone=tone,
            label=label_quantity(part),
            side_labels=[label],
        )
        for (left, right), part, label, tone in zip(
            pairwise(edges), parts, labels, cycle(SHARE_TONES)
        )
    ]
    alt = Phrase("ratios.bar_alt", {"shares": labels})
    return prepare_visual(lambda translate: GeometrySpec(alt=translate(alt), polygons=polygons))
