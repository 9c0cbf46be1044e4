import { createActivations, runPerceptron, type Perceptron } from '../network/perceptron.js';
import type { Photo } from '../photo.js';
import { createPlane, resizePlane, type Plane } from '../planes/plane.js';
import { computePixelFeatures, FEATURE_GRID } from './pixel-features.js';

export const CORRECTOR_URL = new URL('../../../assets/models/mask-corrector.bin', import.meta.url);

/**
 * Returns a second estimate of the probability of garment, from a mask and the photo's colors.
 * `photo` and the result have the size FEATURE_GRID.
 */
export function reviewMask(corrector: Perceptron, photo: Photo, probability: Plane): Plane {
  const features = computePixelFeatures(photo, resizePlane(probability, FEATURE_GRID));
  const input = new Float32Array(features.length);
  const activations = createActivations(corrector);
  return createPlane(FEATURE_GRID, (index) => {
    for (let feature = 0; feature < input.length; feature++) {
      input[feature] = features[feature].values[index];
    }
    runPerceptron(corrector, input, activations);
    const [backgroundLogit, garmentLogit] = activations.logits;
    return 1 / (1 + Math.exp(backgroundLogit - garmentLogit));
  });
}
