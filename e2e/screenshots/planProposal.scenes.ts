import { getButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { openTripPlan, openWeekPlan, requestPlan } from '../support/suggestions';
import { launchWithDemoCloset } from '../support/wardrobe';
import { scene } from './scene';

scene('plan-proposal', async ({ app, page, capture }) => {
  await launchWithDemoCloset(app, 'yearly');
  await openWeekPlan(app);
  await expect(getButton(page, /^Plan \d days$/)).toBeVisible();
  await capture('plan-week-setup');

  await requestPlan(page);
  await expect(page.getByRole('img', { name: /, / }).locator('img').nth(3)).toBeVisible();
  await capture('plan-week');

  await getButton(page, /^Change /)
    .first()
    .click();
  await capture('plan-week-alternatives');
  await page.getByRole('radio').last().click();
  await expect(page.getByRole('radiogroup')).toBeHidden();
  await getButton(page, 'Close').click();

  await openTripPlan(app);
  await requestPlan(page);
  await capture('plan-trip');
});
