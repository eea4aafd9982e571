import type { SaveOptions } from 'expo-image-manipulator';

import { buildServices } from '@/tests/factories/services';
import { mockEndpoint } from '@/tests/mockServer';

import { uploadCrop } from './upload';

const mockContext = {
  crop: jest.fn().mockReturnThis(),
  resize: jest.fn(),
  release: jest.fn(),
  renderAsync: async () => ({
    saveAsync: async ({ format }: SaveOptions) => ({ uri: `file:///crop.${format}` }),
    release: jest.fn(),
  }),
};

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

function uploadLowerHalf({ mayBeTransparent = false, byteCount = 1 } = {}) {
  const reading = { ocrText: '', ocrConfidence: 0, lowConfidenceSpans: [], questions: [] };
  mockEndpoint('post', '/scans', { ...reading, id: crypto.randomUUID() });
  const openFile = async () => new Blob([new Uint8Array(byteCount)]);
  return uploadCrop(buildServices({ localFiles: { openFile, deleteCachedPhotos: jest.fn() } }), {
    photo: { uri: 'file:///photo.heic', width: 3072, height: 4096, mayBeTransparent },
    crop: { rect: { x: 0, y: 0.5, w: 1, h: 0.5 }, quarterTurns: 0 },
  });
}

test('a photo is cropped, then downscaled to 2,048 px', async () => {
  await uploadLowerHalf();

  expect(mockContext.crop).toHaveBeenLastCalledWith({
    originX: 0,
    originY: 2048,
    width: 3072,
    height: 2048,
  });
  expect(mockContext.resize).toHaveBeenLastCalledWith({ width: 2048, height: 1365 });
});

test.each([
  [{ mayBeTransparent: false }, 'file:///crop.jpeg'],
  [{ mayBeTransparent: true }, 'file:///crop.png'],
  [{ mayBeTransparent: true, byteCount: 6_000_000 }, 'file:///crop.jpeg'],
])('a photo with %j is uploaded from %s', async (options, expectedUri) => {
  const { image } = await uploadLowerHalf(options);

  expect(image.uri).toBe(expectedUri);
});
