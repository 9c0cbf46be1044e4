import { describe, expect, it } from 'vitest';
import { drawPhoto, drawPlane, drawRectangle, getPixelIndex } from '../../../test/test-images.js';
import { cleanMask } from './clean-mask.js';

const BODY = drawRectangle(20, 30, 60, 60, 'navy');
const BODY_WITH_HOLE =
  '<path d="M20,30H80V90H20Z M45,50H55V60H45Z" fill="navy" fill-rule="evenodd"/>';

async function isKept(maskElements: string, x: number, y: number, photoElements = maskElements) {
  const cleaned = cleanMask(await drawPhoto('white', photoElements), await drawPlane(maskElements));
  return cleaned.values[getPixelIndex(cleaned, x, y)] > 0.5;
}

describe('cleanMask', () => {
  it('removes a stray island', async () => {
    expect(await isKept(BODY + drawRectangle(2, 60, 10, 10), 6, 65)).toBe(false);
  });

  it('keeps the second shoe of a pair', async () => {
    expect(
      await isKept(drawRectangle(10, 20, 30, 60) + drawRectangle(60, 30, 25, 40), 70, 50),
    ).toBe(true);
  });

  it('removes a hanger hook', async () => {
    expect(await isKept(BODY + drawRectangle(49, 15, 2, 16), 50, 20)).toBe(false);
  });

  it('removes the bar of a clip hanger', async () => {
    expect(await isKept(BODY + drawRectangle(5, 31, 16, 2, 'red'), 10, 32)).toBe(false);
  });

  it("keeps a tie of the garment's own color beside the shoulder", async () => {
    expect(await isKept(BODY + drawRectangle(5, 31, 16, 2, 'navy'), 10, 32)).toBe(true);
  });

  it('keeps shoulder straps', async () => {
    expect(
      await isKept(BODY + drawRectangle(30, 15, 2, 16) + drawRectangle(68, 15, 2, 16), 31, 20),
    ).toBe(true);
  });

  it('keeps a gap that shows the background', async () => {
    expect(await isKept(BODY_WITH_HOLE, 50, 55)).toBe(false);
  });

  it('fills a hole that shows a lining', async () => {
    expect(await isKept(BODY_WITH_HOLE, 50, 55, BODY + drawRectangle(45, 50, 10, 10, 'red'))).toBe(
      true,
    );
  });
});
