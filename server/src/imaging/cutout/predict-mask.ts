import { loadU2netp, type NetworkOptions } from '../network/u2netp.js';
import { openPixels, type Photo } from '../photo.js';
import { resizePlane, type Plane } from '../planes/plane.js';

/** The grid of every coarse mask. Photos are stretched to it, as in the network's training. */
export const MASK_GRID = { width: 256, height: 256 };

// The side output skips the decoder's full-resolution stage, which is half of the network's work.
const OUTPUT_NAMES = { fused: '1959', side: '1961' };

// The network tends to read pure black as background; both tone curves remove it from the input.
const TONE_CURVES = {
  original: (value: number): number => value,
  negative: (value: number): number => 255 - value,
  lifted: (value: number): number => 30 + 225 * (value / 255) ** 0.65,
};

/** One way of presenting a photo to the network. */
export interface View {
  /** The edge of the square input in pixels, padding included. */
  edge: number;
  /** Pixels of repeated border on each side, for a garment that fills the frame. */
  padding: number;
  flip: 'none' | 'horizontal' | 'vertical';
  tone: keyof typeof TONE_CURVES;
  output: keyof typeof OUTPUT_NAMES;
}

export const FIRST_VIEW: View = {
  edge: 256,
  padding: 0,
  flip: 'none',
  tone: 'original',
  output: 'fused',
};

/** Small and padded views find lost parts, and large ones leave out patterned bedding. */
export const EXTRA_VIEWS: readonly View[] = [
  { edge: 256, padding: 0, flip: 'horizontal', tone: 'negative', output: 'side' },
  { edge: 256, padding: 32, flip: 'none', tone: 'lifted', output: 'side' },
  { edge: 224, padding: 32, flip: 'none', tone: 'negative', output: 'side' },
  { edge: 256, padding: 0, flip: 'vertical', tone: 'lifted', output: 'side' },
  { edge: 320, padding: 0, flip: 'horizontal', tone: 'lifted', output: 'side' },
  { edge: 192, padding: 0, flip: 'horizontal', tone: 'original', output: 'side' },
];

/** Returns the probability of garment for each cell of MASK_GRID. */
export type PredictMask = (photo: Photo, view: View) => Promise<Plane>;

export async function loadMaskPredictor(options: NetworkOptions): Promise<PredictMask> {
  const networks = {
    fused: await loadU2netp(OUTPUT_NAMES.fused, options),
    side: await loadU2netp(OUTPUT_NAMES.side, options),
  };
  return async (photo, view) => {
    const [probability] = await networks[view.output](await applyView(photo, view));
    return resizePlane(revertView(probability, view), MASK_GRID);
  };
}

async function applyView(photo: Photo, { edge, padding, flip, tone }: View): Promise<Photo> {
  const rgb = await openPixels(photo.rgb, photo, 3)
    .resize(edge - 2 * padding, edge - 2 * padding, { fit: 'fill' })
    .flop(flip === 'horizontal')
    .flip(flip === 'vertical')
    .extend({ top: padding, bottom: padding, left: padding, right: padding, extendWith: 'copy' })
    .raw()
    .toBuffer();
  const toneTable = Uint8Array.from({ length: 256 }, (_, value) => TONE_CURVES[tone](value));
  for (let offset = 0; offset < rgb.length; offset++) rgb[offset] = toneTable[rgb[offset]];
  return { width: edge, height: edge, rgb, ownMask: null };
}

function revertView({ values }: Plane, { edge, padding, flip }: View): Plane {
  const innerEdge = edge - 2 * padding;
  const reverted = new Float32Array(innerEdge * innerEdge);
  for (let y = 0; y < innerEdge; y++) {
    const rowStart = (padding + (flip === 'vertical' ? innerEdge - 1 - y : y)) * edge + padding;
    const row = values.slice(rowStart, rowStart + innerEdge);
    reverted.set(flip === 'horizontal' ? row.reverse() : row, y * innerEdge);
  }
  return { width: innerEdge, height: innerEdge, values: reverted };
}
