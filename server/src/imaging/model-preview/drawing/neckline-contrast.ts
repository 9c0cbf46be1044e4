import { clamp } from '../../planes/plane.js';
import { FRAME_CENTER_X, FRAME_WIDTH } from '../figures.js';
import { SIDES, type Side } from '../geometry.js';
import type { Layer } from './layer.js';

/** The front edge of a neck opening: y = row + depth * (1 - |x / halfWidth| ^ exponent). */
export interface Opening {
  halfWidth: number;
  row: number;
  depth: number;
  exponent: number;
}

const SAMPLE_COUNT = 12;
/** Pixels from the edge; a thin seam line registers at one distance only. */
const PROBE_DISTANCES = [2, 6];
/** In 8-bit units. The limit keeps a bold print on part of the edge from outweighing the rest. */
const MAX_STEP = 14;
const CERTAIN_CONTRAST = 10.5;
/** A deep edge is more often a print than a neckline, so contrast is divided by 1 + depth / this. */
const DEPTH_PENALTY = 200;

/** Returns the edge's row and slope at `offset` columns from the axis. */
export function evaluateEdge(
  { halfWidth, row, depth, exponent }: Opening,
  offset: number,
): { y: number; slope: number } {
  const rise = depth * Math.abs(offset / halfWidth) ** exponent;
  return { y: row + depth - rise, slope: (-exponent * rise) / offset };
}

/** Returns how much brighter the layer is above the edge than below it, or 0 off the fabric. */
function measureStep(
  { rgba }: Layer,
  x: number,
  y: number,
  slope: number,
  distance: number,
): number {
  const reach = distance / Math.sqrt(1 + slope * slope);
  const above = (Math.round(y - reach) * FRAME_WIDTH + Math.round(x + slope * reach)) * 4;
  const below = (Math.round(y + reach) * FRAME_WIDTH + Math.round(x - slope * reach)) * 4;
  if (rgba[above + 3] < 255 || rgba[below + 3] < 255) return 0;
  let sum = 0;
  for (let channel = 0; channel < 3; channel++)
    sum += rgba[above + channel] - rgba[below + channel];
  return clamp(sum / 3, -MAX_STEP, MAX_STEP);
}

/** Returns the mean step along one side of the edge, in which a pattern's steps cancel out. */
function measureContrast(layer: Layer, opening: Opening, side: Side): number {
  let sum = 0;
  for (let sample = 0; sample < SAMPLE_COUNT; sample++) {
    const offset = (side * opening.halfWidth * (sample + 0.5)) / (SAMPLE_COUNT + 1);
    const { y, slope } = evaluateEdge(opening, offset);
    for (const distance of PROBE_DISTANCES)
      sum += measureStep(layer, FRAME_CENTER_X + offset, y, slope, distance);
  }
  return sum / (SAMPLE_COUNT * PROBE_DISTANCES.length);
}

/** Returns the evidence, in 8-bit units, that the garment on `layer` has an edge along `opening`. */
export function scoreOpening(layer: Layer, opening: Opening): number {
  const [left, right] = SIDES.map((side) => measureContrast(layer, opening, side));
  const contrast = left * right > 0 ? Math.min(Math.abs(left), Math.abs(right)) : 0;
  const relativeDepth = opening.depth / DEPTH_PENALTY;
  // The inside of a garment lies in shadow. A clear step out of it is the neckline at any depth.
  const isCertain = left < 0 && contrast >= CERTAIN_CONTRAST;
  return isCertain ? contrast + relativeDepth : contrast / (1 + relativeDepth);
}
