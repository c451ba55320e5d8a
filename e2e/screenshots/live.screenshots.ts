import { formatSampleLine } from '@dev/simulator/loggerLines';
import { ASHDOWN_PARK } from '@dev/simulator/circuits';
import { createRealisticRun, simulateAcceleration } from '@dev/simulator/simulateAcceleration';
import { simulateRecording, simulateSession } from '@dev/simulator/simulateRecording';
import { createRealisticScript } from '@dev/simulator/trackDay';

import type { Recording } from '@/types/recording';
import { listSamples } from '@/utils/recording';

import type { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';
import { openLive, selectAccelerationMode, startRecording } from '../support/liveSteps';
import { assignVehicle, callLogger, pickVehicle } from '../support/loggerSteps';
import { BIKE, CAR, createSeedSession } from '../support/seeds';

/** The logger sends only what the tour gives it, without delay. */
const MANUAL_STREAM = { streamsAtRest: false, bandwidthBytesPerS: 1e9 };
const REPEAT_INTERVAL_MS = 200;

declare global {
  var repeatTimer: ReturnType<typeof setInterval> | undefined;
}

/** Sends the samples from `fromMs` up to `toMs`, then repeats the last so that the screen holds. */
async function streamSamples(app: AppDriver, recording: Recording, fromMs: number, toMs: number) {
  const lines = listSamples(recording)
    .filter(({ t }) => t >= fromMs && t < toMs)
    .map((sample) => formatSampleLine(sample));
  await app.page.evaluate(
    ({ text, lastLine, intervalMs }) => {
      const { sendText } = globalThis.kerblineDev.logger;
      clearInterval(globalThis.repeatTimer);
      sendText(text);
      globalThis.repeatTimer = setInterval(() => sendText(lastLine), intervalMs);
    },
    { text: lines.join(''), lastLine: lines.at(-1)!, intervalMs: REPEAT_INTERVAL_MS },
  );
}

/** Returns a function that streams `recording` on, up to a given `t`. */
function createPlayer(app: AppDriver, recording: Recording) {
  let positionMs = 0;
  return async function playUntil(timeMs: number) {
    await streamSamples(app, recording, positionMs, timeMs);
    positionMs = timeMs;
  };
}

async function captureBothOrientations(app: AppDriver, name: string) {
  await app.captureScreen(name);
  await app.rotateScreen();
  await expect(app.page.getByRole('tablist')).toBeHidden();
  await app.captureScreen(`${name}-landscape`);
  await app.rotateScreen();
}

test('live without a logger', async ({ app, t }) => {
  await app.open();
  await app.openTab('live');
  await expect(app.getButton(t('live.connect.action'))).toBeVisible();
  await captureBothOrientations(app, 'live-connect');

  await selectAccelerationMode(app, t);
  await expect(app.getText(t('acceleration.emptyHistory'))).toBeVisible();
  await app.captureScreen('acceleration-connect');
});

test('live laps', async ({ app, page, t }) => {
  const plan = { circuit: ASHDOWN_PARK, lapCount: 2, faultScale: 1.2, seed: 3 };
  const earlierSession = createSeedSession(simulateRecording(createRealisticScript(plan)));
  const { recording, crossingTimesMs } = simulateSession({
    circuit: ASHDOWN_PARK,
    laps: [
      { lapTimeMs: 100_412 },
      { lapTimeMs: 98_137 },
      { changes: [{ kind: 'stop', atM: 2400, durationMs: 5000 }] },
    ],
  });
  const getLapTime = (lapNumber: number, lapTimeMs: number) =>
    crossingTimesMs[lapNumber - 1]! + lapTimeMs;
  const playUntil = createPlayer(app, recording);
  await openLive(app, t, { sessions: [earlierSession], logger: MANUAL_STREAM });
  await expect(app.getText(t('live.message.noData.title'))).toBeVisible();
  await app.captureScreen('live-no-data');

  await playUntil(1000);
  await expect(app.getText(t('live.message.findingTrack.title'))).toBeVisible();
  await app.captureScreen('live-ready');

  await startRecording(app, t);
  await playUntil(40_000);
  await expect(app.getText(t('live.message.outLap.title'))).toBeVisible();
  await app.captureScreen('live-out-lap');

  await playUntil(getLapTime(1, 52_000));
  await expect(app.getText(/^\+\d[.,]\d\d$/).first()).toBeVisible();
  await expect(app.getText(t('live.message.outLap.title'))).toBeHidden();
  await app.captureScreen('live-delta-slower');

  await playUntil(getLapTime(2, 33_000));
  await expect(app.getText(/^0:33/)).toBeVisible();
  await captureBothOrientations(app, 'live-delta-faster');

  await playUntil(getLapTime(3, 2000));
  await expect(page.getByText(t('live.newBest'))).toBeVisible();
  await captureBothOrientations(app, 'live-new-best');

  await app.openTab('garage');
  await expect(app.getText(t('live.banner.manual'))).toBeVisible();
  await app.captureScreen('live-banner');

  await app.openTab('live');
  await playUntil(getLapTime(4, -10_000));
  await expect(app.getText(t('live.message.noDelta.title'))).toBeVisible();
  await app.captureScreen('live-no-delta');

  await playUntil(getLapTime(4, 2000));
  await expect(page.getByText(t('sessions.invalidReason.vehicleStopped'))).toBeVisible();
  await app.captureScreen('live-invalid-lap');

  await callLogger(app, 'configure', { isInRange: false });
  await expect(app.getText(t('live.message.linkLostWhileRecording.detail'))).toBeVisible();
  await app.captureScreen('live-link-lost');
});

test('live in a car that records automatically', async ({ app, page, t }) => {
  const logger = { recordsAutomatically: true, batteryPct: 14 };
  await openLive(app, t, { vehicles: [CAR], logger });
  await app.openTab('device');
  await assignVehicle(app, t, CAR.name);
  await app.openTab('live');

  await callLogger(app, 'loadScript', { name: 'kartSession' });
  await callLogger(app, 'playScript', 10);
  await expect(app.getText(t('live.message.noReference.title'))).toBeVisible();
  await callLogger(app, 'configure', { playbackRate: 1 });
  await expect(page.getByText(t('live.status.automatic'))).toBeVisible();
  await app.captureScreen('live-automatic');
});

test('live during a sync', async ({ app, t }) => {
  const storedSessions = [{ name: 'bikeSession' as const, vehicleId: BIKE.id }];
  await openLive(app, t, { logger: { storedSessions, bandwidthBytesPerS: 6000 } });

  await expect(app.getText(t('live.message.syncing.detail'))).toBeVisible();
  await app.captureScreen('live-syncing');
});

test('a recording that could not be saved', async ({ app, t }) => {
  await openLive(app, t);
  await startRecording(app, t);
  await app.openTab('garage');
  await app.getButton(new RegExp(`^${BIKE.name}`)).click();
  await app.getButton(t('garage.detail.delete')).click();
  await app
    .getDialog()
    .getByRole('button', { name: t('common.delete') })
    .click();
  await app.openTab('live');
  await app.getButton(t('live.stop')).click();

  await expect(app.getText(t('live.unsaved.title'))).toBeVisible();
  await app.captureScreen('live-unsaved');
});

test('acceleration tests', async ({ app, page, t }) => {
  let firstSampleTimeMs = 0;
  function createRunPlayer(launchG: number, hdop = 0.8) {
    firstSampleTimeMs += 100_000;
    const phases = createRealisticRun(launchG);
    const playUntil = createPlayer(app, simulateAcceleration({ phases, hdop, firstSampleTimeMs }));
    return (elapsedMs: number) => playUntil(firstSampleTimeMs + elapsedMs);
  }
  const getHeading = (name: string) => page.getByRole('heading', { name });
  const runRows = app.getButton(new RegExp(`^${t('common.time.today')}`));
  const runAgainButton = app.getButton(t('acceleration.runAgain'));
  await openLive(app, t, { vehicles: [BIKE, CAR], logger: MANUAL_STREAM });
  await selectAccelerationMode(app, t);
  await expect(getHeading(t('acceleration.state.noVehicle.title'))).toBeVisible();
  await app.captureScreen('acceleration-no-vehicle');

  await app.getButton(t('acceleration.chooseVehicle')).click();
  await pickVehicle(app, BIKE.name);
  let playUntil = createRunPlayer(0.83, 2.6);
  await playUntil(2000);
  await expect(getHeading(t('acceleration.state.weakGps.title'))).toBeVisible();
  await app.captureScreen('acceleration-weak-gps');

  await playUntil(8000);
  await expect(runRows).toHaveCount(1);
  await app.captureScreen('acceleration-invalid');

  await runAgainButton.click();
  await createRunPlayer(0.76)(8000);
  await app.getButton(t('acceleration.note')).click();
  await app.getField(t('acceleration.note')).fill('Stock gearing, 2.1 bar rear');
  await app.captureScreen('acceleration-run-sheet');

  await app.getButton(t('acceleration.delete')).click();
  await app.captureScreen('acceleration-delete');

  await app.getButton(t('common.cancel')).click();
  await app.getButton(t('common.save')).click();
  await runAgainButton.click();
  await expect(getHeading(t('acceleration.state.waiting.title'))).toBeVisible();
  await app.captureScreen('acceleration-waiting');

  playUntil = createRunPlayer(0.8);
  await playUntil(2000);
  await expect(getHeading(t('acceleration.state.armed.title'))).toBeVisible();
  await captureBothOrientations(app, 'acceleration-armed');

  await playUntil(5500);
  await expect(app.getText(t('acceleration.running'))).toBeVisible();
  await app.captureScreen('acceleration-running');

  await playUntil(8000);
  await expect(runRows).toHaveCount(3);
  await captureBothOrientations(app, 'acceleration-result');

  await app.getButton(t('acceleration.test.quarter-mile')).click();
  await createRunPlayer(0.8)(17_000);
  await expect(runRows).toHaveCount(1);
  await app.captureScreen('acceleration-quarter-mile');
});
