import type { CropRect } from '@/lib/api/generated';

// Functions with the 'worklet' directive also run on the UI thread, during a drag.

const MIN_CROP_AREA = 0.1;
const MAX_EDGE_PIXELS = 2048;

export const WHOLE_PHOTO: CropRect = { x: 0, y: 0, w: 1, h: 1 };

export interface Size {
  width: number;
  height: number;
}

export interface Corner {
  isRight: boolean;
  isBottom: boolean;
}

export interface Crop {
  /** Fractions of the photo as displayed, that is, after `quarterTurns`. */
  rect: CropRect;
  /** Clockwise, from 0 to 3. */
  quarterTurns: number;
}

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Returns the nearest size that fits in `maxSize` and has at least MIN_CROP_AREA. */
function constrainSize(size: Size, maxSize: Size): Size {
  'worklet';
  const width = clampValue(size.width, MIN_CROP_AREA, maxSize.width);
  const height = clampValue(size.height, MIN_CROP_AREA, maxSize.height);
  if (width * height >= MIN_CROP_AREA) return { width, height };

  const scaledWidth = Math.sqrt((MIN_CROP_AREA * width) / height);
  const finalWidth = clampValue(scaledWidth, MIN_CROP_AREA / maxSize.height, maxSize.width);
  return { width: finalWidth, height: Math.min(MIN_CROP_AREA / finalWidth, maxSize.height) };
}

/** Moves `corner` by fractions of the photo. The opposite corner stays fixed. */
export function moveCorner(
  rect: CropRect,
  { isRight, isBottom }: Corner,
  deltaX: number,
  deltaY: number,
): CropRect {
  'worklet';
  const anchorX = isRight ? rect.x : rect.x + rect.w;
  const anchorY = isBottom ? rect.y : rect.y + rect.h;
  const draggedSize = {
    width: Math.min(rect.w + (isRight ? deltaX : -deltaX), isRight ? 1 - anchorX : anchorX),
    height: Math.min(rect.h + (isBottom ? deltaY : -deltaY), isBottom ? 1 - anchorY : anchorY),
  };
  // At the minimum area the frame stops; no side grows to make up for another.
  const { width, height } = constrainSize(draggedSize, {
    width: Math.max(rect.w, draggedSize.width),
    height: Math.max(rect.h, draggedSize.height),
  });
  return {
    x: isRight ? anchorX : anchorX - width,
    y: isBottom ? anchorY : anchorY - height,
    w: width,
    h: height,
  };
}

export function moveRect(rect: CropRect, deltaX: number, deltaY: number): CropRect {
  'worklet';
  return {
    ...rect,
    x: clampValue(rect.x + deltaX, 0, 1 - rect.w),
    y: clampValue(rect.y + deltaY, 0, 1 - rect.h),
  };
}

/** Turns the photo a quarter turn clockwise, keeping the same part of it selected. */
export function rotateCrop({ rect, quarterTurns }: Crop): Crop {
  return {
    rect: { x: 1 - rect.y - rect.h, y: rect.x, w: rect.h, h: rect.w },
    quarterTurns: (quarterTurns + 1) % 4,
  };
}

/** Returns the crop in fractions of the unrotated photo, with rounding errors clamped to 0–1. */
export function getOriginalRect(crop: Crop): CropRect {
  if (crop.quarterTurns !== 0) return getOriginalRect(rotateCrop(crop));
  const { rect } = crop;
  return moveRect({ ...rect, w: Math.min(rect.w, 1), h: Math.min(rect.h, 1) }, 0, 0);
}

export function rotateSize({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** Scales `size` to the largest that fits in `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Returns the part of a photo that a centred frame enclosed, in a preview that covered its view. */
export function mapFrameToPhoto(frameSize: Size, viewSize: Size, photoSize: Size): CropRect {
  const scale = Math.max(viewSize.width / photoSize.width, viewSize.height / photoSize.height);
  const { width, height } = constrainSize(
    {
      width: frameSize.width / (photoSize.width * scale),
      height: frameSize.height / (photoSize.height * scale),
    },
    { width: 1, height: 1 },
  );
  return { x: (1 - width) / 2, y: (1 - height) / 2, w: width, h: height };
}

/** Returns whole pixels inside the photo, which the native crop requires. */
export function convertToPixels(rect: CropRect, { width, height }: Size) {
  const originX = Math.floor(rect.x * width);
  const originY = Math.floor(rect.y * height);
  return {
    originX,
    originY,
    width: clampValue(Math.round(rect.w * width), 1, width - originX),
    height: clampValue(Math.round(rect.h * height), 1, height - originY),
  };
}

export function computeUploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
