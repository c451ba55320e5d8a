import type { DevLoggerOptions } from '@dev/devOptions';
import { readSampleImage } from '@dev/firmware/readSampleImage';
import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AppDriver } from './AppDriver';
import { pickFile, type TestFile } from './files';
import { pairLogger } from './loggerSteps';
import { BIKE } from './seeds';
import { matchSubstring } from './sessionSteps';

export const UPDATE_TIMEOUT = { timeout: 60_000 };

/** Version 1.2.3, which is older than the fake logger's. */
export const OLDER_IMAGE_FILE: TestFile = {
  name: 'firmware.bin',
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(readSampleImage('imgtool-unsigned.bin')),
};

export async function pairEmptyLogger(app: AppDriver, t: TFunction, logger?: DevLoggerOptions) {
  await app.open({ vehicles: [BIKE], logger: { storedSessions: [], ...logger } });
  await pairLogger(app, t);
  // An update is refused until the sync that follows pairing has ended.
  await expect(app.getText(t('device.neverSynced'))).toBeHidden();
}

/** Needs the Device tab with a paired logger. */
export async function openFirmwareUpdate(app: AppDriver, t: TFunction) {
  await app.getButton(new RegExp(`^${t('device.firmwareVersion', { version: '' })}`)).click();
}

export async function pickFirmwareFile(app: AppDriver, t: TFunction, file: TestFile) {
  await pickFile(app.getButton(matchSubstring(t('firmware.installFromFile'))), file);
}
