import type { Plane } from '../planes/plane.js';

export interface HistogramLayout {
  /** Cells along each edge of the square plane. */
  cellCount: number;
  binCount: number;
  /** The angle that the bins span: π merges opposite gradients, and 2π keeps them apart. */
  period: number;
}

/**
 * Returns a histogram of oriented gradients per cell, counting each pixel by `weights`. A pixel is
 * shared among its nearest cells and bins, so that a small shift changes the result little.
 */
export function computeOrientationHistograms(
  { width: edge, values }: Plane,
  weights: Plane | null,
  layout: HistogramLayout,
): number[] {
  const { cellCount, binCount, period } = layout;
  const counts = new Float64Array(cellCount ** 2 * binCount);
  for (let y = 1; y < edge - 1; y++) {
    for (let x = 1; x < edge - 1; x++) {
      const index = y * edge + x;
      const deltaX = values[index + 1] - values[index - 1];
      const deltaY = values[index + edge] - values[index - edge];
      const magnitude = Math.sqrt(deltaX ** 2 + deltaY ** 2) * (weights?.values[index] ?? 1);
      if (magnitude === 0) continue;
      addGradient(counts, layout, {
        column: ((x + 0.5) * cellCount) / edge - 0.5,
        row: ((y + 0.5) * cellCount) / edge - 0.5,
        bin: (Math.atan2(deltaY, deltaX) / period + 1) * binCount,
        magnitude,
      });
    }
  }
  return normalizeHistograms(counts, binCount);
}

/** The coordinates are fractional. */
interface Gradient {
  column: number;
  row: number;
  bin: number;
  magnitude: number;
}

function addGradient(
  counts: Float64Array,
  { cellCount, binCount }: HistogramLayout,
  { column, row, bin, magnitude }: Gradient,
): void {
  const lowerBin = Math.floor(bin);
  for (let y = Math.max(0, Math.floor(row)); y < Math.min(cellCount, row + 1); y++) {
    for (let x = Math.max(0, Math.floor(column)); x < Math.min(cellCount, column + 1); x++) {
      const count = magnitude * (1 - Math.abs(row - y)) * (1 - Math.abs(column - x));
      const offset = (y * cellCount + x) * binCount;
      counts[offset + (lowerBin % binCount)] += count * (lowerBin + 1 - bin);
      counts[offset + ((lowerBin + 1) % binCount)] += count * (bin - lowerBin);
    }
  }
}

// Adding half of the mean cell keeps a plain cell from amplifying its noise.
function normalizeHistograms(counts: Float64Array, binCount: number): number[] {
  const sums = Array.from({ length: counts.length / binCount }, (_, cell) =>
    counts.subarray(cell * binCount, (cell + 1) * binCount).reduce((sum, count) => sum + count),
  );
  const offset = sums.reduce((total, sum) => total + sum) / sums.length / 2 + Number.EPSILON;
  return Array.from(counts, (count, index) =>
    Math.sqrt(count / (sums[Math.floor(index / binCount)] + offset)),
  );
}
