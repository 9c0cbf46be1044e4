// Trains the garment classifier, after cross-validating it on senders left out of its training.
import { writeFile } from 'node:fs/promises';
import { chooseClass, CLASSIFIER_URL } from '../src/imaging/classifier/classifier.js';
import { GARMENT_CLASSES, UNKNOWN_CLASS_INDEX } from '../src/imaging/classifier/garment-classes.js';
import {
  computeGarmentFeatures,
  loadGarmentCropper,
  type GarmentCrop,
} from '../src/imaging/classifier/garment-features.js';
import {
  encodePerceptron,
  predictProbabilities,
  type Perceptron,
} from '../src/imaging/network/perceptron.js';
import { resizeMask } from '../src/imaging/photo.js';
import { convertPlaneToMask, mirrorPlane } from '../src/imaging/planes/plane.js';
import { readPathArguments } from './imaging/arguments.js';
import { readLabelledPhotos, type Label } from './imaging/dataset.js';
import { printCrossValidation, type Prediction } from './imaging/print-cross-validation.js';
import { trainPerceptron, type Example } from './imaging/train-perceptron.js';
import { drawBagMask } from './imaging/unknown-shapes.js';
import { createSeededRandom } from './seeded-random.js';

const UNKNOWN_SHAPE_PROBABILITY = 0.06;
// A closet is more balanced than the dataset, in which two photos of five show a top.
const REPEAT_COUNTS = {
  top: 2,
  bottom: 2,
  dress: 3,
  outerwear: 3,
  shoes: 3,
  accessory: 5,
  bag: 2,
  other: 2,
};

interface Sample {
  /** Null for a generated shape. */
  label: Label | null;
  fold: number;
  /** The photo and its mirror image. */
  examples: Example[];
}

const random = createSeededRandom(1);

function createExamples(crop: GarmentCrop, classIndex: number): Example[] {
  const mirrored = {
    aspectRatio: crop.aspectRatio,
    silhouette: mirrorPlane(crop.silhouette),
    brightness: mirrorPlane(crop.brightness),
    activations: crop.activations.map(mirrorPlane),
  };
  return [crop, mirrored].map((view) => ({ input: computeGarmentFeatures(view), classIndex }));
}

async function readSamples(photoDirectory: string, cacheDirectory: string): Promise<Sample[]> {
  const cropGarment = await loadGarmentCropper({ threadCount: 2 });
  const samples: Sample[] = [];
  for await (const { label, fold, photo, probability } of readLabelledPhotos(
    photoDirectory,
    cacheDirectory,
  )) {
    const classIndex = GARMENT_CLASSES.findIndex((entry) => entry.label === label.garment_type);
    if (classIndex < 0) throw new Error(`garment_type (${label.garment_type}) has no class`);
    const crop = await cropGarment(photo, await resizeMask(convertPlaneToMask(probability), photo));
    samples.push({ label, fold, examples: createExamples(crop, classIndex) });
    if (random() >= UNKNOWN_SHAPE_PROBABILITY) continue;
    const shape = await cropGarment(photo, await drawBagMask(photo, random));
    samples.push({ label: null, fold, examples: createExamples(shape, UNKNOWN_CLASS_INDEX) });
  }
  return samples;
}

function train(samples: readonly Sample[]): Perceptron {
  const examples = samples.flatMap(({ label, examples }) =>
    Array.from({ length: REPEAT_COUNTS[label?.category ?? 'bag'] }, () => examples).flat(),
  );
  return trainPerceptron(examples, {
    hiddenCount: 48,
    classCount: UNKNOWN_CLASS_INDEX + 1,
    stepCount: 50_000,
    learningRate: 0.0004,
    inputDropout: 0.5,
    random,
  });
}

function predictFold(samples: readonly Sample[], heldOutFold: number): Prediction[] {
  const perceptron = train(samples.filter(({ fold }) => fold !== heldOutFold));
  return samples.flatMap(({ label, fold, examples: [{ input }] }) =>
    label && fold === heldOutFold
      ? [{ label, ...chooseClass(predictProbabilities(perceptron, input)) }]
      : [],
  );
}

const [photoDirectory, cacheDirectory] = readPathArguments('photo_directory', 'cache_directory');
const samples = await readSamples(photoDirectory, cacheDirectory);
await writeFile(CLASSIFIER_URL, encodePerceptron(train(samples)));
const folds = [...new Set(samples.map(({ fold }) => fold))];
printCrossValidation(folds.flatMap((fold) => predictFold(samples, fold)));
