import sharp, { type Sharp } from 'sharp';
import { describe, expect, it } from 'vitest';
import { drawImage, drawMask, drawRectangle, getRgb } from '../../test/test-images.js';
import { decodeMask, decodePhoto, encodeMask } from './photo.js';

const SIZE = { width: 60, height: 40 };

function drawMarkedImage(): Sharp {
  return drawImage(drawRectangle(0, 0, 50, 50), SIZE).flatten({ background: 'white' });
}

describe('decodePhoto', () => {
  it.each([
    [1, 25, 25],
    [2, 75, 25],
    [3, 75, 75],
    [4, 25, 75],
    [5, 25, 25],
    [6, 75, 25],
    [7, 75, 75],
    [8, 25, 75],
  ])('applies EXIF orientation %i', async (orientation, markX, markY) => {
    const photo = await decodePhoto(
      await drawMarkedImage().withMetadata({ orientation }).jpeg().toBuffer(),
    );

    expect(photo.width).toBe(orientation < 5 ? SIZE.width : SIZE.height);
    expect(getRgb(photo, markX, markY)[0]).toBeLessThan(50);
  });

  it.each([
    ['CMYK', (image: Sharp) => image.toColourspace('cmyk').jpeg()],
    ['greyscale', (image: Sharp) => image.toColourspace('b-w').jpeg()],
    ['16-bit color', (image: Sharp) => image.toColourspace('rgb16').png()],
    ['16-bit greyscale', (image: Sharp) => image.toColourspace('grey16').png()],
    ['palette', (image: Sharp) => image.png({ palette: true })],
  ])('converts a %s file to 8-bit RGB', async (_format, encode) => {
    const photo = await decodePhoto(await encode(drawMarkedImage()).toBuffer());

    expect(photo.rgb).toHaveLength(SIZE.width * SIZE.height * 3);
    expect(getRgb(photo, 25, 25)[1]).toBeLessThan(50);
    expect(getRgb(photo, 75, 75)[1]).toBeGreaterThan(240);
  });

  it.each(['srgb', 'b-w', 'rgb16'])("reads a transparent %s PNG's own mask", async (colorSpace) => {
    const image = drawImage(drawRectangle(0, 0, 50, 100), SIZE).toColourspace(colorSpace);

    const { ownMask } = await decodePhoto(await image.png().toBuffer());

    expect([ownMask?.alpha[0], ownMask?.alpha[SIZE.width - 1]]).toEqual([255, 0]);
  });

  it('ignores an alpha channel that is opaque', async () => {
    const bytes = await drawImage(drawRectangle(0, 0, 100, 100))
      .png()
      .toBuffer();

    expect((await decodePhoto(bytes)).ownMask).toBeNull();
  });
});

describe('encodeMask', () => {
  it('stores a mask losslessly in one channel', async () => {
    const mask = await drawMask('<circle cx="50" cy="50" r="30"/>');

    const bytes = await encodeMask(mask);

    expect((await sharp(bytes).metadata()).channels).toBe(1);
    expect(Buffer.compare((await decodeMask(bytes)).alpha, mask.alpha)).toBe(0);
  });
});
