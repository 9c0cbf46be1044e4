import { resizePlane } from '../planes/plane.js';
import { mirrorCrop, type GarmentCrop } from './garment-crop.js';
import { computeOrientationHistograms } from './orientation-histograms.js';

const OUTLINE_LAYOUT = { cellCount: 8, binCount: 16, period: 2 * Math.PI };
const SEAM_LAYOUT = { cellCount: 12, binCount: 8, period: Math.PI };
const ACTIVATION_GRID = { width: 5, height: 5 };
// These give the outline, the seams and the activations an equal part in a distance, and the
// aspect ratio a tenth of that. They are large enough for rounding to a byte to lose little.
const SCALES = { outline: 15, seams: 14, activations: 4, logAspectRatio: 55 };
const SQUARE_LEVEL = 128;

/** Returns the features of the garment, and of its mirror image. */
export function computeFeatureVariants(crop: GarmentCrop): Uint8ClampedArray[] {
  return [crop, mirrorCrop(crop)].map(computeFeatures);
}

// Changing a feature requires training the classifier again.
function computeFeatures(crop: GarmentCrop): Uint8ClampedArray {
  const { aspectRatio, silhouette, brightness, activations } = crop;
  const outline = computeOrientationHistograms(silhouette, null, OUTLINE_LAYOUT);
  const seams = computeOrientationHistograms(brightness, silhouette, SEAM_LAYOUT);
  const pooled = activations.flatMap((plane) => [...resizePlane(plane, ACTIVATION_GRID).values]);
  return Uint8ClampedArray.from([
    SQUARE_LEVEL + SCALES.logAspectRatio * Math.log(aspectRatio),
    ...outline.map((value) => SCALES.outline * value),
    ...seams.map((value) => SCALES.seams * value),
    ...pooled.map((value) => SCALES.activations * Math.sqrt(Math.max(0, value))),
  ]);
}
