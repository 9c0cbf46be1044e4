// Trains the perceptrons that estimate a photo's exposure and warmth. The photos count as well
// lit, and copies with simulated faults supply the other levels.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ESTIMATORS, type Estimator } from '../src/imaging/enhance/estimate-lighting.js';
import {
  computeLightingFeatures,
  LIGHTING_GRID,
} from '../src/imaging/enhance/lighting-features.js';
import { computeChannelGains, mapLinearLight } from '../src/imaging/enhance/lighting.js';
import { encodePerceptron } from '../src/imaging/network/perceptron.js';
import { decodePhoto, resizePhoto, type Photo } from '../src/imaging/photo.js';
import { readPathArguments } from './imaging/arguments.js';
import { getFold, limitPerSender, readLabels, VALIDATION_FOLD } from './imaging/dataset.js';
import { chooseIndex } from './imaging/random.js';
import { trainPerceptron } from './imaging/train-perceptron.js';
import { createSeededRandom } from './seeded-random.js';

const MAX_PHOTOS_PER_SENDER = 30;
const VARIANTS_PER_PHOTO = 16;
const FAULT_PROBABILITY = 0.65;
// Real lamps do not lie exactly on the color temperature axis.
const MAX_TINT_STOPS = 0.06;

const random = createSeededRandom(1);

function chooseLevelIndex({ levels }: Estimator): number {
  return random() < FAULT_PROBABILITY ? chooseIndex(random, levels.length) : levels.indexOf(0);
}

function createVariant(photo: Photo): {
  input: Float32Array;
  exposureStops: number;
  warmthStops: number;
} {
  const exposureIndex = chooseLevelIndex(ESTIMATORS.exposureStops);
  const warmthIndex = chooseLevelIndex(ESTIMATORS.warmthStops);
  const gains = computeChannelGains({
    exposureStops: ESTIMATORS.exposureStops.levels[exposureIndex],
    warmthStops: ESTIMATORS.warmthStops.levels[warmthIndex],
  }).map((gain) => gain * 2 ** ((2 * random() - 1) * MAX_TINT_STOPS));
  const input = computeLightingFeatures(
    mapLinearLight(photo, (value, channel) => value * gains[channel]),
  );
  return { input, exposureStops: exposureIndex, warmthStops: warmthIndex };
}

const [photoDirectory] = readPathArguments('photo_directory');

const labels = (await readLabels(photoDirectory)).filter(
  (label) => getFold(label) !== VALIDATION_FOLD,
);
const variants: ReturnType<typeof createVariant>[] = [];
for (const { file } of limitPerSender(labels, MAX_PHOTOS_PER_SENDER)) {
  const photo = await decodePhoto(await readFile(path.join(photoDirectory, file)));
  const sample = await resizePhoto(photo, LIGHTING_GRID);
  variants.push(...Array.from({ length: VARIANTS_PER_PHOTO }, () => createVariant(sample)));
}
for (const name of ['exposureStops', 'warmthStops'] as const) {
  const { url, levels } = ESTIMATORS[name];
  const perceptron = trainPerceptron(
    variants.map((variant) => ({ input: variant.input, classIndex: variant[name] })),
    {
      hiddenCount: 24,
      classCount: levels.length,
      stepCount: 300_000,
      learningRate: 0.003,
      inputDropout: 0.2,
      random,
    },
  );
  await writeFile(url, encodePerceptron(perceptron));
  console.log(`Wrote ${url.pathname} from ${variants.length} variants`);
}
