import { readFile } from 'node:fs/promises';

import { expect, type Locator } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AppDriver } from './AppDriver';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function createTextFile(name: string, text: string): TestFile {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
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
