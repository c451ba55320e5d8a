import { THREE_LAP_TIMES_MS, ZERO_TO_100_TIME_MS } from '@dev/simulator/scripts';
import type { TFunction } from 'i18next';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { openLive, runZeroTo100, startRecording } from './support/liveSteps';
import { assignVehicle, callLogger, playScript } from './support/loggerSteps';
import { BIKE } from './support/seeds';
import { matchSubstring } from './support/sessionSteps';
import { failFileWrites } from './support/storageFaults';

const PLAYBACK_RATE = 40;
const LAP_TIME_TOLERANCE_MS = 10;

/** Expects a lap time on screen within the tolerance of each scripted time. */
async function expectLapTimes(app: AppDriver, expectedTimesMs: number[]) {
  async function findLargestError() {
    const texts = await app.getText(/^(\d+:)?\d\d\.\d{3}$/).allTextContents();
    const timesMs = texts.map(
      (text) => 1000 * text.split(':').reduce((seconds, part) => 60 * seconds + Number(part), 0),
    );
    const errorsMs = expectedTimesMs.map((expectedMs) =>
      Math.min(...timesMs.map((timeMs) => Math.abs(timeMs - expectedMs))),
    );
    return Math.max(...errorsMs);
  }
  await expect.poll(findLargestError).toBeLessThanOrEqual(LAP_TIME_TOLERANCE_MS);
}

function getSessionRow(app: AppDriver, t: TFunction, lapCount: number) {
  return app.getButton(new RegExp(t('common.lapCount', { count: lapCount })));
}

test('Live without a logger links to Device', async ({ app, t }) => {
  await app.open();
  await app.openTab('live');

  await app.getButton(t('live.connect.action')).click();

  await expect(app.getButton(t('device.pairing.findLogger'))).toBeVisible();
});

test('acceptance check 3: a streamed recording is saved as 3 laps within 10 ms', async ({
  app,
  t,
}) => {
  await openLive(app, t);
  await startRecording(app, t);

  await playScript(app, { name: 'threeLaps' }, PLAYBACK_RATE);
  await app.getButton(t('live.stop')).click();

  await expect(app.page.getByRole('tablist')).toBeHidden();
  await expectLapTimes(app, THREE_LAP_TIMES_MS);
  await app.goBack();
  await app.openTab('sessions');
  await expect(getSessionRow(app, t, 3)).toBeVisible();
});

test('a recording goes on under the banner on another tab', async ({ app, t }) => {
  await openLive(app, t);
  await startRecording(app, t);
  await app.openTab('settings');

  await playScript(app, { name: 'threeLaps' }, PLAYBACK_RATE);
  await app.getButton(new RegExp(`^${t('live.banner.manual')}`)).click();

  await expectLapTimes(app, THREE_LAP_TIMES_MS.slice(1));
});

test('a dropped link shows, and the recording continues after it', async ({ app, t }) => {
  await openLive(app, t);
  await startRecording(app, t);
  const linkLostMessage = app.getText(t('live.message.linkLostWhileRecording.detail'));

  await callLogger(app, 'configure', { isInRange: false });
  await expect(linkLostMessage).toBeVisible();
  await callLogger(app, 'configure', { isInRange: true });
  await expect(linkLostMessage).toBeHidden();
  await playScript(app, { name: 'threeLaps' }, PLAYBACK_RATE);
  await app.getButton(t('live.stop')).click();

  await expectLapTimes(app, THREE_LAP_TIMES_MS);
});

test('a recording cut short in lap 3 has laps 1 and 2 at the next launch', async ({ app, t }) => {
  await openLive(app, t);
  await startRecording(app, t);
  await callLogger(app, 'loadScript', { name: 'threeLaps' });
  await callLogger(app, 'playScript', 15);
  await expect(app.getText(new RegExp(t('live.status.lap', { number: 3 })))).toBeVisible();
  await expect(app.getText(/^0:[12]\d\.\d$/)).toBeVisible();

  await app.relaunch();

  await expect(app.getText(t('live.automaticSave.recovered'))).toBeVisible();
  await app.openTab('sessions');
  await getSessionRow(app, t, 2).click();
  await expectLapTimes(app, THREE_LAP_TIMES_MS.slice(0, 2));
});

test('an automatic recording shows an indicator in place of Start', async ({ app, t }) => {
  await openLive(app, t, { logger: { recordsAutomatically: true } });

  await callLogger(app, 'loadScript', { name: 'threeLaps' });
  await callLogger(app, 'playScript', 5);

  await expect(app.getText(new RegExp(`^${t('live.status.automatic')}`))).toBeVisible();
  await expect(app.getButton(t('live.start'))).toBeHidden();
});

test('the session of an automatic recording opens from Live', async ({ app, t }) => {
  await openLive(app, t, { logger: { recordsAutomatically: true } });
  await app.openTab('device');
  await assignVehicle(app, t, BIKE.name);
  await app.openTab('live');
  await playScript(app, { name: 'threeLaps' }, 100);

  await app.getButton(t('common.openSession')).click();

  await expectLapTimes(app, THREE_LAP_TIMES_MS);
});

test('a failed save is explained by its card, with no toast over it', async ({ app, page, t }) => {
  await openLive(app, t);
  await startRecording(app, t);
  await failFileWrites(page);
  await playScript(app, { name: 'zeroTo100' }, PLAYBACK_RATE);

  await app.getButton(t('live.stop')).click();

  await expect(app.getText(matchSubstring(t('live.unsaved.reason.storageFull')))).toBeVisible();
  await expect(app.getButton(t('live.start'))).toBeVisible();
  expect(await page.getByRole('status').count()).toBe(0);
});

test('acceptance check 8: a 0–100 run of 4.20 s is saved under the vehicle', async ({
  app,
  t,
  formatters,
}) => {
  const result = formatters.formatSeconds(ZERO_TO_100_TIME_MS);
  await openLive(app, t);

  await runZeroTo100(app, t);

  await expect(app.getText('4.20')).toBeVisible();
  await expect(
    app.getText(t('acceleration.statistics', { best: result, average: result })),
  ).toBeVisible();
  await app.relaunch();
  await app.getButton(new RegExp(`^${BIKE.name}`)).click();
  await expect(app.getText(/4\.20/).first()).toBeVisible();
});

test('a note typed on a run is kept when its sheet is closed', async ({ app, t }) => {
  await openLive(app, t);
  await runZeroTo100(app, t);

  await app.getButton(t('acceleration.note')).click();
  await app.getField(t('acceleration.note')).fill('Soft rear tyre');
  await app.getButton(t('common.close')).click();

  await expect(app.getButton(/Soft rear tyre/)).toBeVisible();
});

test('deleting a run empties the history and arms the test again', async ({ app, t }) => {
  await openLive(app, t);
  await runZeroTo100(app, t);

  await app.getButton(/4\.20/).click();
  await app.getButton(t('acceleration.delete')).click();
  await app.getButton(t('common.delete')).click();

  await expect(app.getText(t('acceleration.emptyHistory'))).toBeVisible();
  await expect(app.getText(t('acceleration.state.armed.title'))).toBeVisible();
});
