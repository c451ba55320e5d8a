import { ASHDOWN_PARK } from '@dev/simulator/circuits';
import { simulateRecording } from '@dev/simulator/simulateRecording';

import { expect, test } from './support/fixtures';
import { BIKE, CAR, createSeedSession, DAY_MS } from './support/seeds';
import { matchSubstring, openSessionCard } from './support/sessionSteps';
import { swipeToReveal } from './support/gestures';

const SESSION_CARD = /\d:\d\d\.\d{3}/;

function createSeed() {
  const yesterday = { trackName: 'Poznań', startedAtMs: Date.now() - DAY_MS };
  const today = { startedAtMs: Date.now() };
  return {
    vehicles: [BIKE, CAR],
    sessions: [
      createSeedSession(simulateRecording({ laps: [{}] }), yesterday),
      createSeedSession(simulateRecording({ laps: [{ lapTimeMs: 61_000 }] }), today),
      createSeedSession(simulateRecording({ circuit: ASHDOWN_PARK, laps: [{}] }), {
        ...today,
        trackName: 'Ashdown Park',
        vehicleId: CAR.id,
      }),
    ],
  };
}

test('the empty session list leads to Live', async ({ app, page, t }) => {
  await app.open();
  await app.openTab('sessions');

  await app.getButton(t('sessions.list.goToLive')).click();

  await expect(page.getByRole('tab', { selected: true })).toHaveText(t('common.tabs.live'));
});

test('sessions are grouped by day, the newest first', async ({ app, page, t }) => {
  await app.open(createSeed());

  await app.openTab('sessions');

  await expect(page.getByRole('heading')).toHaveText([
    t('common.tabs.sessions'),
    t('common.time.today'),
    t('common.time.yesterday'),
  ]);
});

test('the vehicle and track filters combine', async ({ app, page, t }) => {
  await app.open(createSeed());
  await app.openTab('sessions');

  await app.getButton(t('sessions.list.allTracks')).click();
  await page.getByRole('radio', { name: 'Poznań' }).click();
  await expect(app.getButton(SESSION_CARD)).toHaveText([/1:01\.000/, /1:00\.000/]);

  await app.getButton(t('sessions.list.allVehicles')).click();
  await page.getByRole('radio', { name: CAR.name }).click();
  await expect(app.getText(t('sessions.list.noMatchTitle'))).toBeVisible();

  await app.getButton(t('sessions.list.clearFilters')).click();
  await expect(app.getButton(SESSION_CARD)).toHaveCount(3);
});

test('a swipe deletes a session after a confirmation, and the best passes on', async ({
  app,
  page,
  t,
}) => {
  await app.open(createSeed());
  await app.openTab('sessions');

  await swipeToReveal(page, app.getButton(/1:00\.000/), app.getButton(t('common.delete')));
  await app.getButton(t('common.delete')).click();
  await app.getDialogButton(t('common.delete')).click();

  await expect(app.getButton(SESSION_CARD)).toHaveCount(2);
  await expect(app.getButton(/1:01\.000/)).toContainText(t('sessions.personalBestShort'));
});

test('deleting a session from its menu returns to the list', async ({ app, t }) => {
  await app.open(createSeed());
  await openSessionCard(app, 'Ashdown Park');

  await app.getButton(t('common.moreActions')).click();
  await app.getButton(t('sessions.delete.action')).click();
  await app.getButton(t('common.delete')).click();

  await expect(app.getButton(SESSION_CARD)).toHaveText([/Poznań/, /Poznań/]);
});

test('changing the vehicle gives the session its own best', async ({ app, page, t }) => {
  await app.open(createSeed());
  await openSessionCard(app, '1:01.000');
  await expect(app.getText(t('sessions.detail.gapToBest', { delta: '+1.000' }))).toBeVisible();

  await app.getButton(t('common.moreActions')).click();
  await app.getButton(t('sessions.menu.changeVehicle')).click();
  await page.getByRole('radio', { name: CAR.name }).click();

  await expect(app.getText(t('sessions.detail.personalBest'))).toBeVisible();
});

test('a session does not move to a track where it has no lap', async ({ app, t }) => {
  await app.open(createSeed());
  await openSessionCard(app, '1:01.000');

  await app.getButton(t('common.moreActions')).click();
  await app.getButton(t('sessions.menu.moveToTrack')).click();
  await app.getButton(/Ashdown Park/).click();

  await expect(app.getText(t('sessions.error.noLapsOnTrack'))).toBeVisible();
});

test('deleting a track names and deletes its sessions', async ({ app, t }) => {
  await app.open(createSeed());
  await app.openTab('sessions');
  await app.getButton(t('tracks.title')).click();
  await app.getButton(matchSubstring(t('tracks.sessionCount', { count: 2 }))).click();

  await app.getButton(t('common.moreActions')).click();
  await app.getButton(t('tracks.delete.action')).click();
  const laps = t('common.lapCount', { count: 2 });
  await expect(app.getText(t('tracks.delete.message', { count: 2, laps }))).toBeVisible();
  await app.getButton(t('common.delete')).click();

  await expect(app.getButton(SESSION_CARD)).toHaveText([/Ashdown Park/]);
  await app.goBack();
  await expect(app.getButton(SESSION_CARD)).toHaveText([/Ashdown Park/]);
});

test('renaming a track renames it in the session list', async ({ app, t }) => {
  await app.open(createSeed());
  await app.openTab('sessions');
  await app.getButton(t('tracks.title')).click();
  await app.getButton(matchSubstring(t('tracks.sessionCount', { count: 2 }))).click();

  await app.getButton(t('common.moreActions')).click();
  await app.getButton(t('tracks.detail.rename')).click();
  await app.getField(t('tracks.name')).fill('Tor Poznań');
  await app.getButton(t('common.save')).click();

  await app.goBack();
  await app.goBack();
  await expect(app.getButton(/^Tor Poznań/)).toHaveCount(2);
});
