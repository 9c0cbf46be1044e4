// Trains the perceptron that reviews masks. The dataset has no masks, so the network's confident
// masks serve as the truth, and corrupted copies of them as the input.
import { writeFile } from 'node:fs/promises';
import { CORRECTOR_URL, reviewMask } from '../src/imaging/cutout/review-mask.js';
import { computeAmbiguity, computeIou } from '../src/imaging/cutout/mask-metrics.js';
import { computePixelFeatures, FEATURE_GRID } from '../src/imaging/cutout/pixel-features.js';
import { FIRST_VIEW } from '../src/imaging/cutout/predict-mask.js';
import { encodePerceptron, type Perceptron } from '../src/imaging/network/perceptron.js';
import { resizePhoto, type Photo } from '../src/imaging/photo.js';
import { binarizePlane, resizePlane, type Plane } from '../src/imaging/planes/plane.js';
import { readPathArguments } from './imaging/arguments.js';
import { corruptMask } from './imaging/corrupt-mask.js';
import { readLabelledPhotos, VALIDATION_FOLD } from './imaging/dataset.js';
import { chooseIndex } from './imaging/random.js';
import { trainPerceptron, type Example } from './imaging/train-perceptron.js';
import { createSeededRandom } from './seeded-random.js';

const MAX_TRUTH_AMBIGUITY = 0.08;
const MAX_PHOTOS_PER_SENDER = 40;
const CORRUPTIONS_PER_PHOTO = 2;
const PIXELS_PER_MASK = 250;

const MIN_CORRECT_IOU = 0.92;

interface TrustedPhoto {
  photo: Photo;
  truth: Plane;
  fold: number;
}

const random = createSeededRandom(1);

async function readTrustedPhotos(
  photoDirectory: string,
  cacheDirectory: string,
): Promise<TrustedPhoto[]> {
  const photos: TrustedPhoto[] = [];
  const countsBySender = new Map<number, number>();
  for await (const entry of readLabelledPhotos(photoDirectory, cacheDirectory)) {
    const senderCount = countsBySender.get(entry.label.sender_id) ?? 0;
    if (senderCount >= MAX_PHOTOS_PER_SENDER) continue;
    const probability = await entry.predictMask(entry.photo, FIRST_VIEW);
    if (computeAmbiguity(probability) > MAX_TRUTH_AMBIGUITY) continue;
    countsBySender.set(entry.label.sender_id, senderCount + 1);
    photos.push({
      photo: await resizePhoto(entry.photo, FEATURE_GRID),
      truth: binarizePlane(resizePlane(probability, FEATURE_GRID)),
      fold: entry.fold,
    });
  }
  return photos;
}

function createExamples({ photo, truth }: TrustedPhoto): Example[] {
  const corrupted = Array.from({ length: CORRUPTIONS_PER_PHOTO }, () =>
    corruptMask({ photo, truth, random }),
  );
  return [truth, ...corrupted].flatMap((mask) => {
    const features = computePixelFeatures(photo, mask);
    return Array.from({ length: PIXELS_PER_MASK }, () => {
      const index = chooseIndex(random, truth.values.length);
      const input = Float32Array.from(features, ({ values }) => values[index]);
      return { input, classIndex: truth.values[index] };
    });
  });
}

function printValidation(corrector: Perceptron, photos: readonly TrustedPhoto[]): void {
  const counts = { corrupted: 0, repaired: 0, damaged: 0 };
  for (const { photo, truth } of photos) {
    const isCorrect = (mask: Plane): boolean => computeIou(mask, truth) >= MIN_CORRECT_IOU;
    if (!isCorrect(reviewMask(corrector, photo, truth))) counts.damaged++;
    const corrupted = corruptMask({ photo, truth, random });
    if (isCorrect(corrupted)) continue;
    counts.corrupted++;
    if (isCorrect(reviewMask(corrector, photo, corrupted))) counts.repaired++;
  }
  console.log(
    `Held-out senders: repaired ${counts.repaired} of ${counts.corrupted} corrupted masks`,
  );
  console.log(`Held-out senders: damaged ${counts.damaged} of ${photos.length} correct masks`);
}

const [photoDirectory, cacheDirectory] = readPathArguments('photo_directory', 'cache_directory');
const photos = await readTrustedPhotos(photoDirectory, cacheDirectory);
const corrector = trainPerceptron(
  photos.filter(({ fold }) => fold !== VALIDATION_FOLD).flatMap(createExamples),
  {
    hiddenCount: 32,
    classCount: 2,
    stepCount: 5_000_000,
    learningRate: 0.01,
    inputDropout: 0,
    random,
  },
);
await writeFile(CORRECTOR_URL, encodePerceptron(corrector));
printValidation(
  corrector,
  photos.filter(({ fold }) => fold === VALIDATION_FOLD),
);
