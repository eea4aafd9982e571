import { parseVisual } from './parseVisual';

const range = { min: -5, max: 5 };
const graph = { xRange: range, yRange: range, curves: [{ coefficients: [1, 0] }] };
const frames = [{ title: 'Start', caption: '' }];

test('a valid spec is completed with its defaults', () => {
  const visual = parseVisual({ kind: 'graph', spec: { alt: 'A line', ...graph } });

  expect(visual).toMatchObject({ kind: 'graph', spec: { xLabel: 'x', points: [] } });
});

test.each([
  ['an unknown kind', 'pie', graph],
  ['a curve given as code', 'graph', { ...graph, curves: [{ expression: 'x * x' }] }],
  ['an empty range', 'graph', { ...graph, xRange: { min: 1, max: 1 } }],
  ['a reversed range', 'graph', { ...graph, yRange: { min: 5, max: -5 } }],
  ['a graph of nothing', 'graph', { ...graph, curves: [] }],
  ['a figure without extent', 'geometry', { segments: [{ start: [1, 1], end: [1, 1] }] }],
  ['a point beyond the number line', 'numberline', { range, points: [{ value: 9, label: '9' }] }],
  ['a reversed interval', 'numberline', { range, intervals: [{ start: 3, end: 1 }] }],
  ['a short table row', 'table', { headers: ['x', 'y'], rows: [{ cells: ['1'] }] }],
  ['too many table rows', 'table', { headers: ['x'], rows: Array(25).fill({ cells: ['1'] }) }],
  [
    'a line in a missing frame',
    'whiteboard',
    { frames, blocks: [{ frame: 1, spans: [{ text: 'x' }] }] },
  ],
  ['a grid without cells', 'whiteboard', { frames, blocks: [{ cells: [[]] }] }],
])('%s is rejected', (_fault, kind, spec) => {
  expect(parseVisual({ kind, spec: { alt: 'A diagram', ...spec } })).toBeUndefined();
});
