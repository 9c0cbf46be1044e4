import type { Mask, Photo } from '../photo.js';

export interface Segmentation {
  /** Has the size of the photo. */
  mask: Mask;
  /** From 0 to 1; low values predict a visible fault in the mask. */
  confidence: number;
}

export interface Segmenter {
  segment(photo: Photo): Promise<Segmentation>;
}
