import type { Page } from '@playwright/test';

/** Returns the mean difference per color channel, from 0 to 255, of two PNGs scaled to one size. */
export function measureImageDifference(page: Page, first: Buffer, second: Buffer): Promise<number> {
  return page.evaluate(
    async (encodedImages) => {
      const [width, height] = [60, 80];
      const [firstPixels, secondPixels] = await Promise.all(
        encodedImages.map(async (base64) => {
          const blob = await (await fetch(`data:image/png;base64,${base64}`)).blob();
          const bitmap = await createImageBitmap(blob, {
            resizeWidth: width,
            resizeHeight: height,
            resizeQuality: 'high',
          });
          const context = new OffscreenCanvas(width, height).getContext('2d');
          if (!context) throw new Error('OffscreenCanvas has no 2d context');
          context.drawImage(bitmap, 0, 0);
          return context
            .getImageData(0, 0, width, height)
            .data.filter((_value, index) => index % 4 !== 3);
        }),
      );
      return (
        firstPixels.reduce((sum, value, index) => sum + Math.abs(value - secondPixels[index]), 0) /
        firstPixels.length
      );
    },
    [first.toString('base64'), second.toString('base64')],
  );
}
