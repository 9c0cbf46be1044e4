import { converter, formatHex } from 'culori';

/** CIELAB with the D65 white point. */
export type Lab = readonly [lightness: number, a: number, b: number];

const convertToLab65 = converter('lab65');

export function readLab(rgb: Uint8Array, pixelIndex: number): Lab {
  const offset = pixelIndex * 3;
  const { l, a, b } = convertToLab65({
    mode: 'rgb',
    r: rgb[offset] / 255,
    g: rgb[offset + 1] / 255,
    b: rgb[offset + 2] / 255,
  });
  return [l, a, b];
}

export function formatLabAsHex([l, a, b]: Lab): string {
  return formatHex({ mode: 'lab65', l, a, b });
}

export function computeMeanLab(colors: readonly Lab[]): Lab {
  const computeMean = (axis: number): number =>
    colors.reduce((sum, color) => sum + color[axis], 0) / colors.length;
  return [computeMean(0), computeMean(1), computeMean(2)];
}
