import { test as base, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

export { expect };

export const test = base.extend<{ app: AppDriver }>({
  app: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));

    await provide(new AppDriver(page));

    expect(uncaughtErrors).toEqual([]);
  },
});
