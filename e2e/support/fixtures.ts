import { type BrowserContext, test as baseTest, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createI18n } from '@/i18n/createI18n';
import { createFormatters, type Formatters } from '@/i18n/formatters';
import type { Language } from '@/types/settings';

import { AppDriver } from './AppDriver';
import type { ScreenshotSettings } from './screenshots';

export interface AppOptions extends Omit<ScreenshotSettings, 'directory'> {
  /** The language of the project's `locale`, which the app follows. */
  language: Language;
}

interface AppFixtures {
  t: TFunction;
  /** Metric formatters for the project's locale. */
  formatters: Formatters;
  createDriver: (page: Page) => AppDriver;
  app: AppDriver;
  /** A second user's phone. */
  secondApp: AppDriver;
}

export const test = baseTest.extend<AppOptions & AppFixtures>({
  language: ['en', { option: true }],
  colorSchemes: [['light'], { option: true }],
  fontScale: [1, { option: true }],

  t: ({ language }, provide) => provide(createI18n(language).t),

  formatters: ({ locale, t }, provide) => provide(createFormatters(locale!, 'metric', t)),

  async createDriver({ t, colorSchemes, fontScale }, provide, testInfo) {
    const directory = `screenshots/${testInfo.project.name.replace('screenshots-', '')}`;
    const uncaughtErrors: string[] = [];
    await provide((page) => {
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      page.on('console', (message) => {
        if (message.text().startsWith('Crash report:')) console.error(message.text());
      });
      return new AppDriver(page, t, { directory, colorSchemes, fontScale });
    });
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  app: ({ createDriver, page }, provide) => provide(createDriver(page)),

  async secondApp({ createDriver, browser }, provide) {
    const context: BrowserContext = await browser.newContext();
    await provide(createDriver(await context.newPage()));
    await context.close();
  },
});

export { expect };
