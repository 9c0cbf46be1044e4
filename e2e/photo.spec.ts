import type { Page } from '@playwright/test';

import type { Item, Session } from '../src/domain/entities';
import { getButton, JOB_WAIT } from './support/controls';
import { requestSync } from './support/devApi';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { addCutoutItem, dragOn, openRepair } from './support/photo';

async function readServerState(session: Session): Promise<{ item: Item; usedJobCount: number }> {
  const { changes, entitlement } = await requestSync(session);
  const [item] = changes.flatMap((change) => (change.entity === 'item' && change.row) || []);
  return { item, usedJobCount: entitlement.usedJobCount };
}

async function readMaskCenter(page: Page, session: Session): Promise<number> {
  const { item } = await readServerState(session);
  return page.evaluate(
    async ({ url, token }) => {
      const response = await fetch(url, { headers: { Authorization: `Bearer ${token}` } });
      const mask = await createImageBitmap(await response.blob());
      const context = new OffscreenCanvas(1, 1).getContext('2d');
      context?.drawImage(mask, -mask.width / 2, -mask.height / 2);
      return context?.getImageData(0, 0, 1, 1).data[0] ?? NaN;
    },
    { url: `${API_URL}/media/${item.maskKey}`, token: session.token },
  );
}

test('applies a stroke that was painted offline, without charging a job', async ({ app, page }) => {
  const session = await app.launchWithNewAccount('yearly');
  await addCutoutItem(app);
  expect(await readMaskCenter(page, session)).toBe(255);
  const surface = await openRepair(page);

  await app.goOffline();
  await dragOn(surface, [
    { x: 0.3, y: 0.5 },
    { x: 0.7, y: 0.5 },
  ]);
  await getButton(page, 'Save').click();
  await app.goOnline();

  await expect.poll(() => readMaskCenter(page, session), JOB_WAIT).toBe(0);
  expect((await readServerState(session)).usedJobCount).toBe(1);
});

test('zooms with two fingers without painting', async ({ app, page }) => {
  await app.launchWithNewAccount('yearly');
  await addCutoutItem(app);
  const surface = await openRepair(page);
  const getPhotoWidth = async () =>
    (await surface.locator('svg').first().boundingBox())?.width ?? 0;
  const fittedWidth = await getPhotoWidth();

  await dragOn(
    surface,
    [
      { x: 0.4, y: 0.5 },
      { x: 0.1, y: 0.5 },
    ],
    [
      { x: 0.6, y: 0.5 },
      { x: 0.9, y: 0.5 },
    ],
  );

  await expect.poll(getPhotoWidth).toBeGreaterThan(2 * fittedWidth);
  await expect(getButton(page, 'Undo')).toBeDisabled();
});

test('enhances a cutout and reverts to the original', async ({ app, page }) => {
  const session = await app.launchWithNewAccount('yearly');
  await addCutoutItem(app);
  const cutoutKey = (await readServerState(session)).item.processedPhotoKey;

  await getButton(page, 'Enhance').click();
  await expect(getButton(page, 'Enhance')).toBeHidden(JOB_WAIT);
  expect((await readServerState(session)).item.processedPhotoKey).not.toBe(cutoutKey);

  await getButton(page, 'Before and after').click();
  await getButton(page, 'Use original').click();

  await expect(getButton(page, 'Remove background')).toBeVisible();
  await expect
    .poll(async () => (await readServerState(session)).item.processedPhotoKey, JOB_WAIT)
    .toBeNull();
});
