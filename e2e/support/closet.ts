import { expect, type Locator, type Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, renameSync } from 'node:fs';
import path from 'node:path';

import type { AppDriver } from './AppDriver';
import { getButton } from './controls';
import { ROOT_DIRECTORY } from './environment';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PHOTO_DIRECTORY = path.join(SERVER_DIRECTORY, '.data/garment-photos');

/** The paths of 20 JPEG photos of drawn garments. They are rendered on first use. */
export function listGarmentPhotos(): string[] {
  if (!existsSync(PHOTO_DIRECTORY)) {
    const partialDirectory = `${PHOTO_DIRECTORY}.partial`;
    execFileSync('npm', ['run', 'generate:photos', '--', partialDirectory], {
      cwd: SERVER_DIRECTORY,
    });
    renameSync(partialDirectory, PHOTO_DIRECTORY);
  }
  return readdirSync(PHOTO_DIRECTORY).map((fileName) => path.join(PHOTO_DIRECTORY, fileName));
}

export function getTopPhoto(): string {
  const photoPath = listGarmentPhotos().find((candidate) => candidate.endsWith('bretonTop.jpg'));
  if (!photoPath) throw new Error(`bretonTop.jpg is not in ${PHOTO_DIRECTORY}`);
  return photoPath;
}

/** From the Closet, one photo opens the item form and several open the import review. */
export async function pickClosetPhotos(
  app: AppDriver,
  source: 'Camera' | 'Photo library',
  photoPaths: string[],
): Promise<void> {
  await getButton(app.page, 'Add item').click();
  await app.pickPhotos(getButton(app.page, source), photoPaths);
}

/** Fills in the open item form and ends on Item Detail. */
export async function saveNewItem(page: Page, name: string, category = 'Top'): Promise<void> {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('radio', { name: category, exact: true }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** Photographs a top from the Closet and returns to it. */
export async function addItem(app: AppDriver, name: string, category = 'Top'): Promise<void> {
  await pickClosetPhotos(app, 'Camera', [getTopPhoto()]);
  await saveNewItem(app.page, name, category);
  await getButton(app.page, 'Back').click();
}

/** Decodes the displayed image and returns its size and the alpha of two of its pixels. */
export function readImage(image: Locator) {
  return image.evaluate(async (element: HTMLImageElement) => {
    await element.decode();
    const { naturalWidth: width, naturalHeight: height } = element;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context?.drawImage(element, 0, 0);
    const readAlpha = (x: number, y: number) => context?.getImageData(x, y, 1, 1).data[3];
    return {
      width,
      height,
      cornerAlpha: readAlpha(0, 0),
      centerAlpha: readAlpha(width / 2, height / 2),
    };
  });
}
