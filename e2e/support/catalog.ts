import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

import type { CatalogRequest, Session } from '../../src/domain/entities';
import { getButton } from './controls';
import { getLatestCode } from './devApi';
import { API_URL } from './environment';
import { sendMutations } from './wardrobe';

const MODERATOR_EMAIL = 'moderator@pleat.test';

export async function createCatalogRequest(
  session: Session,
  fields: Pick<CatalogRequest, 'kind' | 'name'>,
): Promise<void> {
  const args = { ...fields, note: null, createdAt: new Date().toISOString() };
  await sendMutations(session, [{ type: 'catalogRequest.create', rowId: randomUUID(), args }]);
}

export async function signInToConsole(page: Page): Promise<void> {
  await page.goto(`${API_URL}/console`);
  await page.getByLabel('E-mail address').fill(MODERATOR_EMAIL);
  await getButton(page, 'Send me a code').click();
  const codeField = page.getByLabel('Code');
  await expect(codeField).toBeVisible();
  await codeField.fill(await getLatestCode(MODERATOR_EMAIL));
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Requests' })).toBeVisible();
}

/** From the Closet, opens the form of its first item that matches `itemName`. */
export async function editItem(page: Page, itemName: string): Promise<void> {
  await page.getByRole('searchbox').fill(itemName);
  await getButton(page, itemName).click();
  await getButton(page, 'Edit item').click();
}

/** From the open brand picker. */
export async function requestBrand(page: Page, name: string): Promise<void> {
  await getButton(page, "Can't find it? Request").click();
  await page.getByRole('textbox', { name: 'Brand name' }).fill(name);
  await getButton(page, 'Send request').click();
}

/** From the Closet. */
export async function openSettingsRow(page: Page, label: string): Promise<void> {
  await getButton(page, 'Settings').click();
  await page.getByRole('button', { name: label }).click();
}
