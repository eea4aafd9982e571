import { max, pairs, range, sort, sum } from 'd3-array';

import { LabelPlacer, surroundPoint, type Placement } from './LabelPlacer';
import {
  closePolygon,
  fitBounds,
  SHAPE_COLORS,
  traceArrowhead,
  traceCircle,
  tracePolyline,
  type Drawing,
  type Shape,
} from './drawing';
import { fitLabelStyle, measureLabel, type LabelStyle } from './labels';
import { listFigurePoints, type GeometrySpec } from './parseVisual';
import {
  clampValue,
  getAngle,
  getBoundingBox,
  getCentroid,
  getDirection,
  getDistance,
  getUnitVector,
  interpolatePoint,
  movePoint,
  type Point,
} from './vectors';

const MAX_FIGURE_HEIGHT = 250;
const MIN_SIDE_MARGIN = 18;
const MAX_SIDE_MARGIN_FRACTION = 0.24;
const VERTICAL_LABEL_SPACE = 80;
const PADDING = 14;
const LABEL_GAP = 5;
const MIN_GRID_CELL_SIZE = 9;
const MIN_CENTER_FONT_SIZE = 10;
const ANGLE_RADIUS = 20;
const RIGHT_ANGLE_SIZE = 11;
const ARC_SEGMENT_COUNT = 32;

const LABEL_STYLE: LabelStyle = { font: 'math', fontSize: 16, color: 'text' };

interface Projection {
  scale: number;
  project: (position: Point) => Point;
}

/** What one element of the figure adds. Labels are placed once every stroke is known. */
interface FigurePart {
  shapes: Shape[];
  stroke: Point[];
  labels: Parameters<LabelPlacer['placeLabel']>[];
}

/** Returns the side labels that need room to the left or right of the polygon. */
function listSteepSideLabels({ vertices, sideLabels }: GeometrySpec['polygons'][number]): string[] {
  const isSteep = pairs(
    closePolygon(vertices),
    (start, end) => Math.abs(end[1] - start[1]) > Math.abs(end[0] - start[0]),
  );
  return sideLabels.filter((_, index) => isSteep[index]);
}

function createProjection(spec: GeometrySpec, width: number): Projection {
  const box = getBoundingBox(listFigurePoints(spec));
  const outerLabels = [
    ...spec.polygons.flatMap(listSteepSideLabels),
    ...spec.points.map(({ label }) => label),
  ];
  const labelWidth = max(outerLabels, (text) => measureLabel(text, LABEL_STYLE).width) ?? 0;
  const margin = clampValue(
    labelWidth + 2 * LABEL_GAP,
    MIN_SIDE_MARGIN,
    width * MAX_SIDE_MARGIN_FRACTION,
  );
  const scale = Math.min((width - 2 * margin) / box.width, MAX_FIGURE_HEIGHT / box.height);
  return {
    scale,
    project: ([x, y]) => [
      width / 2 + (x - box.left - box.width / 2) * scale,
      (box.top + box.height - y) * scale,
    ],
  };
}

function sampleArc(center: Point, radius: number, startAngle: number, sweep: number): Point[] {
  return range(ARC_SEGMENT_COUNT + 1).map((index) =>
    movePoint(center, getUnitVector(startAngle + (sweep * index) / ARC_SEGMENT_COUNT), radius),
  );
}

/** Lists placements beside a line; `side` 1 prefers the left of the direction of travel. */
function listSidePlacements(start: Point, end: Point, side: number): Placement[] {
  const [dx, dy] = getDirection(start, end);
  return [0.5, 0.35, 0.65].flatMap((fraction) =>
    [side, -side].map((sign): Placement => ({
      anchor: interpolatePoint(start, end, fraction),
      direction: [sign * dy, -sign * dx],
      gap: LABEL_GAP,
    })),
  );
}

function listUnitGridLines(vertices: Point[], cellSize: number): Point[][] {
  const [first, second, third, fourth, ...others] = vertices;
  if (!first || !second || !third || !fourth || others.length > 0 || cellSize < MIN_GRID_CELL_SIZE)
    return [];

  function connectSides(start: Point, end: Point, oppositeStart: Point, oppositeEnd: Point) {
    const cellCount = getDistance(start, end) / cellSize;
    return range(1, cellCount).map((index) => [
      interpolatePoint(start, end, index / cellCount),
      interpolatePoint(oppositeStart, oppositeEnd, index / cellCount),
    ]);
  }
  return [
    ...connectSides(first, second, fourth, third),
    ...connectSides(first, fourth, second, third),
  ];
}

function drawPolygon(
  polygon: GeometrySpec['polygons'][number],
  { project, scale }: Projection,
): FigurePart {
  const { stroke, fill, text } = SHAPE_COLORS[polygon.tone ?? 'neutral'];
  const vertices = polygon.vertices.map(project);
  const outline = closePolygon(vertices);
  const sides = pairs(outline);
  const outwardSide =
    sum(sides, ([start, end]) => start[0] * end[1] - end[0] * start[1]) < 0 ? -1 : 1;
  const gridLines = polygon.unitGrid ? listUnitGridLines(vertices, scale) : [];

  const center = getCentroid(vertices);
  const { width, height } = getBoundingBox(vertices);
  const centerStyle = fitLabelStyle(
    polygon.label ?? '',
    { font: 'bold', fontSize: 14, color: text },
    width - LABEL_GAP,
  );
  const centerLabel: FigurePart['labels'][number] =
    centerStyle.fontSize >= MIN_CENTER_FONT_SIZE
      ? [polygon.label, centerStyle, [{ anchor: center }, ...surroundPoint(center, 0, LABEL_GAP)]]
      : [
          polygon.label,
          { ...centerStyle, fontSize: 12 },
          surroundPoint(center, Math.PI, Math.max(width, height) / 2 + LABEL_GAP),
        ];

  return {
    stroke: outline,
    shapes: [
      { ...tracePolyline(outline), fill },
      ...gridLines.map((line) => ({ ...tracePolyline(line), stroke, opacity: 0.3 })),
      { ...tracePolyline(outline), stroke, strokeWidth: stroke === 'text' ? 2.25 : 1.5 },
    ],
    labels: [
      centerLabel,
      ...sides.map(([start, end], index): FigurePart['labels'][number] => [
        polygon.sideLabels[index],
        LABEL_STYLE,
        listSidePlacements(start, end, outwardSide),
      ]),
    ],
  };
}

function drawCircle(
  circle: GeometrySpec['circles'][number],
  { project, scale }: Projection,
): FigurePart {
  const { stroke, fill } = SHAPE_COLORS[circle.tone ?? 'neutral'];
  const [center, radius] = [project(circle.center), circle.radius * scale];
  const outline = traceCircle(center, radius);
  return {
    stroke: sampleArc(center, radius, 0, 2 * Math.PI),
    shapes: [
      { ...outline, fill },
      { ...outline, stroke, strokeWidth: 2 },
    ],
    labels: [],
  };
}

function drawSegment(
  segment: GeometrySpec['segments'][number],
  { project }: Projection,
): FigurePart {
  const [start, end] = [project(segment.start), project(segment.end)];
  const style = { stroke: 'text', strokeWidth: 1.75 } as const;
  return {
    stroke: [start, end],
    shapes: [
      { ...tracePolyline([start, end]), ...style, isDashed: segment.dashed },
      ...(segment.arrow ? [{ ...traceArrowhead(start, end), ...style }] : []),
    ],
    labels: [[segment.label, LABEL_STYLE, listSidePlacements(start, end, 1)]],
  };
}

function drawAngle(angle: GeometrySpec['angles'][number], { project }: Projection): FigurePart {
  const vertex = project(angle.vertex);
  const startAngle = getAngle(vertex, project(angle.start));
  const difference = getAngle(vertex, project(angle.end)) - startAngle;
  const sweep = Math.atan2(Math.sin(difference), Math.cos(difference));
  const bisectorAngle = startAngle + sweep / 2;

  const [startRay, endRay] = [getUnitVector(startAngle), getUnitVector(startAngle + sweep)];
  const squareStart = movePoint(vertex, startRay, RIGHT_ANGLE_SIZE);
  const mark = angle.right
    ? [
        squareStart,
        movePoint(squareStart, endRay, RIGHT_ANGLE_SIZE),
        movePoint(vertex, endRay, RIGHT_ANGLE_SIZE),
      ]
    : sampleArc(vertex, ANGLE_RADIUS, startAngle, sweep);
  const insidePlacements = range(ANGLE_RADIUS + 16, 4 * ANGLE_RADIUS, 6).map((distance) => ({
    anchor: movePoint(vertex, getUnitVector(bisectorAngle), distance),
  }));

  return {
    stroke: mark,
    shapes: [{ ...tracePolyline(mark), stroke: 'text', strokeWidth: 1.5 }],
    labels: [
      [
        angle.label,
        { ...LABEL_STYLE, fontSize: 14 },
        [...insidePlacements, ...surroundPoint(vertex, bisectorAngle + Math.PI, LABEL_GAP)],
      ],
    ],
  };
}

function drawPoint(
  point: GeometrySpec['points'][number],
  { project }: Projection,
  centroid: Point,
): FigurePart {
  const center = project(point.position);
  return {
    stroke: [],
    shapes: [{ ...traceCircle(center, 1.5), fill: 'text', stroke: 'text', strokeWidth: 3 }],
    labels: [
      [point.label, LABEL_STYLE, surroundPoint(center, getAngle(centroid, center), LABEL_GAP)],
    ],
  };
}

export function layOutGeometry(spec: GeometrySpec, width: number): Drawing {
  const projection = createProjection(spec, width);
  const figurePoints = listFigurePoints(spec).map(projection.project);
  const parts = [
    ...spec.circles.map((circle) => drawCircle(circle, projection)),
    ...spec.polygons.map((polygon) => drawPolygon(polygon, projection)),
    ...spec.segments.map((segment) => drawSegment(segment, projection)),
    ...spec.angles.map((angle) => drawAngle(angle, projection)),
    ...spec.points.map((point) => drawPoint(point, projection, getCentroid(figurePoints))),
  ];

  const placer = new LabelPlacer({
    left: LABEL_GAP,
    top: -VERTICAL_LABEL_SPACE,
    width: width - 2 * LABEL_GAP,
    height: MAX_FIGURE_HEIGHT + 2 * VERTICAL_LABEL_SPACE,
  });
  for (const { stroke } of parts) placer.addStroke(stroke);
  for (const request of parts.flatMap(({ labels }) => labels)) placer.placeLabel(...request);

  return {
    bounds: fitBounds(width, figurePoints, placer.labels, PADDING),
    // Fills come first and heavy strokes last, so that a shared side is never painted over.
    shapes: sort(
      parts.flatMap(({ shapes }) => shapes),
      ({ strokeWidth = 0 }) => strokeWidth,
    ),
    labels: placer.labels,
  };
}
