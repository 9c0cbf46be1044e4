import { API_URL } from '../support/environment';
import { scene } from './scene';

scene('first-sync', async ({ app, page, capture }) => {
  // The request is left unanswered, so every tab waits for its first rows.
  await page.route(`${API_URL}/sync`, () => {});
  await app.launchWithNewAccount();

  for (const tab of ['Closet', 'Outfits', 'Collections', 'Calendar', 'Insights'] as const) {
    await app.openTab(tab);
    await capture(`loading-${tab.toLowerCase()}`);
  }
});
