import { describe, expect, it } from 'vitest';
import { drawMask, drawRectangle, getPixelIndex } from '../../../test/test-images.js';
import { paintStrokes, type Stroke } from './paint-strokes.js';

const SIZE = { width: 100, height: 200 };

async function getAlphaAfter(strokes: Stroke[], x: number, y: number): Promise<number> {
  const painted = await paintStrokes(await drawMask(drawRectangle(0, 0, 50, 100), SIZE), strokes);
  return painted.alpha[getPixelIndex(painted, x, y)];
}

describe('paintStrokes', () => {
  const erasedDot: Stroke = { mode: 'erase', radius: 0.1, points: [{ x: 0.25, y: 0.5 }] };

  it('erases a dot for a single point', async () => {
    expect(await getAlphaAfter([erasedDot], 25, 54)).toBe(0);
  });

  it('measures the radius as a fraction of the width', async () => {
    expect(await getAlphaAfter([erasedDot], 25, 56)).toBe(255);
  });

  it('restores along the line between two points', async () => {
    const line: Stroke = {
      mode: 'restore',
      radius: 0.02,
      points: [
        { x: 0.8, y: 0.1 },
        { x: 0.8, y: 0.9 },
      ],
    };

    expect(await getAlphaAfter([line], 80, 50)).toBe(255);
  });

  it('lets a later stroke cover an earlier one', async () => {
    expect(await getAlphaAfter([erasedDot, { ...erasedDot, mode: 'restore' }], 25, 50)).toBe(255);
  });
});
