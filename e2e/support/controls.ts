import { expect, type Locator, type Page } from '@playwright/test';

/** The options of an assertion that waits for an AI job, which shares the CPU with the browser. */
export const JOB_WAIT = { timeout: 90_000 };

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).click();
}

export async function closeSheet(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
