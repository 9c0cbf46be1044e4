import { getButton, JOB_WAIT } from '../support/controls';
import { expect } from '../support/fixtures';
import { addCutoutItem, dragOn, openRepair } from '../support/photo';
import { scene } from './scene';

scene('photo-tools', async ({ app, page, capture }) => {
  await app.launchWithNewAccount('yearly');
  await addCutoutItem(app);
  await capture('photo-actions');

  const surface = await openRepair(page);
  await capture('cutout-repair');

  await page.getByRole('radio', { name: 'Restore' }).click();
  await dragOn(surface, [
    { x: 0.25, y: 0.85 },
    { x: 0.6, y: 0.7 },
  ]);
  await getButton(page, 'Show brush buttons').click();
  await getButton(page, 'Move brush up').click();
  await capture('cutout-repair-buttons');

  await getButton(page, 'Close').click();
  await app.answerDialog('Discard');
  await getButton(page, 'Enhance').click();
  await expect(getButton(page, 'Enhance')).toBeHidden(JOB_WAIT);
  await getButton(page, 'Before and after').click();
  await capture('photo-before-and-after');
});
