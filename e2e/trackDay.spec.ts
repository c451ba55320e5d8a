import type { TFunction } from 'i18next';

import { SharingDriver } from './support/accountSteps';
import type { AppDriver } from './support/AppDriver';
import { CompareDriver } from './support/compareSteps';
import { receiveSharedFile } from './support/files';
import { OLDER_IMAGE_FILE, openFirmwareUpdate, pickFirmwareFile } from './support/firmwareSteps';
import { expect, test } from './support/fixtures';
import { runZeroTo100 } from './support/liveSteps';
import { pairLogger, pickVehicle } from './support/loggerSteps';
import { matchSubstring, openSessionCard } from './support/sessionSteps';

const VEHICLE_NAME = 'Track R6';
const TRANSFER_TIMEOUT = { timeout: 120_000 };

/** From the welcome screen to a 0–100 run, with the sessions that the fake logger starts with. */
async function runTrackDay(app: AppDriver, t: TFunction, chooseFirmware: () => Promise<void>) {
  await test.step('add a bike', async () => {
    await app.getButton(t('account.welcome.continueWithout')).click();
    await app.getButton(t('garage.addVehicle')).click();
    await app.getField(t('garage.field.name')).fill(VEHICLE_NAME);
    await app.getButton(t('common.save')).click();
  });

  await test.step('pair and sync', async () => {
    await pairLogger(app, t);
    await pickVehicle(app, VEHICLE_NAME);
    await expect(app.getText(t('device.sync.phase.finished'))).toBeVisible(TRANSFER_TIMEOUT);
  });

  await test.step('follow a tip into Compare', async () => {
    await openSessionCard(app, VEHICLE_NAME);
    await app
      .getButton(matchSubstring(t('tips.worth', { time: '' })))
      .first()
      .click();
    await expect(new CompareDriver(app, t).getDeltaChart()).toBeVisible();
    await app.goBack();
  });

  await test.step('replay', async () => {
    await app.getButton(t('sessions.detail.replay')).click();
    await app.getButton(t('chart.play')).click();
    await expect(app.getButton(t('chart.pause'))).toBeVisible();
    await app.goBack();
  });

  await test.step('share a card', async () => {
    await app.getButton(t('sessions.detail.shareCard')).click();
    const image = await receiveSharedFile(app.getButton(t('shareCard.share')));
    expect(image.buffer.subarray(1, 4).toString()).toBe('PNG');
    await app.goBack();
    await app.goBack();
  });

  await test.step('update the firmware', async () => {
    await app.openTab('device');
    await openFirmwareUpdate(app, t);
    await chooseFirmware();
    await app.getButton(t('firmware.done')).click(TRANSFER_TIMEOUT);
  });

  await test.step('run 0–100', async () => {
    await app.openTab('live');
    await runZeroTo100(app, t);
  });
}

test('a new rider goes through a whole track day', async ({ app, secondApp, t }) => {
  test.slow();
  await Promise.all([app.open({ settings: { hasSeenWelcome: false } }), secondApp.open()]);
  const [rider, coach] = [new SharingDriver(app, t), new SharingDriver(secondApp, t)];

  await runTrackDay(app, t, () => app.getButton(t('firmware.install')).click());

  await test.step('send to a second account', async () => {
    const { handle } = await coach.signIn('coach');
    await rider.signIn('rider');
    await rider.openSend(VEHICLE_NAME);
    await rider.submitRecipient(handle);
    await app.dismissToast(t('send.delivered', { handle }));
    await coach.openInbox(1);
    await secondApp.getButton(t('inbox.accept')).click();
    await expect(secondApp.getText(t('sessions.detail.receivedMessage'))).toBeVisible();
  });
});

test('a new rider goes through a track day offline', async ({ app, context, t }) => {
  test.slow();
  await app.open({ settings: { hasSeenWelcome: false } });
  await context.setOffline(true);

  await runTrackDay(app, t, async () => {
    await pickFirmwareFile(app, t, OLDER_IMAGE_FILE);
    await app.getButton(t('firmware.notNewer.confirm')).click();
  });

  await expect(app.getText('4.20')).toBeVisible();
});
