import { extent, mean, pairs, range } from 'd3-array';

export type Point = readonly [x: number, y: number];

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

/** Returns the unit vector from `start` to `end`; it points up when they coincide. */
export function getDirection(start: Point, end: Point): Point {
  const distance = getDistance(start, end);
  return distance < 1e-9
    ? [0, -1]
    : [(end[0] - start[0]) / distance, (end[1] - start[1]) / distance];
}

export function getUnitVector(angle: number): Point {
  return [Math.cos(angle), Math.sin(angle)];
}

export function getAngle(start: Point, end: Point): number {
  return Math.atan2(end[1] - start[1], end[0] - start[0]);
}

export function movePoint([x, y]: Point, [dx, dy]: Point, distance: number): Point {
  return [x + dx * distance, y + dy * distance];
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return movePoint(start, [end[0] - start[0], end[1] - start[1]], fraction);
}

export function getCentroid(points: readonly Point[]): Point {
  return [mean(points, ([x]) => x) ?? 0, mean(points, ([, y]) => y) ?? 0];
}

export function getBoundingBox(points: readonly Point[]): Box {
  const [left = 0, right = 0] = extent(points, ([x]) => x);
  const [top = 0, bottom = 0] = extent(points, ([, y]) => y);
  return { left, top, width: right - left, height: bottom - top };
}

export function expandBox({ left, top, width, height }: Box, margin: number): Box {
  return {
    left: left - margin,
    top: top - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

export function containsPoint({ left, top, width, height }: Box, [x, y]: Point): boolean {
  return x >= left && x <= left + width && y >= top && y <= top + height;
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.max(min, Math.min(max, value));
}

/** Returns points along `polyline` that are at most `spacing` apart. */
export function samplePolyline(polyline: readonly Point[], spacing: number): Point[] {
  return pairs(polyline).flatMap(([start, end]) => {
    const count = Math.ceil(getDistance(start, end) / spacing);
    return range(count).map((index) => interpolatePoint(start, end, index / count));
  });
}

export function getNearestPoint({ left, top, width, height }: Box, [x, y]: Point): Point {
  return [clampValue(x, left, left + width), clampValue(y, top, top + height)];
}
