import { expect, type Locator, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { getTopPhoto, pickClosetPhotos, saveNewItem } from './closet';
import { getButton, JOB_WAIT } from './controls';
import { getPoint, moveFingers, type Point } from './touch';

/** Adds an item for a subscriber, whose "Remove background" starts on, and ends on Item Detail. */
export async function addCutoutItem(app: AppDriver, photoPath = getTopPhoto()): Promise<void> {
  await pickClosetPhotos(app, 'Camera', [photoPath]);
  await saveNewItem(app.page, 'Breton top');
  await expect(getButton(app.page, 'Fix cutout')).toBeVisible(JOB_WAIT);
}

export async function openRepair(page: Page): Promise<Locator> {
  await getButton(page, 'Fix cutout').click();
  const surface = page.getByRole('img', { name: /^Cutout\./ });
  await expect(surface).toBeVisible();
  return surface;
}

/** Each finger moves between two points, given as fractions of `surface`. */
export async function dragOn(surface: Locator, ...fingers: [Point, Point][]): Promise<void> {
  const paths = await Promise.all(
    fingers.map(async ([from, to]) => ({
      from: await getPoint(surface, from),
      to: await getPoint(surface, to),
    })),
  );
  await moveFingers(surface.page(), paths);
}
