import { describe, expect, it } from 'vitest';
import { drawMask, drawPhoto, drawRectangle } from '../../../test/test-images.js';
import { getColorName } from './color-name.js';
import { extractColors } from './extract-colors.js';

async function getGarmentColorNames(...elements: string[]): Promise<string[]> {
  const garment = elements.join('');
  return extractColors(await drawPhoto('yellow', garment), await drawMask(garment)).map(
    getColorName,
  );
}

describe('extractColors', () => {
  it('ignores the background', async () => {
    expect(await getGarmentColorNames(drawRectangle(10, 10, 30, 30, 'navy'))).toEqual(['navy']);
  });

  it('lists the dominant color first', async () => {
    const names = await getGarmentColorNames(
      drawRectangle(0, 0, 30, 80, 'white'),
      drawRectangle(30, 0, 70, 80, 'red'),
    );

    expect(names).toEqual(['red', 'white']);
  });

  it('counts a shadow as part of its color', async () => {
    const names = await getGarmentColorNames(
      drawRectangle(0, 0, 60, 80, '#c8322f'),
      drawRectangle(60, 0, 40, 80, '#952522'),
    );

    expect(names).toEqual(['red']);
  });

  it('ignores a small logo', async () => {
    const names = await getGarmentColorNames(
      drawRectangle(0, 0, 80, 80, 'black'),
      drawRectangle(10, 10, 15, 15, 'red'),
    );

    expect(names).toEqual(['black']);
  });

  it('returns at most three colors', async () => {
    const stripes = ['red', 'blue', 'white', 'green'].map((fill, index) =>
      drawRectangle(index * 25, 0, 25, 80, fill),
    );

    expect(await getGarmentColorNames(...stripes)).toHaveLength(3);
  });

  it('reads the center of a photo without a mask', async () => {
    const photo = await drawPhoto('white', drawRectangle(24, 24, 52, 52, 'green'));

    expect(extractColors(photo, null).map(getColorName)).toEqual(['green']);
  });

  it('reads a photo of one pixel', async () => {
    expect(extractColors(await drawPhoto('red', '', { width: 1, height: 1 }), null)).toEqual([
      '#ff0000',
    ]);
  });
});
