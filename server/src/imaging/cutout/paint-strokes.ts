import { openPixels, readMask, type Mask } from '../photo.js';

/** Coordinates are fractions of the photo's width and height, and `radius` of its width. */
export interface Stroke {
  mode: 'erase' | 'restore';
  radius: number;
  points: readonly { x: number; y: number }[];
}

/** Paints `strokes` in order, with round caps and antialiased edges. */
export function paintStrokes(mask: Mask, strokes: readonly Stroke[]): Promise<Mask> {
  const { width, height } = mask;
  const paths = strokes.map(({ mode, radius, points }) => {
    // Repeating the first point makes a single tap a dot.
    const coordinates = [points[0], ...points].map(({ x, y }) => `${x * width},${y * height}`);
    const color = mode === 'erase' ? 'black' : 'white';
    return `<path d="M${coordinates.join('L')}" stroke="${color}" stroke-width="${2 * radius * width}"/>`;
  });
  const svg = `<svg width="${width}" height="${height}" fill="none" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
  const painted = openPixels(mask.alpha, mask, 1).composite([{ input: Buffer.from(svg) }]);
  return readMask(painted.extractChannel(0));
}
