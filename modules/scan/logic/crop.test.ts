import fc from 'fast-check';

import {
  computeUploadSize,
  convertToPixels,
  getOriginalRect,
  mapFrameToPhoto,
  moveCorner,
  moveRect,
  rotateCrop,
  WHOLE_PHOTO,
} from './crop';

const RECT = { x: 0.25, y: 0.125, w: 0.5, h: 0.25 };

test('moving a corner keeps the opposite corner fixed', () => {
  const rect = moveCorner(RECT, { isRight: false, isBottom: true }, -0.125, 0.25);

  expect(rect).toEqual({ x: 0.125, y: 0.125, w: 0.625, h: 0.5 });
});

test('a corner stops where the frame is 10% of the photo', () => {
  const rect = moveCorner(RECT, { isRight: true, isBottom: true }, 0, -1);

  expect(rect).toEqual({ x: 0.25, y: 0.125, w: 0.5, h: 0.2 });
});

test('a moved frame stops at the edges of the photo', () => {
  expect(moveRect(RECT, 2, -2)).toEqual({ x: 0.5, y: 0, w: 0.5, h: 0.25 });
});

test('any drags and rotations leave at least 10% of the photo selected, inside it', () => {
  const delta = fc.double({ min: -2, max: 2, noNaN: true });
  const edit = fc.record({ isRight: fc.boolean(), isBottom: fc.boolean(), x: delta, y: delta });

  fc.assert(
    fc.property(fc.array(edit), (edits) => {
      const crop = edits.reduce(
        (current, { x, y, ...corner }) =>
          rotateCrop({ ...current, rect: moveCorner(current.rect, corner, x, y) }),
        { rect: WHOLE_PHOTO, quarterTurns: 0 },
      );

      const { x, y, w, h } = getOriginalRect(crop);

      expect(w * h).toBeGreaterThan(0.0999999);
      expect(Math.min(x, y, 1 - w, 1 - h)).toBeGreaterThanOrEqual(0);
      expect(Math.max(x + w, y + h)).toBeLessThan(1.0000001);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('rotation keeps the same part of the original photo selected', () => {
  const crop = rotateCrop({ rect: RECT, quarterTurns: 0 });

  expect(crop).toEqual({ rect: { x: 0.625, y: 0.25, w: 0.25, h: 0.5 }, quarterTurns: 1 });
  expect(getOriginalRect(crop)).toEqual(RECT);
});

test('the viewfinder frame allows for the sides that the preview cut off', () => {
  const rect = mapFrameToPhoto(
    { width: 300, height: 150 },
    { width: 300, height: 600 },
    { width: 2400, height: 2400 },
  );

  expect(rect).toEqual({ x: 0.25, y: 0.375, w: 0.5, h: 0.25 });
});

test('a pixel rectangle ends inside a photo with odd dimensions', () => {
  const pixelRect = convertToPixels({ x: 0.5, y: 0.5, w: 0.5, h: 0.5 }, { width: 101, height: 11 });

  expect(pixelRect).toEqual({ originX: 50, originY: 5, width: 51, height: 6 });
});

test.each([
  [
    { width: 3024, height: 4032 },
    { width: 1536, height: 2048 },
  ],
  [
    { width: 800, height: 200 },
    { width: 800, height: 200 },
  ],
])('%j is uploaded as %j', (size, expected) => {
  expect(computeUploadSize(size)).toEqual(expected);
});
