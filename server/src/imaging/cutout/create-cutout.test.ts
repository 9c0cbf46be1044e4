import { describe, expect, it } from 'vitest';
import { FixedMaskSegmenter } from '../../../test/fixed-mask-segmenter.js';
import { drawImage, drawPhoto, drawRectangle } from '../../../test/test-images.js';
import { decodePhoto } from '../photo.js';
import { createCutout, GarmentNotFoundError } from './create-cutout.js';

describe('createCutout', () => {
  it('keeps the own mask of a transparent PNG', async () => {
    const photo = await decodePhoto(
      await drawImage(drawRectangle(0, 0, 30, 30))
        .png()
        .toBuffer(),
    );

    expect((await createCutout(new FixedMaskSegmenter(), photo)).mask).toBe(photo.ownMask);
  });

  it('throws for an empty mask', async () => {
    const segmenter = Object.assign(new FixedMaskSegmenter(), { extent: 0 });

    await expect(createCutout(segmenter, await drawPhoto('red'))).rejects.toThrow(
      GarmentNotFoundError,
    );
  });
});
