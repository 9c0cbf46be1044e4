import { readPerceptron } from '../network/perceptron.js';
import type { NetworkOptions } from '../network/u2netp.js';
import { CORRECTOR_URL } from './review-mask.js';
import { loadMaskPredictor } from './predict-mask.js';
import { segmentPhoto } from './segment-photo.js';
import type { Segmenter } from './segmenter.js';

export async function loadSegmenter(options: NetworkOptions): Promise<Segmenter> {
  const models = {
    predictMask: await loadMaskPredictor(options),
    corrector: await readPerceptron(CORRECTOR_URL),
  };
  return { segment: (photo) => segmentPhoto(models, photo) };
}
