import type { Page } from '@playwright/test';

import { getButton } from '../support/controls';
import type { SyncResponse } from '../support/devApi';
import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import { generatePreview, openDemoOutfit, removePiece } from '../support/modelPreview';
import { scene } from './scene';

/** Overrides fields of the server's answers for `route`, to hold a state that is otherwise brief. */
async function overrideResponse<Body extends object>(
  page: Page,
  route: string,
  edit: (body: Body) => object,
): Promise<void> {
  await page.route(API_URL + route, async (request) => {
    const response = await request.fetch();
    await request.fulfill({ response, json: edit(await response.json()) });
  });
}

scene.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

scene('model-preview', async ({ app, page, capture }) => {
  await openDemoOutfit(app, 'yearly');
  await getButton(page, 'See it on a model').click();
  await expect(getButton(page, 'Dress the model')).toBeVisible();
  await capture('model-preview-start');
  await getButton(page, /^Choose a model/).click();
  await capture('model-preview-options');
  await getButton(page, 'Done').click();

  await overrideResponse(page, '/ai/jobs/*', (job) => ({
    ...job,
    state: 'running',
    progress: 0.5,
    result: null,
  }));
  await getButton(page, 'Dress the model').click();
  await expect(page.getByText(/^Cutting out piece/)).toBeVisible();
  await capture('model-preview-progress');
  await overrideResponse(page, '/ai/jobs/*', (job) => ({
    ...job,
    state: 'failed',
    error: 'processing_failed',
    result: null,
  }));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('model-preview-failed');
  await page.unrouteAll({ behavior: 'wait' });

  await generatePreview(page, 'Retry');
  await capture('model-preview');
  await getButton(page, 'Save to outfit').click();
  await getButton(page, 'Share the preview').last().scrollIntoViewIfNeeded();
  await expect(getButton(page, 'View the model preview').locator('img')).toBeVisible();
  await capture('model-preview-saved');
  await removePiece(page);
  await getButton(page, 'Update').scrollIntoViewIfNeeded();
  await capture('model-preview-outdated');

  await expect(page.getByText('Outfit saved')).toBeHidden();
  await app.goOffline();
  await getButton(page, 'Update').click();
  await expect(page.getByText(/Connect to make a preview/)).toBeVisible();
  await capture('model-preview-offline');
});

scene('model-preview-locked', async ({ app, page, capture }) => {
  await openDemoOutfit(app, 'free');
  await getButton(page, /^See it on a model/).click();
  await expect(getButton(page, 'Unlock with Pleat Plus')).toBeVisible();
  await capture('model-preview-locked');
});

scene('model-preview-quota', async ({ app, page, capture }) => {
  await overrideResponse<SyncResponse>(page, '/sync', (body) => ({
    ...body,
    entitlement: { ...body.entitlement, usedJobCount: body.entitlement.monthlyJobLimit },
  }));
  await openDemoOutfit(app, 'yearly');
  await getButton(page, 'See it on a model').click();
  await expect(page.getByText(/Limit resets/)).toBeVisible();
  await capture('model-preview-quota');
});
