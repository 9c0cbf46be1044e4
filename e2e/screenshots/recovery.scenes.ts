import { addItem } from '../support/closet';
import { getButton } from '../support/controls';
import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import { generatePreview, openDemoOutfit } from '../support/modelPreview';
import { addCutoutItem } from '../support/photo';
import { scene } from './scene';

scene('recovery-changed-photo', async ({ app, page, capture }) => {
  await app.launchWithNewAccount('yearly');
  await addCutoutItem(app);
  await getButton(page, 'Edit item').click();
  await getButton(page, 'Rotate').click();
  await expect(page.getByText(/makes a new cutout/)).toBeVisible();
  await expect(page.getByLabel('Preparing the photo')).toBeHidden();
  await capture('item-form-changed-photo');
});

scene('recovery-failed-preview', async ({ app, page, capture }) => {
  await openDemoOutfit(app, 'yearly');
  await getButton(page, 'See it on a model').click();
  await generatePreview(page);

  await page.route(`${API_URL}/ai/jobs/*`, async (route) => {
    const response = await route.fetch();
    const failure = { state: 'failed', error: 'processing_failed', result: null };
    await route.fulfill({ response, json: { ...(await response.json()), ...failure } });
  });
  await getButton(page, /^Choose a model/).click();
  await getButton(page, 'Generate again').click();
  await expect(page.getByText(/This is your earlier preview/)).toBeVisible();
  await capture('model-preview-failed-again');
});

scene('recovery-no-prices', async ({ app, page, capture }) => {
  await app.launchWithNewAccount();
  await addItem(app, 'Breton top');
  await app.openTab('Insights');
  await expect(page.getByText(/^Add prices/)).toBeVisible();
  await capture('insights-no-prices');
});
