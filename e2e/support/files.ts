import { readFile } from 'node:fs/promises';

import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AppDriver } from './AppDriver';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const LOGO_DESIGNS = {
  round: { width: 400, height: 400, text: '46', fontSize: 220, color: '#0f172a', disc: '#ffffff' },
  wide: { width: 1200, height: 200, text: 'APEX WORKS', fontSize: 160, color: '#fde047', disc: '' },
  dark: { width: 600, height: 300, text: 'RR/7', fontSize: 240, color: '#111111', disc: '' },
};

export function createTextFile(name: string, text: string): TestFile {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

/** Draws a PNG with a transparent background. */
export async function createLogoFile(
  page: Page,
  design: keyof typeof LOGO_DESIGNS,
): Promise<TestFile> {
  const dataUrl = await page.evaluate(({ width, height, text, fontSize, color, disc }) => {
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    const context = canvas.getContext('2d')!;
    if (disc) {
      context.fillStyle = disc;
      context.arc(width / 2, height / 2, width / 2, 0, 2 * Math.PI);
      context.fill();
    }
    Object.assign(context, {
      fillStyle: color,
      font: `italic ${fontSize}px Inter_700Bold`,
      textAlign: 'center',
      textBaseline: 'middle',
    });
    context.fillText(text, width / 2, height / 2, width);
    return canvas.toDataURL();
  }, LOGO_DESIGNS[design]);
  return {
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: Buffer.from(dataUrl.split(',')[1]!, 'base64'),
  };
}

/** Presses `button`, and answers the picker that it opens with `file`. */
export async function pickFile(button: Locator, file: TestFile): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(file);
}

/** Presses `button`, and returns the file that it hands to the share sheet. */
export async function receiveSharedFile(button: Locator): Promise<TestFile> {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}

export async function openImport(app: AppDriver, t: TFunction): Promise<void> {
  await app.openTab('sessions');
  await app.getButton(t('sessions.list.import')).first().click();
  await expect(app.getButton(t('import.chooseFile'))).toBeVisible();
}
