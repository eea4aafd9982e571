import { sort, ticks } from 'd3-array';

import { LabelPlacer, surroundPoint, type Placement } from './LabelPlacer';
import { clipPolyline, listBranches, type Curve } from './curves';
import {
  drawLeader,
  SHAPE_COLORS,
  traceBox,
  traceCircle,
  tracePolyline,
  type Drawing,
  type Shape,
} from './drawing';
import { buildLabel, fitLabelStyle, formatTick, type LabelStyle } from './labels';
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
const POINT_LABEL_GAPS = [6, 14];
const OCTANT = Math.PI / 4;
const LEGEND_ROW_HEIGHT = 26;
const LEGEND_SWATCH_XS = [12, 26];
const LEGEND_TEXT_LEFT = 33;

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
    surroundPoint([bounds.width - LABEL_INSET, y], 3 * OCTANT, 2),
  );
  placer.placeLabel(spec.yLabel, AXIS_STYLE, surroundPoint([x, 0], OCTANT, 8));
}

function getCurveLabelStyle({ tone = 'green' }: Curve): LabelStyle {
  return { font: 'math', fontSize: 14, color: SHAPE_COLORS[tone].text };
}

/** Prefers the ends of the curve, away from its roots. Returns false if no space is clear. */
function placeCurveLabel(curve: Curve, parts: Point[][], { bounds, placer }: Plot): boolean {
  if (!curve.label) return true;
  const samples = parts.flatMap((part) => samplePolyline(part, CURVE_LABEL_SPACING));
  const stride = Math.ceil(samples.length / MAX_CURVE_LABEL_ANCHORS);
  const anchors = sort(
    samples.filter((_, index) => index % stride === 0),
    (sample) => -getDistance(sample, [bounds.width / 2, bounds.height / 2]),
  );
  const placements = anchors.flatMap((anchor) => surroundPoint(anchor, -Math.PI / 2, LABEL_INSET));
  return (
    placer.placeOptionalLabel(curve.label, getCurveLabelStyle(curve), placements) !== undefined
  );
}

function drawCurve({ tone = 'green', dashed }: Curve, polyline: Point[]): Shape {
  return {
    ...tracePolyline(polyline),
    stroke: SHAPE_COLORS[tone].stroke,
    strokeWidth: dashed ? 1.5 : 3,
    isDashed: dashed,
  };
}

/** Adds a row below `drawing` that shows the curve's stroke and label. */
function appendLegendRow({ bounds, shapes, labels }: Drawing, curve: Curve): Drawing {
  const row = { ...bounds, top: bounds.height, height: LEGEND_ROW_HEIGHT };
  const centerY = row.top + row.height / 2;
  const text = curve.label ?? '';
  const style = fitLabelStyle(text, getCurveLabelStyle(curve), row.width - LEGEND_TEXT_LEFT);
  const label = buildLabel(text, style, [0, centerY]);
  return {
    bounds: { ...bounds, height: bounds.height + row.height },
    shapes: [
      ...shapes,
      { ...traceBox(row), fill: 'surfaceMuted' },
      drawCurve(
        curve,
        LEGEND_SWATCH_XS.map((x) => [x, centerY]),
      ),
    ],
    labels: [...labels, { ...label, box: { ...label.box, left: LEGEND_TEXT_LEFT } }],
  };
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
  const leaders = sort(points, (point) => !point.highlighted).flatMap(
    ({ label, highlighted, center, radius }) => {
      const outwardAngle = Math.round(getAngle(centroid, center) / OCTANT) * OCTANT;
      const placements = POINT_LABEL_GAPS.flatMap((gap) =>
        surroundPoint(center, outwardAngle, radius + gap),
      );
      return drawLeader(
        center,
        placer.placeLabel(label, highlighted ? HIGHLIGHTED_STYLE : POINT_STYLE, placements),
      );
    },
  );
  const markers = points.map(({ highlighted, center, radius }): Shape => ({
    ...traceCircle(center, radius),
    ...(highlighted
      ? { fill: 'reward', stroke: 'highlight', strokeWidth: 2 }
      : { fill: 'primary' }),
  }));
  return [...leaders, ...markers];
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
  for (const { value, placement } of axisTicks) {
    if (value !== 0) placer.placeOptionalLabel(formatTick(value), TICK_STYLE, [placement]);
  }
  const legendCurves: Curve[] = [];
  for (const { curve, parts } of curves) {
    if (!placeCurveLabel(curve, parts, plot)) legendCurves.push(curve);
  }

  const gridShapes = axisTicks.map(({ value, line }): Shape => ({
    ...tracePolyline(line),
    stroke: value === 0 ? 'borderStrong' : 'border',
    strokeWidth: value === 0 ? 1.5 : 1,
  }));
  const shapes = [
    ...spec.curves.flatMap((curve) => traceShade(curve, plot)),
    ...gridShapes,
    ...curves.flatMap(({ curve, parts }) => parts.map((part) => drawCurve(curve, part))),
    ...pointShapes,
  ];
  return legendCurves.reduce(appendLegendRow, { bounds, shapes, labels: placer.labels });
}
