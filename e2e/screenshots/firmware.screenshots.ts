import {
  OLDER_IMAGE_FILE,
  openFirmwareUpdate,
  pairEmptyLogger,
  UPDATE_TIMEOUT,
  pickFirmwareFile,
} from '../support/firmwareSteps';
import { expect, test } from '../support/fixtures';
import { callLogger } from '../support/loggerSteps';

test('firmware update', async ({ app, context, page, t }) => {
  await pairEmptyLogger(app, t, { batteryPct: 20, firmwareFault: 'uploadRefused' });
  await openFirmwareUpdate(app, t);
  await expect(app.getButton(t('firmware.install'))).toBeVisible();
  await app.captureScreen('firmware-available');

  await app.getButton(t('firmware.install')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await app.captureScreen('firmware-refused');

  await callLogger(app, 'configure', { batteryPct: 82 });
  await pickFirmwareFile(app, t, OLDER_IMAGE_FILE);
  await expect(app.getButton(t('firmware.notNewer.confirm'))).toBeVisible();
  await app.captureScreen('firmware-not-newer');

  await app.getButton(t('common.cancel')).click();
  await app.getButton(t('firmware.install')).click();
  await expect(app.getText(t('firmware.failedTitle'))).toBeVisible(UPDATE_TIMEOUT);
  await app.captureScreen('firmware-failed');

  await callLogger(app, 'configure', { bandwidthBytesPerS: 5000, acceptsConnections: false });
  await app.getButton(t('firmware.retry')).click();
  await expect(app.getText(t('firmware.keepClose'))).toBeVisible();
  await expect(app.getText(t('firmware.keepClose'))).toBeHidden();
  await app.captureScreen('firmware-sending');

  await callLogger(app, 'configure', { bandwidthBytesPerS: 60_000 });
  await expect(app.getText(t('firmware.stepTitle.restart'))).toBeVisible(UPDATE_TIMEOUT);
  await app.captureScreen('firmware-restarting');

  await callLogger(app, 'configure', { acceptsConnections: true });
  await expect(app.getButton(t('firmware.done'))).toBeVisible(UPDATE_TIMEOUT);
  await app.captureScreen('firmware-succeeded');

  await app.getButton(t('firmware.done')).click();
  await openFirmwareUpdate(app, t);
  await expect(app.getText(t('firmware.headline.checked'))).toBeVisible();
  await app.captureScreen('firmware-up-to-date');

  await context.setOffline(true);
  await app.getButton(t('firmware.checkAgain')).click();
  await expect(app.getText(t('firmware.headline.failed'))).toBeVisible();
  await app.captureScreen('firmware-offline');
});

test('firmware update with unsynced sessions', async ({ app, t }) => {
  await pairEmptyLogger(app, t);
  await openFirmwareUpdate(app, t);
  await callLogger(app, 'storeSession', { name: 'threeLaps' });

  await app.getButton(t('firmware.install')).click();
  await expect(app.getButton(t('firmware.unsynced.syncFirst'))).toBeVisible();
  await app.captureScreen('firmware-unsynced');
});

test('firmware update of a logger that does not reconnect', async ({ app, page, t }) => {
  await page.clock.install();
  await pairEmptyLogger(app, t);
  await openFirmwareUpdate(app, t);
  await callLogger(app, 'configure', { acceptsConnections: false });
  await app.getButton(t('firmware.install')).click();
  await expect(app.getText(t('firmware.stepTitle.restart'))).toBeVisible(UPDATE_TIMEOUT);
  await page.clock.fastForward('02:00');
  await expect(app.getText(t('firmware.restartTimedOutMessage'))).toBeVisible();
  await app.captureScreen('firmware-restart-timeout');
});
