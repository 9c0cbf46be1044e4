import type { AppDriver } from './support/AppDriver';
import { fillCloset, subscribe } from './support/account';
import { pressButton } from './support/controls';
import { createAccount, setPlan } from './support/devApi';
import { expect, test } from './support/fixtures';

async function launchWithFullFreeCloset(app: AppDriver) {
  const session = await createAccount('free');
  await fillCloset(session, 50);
  await app.launch(session);
  await expect(app.page.getByText('50 of 50 free items')).toBeVisible();
}

async function subscribeFromSettings(app: AppDriver) {
  const session = await app.launchWithNewAccount();
  await pressButton(app.page, 'Settings');
  await pressButton(app.page, 'Get Pleat Plus');
  await subscribe(app);
  await expect(app.page.getByText('100 of 100')).toBeVisible();
  return session;
}

test('AC-04: opens the Paywall when a free account with 50 items adds another', async ({
  app,
  page,
}) => {
  await launchWithFullFreeCloset(app);

  await pressButton(page, 'Add item');

  await expect(page.getByRole('heading', { name: 'Pleat Plus' })).toBeVisible();
  await expect(page.getByText('You have filled all 50 free spots.')).toBeVisible();
});

test('continues adding an item after the purchase', async ({ app, page }) => {
  await launchWithFullFreeCloset(app);
  await pressButton(page, 'Add item');

  await subscribe(app);

  await expect(page.getByRole('button', { name: 'Photo library' })).toBeVisible();
});

test('keeps the 51st item visible and read-only after expiry', async ({ app, page }) => {
  const session = await createAccount('yearly');
  await fillCloset(session, 51);
  await setPlan(session.user.email, 'expired');
  await app.launch(session);
  await page.getByRole('button', { name: 'Spare 5' }).click();

  await pressButton(page, 'Edit item');

  await expect(page.getByText('Subscribe again to edit everything in your closet.')).toBeVisible();
});

test('returns to the free plan when the store expires the subscription', async ({ app, page }) => {
  await subscribeFromSettings(app);

  await pressButton(page, 'Manage subscription');
  await app.answerDialog('Expire');

  await expect(page.getByText(/^Pleat Plus ended on/)).toBeVisible();
});

test('restores a subscription whose renewal the server missed', async ({ app, page }) => {
  const { user } = await subscribeFromSettings(app);
  await setPlan(user.email, 'expired');
  await page.reload();
  await pressButton(page, 'Settings');
  await pressButton(page, 'Get Pleat Plus');

  await pressButton(page, 'Restore purchases');
  await pressButton(page, 'Continue');

  await expect(page.getByText(/^Yearly · until/)).toBeVisible();
});

test('changes from the yearly to the monthly plan', async ({ app, page }) => {
  await subscribeFromSettings(app);

  await pressButton(page, 'Change plan');
  await pressButton(page, 'Switch plan');
  await app.answerDialog('Buy');
  await pressButton(page, 'Continue');

  await expect(page.getByText(/^Monthly · until/)).toBeVisible();
});
