import fc from 'fast-check';

import type { Visual } from '@/lib/api/generated';

import { layOutDiagram } from './diagramLayout';
import type { Drawing } from './drawing';
import { parseVisual } from './parseVisual';
import { containsPoint, doBoxesOverlap, expandBox } from './vectors';
import { layOutWhiteboard } from './whiteboardLayout';

/** The width inside a step card on a 320 pt screen. */
const WIDTH = 218;
const range = { min: -10, max: 10 };

function layOut(kind: string, spec: Visual['spec']): Drawing {
  const visual = parseVisual({ kind, spec: { alt: 'A diagram', ...spec } });
  fc.pre(visual !== undefined);
  if (visual.kind !== 'whiteboard') return layOutDiagram(visual, WIDTH);
  const { bounds, strokes } = layOutWhiteboard(visual.spec, WIDTH, WIDTH);
  return {
    bounds,
    shapes: strokes.flatMap(({ shapes }) => shapes),
    labels: strokes.flatMap(({ labels }) => labels),
  };
}

function listFaults({ bounds, shapes, labels }: Drawing): string[] {
  const tolerantBounds = expandBox(bounds, 0.01);
  const labelFaults = labels.flatMap(({ text, box }, index) => {
    const isInside =
      containsPoint(tolerantBounds, [box.left, box.top]) &&
      containsPoint(tolerantBounds, [box.left + box.width, box.top + box.height]);
    if (!isInside) return `clipped: ${text}`;
    return labels.slice(0, index).some((other) => doBoxesOverlap(other.box, box))
      ? `overlapping: ${text}`
      : [];
  });
  return [
    ...labelFaults,
    ...shapes.map(({ path }) => path).filter((path) => /NaN|Infinity/.test(path)),
  ];
}

const value = fc.integer(range);
const position = fc.tuple(value, value);
const label = fc.string({
  unit: fc.constantFrom(...'x2− (m)²數'),
  minLength: 1,
  maxLength: 32,
  size: 'max',
});
const cell = fc.record({ text: label, frame: fc.constant(0) });

function buildList<T>(item: fc.Arbitrary<T>, maxLength: number, minLength = 0) {
  return fc.array(item, { minLength, maxLength });
}

const SPEC_ARBITRARIES: Record<string, fc.Arbitrary<Visual['spec']>> = {
  graph: fc.record({
    xRange: fc.constant(range),
    yRange: fc.constant(range),
    curves: buildList(
      fc.record({
        label,
        coefficients: buildList(value, 7, 1),
        shade: fc.record({ min: value, max: value }),
      }),
      6,
    ),
    points: buildList(fc.record({ position, label, highlighted: fc.boolean() }), 12),
  }),
  geometry: fc.record({
    polygons: buildList(
      fc.record({
        vertices: buildList(position, 5, 3),
        label,
        sideLabels: buildList(label, 5),
        unitGrid: fc.boolean(),
      }),
      3,
    ),
    segments: buildList(
      fc.record({ start: position, end: position, label, arrow: fc.boolean() }),
      3,
    ),
    angles: buildList(
      fc.record({ vertex: position, start: position, end: position, label, right: fc.boolean() }),
      3,
    ),
    points: buildList(fc.record({ position, label }), 3),
  }),
  numberline: fc.record({
    range: fc.constant(range),
    points: buildList(fc.record({ value, label, note: label }), 12),
    jumps: buildList(fc.record({ start: value, end: value, label }), 6),
  }),
  table: fc.record({
    headers: buildList(label, 3, 3),
    rows: buildList(
      fc.record({ cells: buildList(label, 3, 3), mark: fc.constantFrom('tick', null) }),
      5,
      1,
    ),
  }),
  whiteboard: fc.record({
    frames: fc.constant([{ title: 'Start', caption: '' }]),
    blocks: fc.tuple(
      fc.record({
        frame: fc.constant(0),
        arrow: fc.boolean(),
        spans: buildList(fc.record({ text: label, highlighted: fc.boolean() }), 10, 1),
      }),
      fc.record({
        cells: buildList(buildList(cell, 4), 4, 1),
        columnHeaders: buildList(cell, 4),
        rowHeaders: buildList(cell, 4),
      }),
    ),
  }),
};

test.each(Object.entries(SPEC_ARBITRARIES))(
  '%s labels neither overlap nor clip',
  (kind, specArbitrary) => {
    fc.assert(
      fc.property(specArbitrary, (spec) => {
        expect(listFaults(layOut(kind, spec))).toEqual([]);
      }),
      { seed: 1, numRuns: 60 },
    );
  },
);

test('a graph labels its roots', () => {
  const points = [-1, 3].map((x) => ({ position: [x, 0], label: `x = ${x}`, highlighted: true }));

  const { labels } = layOut('graph', {
    xRange: range,
    yRange: range,
    curves: [{ coefficients: [1, -2, -3] }],
    points,
  });

  expect(labels.filter(({ background }) => background).map(({ text }) => text)).toEqual([
    'x = -1',
    'x = 3',
  ]);
});

test('a figure is drawn to scale', () => {
  const segments = [
    { start: [0, 0], end: [4, 0] },
    { start: [0, 0], end: [0, 3] },
  ];

  const [base, height] = layOut('geometry', { segments }).shapes.map(({ length }) => length);

  expect(Number(height) / Number(base)).toBeCloseTo(0.75);
});

test.each([
  ['anticlockwise', 4],
  ['clockwise', -4],
])('the label of the base lies below a triangle listed %s', (_order, x) => {
  const polygon = {
    vertices: [
      [0, 0],
      [x, 0],
      [0, 3],
    ],
    sideLabels: ['4'],
  };

  const [baseLabel] = layOut('geometry', { polygons: [polygon] }).labels;

  // The triangle is 136.5 pt tall at this width.
  expect(baseLabel?.box.top).toBeGreaterThan(136.5);
});

test('an excluded end point is hollow', () => {
  const points = [
    { value: -2, label: '−2' },
    { value: 3, label: '3', included: false },
  ];

  const { shapes } = layOut('numberline', { range, points });

  expect(shapes.flatMap(({ fill }) => fill ?? [])).toEqual(['primary', 'surface']);
});
