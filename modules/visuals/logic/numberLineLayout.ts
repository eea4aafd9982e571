import { range, ticks } from 'd3-array';

import { LabelPlacer, type Placement } from './LabelPlacer';
import {
  drawLeader,
  fitBounds,
  traceArrowhead,
  traceCircle,
  tracePolyline,
  type Drawing,
  type Shape,
} from './drawing';
import { formatTick, type LabelStyle } from './labels';
import type { NumberLineSpec } from './parseVisual';
import { clampValue, type Point } from './vectors';

const AXIS_INSET = 10;
const VALUE_INSET = 28;
const TICK_SPACING = 34;
const TICK_HALF_LENGTH = 5;
const POINT_RADIUS = 7;
const JUMP_HEIGHT = 26;
const JUMP_SEGMENT_COUNT = 24;
const LABEL_GAPS = range(14, 150, 8);
const VERTICAL_LABEL_SPACE = 200;
const PADDING = 14;

const TICK_STYLE: LabelStyle = { font: 'medium', fontSize: 12, color: 'textMuted' };
const VALUE_STYLE: LabelStyle = { font: 'bold', fontSize: 12, color: 'text' };
const NOTE_STYLE: LabelStyle = { ...VALUE_STYLE, color: 'highlight', background: 'highlightSoft' };
const JUMP_STYLE: LabelStyle = { font: 'bold', fontSize: 13, color: 'primary' };

/** Lists rows above (`side` −1) or below (1) the anchor, nearest first. */
function stackPlacements(anchor: Point, side: -1 | 1): Placement[] {
  return LABEL_GAPS.map((gap) => ({ anchor, direction: [0, side], gap }));
}

/** Draws part of the axis, which lies along y = 0. A null end runs on to an arrowhead. */
function drawSpan(
  startX: number | null,
  endX: number | null,
  width: number,
  style: Pick<Shape, 'stroke' | 'strokeWidth'>,
): Shape[] {
  const start: Point = [startX ?? AXIS_INSET, 0];
  const end: Point = [endX ?? width - AXIS_INSET, 0];
  const outlines = [tracePolyline([start, end])];
  if (startX === null) outlines.push(traceArrowhead(end, start));
  if (endX === null) outlines.push(traceArrowhead(start, end));
  return outlines.map((outline) => ({ ...outline, ...style }));
}

function getJumpPoint(startX: number, endX: number, fraction: number): Point {
  const rise = 4 * JUMP_HEIGHT * fraction * (1 - fraction);
  return [startX + (endX - startX) * fraction, -POINT_RADIUS - 5 - rise];
}

function drawJump(startX: number, endX: number, placer: LabelPlacer): Shape[] {
  const arc = range(JUMP_SEGMENT_COUNT + 1).map((index) =>
    getJumpPoint(startX, endX, index / JUMP_SEGMENT_COUNT),
  );
  const arrowhead = traceArrowhead(getJumpPoint(startX, endX, 0.95), getJumpPoint(startX, endX, 1));
  placer.addStroke(arc);
  return [tracePolyline(arc), arrowhead].map((outline) => ({
    ...outline,
    stroke: 'accent',
    strokeWidth: 2.5,
  }));
}

export function layOutNumberLine(spec: NumberLineSpec, width: number): Drawing {
  const { min, max } = spec.range;
  const axisLength = width - 2 * VALUE_INSET;
  const projectValue = (value: number) =>
    VALUE_INSET + ((clampValue(value, min, max) - min) / (max - min)) * axisLength;
  const projectBound = (value: number | null) => (value === null ? null : projectValue(value));
  const tickValues = ticks(min, max, axisLength / TICK_SPACING);
  const placer = new LabelPlacer({
    left: AXIS_INSET / 2,
    top: -VERTICAL_LABEL_SPACE,
    width: width - AXIS_INSET,
    height: 2 * VERTICAL_LABEL_SPACE,
  });

  const shapes: Shape[] = [
    ...drawSpan(null, null, width, { stroke: 'borderStrong', strokeWidth: 1.5 }),
    ...tickValues.map(projectValue).map((x): Shape => ({
      ...tracePolyline([
        [x, -TICK_HALF_LENGTH],
        [x, TICK_HALF_LENGTH],
      ]),
      stroke: 'borderStrong',
      strokeWidth: 1.25,
    })),
    ...spec.intervals.flatMap(({ start, end }) =>
      drawSpan(projectBound(start), projectBound(end), width, { stroke: 'accent', strokeWidth: 4 }),
    ),
    ...spec.jumps.flatMap(({ start, end }) =>
      drawJump(projectValue(start), projectValue(end), placer),
    ),
    ...spec.points.map(({ value, included }): Shape => ({
      ...traceCircle([projectValue(value), 0], POINT_RADIUS),
      stroke: 'primary',
      strokeWidth: 3,
      fill: included ? 'primary' : 'surface',
    })),
  ];

  for (const { start, end, label } of spec.jumps) {
    placer.placeLabel(
      label,
      JUMP_STYLE,
      stackPlacements([projectValue((start + end) / 2), -JUMP_HEIGHT], -1),
    );
  }
  for (const { value, label, note } of spec.points) {
    const center: Point = [projectValue(value), 0];
    placer.placeLabel(label, VALUE_STYLE, stackPlacements(center, 1));
    const noteLabel = placer.placeLabel(
      note,
      NOTE_STYLE,
      stackPlacements([center[0], -TICK_HALF_LENGTH], -1),
    );
    shapes.unshift(...drawLeader(center, noteLabel));
  }
  for (const value of tickValues) {
    placer.placeOptionalLabel(
      formatTick(value),
      TICK_STYLE,
      stackPlacements([projectValue(value), 0], 1).slice(0, 1),
    );
  }

  const topY = -POINT_RADIUS - (spec.jumps.length > 0 ? JUMP_HEIGHT : TICK_HALF_LENGTH);
  return {
    bounds: fitBounds(
      width,
      [
        [0, topY],
        [0, POINT_RADIUS],
      ],
      placer.labels,
      PADDING,
    ),
    shapes,
    labels: placer.labels,
  };
}
