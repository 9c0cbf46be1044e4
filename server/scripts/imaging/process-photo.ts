import type { Classification } from '../../src/imaging/classifier/classifier.js';
import { extractColors } from '../../src/imaging/colors/extract-colors.js';
import { createCutout, type Cutout } from '../../src/imaging/cutout/create-cutout.js';
import type { ImagingModels } from '../../src/imaging/load-models.js';
import { decodePhoto, type Photo } from '../../src/imaging/photo.js';
import { renderPhoto } from '../../src/imaging/render-photo.js';

export interface ProcessedPhoto {
  photo: Photo;
  cutout: Cutout;
  png: Buffer;
  colors: string[];
  classification: Classification;
}

/** The image work of the analyze and removeBg jobs, without their storage. */
export async function processPhoto(
  models: ImagingModels,
  bytes: Uint8Array,
): Promise<ProcessedPhoto> {
  const photo = await decodePhoto(bytes);
  const cutout = await createCutout(models.segmenter, photo);
  const [rendered, classification] = await Promise.all([
    renderPhoto(photo, { mask: cutout.mask }),
    models.classifier.classify(photo, cutout.mask),
  ]);
  const colors = extractColors(photo, cutout.mask);
  return { photo, cutout, png: rendered.bytes, colors, classification };
}
