import { ASHDOWN_PARK } from '@dev/simulator/circuits';
import { simulateRecording, simulateSession } from '@dev/simulator/simulateRecording';
import { createRealisticScript } from '@dev/simulator/trackDay';

import { expect, test } from '../support/fixtures';
import { openLive, selectAccelerationMode, startRecording } from '../support/liveSteps';
import { createPlayer, MANUAL_STREAM } from '../support/liveTourSteps';
import { assignVehicle, callLogger } from '../support/loggerSteps';
import { BIKE, CAR, createSeedSession } from '../support/seeds';
import { failFileWrites } from '../support/storageFaults';

test('live without a logger', async ({ app, t }) => {
  await app.open();
  await app.openTab('live');
  await expect(app.getButton(t('live.connect.action'))).toBeVisible();
  await app.captureBothOrientations('live-connect');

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
  await app.captureBothOrientations('live-delta-faster');

  await playUntil(getLapTime(3, 2000));
  await expect(page.getByText(t('live.newBest'))).toBeVisible();
  await app.captureBothOrientations('live-new-best');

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

test('live during and after a sync', async ({ app, t }) => {
  const storedSessions = [{ name: 'bikeSession' as const, vehicleId: BIKE.id }];
  await openLive(app, t, { logger: { storedSessions, bandwidthBytesPerS: 6000 } });

  await expect(app.getText(t('live.message.syncing.detail'))).toBeVisible();
  await app.captureScreen('live-syncing');

  await callLogger(app, 'configure', { bandwidthBytesPerS: 2_000_000, roundTripMs: 4 });
  await expect(app.getButton(t('common.openSession'))).toBeVisible({ timeout: 60_000 });
  await app.captureBothOrientations('live-synced-session');
});

test('a recording that could not be saved', async ({ app, t }) => {
  await openLive(app, t);
  await startRecording(app, t);
  await app.openTab('garage');
  await app.getButton(new RegExp(`^${BIKE.name}`)).click();
  await app.getButton(t('garage.detail.delete')).click();
  await app.getDialogButton(t('common.delete')).click();
  await app.openTab('live');
  await app.getButton(t('live.stop')).click();

  await expect(app.getText(t('live.unsaved.title'))).toBeVisible();
  await app.captureScreen('live-unsaved');
});

test('live in imperial units on a full disk', async ({ app, page, t }) => {
  const playUntil = createPlayer(app, simulateRecording({ circuit: ASHDOWN_PARK, laps: [{}] }));
  await openLive(app, t, { settings: { unitSystem: 'imperial' }, logger: MANUAL_STREAM });
  await startRecording(app, t);
  await failFileWrites(page);
  await playUntil(40_000);
  await expect(app.getText(t('live.writeFailed'))).toBeVisible();
  await app.captureBothOrientations('live-write-failed');

  await app.openTab('garage');
  await expect(app.getText(t('live.banner.writeFailed'))).toBeVisible();
  await app.captureScreen('live-banner-write-failed');

  await app.openTab('live');
  await app.getButton(t('live.stop')).click();
  await expect(app.getText(t('live.unsaved.title'))).toBeVisible();
  await app.captureScreen('live-unsaved-storage-full');

  await app.getButton(t('common.discard')).click();
  await app.captureScreen('live-discard');
});
