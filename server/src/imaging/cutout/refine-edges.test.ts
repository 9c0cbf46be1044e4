import { describe, expect, it } from 'vitest';
import { drawPhoto, drawPlane, drawRectangle } from '../../../test/test-images.js';
import { resizePhoto } from '../photo.js';
import { refineEdges } from './refine-edges.js';

describe('refineEdges', () => {
  it("moves an outline that includes background onto the photo's edge", async () => {
    const photo = await drawPhoto('white', drawRectangle(0, 0, 50, 100, 'navy'), {
      width: 1280,
      height: 1280,
    });
    const coarseMask = await drawPlane(drawRectangle(0, 0, 50.3, 100));

    const { alpha } = refineEdges(photo, await resizePhoto(photo, coarseMask), coarseMask);

    expect([alpha[638], alpha[641]]).toEqual([255, 0]);
  });
});
