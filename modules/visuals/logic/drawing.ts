import { pairs, sum } from 'd3-array';

import type { Polygon } from '@/lib/api/generated';
import type { ColorToken } from '@/lib/theme/tokens';

import type { Label } from './labels';
import {
  expandBox,
  getAngle,
  getBoundingBox,
  getDistance,
  getNearestPoint,
  getUnitVector,
  movePoint,
  type Box,
  type Point,
} from './vectors';

interface Outline {
  /** SVG path data. */
  path: string;
  /** An upper bound of the path's length, for stroke animation. */
  length: number;
}

export interface Shape extends Outline {
  stroke?: ColorToken;
  strokeWidth?: number;
  fill?: ColorToken;
  opacity?: number;
  isDashed?: boolean;
}

/** A laid-out diagram, in points, with y pointing down. */
export interface Drawing {
  bounds: Box;
  shapes: Shape[];
  labels: Label[];
}

export const SHAPE_COLORS = {
  neutral: { stroke: 'text', fill: 'surface', text: 'text' },
  green: { stroke: 'accent', fill: 'primarySoft', text: 'primary' },
  yellow: { stroke: 'warningAccent', fill: 'highlightSoft', text: 'highlight' },
  blue: { stroke: 'practiceAccent', fill: 'practiceSoft', text: 'practice' },
} as const satisfies Record<NonNullable<Polygon['tone']>, Record<string, ColorToken>>;

const ARROWHEAD_LENGTH = 9;
const ARROWHEAD_HALF_ANGLE = 0.65;

function formatPoint(point: Point): string {
  return point.map((coordinate) => Number(coordinate.toFixed(2))).join(' ');
}

export function tracePolyline(points: readonly Point[]): Outline {
  return { path: `M${points.map(formatPoint).join('L')}`, length: sum(pairs(points, getDistance)) };
}

export function closePolygon(vertices: readonly Point[]): Point[] {
  return [...vertices, ...vertices.slice(0, 1)];
}

export function traceCircle([x, y]: Point, radius: number): Outline {
  const arc = `a${radius} ${radius} 0 1 0`;
  return {
    path: `M${formatPoint([x - radius, y])}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`,
    length: 2 * Math.PI * radius,
  };
}

export function traceBox({ left, top, width, height }: Box, radius = 0): Outline {
  const [innerWidth, innerHeight] = [width - 2 * radius, height - 2 * radius];
  const arc = `a${radius} ${radius} 0 0 1`;
  return {
    path: [
      `M${formatPoint([left + radius, top])}`,
      `h${innerWidth}${arc} ${radius} ${radius}`,
      `v${innerHeight}${arc} ${-radius} ${radius}`,
      `h${-innerWidth}${arc} ${-radius} ${-radius}`,
      `v${-innerHeight}${arc} ${radius} ${-radius}`,
    ].join(''),
    length: 2 * (width + height),
  };
}

/** Traces the head of an arrow that arrives at `tip` from `tail`. */
export function traceArrowhead(tail: Point, tip: Point): Outline {
  const getBarb = (side: number) =>
    movePoint(
      tip,
      getUnitVector(getAngle(tip, tail) + side * ARROWHEAD_HALF_ANGLE),
      ARROWHEAD_LENGTH,
    );
  return tracePolyline([getBarb(-1), tip, getBarb(1)]);
}

/** Joins a pill to the point that it names. */
export function drawLeader(point: Point, label: Label | undefined): Shape[] {
  if (!label?.background) return [];
  const end = getNearestPoint(expandBox(label.box, -label.box.height / 2), point);
  return [{ ...tracePolyline([point, end]), stroke: 'warningAccent', strokeWidth: 1.5 }];
}

/** Returns bounds of `width` that are as tall as `points` and `labels`, plus `padding`. */
export function fitBounds(width: number, points: Point[], labels: Label[], padding: number): Box {
  const corners = labels.flatMap(({ box }): Point[] => [
    [0, box.top],
    [0, box.top + box.height],
  ]);
  const { top, height } = getBoundingBox([...points, ...corners]);
  return { left: 0, width, top: top - padding, height: height + 2 * padding };
}
