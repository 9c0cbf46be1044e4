import { describe, expect, it } from 'vitest';
import { createSeededRandom } from '../../../scripts/seeded-random.js';
import { drawPhoto, drawRectangle, getRgb } from '../../../test/test-images.js';
import { getColorName } from '../colors/color-name.js';
import { extractColors } from '../colors/extract-colors.js';
import { openPixels, type Photo } from '../photo.js';
import { enhancePhoto } from './enhance-photo.js';
import { estimateNoise } from './estimate-noise.js';
import { mapLinearLight } from './lighting.js';

const BEDSHEET = `<linearGradient id="sheet"><stop stop-color="#9c9a98"/><stop offset="1" stop-color="#f4f4f2"/></linearGradient>${drawRectangle(0, 0, 100, 100, 'url(#sheet)')}`;

function drawGarmentOnBed(color: string): Promise<Photo> {
  return drawPhoto('white', BEDSHEET + drawRectangle(20, 20, 60, 60, color));
}

function scaleLight(photo: Photo, gains: number[]): Photo {
  return mapLinearLight(photo, (value, channel) => value * gains[channel]);
}

function getGarmentError(photo: Photo, original: Photo): number {
  const expected = getRgb(original, 50, 50);
  return Math.hypot(...getRgb(photo, 50, 50).map((value, channel) => value - expected[channel]));
}

describe('enhancePhoto', () => {
  it.each([
    ['underexposure by 1 stop', [0.5, 0.5, 0.5]],
    ['a warm cast', [1.25, 1, 0.68]],
  ])('at least halves the color error of %s', async (_fault, gains) => {
    const original = await drawGarmentOnBed('#5b7fa7');
    const degraded = scaleLight(original, gains);

    const enhanced = await enhancePhoto(degraded);

    expect(getGarmentError(enhanced, original)).toBeLessThan(
      getGarmentError(degraded, original) / 2,
    );
  });

  it('leaves the color of a well-lit garment unchanged', async () => {
    const original = await drawGarmentOnBed('#5b7fa7');

    expect(getGarmentError(await enhancePhoto(original), original)).toBeLessThan(2);
  });

  it.each([
    ['black', '#1c1c1e'],
    ['red', '#c8322f'],
    ['beige', '#c9b08a'],
  ])('keeps the color of a %s garment that fills the frame', async (_name, color) => {
    const original = await drawPhoto(color);

    expect(getGarmentError(await enhancePhoto(original), original)).toBeLessThan(2);
  });

  it('keeps a black garment black while it brightens the scene', async () => {
    const enhanced = await enhancePhoto(
      scaleLight(await drawGarmentOnBed('#1c1c1e'), [0.5, 0.5, 0.5]),
    );

    expect(extractColors(enhanced, null).map(getColorName)).toEqual(['black']);
  });

  it('does not turn a faded black garment grey in a dim room', async () => {
    const dimRoom = scaleLight(await drawGarmentOnBed('#535355'), [0.35, 0.35, 0.35]);

    const enhanced = await enhancePhoto(dimRoom);

    expect(extractColors(dimRoom, null).map(getColorName)).toEqual(['black']);
    expect(extractColors(enhanced, null).map(getColorName)).toEqual(['black']);
  });

  it('reduces noise', async () => {
    const random = createSeededRandom(1);
    const original = await drawPhoto('grey');
    const noisy = { ...original, rgb: original.rgb.map((value) => value + (random() - 0.5) * 24) };

    expect(estimateNoise(await enhancePhoto(noisy))).toBeLessThan(estimateNoise(noisy) / 2);
  });

  it('steepens a soft edge', async () => {
    const original = await drawPhoto('#c0c0c0', drawRectangle(0, 0, 12.5, 100, '#303030'));
    const soft = {
      ...original,
      rgb: await openPixels(original.rgb, original, 3).blur(1).raw().toBuffer(),
    };
    const getStep = ({ rgb }: Photo): number => rgb[32 * 3] - rgb[31 * 3];

    expect(getStep(await enhancePhoto(soft))).toBeGreaterThan(getStep(soft) * 1.1);
  });

  it.each([
    { width: 1, height: 1 },
    { width: 2, height: 1600 },
  ])('keeps the size of a $width x $height photo', async (size) => {
    const { rgb } = await enhancePhoto(await drawPhoto('grey', '', size));

    expect(rgb).toHaveLength(size.width * size.height * 3);
  });
});
