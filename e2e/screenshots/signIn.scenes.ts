import { createEmail } from '../support/devApi';
import { expect } from '../support/fixtures';
import { scene } from './scene';

scene('sign-in', async ({ app, page, capture }) => {
  await app.launch();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await capture('sign-in');

  await app.goOffline();
  await page.getByLabel('E-mail address').fill(createEmail());
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('sign-in-offline');

  await app.goOnline();
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByLabel('Sign-in code').fill('482');
  await capture('sign-in-code');

  await page.getByLabel('Sign-in code').fill('000000');
  await expect(page.getByRole('alert')).toContainText('wrong or has expired');
  await capture('sign-in-wrong-code');
});
