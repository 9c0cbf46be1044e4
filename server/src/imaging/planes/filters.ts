import { binarizePlane, type Plane } from './plane.js';

// Smaller than one pixel's share of any window in use, and larger than the rounding error.
const EPSILON = 1e-4;

/** Returns the mean of each square window, clipped at the border, in time linear in the area. */
export function blurPlane(plane: Plane, radius: number): Plane {
  return blurColumns(blurRows(plane, radius), radius);
}

export function erodePlane(binary: Plane, radius: number): Plane {
  return binarizePlane(blurPlane(binary, radius), 1 - EPSILON);
}

export function dilatePlane(binary: Plane, radius: number): Plane {
  return binarizePlane(blurPlane(binary, radius), EPSILON);
}

/** Morphological opening: removes every part that is thinner than the window. */
export function openPlane(binary: Plane, radius: number): Plane {
  return dilatePlane(erodePlane(binary, radius), radius);
}

function blurRows({ width, height, values }: Plane, radius: number): Plane {
  const means = new Float32Array(values.length);
  for (let rowStart = 0; rowStart < values.length; rowStart += width) {
    let sum = 0;
    for (let x = -radius; x < width; x++) {
      if (x + radius < width) sum += values[rowStart + x + radius];
      if (x > radius) sum -= values[rowStart + x - radius - 1];
      if (x >= 0) means[rowStart + x] = sum / getWindowLength(x, radius, width);
    }
  }
  return { width, height, values: means };
}

// Keeps one running sum per column, so that memory is still read row by row.
function blurColumns({ width, height, values }: Plane, radius: number): Plane {
  const means = new Float32Array(values.length);
  const sums = new Float64Array(width);
  const addRow = (y: number, sign: number): void => {
    for (let x = 0; x < width; x++) sums[x] += sign * values[y * width + x];
  };
  for (let y = -radius; y < height; y++) {
    if (y + radius < height) addRow(y + radius, 1);
    if (y > radius) addRow(y - radius - 1, -1);
    if (y < 0) continue;
    const scale = 1 / getWindowLength(y, radius, height);
    for (let x = 0; x < width; x++) means[y * width + x] = sums[x] * scale;
  }
  return { width, height, values: means };
}

function getWindowLength(center: number, radius: number, length: number): number {
  return Math.min(length - 1, center + radius) - Math.max(0, center - radius) + 1;
}
