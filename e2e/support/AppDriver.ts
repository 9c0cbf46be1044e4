import { expect, type Locator, type Page } from '@playwright/test';

import { PREVIEW_SETTINGS } from '../../dev/browser/previewSettings';
import type { Session } from '../../src/domain/entities';
import { createAccount, type TestPlan } from './devApi';
import { API_URL } from './environment';

type TabName = 'Closet' | 'Outfits' | 'Collections' | 'Calendar' | 'Insights';

const SESSION_KEY = 'session';
const API_PATTERN = `${API_URL}/**`;

/** Launches the app in one page and simulates the device around it. */
export class AppDriver {
  constructor(readonly page: Page) {}

  /** Without `session`, the app opens on Sign-in. */
  async launch(session?: Session): Promise<void> {
    const entries = {
      [PREVIEW_SETTINGS.apiUrl]: API_URL,
      ...(session && { [SESSION_KEY]: JSON.stringify(session) }),
    };
    // Only the first load is seeded, so that a reload keeps what the app has stored or deleted.
    await this.page.addInitScript(
      ({ initialEntries, markerKey }) => {
        if (!(markerKey in localStorage)) Object.assign(localStorage, initialEntries);
      },
      { initialEntries: entries, markerKey: PREVIEW_SETTINGS.apiUrl },
    );
    await this.page.goto('/');
    if (session) await expect(this.page.getByRole('tablist')).toBeVisible();
  }

  /** Launches the app signed in to a new, empty account. */
  async launchWithNewAccount(plan: TestPlan = 'free'): Promise<Session> {
    const session = await createAccount(plan);
    await this.launch(session);
    return session;
  }

  async openTab(name: TabName): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** Presses `button`, which opens the camera or the library, and answers with the given files. */
  async pickPhotos(button: Locator, photoPaths: string[]): Promise<void> {
    const [fileChooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      button.click(),
    ]);
    await fileChooser.setFiles(photoPaths);
  }

  async denyCamera(): Promise<void> {
    await this.page.evaluate(
      (key) => localStorage.setItem(key, 'true'),
      PREVIEW_SETTINGS.isCameraDenied,
    );
  }

  /** Answers the open confirmation dialog. */
  async answerDialog(buttonLabel: string): Promise<void> {
    await this.page.getByRole('alertdialog').getByRole('button', { name: buttonLabel }).click();
  }

  /** Selects a `YYYY-MM-DD` date in the `DateField` with the given label. */
  async pickDate(fieldLabel: string, date: string): Promise<void> {
    await this.page.getByRole('button', { name: new RegExp(`^${fieldLabel},`) }).click();
    const dateInput = this.page.getByLabel('Date', { exact: true });
    await dateInput.fill(date);
    await this.page
      .getByRole('dialog', { name: fieldLabel })
      .getByRole('button', { name: 'Done' })
      .click();
    await expect(dateInput).toBeHidden();
  }

  /** Blocks only the API, because a phone holds the app's own bundle and assets. Survives a reload. */
  async goOffline(): Promise<void> {
    await this.page.route(API_PATTERN, (route) => route.abort('internetdisconnected'));
    await this.reportConnectivity(false);
  }

  async goOnline(): Promise<void> {
    await this.page.unroute(API_PATTERN);
    await this.reportConnectivity(true);
  }

  private reportConnectivity(isOnline: boolean): Promise<void> {
    return this.page.evaluate((value) => {
      Object.defineProperty(navigator, 'onLine', { value, configurable: true });
      window.dispatchEvent(new Event(value ? 'online' : 'offline'));
    }, isOnline);
  }
}
