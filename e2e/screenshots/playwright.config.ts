import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';
import type { VariantOptions } from './scene';

const PHONE = { safeArea: { top: 47, bottom: 34 } };
const TABLET = {
  viewport: { width: 1180, height: 820 },
  deviceScaleFactor: 1,
  safeArea: { top: 24, bottom: 20 },
};

export default defineConfig<VariantOptions>(baseConfig, {
  testMatch: '*.scenes.ts',
  use: { deviceScaleFactor: 2, reducedMotion: 'reduce' },
  projects: [
    { name: 'phone', use: PHONE },
    { name: 'dark', use: { ...PHONE, colorScheme: 'dark' } },
    {
      name: 'small-phone',
      use: { viewport: { width: 320, height: 568 }, safeArea: { top: 20, bottom: 0 } },
    },
    {
      name: 'large-phone',
      use: { viewport: { width: 440, height: 956 }, safeArea: { top: 62, bottom: 34 } },
    },
    { name: 'large-text', use: { ...PHONE, fontScale: 2 } },
    { name: 'tablet', use: TABLET },
    {
      name: 'tablet-dark',
      use: { ...TABLET, viewport: { width: 820, height: 1180 }, colorScheme: 'dark' },
    },
  ],
});
