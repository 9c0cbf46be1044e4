import { clamp } from './clamp';

/** A rectangle in fractions of a photo's width and height. */
export interface Crop {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface CropCorner {
  horizontal: 'left' | 'right';
  vertical: 'top' | 'bottom';
}

export const FULL_CROP: Crop = { x: 0, y: 0, width: 1, height: 1 };
const MIN_CROP_FRACTION = 0.2;

export function moveCrop(crop: Crop, deltaX: number, deltaY: number): Crop {
  return {
    ...crop,
    x: clamp(crop.x + deltaX, 0, 1 - crop.width),
    y: clamp(crop.y + deltaY, 0, 1 - crop.height),
  };
}

/** Moves one corner. The opposite corner stays fixed. */
export function resizeCrop(
  crop: Crop,
  { horizontal, vertical }: CropCorner,
  deltaX: number,
  deltaY: number,
): Crop {
  const [x, width] = moveEdge(crop.x, crop.width, horizontal === 'left', deltaX);
  const [y, height] = moveEdge(crop.y, crop.height, vertical === 'top', deltaY);
  return { x, y, width, height };
}

function moveEdge(
  start: number,
  length: number,
  isStartEdge: boolean,
  delta: number,
): [start: number, length: number] {
  if (!isStartEdge) return [start, clamp(length + delta, MIN_CROP_FRACTION, 1 - start)];
  const end = start + length;
  const movedStart = clamp(start + delta, 0, end - MIN_CROP_FRACTION);
  return [movedStart, end - movedStart];
}

/** The largest centered crop with `aspectRatio`. Both ratios are width divided by height. */
export function createCenteredCrop(aspectRatio: number, photoAspectRatio: number): Crop {
  const width = Math.min(1, aspectRatio / photoAspectRatio);
  const height = Math.min(1, photoAspectRatio / aspectRatio);
  return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
}

/** The same region after the photo has been rotated by 90° clockwise. */
export function rotateCrop({ x, y, width, height }: Crop): Crop {
  return { x: 1 - y - height, y: x, width: height, height: width };
}
