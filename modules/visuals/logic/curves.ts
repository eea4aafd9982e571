import { pairs, range } from 'd3-array';

import type { Range } from '@/lib/api/generated';

import type { GraphSpec } from './parseVisual';
import { interpolatePoint, type Box, type Point } from './vectors';

const POLYNOMIAL_SEGMENT_COUNT = 120;
const MIN_POLE_JUMP_FRACTION = 0.5;

export type Curve = GraphSpec['curves'][number];

function samplePolynomial(coefficients: number[], { min, max }: Range): Point[] {
  return range(POLYNOMIAL_SEGMENT_COUNT + 1).map((index) => {
    const x = min + ((max - min) * index) / POLYNOMIAL_SEGMENT_COUNT;
    return [x, coefficients.reduce((value, coefficient) => value * x + coefficient, 0)];
  });
}

/** Splits a branch at each jump that is large, and both steeper than and opposed to its neighbours. */
function splitAtAsymptotes(branch: Point[], yRange: Range): Point[][] {
  const rises = pairs(branch, (start, end) => end[1] - start[1]);
  const minJump = (yRange.max - yRange.min) * MIN_POLE_JUMP_FRACTION;
  const splitIndices = rises.flatMap((rise, index) => {
    const isPole = [rises[index - 1] ?? 0, rises[index + 1] ?? 0].every(
      (neighborRise) =>
        neighborRise * rise < 0 && Math.abs(rise) > Math.max(minJump, Math.abs(neighborRise)),
    );
    return isPole ? [index + 1] : [];
  });
  return pairs([0, ...splitIndices, branch.length], (start, end) => branch.slice(start, end));
}

/** Returns the curve's continuous polylines, in graph coordinates. */
export function listBranches(curve: Curve, xRange: Range, yRange: Range): Point[][] {
  if ('coefficients' in curve) return [samplePolynomial(curve.coefficients, xRange)];
  return curve.branches.flatMap((branch) => splitAtAsymptotes(branch, yRange));
}

/** Returns the fractions of the move from `start` to `end` that lie between `min` and `max`. */
function getInsideFractions(
  start: number,
  end: number,
  min: number,
  max: number,
): [number, number] {
  if (start === end) return start >= min && start <= max ? [0, 1] : [1, 0];
  const fractions = [(min - start) / (end - start), (max - start) / (end - start)];
  return [Math.min(...fractions), Math.max(...fractions)];
}

/** Returns the parts of `polyline` inside `box` (Liang–Barsky). */
export function clipPolyline(polyline: Point[], { left, top, width, height }: Box): Point[][] {
  const parts: Point[][] = [];
  for (const [start, end] of pairs(polyline)) {
    const [xEntry, xExit] = getInsideFractions(start[0], end[0], left, left + width);
    const [yEntry, yExit] = getInsideFractions(start[1], end[1], top, top + height);
    const entry = Math.max(0, xEntry, yEntry);
    const exit = Math.min(1, xExit, yExit);
    if (entry > exit) continue;
    if (entry > 0 || parts.length === 0) parts.push([interpolatePoint(start, end, entry)]);
    parts.at(-1)?.push(interpolatePoint(start, end, exit));
  }
  return parts;
}
