import type { CanvasItem } from './geometry';

// 48 bits of each key tell photos apart and keep 20 pieces within the signature's length limit.
const PHOTO_KEY_PREFIX_LENGTH = 12;

/**
 * Identifies what a thumbnail must show: one save of the canvas, with the current photo of each
 * item that still exists. It reads synced fields only, so every device computes the same value.
 */
export function computeThumbnailSignature(
  canvasRevision: string,
  items: readonly Pick<CanvasItem, 'photoKey'>[],
): string {
  const photoKeyPrefixes = items.map((item) => item.photoKey.slice(0, PHOTO_KEY_PREFIX_LENGTH));
  return [canvasRevision, ...photoKeyPrefixes.sort()].join(':');
}
