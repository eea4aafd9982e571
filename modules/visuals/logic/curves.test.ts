import { zSampledCurve } from '@/lib/api/generated/zod.gen';

import { clipPolyline, listBranches } from './curves';

const range = { min: -5, max: 5 };

test.each([
  ['1/x', (x: number) => 1 / x, 2],
  ['4|x|', (x: number) => 4 * Math.abs(x), 1],
  ['x³', (x: number) => x ** 3, 1],
])('unsplit samples of %s are broken only at an asymptote', (_name, evaluate, expectedCount) => {
  const curve = zSampledCurve.parse({
    branches: [[-2, -1, -0.25, 0.25, 1, 2].map((x) => [x, evaluate(x)])],
  });

  expect(listBranches(curve, range, range)).toHaveLength(expectedCount);
});

test('a polyline that leaves the box and returns is cut into two parts', () => {
  const parts = clipPolyline(
    [
      [0, 0],
      [4, 20],
      [8, 0],
    ],
    { left: 0, top: 0, width: 10, height: 10 },
  );

  expect(parts.map((part) => part.join(' '))).toEqual(['0,0 2,10', '6,10 8,0']);
});
