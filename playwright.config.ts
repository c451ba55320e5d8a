import { defineConfig } from '@playwright/test';
import which from 'which';

import type { AppOptions } from './e2e/support/fixtures';

const SMALL_PHONE = { viewport: { width: 320, height: 640 }, colorSchemes: ['light' as const] };
const SCREENSHOT_TOURS = 'screenshots/*.screenshots.ts';

export default defineConfig<AppOptions>({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '50%',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu', '--disable-background-networking', '--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'season', testMatch: 'benchmarks/season.bench.ts' },
    {
      name: 'screenshots-en',
      testMatch: SCREENSHOT_TOURS,
      use: { deviceScaleFactor: 2, colorSchemes: ['light', 'dark'] },
    },
    {
      name: 'screenshots-de',
      testMatch: SCREENSHOT_TOURS,
      use: { ...SMALL_PHONE, locale: 'de-DE', language: 'de' },
    },
    {
      name: 'screenshots-pl',
      testMatch: SCREENSHOT_TOURS,
      use: { ...SMALL_PHONE, locale: 'pl-PL', language: 'pl' },
    },
    {
      name: 'screenshots-large-text',
      testMatch: SCREENSHOT_TOURS,
      use: { viewport: { width: 360, height: 740 }, colorSchemes: ['light'], fontScale: 1.3 },
    },
  ],
});
