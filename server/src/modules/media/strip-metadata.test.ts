import sharp, { type Sharp } from 'sharp';
import { describe, expect, it } from 'vitest';
import { stripJpegMetadata, stripPngMetadata } from './strip-metadata.js';

const PRIVATE_TEXT = 'Keizersgracht';

function createTaggedImage(): Sharp {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  return sharp({ create: { width: 96, height: 96, channels: 3, background: 'black', noise } })
    .withIccProfile('p3')
    .withExif({ IFD0: { ImageDescription: PRIVATE_TEXT } })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${PRIVATE_TEXT}</x:xmpmeta>`);
}

describe.each([
  { name: 'baseline JPEG', encode: (image: Sharp) => image.jpeg(), strip: stripJpegMetadata },
  {
    name: 'progressive JPEG',
    encode: (image: Sharp) => image.jpeg({ progressive: true }),
    strip: stripJpegMetadata,
  },
  { name: 'PNG', encode: (image: Sharp) => image.png(), strip: stripPngMetadata },
])('stripping a $name', ({ encode, strip }) => {
  it('removes EXIF and XMP', async () => {
    const stripped = strip(await encode(createTaggedImage()).toBuffer());

    const { exif, xmp } = await sharp(stripped).metadata();

    expect({ exif, xmp }).toEqual({ exif: undefined, xmp: undefined });
  });

  it('removes data after the end of the image', async () => {
    const image = await encode(createTaggedImage()).toBuffer();

    expect(strip(Buffer.concat([image, image])).includes(PRIVATE_TEXT)).toBe(false);
  });

  it('keeps the color of every pixel', async () => {
    const image = await encode(createTaggedImage()).toBuffer();

    const pixels = await sharp(strip(image)).raw().toBuffer();

    expect(pixels.equals(await sharp(image).raw().toBuffer())).toBe(true);
  });
});
