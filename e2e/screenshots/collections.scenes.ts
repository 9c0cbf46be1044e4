import { selectCity } from '../support/calendar';
import { closeSheet, getButton } from '../support/controls';
import { createSession, DEMO_EMAIL } from '../support/devApi';
import { expect } from '../support/fixtures';
import { scene } from './scene';

scene('collections', async ({ app, page, capture }) => {
  await app.launch(await createSession(DEMO_EMAIL));
  await app.openTab('Collections');
  const tripCard = getButton(page, /^Long weekend in Lisbon/);
  await expect(tripCard.locator('img')).toHaveCount(4, { timeout: 90_000 });
  await capture('collections');

  await tripCard.click();
  await capture('collection-trip');
  await getButton(page, 'Add outfits').click();
  await page.getByRole('dialog').getByRole('checkbox').first().click();
  await capture('collection-add-outfits');
  await closeSheet(page);
  // A tablet already shows the list beside the outfits, under a heading of the same text.
  await page.getByText('Packing list', { exact: true }).click();
  await expect(page.getByText('Weather data by')).toBeVisible();
  await capture('collection-packing');

  await getButton(page, 'Back').click();
  await getButton(page, /^Office capsule/).click();
  await capture('collection-capsule');
});

scene('collections-empty', async ({ app, page, capture }) => {
  await app.launchWithNewAccount();
  await app.openTab('Collections');
  await expect(page.getByText('No collections yet')).toBeVisible();
  await capture('collections-empty');

  await getButton(page, 'New collection').click();
  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Two weeks along the coast with the whole family, by train');
  await getButton(page, /^Destination,/).click();
  await selectCity(page, 'porto', 'Porto, Portugal');
  await app.pickDate('Start date', '2030-06-12');
  await app.pickDate('End date', '2030-06-10');
  await getButton(page, 'Save').click();
  await capture('collection-form-error');

  await app.pickDate('End date', '2030-06-26');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await capture('collection-empty');
  await getButton(page, 'Back').click();
  await capture('collections-long-name');
});
