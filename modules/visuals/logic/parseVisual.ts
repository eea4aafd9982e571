import { z } from 'zod';

import type { Range, Visual } from '@/lib/api/generated';
import {
  zGeometrySpec,
  zGraphSpec,
  zNumberLineSpec,
  zTableSpec,
  zWhiteboardSpec,
} from '@/lib/api/generated/zod.gen';

import { getBoundingBox, type Point } from './vectors';

export type GraphSpec = z.output<typeof zGraphSpec>;
export type GeometrySpec = z.output<typeof zGeometrySpec>;
export type NumberLineSpec = z.output<typeof zNumberLineSpec>;
export type TableSpec = z.output<typeof zTableSpec>;
export type WhiteboardSpec = z.output<typeof zWhiteboardSpec>;

const MIN_EXTENT = 1e-6;

function hasExtent({ min, max }: Range): boolean {
  return max - min >= MIN_EXTENT;
}

export function isInRange(value: number, { min, max }: Range): boolean {
  return value >= min && value <= max;
}

/** Returns the points that a figure's bounding box must contain. */
export function listFigurePoints(spec: GeometrySpec): Point[] {
  return [
    ...spec.polygons.flatMap(({ vertices }) => vertices),
    ...spec.circles.flatMap(({ center: [x, y], radius }): Point[] => [
      [x - radius, y - radius],
      [x + radius, y + radius],
    ]),
    ...spec.segments.flatMap(({ start, end }) => [start, end]),
    ...spec.angles.map(({ vertex }) => vertex),
    ...spec.points.map(({ position }) => position),
  ];
}

function isDrawableGraph({ xRange, yRange, curves, points }: GraphSpec): boolean {
  return hasExtent(xRange) && hasExtent(yRange) && curves.length + points.length > 0;
}

function isDrawableGeometry(spec: GeometrySpec): boolean {
  const { width, height } = getBoundingBox(listFigurePoints(spec));
  return Math.max(width, height) >= MIN_EXTENT;
}

function isDrawableNumberLine({ range, intervals, points, jumps }: NumberLineSpec): boolean {
  const values = [
    ...points.map(({ value }) => value),
    ...jumps.flatMap(({ start, end }) => [start, end]),
  ];
  return (
    hasExtent(range) &&
    values.every((value) => isInRange(value, range)) &&
    intervals.every(
      ({ start, end }) =>
        Math.max(start ?? range.min, range.min) <= Math.min(end ?? range.max, range.max),
    )
  );
}

function isDrawableTable({ headers, rows }: TableSpec): boolean {
  return rows.every(({ cells }) => cells.length === headers.length);
}

function isDrawableWhiteboard({ frames, blocks }: WhiteboardSpec): boolean {
  return blocks.every((block) => {
    if ('spans' in block) return block.frame < frames.length;
    const { cells, columnHeaders, rowHeaders } = block;
    return (
      cells.flat().length > 0 &&
      [...cells.flat(), ...columnHeaders, ...rowHeaders].every(({ frame }) => frame < frames.length)
    );
  });
}

// The refinements are the constraints that JSON Schema cannot express.
const visualSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('graph'), spec: zGraphSpec.refine(isDrawableGraph) }),
  z.object({ kind: z.literal('geometry'), spec: zGeometrySpec.refine(isDrawableGeometry) }),
  z.object({ kind: z.literal('numberline'), spec: zNumberLineSpec.refine(isDrawableNumberLine) }),
  z.object({ kind: z.literal('table'), spec: zTableSpec.refine(isDrawableTable) }),
  z.object({ kind: z.literal('whiteboard'), spec: zWhiteboardSpec.refine(isDrawableWhiteboard) }),
]);

export type ParsedVisual = z.output<typeof visualSchema>;

/** Returns undefined for an unknown kind, or a spec that is invalid or degenerate. */
export function parseVisual(visual: Visual): ParsedVisual | undefined {
  return visualSchema.safeParse(visual).data;
}
