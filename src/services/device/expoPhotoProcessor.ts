import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';

import type { PhotoEdits, PhotoProcessor } from '../PhotoProcessor';
import { hasTransparency } from './hasTransparency';
import { fitWithinEdge, getCropRectangle } from './photoGeometry';

const JPEG_QUALITY = 0.8;
// The manipulator cannot read pixels, so a sample of this size is decoded in JavaScript.
const ALPHA_SAMPLE_SIZE = { width: 32, height: 32 };

async function renderEdited(
  context: ImageManipulatorContext,
  maxEdgePx: number,
  { rotationDegrees, crop }: PhotoEdits,
): Promise<ImageRef> {
  if (rotationDegrees) context.rotate(rotationDegrees);

  // The size is known only after rendering, which applies the EXIF orientation.
  const upright = await context.renderAsync();
  const uprightSize = { width: upright.width, height: upright.height };
  upright.release();

  const cropRectangle = crop && getCropRectangle(uprightSize, crop);
  if (cropRectangle) context.crop(cropRectangle);
  return context.resize(fitWithinEdge(cropRectangle ?? uprightSize, maxEdgePx)).renderAsync();
}

async function chooseFormat(context: ImageManipulatorContext): Promise<SaveFormat> {
  const sample = await context.resize(ALPHA_SAMPLE_SIZE).renderAsync();
  const { base64 } = await sample.saveAsync({ format: SaveFormat.PNG, base64: true });
  sample.release();
  return base64 && hasTransparency(base64) ? SaveFormat.PNG : SaveFormat.JPEG;
}

export const expoPhotoProcessor: PhotoProcessor = {
  async encode(uri, maxEdgePx, edits = {}) {
    const context = ImageManipulator.manipulate(uri);
    try {
      const image = await renderEdited(context, maxEdgePx, edits);
      const saved = await image.saveAsync({
        format: await chooseFormat(context),
        compress: JPEG_QUALITY,
      });
      image.release();
      return { uri: saved.uri, width: saved.width, height: saved.height };
    } finally {
      // A bulk import would otherwise hold every decoded bitmap until garbage collection.
      context.release();
    }
  },
};
