import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import {
  computeUploadSize,
  convertToPixels,
  getOriginalRect,
  type Crop,
  type Size,
} from '../logic/crop';

const JPEG_QUALITY = 0.85;
const OPAQUE_MIME_TYPES = ['image/jpeg', 'image/heic', 'image/heif'];

export interface LocalImage extends Size {
  uri: string;
}

export interface Photo extends LocalImage {
  mayBeTransparent: boolean;
}

/** Releases the native bitmaps at once: each takes about 50 MB for a camera photo. */
async function renderImage<T>(
  context: ImageManipulatorContext,
  readImage: (image: ImageRef) => T | Promise<T>,
): Promise<T> {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await readImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

/** Decodes the file, because only then is its size certain to follow its EXIF orientation. */
export function loadPhoto(uri: string, mayBeTransparent = false): Promise<Photo> {
  return renderImage(ImageManipulator.manipulate(uri), ({ width, height }) => ({
    uri,
    width,
    height,
    mayBeTransparent,
  }));
}

/** Resolves to null when the user cancels. */
export async function pickPhoto(): Promise<Photo | null> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
  const asset = assets?.[0];
  return asset ? loadPhoto(asset.uri, !OPAQUE_MIME_TYPES.includes(asset.mimeType ?? '')) : null;
}

/** Saves the cropped, downscaled and rotated photo. This also converts HEIC to `format`. */
export function saveCroppedImage(
  photo: Photo,
  crop: Crop,
  format: SaveFormat,
): Promise<LocalImage> {
  const pixelRect = convertToPixels(getOriginalRect(crop), photo);
  const context = ImageManipulator.manipulate(photo.uri).crop(pixelRect);
  const uploadSize = computeUploadSize(pixelRect);
  if (uploadSize.width < pixelRect.width || uploadSize.height < pixelRect.height) {
    context.resize(uploadSize);
  }
  if (crop.quarterTurns !== 0) context.rotate(crop.quarterTurns * 90);
  return renderImage(context, (image) => image.saveAsync({ format, compress: JPEG_QUALITY }));
}
