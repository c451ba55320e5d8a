import type { DevLoggerOptions, DevOptions } from '@dev/devOptions';
import type { Seed } from '@dev/seed/applySeed';
import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { captureScreenshots, type ScreenshotSettings, waitForPaint } from './screenshots';

/** Seeding takes as long as the seed is large, so the test's own timeout bounds a launch. */
const LAUNCH_TIMEOUT_MS = 0;

/** Metro's sockets, which would reload the page when a source file changes. */
const HOT_RELOAD_URL = /\/(hot|message)(\?|$)/;

type TabName = 'garage' | 'sessions' | 'live' | 'device' | 'settings';

export interface OpenOptions extends Partial<Seed> {
  logger?: DevLoggerOptions;
  apiUrl?: string;
}

/** One installation of the app, in a browser context of its own. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly t: TFunction,
    readonly screenshotSettings: ScreenshotSettings,
  ) {}

  /** Launches a fresh installation, past the welcome screen unless `settings` says otherwise. */
  async open({ logger, apiUrl, settings, ...seed }: OpenOptions = {}) {
    const options: DevOptions = {
      apiUrl: apiUrl ?? process.env.E2E_API_URL!,
      logger,
      seed: {
        vehicles: [],
        sessions: [],
        ...seed,
        settings: { hasSeenWelcome: true, ...settings },
      },
    };
    await this.page.routeWebSocket(HOT_RELOAD_URL, () => undefined);
    await this.page.addInitScript((devOptions) => {
      // The seed is stored once; a reload stands for a later launch.
      const isFirstLaunch = sessionStorage.getItem('hasLaunched') === null;
      sessionStorage.setItem('hasLaunched', 'true');
      globalThis.kerblineDevOptions = isFirstLaunch
        ? devOptions
        : { ...devOptions, seed: undefined };
    }, options);
    await this.page.goto(process.env.E2E_APP_URL!, { timeout: LAUNCH_TIMEOUT_MS });
    await this.waitForFirstScreen();
  }

  /** Kills the app and launches it again. */
  async relaunch() {
    await this.page.reload({ timeout: LAUNCH_TIMEOUT_MS });
    await this.waitForFirstScreen();
  }

  async openTab(tabName: TabName) {
    await this.page.getByRole('tab', { name: this.t(`common.tabs.${tabName}`) }).click();
  }

  /** Presses the back button, whose label in a browser is React Navigation's own. */
  async goBack() {
    await this.page
      .getByLabel(/(^Go|,) back$/)
      .filter({ visible: true })
      .last()
      .click();
  }

  /** A string must be the button's whole name. Screens under the current one are ignored. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** A string must be the element's whole text. Screens under the current one are ignored. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true });
  }

  /** The open sheet or confirmation dialog. */
  getDialog(): Locator {
    return this.page.locator('[aria-modal="true"]').last();
  }

  getDialogButton(name: string): Locator {
    return this.getDialog().getByRole('button', { name });
  }

  getToast(message: string): Locator {
    return this.page.getByRole('status').getByText(message, { exact: true });
  }

  /** Waits for the toast, and closes it so that it covers nothing. */
  async dismissToast(message: string) {
    await this.getToast(message).click();
    await expect(this.getToast(message)).toBeHidden();
  }

  async rotateScreen() {
    const { width, height } = this.page.viewportSize()!;
    await this.page.setViewportSize({ width: height, height: width });
    await this.page.evaluate(waitForPaint);
  }

  /** Writes screenshots/<project>/<name>-<colour scheme>.png. */
  async captureScreen(name: string) {
    await captureScreenshots(this.page, name, this.screenshotSettings);
  }

  /** For the screens that have a landscape layout, which has no tab bar. */
  async captureBothOrientations(name: string) {
    await this.captureScreen(name);
    await this.rotateScreen();
    await expect(this.page.getByRole('tablist')).toBeHidden();
    await this.captureScreen(`${name}-landscape`);
    await this.rotateScreen();
  }

  private async waitForFirstScreen() {
    await expect(this.page.getByRole('heading').first()).toBeVisible({
      timeout: LAUNCH_TIMEOUT_MS,
    });
  }
}
