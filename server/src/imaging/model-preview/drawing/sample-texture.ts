import { clamp } from '../../planes/plane.js';
import type { Texture } from '../garment/texture.js';

/** Writes the bilinearly interpolated RGBA value of `texture` at (`x`, `y`) into `output`. */
export function sampleTexture(texture: Texture, x: number, y: number, output: Float32Array): void {
  const { width, height, rgba } = texture;
  const column = clamp(x - 0.5, 0, width - 1);
  const row = clamp(y - 0.5, 0, height - 1);
  const left = Math.floor(column);
  const top = Math.floor(row);
  const rightWeight = column - left;
  const lowerWeight = row - top;
  const columnStep = rightWeight > 0 ? 4 : 0;
  const rowStep = lowerWeight > 0 ? width * 4 : 0;
  for (let channel = 0; channel < 4; channel++) {
    const upperIndex = (top * width + left) * 4 + channel;
    const lowerIndex = upperIndex + rowStep;
    const upper =
      rgba[upperIndex] + (rgba[upperIndex + columnStep] - rgba[upperIndex]) * rightWeight;
    const lower =
      rgba[lowerIndex] + (rgba[lowerIndex + columnStep] - rgba[lowerIndex]) * rightWeight;
    output[channel] = upper + (lower - upper) * lowerWeight;
  }
  if (x < 0 || y < 0 || x > width || y > height) output[3] = 0;
}
