import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createDemoPiece } from '../../../test/demo-cutouts.js';
import { FRAME_CENTER_X, FRAME_HEIGHT, FRAME_WIDTH } from './figures.js';
import { renderModelPreview } from './render-model-preview.js';

const MODEL = { figure: 'masculineMedium', tone: 'sand' } as const;
const FACE = { left: FRAME_CENTER_X - 10, top: 150, width: 20, height: 20 };
const RIGHT_MARGIN = { left: FRAME_WIDTH - 240, top: 0, width: 240, height: FRAME_HEIGHT / 3 };

async function measureRed(image: Buffer, region: typeof FACE) {
  const { channels } = await sharp(await sharp(image).extract(region).toBuffer()).stats();
  return channels[0];
}

describe('renderModelPreview', () => {
  it('returns a 3:4 JPEG', async () => {
    const { bytes } = await renderModelPreview({ ...MODEL, pieces: [] });

    expect(await sharp(bytes).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1080,
      height: 1440,
    });
  });

  it('colors the figure in the requested tone', async () => {
    const light = await renderModelPreview({ ...MODEL, tone: 'ivory', pieces: [] });
    const dark = await renderModelPreview({ ...MODEL, tone: 'ebony', pieces: [] });

    expect((await measureRed(light.bytes, FACE)).mean).toBeGreaterThan(200);
    expect((await measureRed(dark.bytes, FACE)).mean).toBeLessThan(120);
  });

  it('draws a piece without a position beside the figure and reports its index', async () => {
    const pieces = [await createDemoPiece('whiteTee'), await createDemoPiece('scarf')];

    const { bytes, besideIndices } = await renderModelPreview({ ...MODEL, pieces });

    expect(besideIndices).toEqual([1]);
    expect((await measureRed(bytes, RIGHT_MARGIN)).min).toBeLessThan(120);
  });
});
