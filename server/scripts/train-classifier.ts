// Trains the garment classifier, and cross-validates it on senders left out of its training.
import { writeFile } from 'node:fs/promises';
import { chooseClass, CLASSIFIER_URL } from '../src/imaging/classifier/classifier.js';
import { GARMENT_CLASSES, UNKNOWN_CLASS_INDEX } from '../src/imaging/classifier/garment-classes.js';
import { loadGarmentCropper } from '../src/imaging/classifier/garment-crop.js';
import { computeFeatureVariants } from '../src/imaging/classifier/garment-features.js';
import { encodeKernelModel, predictScores } from '../src/imaging/classifier/kernel-model.js';
import { cleanMask } from '../src/imaging/cutout/clean-mask.js';
import { FIRST_VIEW, MASK_GRID } from '../src/imaging/cutout/predict-mask.js';
import { refineEdges } from '../src/imaging/cutout/refine-edges.js';
import { CORRECTOR_URL } from '../src/imaging/cutout/review-mask.js';
import { segmentPhoto } from '../src/imaging/cutout/segment-photo.js';
import { readPerceptron } from '../src/imaging/network/perceptron.js';
import { resizePhoto, type Mask } from '../src/imaging/photo.js';
import { readPathArguments } from './imaging/arguments.js';
import { FOLDS, readLabelledPhotos, type Label, type LabelledPhoto } from './imaging/dataset.js';
import { prepareKernelRidge, type KernelExample } from './imaging/kernel-ridge.js';
import { printCrossValidation, type Prediction } from './imaging/print-cross-validation.js';
import { drawBagMask } from './imaging/unknown-shapes.js';
import { createSeededRandom } from './seeded-random.js';

const UNKNOWN_SHAPE_PROBABILITY = 0.06;
const RIDGE_PENALTY = 0.02;

interface Sample extends KernelExample {
  /** Null for a generated shape. */
  label: Label | null;
  fold: number;
}

const [trainingDirectory, evaluationDirectory, cacheDirectory] = readPathArguments(
  'training_directory',
  'evaluation_directory',
  'cache_directory',
);
const random = createSeededRandom(1);
const cropGarment = await loadGarmentCropper({ threadCount: 2 });
const corrector = await readPerceptron(CORRECTOR_URL);

// Leaving out the vote halves the training time, and keeps the weights valid when the vote changes.
async function findSinglePassMask({ photo, predictMask }: LabelledPhoto): Promise<Mask> {
  const coarsePhoto = await resizePhoto(photo, MASK_GRID);
  const probability = await predictMask(coarsePhoto, FIRST_VIEW);
  return refineEdges(photo, coarsePhoto, cleanMask(coarsePhoto, probability));
}

async function findProductionMask({ photo, predictMask }: LabelledPhoto): Promise<Mask> {
  return (await segmentPhoto({ predictMask, corrector }, photo)).mask;
}

async function readSamples(
  photoDirectory: string,
  findMask: (entry: LabelledPhoto) => Promise<Mask>,
): Promise<Sample[]> {
  const samples: Sample[] = [];
  for await (const entry of readLabelledPhotos(photoDirectory, cacheDirectory)) {
    const { label, fold, photo } = entry;
    const classIndex = GARMENT_CLASSES.findIndex((other) => other.label === label.garment_type);
    if (classIndex < 0) throw new Error(`garment_type (${label.garment_type}) has no class`);
    const variants = computeFeatureVariants(await cropGarment(photo, await findMask(entry)));
    samples.push({ label, fold, variants, classIndex });

    if (random() >= UNKNOWN_SHAPE_PROBABILITY) continue;
    const shape = computeFeatureVariants(
      await cropGarment(photo, await drawBagMask(photo, random)),
    );
    samples.push({ label: null, fold, variants: shape, classIndex: UNKNOWN_CLASS_INDEX });
  }
  return samples;
}

const trainingSamples = await readSamples(trainingDirectory, findSinglePassMask);
const fitModel = prepareKernelRidge(trainingSamples, {
  classCount: UNKNOWN_CLASS_INDEX + 1,
  penalty: RIDGE_PENALTY,
});
await writeFile(CLASSIFIER_URL, encodeKernelModel(fitModel(() => true)));

const modelsByHeldOutFold = FOLDS.map((heldOut) => fitModel(({ fold }) => fold !== heldOut));

function predictHeldOut(samples: readonly Sample[]): Prediction[] {
  return samples.flatMap(({ label, fold, variants }) =>
    label ? [{ label, ...chooseClass(predictScores(modelsByHeldOutFold[fold], variants)) }] : [],
  );
}

printCrossValidation('Training photos', predictHeldOut(trainingSamples));
const evaluationSamples = await readSamples(evaluationDirectory, findProductionMask);
printCrossValidation('Evaluation photos', predictHeldOut(evaluationSamples));
