import { createTextFile } from './support/files';
import {
  OLDER_IMAGE_FILE,
  openFirmwareUpdate,
  pairEmptyLogger,
  UPDATE_TIMEOUT,
  pickFirmwareFile,
} from './support/firmwareSteps';
import { expect, test } from './support/fixtures';
import { callLogger } from './support/loggerSteps';

test('acceptance check 9: an update at 20% battery is refused with a message', async ({
  app,
  page,
  t,
}) => {
  await pairEmptyLogger(app, t, { batteryPct: 20 });
  await openFirmwareUpdate(app, t);

  await app.getButton(t('firmware.install')).click();

  await expect(page.getByRole('alert')).toContainText(
    'battery is at 20%. Charge it to at least 30%',
  );
  expect(await callLogger(app, 'listRequests', 'beginFirmwareUpload')).toEqual([]);
});

test('a downloaded release installs offline', async ({ app, context, page, t }) => {
  const download = page.waitForEvent(
    'requestfinished',
    (request) => request.url().endsWith('/firmware/1.5.0') && request.method() === 'GET',
  );
  await pairEmptyLogger(app, t);
  await download;
  await context.setOffline(true);
  await openFirmwareUpdate(app, t);

  await app.getButton(t('firmware.install')).click();
  await app.getButton(t('firmware.done')).click(UPDATE_TIMEOUT);

  await expect(app.getText(t('device.firmwareVersion', { version: '1.5.0' }))).toBeVisible();
});

test('a reverted update shows "Update failed, retry", and the retry succeeds', async ({
  app,
  t,
}) => {
  await pairEmptyLogger(app, t, { firmwareFault: 'signatureRejected' });
  await openFirmwareUpdate(app, t);
  await app.getButton(t('firmware.install')).click();
  await expect(app.getText('Update failed, retry')).toBeVisible(UPDATE_TIMEOUT);

  await app.getButton(t('firmware.retry')).click();

  await expect(app.getText(t('firmware.succeededTitle'))).toBeVisible(UPDATE_TIMEOUT);
});

test('an update offers no way out once it installs', async ({ app, page, t }) => {
  await pairEmptyLogger(app, t);
  await openFirmwareUpdate(app, t);
  await app.getButton(t('firmware.install')).click();
  await expect(app.getButton(t('common.cancel'))).toBeVisible();
  await callLogger(app, 'configure', { acceptsConnections: false });

  await expect(app.getText(t('firmware.stepTitle.restart'))).toBeVisible(UPDATE_TIMEOUT);

  await expect(page.getByRole('button').or(page.getByRole('link'))).toHaveCount(0);
});

test('an older image from a file installs after confirmation', async ({ app, t }) => {
  await pairEmptyLogger(app, t);
  await openFirmwareUpdate(app, t);

  await pickFirmwareFile(app, t, OLDER_IMAGE_FILE);
  await app.getButton(t('firmware.notNewer.confirm')).click();

  const message = t('firmware.succeededMessage', { version: '1.2.3' });
  await expect(app.getText(message)).toBeVisible(UPDATE_TIMEOUT);
});

test('a file that is not firmware is refused', async ({ app, t }) => {
  await pairEmptyLogger(app, t);
  await openFirmwareUpdate(app, t);

  const file = createTextFile('laps.csv', 'lap,time');
  await pickFirmwareFile(app, t, file);

  await expect(app.getText(t('firmware.refusal.notAnImage'))).toBeVisible();
});
