"""Specs of the five diagram kinds that the app validates and draws.

A spec is bounded data and contains nothing to evaluate. The app decides pixel layout, colours and
label placement. Labels are plain Unicode text, such as "x² − 3", never LaTeX.
"""

from typing import Annotated, ClassVar, Literal

from pydantic import ConfigDict, Field

from stepwell.schemas import ApiModel
from stepwell.steps import Visual

MAX_COORDINATE = 1_000_000
MAX_LABEL_LENGTH = 32
MAX_POLYNOMIAL_DEGREE = 6
MAX_TABLE_COLUMNS = 6
MAX_TABLE_ROWS = 24
MAX_FRAMES = 10

Coordinate = Annotated[float, Field(ge=-MAX_COORDINATE, le=MAX_COORDINATE)]
Position = Annotated[tuple[Coordinate, Coordinate], Field(description="[x, y]; y points up.")]
Label = Annotated[str, Field(max_length=MAX_LABEL_LENGTH)]
Tone = Literal["neutral", "green", "yellow", "blue"]
FrameIndex = Annotated[
    int, Field(ge=0, lt=MAX_FRAMES, description="Index of the frame that draws this element.")
]


class SpecModel(ApiModel):
    # build_visual omits defaulted fields, so the exported schema must leave them optional.
    model_config = ConfigDict(json_schema_serialization_defaults_required=False)


class VisualSpec(SpecModel):
    kind: ClassVar[str]

    alt: Annotated[str, Field(min_length=1, max_length=400, description="Plain-text alternative.")]


class Range(SpecModel):
    """A closed range with min < max."""

    min: Coordinate
    max: Coordinate


class Curve(SpecModel):
    label: Label | None = None
    tone: Tone = "green"
    dashed: bool = False
    shade: Annotated[
        Range | None, Field(description="x range that is filled between the curve and the x-axis.")
    ] = None


class PolynomialCurve(Curve):
    coefficients: Annotated[
        list[Coordinate],
        Field(
            min_length=1,
            max_length=MAX_POLYNOMIAL_DEGREE + 1,
            description="Highest power first: [1, -2, -3] is y = x² − 2x − 3.",
        ),
    ]


class SampledCurve(Curve):
    branches: Annotated[
        list[Annotated[list[Position], Field(min_length=2, max_length=80)]],
        Field(
            min_length=1,
            max_length=8,
            description="Polylines, split at asymptotes. A vertical line is a two-point branch.",
        ),
    ]


class GraphPoint(SpecModel):
    position: Position
    label: Label | None = None
    highlighted: Annotated[bool, Field(description="True for a root or an intersection.")] = False


class GraphSpec(VisualSpec):
    """Curves and points on axes, clipped to the ranges."""

    kind = "graph"

    x_range: Range
    y_range: Range
    x_label: Label = "x"
    y_label: Label = "y"
    curves: list[PolynomialCurve | SampledCurve] = Field(default=[], max_length=6)
    points: list[GraphPoint] = Field(default=[], max_length=12)


class Polygon(SpecModel):
    vertices: Annotated[list[Position], Field(min_length=3, max_length=12)]
    tone: Tone = "neutral"
    label: Annotated[Label | None, Field(description="Drawn at the centre.")] = None
    side_labels: list[Label] = Field(
        default=[], max_length=12, description='Entry i labels the side from vertex i; "" skips it.'
    )
    unit_grid: Annotated[
        bool, Field(description="Rules a rectangle into unit squares, where they are legible.")
    ] = False


class Circle(SpecModel):
    center: Position
    radius: Annotated[float, Field(gt=0, le=MAX_COORDINATE)]
    tone: Tone = "neutral"


class Segment(SpecModel):
    start: Position
    end: Position
    label: Label | None = None
    dashed: bool = False
    arrow: Annotated[bool, Field(description="Draws an arrowhead at end.")] = False


class Angle(SpecModel):
    """The angle below 180° between the rays from vertex through start and through end."""

    vertex: Position
    start: Position
    end: Position
    label: Label | None = None
    right: Annotated[bool, Field(description="Draws a square instead of an arc.")] = False


class GeometryPoint(SpecModel):
    position: Position
    label: Label


class GeometrySpec(VisualSpec):
    """A figure drawn to scale; the app fits its bounding box to the available space."""

    kind = "geometry"

    polygons: list[Polygon] = Field(default=[], max_length=8)
    circles: list[Circle] = Field(default=[], max_length=4)
    segments: list[Segment] = Field(default=[], max_length=12)
    angles: list[Angle] = Field(default=[], max_length=8)
    points: list[GeometryPoint] = Field(default=[], max_length=12)


class NumberLineInterval(SpecModel):
    """A shaded interval; a missing bound is infinite. Its end points are listed in points."""

    start: Coordinate | None = None
    end: Coordinate | None = None


class NumberLinePoint(SpecModel):
    value: Coordinate
    label: Annotated[Label, Field(description='The value as written below the line: "−3/2".')]
    included: Annotated[bool, Field(description="Filled when true, hollow when false.")] = True
    note: Annotated[Label | None, Field(description="Shown in a pill above the line.")] = None


class NumberLineJump(SpecModel):
    """An arc with an arrowhead above the line."""

    start: Coordinate
    end: Coordinate
    label: Label | None = None


class NumberLineSpec(VisualSpec):
    kind = "numberline"

    range: Range
    intervals: list[NumberLineInterval] = Field(default=[], max_length=6)
    points: list[NumberLinePoint] = Field(default=[], max_length=12)
    jumps: list[NumberLineJump] = Field(default=[], max_length=6)


class TableRow(SpecModel):
    cells: Annotated[list[Label], Field(min_length=1, max_length=MAX_TABLE_COLUMNS)]
    highlighted: bool = False
    mark: Annotated[
        Literal["tick", "cross"] | None, Field(description="Icon in front of the last cell.")
    ] = None


class TableSpec(VisualSpec):
    kind = "table"

    headers: Annotated[list[Label], Field(min_length=1, max_length=MAX_TABLE_COLUMNS)]
    rows: Annotated[list[TableRow], Field(min_length=1, max_length=MAX_TABLE_ROWS)]


class WhiteboardFrame(SpecModel):
    title: Annotated[str, Field(min_length=1, max_length=120, description="Rich text, one line.")]
    caption: Annotated[str, Field(max_length=400, description="Rich text.")]


class WhiteboardSpan(SpecModel):
    text: Label
    highlighted: bool = False


class WhiteboardLine(SpecModel):
    """One centred line of maths."""

    spans: Annotated[list[WhiteboardSpan], Field(min_length=1, max_length=10)]
    frame: FrameIndex
    arrow: Annotated[bool, Field(description="Draws a downward arrow above the line.")] = False


class WhiteboardCell(SpecModel):
    text: Label
    frame: FrameIndex
    tone: Tone = "neutral"


WhiteboardCells = Annotated[list[WhiteboardCell], Field(max_length=4)]


class WhiteboardGrid(SpecModel):
    """Rows of boxes with unboxed headers above and to the left, as in the area model."""

    cells: Annotated[list[WhiteboardCells], Field(min_length=1, max_length=4)]
    column_headers: WhiteboardCells = Field(default=[])
    row_headers: WhiteboardCells = Field(default=[])


class WhiteboardSpec(VisualSpec):
    """Blocks stacked from top to bottom. An element stays on the board once it is drawn."""

    kind = "whiteboard"

    frames: Annotated[list[WhiteboardFrame], Field(min_length=1, max_length=MAX_FRAMES)]
    blocks: Annotated[list[WhiteboardLine | WhiteboardGrid], Field(min_length=1, max_length=10)]


VISUAL_SPECS: dict[str, type[VisualSpec]] = {
    model.kind: model
    for model in (GraphSpec, GeometrySpec, NumberLineSpec, TableSpec, WhiteboardSpec)
}


def build_visual(spec: VisualSpec) -> Visual:
    return Visual(kind=spec.kind, spec=spec.model_dump(mode="json", exclude_defaults=True))
