import { loadClassifier, type Classifier } from './classifier/classifier.js';
import { loadSegmenter } from './cutout/load-segmenter.js';
import type { Segmenter } from './cutout/segmenter.js';
import type { NetworkOptions } from './network/u2netp.js';

export interface ImagingModels {
  segmenter: Segmenter;
  classifier: Classifier;
}

/** Call once per process. */
export async function loadImagingModels(options: NetworkOptions): Promise<ImagingModels> {
  return { segmenter: await loadSegmenter(options), classifier: await loadClassifier(options) };
}
