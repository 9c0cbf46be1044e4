import { setStoreFault } from '../support/account';
import { pressButton } from '../support/controls';
import { createSession, DEMO_EMAIL, setPlan } from '../support/devApi';
import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import { scene } from './scene';

scene('settings', async ({ app, page, capture }) => {
  await app.launch(await createSession(DEMO_EMAIL));
  await pressButton(page, 'Settings');
  await expect(page.getByText('AI jobs left this month')).toBeVisible();
  await capture('settings');
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await capture('settings-end');

  for (const [row, name] of [
    [/^Sync,/, 'sync'],
    ['Credits', 'credits'],
    ['Delete account', 'delete-account'],
    ['Export your data', 'export'],
  ] as const) {
    await pressButton(page, row);
    await capture(name);
    await pressButton(page, 'Back');
  }

  await app.goOffline();
  await pressButton(page, 'Export your data');
  await pressButton(page, 'Export');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('export-failed');
});

scene('settings-rejected-change', async ({ app, page, capture }) => {
  const { user } = await app.launchWithNewAccount();
  await setPlan(user.email, 'expired');
  await page.route(`${API_URL}/sync`, async (route) => {
    const request = route.request().postDataJSON();
    const mutations = request?.mutations.map((mutation: object) => ({ ...mutation, args: null }));
    await route.continue({ postData: request && JSON.stringify({ ...request, mutations }) });
  });
  await pressButton(page, 'Settings');
  await page.getByRole('radio', { name: '°F' }).click();
  await expect(page.getByText('1 change not saved').last()).toBeVisible();
  await capture('settings-expired');
  await pressButton(page, /^Sync,/);
  await capture('sync-rejected');
});

scene('paywall', async ({ app, page, capture }) => {
  await app.launchWithNewAccount();
  await pressButton(page, 'Settings');
  await expect(page.getByText('Free plan')).toBeVisible();
  await capture('settings-free');

  for (const fault of ['loading', 'unavailable'] as const) {
    await setStoreFault(page, fault);
    await pressButton(page, 'Get Pleat Plus');
    await capture(`paywall-${fault}`);
    await pressButton(page, 'Close');
  }

  await setStoreFault(page, '');
  await pressButton(page, 'Get Pleat Plus');
  await capture('paywall');
  for (const fault of ['pending', 'declined'] as const) {
    await setStoreFault(page, fault);
    await pressButton(page, 'Subscribe');
    await capture(`paywall-${fault}`);
  }

  await setStoreFault(page, '');
  await pressButton(page, 'Subscribe');
  await app.answerDialog('Buy');
  await expect(page.getByText('You have Pleat Plus')).toBeVisible();
  await capture('paywall-success');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Change plan');
  await capture('paywall-change-plan');
});

scene('web-pages', async ({ page, capture }) => {
  for (const name of ['terms', 'privacy', 'delete-account']) {
    await page.goto(`${API_URL}/${name}`);
    await capture(`web-${name}`);
  }
  await page.getByLabel('e-mail address').fill('nobody@pleat.test');
  await pressButton(page, 'Send me a code');
  await capture('web-delete-account-confirm');
});
