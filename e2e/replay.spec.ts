import { simulateRecording, simulateSession } from '@dev/simulator/simulateRecording';
import type { Locator } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { getCenter } from './support/gestures';
import { BIKE, CAR, createSeedSession, simulateRoad } from './support/seeds';
import { openSessionCard } from './support/sessionSteps';
import { deleteStoredFiles } from './support/storageFaults';

const { recording: RECORDING, crossingTimesMs } = simulateSession({
  laps: [{}, { lapTimeMs: 62_000 }],
  isLeaning: true,
});
const SEED = { vehicles: [BIKE], sessions: [createSeedSession(RECORDING)] };

async function openReplay(app: AppDriver, t: TFunction, vehicleName = BIKE.name): Promise<void> {
  await openSessionCard(app, vehicleName);
  await app.getButton(t('sessions.detail.replay')).click();
}

function getReadout(app: AppDriver, column: 'time' | 'speedKmh'): Locator {
  return app.page.getByTestId(`readout:${column}`);
}

async function readElapsedS(app: AppDriver): Promise<number> {
  const [, minutes, seconds] = /(\d+):([\d.]+)/.exec(await getReadout(app, 'time').innerText())!;
  return Number(minutes) * 60 + Number(seconds);
}

/** The line spans the whole lap, so its middle is half of the lap time. */
async function tapChartMiddle(app: AppDriver): Promise<void> {
  const { x, y } = await getCenter(app.page.getByTestId('series:speedKmh'));
  await app.page.mouse.click(x, y);
}

test('acceptance check 6: a 60 s lap plays in 15 s at 4×', async ({ app, page, t }) => {
  await page.clock.install();
  await app.open(SEED);
  await openReplay(app, t);
  await page.getByRole('radio', { name: t('chart.rate', { rate: 4 }) }).click();
  await page.clock.pauseAt(Date.now() + 60_000);

  await app.getButton(t('chart.play')).click();
  await expect(app.getButton(t('chart.pause'))).toBeVisible();
  await page.clock.fastForward(14_500);
  await expect(getReadout(app, 'time')).toContainText('0:58.0');
  await page.clock.runFor(550);

  await expect(getReadout(app, 'time')).toContainText('1:00.0');
  await expect(app.getButton(t('chart.play'))).toBeVisible();
});

test('acceptance check 6: a tap on the chart at 30 s moves the marker to that sample', async ({
  app,
  page,
  t,
}) => {
  await page.clock.install();
  await app.open(SEED);
  await openReplay(app, t);
  const marker = page.getByLabel(t('replay.markerLabel'));
  const sampleIndex = RECORDING.t.findIndex((timeMs) => timeMs >= crossingTimesMs[0]! + 30_000);

  await tapChartMiddle(app);

  await expect.poll(() => readElapsedS(app)).toBeCloseTo(30, 0);
  const speedText = await getReadout(app, 'speedKmh').innerText();
  expect(
    Math.abs(Number(/\d+/.exec(speedText)![0]) - RECORDING.speedKmh[sampleIndex]!),
  ).toBeLessThan(4);
  // The marker is at the 30 s position of the path if a tap there seeks to 30 s.
  const markerCenter = await getCenter(marker);
  await app.getButton(t('chart.play')).click();
  await page.clock.fastForward(10_000);
  await app.getButton(t('chart.pause')).click();
  expect(await getCenter(marker)).not.toEqual(markerCenter);
  await page.mouse.click(markerCenter.x, markerCenter.y);
  await expect.poll(() => readElapsedS(app)).toBeCloseTo(30, 0);
});

test('choosing another lap starts it from the line', async ({ app, page, t }) => {
  await app.open(SEED);
  await openReplay(app, t);
  await tapChartMiddle(app);

  await app.getButton(t('replay.chooseLap')).click();
  await page.getByRole('radio', { name: t('sessions.lap', { number: 2 }) }).click();

  await expect(app.getButton(`${t('sessions.lap', { number: 2 })} · 1:02.000`)).toBeVisible();
  await expect(getReadout(app, 'time')).toContainText('0:00.0');
});

test('a session without laps plays as a whole', async ({ app, t }) => {
  await app.open({ vehicles: [BIKE], sessions: [createSeedSession(simulateRoad())] });
  await openReplay(app, t);

  await app.getButton(t('chart.play')).click();

  await expect.poll(() => readElapsedS(app)).toBeGreaterThan(0);
  await expect(app.getButton(t('replay.chooseLap'))).toHaveCount(0);
});

test('lean is not offered for a car', async ({ app, page, t }) => {
  await app.open({
    vehicles: [CAR],
    sessions: [createSeedSession(RECORDING, { vehicleId: CAR.id })],
  });

  await openReplay(app, t, CAR.name);

  await expect(page.getByRole('radio', { name: t('chart.metric.gLat') })).toBeVisible();
  await expect(page.getByRole('radio', { name: t('chart.metric.leanDeg') })).toHaveCount(0);
});

test('absent channels are hidden', async ({ app, page, t }) => {
  const channels = { hasLean: false, hasGForces: false, hasHdop: false };
  const recording = { ...simulateRecording({ laps: [{}] }), channels };
  await app.open({ vehicles: [BIKE], sessions: [createSeedSession(recording)] });

  await openReplay(app, t);

  await expect(page.getByTestId(/^readout:/)).toHaveCount(2);
  await expect(page.getByRole('radiogroup', { name: t('chart.metricSelector') })).toHaveCount(0);
});

test('a missing sample file gives a clear message', async ({ app, page, t }) => {
  await app.open(SEED);
  await openReplay(app, t);
  await expect(getReadout(app, 'time')).toBeVisible();

  await deleteStoredFiles(page);
  await app.getButton(t('replay.chooseLap')).click();
  await page.getByRole('radio', { name: t('sessions.lap', { number: 2 }) }).click();

  await expect(app.getText(t('sessions.fileFault.missing'))).toBeVisible();
});
