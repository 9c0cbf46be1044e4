import { expect, type Locator, type Page } from '@playwright/test';

import { addCalendarDays, formatCalendarDate, toCalendarDate } from '../../src/domain/dates';
import { getButton } from './controls';

/** Returns the date that lies `dayCount` days after the browser's today. */
export async function getRelativeDate(page: Page, dayCount: number): Promise<string> {
  const [year, monthIndex, day] = await page.evaluate(() => {
    const now = new Date();
    return [now.getFullYear(), now.getMonth(), now.getDate()];
  });
  return addCalendarDays(toCalendarDate(new Date(year, monthIndex, day)), dayCount);
}

export function getDayCell(page: Page, date: string): Locator {
  const dayAndMonth = formatCalendarDate(date, { day: 'numeric', month: 'long' }, 'en-GB');
  return getButton(page, new RegExp(`^\\w+day,? ${dayAndMonth}`));
}

/** Starts on the current month, and changes to the next one if the day lies there. */
export async function findUpcomingDay(page: Page, dayCount: number): Promise<Locator> {
  await expect(getButton(page, 'Next month')).toBeVisible();
  const cell = getDayCell(page, await getRelativeDate(page, dayCount));
  if ((await cell.count()) === 0) await getButton(page, 'Next month').click();
  return cell;
}

export async function selectCity(page: Page, query: string, label: string): Promise<void> {
  await page.getByRole('searchbox', { name: 'Search for a city' }).fill(query);
  await getButton(page, label).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
