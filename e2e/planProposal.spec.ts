import type { Session } from '../src/domain/entities';
import { getButton, JOB_WAIT } from './support/controls';
import { requestSync } from './support/devApi';
import { expect, test } from './support/fixtures';
import { openTripPlan, openWeekPlan, requestPlan } from './support/suggestions';
import { launchWithDemoCloset } from './support/wardrobe';

/** The outfit id of each planned date, as the server has it. */
async function readPlans(session: Session): Promise<Record<string, string>> {
  const { changes } = await requestSync(session);
  const entries = changes.flatMap((change) => (change.entity === 'planEntry' && change.row) || []);
  return Object.fromEntries(entries.map(({ date, outfitId }) => [date, outfitId]));
}

test('plans the open days of the week and keeps the existing plans', async ({ app, page }) => {
  const session = await launchWithDemoCloset(app, 'yearly');
  const existingPlans = await readPlans(session);
  await openWeekPlan(app);
  await requestPlan(page);

  await getButton(page, /^Change /)
    .first()
    .click();
  await page.getByRole('radio', { checked: false }).first().click();
  await getButton(page, 'Add 2 days to calendar').click();

  const expectedCount = Object.keys(existingPlans).length + 2;
  await expect
    .poll(async () => Object.keys(await readPlans(session)).length, JOB_WAIT)
    .toBe(expectedCount);
  expect(await readPlans(session)).toMatchObject(existingPlans);
});

test("adds the pieces of a planned trip to the trip's packing list", async ({ app, page }) => {
  await launchWithDemoCloset(app, 'yearly');
  await openTripPlan(app);
  await requestPlan(page);
  const drawing = page.getByRole('img', { name: /, / }).first();
  const itemNames = (await drawing.getAttribute('aria-label'))?.split(', ') ?? [];

  await getButton(page, 'Add 2 days to calendar').click();
  await page.getByText('Packing list', { exact: true }).click();

  expect(itemNames.length).toBeGreaterThan(1);
  for (const name of itemNames)
    await expect(page.getByRole('checkbox', { name, exact: true })).toBeVisible();
});
