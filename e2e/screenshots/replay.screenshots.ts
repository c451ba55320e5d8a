import { ASHDOWN_PARK } from '@dev/simulator/circuits';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { createRealisticScript } from '@dev/simulator/trackDay';

import { expect, test } from '../support/fixtures';
import { BIKE, CAR, createSeedSession, simulateRoad } from '../support/seeds';
import { openSessionCard } from '../support/sessionSteps';
import { deleteStoredFiles } from '../support/storageFaults';

const SCRIPT = createRealisticScript({
  circuit: ASHDOWN_PARK,
  lapCount: 4,
  faultScale: 1,
  seed: 5,
});

test('replay of laps', async ({ app, page, t }) => {
  const gapLap = { changes: [{ kind: 'gpsGap' as const, atM: 1500, durationMs: 6000 }] };
  const recording = simulateRecording({ ...SCRIPT, laps: [...SCRIPT.laps, gapLap] });
  const chart = page.getByRole('slider');
  await app.open({
    vehicles: [BIKE],
    sessions: [createSeedSession(recording, { trackName: ASHDOWN_PARK.name })],
  });
  await openSessionCard(app, BIKE.name);
  await app.getButton(t('sessions.detail.replay')).click();

  for (const channel of ['speedKmh', 'leanDeg', 'gLong', 'gLat'] as const) {
    await page.getByRole('radio', { name: t(`chart.metric.${channel}`) }).click();
    await chart.click();
    await app.captureScreen(`replay-${channel}`);
  }

  await page.getByRole('radio', { name: t('chart.metric.speedKmh') }).click();
  await app.getButton(t('replay.chooseLap')).click();
  await app.captureScreen('replay-picker');
  await page.getByRole('radio', { name: t('sessions.invalidReason.gpsGap') }).click();
  await expect(page.getByTestId('chartGap')).toBeVisible();
  await app.captureScreen('replay-gap');

  await app.getButton(t('replay.chooseLap')).click();
  await page.getByRole('radio', { name: t('replay.wholeSession') }).click();
  await expect(app.getButton(t('replay.wholeSession'))).toBeVisible();
  await chart.click();
  await app.getButton(t('chart.play')).click();
  await app.captureScreen('replay-session');

  await deleteStoredFiles(page);
  await app.getButton(t('replay.chooseLap')).click();
  await page
    .getByRole('radio')
    .filter({ hasNotText: t('sessions.laps.best') })
    .filter({ hasText: /\d:\d\d/ })
    .first()
    .click();
  await expect(app.getText(t('sessions.fileFault.missing'))).toBeVisible();
  await app.captureScreen('replay-file-missing');
});

test('replay of a lap in imperial units', async ({ app, page, t }) => {
  const session = createSeedSession(simulateRecording(SCRIPT), { trackName: ASHDOWN_PARK.name });
  await app.open({ settings: { unitSystem: 'imperial' }, vehicles: [BIKE], sessions: [session] });
  await openSessionCard(app, BIKE.name);
  await app.getButton(t('sessions.detail.replay')).click();
  await page.getByRole('slider').click();
  await app.captureScreen('replay-imperial');
});

test('replay of a received route with speed only, in imperial units', async ({ app, page, t }) => {
  const channels = { hasLean: false, hasGForces: false, hasHdop: false };
  await app.open({
    settings: { unitSystem: 'imperial' },
    vehicles: [CAR],
    sessions: [
      createSeedSession(
        { ...simulateRoad(), channels },
        { vehicleId: CAR.id, senderHandle: 'rider_22' },
      ),
    ],
  });
  await openSessionCard(app, 'rider_22');
  await app.getButton(t('sessions.detail.replay')).click();
  await page.getByRole('slider').click();
  await app.captureScreen('replay-route');
});
