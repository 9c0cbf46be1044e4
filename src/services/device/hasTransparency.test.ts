import { encode } from 'upng-js';

import { hasTransparency } from './hasTransparency';

const EDGE_PX = 32;
const LOSSLESS = 0;

function createPngBase64(transparentPixelCount: number): string {
  const pixels = new Uint8Array(EDGE_PX * EDGE_PX * 4)
    .fill(255)
    .fill(0, 0, transparentPixelCount * 4);
  return Buffer.from(encode([pixels.buffer], EDGE_PX, EDGE_PX, LOSSLESS)).toString('base64');
}

it('returns true for a cutout', () => {
  expect(hasTransparency(createPngBase64(400))).toBe(true);
});

it('returns false for an opaque PNG', () => {
  expect(hasTransparency(createPngBase64(0))).toBe(false);
});

it('returns false when only a few corner pixels are transparent', () => {
  expect(hasTransparency(createPngBase64(4))).toBe(false);
});
