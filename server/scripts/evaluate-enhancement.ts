// Degrades each photo, enhances it, and measures the garment's color difference from the original.
// The garment's pixels come from the PNGs that evaluate:cutouts wrote for the same photos.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { differenceCiede2000 } from 'culori';
import { computeMedian } from '../benchmarks/report.js';
import { getColorName } from '../src/imaging/colors/color-name.js';
import { extractColors } from '../src/imaging/colors/extract-colors.js';
import { enhancePhoto } from '../src/imaging/enhance/enhance-photo.js';
import { mapLinearLight } from '../src/imaging/enhance/lighting.js';
import { decodePhoto, OPAQUE, type Mask, type Photo } from '../src/imaging/photo.js';
import { listPhotoFiles, readPathArguments } from './imaging/arguments.js';

const PIXEL_STRIDE = 211;

function scaleLinear(gains: number[]): (photo: Photo) => Photo {
  return (photo) => mapLinearLight(photo, (value, channel) => value * gains[channel]);
}

function scaleEncoded(gains: number[]): (photo: Photo) => Photo {
  return (photo) => ({
    ...photo,
    rgb: photo.rgb.map((value, offset) => Math.min(255, Math.round(value * gains[offset % 3]))),
  });
}

// The warm casts differ in form from the one that the estimator was trained on.
const DEGRADATIONS = {
  unaltered: (photo: Photo): Photo => photo,
  'darkened by 1 stop': scaleLinear([0.5, 0.5, 0.5]),
  'mild warm cast (linear 1.2, 1, 0.75)': scaleLinear([1.2, 1, 0.75]),
  'strong warm cast (sRGB 1.12, 1, 0.8)': scaleEncoded([1.12, 1, 0.8]),
};

const computeDeltaE = differenceCiede2000();

function computeMedianDeltaE(first: Photo, second: Photo, mask: Mask): number {
  const readColor = ({ rgb }: Photo, index: number): Parameters<typeof computeDeltaE>[0] => ({
    mode: 'rgb',
    r: rgb[index * 3] / 255,
    g: rgb[index * 3 + 1] / 255,
    b: rgb[index * 3 + 2] / 255,
  });
  const differences: number[] = [];
  for (let index = 0; index < mask.alpha.length; index += PIXEL_STRIDE) {
    if (mask.alpha[index] < OPAQUE) continue;
    differences.push(computeDeltaE(readColor(first, index), readColor(second, index)));
  }
  return computeMedian(differences);
}

const [photoDirectory, cutoutDirectory] = readPathArguments('photo_directory', 'cutout_directory');
const samples: { photo: Photo; mask: Mask }[] = [];
for (const file of await listPhotoFiles(photoDirectory)) {
  const cutoutPath = path.join(cutoutDirectory, `${path.parse(file).name}.png`);
  const { ownMask: mask } = await decodePhoto(await readFile(cutoutPath));
  if (mask)
    samples.push({
      photo: await decodePhoto(await readFile(path.join(photoDirectory, file))),
      mask,
    });
}

for (const [name, degrade] of Object.entries(DEGRADATIONS)) {
  const before: number[] = [];
  const after: number[] = [];
  const isStillBlack: boolean[] = [];
  for (const { photo, mask } of samples) {
    const degraded = degrade(photo);
    const enhanced = await enhancePhoto(degraded, mask);
    before.push(computeMedianDeltaE(photo, degraded, mask));
    after.push(computeMedianDeltaE(photo, enhanced, mask));
    const isBlack = (image: Photo): boolean =>
      getColorName(extractColors(image, mask)[0]) === 'black';
    if (isBlack(photo)) isStillBlack.push(isBlack(enhanced));
  }
  console.log(
    `${name}: median ΔE2000 ${computeMedian(before).toFixed(2)} -> ${computeMedian(after).toFixed(2)}; ` +
      `${isStillBlack.filter(Boolean).length} of ${isStillBlack.length} black garments stay black`,
  );
}
