import type { Page } from '@playwright/test';
import path from 'node:path';

import { PREVIEW_SETTINGS } from '../../dev/browser/previewSettings';
import { test } from '../support/fixtures';
import { emulateFontScale } from './emulateFontScale';

export interface VariantOptions {
  safeArea: { top: number; bottom: number };
  fontScale: number;
}

/** Saves the page as `<output_directory>/<variant>/<name>.png`. */
type Capture = (name: string) => Promise<void>;

// Longer than any transition, and than reading a photo from the file store.
const RENDER_DELAY_MS = 500;

async function waitForRendering(page: Page): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.waitForFunction(() =>
    Array.from(document.images).every(
      (image) => image.complete || !image.checkVisibility() || image.loading === 'lazy',
    ),
  );
}

/** A test that walks through a feature and captures its screens and states, once per variant. */
export const scene = test.extend<VariantOptions & { capture: Capture }>({
  safeArea: [{ top: 0, bottom: 0 }, { option: true }],
  fontScale: [1, { option: true }],

  capture: async ({ page, safeArea, fontScale }, provide, { project }) => {
    const outputDirectory = process.env.SCREENSHOT_DIRECTORY;
    if (!outputDirectory)
      throw new Error('SCREENSHOT_DIRECTORY is not set; use `npm run screenshots`');

    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeArea });
    if (fontScale !== 1) {
      await page.addInitScript(emulateFontScale, fontScale);
      await page.addInitScript((entries) => Object.assign(localStorage, entries), {
        [PREVIEW_SETTINGS.fontScale]: fontScale,
      });
    }

    await provide(async (name) => {
      await waitForRendering(page);
      await page.screenshot({ path: path.join(outputDirectory, project.name, `${name}.png`) });
    });
  },
});
