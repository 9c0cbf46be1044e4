import type { PlaywrightTestConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  DATA_DIRECTORY,
  findChromium,
  getDatabaseUrl,
  ROOT_DIRECTORY,
  WEB_PORT,
  WEB_URL,
} from './environment';

const SERVER_START_TIMEOUT_MS = 10 * 60_000;
// The server dates the demo closet and the fake forecast, so its today has to be the browser's.
const TIME_ZONE = 'Europe/Amsterdam';

/** What the acceptance tests and the screenshots share. Servers that already run are reused. */
export const baseConfig = {
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  outputDir: `${ROOT_DIRECTORY}/test-results`,
  use: {
    baseURL: WEB_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    screenshot: 'only-on-failure',
    // Phones do not hint fonts, and hinting distorts the spacing between letters.
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  webServer: [
    {
      name: 'API',
      command: process.env.E2E_KEEP_DATABASE ? 'npm run dev' : 'npm run dev:reset && npm run dev',
      cwd: `${ROOT_DIRECTORY}/server`,
      env: {
        PORT: String(API_PORT),
        DATABASE_URL: getDatabaseUrl(),
        DATA_DIRECTORY,
        TZ: TIME_ZONE,
      },
      url: `${API_URL}/health`,
      reuseExistingServer: !process.env.CI,
      timeout: SERVER_START_TIMEOUT_MS,
    },
    {
      name: 'App',
      command: `npm run build:preview && npx sirv dev/dist --dev --quiet --port ${WEB_PORT}`,
      cwd: ROOT_DIRECTORY,
      url: WEB_URL,
      reuseExistingServer: !process.env.CI,
      timeout: SERVER_START_TIMEOUT_MS,
    },
  ],
} satisfies PlaywrightTestConfig;
