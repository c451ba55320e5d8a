import { ASHDOWN_PARK, FOXHOLLOW_KART_TRACK } from '@dev/simulator/circuits';
import { simulateRecording, type RecordingScript } from '@dev/simulator/simulateRecording';
import { createRealisticScript } from '@dev/simulator/trackDay';

import type { OpenOptions } from '../support/AppDriver';
import { CompareDriver } from '../support/compareSteps';
import { expect, test } from '../support/fixtures';
import { BIKE, CAR, createSeedSession, createTrackDaySeed, DAY_MS } from '../support/seeds';
import { deleteStoredFiles } from '../support/storageFaults';

const TRACK_NAME = FOXHOLLOW_KART_TRACK.name;

function createCarSeed(script: RecordingScript): OpenOptions {
  const recording = simulateRecording({ circuit: FOXHOLLOW_KART_TRACK, ...script });
  const session = createSeedSession(recording, { trackName: TRACK_NAME, vehicleId: CAR.id });
  return { vehicles: [BIKE, CAR], sessions: [session] };
}

test('whole lap, focus, picker and playback', async ({ app, page, t }) => {
  const compare = new CompareDriver(app, t);
  await app.open(createTrackDaySeed());
  await compare.openFromSession(ASHDOWN_PARK.name);
  await compare.chooseLap('a', 6);
  await compare.chooseLap('b', 3);
  await compare.scrubTo(0.45);
  await app.captureScreen('compare-whole-lap');

  await compare.getSelector('b').click();
  await expect(app.getDialog().getByRole('radio').first()).toBeInViewport({ ratio: 1 });
  await app.captureScreen('compare-picker');
  await app.getButton(t('common.close')).click();

  await app.getButton(t('compare.map.showLines')).click();
  await page.getByRole('radio', { name: t('chart.metric.leanDeg') }).click();
  await app.getButton(t('sessions.sector.title', { number: 1 })).evaluate(scrollToMiddle);
  await app.captureScreen('compare-turns-and-tables');
  await page.getByRole('row').last().scrollIntoViewIfNeeded();
  await app.captureScreen('compare-lap-peaks');

  await compare.getSegmentChip(t('compare.turn', { number: 1 })).click();
  await page.getByRole('radio', { name: t('chart.metric.speedKmh') }).click();
  await compare.scrubTo(0.6);
  await compare.getSelector('a').scrollIntoViewIfNeeded();
  await app.captureScreen('compare-corner');

  await app.rotateScreen();
  await compare.scrubTo(0.5);
  await app.captureScreen('compare-landscape-corner');
  await app.getButton(t('compare.map.wholeLap')).click();
  await app.captureScreen('compare-landscape');
  await compare.scrubTo(0.8);
  await app.getButton(t('chart.play')).click();
  await app.getButton(t('chart.pause')).click();
  await app.captureScreen('compare-landscape-playback');

  await app.rotateScreen();
  await app.captureScreen('compare-playback');
  await app.getButton(t('compare.playback.close')).click();
  await compare.getSegmentChip(t('sessions.sector.title', { number: 2 })).click();
  await app.captureScreen('compare-sector');

  await app.rotateScreen();
  await compare.getSelector('a').click();
  await app.captureScreen('compare-landscape-picker');
});

test('pit stop and GPS gap in imperial units', async ({ app, t }) => {
  const compare = new CompareDriver(app, t);
  const pitLane = { startM: 380, endM: 520 };
  const seed = createCarSeed({
    laps: [
      {},
      { changes: [{ kind: 'gpsGap', atM: 300, durationMs: 5000 }], lapTimeMs: 52_600 },
      {
        changes: [
          { kind: 'detour', range: pitLane, offsetM: -22, speedLimitKmh: 30 },
          { kind: 'stop', atM: 450, durationMs: 25_000 },
        ],
      },
    ],
  });
  await app.open({ ...seed, settings: { unitSystem: 'imperial' } });
  await compare.openFromSession(TRACK_NAME);
  await compare.scrubTo(0.37);
  await app.captureBothOrientations('compare-gps-gap');

  await compare.chooseLap('b', 3);
  await expect(app.getText(t('compare.summary.mostInUnusable'))).toBeVisible();
  await app.captureScreen('compare-pit-stop');

  await compare.getSegmentChip(t('sessions.sector.title', { number: 2 })).click();
  await app.captureScreen('compare-pit-stop-sector');
});

test('received laps', async ({ app, t }) => {
  const compare = new CompareDriver(app, t);
  const own = createCarSeed({ laps: [{ lapTimeMs: 53_100 }, { lapTimeMs: 52_700 }] });
  const recording = simulateRecording(
    createRealisticScript({ circuit: FOXHOLLOW_KART_TRACK, lapCount: 3, faultScale: 0.3, seed: 5 }),
  );
  const received = createSeedSession(recording, {
    senderHandle: 'rider_22',
    startedAtMs: Date.now() - DAY_MS,
  });
  await app.open({ ...own, sessions: [received, ...own.sessions!] });
  await compare.openFromSession(TRACK_NAME);
  await compare.getSelector('a').click();
  await expect(app.getText(t('sessions.fromSender', { handle: 'rider_22' }))).toBeVisible();
  await app.captureScreen('compare-picker-received');

  await app.getDialog().getByRole('radio').last().click();
  await expect(compare.getSelector('a')).toContainText('@rider_22');
  await compare.scrubTo(0.6);
  await app.captureScreen('compare-received');
});

test('low sample rate', async ({ app, t }) => {
  await app.open(createCarSeed({ sampleRateHz: 2, laps: [{}, { lapTimeMs: 52_800 }] }));
  await new CompareDriver(app, t).openFromSession(TRACK_NAME);
  await app.getText(t('compare.notice.lowSampleRate')).evaluate(scrollToMiddle);
  await app.captureScreen('compare-low-sample-rate');
});

test('one lap', async ({ app, t }) => {
  await app.open(createCarSeed({ laps: [{}] }));
  await new CompareDriver(app, t).openFromSession(TRACK_NAME);
  await expect(app.getText(t('compare.empty.title'))).toBeVisible();
  await app.captureBothOrientations('compare-one-lap');
});

test('missing recording', async ({ app, page, t }) => {
  const compare = new CompareDriver(app, t);
  await app.open(createCarSeed({ laps: [{}, { lapTimeMs: 52_800 }, { lapTimeMs: 53_000 }] }));
  await compare.openFromSession(TRACK_NAME);
  await expect(compare.getMap()).toBeVisible();
  await deleteStoredFiles(page);
  await compare.chooseLap('b', 3);
  await expect(app.getButton(t('compare.unreadable.action'))).toBeVisible();
  await app.captureBothOrientations('compare-missing-recording');
});

function scrollToMiddle(element: Element): void {
  element.scrollIntoView({ block: 'center' });
  element.closest('[style*="overflow"], [class*="overflowY"]')?.scrollBy(0, -160);
}
