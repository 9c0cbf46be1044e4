import { loadU2netp, type NetworkOptions } from '../network/u2netp.js';
import { openPixels, type Photo } from '../photo.js';
import { createPlane, resizePlane, type Plane } from '../planes/plane.js';

/** The grid of every coarse mask. Photos are stretched to it, as in the network's training. */
export const MASK_GRID = { width: 256, height: 256 };

const FUSED_OUTPUT_NAME = '1959';

/** One way of presenting a photo to the network. */
export interface View {
  /** The edge of the square input in pixels, padding included. */
  edge: number;
  /** Pixels of repeated border on each side, for a garment that fills the frame. */
  padding: number;
  isMirrored: boolean;
  mapTone: (value: number) => number;
}

export const FIRST_VIEW: View = {
  edge: 256,
  padding: 0,
  isMirrored: false,
  mapTone: (value) => value,
};

// The network tends to read pure black as background; both tone curves remove it from the input.
const invertTone = (value: number): number => 255 - value;
const liftShadows = (value: number): number => 30 + 225 * (value / 255) ** 0.65;

/** These views fail on different photos than the first one does. */
export const EXTRA_VIEWS: readonly View[] = [
  { edge: 256, padding: 0, isMirrored: true, mapTone: invertTone },
  { edge: 256, padding: 32, isMirrored: false, mapTone: liftShadows },
  { edge: 320, padding: 0, isMirrored: true, mapTone: liftShadows },
  { edge: 224, padding: 32, isMirrored: false, mapTone: invertTone },
];

/** Returns the probability of garment for each cell of MASK_GRID. */
export type PredictMask = (photo: Photo, view: View) => Promise<Plane>;

export async function loadMaskPredictor(options: NetworkOptions): Promise<PredictMask> {
  const runNetwork = await loadU2netp([FUSED_OUTPUT_NAME], options);
  return async (photo, view) => {
    const [[probability]] = await runNetwork(await applyView(photo, view));
    return resizePlane(revertView(probability, view), MASK_GRID);
  };
}

async function applyView(
  photo: Photo,
  { edge, padding, isMirrored, mapTone }: View,
): Promise<Photo> {
  const rgb = await openPixels(photo.rgb, photo, 3)
    .resize(edge - 2 * padding, edge - 2 * padding, { fit: 'fill' })
    .flop(isMirrored)
    .extend({ top: padding, bottom: padding, left: padding, right: padding, extendWith: 'copy' })
    .raw()
    .toBuffer();
  return { width: edge, height: edge, rgb: rgb.map(mapTone), ownMask: null };
}

function revertView({ values }: Plane, { edge, padding, isMirrored }: View): Plane {
  const innerEdge = edge - 2 * padding;
  return createPlane({ width: innerEdge, height: innerEdge }, (index) => {
    const x = padding + (index % innerEdge);
    const y = padding + Math.floor(index / innerEdge);
    return values[y * edge + (isMirrored ? edge - 1 - x : x)];
  });
}
