import { setTimeout } from 'node:timers/promises';
import type { Segmentation, Segmenter } from '../src/imaging/cutout/segmenter.js';
import { OPAQUE, type Photo } from '../src/imaging/photo.js';

const DELAY_MS = 10;

/** Keeps a centered rectangle of every photo. An `extent` of 0 finds no garment. */
export class FixedMaskSegmenter implements Segmenter {
  /** The rectangle's width and height, as a fraction of the photo's. */
  extent = 0.5;
  confidence = 1;

  async segment({ width, height }: Photo): Promise<Segmentation> {
    await setTimeout(DELAY_MS);
    const isInside = (coordinate: number, length: number): boolean =>
      Math.abs(coordinate + 0.5 - length / 2) < (length * this.extent) / 2;
    const alpha = Uint8Array.from({ length: width * height }, (_, index) =>
      isInside(index % width, width) && isInside(Math.floor(index / width), height) ? OPAQUE : 0,
    );
    return { mask: { width, height, alpha }, confidence: this.confidence };
  }
}
