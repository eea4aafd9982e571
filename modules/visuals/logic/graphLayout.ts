import { sort, ticks } from 'd3-array';

import { LabelPlacer, surroundPoint, type Placement } from './LabelPlacer';
import { clipPolyline, listBranches, type Curve } from './curves';
import { SHAPE_COLORS, traceCircle, tracePolyline, type Drawing, type Shape } from './drawing';
import { formatTick, type LabelStyle } from './labels';
import { isInRange, type GraphSpec } from './parseVisual';
import {
  clampValue,
  expandBox,
  getAngle,
  getBoundingBox,
  getCentroid,
  getDistance,
  samplePolyline,
  type Box,
  type Point,
} from './vectors';

const ASPECT_RATIO = 1.25;
const MIN_HEIGHT = 200;
const MAX_HEIGHT = 300;
const TICK_SPACING = 44;
const LABEL_INSET = 5;
const CURVE_LABEL_SPACING = 16;
const MAX_CURVE_LABEL_ANCHORS = 24;
const HIGHLIGHTED_POINT_RADIUS = 6;
const POINT_RADIUS = 4;

const TICK_STYLE: LabelStyle = { font: 'medium', fontSize: 11, color: 'textMuted' };
const AXIS_STYLE: LabelStyle = { font: 'math', fontSize: 15, color: 'textSecondary' };
const POINT_STYLE: LabelStyle = { font: 'bold', fontSize: 12, color: 'textSecondary' };
const HIGHLIGHTED_STYLE: LabelStyle = {
  ...POINT_STYLE,
  color: 'highlight',
  background: 'highlightSoft',
};

interface Plot {
  spec: GraphSpec;
  bounds: Box;
  project: (position: Point) => Point;
  /** Where the axes cross, or the nearest point of `bounds`. */
  origin: Point;
  placer: LabelPlacer;
}

function createPlot(spec: GraphSpec, width: number): Plot {
  const { xRange, yRange } = spec;
  const height = clampValue(Math.round(width / ASPECT_RATIO), MIN_HEIGHT, MAX_HEIGHT);
  const bounds = { left: 0, top: 0, width, height };
  const project = ([x, y]: Point): Point => [
    ((x - xRange.min) / (xRange.max - xRange.min)) * width,
    ((yRange.max - y) / (yRange.max - yRange.min)) * height,
  ];
  const origin = project([
    clampValue(0, xRange.min, xRange.max),
    clampValue(0, yRange.min, yRange.max),
  ]);
  return {
    spec,
    bounds,
    project,
    origin,
    placer: new LabelPlacer(expandBox(bounds, -LABEL_INSET)),
  };
}

function listTicks({ spec: { xRange, yRange }, bounds: { width, height }, project, origin }: Plot) {
  const xTicks = ticks(xRange.min, xRange.max, width / TICK_SPACING).map((value) => {
    const [x] = project([value, 0]);
    const side = origin[1] > height - TICK_SPACING / 2 ? -1 : 1;
    const placement: Placement = { anchor: [x, origin[1]], direction: [0, side], gap: LABEL_INSET };
    return {
      value,
      placement,
      line: [
        [x, 0],
        [x, height],
      ] satisfies Point[],
    };
  });
  const yTicks = ticks(yRange.min, yRange.max, height / TICK_SPACING).map((value) => {
    const [, y] = project([0, value]);
    const side = origin[0] < TICK_SPACING ? 1 : -1;
    const placement: Placement = { anchor: [origin[0], y], direction: [side, 0], gap: LABEL_INSET };
    return {
      value,
      placement,
      line: [
        [0, y],
        [width, y],
      ] satisfies Point[],
    };
  });
  // The axes come last, so that they are drawn over the grid.
  return sort([...xTicks, ...yTicks], ({ value }) => value === 0);
}

function traceShade(curve: Curve, { spec, bounds, project, origin }: Plot): Shape[] {
  if (!curve.shade) return [];
  const left = Math.max(0, project([curve.shade.min, 0])[0]);
  const right = Math.min(bounds.width, project([curve.shade.max, 0])[0]);
  if (left >= right) return [];

  return listBranches(curve, spec.xRange, spec.yRange)
    .map((branch) => branch.map(project))
    .flatMap((branch) =>
      clipPolyline(branch, { ...expandBox(getBoundingBox(branch), 1), left, width: right - left }),
    )
    .map((part) => {
      const baseline = [...part.slice(-1), ...part.slice(0, 1)].map(([x]): Point => [x, origin[1]]);
      return {
        ...tracePolyline([...part, ...baseline]),
        fill: SHAPE_COLORS[curve.tone ?? 'green'].stroke,
        opacity: 0.14,
      };
    });
}

function placeAxisLabels({ spec, bounds, origin: [x, y], placer }: Plot): void {
  placer.placeLabel(
    spec.xLabel,
    AXIS_STYLE,
    surroundPoint([bounds.width - LABEL_INSET, y], 0.75 * Math.PI, 2),
  );
  placer.placeLabel(spec.yLabel, AXIS_STYLE, surroundPoint([x, 0], 0.25 * Math.PI, 8));
}

/** Prefers the ends of the curve, which are away from its roots and intersections. */
function placeCurveLabel(curve: Curve, parts: Point[][], { bounds, placer }: Plot): void {
  const samples = parts.flatMap((part) => samplePolyline(part, CURVE_LABEL_SPACING));
  const stride = Math.ceil(samples.length / MAX_CURVE_LABEL_ANCHORS);
  const anchors = sort(
    samples.filter((_, index) => index % stride === 0),
    (sample) => -getDistance(sample, [bounds.width / 2, bounds.height / 2]),
  );
  placer.placeLabel(
    curve.label,
    { font: 'math', fontSize: 14, color: SHAPE_COLORS[curve.tone ?? 'green'].text },
    anchors.flatMap((anchor) => surroundPoint(anchor, -Math.PI / 2, 5)),
  );
}

function drawPoints({ spec, project, placer }: Plot): Shape[] {
  const points = spec.points
    .filter(({ position: [x, y] }) => isInRange(x, spec.xRange) && isInRange(y, spec.yRange))
    .map((point) => ({
      ...point,
      center: project(point.position),
      radius: point.highlighted ? HIGHLIGHTED_POINT_RADIUS : POINT_RADIUS,
    }));
  const centroid = getCentroid(points.map(({ center }) => center));

  for (const { center, radius } of points) placer.addMarker(center, radius);
  for (const { label, highlighted, center, radius } of sort(
    points,
    (point) => !point.highlighted,
  )) {
    const outwardAngle = Math.round(getAngle(centroid, center) / (Math.PI / 4)) * (Math.PI / 4);
    const placements = [radius + 4, radius + 14].flatMap((gap) =>
      surroundPoint(center, outwardAngle, gap),
    );
    placer.placeLabel(label, highlighted ? HIGHLIGHTED_STYLE : POINT_STYLE, placements);
  }
  return points.map(({ highlighted, center, radius }) => ({
    ...traceCircle(center, radius),
    ...(highlighted
      ? { fill: 'reward', stroke: 'highlight', strokeWidth: 2 }
      : { fill: 'primary' }),
  }));
}

export function layOutGraph(spec: GraphSpec, width: number): Drawing {
  const plot = createPlot(spec, width);
  const { bounds, placer, project } = plot;
  const axisTicks = listTicks(plot);
  const curves = spec.curves.map((curve) => ({
    curve,
    parts: listBranches(curve, spec.xRange, spec.yRange).flatMap((branch) =>
      clipPolyline(branch.map(project), bounds),
    ),
  }));

  for (const { line } of axisTicks.filter(({ value }) => value === 0)) placer.addStroke(line);
  for (const part of curves.flatMap(({ parts }) => parts)) placer.addStroke(part);
  const pointShapes = drawPoints(plot);
  placeAxisLabels(plot);
  for (const { curve, parts } of curves) placeCurveLabel(curve, parts, plot);
  for (const { value, placement } of axisTicks) {
    if (value !== 0) placer.placeOptionalLabel(formatTick(value), TICK_STYLE, [placement]);
  }

  const gridShapes = axisTicks.map(({ value, line }): Shape => ({
    ...tracePolyline(line),
    stroke: value === 0 ? 'borderStrong' : 'border',
    strokeWidth: value === 0 ? 1.5 : 1,
  }));
  const curveShapes = curves.flatMap(({ curve, parts }) =>
    parts.map((part): Shape => ({
      ...tracePolyline(part),
      stroke: SHAPE_COLORS[curve.tone ?? 'green'].stroke,
      strokeWidth: curve.dashed ? 1.5 : 3,
      isDashed: curve.dashed,
    })),
  );
  const shadeShapes = spec.curves.flatMap((curve) => traceShade(curve, plot));
  return {
    bounds,
    shapes: [...shadeShapes, ...gridShapes, ...curveShapes, ...pointShapes],
    labels: placer.labels,
  };
}
