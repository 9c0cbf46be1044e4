// Compares the PNGs that evaluate:cutouts wrote with exact masks of the same names.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { computeIou } from '../src/imaging/cutout/mask-metrics.js';
import { decodeMask, readMask } from '../src/imaging/photo.js';
import { convertMaskToPlane } from '../src/imaging/planes/plane.js';
import { listPhotoFiles, readPathArguments } from './imaging/arguments.js';

const [cutoutDirectory, maskDirectory] = readPathArguments('cutout_directory', 'mask_directory');
const files = await listPhotoFiles(maskDirectory);
let total = 0;
for (const file of files) {
  const expected = await decodeMask(await readFile(path.join(maskDirectory, file)));
  const actual = await readMask(sharp(path.join(cutoutDirectory, file)).extractChannel('alpha'));
  const iou = computeIou(convertMaskToPlane(actual), convertMaskToPlane(expected));
  console.log(`${file}  ${iou.toFixed(4)}`);
  total += iou;
}
console.log(`Mean IoU of ${files.length} masks: ${(total / files.length).toFixed(4)}`);
