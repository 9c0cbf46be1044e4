import { getButton, JOB_WAIT } from './support/controls';
import { createAccount } from './support/devApi';
import { expect, test } from './support/fixtures';
import { openSuggestions, readSuggestedOutfits, requestSuggestions } from './support/suggestions';
import { createItems, launchWithDemoCloset } from './support/wardrobe';

test('AC-12: shows "Add more items" for three tops and a jacket, and uses no job', async ({
  app,
  page,
}) => {
  const session = await createAccount('yearly');
  await createItems(session, [
    { name: 'White top', category: 'top' },
    { name: 'Black top', category: 'top' },
    { name: 'Oxford shirt', category: 'top' },
    { name: 'Denim jacket', category: 'outerwear' },
  ]);
  await app.launch(session);

  await openSuggestions(app);

  await expect(page.getByText('Add more items to get suggestions')).toBeVisible();
  await expect(page.getByText('needs a bottom or a dress, and a pair of shoes')).toBeVisible();
  await expect(page.getByText('100 left')).toBeVisible();
});

test.describe('with the demo closet', () => {
  test.beforeEach(async ({ app, page }) => {
    await launchWithDemoCloset(app, 'yearly');
    await openSuggestions(app);
    await requestSuggestions(page);
  });

  test('opens a suggestion in the canvas with each of its pieces', async ({ page }) => {
    await getButton(page, 'Next outfit').click();
    const [, itemNames] = await readSuggestedOutfits(page);

    await getButton(page, 'Open in canvas').click();

    for (const name of itemNames) await expect(getButton(page, `${name} on canvas`)).toBeVisible();
  });

  test('keeps a piece in new outfits, for one more job', async ({ page }) => {
    const firstOutfits = await readSuggestedOutfits(page);
    const keptName = firstOutfits[0][0];

    await page.getByRole('checkbox', { name: `Keep ${keptName}` }).click();
    await getButton(page, 'Ask again').click();

    await expect(page.getByText('Putting outfits together')).toBeVisible();
    await expect(getButton(page, 'Open in canvas')).toBeVisible(JOB_WAIT);
    await expect(page.getByText('98 left')).toBeVisible();
    await expect(getButton(page, /^Outfit 1: \w/)).toBeVisible();
    for (const itemNames of await readSuggestedOutfits(page)) {
      expect(itemNames).toContain(keptName);
      expect(firstOutfits).not.toContainEqual(itemNames);
    }
  });
});
