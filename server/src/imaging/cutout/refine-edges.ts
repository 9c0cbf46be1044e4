import { OPAQUE, type Mask, type Photo } from '../photo.js';
import { blurPlane } from '../planes/filters.js';
import { fitGuidedFilter } from '../planes/guided-filter.js';
import { clamp, interpolate, samplePlane, type Plane } from '../planes/plane.js';

const FILTER_OPTIONS = { radius: 2, regularization: 4e-4 };
const BAND_RADIUS = 2;
const SETTLED_TOLERANCE = 0.01;
// A share of the coarse mask keeps a pattern that resembles the floor from notching the outline.
const COARSE_SHARE = 0.3;
// The ramp is centered above 0.5: losing a pixel of garment is invisible, and keeping floor is not.
const ALPHA_RAMP = { start: 0.5, end: 0.8 };

/**
 * Enlarges a coarse mask to the size of `photo` and moves its outline onto the photo's edges.
 * `coarsePhoto` is the photo at the size of `coarseMask`.
 */
export function refineEdges(photo: Photo, coarsePhoto: Photo, coarseMask: Plane): Mask {
  const { width, height, rgb } = photo;
  const model = fitGuidedFilter(coarsePhoto, coarseMask, FILTER_OPTIONS);
  const neighborhood = blurPlane(coarseMask, BAND_RADIUS).values;
  const scaleX = coarseMask.width / width;
  const scaleY = coarseMask.height / height;

  function computeEdgeAlpha(x: number, y: number): number {
    const cellX = (x + 0.5) * scaleX - 0.5;
    const cellY = (y + 0.5) * scaleY - 0.5;
    const offset = (y * width + x) * 3;
    const colorTerm =
      samplePlane(model.red, cellX, cellY) * rgb[offset] +
      samplePlane(model.green, cellX, cellY) * rgb[offset + 1] +
      samplePlane(model.blue, cellX, cellY) * rgb[offset + 2];
    const guided = samplePlane(model.offset, cellX, cellY) + colorTerm / 255;
    const value = interpolate(guided, samplePlane(coarseMask, cellX, cellY), COARSE_SHARE);
    const ramp = (value - ALPHA_RAMP.start) / (ALPHA_RAMP.end - ALPHA_RAMP.start);
    return Math.round(clamp(ramp, 0, 1) * OPAQUE);
  }

  const cellColumns = Int32Array.from({ length: width }, (_, x) => Math.floor((x + 0.5) * scaleX));
  const alpha = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const cellRowStart = Math.floor((y + 0.5) * scaleY) * coarseMask.width;
    for (let x = 0; x < width; x++) {
      const coverage = neighborhood[cellRowStart + cellColumns[x]];
      if (coverage < SETTLED_TOLERANCE) continue;
      alpha[y * width + x] = coverage > 1 - SETTLED_TOLERANCE ? OPAQUE : computeEdgeAlpha(x, y);
    }
  }
  return { width, height, alpha };
}
