import { FOXHOLLOW_KART_TRACK } from '@dev/simulator/circuits';
import { simulateRecording } from '@dev/simulator/simulateRecording';
import { createRealisticScript } from '@dev/simulator/trackDay';

import { expect, test } from '../support/fixtures';
import {
  BIKE,
  CAR,
  createSeedSession,
  createTrackDaySeed,
  DAY_MS,
  simulateRoad,
} from '../support/seeds';
import { matchSubstring, openSessionCard } from '../support/sessionSteps';
import { swipeToReveal, scrollToTop } from '../support/gestures';
import { deleteStoredFiles, suspendFileReads } from '../support/storageFaults';

const KART_SCRIPT = createRealisticScript({
  circuit: FOXHOLLOW_KART_TRACK,
  lapCount: 5,
  faultScale: 0.8,
  seed: 5,
});

/** Matches `text` with any number in place of its 0. */
function createNumberPattern(text: string): RegExp {
  return new RegExp(matchSubstring(text).source.replace('0', '\\d+'));
}

test('empty session and track lists', async ({ app, t }) => {
  await app.open();
  await app.openTab('sessions');
  await expect(app.getText(t('sessions.list.emptyTitle'))).toBeVisible();
  await app.captureScreen('sessions-empty');

  await app.getButton(t('tracks.title')).click();
  await expect(app.getText(t('tracks.emptyTitle'))).toBeVisible();
  await app.captureScreen('tracks-empty');
});

test('session list and a received session', async ({ app, page, t }) => {
  const seed = createTrackDaySeed();
  seed.sessions.push(
    createSeedSession(simulateRoad(), { vehicleId: CAR.id }),
    createSeedSession(simulateRecording(KART_SCRIPT), {
      trackName: 'Kartódromo Internacional do Algarve',
      senderHandle: 'rider_22',
    }),
  );
  await app.open(seed);
  await app.openTab('sessions');
  await expect(app.getText(t('sessions.received'))).toBeVisible();
  await app.captureScreen('sessions-list');

  await swipeToReveal(page, app.getButton(/Ashdown/).first(), app.getButton(t('common.delete')));
  await app.getButton(t('common.delete')).hover();
  await app.captureScreen('sessions-swipe');
  await app.getButton(t('common.delete')).click();
  await app.captureScreen('sessions-delete');
  await app.getButton(t('common.cancel')).click();

  await app.getButton(t('sessions.list.allTracks')).click();
  await app.captureScreen('sessions-track-filter');
  await page.getByRole('radio', { name: 'Valle Serena' }).click();
  await app.getButton(t('sessions.list.allVehicles')).click();
  await page.getByRole('radio', { name: CAR.name }).click();
  await app.captureScreen('sessions-no-match');
  await app.getButton(t('sessions.list.clearFilters')).click();

  await app.getButton(/Algarve/).click();
  await expect(app.getText(t('tips.title'))).toBeAttached();
  await app.captureScreen('session-received');
  await app.goBack();

  await app.getButton(matchSubstring(t('sessions.noTrack'))).click();
  await expect(app.getText(t('sessions.detail.noLapsTitle'))).toBeVisible();
  await app.captureScreen('session-no-track');
  await app.getButton(t('sessions.detail.placeStartLine')).click();
  await expect(app.getText(t('tracks.setup.placeTitle'))).toBeVisible();
  await app.captureScreen('track-setup-place-line');
  await page.getByRole('group', { name: t('sessions.detail.routeLabel') }).click();
  await expect(app.getText(t('tracks.setup.placeFailedTitle'))).toBeVisible();
  await app.captureScreen('track-setup-place-failed');
});

test('session detail', async ({ app, t }) => {
  await app.open(createTrackDaySeed());
  await openSessionCard(app, 'Ashdown');
  const sectorLabel = app.getButton(matchSubstring(t('sessions.sector.title', { number: 1 })));
  await expect(app.getText(t('tips.title'))).toBeAttached();
  await app.captureScreen('session-detail');

  await sectorLabel.click();
  await app.captureScreen('session-sector');
  await app.getButton(t('common.close')).click();

  await app
    .getButton(createNumberPattern(t('sessions.detail.lapAgainst.personalBest', { number: 0 })))
    .click();
  await app.captureScreen('session-lap-picker');
  await app.getButton(t('common.close')).click();

  await scrollToTop(app.getText(t('tips.title')));
  await app.captureScreen('session-tips');
  await scrollToTop(app.getText(t('sessions.laps.title')));
  await app.captureScreen('session-laps');
  await scrollToTop(app.getText(t('sessions.peaks.title')));
  await app.captureScreen('session-peaks');

  await app.getButton(t('common.moreActions')).click();
  await app.captureScreen('session-menu');
  await app.getButton(t('sessions.menu.moveToTrack')).click();
  await expect(app.getText(t('sessions.move.newTrack'))).toBeVisible();
  await app.captureScreen('session-move');
  await app.getButton(t('common.close')).click();

  await app.getButton(matchSubstring(t('sessions.note.add'))).click();
  await app.getField(t('sessions.note.title')).fill('24 °C, dry. 2.1 bar front, 1.7 rear.');
  await app.captureScreen('session-note');
});

test('session detail in imperial units', async ({ app, t }) => {
  await app.open({
    settings: { unitSystem: 'imperial' },
    vehicles: [BIKE],
    sessions: [createSeedSession(simulateRecording(KART_SCRIPT))],
  });
  await openSessionCard(app, BIKE.name);
  await app.getButton(matchSubstring(t('sessions.sector.title', { number: 1 }))).click();
  await app.captureScreen('session-imperial-sector');
  await app.getButton(t('common.close')).click();
  await scrollToTop(app.getText(t('tips.title')));
  await app.captureScreen('session-imperial-tips');
  await scrollToTop(app.getText(t('sessions.peaks.title')));
  await app.captureScreen('session-imperial-peaks');
});

test('session detail with faults', async ({ app, page, t }) => {
  const wetLaps = [
    { lapTimeMs: 66_000 },
    { changes: [{ kind: 'stop' as const, atM: 500, durationMs: 30_000 }] },
    { changes: [{ kind: 'gpsGap' as const, atM: 200, durationMs: 3000 }] },
  ];
  await app.open({
    vehicles: [BIKE],
    sessions: [
      createSeedSession(simulateRecording({ laps: [{}] }), { startedAtMs: Date.now() - DAY_MS }),
      createSeedSession(simulateRecording({ laps: wetLaps })),
    ],
  });
  await openSessionCard(app, BIKE.name);
  await app.getButton(matchSubstring(t('sessions.invalidReason.vehicleStopped'))).click();
  await scrollToTop(app.getText(t('tips.title')));
  await app.captureScreen('session-invalid-laps');

  await deleteStoredFiles(page);
  await app.relaunch();
  await openSessionCard(app, BIKE.name);
  await expect(app.getText(t('sessions.fileFault.missing'))).toBeVisible();
  await expect(app.getText(t('tips.title'))).toBeAttached();
  await app.captureScreen('session-missing-file');

  await app.getText(t('sessions.detail.confirmTrackAction')).first().click();
  await app.getButton(t('tracks.setup.moreSectors')).click();
  await scrollToTop(app.getText(t('tracks.setup.preview')));
  await app.captureScreen('track-setup-missing-file');
  await app.getButton(t('common.save')).click();
  await expect(app.getText(t('tracks.setup.unreadableTitle'))).toBeVisible();
  await app.captureScreen('track-setup-unreadable');
});

test('tracks and track setup', async ({ app, page, t }) => {
  await app.open(createTrackDaySeed());
  await app.openTab('sessions');
  await app.getButton(t('tracks.title')).click();
  const trackCard = app.getButton(matchSubstring(t('tracks.sessionCount', { count: 3 })));
  await expect(trackCard).toBeVisible();
  await app.captureScreen('tracks-list');

  await trackCard.click();
  await expect(app.getText(t('tracks.detail.length'))).toBeVisible();
  await app.captureScreen('track-detail');
  await scrollToTop(app.getText(t('tracks.detail.progress')));
  await app.captureScreen('track-detail-progress');

  await app.getButton(t('common.moreActions')).click();
  await app.getButton(t('tracks.detail.rename')).click();
  await app.captureScreen('track-rename');
  await app.getButton(t('common.close')).click();
  await app.getButton(t('common.moreActions')).click();
  await app.getButton(t('tracks.delete.action')).click();
  await app.captureScreen('track-delete');
  await app.getButton(t('common.cancel')).click();

  await app.getButton(t('tracks.setup.title')).click();
  await expect(app.getText(t('sessions.laps.best'))).toBeAttached();
  await app.captureScreen('track-setup');
  const moreSectors = app.getButton(t('tracks.setup.moreSectors'));
  while (await moreSectors.isEnabled()) await moreSectors.click();
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0);
  await scrollToTop(app.getText(t('tracks.setup.dragHint')));
  await app.captureScreen('track-setup-preview');

  await app.getButton(t('common.save')).click();
  await app.dismissToast(t('tracks.setup.saved'));
  await app.getButton(matchSubstring(t('sessions.personalBestShort'))).click();
  await expect(app.getText(t('tips.title'))).toBeAttached();
  await app.captureScreen('session-ten-sectors');
  await scrollToTop(app.getText(t('sessions.laps.title')));
  await app.captureScreen('session-ten-sectors-laps');
});

test('track setup while it saves', async ({ app, page, t }) => {
  const session = createSeedSession(simulateRecording(KART_SCRIPT), { copyCount: 4 });
  await app.open({ vehicles: [BIKE], sessions: [session] });
  await openSessionCard(app, BIKE.name);
  await app.getText(t('sessions.detail.confirmTrackAction')).first().click();
  await app.getButton(t('tracks.setup.moreSectors')).click();
  await expect(
    page.getByText(t('sessions.sectorShort', { number: 4 }), { exact: true }),
  ).toBeAttached();

  await suspendFileReads(page, 4);
  await app.getButton(t('common.save')).click();
  await expect(page.getByRole('progressbar', { name: t('tracks.setup.saving') })).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]\d$/,
  );
  await app.captureScreen('track-setup-saving');
});
