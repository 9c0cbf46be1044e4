import { computeCoverage, type Photo } from '../photo.js';
import type { Segmentation, Segmenter } from './segmenter.js';

const MIN_COVERAGE = 0.005;
const MIN_TRUSTED_CONFIDENCE = 0.9;

export class GarmentNotFoundError extends Error {
  constructor(coverage: number) {
    super(`mask coverage (${coverage.toFixed(4)}) must be >= ${MIN_COVERAGE}`);
    this.name = 'GarmentNotFoundError';
  }
}

export interface Cutout extends Segmentation {
  needsCheck: boolean;
}

/** Throws GarmentNotFoundError when the mask is empty. A transparent photo keeps its own mask. */
export async function createCutout(segmenter: Segmenter, photo: Photo): Promise<Cutout> {
  const segmentation = photo.ownMask
    ? { mask: photo.ownMask, confidence: 1 }
    : await segmenter.segment(photo);
  const coverage = computeCoverage(segmentation.mask);
  if (coverage < MIN_COVERAGE) throw new GarmentNotFoundError(coverage);
  return { ...segmentation, needsCheck: segmentation.confidence < MIN_TRUSTED_CONFIDENCE };
}
