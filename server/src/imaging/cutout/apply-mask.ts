import { OPAQUE, type Mask, type Photo } from '../photo.js';

// The fringe is about as wide as the camera's blur, which grows with the resolution.
const FRINGE_RADIUS_SHARE = 0.003;
const MIN_FRINGE_RADIUS = 2;

/**
 * Returns RGBA pixels. A translucent edge pixel is a mixture of garment and floor, so it takes the
 * color of the opaque pixels near it. Transparent pixels are black, which leaves no trace of the room.
 */
export function applyMask(photo: Photo, mask: Mask): Uint8Array {
  const { rgb } = photo;
  const { alpha } = mask;
  const rgba = new Uint8Array(alpha.length * 4);
  for (let index = 0; index < alpha.length; index++) {
    if (alpha[index] === 0) continue;
    rgba[index * 4] = rgb[index * 3];
    rgba[index * 4 + 1] = rgb[index * 3 + 1];
    rgba[index * 4 + 2] = rgb[index * 3 + 2];
    rgba[index * 4 + 3] = alpha[index];
    if (alpha[index] < OPAQUE && !photo.ownMask) replaceFringeColor(rgba, index, photo, mask);
  }
  return rgba;
}

function replaceFringeColor(
  rgba: Uint8Array,
  index: number,
  { rgb, width, height }: Photo,
  { alpha }: Mask,
): void {
  const radius = Math.max(
    MIN_FRINGE_RADIUS,
    Math.round(FRINGE_RADIUS_SHARE * Math.max(width, height)),
  );
  const step = Math.ceil(radius / 3);
  const centerX = index % width;
  const centerY = Math.floor(index / width);
  let [red, green, blue, count] = [0, 0, 0, 0];
  for (
    let y = Math.max(0, centerY - radius);
    y <= Math.min(height - 1, centerY + radius);
    y += step
  ) {
    for (
      let x = Math.max(0, centerX - radius);
      x <= Math.min(width - 1, centerX + radius);
      x += step
    ) {
      const neighbor = y * width + x;
      if (alpha[neighbor] < OPAQUE) continue;
      red += rgb[neighbor * 3];
      green += rgb[neighbor * 3 + 1];
      blue += rgb[neighbor * 3 + 2];
      count++;
    }
  }
  if (count === 0) return;
  rgba[index * 4] = red / count;
  rgba[index * 4 + 1] = green / count;
  rgba[index * 4 + 2] = blue / count;
}
