import type { Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';

import type { AppDriver } from './support/AppDriver';
import { getTopPhoto, pickClosetPhotos, readImage, saveNewItem } from './support/closet';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

/** Draws a black rectangle in the middle of a white or transparent image. */
async function drawImage(page: Page, type: string, width: number, height: number) {
  const dataUrl = await page.evaluate(
    ({ type, width, height }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d') as CanvasRenderingContext2D;
      context.fillStyle = type === 'image/png' ? 'transparent' : 'white';
      context.fillRect(0, 0, width, height);
      context.fillStyle = 'black';
      context.fillRect(width / 4, height / 4, width / 2, height / 2);
      return canvas.toDataURL(type);
    },
    { type, width, height },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Inserts an APP1 segment whose only tag is Orientation (0x0112). */
function addExifOrientation(jpeg: Buffer, orientation: number): Buffer {
  const segment = `ffe10022457869660000 4d4d002a00000008 0001 0112000300000001000${orientation}0000 00000000`;
  return Buffer.concat([
    jpeg.subarray(0, 2),
    Buffer.from(segment.replaceAll(' ', ''), 'hex'),
    jpeg.subarray(2),
  ]);
}

async function pickFile(app: AppDriver, fileName: string, bytes: Buffer): Promise<void> {
  const filePath = test.info().outputPath(fileName);
  await writeFile(filePath, bytes);
  await pickClosetPhotos(app, 'Photo library', [filePath]);
}

const getPreview = (page: Page) => page.getByRole('img', { name: 'Item photo' });

test.beforeEach(({ app }) => app.launchWithNewAccount());

test('stores a 4032×3024 photo upright at 1600 px for each EXIF orientation', async ({
  app,
  page,
}) => {
  const jpeg = await drawImage(page, 'image/jpeg', 4032, 3024);

  for (const orientation of [2, 4, 5, 6, 7]) {
    await pickFile(app, `${orientation}.jpg`, addExifOrientation(jpeg, orientation));

    const expectedSize =
      orientation < 5 ? { width: 1600, height: 1200 } : { width: 1200, height: 1600 };
    expect(await readImage(getPreview(page))).toMatchObject(expectedSize);
    await getButton(page, 'Close').click();
    await app.answerDialog('Discard');
  }
});

// Chromium cannot decode HEIC, so WebP stands in for content that differs from its extension.
test('stores JPEG bytes for another format in a file named a.jpg', async ({ app, page }) => {
  await pickFile(app, 'a.jpg', await drawImage(page, 'image/webp', 600, 800));

  const signature = await getPreview(page).evaluate(async (image: HTMLImageElement) => [
    ...new Uint8Array(await (await fetch(image.src)).arrayBuffer(), 0, 3),
  ]);

  expect(signature).toEqual(JPEG_SIGNATURE);
});

test("shows a free user's transparent PNG uncropped, with transparent corners", async ({
  app,
  page,
}) => {
  await pickFile(app, 'shirt.png', await drawImage(page, 'image/png', 400, 800));
  await saveNewItem(page, 'Black shirt');
  await getButton(page, 'Back').click();

  const thumbnail = getButton(page, 'Black shirt').locator('img');
  await expect(thumbnail).toHaveCSS('object-fit', 'contain');
  expect(await readImage(thumbnail)).toMatchObject({ cornerAlpha: 0, centerAlpha: 255 });
});

test.describe('in Pacific/Honolulu', () => {
  test.use({ timezoneId: 'Pacific/Honolulu' });

  test('shows the purchase date that was picked', async ({ app, page }) => {
    await pickClosetPhotos(app, 'Camera', [getTopPhoto()]);
    await app.pickDate('Purchase date', '2024-03-01');

    await saveNewItem(page, 'Breton top');

    await expect(page.getByLabel('Purchased, 1 March 2024')).toBeVisible();
  });
});
