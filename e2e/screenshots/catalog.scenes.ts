import { createCatalogRequest, editItem, openSettingsRow } from '../support/catalog';
import { closeSheet, getButton } from '../support/controls';
import { createAccount, createSession, DEMO_EMAIL } from '../support/devApi';
import { expect } from '../support/fixtures';
import { scene } from './scene';

scene('catalog', async ({ app, page, capture }) => {
  await app.launch(await createSession(DEMO_EMAIL));
  await openSettingsRow(page, 'Labels');
  await expect(getButton(page, 'Office')).toBeVisible();
  await capture('labels');
  await getButton(page, 'Office').click();
  await capture('label-editor');
  await closeSheet(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();

  await editItem(page, 'Chelsea boots');
  await getButton(page, /^Materials,/).click();
  await capture('material-picker');
  await closeSheet(page);
  await getButton(page, /^Brand,/).click();
  await capture('brand-picker');
  await page.getByRole('searchbox', { name: 'Search brands' }).fill('Nordhaven');
  await capture('brand-no-results');
  await getButton(page, "Can't find it? Request").click();
  await capture('brand-request');
});

scene('catalog-requests', async ({ app, page, capture }) => {
  const session = await createAccount('free');
  await app.launch(session);
  await openSettingsRow(page, 'Labels');
  await capture('labels-empty');
  await getButton(page, 'Back').click();
  await getButton(page, /^Brand and material requests/).click();
  await capture('requests-empty');

  await createCatalogRequest(session, { kind: 'material', name: 'Nettle fiber' });
  await createCatalogRequest(session, { kind: 'brand', name: 'Atelier of the Northern Harbour' });
  await app.goOffline();
  await app.goOnline();
  await expect(page.getByText('Nettle fiber')).toBeVisible();
  await capture('requests');
});
