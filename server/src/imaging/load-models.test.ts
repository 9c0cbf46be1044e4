import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import type { DemoGarmentKey } from '../../dev/demo/demo-garments.js';
import { DEMO_GARMENT_KEYS, DEMO_GARMENTS } from '../../dev/demo/demo-garments.js';
import { createGarmentSvg } from '../../dev/demo/render-garment.js';
import { drawPhoto, drawRectangle } from '../../test/test-images.js';
import { createCutout, GarmentNotFoundError } from './cutout/create-cutout.js';
import { computeIou } from './cutout/mask-metrics.js';
import { loadImagingModels } from './load-models.js';
import { decodePhoto, readMask } from './photo.js';
import { convertMaskToPlane } from './planes/plane.js';

const { segmenter, classifier } = await loadImagingModels({ threadCount: 2 });

function findDemoGarment(garmentType: string): DemoGarmentKey {
  const key = DEMO_GARMENT_KEYS.find((entry) => DEMO_GARMENTS[entry].garmentType === garmentType);
  if (!key) throw new Error(`no demo garment has garmentType (${garmentType})`);
  return key;
}

async function photographDemoGarment(garmentType: string) {
  const image = sharp(Buffer.from(createGarmentSvg(findDemoGarment(garmentType), 480)));
  const jpeg = await image.clone().flatten({ background: '#a88a64' }).jpeg().toBuffer();
  return { photo: await decodePhoto(jpeg), mask: await readMask(image.extractChannel('alpha')) };
}

describe('segmenter', () => {
  it.each(['jeans', 'tShirt'])('cuts out a drawn garment of type %s', async (garmentType) => {
    const { photo, mask } = await photographDemoGarment(garmentType);

    const cutout = await createCutout(segmenter, photo);

    expect(computeIou(convertMaskToPlane(cutout.mask), convertMaskToPlane(mask))).toBeGreaterThan(
      0.95,
    );
  });

  it.each(['white', 'black', '#a88a64'])('finds no garment in a plain %s photo', async (color) => {
    await expect(createCutout(segmenter, await drawPhoto(color))).rejects.toThrow(
      GarmentNotFoundError,
    );
  });

  it.each([
    { width: 4, height: 4 },
    { width: 2, height: 1600 },
    { width: 1600, height: 2 },
  ])('returns a mask of the same size for a $width x $height photo', async (size) => {
    const photo = await drawPhoto('white', drawRectangle(0, 0, 50, 50), size);

    expect((await segmenter.segment(photo)).mask).toMatchObject(size);
  });
});

describe('classifier', () => {
  it.each([
    ['jeans', 'bottom'],
    ['tShirt', 'top'],
  ])('classifies a drawn garment of type %s as %s', async (garmentType, category) => {
    const { photo, mask } = await photographDemoGarment(garmentType);

    expect(await classifier.classify(photo, mask)).toMatchObject({
      garmentClass: { category },
      isCategoryCertain: true,
    });
  });

  it.each(['tote', 'handbag'])('is unsure about a %s', async (garmentType) => {
    const { photo, mask } = await photographDemoGarment(garmentType);

    expect((await classifier.classify(photo, mask)).isCategoryCertain).toBe(false);
  });
});
