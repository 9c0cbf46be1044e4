import { createSession, DEMO_EMAIL } from '../support/devApi';
import { expect } from '../support/fixtures';
import { scene } from './scene';

scene('insights', async ({ app, page, capture }) => {
  await app.launch(await createSession(DEMO_EMAIL));
  await app.openTab('Insights');
  await expect(page.getByText('Most worn')).toBeVisible();
  await capture('insights');

  await page.getByText('Worn in the last 90 days').scrollIntoViewIfNeeded();
  await capture('insights-wear');

  await page.getByRole('button', { name: /^Other currency/ }).scrollIntoViewIfNeeded();
  await capture('insights-prices');
});

scene('insights-empty', async ({ app, page, capture }) => {
  await app.launchWithNewAccount();
  await app.openTab('Insights');
  await expect(page.getByText('Nothing to count yet')).toBeVisible();
  await capture('insights-empty');
});
