import { getButton, JOB_WAIT } from '../support/controls';
import { expect } from '../support/fixtures';
import { openSuggestions, requestSuggestions } from '../support/suggestions';
import { launchWithDemoCloset } from '../support/wardrobe';
import { scene } from './scene';

scene('suggestions', async ({ app, page, capture }) => {
  await launchWithDemoCloset(app, 'yearly');
  await openSuggestions(app);
  await expect(page.getByText('What shall I wear?')).toBeVisible();
  await capture('suggestions-start');

  await requestSuggestions(page);
  await expect(
    getButton(page, /^Outfit 2:/)
      .locator('img')
      .nth(2),
  ).toBeVisible();
  await capture('suggestions');

  await getButton(page, /^Temperature,/).click();
  await capture('suggestions-temperature');
  await getButton(page, 'Done').click();

  await page.getByRole('checkbox', { name: /^Keep/ }).first().click();
  await capture('suggestions-kept-piece');

  await getButton(page, 'Next outfit').click();
  await page.getByRole('checkbox', { name: /^Keep/ }).first().click();
  await expect(page.getByText('Keeping 2')).toBeVisible();
  await capture('suggestions-conflict');
  await page.getByRole('checkbox', { name: /^Keep/ }).first().click();

  await getButton(page, 'Ask again').click();
  await capture('suggestions-loading');

  await expect(getButton(page, 'Open in canvas')).toBeVisible(JOB_WAIT);
  await app.goOffline();
  await expect(page.getByText('New suggestions need a connection')).toBeVisible();
  await capture('suggestions-offline');
});

scene('suggestions-locked', async ({ app, page, capture }) => {
  await launchWithDemoCloset(app, 'free');
  await openSuggestions(app);
  await expect(getButton(page, 'Unlock with Pleat Plus')).toBeVisible();
  await capture('suggestions-locked');
});

scene('suggestions-incomplete', async ({ app, page, capture }) => {
  await app.launchWithNewAccount('yearly');
  await openSuggestions(app);
  await expect(page.getByText('Add more items to get suggestions')).toBeVisible();
  await capture('suggestions-incomplete');
});
