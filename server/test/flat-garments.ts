// Flat garments as plain polygons, in centimeters. Each outline is the right half, from the axis.
import sharp from 'sharp';

export type Outline = [x: number, y: number][];

// prettier-ignore
export const FLAT_OUTLINES = {
  tShirt: [[0, 2], [9, 0], [23, 5], [38, 17], [30, 28], [25, 24], [25, 70], [0, 70]],
  cropTop: [[0, 2], [9, 0], [23, 5], [38, 17], [30, 28], [25, 24], [25, 34], [0, 34]],
  spreadSleeves: [[0, 2], [9, 0], [23, 5], [70, 44], [63, 52], [25, 26], [25, 68], [0, 68]],
  touchingSleeves: [[0, 2], [9, 0], [23, 5], [35, 26], [35, 62], [25, 62], [25, 70], [0, 70]],
  tankTop: [[0, 8], [8, 0], [13, 0], [15, 16], [21, 22], [21, 66], [0, 66]],
  dress: [[0, 6], [8, 0], [14, 1], [16, 17], [21, 22], [18, 42], [40, 104], [0, 108]],
  trousers: [[0, 0], [20, 0], [25, 22], [30, 102], [11, 102], [0, 28]],
  shorts: [[0, 0], [20, 0], [25, 20], [28, 40], [4, 44], [0, 28]],
  skirt: [[0, 0], [18, 0], [34, 56], [0, 58]],
  foldedTrousers: [[0, 0], [11, 0], [13, 24], [9, 102], [0, 102]],
  jumpsuit: [[0, 6], [8, 0], [14, 1], [16, 17], [21, 22], [18, 48], [25, 70], [28, 148], [9, 148], [0, 78]],
  shoePair: [[2, 2], [5, 0], [9, 2], [11, 18], [7, 28], [1, 20]],
  boot: [[0, 0], [8, 0], [6, 30], [10, 44], [4, 44], [0, 38]],
  hat: [[0, 0], [8, 3], [11, 14], [0, 14]],
} satisfies Record<string, Outline>;

const PIXELS_PER_CM = 3;
const CANVAS_CM = 200;

interface CutoutOptions {
  color: string;
  rotationDegrees?: number;
  /** SVG elements that are drawn over the fabric. */
  details?: string;
}

/** Returns a transparent PNG of `outline` and its mirror image. */
export function drawFlatGarment(
  outline: Outline,
  { color, rotationDegrees = 0, details = '' }: CutoutOptions,
): Promise<Buffer> {
  const points = [...outline, ...outline.map(([x, y]) => [-x, y]).reverse()].join(' ');
  const size = CANVAS_CM * PIXELS_PER_CM;
  const half = CANVAS_CM / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-half} -40 ${CANVAS_CM} ${CANVAS_CM}">
    <g transform="rotate(${rotationDegrees} 0 50)"><polygon points="${points}" fill="${color}"/>${details}</g></svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
