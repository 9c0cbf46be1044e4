import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { drawImage, drawMask, drawPhoto, drawRectangle } from '../../test/test-images.js';
import { decodePhoto } from './photo.js';
import { renderPhoto } from './render-photo.js';

const DISK = '<circle cx="50" cy="50" r="25" fill="navy"/>';

async function renderDiskOnWhite(): Promise<number[][]> {
  const { bytes } = await renderPhoto(await drawPhoto('white', DISK), {
    mask: await drawMask(DISK),
  });
  const rgba = await sharp(bytes).raw().toBuffer();
  return Array.from({ length: rgba.length / 4 }, (_, index) => [
    ...rgba.subarray(index * 4, index * 4 + 4),
  ]);
}

describe('renderPhoto', () => {
  it('trims the PNG to the mask', async () => {
    const mask = await drawMask(drawRectangle(25, 50, 50, 25));

    const { bytes } = await renderPhoto(await drawPhoto('red'), { mask });

    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'png', width: 128, height: 64 });
  });

  it('keeps intermediate alpha values', async () => {
    const pixels = await renderDiskOnWhite();

    expect(new Set(pixels.map((pixel) => pixel[3])).size).toBeGreaterThan(20);
  });

  it("leaves none of the background's color in edge pixels", async () => {
    const pixels = await renderDiskOnWhite();

    expect(Math.max(...pixels.map(([red]) => red))).toBe(0);
  });

  it('returns a JPEG for an enhanced photo without a mask', async () => {
    const { bytes } = await renderPhoto(await drawPhoto('white', DISK), {
      mask: null,
      isEnhanced: true,
    });

    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 256 });
  });

  it('keeps the transparency of an enhanced PNG cutout', async () => {
    const photo = await decodePhoto(await drawImage(DISK).png().toBuffer());

    const { bytes } = await renderPhoto(photo, { mask: null, isEnhanced: true });

    expect((await decodePhoto(bytes)).ownMask?.alpha[0]).toBe(0);
  });
});
